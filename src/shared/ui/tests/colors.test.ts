import { THEME_COLORS } from '../theme/colors';

const TONE_TOKENS = ['info', 'success', 'warning', 'danger', 'accent'];

const TEXT_AND_FILL_PAIRS = [
  ...['foreground', 'secondary', ...TONE_TOKENS].flatMap(text => [
    [text, 'background'],
    [text, 'card'],
  ]),
  ...TONE_TOKENS.map(tone => [tone, `${tone}-fill`]),
  ['foreground', 'muted'],
  ['secondary', 'muted'],
  ['on-primary', 'primary'],
  ['on-primary', 'destructive'],
];

/** The relative luminance of WCAG 2. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(digits => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(['light', 'dark'])('the %s colours', colorScheme => {
  test.each(TEXT_AND_FILL_PAIRS)('give %s on %s a contrast of at least 4.5', (text, fill) => {
    const luminances = [text, fill].map(
      token => calculateLuminance(THEME_COLORS[colorScheme][token]) + 0.05,
    );

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
