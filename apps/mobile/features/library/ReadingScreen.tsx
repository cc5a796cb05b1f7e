import type { Article, Disease } from '@salpim/contract/library';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Hero } from '../../components/ui/Hero';
import { Column, Row } from '../../components/ui/Layout';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { isNotFoundError } from '../../lib/errors';
import { ArtworkTile } from './Artwork';
import { ContentBadges } from './ContentBadges';
import { ContentProvenance } from './ContentProvenance';
import { getTopic, TOPIC_ARTWORKS, useTopicName, type Topic } from './topics';

interface Heading {
  title: string;
  subtitle?: string;
}

function ReadingHero({ topic, title, subtitle }: Heading & { topic: Topic }) {
  const artwork = TOPIC_ARTWORKS[topic];
  return (
    <Hero tone={artwork.tone}>
      <Row gap="md">
        <ArtworkTile artwork={artwork} size={44} isOnTint />
        <Text variant="label" color={artwork.tone}>
          {useTopicName(topic)}
        </Text>
      </Row>
      <Column gap="xs">
        <Text variant="title" role="heading">
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
    </Hero>
  );
}

interface ReadingScreenProps<Content> {
  query: UseQueryResult<Content>;
  getHeading: (content: Content) => Heading;
  headerActions?: ReactNode;
  renderFooter?: (content: Content) => ReactNode;
  children: (content: Content) => ReactNode;
}

/** The frame of a disease or an article: its hero, badges, query states and provenance. */
export function ReadingScreen<Content extends Article | Disease>({
  query,
  getHeading,
  headerActions,
  renderFooter,
  children,
}: ReadingScreenProps<Content>) {
  const content = isNotFoundError(query.error) ? undefined : query.data;
  const topic = content ? getTopic(content) : 'general';
  return (
    <Screen
      headerTone={content && TOPIC_ARTWORKS[topic].tone}
      headerActions={headerActions}
      hero={content && <ReadingHero topic={topic} {...getHeading(content)} />}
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
