import type { LinkOpener, LinkTarget } from '../../../src/services/LinkOpener';
import type { FakeProcess } from '../createFakeProcess';

export function createFakeLinkOpener({
  state,
  defineCall,
}: FakeProcess): LinkOpener {
  function canOpenLink(target: LinkTarget): boolean {
    switch (target) {
      case 'timeTree':
        return state.isTimeTreeInstalled;
      case 'systemSettings':
      case 'accountSettings':
        return state.platform === 'android';
      case 'shortcutsApp':
        return state.platform === 'ios';
      default:
        return true;
    }
  }

  return {
    openLink: defineCall('linkOpener.openLink', target => {
      if (!canOpenLink(target)) {
        return false;
      }
      state.openedLinks.push(target);
      return true;
    }),
  };
}
