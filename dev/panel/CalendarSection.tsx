import X from 'lucide-react-native/icons/x';
import { APP_CALENDAR_TITLE } from '../../src/domain/calendar';
import type { SimulatorProps } from '../simulator/createSimulator';
import { LocalTime, Section } from './controls';

export function CalendarSection({ simulator: { phone } }: SimulatorProps) {
  const { calendars, events } = phone.state;
  const hasGoogleAppCalendar = calendars.some(
    ({ title, accountKind }) =>
      title === APP_CALENDAR_TITLE && accountKind === 'google',
  );

  return (
    <Section title="Calendar events">
      <ul className="panel-list">
        {calendars.flatMap(calendar =>
          events
            .filter(event => event.calendarId === calendar.id)
            .map(({ eventId, title, startMs }) => (
              <li key={eventId} data-testid="calendar-event">
                <span>
                  {title}{' '}
                  <small>
                    {calendar.title} · {calendar.accountName}
                  </small>
                </span>
                <LocalTime epochMs={startMs} state={phone.state} />
                <button
                  className="panel-icon"
                  aria-label="Remove event"
                  onClick={() => phone.deleteEvent(eventId)}
                >
                  <X size={14} />
                </button>
              </li>
            )),
        )}
      </ul>
      {!hasGoogleAppCalendar && (
        <button
          onClick={() =>
            phone.addCalendar({
              title: APP_CALENDAR_TITLE,
              accountKind: 'google',
            })
          }
        >
          Create “{APP_CALENDAR_TITLE}” in Google
        </button>
      )}
    </Section>
  );
}
