import {
  CENTERED,
  createCircleStyle,
  createSystemStylesHook,
  GLASS,
  ROW,
} from './systemLook';

export const SLOT_RADIUS = 12;

export const useStyles = createSystemStylesHook(look => ({
  clock: { alignItems: 'center', marginTop: 4 },
  clockWidget: { padding: 12, borderRadius: 20, backgroundColor: GLASS },
  widgetSlot: {
    ...ROW,
    ...CENTERED,
    gap: 4,
    height: 42,
    margin: 4,
    borderRadius: SLOT_RADIUS,
    backgroundColor: GLASS,
  },
  wallpaperCards: { ...ROW, justifyContent: 'center', gap: 14 },
  wallpaperCard: {
    width: 118,
    height: 128,
    paddingTop: 10,
    borderRadius: 20,
    backgroundImage: look.wallpaper,
  },
  otherCard: { backgroundImage: look.shade },
  customizeButton: { marginVertical: 4 },
  notification: {
    ...ROW,
    gap: 8,
    marginTop: 8,
    padding: 9,
    borderRadius: 15,
    backgroundColor: GLASS,
  },
  cornerButtons: {
    ...ROW,
    justifyContent: 'space-between',
    marginTop: 10,
    marginBottom: 6,
    paddingHorizontal: 14,
  },
  removeBadge: {
    ...createCircleStyle(18, '#E5E5EA'),
    position: 'absolute',
    top: -7,
    left: -7,
  },
}));
