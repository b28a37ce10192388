import type { ShortcutSource } from '../domain/launch';
import type { AppThunk } from './createStore';
import { promptForPermission } from './permissionThunks';
import { selectSettings } from './selectors';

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
  return async (dispatch, _getState, { services, runSync }) => {
    if (savedMessage !== null) {
      await dispatch(finishFirstRun()).catch(error =>
        console.warn('The notification prompt failed', error),
      );
    }
    if (source === 'inApp') {
      return;
    }
    // Android may suspend the process once it is in the background.
    if (savedMessage !== null) {
      await runSync();
    }
    services.shortcuts.returnToPreviousApp(savedMessage ?? '');
  };
}
