import type { ShortcutInstaller } from '../../../src/services/ShortcutInstaller';
import type { FakeProcess } from '../createFakeProcess';

const ADD_TILE_API_LEVEL = 33;
const PIN_WIDGET_API_LEVEL = 26;

export function createFakeShortcutInstaller({
  state,
  defineCall,
}: FakeProcess): ShortcutInstaller {
  const canAddTile = () => state.systemVersion >= ADD_TILE_API_LEVEL;
  const canPinWidget = () => state.systemVersion >= PIN_WIDGET_API_LEVEL;

  return {
    canAddTile,
    requestAddTile: defineCall('shortcutInstaller.requestAddTile', () => {
      state.isTileAdded ||= canAddTile() && state.promptAnswer === 'granted';
      return state.isTileAdded;
    }),
    canPinWidget,
    requestPinWidget: defineCall('shortcutInstaller.requestPinWidget', kind => {
      if (canPinWidget() && state.promptAnswer === 'granted') {
        state.pinnedWidgets.push(kind);
      }
      return canPinWidget();
    }),
    isQuickAddIconEnabled: () => state.isQuickAddIconEnabled,
    setQuickAddIconEnabled: defineCall(
      'shortcutInstaller.setQuickAddIconEnabled',
      isEnabled => {
        state.isQuickAddIconEnabled = isEnabled;
      },
    ),
  };
}
