import { COLORS_BY_SCHEME, PHASE_COLORS } from './tokens';

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_ON_BACKGROUND_PAIRS = [
  ...['text', 'textMuted', 'accent', 'success', 'error'].flatMap((text) => [
    [text, 'background'],
    [text, 'surface'],
    [text, 'surfaceRaised'],
  ]),
  ['onAccent', 'accent'],
  ['onSuccess', 'success'],
  ['accent', 'accentSurface'],
  ['success', 'successSurface'],
  ['error', 'errorSurface'],
];

it.each(Object.entries(COLORS_BY_SCHEME))('gives %s text a contrast of 4.5', (_scheme, colors) => {
  const failingPairs = TEXT_ON_BACKGROUND_PAIRS.filter(
    ([text, background]) => calculateContrast(colors[text], colors[background]) < 4.5,
  );
  expect(failingPairs).toEqual([]);
});

it.each(Object.entries(PHASE_COLORS))('gives the %s phase a contrast of 4.5', (_phase, colors) => {
  expect(calculateContrast(colors.text, colors.background)).toBeGreaterThanOrEqual(4.5);
});
