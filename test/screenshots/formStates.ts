import type { AppDriver, ScreenState } from './ScreenState';

const TEXT = 'Pick up the dry cleaning';

/** Opens Quick Add, types `text`, then presses each button. */
function createQuickAddOpener(
  text: string,
  ...buttonNames: (string | RegExp)[]
) {
  return async (app: AppDriver) => {
    await app.pressButton('Add to-do');
    await app.typeText(text);
    for (const name of buttonNames) {
      await app.pressButton(name);
    }
  };
}

const openEdit = (app: AppDriver) => app.pressButton(/^Send the signed lease/);

export const FORM_STATES: ScreenState[] = [
  {
    name: 'quick-add-empty',
    hasKeyboard: true,
    open: createQuickAddOpener(''),
  },
  {
    name: 'quick-add',
    hasKeyboard: true,
    open: createQuickAddOpener(TEXT, '+1 h'),
  },
  {
    name: 'quick-add-time-phrase',
    hasKeyboard: true,
    open: async app => {
      await createQuickAddOpener('Water the plants every Monday at 8am')(app);
      await app.getButton(/Keep as text$/).waitFor();
    },
  },
  {
    name: 'quick-add-too-long',
    hasKeyboard: true,
    open: createQuickAddOpener(`${TEXT}. `.repeat(20)),
  },
  { name: 'quick-add-picker', open: createQuickAddOpener(TEXT, /^Today, /) },
  {
    name: 'quick-add-repeat',
    open: async app => {
      await createQuickAddOpener(TEXT, 'Repeat and alerts')(app);
      await app.chooseOption('Weekly');
      await app.chooseOption('Custom');
    },
  },
  {
    name: 'quick-add-calendar-denied',
    open: async app => {
      await app.denyPermission('calendar');
      await createQuickAddOpener('牛乳と卵を買う 🥛')(app);
    },
  },
  {
    name: 'quick-add-save-failed',
    hasKeyboard: true,
    open: async app => {
      await app.page.evaluate(() => window.simulator.setStorageFailing(true));
      await createQuickAddOpener(TEXT, 'Save')(app);
    },
  },
  { name: 'quick-add-discard', open: createQuickAddOpener(TEXT, 'Cancel') },
  { name: 'quick-add-saved', open: createQuickAddOpener(TEXT, 'Save') },
  { name: 'edit', open: openEdit },
  { name: 'edit-typing', hasKeyboard: true, open: openEdit },
  {
    name: 'edit-repeat',
    isLong: true,
    open: async app => {
      await app.pressButton(/^Take the bins out/);
      await app.pressButton(/^Repeat, /);
      await app.pressButton(/^Alert again, /);
    },
  },
  {
    name: 'edit-done',
    open: async app => {
      await app.pressButton(/^Done, \d/);
      await app.pressButton(/, Done · /);
    },
  },
  {
    name: 'edit-missing',
    open: app =>
      app.page.evaluate(() =>
        window.fakePhone.openLink('jotbell://todo/missing'),
      ),
  },
  {
    name: 'link-malformed',
    open: app =>
      app.page.evaluate(() =>
        window.fakePhone.openLink('jotbell://add?text=%E0'),
      ),
  },
];
