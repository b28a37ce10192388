import { buildTodoDueAt, buildTodos } from '../../test/support/buildTodos';
import {
  createTimeContext,
  formatLocalTime,
} from '../../test/support/newYorkTime';
import { createWidgetSnapshot } from './widgetTimeline';

const time = createTimeContext('14:00');

test('without open to-dos, the snapshot is empty', () => {
  expect(createWidgetSnapshot([], time)).toEqual({
    items: [],
    overdueCount: 0,
    generatedAt: '2027-01-13T19:00:00.000Z',
    timeline: [],
  });
});

test('an item has the id, text, due time and label', () => {
  expect(createWidgetSnapshot([buildTodoDueAt('18:00')], time).items).toEqual([
    {
      id: 'todo-1',
      text: 'Buy milk',
      dueAt: '2027-01-13T23:00:00.000Z',
      timeLabel: 'Today 6:00 PM',
      isOverdue: false,
    },
  ]);
});

test.each([
  ['14:59', 0, ['todo-1', 'todo-2', 'todo-3']],
  ['15:00', 1, ['todo-2', 'todo-3', 'todo-4']],
  ['15:02', 3, ['todo-4', 'todo-3 overdue', 'todo-2 overdue']],
  ['15:03', 4, ['todo-4 overdue', 'todo-3 overdue', 'todo-2 overdue']],
])(
  'at %s, of four to-dos from 15:00, %d are overdue and the rows are %j',
  (now, expectedCount, expectedRows) => {
    const { items, overdueCount } = createWidgetSnapshot(
      buildTodos(4),
      createTimeContext(now),
    );

    expect(overdueCount).toBe(expectedCount);
    expect(
      items.map(({ id, isOverdue }) => (isOverdue ? `${id} overdue` : id)),
    ).toEqual(expectedRows);
  },
);

test('the timeline has an entry for each due time, and each midnight that changes a label', () => {
  const { timeline } = createWidgetSnapshot([buildTodoDueAt('18:00')], time);

  expect(
    timeline.map(({ startsAtMs, items }) => [
      formatLocalTime(startsAtMs),
      items[0].timeLabel,
    ]),
  ).toEqual([
    ['18:00', 'Today 6:00 PM'],
    ['2027-01-14 00:00', 'Yesterday 6:00 PM'],
    ['2027-01-15 00:00', 'Jan 13'],
  ]);
});

test('the timeline has 60 entries at most', () => {
  expect(createWidgetSnapshot(buildTodos(100), time).timeline).toHaveLength(60);
});
