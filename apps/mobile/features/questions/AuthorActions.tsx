import type { QuestionDetail } from '@salpim/contract/questions';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { requestConfirmation } from '../../store/confirmation';
import { isAcceptingAnswers } from './answerability';
import { useAuthorAction } from './queries';

function AuthorButton({
  action,
  questionId,
}: {
  action: 'close' | 'withdraw';
  questionId: string;
}) {
  const { t } = useTranslation('questions');
  const mutation = useAuthorAction(action, questionId);
  const isDestructive = action === 'withdraw';

  async function confirmAction() {
    const isConfirmed = await requestConfirmation({
      title: t(`detail.${action}Title`),
      message: t(`detail.${action}Message`),
      confirmLabel: t(`detail.${action}`),
      isDestructive,
    });
    if (isConfirmed) mutation.mutate();
  }

  return (
    <Button
      variant={isDestructive ? 'dangerTinted' : 'outline'}
      label={t(`detail.${action}`)}
      isLoading={mutation.isPending}
      onPress={() => void confirmAction()}
    />
  );
}

export function AuthorActions({ question }: { question: QuestionDetail }) {
  return (
    <ButtonRow>
      {isAcceptingAnswers(question) && <AuthorButton action="close" questionId={question.id} />}
      <AuthorButton action="withdraw" questionId={question.id} />
    </ButtonRow>
  );
}
