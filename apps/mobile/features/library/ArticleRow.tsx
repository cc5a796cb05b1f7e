import type { ArticleSummary } from '@salpim/contract/library';
import { router } from 'expo-router';
import { ContentRow } from './ContentRow';
import { TopicTile } from './TopicArtwork';
import { getTopic, useTopicName } from './topics';

export function ArticleRow({ article }: { article: ArticleSummary }) {
  const topic = getTopic(article);
  return (
    <ContentRow
      picture={<TopicTile topic={topic} size={64} />}
      eyebrow={useTopicName(topic)}
      title={article.title}
      description={article.summary}
      onPress={() => router.push(`/articles/${article.id}`)}
    />
  );
}
