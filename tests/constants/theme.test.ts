import { describe, expect, test } from 'vitest';
import { getTint, parseColorChannels, THEME_COLORS, TONES } from '../../constants/theme';

const MIN_CONTRAST = 4.5;
const TEXT_COLORS = ['text', 'textSecondary', 'textMuted', ...TONES];
const SURFACES = ['background', 'surface', 'surfaceRaised', 'tabBar', 'sheet'];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = parseColorChannels(hexColor)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(THEME_COLORS))('%s theme', (_name, colors) => {
  test.each(TEXT_COLORS)('%s is readable on every surface', (colorName) => {
    expect(
      SURFACES.filter((surface) => getContrast(colors[colorName], colors[surface]) < MIN_CONTRAST),
    ).toEqual([]);
  });

  test.each(TONES)('%s is readable on its own tint', (tone) => {
    expect(getContrast(colors[tone], getTint(colors, tone))).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(TONES)('a banner message is readable on the %s tint', (tone) => {
    expect(getContrast(colors.textSecondary, getTint(colors, tone))).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test('onAccent is readable on accent', () => {
    expect(getContrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
