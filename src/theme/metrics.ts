export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, margin: 20, xl: 24 };

export const RADII = {
  tile: 12,
  button: 16,
  card: 20,
  group: 24,
  sheet: 32,
  pill: 999,
};

export const MIN_TOUCH_SIZE = 44;

export const TAB_BAR_HEIGHT = 64;

/** The height above the bottom safe area that the tab bar and its margins cover. */
export const TAB_BAR_CLEARANCE = TAB_BAR_HEIGHT + SPACING.margin;

export const SHADOWS = {
  card: '0 2px 10px rgba(17, 24, 39, 0.05)',
  floating: '0 8px 24px rgba(17, 24, 39, 0.16)',
};

export const ANIMATION_MS = { short: 150, long: 220 };
