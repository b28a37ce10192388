export type PermissionKind = 'notifications' | 'calendar' | 'exactAlarms';

/**
 * "undetermined": a request shows the system prompt. "denied": only the system
 * settings can grant it. Exact alarms have no prompt, and are always granted
 * on iOS.
 */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface PermissionService {
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  request(kind: PermissionKind): Promise<PermissionStatus>;
  openSettings(kind: PermissionKind): Promise<void>;
}
