import { describe, expect, it } from 'vitest';
import { DARK_COLORS, LIGHT_COLORS, type ColorName } from './colors';
import { TONES } from './tones';

const TEXT_COLORS: ColorName[] = ['text', 'textSecondary', 'primary'];
const SURFACES: ColorName[] = ['background', 'surface', 'card', 'quiet', 'selected', 'neutral'];
const COLOR_PAIRS: ColorName[][] = [
  ...TEXT_COLORS.flatMap((textColor) => SURFACES.map((surface) => [textColor, surface])),
  ...Object.values(TONES).flatMap((tone) => [
    [tone.onFill, tone.fill],
    [tone.onTint, tone.tint],
  ]),
];

/** WCAG 2.2's relative luminance. */
function getLuminance(color: string) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')].map((byte) => {
    const channel = byte / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colors: string[]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  it('gives all text a contrast of at least 4.5', () => {
    const failingPairs = COLOR_PAIRS.filter(
      (pair) => getContrast(pair.map((name) => colors[name])) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  });
});
