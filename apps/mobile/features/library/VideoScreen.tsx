import type { Video } from '@salpim/contract/library';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/ui/Layout';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { ContentBadges } from './ContentBadges';
import { ContentProvenance } from './ContentProvenance';
import { useVideo, useVideos } from './queries';
import { SearchChips } from './SearchChips';
import { getTopic, useTopicName } from './topics';
import { useLengthLabel, VideoRow } from './VideoCards';
import { VideoPlayer } from './VideoPlayer';

const MORE_VIDEOS_LIMIT = 3;

function VideoDetails({ video }: { video: Video }) {
  const facts = [useTopicName(getTopic(video)), useLengthLabel(video)];
  return (
    <Column>
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {video.title}
        </Text>
        <Text variant="small" color="textSubtle">
          {facts.join(' · ')}
        </Text>
      </Column>
      <ContentBadges content={video} />
      <Text variant="prose" color="textMuted">
        {video.description}
      </Text>
      {video.tags.length > 0 && <SearchChips terms={video.tags} icon="pricetag-outline" />}
    </Column>
  );
}

function MoreVideos({ currentId }: { currentId: string }) {
  const { t } = useTranslation('library');
  const newestVideos = useVideos().data?.pages[0]?.items ?? [];
  const videos = newestVideos.filter((video) => video.id !== currentId).slice(0, MORE_VIDEOS_LIMIT);
  if (videos.length === 0) return null;
  return (
    <Section title={t('videos.more')}>
      {videos.map((video) => (
        <VideoRow key={video.id} video={video} />
      ))}
    </Section>
  );
}

export function VideoScreen() {
  const { t } = useTranslation('library');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useVideo(id);
  return (
    <Screen title={t('videos.title')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(video) => (
          <>
            <VideoPlayer video={video} />
            <VideoDetails video={video} />
            <ContentProvenance provenance={video} />
            <MoreVideos currentId={video.id} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
