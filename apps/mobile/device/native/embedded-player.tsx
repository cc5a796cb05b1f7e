import { WebView } from 'react-native-webview';
import type { EmbeddedPlayerProps } from '../embedded-player';

// An address outside `originWhitelist` would be handed to another app, so every origin is listed
// and the request filter decides.
const ALL_ORIGINS = ['*'];

const isAllowedRequest = ({ url }: { url: string }) => /^(https:\/\/|about:blank$)/.test(url);

export function NativeEmbeddedPlayer({ url, title, onError }: EmbeddedPlayerProps) {
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={title}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isAllowedRequest}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      startInLoadingState
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
