import { authEndpoints } from '@salpim/contract/auth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { callApi } from '../../lib/api';
import { useApiForm } from '../../lib/forms';
import { useSessionStore } from '../../store/session';
import { StandalonePage } from '../shell/StandalonePage';
import { CodeStep } from './CodeStep';

export function SignInPage() {
  const { t } = useTranslation('session');
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const [recipient, setRecipient] = useState<string>();
  const form = useApiForm({
    schema: authEndpoints.requestCode.body,
    defaultValues: { email: '' },
    submit: async (body) => {
      await callApi(authEndpoints.requestCode, { body });
      setRecipient(body.email);
    },
  });

  if (recipient) return <CodeStep email={recipient} onBack={() => setRecipient(undefined)} />;
  return (
    <StandalonePage title={t('signIn')} description={t('emailMessage')}>
      {hasExpired && <Notice tone="amber">{t('expired')}</Notice>}
      <Form form={form}>
        <TextField
          control={form.control}
          name="email"
          label={t('email')}
          type="email"
          autoComplete="email"
          autoFocus
        />
        <Button type="submit" isLoading={form.isPending}>
          {t('sendCode')}
        </Button>
      </Form>
    </StandalonePage>
  );
}
