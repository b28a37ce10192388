import type { ShortcutInstaller } from '../services/ShortcutInstaller';
import type { GuideAction } from './Guide';

export function isActionSupported(
  action: GuideAction,
  installer: ShortcutInstaller,
): boolean {
  switch (action.kind) {
    case 'addTile':
      return installer.canAddTile();
    case 'addWidget':
      return installer.canPinWidget();
    default:
      return true;
  }
}
