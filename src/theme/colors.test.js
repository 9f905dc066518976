import { darkColors, lightColors } from './colors';

const TEXT_PAIRS = [
  ['text', 'background'],
  ['text', 'card'],
  ['textMuted', 'background'],
  ['textMuted', 'card'],
  ['textMuted', 'primaryTint'],
  ['textMuted', 'goldTint'],
  ['onPrimary', 'primary'],
  ['primary', 'card'],
  ['primary', 'primaryTint'],
  ['goldText', 'goldTint'],
  ['danger', 'dangerTint'],
  ['onFeatureMuted', 'featureEnd'],
  ['featureGold', 'featureEnd'],
];

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_, colors) => {
  test.each(TEXT_PAIRS)(
    '%s on %s has a contrast ratio of 4.5 or more',
    (foreground, background) => {
      const luminances = [colors[foreground], colors[background]].map(getRelativeLuminance);
      const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
      expect(ratio).toBeGreaterThanOrEqual(4.5);
    },
  );
});
