import { createSystemStylesHook, GLASS, ROW } from '../systemLook';

export const NEXT_WIDGET_RADIUS = 12;

export const useStyles = createSystemStylesHook(look => ({
  listWidget: {
    gap: 6,
    padding: 11,
    borderRadius: 17,
    backgroundColor: look.card,
    boxShadow: '0 3px 10px rgba(0, 0, 0, 0.12)',
  },
  row: { ...ROW, gap: 6 },
  rowText: { flex: 1 },
  rowMarker: { width: 2.5, height: 11, borderRadius: 2 },
  nextWidget: {
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 2,
    width: 124,
    height: 46,
    paddingHorizontal: 11,
    borderRadius: NEXT_WIDGET_RADIUS,
    backgroundColor: look.card,
  },
  translucent: { backgroundColor: GLASS },
}));
