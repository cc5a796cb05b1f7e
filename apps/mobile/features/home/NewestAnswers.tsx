import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/ui/Layout';
import { QueryView } from '../../components/ui/QueryView';
import { Section } from '../../components/ui/Section';
import { useRefetchOnFocus } from '../../lib/use-refetch-on-focus';
import { useAnsweredQuestionPreview } from '../questions/queries';
import { QuestionCard } from '../questions/QuestionCard';

const QUESTION_COUNT = 3;

export function NewestAnswers() {
  const { t } = useTranslation('home');
  const query = useAnsweredQuestionPreview({ limit: QUESTION_COUNT });
  useRefetchOnFocus(query.refetch);
  return (
    <Section title={t('answers.title')} onSeeAll={() => router.navigate('/qna')}>
      <Column>
        <QueryView
          query={query}
          skeletonRows={QUESTION_COUNT}
          empty={{
            isEmpty: (page) => page.items.length === 0,
            icon: 'chatbubbles',
            title: t('answers.emptyTitle'),
            message: t('answers.emptyMessage'),
          }}
        >
          {(page) =>
            page.items.map((question) => <QuestionCard key={question.id} question={question} />)
          }
        </QueryView>
      </Column>
    </Section>
  );
}
