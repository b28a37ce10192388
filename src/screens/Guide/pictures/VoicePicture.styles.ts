import {
  BLACK,
  createCircleStyle,
  createSystemStylesHook,
  ROW,
} from './systemLook';

export const CARD_RADIUS = 16;

export const useStyles = createSystemStylesHook(look => ({
  transcript: {
    alignSelf: 'center',
    marginVertical: 4,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 17,
    backgroundColor: 'rgba(0, 0, 0, 0.4)',
  },
  siriOrb: {
    ...createCircleStyle(44, BLACK),
    alignSelf: 'center',
    backgroundImage:
      'radial-gradient(circle, #FFFFFF, rgba(255, 255, 255, 0) 50%), linear-gradient(135deg, #FF4F9A, #7A3DF0 45%, #19C8F5)',
    boxShadow: '0 0 14px rgba(255, 255, 255, 0.5)',
  },
  recognizer: {
    alignItems: 'center',
    gap: 12,
    marginHorizontal: 10,
    padding: 14,
    borderRadius: 22,
    backgroundColor: look.card,
  },
  reply: {
    ...ROW,
    gap: 7,
    marginVertical: 8,
    paddingHorizontal: 10,
    paddingVertical: 12,
    borderRadius: CARD_RADIUS,
    backgroundColor: look.card,
  },
}));
