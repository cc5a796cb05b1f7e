import {
  answerStaffEndpoints,
  EVIDENCE_NOTE_LENGTH,
  evidenceNoteInputSchema,
  type EvidenceNoteInput,
  type EvidenceQueueItem,
} from '@salpim/contract/answers-staff';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextAreaField } from '../../components/form/fields';
import { callApi } from '../../lib/api';
import { useApiForm } from '../../lib/forms';
import { removeBlankLines } from '../content/form-values';
import { ReferencesField } from '../content/LinesField';
import { QueueForm } from '../queue/QueueForm';

export const getEvidenceDraftKey = (answerId: string) => `evidence.${answerId}`;

const formSchema = z
  .transform((values: EvidenceNoteInput) => removeBlankLines(values))
  .pipe(evidenceNoteInputSchema);

function toFormValues({ evidenceNote, version }: EvidenceQueueItem): EvidenceNoteInput {
  return { text: evidenceNote?.text ?? '', references: evidenceNote?.references ?? [], version };
}

interface EvidenceFormProps {
  answer: EvidenceQueueItem;
  /** Opens the next answer after a save. Without it, the form stays open. */
  onComplete?: () => void;
}

export function EvidenceForm({ answer, onComplete }: EvidenceFormProps) {
  const { t } = useTranslation(['evidence', 'common']);
  const form = useApiForm({
    schema: formSchema,
    defaultValues: toFormValues(answer),
    draftKey: getEvidenceDraftKey(answer.id),
    submit: (body) =>
      callApi(answerStaffEndpoints.saveEvidenceNote, { params: { id: answer.id }, body }),
    successMessage: t('saved'),
    onSuccess: (savedAnswer): void => {
      form.reset(toFormValues(savedAnswer));
      onComplete?.();
    },
  });

  return (
    <FormProvider {...form}>
      <QueueForm form={form} submitLabel={t(onComplete ? 'saveAndNext' : 'common:save')}>
        <TextAreaField
          control={form.control}
          name="text"
          label={t('note')}
          hint={t('noteHint')}
          maxCharacters={EVIDENCE_NOTE_LENGTH.max}
          rows={7}
          readOnly={form.isPending}
        />
        <ReferencesField />
      </QueueForm>
    </FormProvider>
  );
}
