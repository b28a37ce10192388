import type { Calendar } from '../domain/calendar';
import type { CalendarProvider } from '../services/CalendarProvider';
import NativeCalendar, {
  type CalendarRecord,
} from './specs/NativeJotbellCalendar';

function toCalendar(record: CalendarRecord): Calendar {
  const { calendarId, title, color, accountName, accountKind } = record;
  return {
    id: calendarId,
    title,
    color,
    accountName,
    accountKind:
      accountKind === 'google' || accountKind === 'local'
        ? accountKind
        : 'other',
  };
}

export const calendarProvider: CalendarProvider = {
  hasAccess: () => NativeCalendar.hasAccess(),
  async listWritableCalendars() {
    const records = await NativeCalendar.listWritableCalendars();
    return records.map(toCalendar);
  },
  async createLocalCalendar(title, color) {
    const record = await NativeCalendar.createLocalCalendar(title, color);
    return record ? toCalendar(record) : null;
  },
  getEvent: eventId => NativeCalendar.getEvent(eventId),
  findEvents: (...args) => NativeCalendar.findEvents(...args),
  insertEvent: (...args) => NativeCalendar.insertEvent(...args),
  updateEvent: (...args) => NativeCalendar.updateEvent(...args),
  removeEvent: eventId => NativeCalendar.removeEvent(eventId),
};
