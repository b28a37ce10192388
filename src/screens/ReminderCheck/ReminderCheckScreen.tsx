import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { PermissionRow } from '../../components/PermissionRow';
import { PhoneQueryView } from '../../components/PhoneQueryView';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusRow } from '../../components/StatusRow';
import { formatDayAndTime } from '../../domain/formatTime';
import { MAX_PENDING_COUNT } from '../../domain/reminderPlan';
import { createErrorToastHandler, showToast } from '../../components/toast';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useOpenLink } from '../../hooks/useOpenLink';
import { usePhone } from '../../hooks/usePhone';
import { usePhoneQuery } from '../../hooks/usePhoneQuery';
import { useAppDispatch } from '../../hooks/useStore';
import { useTime } from '../../hooks/useTime';
import {
  readReminderStatus,
  sendTestReminder,
  TEST_REMINDER_DELAY_SECONDS,
  type ReminderStatus,
} from '../../store/reminderCheckThunks';
import { formatCount } from '../../utils/formatCount';

const VERDICT_BANNERS = {
  onTime: {
    icon: BellRing,
    tone: 'accent',
    title: 'Your next reminder will ring',
    message: 'Silent mode or Do Not Disturb can still mute it.',
  },
  nothingUpcoming: {
    icon: BellRing,
    tone: 'accent',
    title: 'Reminders are ready',
    message: 'Add a to-do and it will ring on time.',
  },
  mayBeLate: {
    icon: Clock,
    tone: 'warning',
    title: 'Reminders may be late',
    message: 'Fix what is marked below.',
  },
  blocked: {
    icon: BellOff,
    tone: 'danger',
    title: "Reminders won't ring",
    message: 'Fix what is marked below.',
  },
  notScheduled: {
    icon: BellOff,
    tone: 'danger',
    title: "Your next reminder isn't set",
    message: "Your phone didn't accept it.",
  },
} as const;

const BACKGROUND_TEXTS = {
  android: {
    title: 'Battery use',
    problem: 'Restricted. Reminders can be held back.',
  },
  ios: {
    title: 'Background refresh',
    problem: 'Off. Repeats need the app.',
  },
};

function ReminderReport({
  status,
  onRetry,
}: {
  status: ReminderStatus;
  onRetry: () => void;
}) {
  const { device } = usePhone();
  const time = useTime();
  const openLink = useOpenLink();
  const { verdict, pendingReminders } = status;
  const [next] = pendingReminders;
  const background = BACKGROUND_TEXTS[device.platform];
  return (
    <>
      <Banner
        {...VERDICT_BANNERS[verdict]}
        action={
          verdict === 'notScheduled'
            ? { label: 'Retry', onPress: onRetry }
            : undefined
        }
      />
      <Group label="Your phone">
        <PermissionRow kind="notifications" />
        <StatusRow
          icon={BellRing}
          title="Alerts"
          problem={
            status.isAlertBlocked ? 'Hidden or silenced for Jotbell.' : null
          }
          okLabel="On"
          fixLabel="Fix"
          onFix={() => void openLink('alertSettings')}
        />
        {device.platform === 'android' && <PermissionRow kind="exactAlarms" />}
        <StatusRow
          icon={BatteryCharging}
          title={background.title}
          problem={status.isBackgroundRestricted ? background.problem : null}
          fixLabel="Fix"
          onFix={() => void openLink('backgroundSettings')}
        />
      </Group>
      <Group
        label="Scheduled"
        footnote={`Your phone holds the nearest ${MAX_PENDING_COUNT}. Later ones are added whenever Jotbell runs.`}
      >
        <Row
          icon={ListChecks}
          title={`${formatCount(pendingReminders.length, 'reminder')} scheduled`}
        />
        {next && (
          <Row
            icon={Bell}
            title={`Next: ${formatDayAndTime(next.dueAt, time)}`}
            subtitle={next.title}
          />
        )}
      </Group>
    </>
  );
}

function showTestResult(result: 'scheduled' | 'denied'): void {
  showToast(
    result === 'scheduled'
      ? {
          title: `It will ring in ${TEST_REMINDER_DELAY_SECONDS} seconds`,
          detail: 'Lock your phone to see it there.',
        }
      : {
          title: 'Notifications are off',
          detail: 'Turn them on, then try again.',
          isError: true,
        },
  );
}

export function ReminderCheckScreen() {
  const { close } = useCloseScreen();
  const dispatch = useAppDispatch();
  const query = usePhoneQuery(readReminderStatus);

  function sendTest(): void {
    dispatch(sendTestReminder()).then(
      showTestResult,
      createErrorToastHandler("Couldn't send the test"),
    );
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Reminder check"
          subtitle="Will my next reminder ring?"
          onBack={close}
        />
      }
      footer={<Button label="Send a test reminder" onPress={sendTest} />}
    >
      <PhoneQueryView query={query} subject="your reminders">
        {status => <ReminderReport status={status} onRetry={query.reload} />}
      </PhoneQueryView>
    </ScrollScreen>
  );
}
