import { BLEED } from './parts/PhoneFrame.styles';
import { createSystemStylesHook, ROW } from './systemLook';

export const FIELD_RADIUS = 5;

export const useStyles = createSystemStylesHook(look => ({
  addressBar: {
    ...ROW,
    justifyContent: 'center',
    gap: 4,
    height: 24,
    marginVertical: -3,
    borderRadius: 12,
    backgroundColor: look.fill,
  },
  page: { ...BLEED, gap: 10, paddingTop: 12, backgroundColor: look.card },
  fieldRow: { ...ROW, gap: 12, paddingRight: 4 },
  field: {
    flex: 1,
    gap: 1,
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: FIELD_RADIUS,
    backgroundColor: look.background,
  },
}));
