'use client';

import { QUIZ_TEXT_LENGTHS, quizStaffEndpoints } from '@salpim/contract/quiz-staff';
import { CircleCheck } from 'lucide-react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextAreaField, TextField } from '../../components/form/fields';
import { callApi } from '../../lib/api';
import { useLanguage } from '../../lib/i18n';
import { useTextParam } from '../../lib/search-params';
import type { LanguageProps, PreviewProps } from '../content/editor-definition';
import { EditorPage } from '../content/EditorPage';
import { ChoicesField } from './ChoicesField';
import { createQuizFormSchema, toQuizValues, type QuizValues } from './quiz-values';

function TextFields({ language }: LanguageProps) {
  const { t } = useTranslation('quiz');
  const { control } = useFormContext<QuizValues>();
  return (
    <>
      <TextAreaField
        control={control}
        name={`translations.${language}.question`}
        label={t('question')}
        maxCharacters={QUIZ_TEXT_LENGTHS.question.max}
        rows={2}
      />
      <ChoicesField language={language} />
      <TextAreaField
        control={control}
        name={`translations.${language}.explanation`}
        label={t('explanation')}
        hint={t('explanationHint')}
        maxCharacters={QUIZ_TEXT_LENGTHS.explanation.max}
      />
    </>
  );
}

function DetailFields() {
  const { t } = useTranslation('quiz');
  const { control } = useFormContext<QuizValues>();
  return (
    <TextField control={control} name="date" type="date" label={t('date')} hint={t('dateHint')} />
  );
}

function Preview({ values, language }: PreviewProps<QuizValues>) {
  const { t } = useTranslation('quiz', { lng: language });
  const { question, choices, explanation } = values.translations[language];
  return (
    <>
      <h3 className="text-xl font-extrabold">{question}</h3>
      <ol className="space-y-2">
        {choices.map((choice, index) => (
          <li
            key={index}
            className="flex min-h-12 items-center justify-between gap-2 rounded-2xl border px-4 py-2 has-[svg]:border-mint has-[svg]:bg-mint-tint"
          >
            {choice}
            {index === values.correctIndex && (
              <CircleCheck
                role="img"
                aria-label={t('correct')}
                className="size-5 shrink-0 text-mint"
              />
            )}
          </li>
        ))}
      </ol>
      <p className="whitespace-pre-line">{explanation}</p>
    </>
  );
}

export function QuizEditorPage() {
  const [date] = useTextParam('date');
  return (
    <EditorPage
      kind="quiz"
      newDraftId={date}
      schema={createQuizFormSchema(useLanguage())}
      fetchItem={(id) => callApi(quizStaffEndpoints.get, { params: { id } })}
      toFormValues={(item) => toQuizValues(item, date)}
      createItem={(body) => callApi(quizStaffEndpoints.create, { body })}
      updateItem={(id, body) => callApi(quizStaffEndpoints.update, { params: { id }, body })}
      TextFields={TextFields}
      DetailFields={DetailFields}
      Preview={Preview}
    />
  );
}
