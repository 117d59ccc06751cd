import { colors, foregrounds, tones } from '../../src/theme/colors';

function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first) + 0.05, getLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ...Object.entries(tones).map(([name, { text, background }]) => [name, text, background]),
  ['muted text', foregrounds.muted, colors.page],
  ['a disabled label', foregrounds.muted, colors.border],
  ['a link', foregrounds.link, colors.page],
  ['a placeholder', colors.control, colors.surface],
  ['a badge', foregrounds.inverse, colors.badge],
  ['a toast action', foregrounds.accent, colors.primary],
])('%s has a contrast of at least 4.5', (_name, text, background) => {
  expect(getContrastRatio(text, background)).toBeGreaterThanOrEqual(4.5);
});
