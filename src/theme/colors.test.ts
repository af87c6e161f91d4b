import { COLORS, type ColorToken } from './colors';

/** WCAG 2's relative luminance of a `#RRGGBB` colour. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

const GROUNDS: ColorToken[] = ['background', 'surface', 'fill'];
const pairWithGrounds = (tokens: ColorToken[]) =>
  tokens.flatMap((token) => GROUNDS.map((ground) => [token, ground] as const));

describe.each(['light', 'dark'] as const)('the %s scheme', (scheme) => {
  function getContrast(foreground: ColorToken, background: ColorToken) {
    const luminances = [foreground, background].map((token) => getLuminance(COLORS[scheme][token]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances);
  }

  test.each<readonly [ColorToken, ColorToken]>([
    ...pairWithGrounds(['text', 'textSecondary', 'accent', 'caution', 'danger']),
    ['onAccent', 'accent'],
    ['accent', 'accentSoft'],
    ['onCaution', 'cautionFill'],
    ['onDanger', 'dangerFill'],
    ['danger', 'dangerSoft'],
  ])('gives %s text on %s a contrast of 4.5', (foreground, background) => {
    expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(pairWithGrounds(['outline', 'cautionMark']))(
    'gives %s marks on %s a contrast of 3',
    (foreground, background) => {
      expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(3);
    },
  );
});
