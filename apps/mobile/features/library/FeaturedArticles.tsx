import type { ArticleSummary } from '@salpim/contract/library';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Section } from '../../components/ui/Section';
import { Skeleton } from '../../components/ui/Skeleton';
import { SPACING } from '../../lib/tokens';
import { useRefetchOnFocus } from '../../lib/use-refetch-on-focus';
import { CoverCard } from './CoverCard';
import { useFeaturedArticles } from './queries';
import { getTopic } from './topics';

function ArticleCard({ article }: { article: ArticleSummary }) {
  return (
    <CoverCard
      topic={getTopic(article)}
      title={article.title}
      description={article.summary}
      coverHeight={116}
      onPress={() => router.push(`/articles/${article.id}`)}
      style={styles.card}
    />
  );
}

/** A section of Home. It is left out when there is nothing to show. */
export function FeaturedArticles() {
  const { t } = useTranslation('library');
  const { data, isPending, refetch } = useFeaturedArticles();
  useRefetchOnFocus(refetch);
  if (isPending) return <Skeleton rowCount={2} />;
  if (!data?.items.length) return null;

  return (
    <Section
      title={t('articles.featured')}
      onSeeAll={() => router.navigate('/library?segment=articles')}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.carouselContent}
      >
        {data.items.map((article) => (
          <ArticleCard key={article.id} article={article} />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -SPACING.gutter },
  carouselContent: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.sm,
  },
  card: { width: 244 },
});
