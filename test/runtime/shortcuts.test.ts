import { finishQuickAdd } from '../../src/store/quickAddThunks';
import { flushPromises, startRuntime } from './startRuntime';

test('a cold launch targets Quick Add without waiting for storage', async () => {
  const { app, phone } = await startRuntime();
  phone.stopProcess();
  phone.calls.hold('storage');
  phone.openLink('app://add', 'controlCenter');

  await app.restart();

  expect(app.getState().todos.loadStatus).toBe('loading');
  expect(app.getState().system.launchTarget).toEqual({
    screen: 'quickAdd',
    source: 'controlCenter',
    prefillText: null,
  });
});

test('a link with text prefills and saves nothing', async () => {
  const { app, phone } = await startRuntime();

  phone.openLink('jotbell://add?text=Buy%20milk');
  await flushPromises();

  expect(app.getState().system.launchTarget.prefillText).toBe('Buy milk');
  expect(app.listRecordKeys()).toEqual([]);
});

test('Android returns to the previous app only after the reminder is scheduled', async () => {
  const { app, phone } = await startRuntime({ platform: 'android' });
  const resumeScheduler = phone.calls.hold('reminderScheduler.schedule');
  await app.addTodo('15:00');
  void app.dispatch(finishQuickAdd('backTap', 'Saved'));
  await flushPromises();
  expect(phone.state.returnsToPreviousApp).toEqual([]);

  resumeScheduler();
  await flushPromises();

  expect(phone.state.returnsToPreviousApp).toEqual(['Saved']);
});

test('Android stays in the app after the in-app button', async () => {
  const { app, phone } = await startRuntime({ platform: 'android' });

  await app.dispatch(finishQuickAdd('inApp', 'Saved'));

  expect(phone.state.returnsToPreviousApp).toEqual([]);
});
