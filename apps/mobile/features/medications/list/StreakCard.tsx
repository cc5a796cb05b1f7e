import { evaluateStreak, STREAK_DAY_COUNT, STREAK_POINTS } from '@salpim/domain/medications/streak';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { Column, Row } from '../../../components/ui/Layout';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { usePalette } from '../../../lib/theme';
import { RADII } from '../../../lib/tokens';
import { useUser } from '../../../store/session';
import { useMedicationStore, type MedicationView } from '../data/store';

const RULE_VALUES = { goal: STREAK_DAY_COUNT, points: STREAK_POINTS };

export function StreakCard({ medications, context }: MedicationView) {
  const { t } = useTranslation(['medications', 'common']);
  const palette = usePalette();
  const user = useUser();
  const streak = useMedicationStore((state) => state.data.account?.streak);
  if (!user) {
    return (
      <Notice tone="brand" icon="flame" message={t('streak.guest', RULE_VALUES)}>
        <Button
          isCompact
          variant="outline"
          label={t('common:signIn')}
          onPress={() => router.push('/sign-in')}
        />
      </Notice>
    );
  }

  const result = streak ? evaluateStreak(medications, streak, context) : undefined;
  const isAwardedToday = streak?.lastAwardDate === context.clock.today;
  const isCompleteToday = isAwardedToday || result?.awardDates.includes(context.clock.today);
  const dayCount = isCompleteToday ? STREAK_DAY_COUNT : (result?.dayCount ?? 0);
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="flame" size={40} />
        <Column gap="none" grow>
          <Text variant="subheading">{t('streak.title', { ...RULE_VALUES, days: dayCount })}</Text>
          <Text color="textMuted">
            {t(isAwardedToday ? 'streak.earned' : 'streak.rule', RULE_VALUES)}
          </Text>
        </Column>
      </Row>
      <Row gap="xs" aria-hidden>
        {Array.from({ length: STREAK_DAY_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index < dayCount ? palette.solid : palette.border },
            ]}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 8, borderRadius: RADII.pill } });
