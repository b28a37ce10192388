import {
  CENTERED,
  createCircleStyle,
  createSystemStylesHook,
  GLASS,
  ROW,
  WHITE,
} from './systemLook';

export const useStyles = createSystemStylesHook(look => ({
  phoneEdge: {
    ...CENTERED,
    alignSelf: 'center',
    width: 62,
    height: 84,
    borderRadius: 14,
    backgroundImage:
      'linear-gradient(90deg, #1B1B1E, #5B5B62 30%, #46464C 70%, #1B1B1E)',
  },
  actionButton: {
    ...CENTERED,
    width: 32,
    height: 62,
    borderRadius: 16,
    backgroundImage: 'linear-gradient(#F0609E, #5E5CE6)',
    boxShadow: '0 0 18px rgba(150, 110, 255, 0.8)',
  },
  modeName: { textAlign: 'center' },
  pageDots: { ...ROW, alignSelf: 'center', gap: 5, marginBottom: 4 },
  dot: createCircleStyle(5, GLASS),
  currentDot: createCircleStyle(5, WHITE),
  editorBar: { ...ROW, justifyContent: 'space-between', paddingHorizontal: 4 },
  actionCard: {
    ...ROW,
    gap: 7,
    marginTop: 4,
    marginBottom: 18,
    padding: 12,
    borderRadius: 14,
    backgroundColor: look.card,
  },
  parameter: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: `${look.tint}22`,
  },
}));
