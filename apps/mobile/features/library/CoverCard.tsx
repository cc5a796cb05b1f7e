import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { PressableCard } from '../../components/ui/Card';
import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { RADII, SPACING } from '../../lib/tokens';
import { ArtworkCover } from './Artwork';
import { TOPIC_ARTWORKS, useTopicName, type Topic } from './topics';

interface CoverCardProps {
  topic: Topic;
  title: string;
  description: string;
  coverHeight: number;
  coverOverlay?: ReactNode;
  accessibilityLabel?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function CoverCard({
  topic,
  title,
  description,
  coverHeight,
  coverOverlay,
  accessibilityLabel = title,
  onPress,
  style,
}: CoverCardProps) {
  const topicName = useTopicName(topic);
  return (
    <PressableCard label={accessibilityLabel} onPress={onPress} style={[styles.card, style]}>
      <ArtworkCover
        artwork={TOPIC_ARTWORKS[topic]}
        drawingSize={coverHeight / 2}
        style={[styles.cover, { height: coverHeight }]}
      >
        {coverOverlay}
      </ArtworkCover>
      <Column gap="xs" style={styles.text}>
        <Text variant="caption" color={TOPIC_ARTWORKS[topic].tone}>
          {topicName}
        </Text>
        <Text variant="label">{title}</Text>
        <Text variant="small" color="textMuted" numberOfLines={2}>
          {description}
        </Text>
      </Column>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  cover: { borderTopLeftRadius: RADII.card - 1, borderTopRightRadius: RADII.card - 1 },
  text: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
});
