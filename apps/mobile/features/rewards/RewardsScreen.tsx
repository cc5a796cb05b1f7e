import { useFocusEffect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FixedScreen, Screen } from '../../components/ui/Screen';
import { useUser } from '../../store/session';
import { refreshUser } from '../account/queries';
import { SignInPrompt } from '../account/SignInPrompt';
import { GiftCatalogue } from './GiftCatalogue';
import { OrderList } from './OrderList';
import { PointHistory } from './PointHistory';
import { useRewardsTab } from './rewards-tab';
import { RewardsHeader } from './RewardsHeader';

const refreshBalance = () => void refreshUser();

export function RewardsScreen() {
  const { t } = useTranslation('rewards');
  const user = useUser();
  const tab = useRewardsTab();
  useFocusEffect(refreshBalance);

  if (!user && tab !== 'gifts') {
    return (
      <Screen title={t('title')}>
        <RewardsHeader />
        <SignInPrompt
          icon="sparkles"
          title={t('history.emptyTitle')}
          message={t('guest.message')}
        />
      </Screen>
    );
  }
  return (
    <FixedScreen title={t('title')}>
      {tab === 'gifts' && <GiftCatalogue />}
      {tab === 'orders' && <OrderList />}
      {tab === 'history' && <PointHistory />}
    </FixedScreen>
  );
}
