import { authEndpoints } from '@salpim/contract/auth';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '../../components/ui/BrandMark';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { FormTextField } from '../../components/ui/TextField';
import { getErrorMessage } from '../../lib/errors';
import { useSchemaForm } from '../../lib/forms';
import { useSessionStore } from '../../store/session';
import { Introduction } from '../account/Introduction';
import { requestCode } from '../account/session-actions';

interface EmailStepProps {
  initialEmail: string | undefined;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation(['account', 'common']);
  const expiredUser = useSessionStore((state) => state.expiredUser);
  const form = useSchemaForm(authEndpoints.requestCode.body, {
    email: initialEmail ?? expiredUser?.email ?? '',
  });
  const request = useMutation({
    mutationFn: requestCode,
    meta: { handlesErrors: true },
    onSuccess: (_result, email) => onCodeSent(email),
    onError: (error) => form.setError('email', { message: getErrorMessage(error) }),
  });
  const submitForm = () => {
    if (!request.isPending) void form.handleSubmit(({ email }) => request.mutate(email))();
  };

  return (
    <Screen
      title={t('common:signIn')}
      footer={
        <Button label={t('signIn.sendCode')} isLoading={request.isPending} onPress={submitForm} />
      }
    >
      {expiredUser ? (
        <Notice tone="amber" icon="time" message={t('signIn.expired')} />
      ) : (
        <BrandMark size={56} />
      )}
      <Introduction title={t('signIn.emailTitle')} message={t('signIn.emailMessage')} />
      <FormTextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
