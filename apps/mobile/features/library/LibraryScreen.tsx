import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Deferred } from '../../components/ui/Deferred';
import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import { FixedScreen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SPACING } from '../../lib/tokens';
import { ArticleRow } from './ArticleRow';
import { EncyclopediaView } from './EncyclopediaView';
import { ARTICLE_FILTERS, useArticles, useVideos, type ArticleFilter } from './queries';
import { VideoCard } from './VideoCards';

const SEGMENTS = ['encyclopedia', 'articles', 'videos'] as const;

function ArticleList() {
  const { t } = useTranslation('library');
  const [selectedFilter, setSelectedFilter] = useState<ArticleFilter>('all');
  return (
    <PagedList
      query={useArticles(selectedFilter)}
      renderItem={(article) => <ArticleRow article={article} />}
      header={
        <ChipRow>
          {(Object.keys(ARTICLE_FILTERS) as ArticleFilter[]).map((filter) => (
            <Chip
              key={filter}
              role="radio"
              label={t(`articles.filters.${filter}`)}
              isSelected={filter === selectedFilter}
              onPress={() => setSelectedFilter(filter)}
            />
          ))}
        </ChipRow>
      }
      empty={{
        icon: 'newspaper',
        tone: 'sky',
        title: t('articles.emptyTitle'),
        message: t('articles.emptyMessage'),
      }}
    />
  );
}

function VideoList() {
  const { t } = useTranslation('library');
  return (
    <PagedList
      query={useVideos()}
      renderItem={(video) => <VideoCard video={video} />}
      empty={{
        icon: 'videocam',
        tone: 'sky',
        title: t('videos.emptyTitle'),
        message: t('videos.emptyMessage'),
      }}
    />
  );
}

export function LibraryScreen() {
  const { t } = useTranslation(['library', 'common']);
  const params = useLocalSearchParams<{ segment?: string }>();
  const segment = SEGMENTS.find((value) => value === params.segment) ?? 'encyclopedia';
  return (
    <FixedScreen
      isTab
      title={t('common:tabs.library')}
      headerActions={
        <IconButton
          icon="search"
          label={t('search.title')}
          onPress={() => router.push('/search')}
        />
      }
    >
      <View style={styles.segments}>
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
          value={segment}
          onChange={(value) => router.setParams({ segment: value })}
        />
      </View>
      <Deferred>
        {segment === 'encyclopedia' && <EncyclopediaView />}
        {segment === 'articles' && <ArticleList />}
        {segment === 'videos' && <VideoList />}
      </Deferred>
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
