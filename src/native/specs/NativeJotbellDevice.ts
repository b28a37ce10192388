import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Minutes east of UTC at `epochMs`, in the phone's current time zone. */
  getUtcOffsetMinutes(epochMs: number): number;
  is24HourFormat(): boolean;
  getAppVersion(): string;
  /** `kind` is "selection" or "success". */
  playHaptic(kind: string): void;
  /** The system time, the time zone or the 12/24-hour setting changed. */
  readonly onClockChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('JotbellDevice');
