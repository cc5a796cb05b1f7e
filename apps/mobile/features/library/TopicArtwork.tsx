import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { usePalette } from '../../lib/theme';
import { DRAWINGS, type Drawing } from './drawings';
import { TOPIC_STYLES, type Topic } from './topics';

function useTopicColors(topic: Topic) {
  const palette = usePalette();
  return { ...palette.tones[TOPIC_STYLES[topic].tone], card: palette.card };
}

function TopicDrawing({ topic, size }: { topic: Topic; size: number }) {
  const { strong, card } = useTopicColors(topic);
  const { shapes, lines, solids }: Drawing = DRAWINGS[TOPIC_STYLES[topic].drawing];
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

interface TopicTileProps {
  topic: Topic;
  size: number;
  /** Use on a tinted background, where the tile's own tint would vanish. */
  isOnTint?: boolean;
}

export function TopicTile({ topic, size, isOnTint }: TopicTileProps) {
  const { soft, card } = useTopicColors(topic);
  const shape = { width: size, height: size, borderRadius: size * 0.32 };
  return (
    <View style={[styles.frame, shape, { backgroundColor: isOnTint ? card : soft }]}>
      <TopicDrawing topic={topic} size={size * 0.64} />
    </View>
  );
}

interface TopicCoverProps {
  topic: Topic;
  drawingSize: number;
  style: StyleProp<ViewStyle>;
  /** Overlays, positioned absolutely. */
  children?: ReactNode;
}

export function TopicCover({ topic, drawingSize, style, children }: TopicCoverProps) {
  const { strong, soft, card } = useTopicColors(topic);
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
      <TopicDrawing topic={topic} size={drawingSize} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
