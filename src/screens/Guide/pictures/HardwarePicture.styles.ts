import { createCircleStyle, createSystemStylesHook, ROW } from './systemLook';

const BUTTON_OFFSET = -5;

export const useStyles = createSystemStylesHook(look => ({
  back: {
    width: 150,
    height: 250,
    marginTop: 16,
    marginBottom: -50,
    gap: 8,
    padding: 9,
    borderWidth: 2,
    borderColor: look.rim,
    borderRadius: look.isIos ? 28 : 22,
    backgroundImage: 'linear-gradient(150deg, #7C8BA6, #47536B)',
    boxShadow: '0 6px 18px rgba(17, 24, 39, 0.18)',
  },
  cameraBump: {
    gap: 4,
    padding: 5,
    borderRadius: 20,
    backgroundColor: '#39435A',
    ...(look.isIos
      ? { alignSelf: 'flex-start' }
      : { ...ROW, marginVertical: 14 }),
  },
  lens: {
    ...createCircleStyle(26, '#0C1020'),
    borderWidth: 3,
    borderColor: '#6B7892',
    backgroundImage: 'radial-gradient(circle, #31427C, #0C1020 55%)',
  },
  tapCount: { textAlign: 'center' },
  button: {
    position: 'absolute',
    width: 4,
    borderRadius: 2,
    backgroundColor: look.rim,
  },
  volumeButton: look.isIos
    ? { left: BUTTON_OFFSET, top: 108, height: 40 }
    : { right: BUTTON_OFFSET, top: 52, height: 56 },
  actionButton: { left: BUTTON_OFFSET, top: 64, height: 26 },
  sideButton: { right: BUTTON_OFFSET, top: 128, height: 34 },
  prompt: { gap: 8, padding: 11, borderRadius: 18, backgroundColor: look.card },
  promptTitle: { ...ROW, gap: 6 },
  promptField: {
    padding: 8,
    borderRadius: 8,
    backgroundColor: look.background,
  },
  promptButtons: { ...ROW, justifyContent: 'flex-end' },
}));
