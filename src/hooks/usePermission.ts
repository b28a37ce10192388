import type { PermissionKind } from '../services/PermissionService';
import { fixPermission, promptForPermission } from '../store/permissionThunks';
import { selectPermissions } from '../store/selectors';
import { createErrorToastHandler } from '../components/toast';
import { useAppDispatch, useAppSelector } from './useStore';

const showError = createErrorToastHandler("Couldn't ask for access");

export function usePermission(kind: PermissionKind) {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectPermissions(state)[kind]);
  return {
    /** Undefined until it has been read. */
    status,
    isMissing: status === 'denied' || status === 'undetermined',
    /** Shows the system prompt if the user has not answered it yet. */
    showPrompt: () => dispatch(promptForPermission(kind)).catch(showError),
    /** Shows the prompt, or the system settings after a refusal. */
    requestAccess: () => {
      dispatch(fixPermission(kind)).catch(showError);
    },
  };
}
