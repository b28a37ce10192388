import { ACCENT_NAMES } from '../domain/settings';
import { getColors, TONES } from './colors';

/** WCAG 2.2 success criterion 1.4.3. */
const MIN_TEXT_CONTRAST = 4.5;

const PAGE_TEXT_COLORS = ['text', 'textMuted', 'accentStrong', 'danger'];

/** Every [text, background] pair that a component draws. */
const TEXT_PAIRS = [
  ...PAGE_TEXT_COLORS.flatMap(text => [
    [text, 'background'],
    [text, 'surface'],
  ]),
  ...Object.values(TONES).map(tone => [tone.content, tone.background]),
  ['text', 'accentTint'],
  ['onAccentStrong', 'accentStrong'],
  ['onDanger', 'danger'],
  // The toast's title, detail and Undo.
  ['background', 'text'],
  ['border', 'text'],
  ['accentTint', 'text'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const value = Number.parseInt(hexByte, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula matches the WCAG reference values', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(['light', 'dark'] as const)('in %s mode', mode => {
  test.each(ACCENT_NAMES)('every text pair of %s is readable', accent => {
    const colors = getColors(mode, accent);

    const failingPairs = TEXT_PAIRS.filter(
      ([text, background]) =>
        getContrastRatio(colors[text], colors[background]) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });
});
