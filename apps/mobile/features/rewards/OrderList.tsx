import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/ui/PagedList';
import { OrderCard } from './OrderCard';
import { useMyOrders } from './queries';
import { selectRewardsTab } from './rewards-tab';
import { RewardsHeader } from './RewardsHeader';

export function OrderList() {
  const { t } = useTranslation('rewards');
  return (
    <PagedList
      query={useMyOrders()}
      header={<RewardsHeader />}
      empty={{
        icon: 'ticket',
        title: t('orders.emptyTitle'),
        message: t('orders.emptyMessage'),
        action: { label: t('orders.emptyAction'), onPress: () => selectRewardsTab('gifts') },
      }}
      renderItem={(order) => <OrderCard order={order} />}
    />
  );
}
