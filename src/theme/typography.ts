import type { TextStyle } from 'react-native';

/** Each weight is a family of its own, named as its font file is. */
export const FONTS = {
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  extraBold: 'Figtree-ExtraBold',
};

export const MAX_FONT_SCALE = 2;

export const TEXT_VARIANTS = {
  title: {
    fontFamily: FONTS.extraBold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.5,
  },
  screenTitle: {
    fontFamily: FONTS.extraBold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.3,
  },
  input: { fontFamily: FONTS.medium, fontSize: 22, lineHeight: 28 },
  section: { fontFamily: FONTS.extraBold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: FONTS.extraBold, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  metadata: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONTS.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
