import type { ShortcutInstaller } from '../services/ShortcutInstaller';
import type { GuideAction } from './Guide';

export function isActionSupported(
  action: GuideAction,
  installer: ShortcutInstaller | null,
): boolean {
  switch (action.kind) {
    case 'addTile':
      return installer?.canAddTile() ?? false;
    case 'addWidget':
      return installer?.canPinWidget() ?? false;
    default:
      return true;
  }
}
