import { darkColors, getHeaderColors, lightColors, toneColors, type ColorToken } from './tokens';

const MIN_CONTRAST_RATIO = 4.5;

type TokenPair = [foreground: ColorToken, background: ColorToken];

function getLinearChannel(hexColor: string, offset: number) {
  const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function getRelativeLuminance(hexColor: string) {
  return (
    0.2126 * getLinearChannel(hexColor, 1) +
    0.7152 * getLinearChannel(hexColor, 3) +
    0.0722 * getLinearChannel(hexColor, 5)
  );
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [foreground, background].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineTokens(foregrounds: ColorToken[], backgrounds: ColorToken[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): TokenPair => [foreground, background]),
  );
}

const tones = Object.values(toneColors);
const toneForegrounds = tones.map((tone) => tone.foreground);
const toneBackgrounds = tones.map((tone) => tone.background);
const tonePairs = tones.map((tone): TokenPair => [tone.foreground, tone.background]);

const pagePairs: TokenPair[] = [
  ...combineTokens(['textPrimary', 'textTertiary', ...toneForegrounds], ['background', 'surface']),
  ...combineTokens(['textPrimary', 'textSecondary', 'primary'], toneBackgrounds),
  ...tonePairs,
  ['textTertiary', 'neutralContainer'],
  ['textPrimary', 'highlight'],
  ['onPrimary', 'primary'],
  ['background', 'textPrimary'],
];

const headerPairs: TokenPair[] = [
  ...combineTokens(['textPrimary', 'textSecondary', 'primary'], ['background', 'surface']),
  ...tonePairs,
  ['textTertiary', 'background'],
];

describe.each([
  { name: 'light page', colors: lightColors, pairs: pagePairs },
  { name: 'dark page', colors: darkColors, pairs: pagePairs },
  { name: 'light header', colors: getHeaderColors(lightColors), pairs: headerPairs },
  { name: 'dark header', colors: getHeaderColors(darkColors), pairs: headerPairs },
])('$name', ({ colors, pairs }) => {
  test.each(pairs)('%s on %s has a contrast ratio of at least 4.5', (foreground, background) => {
    const ratio = getContrastRatio(colors[foreground], colors[background]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
