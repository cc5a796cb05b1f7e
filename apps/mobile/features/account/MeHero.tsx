import type { User } from '@salpim/contract/user';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/ui/Avatar';
import { BrandMark } from '../../components/ui/BrandMark';
import { Button } from '../../components/ui/Button';
import { PressableCard } from '../../components/ui/Card';
import { Hero } from '../../components/ui/Hero';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { IconTile } from '../../components/ui/IconTile';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { formatNumber } from '../../lib/format';
import { useIsLargeText } from '../../lib/text-size';

function PointsCard({ balance }: { balance: number }) {
  const { t } = useTranslation('account');
  const balanceText = t('me.pointBalance', { balance: formatNumber(balance) });
  return (
    <PressableCard
      label={`${t('me.points')}, ${balanceText}`}
      onPress={() => router.push('/rewards')}
    >
      <Row gap="md">
        <IconTile icon="star" tone="amber" />
        <Column gap="none" grow>
          <Text variant="small" color="textSubtle">
            {t('me.points')}
          </Text>
          <Text variant="heading">{balanceText}</Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="textSubtle" />
      </Row>
    </PressableCard>
  );
}

export function UserHero({ user }: { user: User }) {
  const { t } = useTranslation('account');
  const isLargeText = useIsLargeText();
  const isActive = !user.deletionRequestedAt;
  return (
    <Hero tone="brand">
      <Column gap="gutter">
        <Row gap="md">
          {!isLargeText && <Avatar name={user.nickname} size={60} />}
          <Column gap="none" grow>
            {user.role !== 'member' && (
              <Text variant="caption" color="brand">
                {t(`me.roles.${user.role}`)}
              </Text>
            )}
            <Text variant="heading">{user.nickname}</Text>
            <Text variant="small" color="textMuted">
              {user.email}
            </Text>
          </Column>
          {isActive && (
            <IconButton
              icon="pencil"
              color="brand"
              label={t('profile.title')}
              onPress={() => router.push('/settings/profile')}
            />
          )}
        </Row>
        {isActive && <PointsCard balance={user.pointBalance} />}
      </Column>
    </Hero>
  );
}

export function GuestHero() {
  const { t } = useTranslation(['account', 'common']);
  const isLargeText = useIsLargeText();
  return (
    <Hero tone="brand">
      <Column gap="gutter">
        <Row gap="md">
          {!isLargeText && <BrandMark size={60} />}
          <Column gap="none" grow>
            <Text variant="heading">{t('me.guestTitle')}</Text>
            <Text variant="small" color="textMuted">
              {t('me.guestMessage')}
            </Text>
          </Column>
        </Row>
        <Button label={t('common:signIn')} onPress={() => router.push('/sign-in')} />
      </Column>
    </Hero>
  );
}
