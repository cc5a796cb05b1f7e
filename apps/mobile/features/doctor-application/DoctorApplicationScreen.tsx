import type { DoctorApplication, DoctorApplicationInput } from '@salpim/contract/doctors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { showServerFieldErrors } from '../../lib/forms';
import { useDiscardConfirmation } from '../../lib/use-discard-confirmation';
import { requestConfirmation } from '../../store/confirmation';
import { showToast } from '../../store/toast';
import { AccountGate } from '../account/AccountGate';
import { refreshUser } from '../account/queries';
import { useApplicationForm } from './application-form';
import { ApplicationFields } from './ApplicationFields';
import { ApplicationStatus } from './ApplicationStatus';
import { useDoctorApplication, useSubmitApplication } from './queries';

function ApplicationEditor() {
  const { t } = useTranslation('account');
  const query = useDoctorApplication();
  const submission = useSubmitApplication();
  const form = useApplicationForm();
  const { isDirty } = form.formState;
  const [isEditing, setIsEditing] = useState(false);
  const isFormShown = isEditing || query.data?.application === null;
  useDiscardConfirmation(isFormShown && isDirty);

  const startEditing = ({ realName, licenceNumber, specialty, hospital }: DoctorApplication) => {
    form.reset({ realName, licenceNumber, specialty, hospital });
    setIsEditing(true);
  };

  const submitApplication = async (input: DoctorApplicationInput) => {
    const losesVerification = isDirty && query.data?.application?.status === 'verified';
    const question = {
      title: t('doctorApplication.reverify.title'),
      message: t('doctorApplication.reverify.message'),
      confirmLabel: t('doctorApplication.applyAgain'),
    };
    if (losesVerification && !(await requestConfirmation(question))) return;
    submission.mutate(input, {
      onSuccess: ({ status }) => {
        setIsEditing(false);
        if (status === 'pending') showToast(t('doctorApplication.submitted'));
      },
      onError: (error) => showServerFieldErrors(error, form.setError),
    });
  };

  return (
    <Screen
      title={t('doctorApplication.title')}
      onRefresh={() => Promise.all([query.refetch(), refreshUser()])}
      footer={
        isFormShown && (
          <Button
            label={t('doctorApplication.submit')}
            isLoading={submission.isPending}
            onPress={() => void form.handleSubmit(submitApplication)()}
          />
        )
      }
    >
      <QueryView query={query}>
        {({ application }) =>
          application && !isEditing ? (
            <ApplicationStatus application={application} onEdit={() => startEditing(application)} />
          ) : (
            <ApplicationFields control={form.control} />
          )
        }
      </QueryView>
    </Screen>
  );
}

export function DoctorApplicationScreen() {
  const { t } = useTranslation('account');
  return (
    <AccountGate title={t('doctorApplication.title')}>{() => <ApplicationEditor />}</AccountGate>
  );
}
