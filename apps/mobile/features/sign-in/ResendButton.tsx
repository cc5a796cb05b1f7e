import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { showToast } from '../../store/toast';
import { requestCode } from '../account/session-actions';

// A new code replaces the last one, so that one gets time to arrive.
const RESEND_DELAY_SEC = 30;

export function ResendButton({ email }: { email: string }) {
  const { t } = useTranslation('account');
  const [sendTime, setSendTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(sendTime);
  const seconds = RESEND_DELAY_SEC - Math.max(0, Math.round((currentTime - sendTime) / 1000));
  const isWaiting = seconds > 0;
  const resend = useMutation({
    mutationFn: requestCode,
    onSuccess: () => {
      setSendTime(Date.now());
      showToast(t('signIn.resent'));
    },
  });

  useEffect(() => {
    if (!isWaiting) return;
    // Reads the clock, because timers pause while the user is in the mail app.
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  return (
    <Button
      variant="plain"
      label={isWaiting ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
      isDisabled={isWaiting}
      isLoading={resend.isPending}
      onPress={() => resend.mutate(email)}
    />
  );
}
