import type { AccentName } from '../domain/settings';

export type ColorMode = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F9FAF9',
  surface: '#FFFFFF',
  text: '#111827',
  textMuted: '#5B6472',
  border: '#E5E7EB',
  controlOutline: '#8A94A0',
  onAccentStrong: '#FFFFFF',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  onDanger: '#FFFFFF',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  backdrop: 'rgba(11, 17, 13, 0.5)',
  switchThumb: '#FFFFFF',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#0B110D',
  surface: '#15201A',
  text: '#F9FAFB',
  textMuted: '#9CA3AF',
  border: '#273F32',
  controlOutline: '#5F7A6B',
  onAccentStrong: '#0B110D',
  danger: '#F87171',
  dangerTint: '#3B1414',
  onDanger: '#0B110D',
  warning: '#FCD34D',
  warningTint: '#3B2F0B',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  switchThumb: '#FFFFFF',
};

/** Under another accent, the green cast of the dark surfaces would clash. */
const NEUTRAL_DARK_COLORS: typeof LIGHT_COLORS = {
  ...DARK_COLORS,
  background: '#0D0F13',
  surface: '#191C23',
  border: '#2E333E',
  controlOutline: '#6B7382',
};

/** Each accent's shades, named by their weight from light to dark. */
const ACCENT_SHADES = {
  emerald: {
    100: '#D1FAE5',
    400: '#34D399',
    500: '#10B981',
    700: '#047857',
    800: '#065F46',
    900: '#064E3B',
  },
  blue: {
    100: '#DBEAFE',
    400: '#7DB5FB',
    500: '#3B82F6',
    700: '#1D4ED8',
    800: '#1E40AF',
    900: '#1B3270',
  },
  violet: {
    100: '#EDE9FE',
    400: '#B7A0FB',
    500: '#8B5CF6',
    700: '#6D28D9',
    800: '#5B21B6',
    900: '#3B1C75',
  },
  orange: {
    100: '#FFEDD5',
    400: '#FDA45C',
    500: '#F97316',
    700: '#B43C0B',
    800: '#9A3412',
    900: '#5E2710',
  },
  pink: {
    100: '#FCE7F3',
    400: '#F78FC5',
    500: '#EC4899',
    700: '#BE185D',
    800: '#9D174D',
    900: '#651537',
  },
} satisfies Record<AccentName, Record<number, string>>;

export type Colors = typeof LIGHT_COLORS & {
  /** For graphics only. It lacks the contrast for text. */
  accent: string;
  accentStrong: string;
  accentTint: string;
  onAccentTint: string;
};

export type ColorName = keyof Colors;

export function getColors(mode: ColorMode, accentName: AccentName): Colors {
  const shades = ACCENT_SHADES[accentName];
  if (mode === 'light') {
    return {
      ...LIGHT_COLORS,
      accent: shades[500],
      accentStrong: shades[700],
      accentTint: shades[100],
      onAccentTint: shades[800],
    };
  }
  return {
    ...(accentName === 'emerald' ? DARK_COLORS : NEUTRAL_DARK_COLORS),
    accent: shades[400],
    accentStrong: shades[400],
    accentTint: shades[900],
    onAccentTint: shades[100],
  };
}

/** The background and content colors of badges, banners and icon tiles. */
export const TONES = {
  accent: { background: 'accentTint', content: 'onAccentTint' },
  danger: { background: 'dangerTint', content: 'danger' },
  warning: { background: 'warningTint', content: 'warning' },
  neutral: { background: 'border', content: 'text' },
} as const satisfies Record<string, Record<string, ColorName>>;

export type Tone = keyof typeof TONES;
