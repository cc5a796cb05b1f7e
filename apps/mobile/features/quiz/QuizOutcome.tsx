import type { DailyQuiz, QuizResult } from '@salpim/contract/quiz';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Hero } from '../../components/ui/Hero';
import { IconTile } from '../../components/ui/IconTile';
import { Column, Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { ContentProvenance } from '../library/ContentProvenance';
import { MarkedChoice } from './QuizChoice';

export function QuizOutcome({ quiz, result }: { quiz: DailyQuiz; result: QuizResult }) {
  const { t } = useTranslation('quiz');
  const tone = result.correct ? 'mint' : 'amber';
  const hero = (
    <Hero tone={tone}>
      <Row gap="lg">
        <IconTile icon={result.correct ? 'trophy' : 'bulb'} tone={tone} size={56} isOnTint />
        <Column gap="none" grow>
          <Text variant="title" role="heading">
            {t(result.correct ? 'correct' : 'incorrect')}
          </Text>
          {result.correct && (
            <Text variant="label" color={tone}>
              {t('earned', { points: result.pointsEarned })}
            </Text>
          )}
        </Column>
      </Row>
    </Hero>
  );

  return (
    <Screen
      title={t('title')}
      headerTone={tone}
      hero={hero}
      footer={
        <Button
          variant="tinted"
          label={t('seeRewards')}
          onPress={() => router.dismissTo('/rewards')}
        />
      }
    >
      <Column>
        <Text variant="heading" role="heading">
          {quiz.question}
        </Text>
        {quiz.choices.map((choice, index) => (
          <MarkedChoice key={index} label={choice} index={index} result={result} />
        ))}
      </Column>
      <Text variant="prose">{result.explanation}</Text>
      <Notice tone="neutral" icon="moon" message={t('next')} />
      <ContentProvenance provenance={result.provenance} />
    </Screen>
  );
}
