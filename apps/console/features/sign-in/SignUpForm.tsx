import { signInCodeSchema } from '@salpim/contract/auth';
import { NICKNAME_LENGTH, nicknameSchema } from '@salpim/contract/user';
import { withMessage } from '@salpim/contract/validation';
import { ExternalLink } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CheckboxField, TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { Button, ButtonLink } from '../../components/ui/Button';
import { useApiForm } from '../../lib/forms';
import { signIn } from './session';

const consentSchema = z
  .boolean()
  .refine(
    Boolean,
    withMessage({ ko: '가입하려면 확인이 필요해요.', en: 'This is needed to continue.' }),
  );

const signUpFormSchema = z.object({
  code: signInCodeSchema,
  nickname: nicknameSchema,
  terms: consentSchema,
  healthData: consentSchema,
  age: consentSchema,
});

/** The code stays editable, because it can expire while the terms are being read. */
export function SignUpForm({ email, code }: { email: string; code: string }) {
  const { t } = useTranslation('session');
  const form = useApiForm({
    schema: signUpFormSchema,
    defaultValues: { code, nickname: '', terms: false, healthData: false, age: false },
    submit: (values) =>
      signIn({ email, code: values.code, nickname: values.nickname, consent: true }),
  });
  const { control } = form;

  return (
    <Form form={form}>
      <TextField control={control} name="code" label={t('code')} inputMode="numeric" />
      <TextField
        control={control}
        name="nickname"
        label={t('nickname')}
        maxCharacters={NICKNAME_LENGTH.max}
        autoFocus
      />
      <div className="flex flex-col md:gap-3">
        <CheckboxField control={control} name="terms" label={t('consents.terms')} />
        <CheckboxField
          control={control}
          name="healthData"
          label={t('consents.healthData')}
          hint={t('healthDataDetails')}
        />
        <CheckboxField control={control} name="age" label={t('consents.age')} />
      </div>
      <div className="flex flex-wrap gap-2">
        {(['terms', 'privacy'] as const).map((name) => (
          <ButtonLink
            key={name}
            href={`/${name}/`}
            target="_blank"
            variant="secondary"
            size="small"
            icon={ExternalLink}
          >
            {t(`legal.${name}`)}
          </ButtonLink>
        ))}
      </div>
      <Button type="submit" isLoading={form.isPending}>
        {t('signUp')}
      </Button>
    </Form>
  );
}
