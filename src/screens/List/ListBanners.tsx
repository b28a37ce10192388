import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Banner } from '../../components/Banner';
import { usePermission } from '../../hooks/usePermission';
import { useAppSelector } from '../../hooks/useStore';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { formatCount } from '../../utils/formatCount';
import { useStyles } from './ListScreen.styles';

export function ListBanners() {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const notifications = usePermission('notifications');
  const exactAlarms = usePermission('exactAlarms');
  const calendarProblem = useAppSelector(state => state.system.calendarProblem);
  const unreadableCount = useAppSelector(state => state.todos.unreadableCount);
  const areSettingsUnreadable = useAppSelector(
    state => state.settings.areUnreadable,
  );

  return (
    <>
      {notifications.isMissing && (
        <Banner
          style={styles.banner}
          icon={BellOff}
          title="Notifications are off"
          message="Jotbell can't remind you."
          action={{ label: 'Turn on', onPress: notifications.requestAccess }}
        />
      )}
      {!notifications.isMissing && exactAlarms.isMissing && (
        <Banner
          style={styles.banner}
          icon={AlarmClock}
          title="Reminders may be late"
          message="Allow alarms to get them on time."
          action={{ label: 'Allow', onPress: exactAlarms.requestAccess }}
        />
      )}
      {calendarProblem !== null && (
        <Banner
          style={styles.banner}
          icon={CalendarX}
          title="Choose a calendar"
          message="New events have nowhere to go."
          action={{
            label: 'Choose',
            onPress: () => navigation.navigate('CalendarPicker'),
          }}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          style={styles.banner}
          icon={CircleAlert}
          tone="danger"
          title={`${formatCount(unreadableCount, 'to-do')} couldn't be read`}
          message="Nothing was deleted. Importing a backup can repair it."
        />
      )}
      {areSettingsUnreadable && (
        <Banner
          style={styles.banner}
          icon={CircleAlert}
          tone="danger"
          title="Your settings couldn't be read"
          message="Jotbell uses its defaults until you change one."
        />
      )}
    </>
  );
}
