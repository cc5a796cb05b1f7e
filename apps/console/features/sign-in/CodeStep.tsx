import { authEndpoints, authErrors, signInSchema } from '@salpim/contract/auth';
import { ApiError } from '@salpim/contract/client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { Button } from '../../components/ui/Button';
import { callApi } from '../../lib/api';
import { useApiForm } from '../../lib/forms';
import { useApiAction } from '../../lib/queries';
import { StandalonePage } from '../shell/StandalonePage';
import { signIn } from './session';
import { SignUpForm } from './SignUpForm';

const codeFormSchema = signInSchema.pick({ code: true });

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useTranslation('session');
  const [signUpCode, setSignUpCode] = useState<string>();
  const form = useApiForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    submit: ({ code }) =>
      signIn({ email, code, consent: false }).catch((error: unknown) => {
        const needsSignUp =
          error instanceof ApiError && error.code === authErrors.sign_up_required.code;
        if (!needsSignUp) throw error;
        setSignUpCode(code);
      }),
  });
  const resend = useApiAction({
    submit: () => callApi(authEndpoints.requestCode, { body: { email } }),
    successMessage: t('resent'),
  });

  return (
    <StandalonePage
      title={t(signUpCode ? 'signUpTitle' : 'codeTitle')}
      description={signUpCode ? t('signUpMessage') : t('codeMessage', { email })}
    >
      {signUpCode ? (
        <SignUpForm email={email} code={signUpCode} />
      ) : (
        <Form form={form}>
          <TextField
            control={form.control}
            name="code"
            label={t('code')}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
          />
          <Button type="submit" isLoading={form.isPending}>
            {t('signIn')}
          </Button>
        </Form>
      )}
      <div className="flex flex-wrap justify-between">
        <Button variant="ghost" size="small" onClick={onBack}>
          {t('changeEmail')}
        </Button>
        <Button
          variant="ghost"
          size="small"
          isLoading={resend.isPending}
          onClick={() => resend.mutate()}
        >
          {t('resend')}
        </Button>
      </div>
    </StandalonePage>
  );
}
