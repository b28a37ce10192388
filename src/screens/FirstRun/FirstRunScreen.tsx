import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Group, RowList } from '../../components/Group';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { HeaderSurface } from '../../components/ScreenHeader';
import { usePermission } from '../../hooks/usePermission';
import { useStyles } from './FirstRunScreen.styles';

function NotificationPicture() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.notification}>
      <RowList>
        <View style={styles.notificationContent}>
          <Logo size={52} />
          <View style={styles.notificationTexts}>
            <AppText variant="row">Call the dentist</AppText>
            <AppText variant="metadata" color="textMuted">
              Due now
            </AppText>
          </View>
        </View>
        <AppText
          variant="row"
          color="accentStrong"
          style={styles.notificationAction}
        >
          Got it
        </AppText>
        <AppText
          variant="row"
          color="accentStrong"
          style={styles.notificationAction}
        >
          Remind in 10 minutes
        </AppText>
      </RowList>
    </View>
  );
}

export function FirstRunScreen({ onFinish }: { onFinish: () => void }) {
  const styles = useStyles();
  const notifications = usePermission('notifications');
  const exactAlarms = usePermission('exactAlarms');

  async function allowReminders(): Promise<void> {
    const status = await notifications.showPrompt();
    if (status === 'granted' && exactAlarms.isMissing) {
      exactAlarms.requestAccess();
    }
    onFinish();
  }

  const header = (
    <HeaderSurface>
      <View style={styles.hero}>
        <AppText
          role="heading"
          variant="title"
          color="onAccentTint"
          style={styles.centeredText}
        >
          Welcome to Jotbell
        </AppText>
        <AppText color="onAccentTint" style={styles.centeredText}>
          Jot it down in two taps. Hear the bell on time.
        </AppText>
      </View>
      <NotificationPicture />
    </HeaderSurface>
  );

  const footer = (
    <>
      <Button label="Turn on reminders" onPress={() => void allowReminders()} />
      <Button label="Not now" variant="plain" onPress={onFinish} />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer} hasScrollingHeader>
      <Group>
        <Row
          icon={Bell}
          title="A notification when it's due"
          subtitle="Your phone will ask you to allow them."
        />
        <Row
          icon={Check}
          title="“Got it” marks it done"
          subtitle="Busy? Choose “Remind in 10 minutes”."
        />
        {exactAlarms.isMissing && (
          <Row
            icon={AlarmClock}
            title="Right on the minute"
            subtitle="Then allow “Alarms & reminders”, or they can be late."
          />
        )}
        <Row
          icon={ShieldCheck}
          title="Private by design"
          subtitle="No account. Your to-dos stay on this phone."
        />
      </Group>
    </ScrollScreen>
  );
}
