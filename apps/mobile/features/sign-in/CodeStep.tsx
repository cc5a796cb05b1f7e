import { signInCodeSchema } from '@salpim/contract/auth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { TextField } from '../../components/ui/TextField';
import { SPACING, TYPOGRAPHY } from '../../lib/tokens';
import { Introduction } from '../account/Introduction';
import { ResendButton } from './ResendButton';

interface CodeStepProps {
  email: string;
  error: string | undefined;
  isSubmitting: boolean;
  onSubmit: (code: string) => void;
  onBack: () => void;
}

function isCompleteCode(text: string): boolean {
  return signInCodeSchema.safeParse(text).success;
}

export function CodeStep({ email, error, isSubmitting, onSubmit, onBack }: CodeStepProps) {
  const { t } = useTranslation(['account', 'common']);
  const [code, setCode] = useState('');

  const changeCode = (text: string) => {
    const digits = text.replace(/\D/g, '');
    setCode(digits);
    if (digits !== code && isCompleteCode(digits) && !isSubmitting) onSubmit(digits);
  };

  return (
    <Screen
      title={t('common:signIn')}
      onBack={onBack}
      footer={
        <Button
          label={t('signIn.continue')}
          isDisabled={!isCompleteCode(code)}
          isLoading={isSubmitting}
          onPress={() => onSubmit(code)}
        />
      }
    >
      <Introduction title={t('signIn.codeTitle')} message={t('signIn.codeMessage', { email })} />
      <TextField
        label={t('signIn.code')}
        hint={t('signIn.codeHint')}
        error={error}
        value={code}
        onChangeText={changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <ResendButton email={email} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: TYPOGRAPHY.title.fontSize,
    fontWeight: '700',
    letterSpacing: SPACING.sm,
    textAlign: 'center',
  },
});
