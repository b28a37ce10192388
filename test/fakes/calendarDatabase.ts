import { HOUR_MS } from '../../src/domain/durations';
import {
  takeSerialNumber,
  type FakeCalendar,
  type FakeEvent,
  type PhoneState,
} from './phoneState';

export type CalendarFields = Pick<FakeCalendar, 'title'> &
  Partial<FakeCalendar>;

export type EventFields = Pick<FakeEvent, 'calendarId' | 'title'> &
  Partial<FakeEvent>;

const DEFAULT_ACCOUNT_NAMES = {
  google: 'Google',
  local: 'Local',
  other: 'iCloud',
};

export function createEventId(state: PhoneState): string {
  return `event-${takeSerialNumber(state)}`;
}

/** The calendar is local and writable unless `fields` says otherwise. */
export function addCalendar(
  state: PhoneState,
  fields: CalendarFields,
): FakeCalendar {
  const accountKind = fields.accountKind ?? 'local';
  const calendar = {
    id: `calendar-${takeSerialNumber(state)}`,
    color: '#3B82F6',
    accountName: DEFAULT_ACCOUNT_NAMES[accountKind],
    accountKind,
    isWritable: true,
    ...fields,
  };
  state.calendars.push(calendar);
  return calendar;
}

export function addEvent(state: PhoneState, fields: EventFields): FakeEvent {
  const startMs = fields.startMs ?? state.nowMs;
  const event = {
    eventId: createEventId(state),
    notes: '',
    startMs,
    endMs: startMs + HOUR_MS,
    ...fields,
  };
  state.events.push(event);
  return event;
}
