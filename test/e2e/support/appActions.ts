import type { Locator } from '@playwright/test';
import { expect } from './fixtures';

export function getButton(scope: Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getTextField(app: Locator): Locator {
  return app.getByRole('textbox', { name: 'To-do text' });
}

/** `text` is the to-do's text, which starts the row's label. */
export function getRow(app: Locator, text: string): Locator {
  return getButton(app, new RegExp(`^${text}, `));
}

export async function openTab(
  app: Locator,
  name: 'List' | 'Settings',
): Promise<void> {
  await app.getByRole('tab', { name }).click();
}

export async function openQuickAdd(app: Locator, text: string): Promise<void> {
  await getButton(app, 'Add to-do').click();
  await getTextField(app).fill(text);
}

export async function saveForm(app: Locator): Promise<void> {
  await getButton(app, 'Save').click();
  await expect(getTextField(app)).toBeHidden();
}

/** Adds a to-do that is due in an hour. */
export async function addTodo(app: Locator, text: string): Promise<void> {
  await openQuickAdd(app, text);
  await getButton(app, '+1 h').click();
  await saveForm(app);
}

/** Waits until the pending reminders have these ISO instants, soonest first. */
export async function expectReminderTimes(
  panel: Locator,
  instants: string[],
): Promise<void> {
  const times = panel.getByTestId('pending-reminder').locator('time');
  await expect
    .poll(() =>
      times.evaluateAll(elements =>
        elements.map(element => element.getAttribute('datetime')),
      ),
    )
    .toEqual(instants);
}
