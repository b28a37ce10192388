import type { Unsubscribe } from './Unsubscribe';

/** The files in which native code stores commands until they are applied. */
export interface CommandQueue {
  /** Resolves to the JSON text of each queued command, oldest first. */
  readCommands(): Promise<string[]>;
  removeCommand(commandId: string): Promise<void>;
  /** Releases the native caller that waits for `commandId`, if there is one. */
  sendReply(commandId: string, reply: string): void;
  onCommandQueued(listener: () => void): Unsubscribe;
}
