import type { VoiceRequest } from '../domain/command';
import type { LaunchRequest } from '../domain/launch';
import type { Unsubscribe } from './Unsubscribe';

/** Resolves to the spoken reply. */
export type VoiceRequestHandler = (request: VoiceRequest) => Promise<string>;

export interface ShortcutService {
  /** Calls `handler` synchronously with each request that is already waiting. */
  onLaunch(handler: (request: LaunchRequest) => void): Unsubscribe;
  onVoiceRequest(handler: VoiceRequestHandler): Unsubscribe;
  /**
   * Android leaves the app if a shortcut brought it to the front, and shows a
   * non-empty `message` as a system toast. iOS has no public call for this.
   */
  returnToPreviousApp(message: string): void;
}
