import type { QuestionDetail } from '@salpim/contract/questions';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useRefetchOnFocus } from '../../lib/use-refetch-on-focus';
import { useUser } from '../../store/session';
import { shouldOfferAnswering } from './answerability';
import { AnswerActions } from './AnswerActions';
import { AnswerCard } from './AnswerCard';
import { AuthorActions } from './AuthorActions';
import { openAnswerEditor, openReport } from './navigation';
import { useQuestion } from './queries';
import { QuestionContent } from './QuestionContent';
import { StatusNotice } from './StatusNotice';
import { UrgencyBanner } from './UrgencyBanner';

function QuestionThread({ question }: { question: QuestionDetail }) {
  const { t } = useTranslation('questions');
  const { answers, isMine } = question;
  return (
    <>
      {isMine && <UrgencyBanner title={question.title} body={question.body} />}
      <QuestionContent question={question} />
      <StatusNotice question={question} />
      {answers.length > 0 && (
        <Section title={t('answerCount', { count: answers.length })}>
          {answers.map((answer) => (
            <AnswerCard
              key={answer.id}
              answer={answer}
              actions={question.isPublic && <AnswerActions answer={answer} />}
            />
          ))}
        </Section>
      )}
      {isMine && !question.isWithdrawn && <AuthorActions question={question} />}
    </>
  );
}

export function QuestionDetailScreen() {
  const { t } = useTranslation('questions');
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useUser();
  const query = useQuestion(id);
  useRefetchOnFocus(query.refetch);
  const question = query.data;

  return (
    <Screen
      title={t('detail.title')}
      onRefresh={query.refetch}
      headerActions={
        question?.isPublic &&
        !question.isMine && (
          <IconButton
            icon="flag-outline"
            label={t('detail.report')}
            onPress={() => openReport('question', id)}
          />
        )
      }
      footer={
        question &&
        shouldOfferAnswering(question, user) && (
          <Button
            icon="create"
            label={t(question.answerCount > 0 ? 'detail.secondOpinion' : 'detail.answer')}
            onPress={() => openAnswerEditor(id)}
          />
        )
      }
    >
      <QueryView query={query}>{(data) => <QuestionThread question={data} />}</QueryView>
    </Screen>
  );
}
