import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Timer from 'lucide-react-native/icons/timer';
import { Group } from '../../components/Group';
import { LinkRow, SwitchRow } from '../../components/Row';
import {
  APP_CALENDAR_TITLE,
  findTargetCalendar,
  formatAccount,
  LOCAL_ACCOUNT_LABEL,
  type Calendar,
} from '../../domain/calendar';
import type { Settings } from '../../domain/settings';
import { usePermission } from '../../hooks/usePermission';
import { usePhoneQuery } from '../../hooks/usePhoneQuery';
import { useSettings } from '../../hooks/useSettings';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { listCalendars } from '../../store/settingsThunks';
import { SettingChoiceRow } from './SettingChoiceRow';

function describeTarget(calendars: Calendar[] | 'denied', settings: Settings) {
  if (calendars === 'denied') {
    return { subtitle: 'Needs calendar access' };
  }
  const calendar = findTargetCalendar(calendars, settings);
  if (calendar) {
    return { value: calendar.title, subtitle: formatAccount(calendar) };
  }
  return settings.calendarTarget === 'chosen'
    ? {
        subtitle: 'The chosen calendar is gone. Pick another.',
        tone: 'warning' as const,
      }
    : { value: APP_CALENDAR_TITLE, subtitle: LOCAL_ACCOUNT_LABEL };
}

export function CalendarGroup() {
  const navigation = useRootNavigation();
  const { settings, changeSettings } = useSettings();
  const access = usePermission('calendar');
  const { result } = usePhoneQuery(listCalendars);

  function changeDefault(defaultWriteToCalendar: boolean): void {
    changeSettings({ defaultWriteToCalendar });
    if (defaultWriteToCalendar && access.isMissing) {
      navigation.navigate('CalendarAccess');
    }
  }

  return (
    <Group label="Calendar">
      <LinkRow
        icon={CalendarCheck}
        title="Calendar"
        {...(result.status === 'ready' &&
          describeTarget(result.value, settings))}
        onPress={() => navigation.navigate('CalendarPicker')}
      />
      <SwitchRow
        icon={CalendarPlus}
        title="Write to calendar"
        subtitle="Default for new to-dos"
        isOn={settings.defaultWriteToCalendar}
        onChange={changeDefault}
      />
      <SettingChoiceRow icon={Timer} setting="eventMinutes" />
    </Group>
  );
}
