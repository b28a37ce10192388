import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/durations';
import {
  getLocalHourMs,
  toIsoString,
  type TimeContext,
} from '../../src/domain/localTime';
import type { Todo } from '../../src/domain/todo';
import { createTodo, type TodoFields } from '../../src/domain/todoChanges';

interface Sample extends Partial<TodoFields> {
  text: string;
  dueAtMs: number;
  snoozeCount?: number;
  isDone?: boolean;
}

function listSamples({ nowMs, zone }: TimeContext): Sample[] {
  const roundUp = (epochMs: number, stepMs: number) =>
    Math.ceil(epochMs / stepMs) * stepMs;
  const addMinutes = (minutes: number) =>
    roundUp(nowMs + minutes * MINUTE_MS, 5 * MINUTE_MS);
  const getHourMs = (dayOffset: number, hour: number) =>
    getLocalHourMs(nowMs, zone, { dayOffset, hour });

  return [
    { text: 'Send the signed lease', dueAtMs: addMinutes(-50), snoozeCount: 2 },
    {
      text: 'Call the dentist',
      dueAtMs: addMinutes(25),
      writeToCalendar: true,
    },
    { text: 'Buy milk', dueAtMs: roundUp(addMinutes(190), HOUR_MS) },
    {
      text: 'Take the bins out',
      dueAtMs: getHourMs(1, 9),
      repeatRule: { unit: 'week', interval: 1, weekdays: [] },
    },
    {
      text: 'Renew passport',
      dueAtMs: getHourMs(10, 10),
      writeToCalendar: true,
    },
    { text: 'Pay the water bill', dueAtMs: addMinutes(-140), isDone: true },
    {
      text: 'Return the library books',
      dueAtMs: addMinutes(-260),
      isDone: true,
    },
    { text: 'Book train tickets', dueAtMs: getHourMs(-1, 17), isDone: true },
  ];
}

export function createSampleTodos(time: TimeContext): Todo[] {
  const creationTime = { ...time, nowMs: time.nowMs - 2 * DAY_MS };
  return listSamples(time).map(
    ({ snoozeCount = 0, isDone, ...fields }, index) => ({
      ...createTodo(
        `5a3b1e00-0000-4000-8000-${String(index).padStart(12, '0')}`,
        {
          repeatRule: null,
          realertIntervalMinutes: null,
          writeToCalendar: false,
          ...fields,
        },
        creationTime,
      ),
      snoozeCount,
      ...(isDone && {
        status: 'done',
        notificationId: null,
        doneAt: toIsoString(fields.dueAtMs + 5 * MINUTE_MS),
      }),
    }),
  );
}
