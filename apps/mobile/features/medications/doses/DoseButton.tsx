import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';

interface DoseButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'icon'> {
  action: 'take' | 'takeLate' | 'takeAll' | 'takeAllLate' | 'skip' | 'undo' | 'show' | 'edit';
  /** What the action applies to, for screen readers. */
  subject: string;
  onPress: () => unknown;
}

export function DoseButton({ action, subject, onPress, ...props }: DoseButtonProps) {
  const { t } = useTranslation('medications');
  const label = t(`dose.${action}`);
  return (
    <Button
      {...props}
      isCompact
      label={label}
      accessibilityLabel={t('dose.actionLabel', { action: label, subject })}
      onPress={() => void onPress()}
    />
  );
}
