import { screen } from '@testing-library/react-native';
import { buildTodo } from '../support/buildTodo';
import {
  advanceMinutes,
  createPhone,
  listStoredTodos,
  performAction,
  renderApp,
  startApp,
} from '../support/renderApp';
import {
  getButton,
  getSections,
  getTextField,
  queryTextField,
} from '../support/screenQueries';
import {
  doubleTapButton,
  enterText,
  openEdit,
  openQuickAdd,
  openTab,
  pressButton,
} from '../support/userActions';

const ADD_URL = 'jotbell://add';

const openLink = (phone, url) => performAction(() => phone.openLink(url));

async function launchCold(url, options?) {
  const phone = createPhone(options);
  phone.openLink(url);
  await startApp(phone);
  return phone;
}

async function launchWarm(url, options?) {
  const phone = await renderApp(options);
  await openLink(phone, url);
  return phone;
}

describe.each([
  ['cold', launchCold],
  ['warm', launchWarm],
])('a %s launch', (_name, launch) => {
  test('prefills Quick Add and saves nothing by itself', async () => {
    const phone = await launch('app://add?text=Caf%C3%A9%20%26%20milk');

    expect(getTextField()).toHaveDisplayValue('Café & milk');
    expect(listStoredTodos(phone)).toEqual([]);
  });

  test('opens Edit for a to-do link', async () => {
    await launch('jotbell://todo/todo-1', { todos: [buildTodo()] });

    expect(getTextField()).toHaveDisplayValue('Buy milk');
  });

  test('says when the to-do no longer exists', async () => {
    await launch('jotbell://todo/todo-1');

    expect(screen.getByText('This to-do no longer exists')).toBeVisible();
  });

  test.each([
    ['malformed', `${ADD_URL}?text=%E0%A4%A`, /damaged/],
    ['oversized', `${ADD_URL}?text=${'a'.repeat(200_000)}`, /too long/],
  ])('explains a link that is %s', async (_problem, url, message) => {
    await launch(url);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(queryTextField()).toBeNull();
  });
});

test('Save waits for the list to load, and loses nothing', async () => {
  const phone = createPhone({ todos: [buildTodo()] });
  const resumeStorage = phone.calls.hold('storage');
  phone.openLink(ADD_URL);
  await startApp(phone);
  await enterText('Call mum');
  await pressButton('Save');
  expect(getTextField()).toBeOnTheScreen();

  await performAction(resumeStorage);
  expect(getSections()).toEqual({ Today: ['Call mum', 'Buy milk'] });
});

test('prefilled text over the limit is kept whole, with Save disabled', async () => {
  const text = 'a'.repeat(600);
  await launchWarm(`${ADD_URL}?text=${text}`);

  expect(getTextField()).toHaveDisplayValue(text);
  expect(getButton('Save')).toBeDisabled();
});

test('an unknown link opens the list', async () => {
  const phone = await renderApp();
  await openTab('Settings');
  await openLink(phone, 'jotbell://unknown');

  expect(screen.getByText('No to-dos yet')).toBeVisible();
});

test("a notification's body opens Edit", async () => {
  const phone = await renderApp({
    todos: [buildTodo({ dueAt: '2027-01-13T19:01:00.000Z' })],
  });
  await advanceMinutes(phone, 1);
  await performAction(() => phone.tapNotificationBody('todo-1'));

  expect(screen.getByRole('heading', { name: 'Edit to-do' })).toBeVisible();
  expect(getTextField()).toHaveDisplayValue('Buy milk');
});

test('a voice request without text opens Quick Add', async () => {
  const phone = await renderApp();
  await performAction(() => phone.speakVoiceRequest(''));

  expect(screen.getByLabelText('Quick Add')).toBeOnTheScreen();
});

describe('closing Quick Add', () => {
  test('Save restores the tab that was showing', async () => {
    const phone = await renderApp();
    await openTab('Settings');
    await openLink(phone, `${ADD_URL}?text=Buy+milk`);
    await pressButton('Save');

    expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
  });

  test('Cancel restores the guide that was showing', async () => {
    const phone = await renderApp();
    await openTab('Setup');
    await pressButton(/^TimeTree/);
    await openLink(phone, ADD_URL);
    await pressButton('Cancel');

    expect(getButton('Open TimeTree')).toBeVisible();
  });

  test('Save restores Edit with its unsaved text', async () => {
    const phone = await renderApp({ todos: [buildTodo()] });
    await openEdit('Buy milk');
    await enterText('Buy oat milk');
    await openLink(phone, `${ADD_URL}?text=Call+mum`);
    await pressButton('Save');
    await pressButton('Save');

    expect(getSections()).toEqual({ Today: ['Call mum', 'Buy oat milk'] });
  });

  test('a double tap on Cancel closes only Quick Add', async () => {
    const phone = await launchCold('jotbell://todo/todo-1', {
      todos: [buildTodo()],
    });
    await openLink(phone, ADD_URL);
    await doubleTapButton('Cancel');

    expect(getTextField()).toHaveDisplayValue('Buy milk');
  });

  test('Save returns to the previous app once the reminder is set', async () => {
    const phone = await launchCold(`${ADD_URL}?text=Buy+milk`, {
      platform: 'android',
    });
    const resumeScheduler = phone.calls.hold('reminderScheduler.schedule');
    await pressButton('Save');
    expect(phone.state.returnsToPreviousApp).toEqual([]);

    await performAction(resumeScheduler);
    expect(phone.state.returnsToPreviousApp).toEqual([
      'Saved for Today, 2:15 PM',
    ]);
  });

  test('Cancel returns to the previous app', async () => {
    const phone = await launchWarm(ADD_URL, { platform: 'android' });
    await pressButton('Cancel');

    expect(phone.state.returnsToPreviousApp).toEqual(['']);
  });

  test('Save stays in the app when it was opened there', async () => {
    const phone = await renderApp({ platform: 'android' });
    await openQuickAdd('Buy milk');
    await pressButton('Save');

    expect(phone.state.returnsToPreviousApp).toEqual([]);
  });
});

describe('a second launch', () => {
  async function saveAfterLaunch(phone, url) {
    await openLink(phone, url);
    await pressButton('Save');
    return listStoredTodos(phone);
  }

  test('keeps the text and the time of the draft', async () => {
    const phone = await launchCold(ADD_URL);
    await enterText('Buy milk');
    await pressButton('+1 h');

    expect(await saveAfterLaunch(phone, ADD_URL)).toMatchObject([
      { text: 'Buy milk', dueAt: '2027-01-13T20:00:00.000Z' },
    ]);
    expect(queryTextField()).toBeNull();
  });

  test('with the same text does not repeat it', async () => {
    const url = `${ADD_URL}?text=Buy+milk`;
    const phone = await launchCold(url);

    expect(await saveAfterLaunch(phone, url)).toMatchObject([
      { text: 'Buy milk' },
    ]);
  });

  test('with the same text fills a cleared field', async () => {
    const url = `${ADD_URL}?text=Buy+milk`;
    const phone = await launchCold(url);
    await enterText('');

    expect(await saveAfterLaunch(phone, url)).toMatchObject([
      { text: 'Buy milk' },
    ]);
  });

  test('during a slow Save keeps its text', async () => {
    const phone = await launchCold(`${ADD_URL}?text=Buy+milk`);
    const resumeStorage = phone.calls.hold('storage');
    await pressButton('Save');
    await openLink(phone, `${ADD_URL}?text=Buy+eggs`);
    await performAction(resumeStorage);

    expect(getTextField()).toHaveDisplayValue('Buy eggs');
  });

  test('with other text keeps both', async () => {
    const phone = await launchCold(ADD_URL);
    await enterText('Buy milk');
    await openLink(phone, `${ADD_URL}?text=Buy+eggs`);

    expect(getTextField()).toHaveDisplayValue('Buy milk\nBuy eggs');
  });

  test('with an unknown link keeps the draft', async () => {
    const phone = await launchCold(ADD_URL);
    await enterText('Buy milk');

    expect(await saveAfterLaunch(phone, 'jotbell://unknown')).toMatchObject([
      { text: 'Buy milk' },
    ]);
  });

  test('keeps the draft below a to-do that a widget opened', async () => {
    const phone = await launchCold(ADD_URL, { todos: [buildTodo()] });
    await enterText('Call mum');
    await openLink(phone, 'jotbell://todo/todo-1');
    await pressButton('Back');
    await pressButton('Save');

    expect(getSections()).toEqual({ Today: ['Call mum', 'Buy milk'] });
  });
});
