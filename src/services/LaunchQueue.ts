import type { LaunchRequest } from '../domain/launch';
import type { Unsubscribe } from './Unsubscribe';

/** Launch requests that native code holds in memory until they are taken. */
export interface LaunchQueue {
  takeLaunchRequests(): LaunchRequest[];
  onLaunchRequested(listener: () => void): Unsubscribe;
}
