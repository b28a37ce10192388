import type {
  PermissionKind,
  PermissionService,
} from '../../../src/services/PermissionService';
import type { FakeProcess } from '../createFakeProcess';

export function createFakePermissions({
  state,
  defineCall,
}: FakeProcess): PermissionService {
  const getStatus = (kind: PermissionKind) =>
    kind === 'exactAlarms' && state.platform === 'ios'
      ? 'granted'
      : state.permissions[kind];

  return {
    getStatus: defineCall('permissions.getStatus', getStatus),
    request: defineCall('permissions.request', kind => {
      if (kind !== 'exactAlarms' && getStatus(kind) === 'undetermined') {
        state.shownPrompts.push(kind);
        state.permissions[kind] = state.promptAnswer;
      }
      return getStatus(kind);
    }),
    openSettings: defineCall('permissions.openSettings', kind => {
      state.openedLinks.push(`${kind}Settings`);
    }),
  };
}
