import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { requestConfirmation } from '../../store/confirmation';
import { removeQuestionDraft, useAreDraftsRestored } from '../../store/question-drafts';
import { useUser } from '../../store/session';
import { SignInPrompt } from '../account/SignInPrompt';
import { AskForm } from './AskForm';

export function AskScreen() {
  const { t } = useTranslation('questions');
  const user = useUser();
  const areDraftsRestored = useAreDraftsRestored();
  const [discardCount, setDiscardCount] = useState(0);

  async function discardDraft() {
    const isConfirmed = await requestConfirmation({
      title: t('ask.discardTitle'),
      message: t('ask.discardMessage'),
      confirmLabel: t('ask.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    removeQuestionDraft();
    setDiscardCount(discardCount + 1);
  }

  // The form reads the draft when it mounts, so a new key gives an empty form.
  if (user && areDraftsRestored) {
    return <AskForm key={`${user.id}:${discardCount}`} onDiscard={() => void discardDraft()} />;
  }

  return (
    <Screen title={t('ask.title')}>
      {user ? (
        <Skeleton />
      ) : (
        <SignInPrompt
          icon="chatbubbles"
          title={t('ask.signInTitle')}
          message={t('ask.signInMessage')}
        />
      )}
    </Screen>
  );
}
