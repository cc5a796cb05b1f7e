import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { QueryFallback } from '../../components/ui/QueryView';
import { RowGroup } from '../../components/ui/RowGroup';
import { FacilityRow } from '../facilities/FacilityRow';
import { ArticleRow } from '../library/ArticleRow';
import { DiseaseRow } from '../library/DiseaseRow';
import { VideoRow } from '../library/VideoCards';
import { openAsk } from '../questions/navigation';
import { QuestionCard } from '../questions/QuestionCard';
import { AreaGroup, SpecialtyGroup } from './PlaceGroups';
import { useCombinedSearch } from './queries';
import { ResultGroup } from './ResultGroup';

export function SearchResults({ text }: { text: string }) {
  const { t } = useTranslation(['library', 'common']);
  const { groups, hasResults, ...state } = useCombinedSearch(text);

  if (!hasResults && (state.isFetching || state.error))
    return <QueryFallback query={{ ...state, data: undefined }} />;
  if (!hasResults) {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('search.emptyTitle', { text })}
        message={t('search.emptyMessage')}
        action={{ label: t('search.ask'), onPress: openAsk }}
      />
    );
  }

  return (
    <>
      {state.error && (
        <Notice tone="amber" icon="alert-circle" message={t('search.partial')}>
          <Button isCompact variant="outline" label={t('common:retry')} onPress={state.refetch} />
        </Notice>
      )}
      <ResultGroup title={t('search.diseases')}>
        {groups.diseases?.map((disease) => (
          <DiseaseRow key={disease.id} disease={disease} />
        ))}
      </ResultGroup>
      <ResultGroup title={t('search.diseasesBySymptom')}>
        {groups.diseasesBySymptom?.map((disease) => (
          <DiseaseRow key={disease.id} disease={disease} />
        ))}
      </ResultGroup>
      <SpecialtyGroup specialties={groups.specialties} />
      <ResultGroup title={t('search.answers')}>
        {groups.questions.map((question) => (
          <QuestionCard key={question.id} question={question} />
        ))}
      </ResultGroup>
      <ResultGroup title={t('segments.articles')}>
        {groups.articles?.map((article) => (
          <ArticleRow key={article.id} article={article} />
        ))}
      </ResultGroup>
      <ResultGroup title={t('segments.videos')}>
        {groups.videos?.map((video) => (
          <VideoRow key={video.id} video={video} />
        ))}
      </ResultGroup>
      <AreaGroup areas={groups.areas} />
      <ResultGroup title={t('search.places')} Container={RowGroup}>
        {groups.facilities.map((facility) => (
          <FacilityRow key={facility.id} facility={facility} />
        ))}
      </ResultGroup>
    </>
  );
}
