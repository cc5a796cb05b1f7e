import { createContext } from 'react';
import { useWindowDimensions, type ScaledSize } from 'react-native';

export const MAX_FONT_SCALE = 2;

/** Headers, footers and filters do not scroll, so they must leave room for the content. */
export const MAX_PINNED_FONT_SCALE = 1.5;

/** For pinned labels that divide one row between them, such as a title and its actions. */
export const MAX_SHARED_ROW_FONT_SCALE = 1.2;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

// The window width, divided by the font scale, below which a long word no longer fits beside a tile.
const MIN_SCALED_WIDTH = 240;

export function isLargeText({ width, fontScale }: ScaledSize): boolean {
  return width / Math.min(fontScale, MAX_FONT_SCALE) < MIN_SCALED_WIDTH;
}

/** True when text is so large for the screen that decoration must give up its width. */
export function useIsLargeText(): boolean {
  return isLargeText(useWindowDimensions());
}
