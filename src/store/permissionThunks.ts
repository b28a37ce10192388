import { toIsoString } from '../domain/localTime';
import type {
  PermissionKind,
  PermissionStatus,
} from '../services/PermissionService';
import { withTimeout } from '../utils/withTimeout';
import type { AppThunk } from './createStore';
import { permissionRead } from './systemSlice';

const PERMISSION_KINDS: PermissionKind[] = [
  'notifications',
  'calendar',
  'exactAlarms',
];

/** Never rejects. A status that cannot be read keeps its last value. */
export function refreshPermissions(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await Promise.allSettled(
      PERMISSION_KINDS.map(async kind => {
        const status = await withTimeout(services.permissions.getStatus(kind));
        dispatch(permissionRead({ kind, status }));
      }),
    );
  };
}

/** Shows the system prompt if the user has not answered it yet. */
export function promptForPermission(
  kind: PermissionKind,
): AppThunk<Promise<PermissionStatus>> {
  return async (dispatch, _getState, { services, repository, runSync }) => {
    const { permissions, clock } = services;
    const previousStatus = await permissions.getStatus(kind);
    if (previousStatus !== 'undetermined') {
      dispatch(permissionRead({ kind, status: previousStatus }));
      return previousStatus;
    }
    const status = await permissions.request(kind);
    dispatch(permissionRead({ kind, status }));
    void runSync();
    const lastPermissionCheck = toIsoString(clock.getCurrentEpochMs());
    repository
      .updateSettings({ lastPermissionCheck })
      .catch(error =>
        console.warn('lastPermissionCheck was not stored', error),
      );
    return status;
  };
}

/** Shows the prompt, or the system settings once only they can grant `kind`. */
export function fixPermission(kind: PermissionKind): AppThunk {
  return async (dispatch, _getState, { services }) => {
    if ((await services.permissions.getStatus(kind)) === 'denied') {
      await services.permissions.openSettings(kind);
    } else {
      await dispatch(promptForPermission(kind));
    }
  };
}
