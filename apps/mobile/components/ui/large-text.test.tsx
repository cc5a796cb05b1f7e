import { render, renderAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { IconTile } from './IconTile';
import { Text } from './Text';

function setWindow(width: number, fontScale: number) {
  Dimensions.set({ window: { width, height: 640, scale: 2, fontScale } });
}

test.each([
  [0.85, 2],
  [1, 2],
  [2, 4],
  [3.5, 4],
])('at a font scale of %d, a two-line limit allows %d lines', (fontScale, expectedLineCount) => {
  setWindow(320, fontScale);

  render(<Text numberOfLines={2}>Name</Text>);

  expect(screen.getByText('Name')).toHaveProp('numberOfLines', expectedLineCount);
});

test.each([
  ['body', 2],
  ['title', 1.5],
])('%s text grows up to %d times', (variant, expectedScale) => {
  render(<Text variant={variant}>Name</Text>);

  expect(screen.getByText('Name')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});

test.each([
  [320, 1.3, true],
  [320, 2, false],
  [430, 1.5, true],
])(
  '%d points wide at a font scale of %d, a tile is shown: %s',
  async (width, fontScale, isShown) => {
    setWindow(width, fontScale);

    await renderAsync(<IconTile icon="medkit" />);

    expect(screen.toJSON() !== null).toBe(isShown);
  },
);
