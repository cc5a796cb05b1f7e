import { QUESTION_BODY_LENGTH, QUESTION_TITLE_LENGTH } from '@salpim/contract/questions';
import { countCharacters } from '@salpim/domain/text';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { FormTextField } from '../../components/ui/TextField';
import { AgeBandField, AnonymousField, SexField, SpecialtyField } from './AskFields';
import { SimilarQuestions } from './SimilarQuestions';
import { UrgencyBanner } from './UrgencyBanner';
import { useAskForm } from './use-ask-form';

export function AskForm({ onDiscard }: { onDiscard: () => void }) {
  const { t } = useTranslation('questions');
  const scrollRef = useRef<ScrollView>(null);
  const { control, submitQuestion, isSubmitting } = useAskForm();
  const [specialty, title, body] = useWatch({ control, name: ['specialty', 'title', 'body'] });
  const titleLength = countCharacters(title);

  const handleSubmit = () => {
    // The form focuses an invalid text field, but a picker cannot take focus.
    if (!specialty) scrollRef.current?.scrollTo({ y: 0, animated: false });
    void submitQuestion();
  };

  return (
    <Screen
      title={t('ask.title')}
      scrollRef={scrollRef}
      headerActions={
        !!(title || body) && (
          <IconButton icon="trash-outline" label={t('ask.discard')} onPress={onDiscard} />
        )
      }
      footer={
        <>
          <UrgencyBanner title={title} body={body} />
          <Button label={t('ask.submit')} isLoading={isSubmitting} onPress={handleSubmit} />
        </>
      }
    >
      <Notice icon="earth" title={t('ask.noticeTitle')} message={t('ask.notice')} />
      <SpecialtyField control={control} />
      <FormTextField
        control={control}
        name="title"
        label={t('ask.titleField')}
        placeholder={t('ask.titlePlaceholder')}
        length={QUESTION_TITLE_LENGTH}
      />
      {titleLength > 1 && titleLength <= QUESTION_TITLE_LENGTH.max && (
        <SimilarQuestions title={title.trim()} />
      )}
      <FormTextField
        multiline
        control={control}
        name="body"
        label={t('ask.bodyField')}
        placeholder={t('ask.bodyPlaceholder')}
        hint={t('ask.bodyHint', { min: QUESTION_BODY_LENGTH.min })}
        length={QUESTION_BODY_LENGTH}
      />
      <AgeBandField control={control} />
      <SexField control={control} />
      <AnonymousField control={control} />
    </Screen>
  );
}
