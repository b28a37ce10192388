import { fireEvent, screen } from '@testing-library/react-native';
import type { FakePhone } from '../fakes/createFakePhone';
import { performAction, renderApp, type AppOptions } from './renderApp';
import { getButton, getRow, getTextField, type Name } from './screenQueries';

type Role = 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';

export function pressControl(role: Role, name: Name): Promise<void> {
  const control = screen.getByRole(role, { name });
  return performAction(() => fireEvent.press(control));
}

export const pressButton = (name: Name) => pressControl('button', name);

export const openTab = (name: 'List' | 'Setup' | 'Settings') =>
  pressControl('tab', name);

/** Presses twice before any promise settles. */
export function doubleTapButton(name: Name): Promise<void> {
  const button = getButton(name);
  return performAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Replaces the whole text of the to-do field. */
export const enterText = (text: string) =>
  performAction(() => fireEvent.changeText(getTextField(), text));

export async function openQuickAdd(text?: string): Promise<void> {
  await pressButton('Add to-do');
  if (text !== undefined) {
    await enterText(text);
  }
}

export const openEdit = (text: string) =>
  performAction(() => fireEvent.press(getRow(text)));

/** Presses the time row, whose label is like "Today, 2:15 PM, Wednesday". */
export const openPicker = () => pressButton(/^(Today|Tomorrow), .+, \w+day/);

/** `wallTime` is a local date and time, such as "2027-03-14T02:30". The picker must be open. */
export function pickTime(wallTime: string): Promise<void> {
  const picker = screen.getByTestId('date-time-picker');
  return performAction(() =>
    fireEvent(picker, 'change', Date.parse(`${wallTime}Z`)),
  );
}

/** The accessibility action that stands for a swipe or a long press. */
export function runRowAction(
  text: string,
  actionName: 'toggle' | 'delete' | 'postpone',
): Promise<void> {
  return performAction(() =>
    fireEvent(getRow(text), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );
}

export async function renderQuickAdd(
  text: string,
  options?: AppOptions,
): Promise<FakePhone> {
  const phone = await renderApp(options);
  await openQuickAdd(text);
  return phone;
}

export async function renderSettings(options?: AppOptions): Promise<FakePhone> {
  const phone = await renderApp(options);
  await openTab('Settings');
  return phone;
}
