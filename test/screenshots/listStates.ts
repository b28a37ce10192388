import { buildTodo } from '../support/buildTodo';
import type { AppDriver, ScreenState } from './ScreenState';

const VARIED_TEXTS = [
  'Ring the council about the missed recycling collection and ask whether they can bring a replacement lid for the green bin',
  '牛乳と卵を買って、帰りにクリーニング屋さんでスーツを受け取る',
  'الاتصال بطبيب الأسنان لتأكيد الموعد',
  '🎂🎉 Cake for Saturday 👨‍👩‍👧‍👦',
  'https://example.com/a/very/long/link/without/any/spaces/in/it/at/all/whatsoever',
];

const VARIED_TODOS = VARIED_TEXTS.map((text, index) =>
  buildTodo({
    id: `todo-${index}`,
    text,
    dueAt: `2027-03-09T2${index % 4}:00:00.000Z`,
    snoozeCount: index === 0 ? 12 : 0,
    realertIntervalMinutes: index === 0 ? 5 : null,
    writeToCalendar: index === 0,
  }),
);

async function swipeRow(
  { page, getButton }: AppDriver,
  distance: number,
): Promise<void> {
  await getButton(/^Send the signed lease/).hover({
    position: { x: 120, y: 20 },
  });
  const box = await getButton(/^Send the signed lease/).boundingBox();
  await page.mouse.down();
  await page.mouse.move((box?.x ?? 0) + 120 + distance, (box?.y ?? 0) + 20, {
    steps: 8,
  });
}

export const LIST_STATES: ScreenState[] = [
  { name: 'first-run', scenario: 'first-run' },
  { name: 'list' },
  { name: 'list-empty', scenario: 'empty' },
  {
    name: 'list-notifications-off',
    scenario: 'empty',
    open: app => app.denyPermission('notifications'),
  },
  {
    name: 'list-exact-alarms-off',
    open: app => app.denyPermission('exactAlarms'),
  },
  {
    name: 'list-varied-text',
    scenario: 'empty',
    open: app => app.storeValues({}, VARIED_TODOS),
  },
  {
    name: 'list-done-expanded',
    isLong: true,
    open: app => app.pressButton(/^Done, \d/),
  },
  {
    name: 'list-all-done',
    scenario: 'empty',
    open: app =>
      app.storeValues({}, [
        buildTodo({ status: 'done', doneAt: '2027-03-09T18:00:00.000Z' }),
      ]),
  },
  { name: 'list-swipe-done', open: app => swipeRow(app, 130) },
  { name: 'list-swipe-delete', open: app => swipeRow(app, -130) },
  {
    name: 'list-undo',
    open: async app => {
      await app.page
        .getByRole('checkbox', { name: 'Call the dentist' })
        .click();
      await app.waitForText('Undo');
    },
  },
  {
    name: 'list-loading',
    open: async app => {
      await app.page.evaluate(
        () => void window.fakePhone.calls.hold('storage.getAllKeys'),
      );
      await app.restartApp();
    },
  },
  {
    name: 'list-storage-error',
    open: async app => {
      await app.page.evaluate(() => window.simulator.setStorageFailing(true));
      await app.restartApp();
    },
  },
  {
    name: 'list-newer-version',
    open: app => app.storeValues({ formatVersion: '2' }),
  },
  {
    name: 'list-unreadable-record',
    open: app => app.storeValues({ 'todo:damaged': '{' }),
  },
  {
    name: 'crash',
    open: app =>
      app.page.evaluate(() => {
        const runtime = window.simulator.getRuntime();
        runtime?.store.dispatch({
          type: 'system/clockRead',
          payload: { nowMs: NaN },
        });
      }),
  },
  {
    name: 'postpone',
    open: app => app.getButton(/^Send the signed lease/).click({ delay: 900 }),
  },
  { name: 'move-all', open: app => app.pressButton('Move all') },
  {
    name: 'clear-done',
    open: async app => {
      await app.pressButton(/^Done, \d/);
      await app.pressButton('Clear done');
    },
  },
  ...Object.entries({ start: '', results: 'the', 'no-results': 'zebra' }).map(
    ([name, query]) => ({
      name: `search-${name}`,
      hasKeyboard: true,
      open: async (app: AppDriver) => {
        await app.pressButton('Search');
        await app.typeText(query);
      },
    }),
  ),
];
