import type { PointEntry } from '@salpim/contract/points';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/ui/IconTile';
import { Column, Row } from '../../components/ui/Layout';
import { PagedList } from '../../components/ui/PagedList';
import { Text } from '../../components/ui/Text';
import { formatDate, formatNumber } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { SPACING } from '../../lib/tokens';
import { usePointHistory } from './queries';
import { RewardsHeader } from './RewardsHeader';

const REASON_TILES = {
  quiz_correct: { icon: 'bulb', tone: 'brand' },
  dose_streak: { icon: 'flame', tone: 'amber' },
  redeem: { icon: 'gift', tone: 'sky' },
  refund: { icon: 'arrow-undo', tone: 'mint' },
  admin: { icon: 'construct', tone: 'neutral' },
} as const;

function PointEntryRow({ entry }: { entry: PointEntry }) {
  const { t } = useTranslation('rewards');
  const language = useLanguage();
  const isCredit = entry.amount > 0;
  const reason = entry.reason === 'redeem' && isCredit ? 'refund' : entry.reason;
  const points = `${isCredit ? '+' : '−'}${formatNumber(Math.abs(entry.amount))}`;
  return (
    <Row accessible gap="md" style={{ paddingVertical: SPACING.xs }}>
      <IconTile {...REASON_TILES[reason]} size={40} />
      <Column gap="none" grow>
        <Text variant="label">{t(`history.reason.${reason}`)}</Text>
        <Text variant="small" color="textSubtle">
          {formatDate(entry.at, language)}
        </Text>
      </Column>
      <Text variant="label" color={isCredit ? 'brand' : 'textMuted'}>
        {t('points', { points })}
      </Text>
    </Row>
  );
}

export function PointHistory() {
  const { t } = useTranslation('rewards');
  return (
    <PagedList
      query={usePointHistory()}
      header={<RewardsHeader />}
      empty={{
        icon: 'sparkles',
        title: t('history.emptyTitle'),
        message: t('history.emptyMessage'),
        action: { label: t('history.emptyAction'), onPress: () => router.push('/quiz') },
      }}
      renderItem={(entry) => <PointEntryRow entry={entry} />}
    />
  );
}
