import {
  ANSWER_LENGTH,
  answerEndpoints,
  answerInputSchema,
  type Answer,
} from '@salpim/contract/answers';
import { useTranslation } from 'react-i18next';
import { TextAreaField } from '../../components/form/fields';
import { callApi } from '../../lib/api';
import { useApiForm } from '../../lib/forms';
import { QueueForm } from '../queue/QueueForm';

export const getAnswerDraftKey = (questionId: string) => `answer.${questionId}`;

interface AnswerFormProps {
  questionId: string;
  /** The doctor's existing answer, which the form then corrects. */
  ownAnswer: Answer | undefined;
  onSent: () => void;
}

export function AnswerForm({ questionId, ownAnswer, onSent }: AnswerFormProps) {
  const { t } = useTranslation('inbox');
  const mode = ownAnswer ? 'correct' : 'send';
  const form = useApiForm({
    schema: answerInputSchema,
    defaultValues: { body: ownAnswer?.body ?? '' },
    draftKey: getAnswerDraftKey(questionId),
    submit: (body) =>
      ownAnswer
        ? callApi(answerEndpoints.correct, { params: { id: ownAnswer.id }, body })
        : callApi(answerEndpoints.create, { params: { id: questionId }, body }),
    successMessage: t(`${mode}.success`),
    onSuccess: ownAnswer ? undefined : onSent,
  });

  return (
    <QueueForm form={form} submitLabel={t(`${mode}.submit`)}>
      <TextAreaField
        control={form.control}
        name="body"
        label={t('answer')}
        placeholder={t('placeholder')}
        hint={t(`${mode}.hint`, { min: ANSWER_LENGTH.min })}
        maxCharacters={ANSWER_LENGTH.max}
        rows={8}
        readOnly={form.isPending}
      />
    </QueueForm>
  );
}
