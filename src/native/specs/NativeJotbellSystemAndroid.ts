import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Moves the task to the back if the last launch request brought it to the
   * front, and shows `message` as a system toast unless it is empty.
   */
  returnToPreviousApp(message: string): void;
  canAddTile(): boolean;
  /** Resolves to true when the tile was added or was already there. */
  requestAddTile(): Promise<boolean>;
  canPinWidget(): boolean;
  /** `kind` is "list" or "next". Resolves to true when the launcher asks. */
  requestPinWidget(kind: string): Promise<boolean>;
  isQuickAddIconEnabled(): boolean;
  setQuickAddIconEnabled(isEnabled: boolean): Promise<void>;
  /** Resolves to false when `packageName` is not installed. */
  openApp(packageName: string): Promise<boolean>;
  openReminderChannelSettings(): Promise<void>;
}

// Codegen omits a module whose name ends in "Android" from the iOS build.
export default TurboModuleRegistry.get<Spec>('JotbellSystemAndroid');
