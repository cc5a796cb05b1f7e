import {
  questionStaffEndpoints,
  rejectionSchema,
  type ModeratedQuestion,
} from '@salpim/contract/questions-staff';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { MessageDialog } from '../../components/form/MessageDialog';
import { callApi } from '../../lib/api';
import { useApiForm } from '../../lib/forms';
import { useSpecialtyOptions } from '../../lib/options';

interface QuestionDialogProps {
  question: ModeratedQuestion;
  onClose: () => void;
}

export function RejectionDialog({ question: { id, title }, onClose }: QuestionDialogProps) {
  const { t } = useTranslation('moderation');
  return (
    <MessageDialog
      title={t('rejectTitle')}
      description={title}
      label={t('reason')}
      hint={t('reasonHint')}
      schema={rejectionSchema.shape.reason}
      templates={Object.values(t('templates', { returnObjects: true }))}
      draftKey={`question.reject.${id}`}
      submit={(reason) =>
        callApi(questionStaffEndpoints.reject, { params: { id }, body: { reason } })
      }
      submitLabel={t('reject')}
      successMessage={t('rejected')}
      isDestructive
      onClose={onClose}
    />
  );
}

export function SpecialtyDialog({
  question: { id, title, specialty },
  onClose,
}: QuestionDialogProps) {
  const { t } = useTranslation(['moderation', 'common']);
  const options = useSpecialtyOptions();
  const form = useApiForm({
    schema: questionStaffEndpoints.changeSpecialty.body,
    defaultValues: { specialty, expectedSpecialty: specialty },
    submit: (body) => callApi(questionStaffEndpoints.changeSpecialty, { params: { id }, body }),
    successMessage: t('specialtyChanged'),
    onSuccess: onClose,
  });
  return (
    <FormDialog form={form} title={t('changeSpecialty')} description={title} onClose={onClose}>
      <SelectField
        control={form.control}
        name="specialty"
        label={t('common:specialty')}
        options={options}
      />
    </FormDialog>
  );
}
