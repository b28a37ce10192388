import type { ShortcutSource } from '../domain/launch';
import type { AppThunk } from './createStore';
import { promptForPermission } from './permissionThunks';
import { selectPermissions, selectSettings } from './selectors';

export const NOTIFICATIONS_OFF_MESSAGE = 'Saved, but notifications are off';

/** A shortcut skips the first-run screen, so the prompt follows the first save. */
function finishFirstRun(): AppThunk {
  return async (dispatch, getState, { repository }) => {
    if (!selectSettings(getState()).isFirstRunComplete) {
      await repository.updateSettings({ isFirstRunComplete: true });
    }
    await dispatch(promptForPermission('notifications'));
  };
}

/** Runs when Quick Add has closed. `savedMessage` is null after Cancel. Never rejects. */
export function finishQuickAdd(
  source: ShortcutSource,
  savedMessage: string | null,
): AppThunk {
  return async (dispatch, getState, { services, runSync }) => {
    const isShortcut = source !== 'inApp';
    if (savedMessage === null) {
      if (isShortcut) {
        services.shortcuts.returnToPreviousApp('');
      }
      return;
    }
    await dispatch(finishFirstRun()).catch(error =>
      console.warn('The notification prompt failed', error),
    );
    if (isShortcut) {
      // Android may suspend the process once it is in the background.
      await runSync();
      const isDenied = selectPermissions(getState()).notifications === 'denied';
      services.shortcuts.returnToPreviousApp(
        isDenied ? NOTIFICATIONS_OFF_MESSAGE : savedMessage,
      );
    }
  };
}
