import { buildTodo } from '../support/buildTodo';
import { listStoredTodos, renderApp } from '../support/renderApp';
import { getButton, queryButton } from '../support/screenQueries';
import {
  enterText,
  openEdit,
  openPicker,
  openQuickAdd,
  openTab,
  pickTime,
  pressButton,
  pressControl,
} from '../support/userActions';

const CHIP_NAME = /Keep as text$/;
const DEFAULT_DUE_AT = '2027-01-13T19:15:00.000Z';

async function saveTodo(phone) {
  await pressButton('Save');
  return listStoredTodos(phone)[0];
}

test('the chip shows the recognized words and their result', async () => {
  await renderApp();
  await openQuickAdd('Call mum tomorrow 5pm');

  expect(getButton(CHIP_NAME)).toHaveTextContent(
    '“tomorrow 5pm” Tomorrow, 5:00 PM',
  );
  expect(getButton(/^Tomorrow, 5:00 PM, Thursday/)).toBeOnTheScreen();
});

test('the recognized words are left out of the saved text', async () => {
  const phone = await renderApp();
  await openQuickAdd('Call mum tomorrow 5pm');

  expect(await saveTodo(phone)).toMatchObject({
    text: 'Call mum',
    dueAt: '2027-01-14T22:00:00.000Z',
  });
});

test('the words stay when nothing else would remain', async () => {
  const phone = await renderApp();
  await openQuickAdd('tomorrow 5pm');

  expect(await saveTodo(phone)).toMatchObject({
    text: 'tomorrow 5pm',
    dueAt: '2027-01-14T22:00:00.000Z',
  });
});

test('a repeat phrase also sets the repeat', async () => {
  const phone = await renderApp();
  await openQuickAdd('pills every day at 8am');

  expect(await saveTodo(phone)).toMatchObject({
    text: 'pills',
    dueAt: '2027-01-14T13:00:00.000Z',
    repeat: { unit: 'day', interval: 1 },
  });
});

test('text without a clear time shows no chip', async () => {
  await renderApp();
  await openQuickAdd('buy sun cream');

  expect(queryButton(CHIP_NAME)).toBeNull();
});

test('deleting the words restores the default time', async () => {
  const phone = await renderApp();
  await openQuickAdd('Call mum tomorrow 5pm');
  await enterText('Call mum');

  expect(await saveTodo(phone)).toMatchObject({ dueAt: DEFAULT_DUE_AT });
});

test('dismissing the chip keeps the text whole, at the default time', async () => {
  const phone = await renderApp();
  await openQuickAdd('pills every day at 8am');
  await pressButton(CHIP_NAME);

  expect(await saveTodo(phone)).toMatchObject({
    text: 'pills every day at 8am',
    dueAt: DEFAULT_DUE_AT,
    repeat: null,
  });
});

test('a dismissed chip stays away while other words are typed', async () => {
  await renderApp();
  await openQuickAdd('Call mum tomorrow 5pm');
  await pressButton(CHIP_NAME);
  await enterText('Call mum and dad tomorrow 5pm');

  expect(queryButton(CHIP_NAME)).toBeNull();
});

test('a preset overrides the phrase and keeps the text whole', async () => {
  const phone = await renderApp();
  await openQuickAdd('Call mum tomorrow 5pm');
  await pressButton('+1 h');

  expect(queryButton(CHIP_NAME)).toBeNull();
  expect(await saveTodo(phone)).toMatchObject({
    text: 'Call mum tomorrow 5pm',
    dueAt: '2027-01-13T20:00:00.000Z',
  });
});

test('the picker overrides the phrase and keeps the text whole', async () => {
  const phone = await renderApp();
  await openQuickAdd('Call mum tomorrow 5pm');
  await openPicker();
  await pickTime('2027-01-14T16:00');

  expect(await saveTodo(phone)).toMatchObject({
    text: 'Call mum tomorrow 5pm',
    dueAt: '2027-01-14T21:00:00.000Z',
  });
});

test('the setting turns recognition off', async () => {
  const phone = await renderApp();
  await openTab('Settings');
  await pressControl('switch', 'Times in the text');
  await openQuickAdd('Call mum tomorrow 5pm');

  expect(await saveTodo(phone)).toMatchObject({
    text: 'Call mum tomorrow 5pm',
    dueAt: DEFAULT_DUE_AT,
  });
});

test('Edit reads no time from the text', async () => {
  const todo = buildTodo();
  const phone = await renderApp({ todos: [todo] });
  await openEdit('Buy milk');
  await enterText('Buy milk tomorrow 5pm');

  expect(await saveTodo(phone)).toMatchObject({
    text: 'Buy milk tomorrow 5pm',
    dueAt: todo.dueAt,
  });
});

test('a chosen time keeps a typed repeat', async () => {
  const phone = await renderApp();
  await openQuickAdd('pills every day at 8am');
  await pressButton('+1 h');

  expect(await saveTodo(phone)).toMatchObject({
    dueAt: '2027-01-13T20:00:00.000Z',
    repeat: { unit: 'day' },
  });
});
