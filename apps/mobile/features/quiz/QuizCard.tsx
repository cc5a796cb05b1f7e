import { QUIZ_POINTS, type DailyQuiz } from '@salpim/contract/quiz';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Layout';
import { Skeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { getErrorMessage } from '../../lib/errors';
import { usePalette } from '../../lib/theme';
import { RADII, SPACING } from '../../lib/tokens';
import { useDailyQuiz } from './queries';

function describeQuiz(t: TFunction<'quiz'>, quiz: DailyQuiz | null) {
  if (!quiz) return { headline: t('none.title'), prompt: t('none.message') };
  if (!quiz.result)
    return { headline: quiz.question, prompt: t('reward', { points: QUIZ_POINTS }) };
  return {
    headline: quiz.question,
    prompt: `${t(quiz.result.correct ? 'correct' : 'incorrect')} · ${t('review')}`,
  };
}

export function QuizCard() {
  const { t } = useTranslation('quiz');
  const palette = usePalette();
  const { data: quiz, error, isPending } = useDailyQuiz();
  if (isPending) return <Skeleton rowCount={2} />;

  const { headline, prompt } =
    quiz === undefined
      ? { headline: getErrorMessage(error), prompt: t('start') }
      : describeQuiz(t, quiz);
  return (
    <Touchable
      label={`${t('today')}: ${headline} ${prompt}`}
      onPress={() => router.push('/quiz')}
      style={[styles.card, { backgroundColor: palette.solid }]}
    >
      <View style={styles.watermark}>
        <Icon name="bulb" size={112} color="onSolid" />
      </View>
      <Row gap="xs">
        <Icon name="sparkles" size={14} color="onSolidMuted" />
        <Text variant="caption" color="onSolidMuted">
          {t('today')}
        </Text>
      </Row>
      <Text variant="heading" color="onSolid">
        {headline}
      </Text>
      <Row gap="xs">
        <Text variant="small" color="onSolidMuted">
          {prompt}
        </Text>
        <Icon name="arrow-forward" size={15} color="onSolidMuted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.gutter, borderRadius: RADII.hero, overflow: 'hidden' },
  watermark: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    opacity: 0.12,
    transform: [{ rotate: '14deg' }],
  },
});
