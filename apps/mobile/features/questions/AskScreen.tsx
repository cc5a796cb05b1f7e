import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { useAreDraftsRestored } from '../../store/question-drafts';
import { useUser } from '../../store/session';
import { SignInPrompt } from '../account/SignInPrompt';
import { AskForm } from './AskForm';

export function AskScreen() {
  const { t } = useTranslation('questions');
  const user = useUser();
  const areDraftsRestored = useAreDraftsRestored();
  if (user && areDraftsRestored) return <AskForm key={user.id} />;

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
