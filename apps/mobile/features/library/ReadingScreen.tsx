import { ApiError } from '@salpim/contract/client';
import type { Article, Disease } from '@salpim/contract/library';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Column } from '../../components/ui/Layout';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ContentBadges } from './ContentBadges';
import { ContentProvenance } from './ContentProvenance';
import { TopicHero } from './TopicHero';
import { getTopic, TOPIC_ARTWORKS, useTopicName } from './topics';

interface ReadingScreenProps<Content> {
  query: UseQueryResult<Content>;
  getHeading: (content: Content) => { title: string; subtitle?: string };
  renderFooter?: (content: Content) => ReactNode;
  children: (content: Content) => ReactNode;
}

/** The frame of a disease or an article: its hero, badges, query states and provenance. */
export function ReadingScreen<Content extends Article | Disease>({
  query,
  getHeading,
  renderFooter,
  children,
}: ReadingScreenProps<Content>) {
  const wasWithdrawn = query.error instanceof ApiError && query.error.status === 404;
  const content = wasWithdrawn ? undefined : query.data;
  const topic = content ? getTopic(content) : 'general';
  const topicName = useTopicName(topic);
  return (
    <Screen
      title={content && topicName}
      headerTone={content && TOPIC_ARTWORKS[topic].tone}
      hero={content && <TopicHero topic={topic} {...getHeading(content)} />}
      footer={content && renderFooter?.(content)}
      onRefresh={query.refetch}
    >
      <QueryView<Content> query={query}>
        {(loadedContent) => (
          <Column>
            <ContentBadges content={loadedContent} />
            <Column gap="section">
              {children(loadedContent)}
              <ContentProvenance provenance={loadedContent} />
            </Column>
          </Column>
        )}
      </QueryView>
    </Screen>
  );
}
