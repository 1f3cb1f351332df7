import { darkTheme, lightTheme } from './themes';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, tones }) => {
  const surfaces = [colors.background, colors.card, colors.inset];
  const textColors = [colors.text, colors.textSecondary, colors.textTertiary, colors.primary];
  const colorPairs: [string, string][] = [
    ...textColors.flatMap((text) => surfaces.map((surface): [string, string] => [text, surface])),
    ...Object.values(tones).flatMap(({ text, fill }): [string, string][] => [
      [text, fill],
      [text, colors.card],
    ]),
    [colors.onPrimary, colors.primary],
    [colors.primary, colors.primaryTint],
    [colors.onError, colors.error],
    [colors.onGradientSecondary, colors.gradientStart],
  ];

  it('gives all text a contrast ratio of at least 4.5', () => {
    const failingPairs = colorPairs.filter(
      ([text, background]) => getContrastRatio(text, background) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });
});
