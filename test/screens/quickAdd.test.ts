import { screen } from '@testing-library/react-native';
import { allowConsoleOutput } from '../support/failOnConsoleOutput';
import { listStoredTodos } from '../support/renderApp';
import {
  getButton,
  getSections,
  getSwitch,
  getTextField,
  queryTextField,
} from '../support/screenQueries';
import {
  doubleTapButton,
  enterText,
  pressButton,
  pressControl,
  renderQuickAdd,
} from '../support/userActions';

describe('saving', () => {
  test('closes the form with a toast that names the to-do', async () => {
    await renderQuickAdd('  Buy milk\n');
    await pressButton('Save');

    expect(queryTextField()).toBeNull();
    expect(screen.getByText('Saved for Today, 2:15 PM')).toBeOnTheScreen();
    expect(getSections()).toEqual({ Today: ['Buy milk'] });
  });

  test('a double tap adds one to-do', async () => {
    const phone = await renderQuickAdd('Buy milk');
    await doubleTapButton('Save');

    expect(listStoredTodos(phone)).toHaveLength(1);
  });

  test('a failed write says so and keeps the text for another try', async () => {
    allowConsoleOutput(/Injected failure/);
    const phone = await renderQuickAdd('Buy milk');
    phone.calls.fail('storage.setMany', { count: 1 });

    await pressButton('Save');
    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(listStoredTodos(phone)).toEqual([]);

    await pressButton('Save');
    expect(getSections()).toEqual({ Today: ['Buy milk'] });
  });

  test.each(['hold', 'fail'])(
    'completes when the scheduler calls %s',
    async fault => {
      allowConsoleOutput(/Injected failure/);
      const phone = await renderQuickAdd('Buy milk');
      phone.calls[fault]('reminderScheduler');
      await pressButton('Save');

      expect(getSections()).toEqual({ Today: ['Buy milk'] });
    },
  );

  test('the toast says when notifications are off', async () => {
    await renderQuickAdd('Buy milk', {
      permissions: { notifications: 'denied' },
    });
    await pressButton('Save');

    expect(screen.getByText(/Saved.*notifications are off/)).toBeOnTheScreen();
  });
});

describe('discarding', () => {
  test('Cancel closes an empty form without asking', async () => {
    await renderQuickAdd('');
    await pressButton('Cancel');

    expect(screen.getByText('No to-dos yet')).toBeVisible();
  });

  test.each(['Cancel', 'Close'])('%s asks when there is text', async name => {
    await renderQuickAdd('Buy milk');
    await pressButton(name);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('"Keep editing" keeps the text', async () => {
    await renderQuickAdd('Buy milk');
    await pressButton('Cancel');
    await pressButton('Keep editing');
    await pressButton('Save');

    expect(getSections()).toEqual({ Today: ['Buy milk'] });
  });

  test('"Discard" closes the form and stores nothing', async () => {
    await renderQuickAdd('Buy milk');
    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen.getByText('No to-dos yet')).toBeVisible();
  });
});

describe('text', () => {
  test('white space alone cannot be saved', async () => {
    await renderQuickAdd(' \n ');

    expect(getButton('Save')).toBeDisabled();
  });

  // On iOS, `value`, `maxLength` and a remount each end an IME composition.
  test('a preset does not interrupt an IME composition', async () => {
    const phone = await renderQuickAdd('ぎゅうにゅう');
    const field = getTextField();
    await pressButton('+1 h');

    expect(getTextField()).toBe(field);
    expect(field).not.toHaveProp('value');
    expect(field).not.toHaveProp('maxLength');
    await enterText('牛乳');
    await pressButton('Save');
    expect(listStoredTodos(phone)).toMatchObject([
      { text: '牛乳', dueAt: '2027-01-13T20:00:00.000Z' },
    ]);
  });

  test('the counter appears from 450 characters', async () => {
    await renderQuickAdd('a'.repeat(449));
    expect(screen.queryByText(/\/500/)).toBeNull();

    await enterText('a'.repeat(450));
    expect(screen.getByText('450/500')).toBeOnTheScreen();
  });

  test('an emoji as the 500th character is saved whole', async () => {
    const text = `${'a'.repeat(499)}😀`;
    const phone = await renderQuickAdd(text);
    await pressButton('Save');

    expect(listStoredTodos(phone)).toMatchObject([{ text }]);
  });

  test('an emoji across the limit disables Save with a message', async () => {
    await renderQuickAdd(`${'a'.repeat(499)}👍🏽`);

    expect(getButton('Save')).toBeDisabled();
    expect(screen.getByText(/too long.*501\/500/)).toBeOnTheScreen();
  });
});

describe('"Write to calendar"', () => {
  test('turning it on asks for access the first time', async () => {
    const phone = await renderQuickAdd('Buy milk', {
      permissions: { calendar: 'undetermined' },
    });
    await pressControl('switch', 'Write to calendar');

    expect(phone.state.shownPrompts).toEqual(['calendar']);
    expect(getSwitch('Write to calendar')).toBeChecked();
  });

  test('"Grant access" opens the system settings after a refusal', async () => {
    const phone = await renderQuickAdd('Buy milk', {
      permissions: { calendar: 'denied' },
    });
    await pressButton('Grant access');

    expect(phone.state.openedLinks).toEqual(['calendarSettings']);
  });
});
