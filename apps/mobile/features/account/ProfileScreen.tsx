import { profileSchema } from '@salpim/contract/account';
import { NICKNAME_LENGTH, type User } from '@salpim/contract/user';
import { withMessage } from '@salpim/contract/validation';
import { SEXES } from '@salpim/domain/user';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { Field } from '../../components/ui/Field';
import { Row } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { FormTextField } from '../../components/ui/TextField';
import { showServerFieldErrors, useSchemaForm } from '../../lib/forms';
import { goBack } from '../../lib/navigation';
import { useDiscardConfirmation } from '../../lib/use-discard-confirmation';
import { showToast } from '../../store/toast';
import { AccountGate } from './AccountGate';
import { updateUser } from './queries';

const profileFormSchema = profileSchema.extend({
  birthYear: z
    .string()
    .trim()
    .refine(
      (text) => /^(\d{4})?$/.test(text),
      withMessage({
        ko: '1985처럼 숫자 4자리로 입력해 주세요.',
        en: 'Enter four digits, such as 1985.',
      }),
    )
    .transform((text) => (text === '' ? null : Number(text)))
    .pipe(profileSchema.shape.birthYear),
});

function ProfileForm({ user }: { user: User }) {
  const { t } = useTranslation(['account', 'common']);
  const form = useSchemaForm(profileFormSchema, {
    nickname: user.nickname,
    birthYear: String(user.birthYear ?? ''),
    sex: user.sex,
  });
  const { field: sexField } = useController({ control: form.control, name: 'sex' });
  const update = useMutation({
    mutationFn: updateUser,
    onSuccess: () => showToast(t('profile.saved')),
    onError: (error) => showServerFieldErrors(error, form.setError),
  });
  const submitForm = () => void form.handleSubmit((profile) => update.mutate(profile))();

  useDiscardConfirmation(form.formState.isDirty && !update.isSuccess);
  // In an effect, so that the discard confirmation is off before the screen closes.
  useEffect(() => {
    if (update.isSuccess) goBack();
  }, [update.isSuccess]);

  return (
    <Screen
      title={t('profile.title')}
      footer={<Button label={t('common:save')} isLoading={update.isPending} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="nickname"
        label={t('profile.nickname')}
        hint={t('profile.nicknameHint')}
        length={NICKNAME_LENGTH}
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="birthYear"
        label={t('profile.birthYear')}
        hint={t('profile.birthYearHint')}
        inputMode="numeric"
      />
      <Field label={t('profile.sex')}>
        <Row wrap role="radiogroup" aria-label={t('profile.sex')}>
          {[...SEXES, null].map((sex) => (
            <Chip
              key={sex}
              role="radio"
              label={t(`profile.sexes.${sex ?? 'unspecified'}`)}
              isSelected={sexField.value === sex}
              onPress={() => sexField.onChange(sex)}
            />
          ))}
        </Row>
      </Field>
    </Screen>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation('account');
  return (
    <AccountGate title={t('profile.title')}>{(user) => <ProfileForm user={user} />}</AccountGate>
  );
}
