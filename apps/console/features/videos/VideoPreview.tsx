import { videoInputSchema } from '@salpim/contract/library-inputs';
import { formatDuration } from '@salpim/domain/duration';
import { useTranslation } from 'react-i18next';
import type { PreviewProps } from '../content/editor-definition';
import { removeBlankLines } from '../content/form-values';
import { LabelChips } from '../content/LabelChips';
import { ExternalLink } from '../content/ReferenceList';
import type { VideoValues } from './video-values';

function Player({ streamUrl, playback }: Pick<VideoValues, 'streamUrl' | 'playback'>) {
  const { t } = useTranslation('content');
  const { data: url } = videoInputSchema.shape.streamUrl.safeParse(streamUrl);

  // Without preloading, a partly typed address is never requested.
  if (url && playback === 'stream') {
    return (
      <video
        key={url}
        src={url}
        controls
        preload="none"
        className="aspect-video w-full rounded-xl bg-ink"
      />
    );
  }
  // The content security policy allows no frames, so an embedded player opens in its own tab.
  return (
    <div className="grid aspect-video place-items-center rounded-xl bg-canvas p-4 text-center text-sm text-subtle">
      {url ? <ExternalLink href={url}>{t('video.openPlayer')}</ExternalLink> : t('video.noAddress')}
    </div>
  );
}

export function VideoPreview({ values, language }: PreviewProps<VideoValues>) {
  const { translations, streamUrl, playback, durationSec, tags } = removeBlankLines(values);
  const { title, description } = translations[language];
  return (
    <>
      <Player streamUrl={streamUrl} playback={playback} />
      <div>
        <h3 className="text-xl font-extrabold">{title}</h3>
        {durationSec !== null && (
          <p className="text-sm text-subtle">{formatDuration(durationSec)}</p>
        )}
      </div>
      <p className="whitespace-pre-line">{description}</p>
      <LabelChips labels={tags} />
    </>
  );
}
