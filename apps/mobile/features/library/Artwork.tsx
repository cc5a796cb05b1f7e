import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useIsLargeText } from '../../lib/text-size';
import { usePalette } from '../../lib/theme';
import { DRAWINGS, type Drawing } from './drawings';
import type { Artwork } from './topics';

function useArtworkColors(artwork: Artwork) {
  const palette = usePalette();
  return { ...palette.tones[artwork.tone], card: palette.card };
}

function ArtworkDrawing({ artwork, size }: { artwork: Artwork; size: number }) {
  const { strong, card } = useArtworkColors(artwork);
  const { shapes, lines, solids }: Drawing = DRAWINGS[artwork.drawing];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <G stroke={strong} strokeWidth={2.4} strokeLinecap="round" strokeLinejoin="round">
          {shapes.map((shape) => (
            <Path key={shape} d={shape} fill={card} />
          ))}
          {!!lines && <Path d={lines} fill="none" />}
        </G>
        {!!solids && <Path d={solids} fill={strong} />}
      </Svg>
    </View>
  );
}

interface ArtworkTileProps {
  artwork: Artwork;
  size: number;
  /** Use on a tinted background, where the tile's own tint would vanish. */
  isOnTint?: boolean;
}

/** Decorative, so it is omitted when large text needs the space. */
export function ArtworkTile({ artwork, size, isOnTint }: ArtworkTileProps) {
  const { soft, card } = useArtworkColors(artwork);
  if (useIsLargeText()) return null;

  const shape = { width: size, height: size, borderRadius: size * 0.32 };
  return (
    <View style={[styles.frame, shape, { backgroundColor: isOnTint ? card : soft }]}>
      <ArtworkDrawing artwork={artwork} size={size * 0.64} />
    </View>
  );
}

interface ArtworkCoverProps {
  artwork: Artwork;
  /** Omit for the backdrop alone. */
  drawingSize?: number;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function ArtworkCover({ artwork, drawingSize, style, children }: ArtworkCoverProps) {
  const { strong, soft, card } = useArtworkColors(artwork);
  return (
    <View style={[styles.frame, { backgroundColor: soft }, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 160 90" preserveAspectRatio="xMidYMid slice">
          <Path d="M0 58c28-16 48 14 84 10s50-26 76-18v40H0z" fill={strong} opacity={0.09} />
          <Circle cx={148} cy={10} r={26} fill={strong} opacity={0.09} />
          <Circle cx={80} cy={45} r={29} fill={card} opacity={0.6} />
          <G stroke={strong} strokeWidth={1.4} strokeLinecap="round" fill="none" opacity={0.4}>
            <Path d="M28 22v8M24 26h8M126 48v5M123.5 50.5h5" />
            <Circle cx={38} cy={48} r={2} />
            <Circle cx={116} cy={24} r={1.4} />
          </G>
        </Svg>
      </View>
      {!!drawingSize && <ArtworkDrawing artwork={artwork} size={drawingSize} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
