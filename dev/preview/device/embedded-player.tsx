import type { EmbeddedPlayerProps } from '@salpim/mobile/device/embedded-player';

/** Browsers report no load failure of a cross-origin frame, so `onError` is never called. */
export function BrowserEmbeddedPlayer({ url, title }: EmbeddedPlayerProps) {
  return (
    <iframe
      src={url}
      title={title}
      allow="autoplay; encrypted-media; fullscreen"
      sandbox="allow-scripts allow-same-origin"
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}
