import { screen } from '@testing-library/react-native';
import {
  advanceMinutes,
  listReminderTimes,
  performAction,
} from '../support/renderApp';
import { getButton, getSections } from '../support/screenQueries';
import {
  openPicker,
  pickTime,
  pressButton,
  renderQuickAdd,
} from '../support/userActions';

test('the default rounds up, also in the repeated hour', async () => {
  const phone = await renderQuickAdd('Buy milk', {
    nowMs: Date.parse('2027-11-07T06:30:20Z'),
  });
  expect(screen.queryByText('Time is in the past')).toBeNull();

  await pressButton('Save');
  expect(listReminderTimes(phone)).toEqual(['2027-11-07T06:46:00.000Z']);
});

test('an untouched default follows the clock', async () => {
  const phone = await renderQuickAdd('Buy milk');
  await advanceMinutes(phone, 20);
  expect(getButton(/^Today, 2:35 PM/)).toBeOnTheScreen();

  await pressButton('Save');
  expect(listReminderTimes(phone)).toEqual(['2027-01-13T19:35:00.000Z']);
});

test('a preset counts from the tap, not from the chosen time', async () => {
  const phone = await renderQuickAdd('Buy milk');
  await pressButton('+1 h');
  phone.advanceClock(20_000);
  await pressButton('+15 min');
  await pressButton('Save');

  expect(listReminderTimes(phone)).toEqual(['2027-01-13T19:15:20.000Z']);
});

test('"Tomorrow 9:00" uses the zone that the phone moved to', async () => {
  const phone = await renderQuickAdd('Buy milk', {
    nowMs: Date.parse('2027-01-14T20:00+09:00'),
  });
  await performAction(() => phone.setTimeZone('Asia/Tokyo'));
  await pressButton('Tomorrow 9:00');
  await pressButton('Save');

  expect(listReminderTimes(phone)).toEqual(['2027-01-15T00:00:00.000Z']);
});

test('a minute tick keeps the open picker and its selection', async () => {
  const phone = await renderQuickAdd('Buy milk');
  await openPicker();
  await pickTime('2027-01-13T17:30');
  const picker = screen.getByTestId('date-time-picker');
  await advanceMinutes(phone, 1);

  expect(screen.getByTestId('date-time-picker')).toBe(picker);
  expect(picker).toHaveProp('wallTimeMs', Date.parse('2027-01-13T17:30Z'));
});

test('Save stores the time that an untouched picker shows', async () => {
  const phone = await renderQuickAdd('Buy milk', { timeZone: 'UTC' });
  await openPicker();
  await advanceMinutes(phone, 1);
  const { wallTimeMs } = screen.getByTestId('date-time-picker').props;
  await pressButton('Save');

  expect(phone.state.pendingReminders).toMatchObject([{ dueAt: wallTimeMs }]);
});

test('a picked time that does not exist moves forward', async () => {
  const phone = await renderQuickAdd('Buy milk');
  await openPicker();
  await pickTime('2027-03-14T02:30');
  expect(getButton(/^Sun, Mar 14, 3:30 AM/)).toBeOnTheScreen();

  await pressButton('Save');
  expect(listReminderTimes(phone)).toEqual(['2027-03-14T07:30:00.000Z']);
});

test('a past time warns, and saves without a reminder', async () => {
  const phone = await renderQuickAdd('Buy milk');
  await openPicker();
  await pickTime('2027-01-13T13:59');
  expect(screen.getByText('Time is in the past')).toBeOnTheScreen();

  await pressButton('Save');
  expect(getSections()).toEqual({ Overdue: ['Buy milk'] });
  expect(phone.state.pendingReminders).toEqual([]);
  expect(phone.state.alerts).toEqual([]);
});

test('the warning appears when a chosen time passes', async () => {
  const phone = await renderQuickAdd('Buy milk');
  await pressButton('+15 min');
  await advanceMinutes(phone, 16);

  expect(screen.getByText('Time is in the past')).toBeOnTheScreen();
});
