import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { IconTile } from '../../components/IconTile';
import { PhoneQueryView } from '../../components/PhoneQueryView';
import { ChoiceRow, Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusMessage } from '../../components/StatusMessage';
import {
  APP_CALENDAR_COLOR,
  APP_CALENDAR_TITLE,
  findTargetCalendar,
  formatAccount,
  LOCAL_ACCOUNT_LABEL,
  type Calendar,
} from '../../domain/calendar';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { usePermission } from '../../hooks/usePermission';
import { usePhoneQuery } from '../../hooks/usePhoneQuery';
import { showSettingError, useSettings } from '../../hooks/useSettings';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { chooseCalendar, listCalendars } from '../../store/settingsThunks';
import { styles } from './CalendarPickerScreen.styles';

function ColorDot({ color }: { color: string }) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

function AccessMessage() {
  const access = usePermission('calendar');
  return (
    <StatusMessage
      illustration={<IconTile icon={CalendarIcon} isLarge />}
      title="Calendar access is off"
      message="Allow it to see your calendars here. Jotbell changes only the events that it adds."
    >
      <Button label="Grant access" onPress={access.requestAccess} />
    </StatusMessage>
  );
}

function CalendarChoices({ calendars }: { calendars: Calendar[] }) {
  const dispatch = useAppDispatch();
  const { settings } = useSettings();
  const problem = useAppSelector(state => state.system.calendarProblem);
  const isChosen = settings.calendarTarget === 'chosen';
  const target = findTargetCalendar(calendars, settings);
  const appCalendar = findTargetCalendar(calendars, {
    ...settings,
    calendarTarget: 'appCalendar',
  });
  const otherCalendars = calendars.filter(
    calendar => calendar !== appCalendar || (isChosen && calendar === target),
  );
  const selectCalendar = (calendar: Calendar | null) => {
    dispatch(chooseCalendar(calendar)).catch(showSettingError);
  };

  return (
    <>
      {isChosen && !target && (
        <Banner
          icon={CalendarX}
          title="The chosen calendar is gone"
          message="Pick another. No events are added until you do."
        />
      )}
      {problem === 'noLocalCalendar' && (
        <Banner
          icon={CalendarX}
          title="This phone can't add a Jotbell calendar"
          message="Pick one of your own, or create one named Jotbell in your calendar app."
        />
      )}
      <Group
        label="Jotbell's own"
        footnote="If you create a Google calendar named Jotbell, new events go there."
      >
        <ChoiceRow
          leading={
            <ColorDot color={appCalendar?.color ?? APP_CALENDAR_COLOR} />
          }
          title={appCalendar?.title ?? APP_CALENDAR_TITLE}
          subtitle={
            appCalendar ? formatAccount(appCalendar) : LOCAL_ACCOUNT_LABEL
          }
          isSelected={!isChosen}
          onPress={() => selectCalendar(null)}
        />
      </Group>
      <Group
        label="Your calendars"
        footnote="Existing events stay in the calendar that they are in."
      >
        {otherCalendars.map(calendar => (
          <ChoiceRow
            key={calendar.id}
            leading={<ColorDot color={calendar.color} />}
            title={calendar.title}
            subtitle={formatAccount(calendar)}
            isSelected={isChosen && calendar === target}
            onPress={() => selectCalendar(calendar)}
          />
        ))}
        {otherCalendars.length === 0 && (
          <Row
            icon={CalendarX}
            tone="neutral"
            title="No other calendars"
            subtitle="Add a calendar account in your phone's settings."
          />
        )}
      </Group>
    </>
  );
}

export function CalendarPickerScreen() {
  const { close } = useCloseScreen();
  const query = usePhoneQuery(listCalendars);
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Calendar"
          subtitle="Where new events go"
          onBack={close}
        />
      }
    >
      <PhoneQueryView query={query} subject="your calendars">
        {calendars =>
          calendars === 'denied' ? (
            <AccessMessage />
          ) : (
            <CalendarChoices calendars={calendars} />
          )
        }
      </PhoneQueryView>
    </ScrollScreen>
  );
}
