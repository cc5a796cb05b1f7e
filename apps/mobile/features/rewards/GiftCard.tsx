import type { Gift } from '@salpim/contract/gifts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { formatNumber } from '../../lib/format';
import { useIsLargeText } from '../../lib/text-size';
import { useUser } from '../../store/session';
import { GiftTile } from './GiftTile';

const LOW_STOCK = 10;

interface GiftCardProps {
  gift: Gift;
  isRedeeming: boolean;
  onRedeem: () => void;
}

export function GiftCard({ gift, isRedeeming, onRedeem }: GiftCardProps) {
  const { t } = useTranslation('rewards');
  const isLargeText = useIsLargeText();
  const user = useUser();
  const isInStock = gift.stock > 0;
  const shortfall = user && isInStock ? gift.cost - user.pointBalance : 0;
  return (
    <Card>
      <Row gap="md" justify="flex-end" wrap>
        <GiftTile category={gift.category} />
        <Column gap="none" style={[styles.description, isLargeText && styles.fullWidth]}>
          <Text variant="label">{gift.name}</Text>
          <Text variant="subheading" color="brand">
            {t('points', { points: formatNumber(gift.cost) })}
          </Text>
          {shortfall > 0 && (
            <Text variant="small" color="textSubtle">
              {t('gifts.shortfall', { points: formatNumber(shortfall) })}
            </Text>
          )}
          {isInStock && gift.stock <= LOW_STOCK && (
            <Text variant="small" color="amber">
              {t('gifts.stockLeft', { stock: gift.stock })}
            </Text>
          )}
        </Column>
        <Column>
          {isInStock ? (
            <Button
              isCompact
              variant={shortfall > 0 ? 'tinted' : 'primary'}
              label={t('gifts.redeem')}
              accessibilityLabel={t('gifts.redeemGift', { name: gift.name })}
              isLoading={isRedeeming}
              onPress={onRedeem}
            />
          ) : (
            <Badge label={t('gifts.outOfStock')} />
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  description: { flexGrow: 1, flexBasis: 84 },
  fullWidth: { flexBasis: '100%' },
});
