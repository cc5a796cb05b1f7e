import { hasAccess } from '@salpim/contract/access';
import type { User } from '@salpim/contract/user';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { Button } from '../../components/ui/Button';
import { useApiAction } from '../../lib/queries';
import { refreshUser } from '../sign-in/session';
import { useSignOut } from '../sign-in/use-sign-out';
import { StandalonePage } from './StandalonePage';

export function canUseConsole(user: User): boolean {
  return hasAccess(user, 'staff') && !user.deletionRequestedAt;
}

export function NoAccessPage({ user }: { user: User }) {
  const { t } = useTranslation('session');
  const signOut = useSignOut();
  const recheck = useApiAction({
    submit: refreshUser,
    onSuccess: (latestUser) => {
      if (!canUseConsole(latestUser)) toast(t('unchanged'));
    },
  });
  const cause = user.deletionRequestedAt ? 'deletion' : 'noRole';

  return (
    <StandalonePage
      title={t(`${cause}Title`)}
      description={t(`${cause}Message`, { email: user.email })}
    >
      <div className="grid gap-2">
        <Button isLoading={recheck.isPending} onClick={() => recheck.mutate()}>
          {t('checkAgain')}
        </Button>
        <Button variant="secondary" onClick={signOut}>
          {t('signOut')}
        </Button>
      </div>
    </StandalonePage>
  );
}
