import { giftErrors, type Gift } from '@salpim/contract/gifts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/ui/PagedList';
import { formatNumber } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { requestConfirmation } from '../../store/confirmation';
import { useUser } from '../../store/session';
import { showToast } from '../../store/toast';
import { GiftCard } from './GiftCard';
import { useGifts, useRedeemGift } from './queries';
import { selectRewardsTab } from './rewards-tab';
import { RewardsHeader } from './RewardsHeader';

export function GiftCatalogue() {
  const { t } = useTranslation('rewards');
  const language = useLanguage();
  const user = useUser();
  const query = useGifts();
  const redemption = useRedeemGift();

  const showNewOrder = () => {
    showToast(t('gifts.ordered'));
    selectRewardsTab('orders');
  };

  const confirmRedemption = async (gift: Gift) => {
    if (!user) return router.push('/sign-in');
    if (user.pointBalance < gift.cost) return showToast(giftErrors.insufficient_points[language]);
    const isConfirmed = await requestConfirmation({
      title: t('gifts.confirmTitle', { name: gift.name }),
      message: t('gifts.confirmMessage', {
        cost: formatNumber(gift.cost),
        remaining: formatNumber(user.pointBalance - gift.cost),
      }),
      confirmLabel: t('gifts.redeem'),
    });
    if (isConfirmed) redemption.mutate(gift, { onSuccess: showNewOrder });
  };

  return (
    <PagedList
      query={query}
      header={<RewardsHeader />}
      empty={{ icon: 'gift', title: t('gifts.emptyTitle'), message: t('gifts.emptyMessage') }}
      renderItem={(gift) => (
        <GiftCard
          gift={gift}
          isRedeeming={redemption.isPending && redemption.variables.id === gift.id}
          onRedeem={() => void confirmRedemption(gift)}
        />
      )}
    />
  );
}
