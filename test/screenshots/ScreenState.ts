import type { Locator, Page } from '@playwright/test';
import type { Todo } from '../../src/domain/todo';
import type { DevicePlatform } from '../../src/services/DeviceService';
import type { PermissionKind } from '../../src/services/PermissionService';
import type { AppQuery } from '../e2e/support/openApp';

export interface ScreenState {
  name: string;
  /** "sample" by default. */
  scenario?: AppQuery['scenario'];
  hasKeyboard?: boolean;
  /** Adds a tall screenshot that shows all of a scrolling screen. */
  isLong?: boolean;
  open?: (app: AppDriver) => Promise<unknown>;
}

export type AppDriver = ReturnType<typeof createAppDriver>;

export function createAppDriver(
  page: Page,
  app: Locator,
  platform: DevicePlatform,
) {
  const getButton = (name: string | RegExp) =>
    app.getByRole('button', { name, exact: true }).last();
  const restartApp = () =>
    page.evaluate(async () => {
      window.simulator.stopApp();
      await new Promise(requestAnimationFrame);
      window.simulator.openApp();
    });

  return {
    page,
    platform,
    getButton,
    restartApp,
    pressButton: (name: string | RegExp) => getButton(name).click(),
    chooseOption: (name: string) =>
      app.getByRole('radio', { name, exact: true }).click(),
    openTab: (name: string) => app.getByRole('tab', { name }).click(),
    typeText: (text: string) =>
      app.locator('textarea, [role=searchbox]').last().fill(text),
    waitForText: (text: string | RegExp) =>
      app.getByText(text).last().waitFor(),
    denyPermission: (kind: PermissionKind) =>
      page.evaluate(permissionKind => {
        window.fakePhone.setPermission(permissionKind, 'denied');
        window.fakePhone.foregroundApp();
      }, kind),
    /** Writes to storage, then restarts the app. */
    async storeValues(values: Record<string, string>, todos: Todo[] = []) {
      const records = todos.map(
        todo => [`todo:${todo.id}`, JSON.stringify(todo)] as const,
      );
      await page.evaluate(
        entries => void Object.assign(window.fakePhone.state.storage, entries),
        { ...values, ...Object.fromEntries(records) },
      );
      await restartApp();
    },
  };
}
