import { REQUEST_TIMEOUT_MS } from '@salpim/contract/client';
import { useEvent } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { EmbeddedPlayerProps } from '../../device/embedded-player';

export interface PlayerProps extends EmbeddedPlayerProps {
  /** Covers the player until the user starts it. */
  renderPoster: (startPlayback: () => void) => ReactNode;
}

export function StreamPlayer({ url, title, onError, renderPoster }: PlayerProps) {
  const player = useVideoPlayer({ uri: url, metadata: { title } });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [hasStarted, setHasStarted] = useState(false);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (status === 'error') onError();
    if (status !== 'loading' || !hasStarted) return undefined;
    const timer = setTimeout(onError, REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, hasStarted, onError]);

  // A screen stays mounted under the next one. Unmounting needs no pause: it releases the player.
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  const startPlayback = () => {
    setHasStarted(true);
    player.play();
  };

  return (
    <>
      <VideoView
        player={player}
        nativeControls={hasStarted}
        fullscreenOptions={{ enable: true }}
        contentFit="contain"
        playsInline
        style={styles.video}
      />
      {!hasStarted && renderPoster(startPlayback)}
    </>
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
