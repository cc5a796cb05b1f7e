import { QUIZ_POINTS } from '@salpim/contract/quiz';
import { STREAK_POINTS } from '@salpim/domain/medications/streak';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Column, Row } from '../../components/ui/Layout';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Text } from '../../components/ui/Text';
import { formatNumber } from '../../lib/format';
import { useUser } from '../../store/session';
import { REWARDS_TABS, selectRewardsTab, useRewardsTab } from './rewards-tab';

export function RewardsHeader() {
  const { t } = useTranslation('rewards');
  const user = useUser();
  const tab = useRewardsTab();
  return (
    <Column gap="lg">
      <Card tone="brand">
        <Row gap="md">
          <Column gap="none" grow>
            {user && (
              <Text variant="small" color="textMuted">
                {t('balance')}
              </Text>
            )}
            <Text variant={user ? 'display' : 'heading'} color="brand" role="heading">
              {user ? t('points', { points: formatNumber(user.pointBalance) }) : t('guest.title')}
            </Text>
          </Column>
          <IconTile icon="gift" size={56} isOnTint />
        </Row>
        <ButtonRow>
          <Button
            isCompact
            variant="outline"
            label={t('earn.quiz', { points: QUIZ_POINTS })}
            onPress={() => router.push('/quiz')}
          />
          <Button
            isCompact
            variant="outline"
            label={t('earn.streak', { points: STREAK_POINTS })}
            onPress={() => router.push('/medications')}
          />
        </ButtonRow>
      </Card>
      <SegmentedControl
        options={REWARDS_TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={selectRewardsTab}
      />
    </Column>
  );
}
