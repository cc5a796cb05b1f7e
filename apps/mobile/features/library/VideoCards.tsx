import type { VideoSummary } from '@salpim/contract/library';
import { formatDuration } from '@salpim/domain/duration';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { usePalette } from '../../lib/theme';
import { RADII, SPACING } from '../../lib/tokens';
import { ArtworkCover } from './Artwork';
import { ContentRow } from './ContentRow';
import { CoverCard } from './CoverCard';
import { getTopic, TOPIC_ARTWORKS } from './topics';

const openVideo = (video: VideoSummary) => router.push(`/videos/${video.id}`);

export function useLengthLabel({ durationSec }: VideoSummary): string {
  return useTranslation('library').t('videos.length', { duration: formatDuration(durationSec) });
}

/** Sits in the corner of a cover. */
function PlayBadge({ label, inset }: { label?: string; inset: number }) {
  const placement = { right: inset, bottom: inset, backgroundColor: usePalette().solid };
  return (
    <Row gap="xs" style={[styles.badge, placement]}>
      <Icon name="play" size={13} color="onSolid" />
      {!!label && (
        <Text variant="label" color="onSolid">
          {label}
        </Text>
      )}
    </Row>
  );
}

export function VideoCard({ video }: { video: VideoSummary }) {
  return (
    <CoverCard
      topic={getTopic(video)}
      title={video.title}
      description={video.description}
      accessibilityLabel={`${video.title}, ${useLengthLabel(video)}`}
      coverHeight={168}
      coverOverlay={<PlayBadge label={formatDuration(video.durationSec)} inset={SPACING.md} />}
      onPress={() => openVideo(video)}
    />
  );
}

export function VideoRow({ video }: { video: VideoSummary }) {
  return (
    <ContentRow
      picture={
        <ArtworkCover
          artwork={TOPIC_ARTWORKS[getTopic(video)]}
          drawingSize={34}
          style={styles.thumbnail}
        >
          <PlayBadge inset={SPACING.xs} />
        </ArtworkCover>
      }
      eyebrow={useLengthLabel(video)}
      title={video.title}
      description={video.description}
      onPress={() => openVideo(video)}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
  },
  thumbnail: { width: 96, height: 68, borderRadius: RADII.md },
});
