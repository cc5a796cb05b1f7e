import { PALETTES } from './tokens';

function getLuminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hex.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colors: string[]): number {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds: string[], backgrounds: string[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

test.each(Object.entries(PALETTES))(
  'every %s text and background pair reaches 4.5:1',
  (_name, palette) => {
    const tones = Object.values(palette.tones);
    const pairs = [
      ...listPairs(
        [palette.text, palette.textMuted, palette.textSubtle, ...tones.map((tone) => tone.strong)],
        [palette.page, palette.card, palette.fill, ...tones.map((tone) => tone.soft)],
      ),
      ...listPairs([palette.onSolid], [palette.solid, palette.solidDanger]),
      [palette.onSolidMuted, palette.solid],
    ];

    expect(pairs.filter((pair) => getContrastRatio(pair) < 4.5)).toEqual([]);
  },
);
