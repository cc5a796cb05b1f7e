import { Hero } from '../../components/ui/Hero';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { ArtworkTile } from './Artwork';
import { TOPIC_ARTWORKS, type Topic } from './topics';

export function TopicHero({
  topic,
  title,
  subtitle,
}: {
  topic: Topic;
  title: string;
  subtitle?: string;
}) {
  return (
    <Hero tone={TOPIC_ARTWORKS[topic].tone}>
      <Row gap="md">
        <Column gap="xs" grow>
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" color="textMuted">
              {subtitle}
            </Text>
          )}
        </Column>
        <ArtworkTile artwork={TOPIC_ARTWORKS[topic]} size={72} isOnTint />
      </Row>
    </Hero>
  );
}
