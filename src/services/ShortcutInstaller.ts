export type WidgetKind = 'list' | 'next';

/** The entry points that Android lets an app add on the user's behalf. */
export interface ShortcutInstaller {
  canAddTile(): boolean;
  /** Resolves to true when the tile was added or was already there. */
  requestAddTile(): Promise<boolean>;
  canPinWidget(): boolean;
  /** Resolves to true when the launcher shows its confirmation. */
  requestPinWidget(kind: WidgetKind): Promise<boolean>;
  isQuickAddIconEnabled(): boolean;
  setQuickAddIconEnabled(isEnabled: boolean): Promise<void>;
}
