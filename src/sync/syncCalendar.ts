/**
 * Each calendar call is preceded by a write that marks the to-do's event as
 * unconfirmed. If the process stops or the call fails, the next run therefore
 * looks for the event again, and neither duplicates nor abandons it.
 */
import { needsCalendarSync, type CalendarProblem } from '../domain/calendar';
import { MINUTE_MS } from '../domain/durations';
import { isTodo, type Todo, type Tombstone } from '../domain/todo';
import { NO_EVENT } from '../domain/todoChanges';
import type { EventLocation } from '../services/CalendarStore';
import { runForEach } from './runForEach';
import { resolveCalendar, type CalendarSyncOptions } from './resolveCalendar';
import type { SyncSource } from './SyncSource';

type Outcome = 'synced' | 'denied' | CalendarProblem;

function getUnconfirmedEvent({ syncedEvent, text, dueAt }: Todo) {
  return { title: text, startAt: dueAt, ...syncedEvent, isConfirmed: false };
}

function getSearchOptions(todo: Todo) {
  const lastStartMs = Date.parse(todo.syncedEvent?.startAt ?? todo.dueAt);
  return { todoId: todo.id, lastStartMs };
}

/** Resolves to the latest to-do, or undefined if it no longer asks for an event. */
async function prepareEventWrite(
  todo: Todo,
  source: SyncSource,
): Promise<Todo | undefined> {
  const latest = await source.updateEventFields(todo.id, {
    syncedEvent: getUnconfirmedEvent(todo),
  });
  return latest?.writeToCalendar ? latest : undefined;
}

async function writeEvent(
  todo: Todo,
  { source, awaitCall }: CalendarSyncOptions,
  callCalendar: (
    latest: Todo,
    start: number,
    end: number,
  ) => Promise<EventLocation | 'denied' | 'gone'>,
): Promise<Outcome> {
  const latest = await prepareEventWrite(todo, source);
  if (!latest) {
    return 'synced';
  }
  const start = Date.parse(latest.dueAt);
  const end = start + source.getSettings().eventMinutes * MINUTE_MS;
  const result = await awaitCall(callCalendar(latest, start, end));
  if (result === 'denied') {
    return 'denied';
  }
  await source.updateEventFields(
    todo.id,
    result === 'gone'
      ? { ...NO_EVENT, writeToCalendar: false }
      : {
          calendarEventId: result.eventId,
          calendarId: result.calendarId,
          syncedEvent: {
            title: latest.text,
            startAt: latest.dueAt,
            isConfirmed: true,
          },
        },
  );
  return 'synced';
}

async function createEvent(
  todo: Todo,
  options: CalendarSyncOptions,
): Promise<Outcome> {
  const calendar = await resolveCalendar(todo, options);
  if (typeof calendar === 'string') {
    return calendar;
  }
  return writeEvent(todo, options, (latest, start, end) =>
    options.calendarStore.createEvent(latest.text, start, end, {
      ...getSearchOptions(latest),
      calendarId: calendar.id,
    }),
  );
}

function moveEvent(
  todo: Todo,
  eventId: string,
  options: CalendarSyncOptions,
): Promise<Outcome> {
  return writeEvent(todo, options, (latest, start, end) =>
    options.calendarStore.moveEvent(eventId, start, end, {
      ...getSearchOptions(latest),
      title: latest.text,
    }),
  );
}

async function removeEvent(
  todo: Todo,
  { calendarStore, source, awaitCall }: CalendarSyncOptions,
): Promise<Outcome> {
  await source.updateEventFields(todo.id, {
    calendarEventId: null,
    syncedEvent: getUnconfirmedEvent(todo),
  });
  const result = await awaitCall(
    calendarStore.deleteEvent(todo.calendarEventId, getSearchOptions(todo)),
  );
  if (result === 'denied') {
    return 'denied';
  }
  await source.updateEventFields(todo.id, NO_EVENT);
  return 'synced';
}

function syncTodo(todo: Todo, options: CalendarSyncOptions): Promise<Outcome> {
  if (!todo.writeToCalendar) {
    return removeEvent(todo, options);
  }
  return todo.calendarEventId === null
    ? createEvent(todo, options)
    : moveEvent(todo, todo.calendarEventId, options);
}

/** Removes the events of deleted to-dos, then their tombstones. */
async function syncTombstones(
  tombstones: Tombstone[],
  { calendarStore, source, awaitCall }: CalendarSyncOptions,
): Promise<void> {
  const finished = tombstones.filter(({ eventStartAt }) => !eventStartAt);
  try {
    await runForEach(tombstones, async tombstone => {
      const { id, calendarEventId, eventStartAt } = tombstone;
      if (!eventStartAt || source.getRecord(id) !== tombstone) {
        return;
      }
      const searchOptions = {
        todoId: id,
        lastStartMs: Date.parse(eventStartAt),
      };
      const result = await awaitCall(
        calendarStore.deleteEvent(calendarEventId, searchOptions),
      );
      if (result === 'denied') {
        return 'stop';
      }
      finished.push(tombstone);
    });
  } finally {
    if (finished.length > 0) {
      await source.removeTombstones(finished.map(({ id }) => id));
    }
  }
}

async function syncTodos(
  todos: Todo[],
  options: CalendarSyncOptions,
): Promise<void> {
  const { source } = options;
  let problem: CalendarProblem | null = null;
  await runForEach(todos, async ({ id }) => {
    const todo = source.getRecord(id);
    if (!isTodo(todo) || !needsCalendarSync(todo)) {
      return;
    }
    const outcome = await syncTodo(todo, options);
    if (outcome === 'denied') {
      source.reportDeniedPermission();
      return 'stop';
    }
    if (outcome !== 'synced') {
      problem = outcome;
    }
  });
  source.reportCalendarProblem(problem);
}

/** Calls the calendar only for the records whose event is out of date. */
export async function syncCalendar(
  options: CalendarSyncOptions,
): Promise<void> {
  const records = options.source.listUnsyncedRecords();
  const tombstones = records.filter(record => record.status === 'deleted');
  try {
    await syncTodos(records.filter(isTodo), options);
  } finally {
    await syncTombstones(tombstones, options);
  }
}
