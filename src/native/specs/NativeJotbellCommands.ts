import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type LaunchRecord = {
  url: string;
  /** Text shared by another app, or an empty string. */
  sharedText: string;
  source: string;
};

export interface Spec extends TurboModule {
  /** Resolves to the JSON text of each queued command, oldest first. */
  readCommands(): Promise<string[]>;
  removeCommand(commandId: string): Promise<void>;
  /** Releases the native caller that waits for `commandId`, if there is one. */
  sendReply(commandId: string, reply: string): void;
  /** Synchronous, so that the first render can already be Quick Add. */
  takeLaunchRequests(): LaunchRecord[];
  readonly onCommandQueued: CodegenTypes.EventEmitter<void>;
  readonly onLaunchRequested: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('JotbellCommands');
