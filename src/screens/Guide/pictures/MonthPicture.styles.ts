import { BLEED } from './parts/PhoneFrame.styles';
import { CENTERED, createSystemStylesHook, ROW } from './systemLook';

export const EVENT_RADIUS = 3;

export const useStyles = createSystemStylesHook(look => ({
  titleBar: { ...ROW, justifyContent: 'space-between', paddingHorizontal: 4 },
  grid: {
    ...BLEED,
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: look.card,
  },
  day: {
    width: '14.25%',
    height: 40,
    alignItems: 'center',
    gap: 5,
    paddingTop: 4,
    borderBottomWidth: 0.75,
    borderColor: look.fill,
  },
  event: { ...CENTERED, width: 28, height: 13, borderRadius: EVENT_RADIUS },
}));
