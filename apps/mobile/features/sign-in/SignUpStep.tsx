import { NICKNAME_LENGTH } from '@salpim/contract/user';
import { router } from 'expo-router';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { FieldError } from '../../components/ui/Field';
import { Column } from '../../components/ui/Layout';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { FormTextField } from '../../components/ui/TextField';
import { SPACING } from '../../lib/tokens';
import { Introduction } from '../account/Introduction';
import type { SignUpForm } from './sign-up-form';

function ConsentRow({ form, name }: { form: SignUpForm; name: 'terms' | 'healthData' | 'age' }) {
  const { t } = useTranslation('account');
  const { field } = useController({ control: form.control, name: `consents.${name}` });
  return (
    <ChoiceRow
      role="checkbox"
      label={t(`signIn.consents.${name}`)}
      isChecked={field.value}
      onPress={() => field.onChange(!field.value)}
    />
  );
}

interface SignUpStepProps {
  form: SignUpForm;
  error: string | undefined;
  isSubmitting: boolean;
  onSubmit: (nickname: string) => void;
  onBack: () => void;
}

export function SignUpStep({ form, error, isSubmitting, onSubmit, onBack }: SignUpStepProps) {
  const { t } = useTranslation('account');
  const { errors } = useFormState({ control: form.control });
  const submitForm = () => void form.handleSubmit(({ nickname }) => onSubmit(nickname))();

  return (
    <Screen
      onBack={onBack}
      footer={
        <>
          <FieldError message={errors.consents ? t('signIn.consentRequired') : error} />
          <Button label={t('signIn.signUp')} isLoading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <Introduction title={t('signIn.signUpTitle')} message={t('signIn.signUpMessage')} />
      <FormTextField
        control={form.control}
        name="nickname"
        label={t('profile.nickname')}
        hint={t('profile.nicknameHint')}
        length={NICKNAME_LENGTH}
        autoCorrect={false}
      />
      <Column gap="sm">
        <RowGroup>
          <ConsentRow form={form} name="age" />
          <ConsentRow form={form} name="terms" />
          <View style={styles.healthData}>
            <ConsentRow form={form} name="healthData" />
            <Text variant="small" color="textMuted">
              {t('signIn.healthDataDetails')}
            </Text>
          </View>
        </RowGroup>
        <ButtonRow>
          <Button
            isCompact
            variant="plain"
            label={t('legal.terms')}
            onPress={() => router.push('/legal/terms')}
          />
          <Button
            isCompact
            variant="plain"
            label={t('legal.privacy')}
            onPress={() => router.push('/legal/privacy')}
          />
        </ButtonRow>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ healthData: { paddingBottom: SPACING.md } });
