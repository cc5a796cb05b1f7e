import type { GiftOrder } from '@salpim/contract/gifts';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { formatDate, formatNumber } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { requestConfirmation } from '../../store/confirmation';
import { GiftTile } from './GiftTile';
import { useCancelOrder } from './queries';

const STATUS_TONES = { requested: 'amber', sent: 'mint', cancelled: 'neutral' } as const;

export function OrderCard({ order }: { order: GiftOrder }) {
  const { t } = useTranslation('rewards');
  const language = useLanguage();
  const cancellation = useCancelOrder();
  const points = formatNumber(order.cost);

  const confirmCancellation = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('orders.confirmTitle'),
      message: t('orders.confirmMessage', { points }),
      confirmLabel: t('orders.cancel'),
      cancelLabel: t('orders.keep'),
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate(order.id);
  };

  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="small" color="textSubtle">
          {formatDate(order.createdAt, language)}
        </Text>
        <Badge label={t(`orders.status.${order.status}`)} tone={STATUS_TONES[order.status]} />
      </Row>
      <Row gap="md">
        <GiftTile category={order.category} />
        <Column gap="none" grow>
          <Text variant="label">{order.giftName}</Text>
          <Text color="textMuted">{t('points', { points })}</Text>
        </Column>
      </Row>
      {order.status === 'requested' && (
        <Button
          isCompact
          variant="outline"
          label={t('orders.cancel')}
          isLoading={cancellation.isPending && cancellation.variables === order.id}
          onPress={() => void confirmCancellation()}
        />
      )}
      {order.status === 'sent' && (
        <Card tone="mint">
          <Column gap="xs">
            <Text variant="caption" color="mint">
              {t('orders.voucher')}
            </Text>
            <Text variant="subheading" selectable>
              {order.message}
            </Text>
          </Column>
        </Card>
      )}
      {order.status === 'cancelled' && (
        <Notice
          tone="neutral"
          icon="arrow-undo"
          message={[order.message, t('orders.refunded', { points })].filter(Boolean).join('\n')}
        />
      )}
    </Card>
  );
}
