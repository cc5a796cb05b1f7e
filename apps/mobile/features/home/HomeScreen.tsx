import { hasAccess } from '@salpim/contract/access';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/ui/Avatar';
import { BrandMark } from '../../components/ui/BrandMark';
import { Column } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { queryClient } from '../../lib/query-client';
import { useUser } from '../../store/session';
import { InboxLink } from '../doctor-inbox/InboxLink';
import { FeaturedArticles } from '../library/FeaturedArticles';
import { NextDosesCard } from '../medications/NextDosesCard';
import { NotificationBell } from '../notifications/NotificationBell';
import { QuizCard } from '../quiz/QuizCard';
import { NewestAnswers } from './NewestAnswers';
import { SearchLink } from './SearchLink';
import { Shortcuts } from './Shortcuts';

export function HomeScreen() {
  const { t } = useTranslation('home');
  const user = useUser();
  return (
    <Screen
      isTab
      title={user ? t('greeting', { nickname: user.nickname }) : t('guestGreeting')}
      headerLeading={user ? <Avatar name={user.nickname} size={40} /> : <BrandMark size={40} />}
      headerActions={<NotificationBell />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <Column gap="lg">
        <SearchLink />
        {user && hasAccess(user, 'doctor') && <InboxLink />}
        <NextDosesCard />
      </Column>
      <Shortcuts />
      <QuizCard />
      <NewestAnswers />
      <FeaturedArticles />
    </Screen>
  );
}
