import { TONES } from './colors';
import palette from './palette.json';

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...Object.values(TONES).flatMap(({ foreground, tint }) =>
    [tint, 'card', 'background'].map((surface) => [foreground, surface]),
  ),
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['onInverse', 'inverse'],
  ['accent', 'inverse'],
];

describe.each(['light', 'dark'])('the %s palette', (scheme) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast ratio of at least 4.5', (foreground, surface) => {
    const colors = palette[scheme];

    expect(calculateContrastRatio(colors[foreground], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
