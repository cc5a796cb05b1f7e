import type { ArticleSummary } from '@salpim/contract/library';
import { router } from 'expo-router';
import { ArtworkTile } from './Artwork';
import { ContentRow } from './ContentRow';
import { getTopic, TOPIC_ARTWORKS, useTopicName } from './topics';

export function ArticleRow({ article }: { article: ArticleSummary }) {
  const topic = getTopic(article);
  return (
    <ContentRow
      picture={<ArtworkTile artwork={TOPIC_ARTWORKS[topic]} size={64} />}
      eyebrow={useTopicName(topic)}
      title={article.title}
      description={article.summary}
      onPress={() => router.push(`/articles/${article.id}`)}
    />
  );
}
