import { GUIDE_IDS } from '../../src/domain/guideIds';
import { getGuide } from '../../src/guides/getGuide';
import type { ScreenState } from './ScreenState';

export const SETUP_STATES: ScreenState[] = [
  { name: 'setup', isLong: true, open: app => app.openTab('Setup') },
  ...GUIDE_IDS.map((guideId): ScreenState => ({
    name: `guide-${guideId}`,
    isLong: true,
    open: async app => {
      await app.openTab('Setup');
      await app.pressButton(
        new RegExp(`^${getGuide(guideId, app.platform).title},`),
      );
    },
  })),
];
