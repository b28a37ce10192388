import type {
  PermissionKind,
  PermissionStatus,
} from '../../../src/services/PermissionService';
import type { DeliveryRestrictions } from '../../../src/services/ReminderScheduler';
import { updateState, type FakeSystem } from '../FakeSystem';
import { deliverDueReminders } from '../notificationCenter';
import type { FakeFile, PhoneState } from '../phoneState';

/** Changes made outside the app. It learns of them at `foregroundApp`. */
export function createSettingControls(system: FakeSystem) {
  const { state, events } = system;

  return {
    setPermission(kind: PermissionKind, status: PermissionStatus): void {
      state.permissions[kind] = status;
      // Granting exact alarms makes Android fire the late ones.
      deliverDueReminders(state);
      events.emit('stateChanged');
    },
    /** The user's answer to system prompts from now on. */
    setPromptAnswer: (promptAnswer: PhoneState['promptAnswer']) =>
      updateState(system, { promptAnswer }),
    setRestrictions: (changes: Partial<DeliveryRestrictions>) =>
      updateState(system, {
        restrictions: { ...state.restrictions, ...changes },
      }),
    setTimeTreeInstalled: (isTimeTreeInstalled: boolean) =>
      updateState(system, { isTimeTreeInstalled }),
    setNextPickedFile: (nextPickedFile: FakeFile | null) =>
      updateState(system, { nextPickedFile }),
    setSaveDialogCancelled: (isSaveDialogCancelled: boolean) =>
      updateState(system, { isSaveDialogCancelled }),
  };
}
