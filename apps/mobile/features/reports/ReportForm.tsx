import {
  listReportReasons,
  REPORT_DETAIL_LENGTH,
  reportEndpoints,
  reportFormSchema,
  type ReportInput,
  type ReportTarget,
} from '@salpim/contract/reports';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button } from '../../components/ui/Button';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Field } from '../../components/ui/Field';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { FormTextField } from '../../components/ui/TextField';
import { callApi } from '../../lib/api';
import { showServerFieldErrors, useSchemaForm } from '../../lib/forms';
import { goBack } from '../../lib/navigation';
import { showToast } from '../../store/toast';

export function ReportForm({ target }: { target: ReportTarget }) {
  const { t } = useTranslation('reports');
  const [scrollView, setScrollView] = useState<ScrollView | null>(null);
  const { control, handleSubmit, setError } = useSchemaForm(reportFormSchema, { detail: '' });
  const { field, fieldState } = useController({ control, name: 'reason' });
  const mutation = useMutation({
    mutationFn: (body: ReportInput) => callApi(reportEndpoints.create, { body }),
  });

  const submitReport = handleSubmit(
    (values) =>
      mutation.mutate(
        { ...target, ...values },
        {
          onSuccess: () => {
            showToast(t('sent'));
            goBack();
          },
          onError: (error) => showServerFieldErrors(error, setError),
        },
      ),
    (errors) => errors.detail && scrollView?.scrollToEnd({ animated: false }),
  );

  return (
    <Screen
      title={t(`titles.${target.targetType}`)}
      scrollRef={setScrollView}
      footer={
        <Button
          label={t('send')}
          isLoading={mutation.isPending}
          onPress={() => void submitReport()}
        />
      }
    >
      <Field label={t('reason')} error={fieldState.error?.message}>
        <RowGroup>
          {listReportReasons(target.targetType).map((reason) => (
            <ChoiceRow
              key={reason}
              role="radio"
              label={t(`reasons.${reason}`)}
              isChecked={field.value === reason}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </RowGroup>
      </Field>
      <FormTextField
        multiline
        control={control}
        name="detail"
        label={t('detail')}
        hint={t('detailHint')}
        length={REPORT_DETAIL_LENGTH}
      />
    </Screen>
  );
}
