import { BLACK, createSystemStylesHook, ROW } from '../systemLook';

/** Fits a step card on a 320-point screen. */
const PHONE_WIDTH = 244;

const BEZEL_WIDTH = 6;
const STAGE_MARGIN = 16;

/** The length of phone that extends past the stage, which clips it. */
const CLIPPED_LENGTH = 44;

const SCREEN_PADDING = 12;
const CLIPPED_PADDING = CLIPPED_LENGTH + 10;

/** Extends the last view on a screen to the screen's sides and past the stage. */
export const BLEED = {
  marginHorizontal: -SCREEN_PADDING,
  paddingHorizontal: SCREEN_PADDING,
  marginBottom: -CLIPPED_PADDING,
  paddingBottom: CLIPPED_PADDING,
};

export const useStyles = createSystemStylesHook(look => {
  const radius = look.isIos ? 40 : 30;
  return {
    body: {
      width: PHONE_WIDTH,
      padding: BEZEL_WIDTH - 2,
      borderWidth: 2,
      borderColor: look.rim,
      borderRadius: radius,
      backgroundColor: BLACK,
      boxShadow: '0 6px 18px rgba(17, 24, 39, 0.18)',
    },
    top: { marginTop: STAGE_MARGIN, marginBottom: -CLIPPED_LENGTH },
    bottom: { marginTop: -CLIPPED_LENGTH, marginBottom: STAGE_MARGIN },
    screen: {
      gap: 10,
      paddingHorizontal: SCREEN_PADDING,
      borderRadius: radius - BEZEL_WIDTH,
      overflow: 'hidden',
    },
    topScreen: { paddingTop: 7, paddingBottom: CLIPPED_PADDING },
    bottomScreen: { paddingTop: CLIPPED_PADDING, paddingBottom: 6 },
    app: { backgroundColor: look.background },
    wallpaper: { backgroundImage: look.wallpaper },
    shade: { backgroundImage: look.shade },
    black: { backgroundColor: '#111113' },
    statusBar: { ...ROW, height: 19, paddingHorizontal: look.isIos ? 14 : 6 },
    statusTime: { flex: 1 },
    statusIcons: { ...ROW, flex: 1, justifyContent: 'flex-end', gap: 3 },
    cameraCutout: {
      width: look.isIos ? 64 : 11,
      height: look.isIos ? 19 : 11,
      borderRadius: 10,
      backgroundColor: BLACK,
    },
    homeBar: { alignSelf: 'center', width: 76, height: 3, borderRadius: 2 },
  };
});
