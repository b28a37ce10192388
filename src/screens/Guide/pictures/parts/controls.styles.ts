import { CENTERED, createSystemStylesHook, GLASS, ROW } from '../systemLook';
import { BLEED } from './PhoneFrame.styles';

export const useStyles = createSystemStylesHook(look => ({
  pill: {
    ...CENTERED,
    alignSelf: 'center',
    height: 26,
    paddingHorizontal: 14,
    borderRadius: 13,
    backgroundColor: GLASS,
  },
  filledPill: { backgroundColor: look.tint },
  searchField: {
    ...ROW,
    gap: 6,
    height: 28,
    paddingHorizontal: 10,
    borderRadius: look.isIos ? 9 : 14,
    backgroundColor: look.fill,
  },
  sheet: {
    gap: 10,
    ...BLEED,
    paddingTop: 6,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: look.background,
    boxShadow: '0 -2px 10px rgba(0, 0, 0, 0.12)',
  },
  grabber: {
    alignSelf: 'center',
    width: 26,
    height: 3,
    borderRadius: 2,
    backgroundColor: look.muted,
  },
}));
