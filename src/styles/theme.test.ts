import {
  BRAND_COLOR,
  DARK_ACCENT_COLOR,
  DARK_BRAND_COLOR,
} from '../../plugins/brand';
import {darkTheme, lightTheme, TONES} from './theme';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colorPair) {
  const luminances = colorPair.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

it.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])(
  'gives text a contrast ratio of at least 4.5 in the %s theme',
  (_name, {colors, hues}) => {
    const colorPairs = [
      ...['text', 'textSecondary', 'accent', 'success', 'danger'].flatMap(
        text =>
          ['background', 'surface', 'surfaceMuted'].map(background => [
            colors[text],
            colors[background],
          ]),
      ),
      [colors.onPrimary, colors.primary],
      [colors.onPrimary, colors.header],
      ...Object.values(TONES).map(({color, tint}) => [
        colors[color],
        colors[tint],
      ]),
      ...Object.values(hues).map(({color, tint}) => [color, tint]),
    ];

    expect(colorPairs.filter(pair => getContrastRatio(pair) < 4.5)).toEqual([]);
  },
);

it('matches the colors of the native resources', () => {
  expect([BRAND_COLOR, DARK_BRAND_COLOR, DARK_ACCENT_COLOR]).toEqual([
    lightTheme.colors.header,
    darkTheme.colors.header,
    darkTheme.colors.accent,
  ]);
});
