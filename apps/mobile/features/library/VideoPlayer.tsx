import type { Video } from '@salpim/contract/library';
import { useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { getDevice } from '../../device/device';
import { usePalette } from '../../lib/theme';
import { RADII, SHADOWS } from '../../lib/tokens';
import { ArtworkCover } from './Artwork';
import { StreamPlayer, type PlayerProps } from './StreamPlayer';
import { getTopic, TOPIC_ARTWORKS } from './topics';

function EmbedPlayer({ renderPoster, ...playerProps }: PlayerProps) {
  const { EmbeddedPlayer } = getDevice();
  const [hasStarted, setHasStarted] = useState(false);
  // Another site's player cannot be paused, so it is unmounted while its screen is covered.
  const isFocused = useIsFocused();
  return hasStarted && isFocused ? (
    <EmbeddedPlayer {...playerProps} />
  ) : (
    renderPoster(() => setHasStarted(true))
  );
}

function Poster({ video, onPress }: { video: Video; onPress: () => void }) {
  const { t } = useTranslation('library');
  return (
    <Touchable label={t('videos.play')} onPress={onPress} style={StyleSheet.absoluteFill}>
      <ArtworkCover artwork={TOPIC_ARTWORKS[getTopic(video)]} style={StyleSheet.absoluteFill}>
        <View style={[styles.playDisc, { backgroundColor: usePalette().solid }]}>
          <Icon name="play" size={32} color="onSolid" />
        </View>
      </ArtworkCover>
    </Touchable>
  );
}

function PlaybackError({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['library', 'common']);
  return (
    <Card tone="neutral" style={styles.error}>
      <IconTile icon="videocam-off" tone="neutral" isOnTint />
      <Column gap="none" role="alert">
        <Text variant="label" align="center">
          {t('videos.errorTitle')}
        </Text>
        <Text variant="small" color="textMuted" align="center">
          {t('videos.errorMessage')}
        </Text>
      </Column>
      <Button isCompact icon="refresh" label={t('common:retry')} onPress={onRetry} />
    </Card>
  );
}

export function VideoPlayer({ video }: { video: Video }) {
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);
  const backgroundColor = usePalette().fill;
  if (hasFailed) return <PlaybackError onRetry={() => setHasFailed(false)} />;

  const Player = video.playback === 'embed' ? EmbedPlayer : StreamPlayer;
  const url = video.streamUrl.startsWith('/')
    ? getDevice().apiUrl + video.streamUrl
    : video.streamUrl;
  return (
    <View style={[styles.frame, { backgroundColor }]}>
      <Player
        key={url}
        url={url}
        title={video.title}
        onError={handleError}
        renderPoster={(startPlayback) => <Poster video={video} onPress={startPlayback} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 16 / 9, borderRadius: RADII.card, overflow: 'hidden' },
  error: { alignItems: 'center' },
  playDisc: {
    width: 72,
    height: 72,
    paddingLeft: 4,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: SHADOWS.floating,
  },
});
