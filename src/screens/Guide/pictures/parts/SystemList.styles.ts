import {
  CENTERED,
  createCircleStyle,
  createSystemStylesHook,
  ROW,
  WHITE,
} from '../systemLook';

export const ROW_RADIUS = 11;

export const useStyles = createSystemStylesHook(look => {
  const outline = {
    ...CENTERED,
    width: 15,
    height: 15,
    borderWidth: 1.5,
    borderColor: look.muted,
  };
  return {
    // On iOS the list's background shows through the gaps as separators.
    list: look.isIos
      ? { gap: 1, borderRadius: ROW_RADIUS + 1, backgroundColor: look.fill }
      : { gap: 2 },
    menu: { gap: 0, borderRadius: ROW_RADIUS, backgroundColor: look.card },
    row: {
      ...ROW,
      gap: 9,
      minHeight: look.isIos ? 37 : 39,
      paddingHorizontal: 11,
      paddingVertical: 8,
      borderRadius: look.isIos ? 0 : 3,
      backgroundColor: look.card,
    },
    firstRow: {
      borderTopLeftRadius: ROW_RADIUS,
      borderTopRightRadius: ROW_RADIUS,
    },
    lastRow: {
      borderBottomLeftRadius: ROW_RADIUS,
      borderBottomRightRadius: ROW_RADIUS,
    },
    targetRow: { zIndex: 1 },
    texts: { flex: 1, gap: 1 },
    track: {
      width: 33,
      padding: 2,
      borderRadius: 10,
      backgroundColor: look.fill,
    },
    trackOn: { alignItems: 'flex-end', backgroundColor: look.switchOn },
    thumb: {
      ...createCircleStyle(16, look.isIos ? WHITE : look.muted),
      transform: [{ scale: look.isIos ? 1 : 0.65 }],
    },
    thumbOn: { backgroundColor: look.onTint, transform: [{ scale: 1 }] },
    radio: { ...outline, borderRadius: 8 },
    radioOn: { borderColor: look.tint },
    radioDot: createCircleStyle(8, look.tint),
    checkbox: { ...outline, borderRadius: 4 },
    checkboxOn: { borderWidth: 0, backgroundColor: look.tint },
  };
});
