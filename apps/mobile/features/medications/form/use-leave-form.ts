import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../../store/confirmation';

/** Asks before unsaved input is lost. Returns the function that leaves without asking. */
export function useLeaveForm(isDirty: boolean): () => void {
  const { t } = useTranslation('medications');
  const navigation = useNavigation();
  const [isFinished, setIsFinished] = useState(false);

  usePreventRemove(isDirty && !isFinished, ({ data }) => {
    void requestConfirmation({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  useEffect(() => {
    if (isFinished) router.dismissTo('/medications');
  }, [isFinished]);

  return () => setIsFinished(true);
}
