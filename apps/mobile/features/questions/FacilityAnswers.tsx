import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Divider } from '../../components/ui/Layout';
import { Section } from '../../components/ui/Section';
import { ListedAnswerCard } from './ListedAnswerCard';
import { useFacilityAnswers } from './queries';

/** Most hospitals have no answers, so the section appears only once some have loaded. */
export function FacilityAnswers({ facilityId }: { facilityId: string }) {
  const { t } = useTranslation(['questions', 'common']);
  const query = useFacilityAnswers(facilityId);
  const answers = query.data?.pages.flatMap((page) => page.items) ?? [];
  if (answers.length === 0) return null;

  return (
    <>
      <Divider />
      <Section title={t('facilityAnswers')}>
        {answers.map((answer) => (
          <ListedAnswerCard key={answer.id} answer={answer} />
        ))}
        {query.hasNextPage && (
          <Button
            variant="outline"
            label={t(query.isFetchNextPageError ? 'common:retry' : 'showMore')}
            isLoading={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        )}
      </Section>
    </>
  );
}
