import { ANSWER_LENGTH } from '@salpim/contract/answers';
import type { QuestionDetail } from '@salpim/contract/questions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Divider } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { FormTextField } from '../../components/ui/TextField';
import { isAcceptingAnswers } from '../questions/answerability';
import { AnswerCard } from '../questions/AnswerCard';
import { QuestionContent } from '../questions/QuestionContent';
import { StatusNotice } from '../questions/StatusNotice';
import { useAnswerForm } from './use-answer-form';

export function AnswerForm({ question }: { question: QuestionDetail }) {
  const { t } = useTranslation('doctor');
  const [scrollView, setScrollView] = useState<ScrollView | null>(null);
  const revealError = () => scrollView?.scrollToEnd({ animated: false });
  const { control, isCorrection, isSubmitting, submitAndOpenQuestion, submitAndOpenNext } =
    useAnswerForm(question, revealError);
  const otherAnswers = question.answers.filter((answer) => !answer.isMine);

  const footer = isCorrection ? (
    <Button
      label={t('answer.saveCorrection')}
      isLoading={isSubmitting}
      onPress={submitAndOpenQuestion}
    />
  ) : (
    <ButtonRow>
      <Button
        variant="tinted"
        label={t('answer.send')}
        isDisabled={isSubmitting}
        onPress={submitAndOpenQuestion}
      />
      <Button
        label={t('answer.sendAndNext')}
        isLoading={isSubmitting}
        onPress={submitAndOpenNext}
      />
    </ButtonRow>
  );

  return (
    <Screen title={t('answer.title')} footer={footer} scrollRef={setScrollView}>
      <QuestionContent question={question} />
      {otherAnswers.length > 0 && (
        <Section title={t('answer.earlierAnswers')}>
          {otherAnswers.map((answer) => (
            <AnswerCard key={answer.id} answer={answer} />
          ))}
        </Section>
      )}
      <Divider />
      {isCorrection && <Notice message={t('answer.correctionNotice')} />}
      {!isCorrection && !isAcceptingAnswers(question) && <StatusNotice question={question} />}
      <FormTextField
        multiline
        control={control}
        name="body"
        label={t('answer.field')}
        placeholder={t('answer.placeholder')}
        hint={t('answer.hint', { min: ANSWER_LENGTH.min })}
        length={ANSWER_LENGTH}
        style={styles.input}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 200 } });
