import { CHOICE_COUNT } from '@salpim/contract/quiz';
import { LANGUAGES } from '@salpim/domain/language';
import { Plus, X } from 'lucide-react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../components/form/Field';
import { TextField } from '../../components/form/fields';
import { Button, IconButton } from '../../components/ui/Button';
import type { LanguageProps } from '../content/editor-definition';
import { shiftCorrectIndex, type QuizValues } from './quiz-values';

export function ChoicesField({ language }: LanguageProps) {
  const { t } = useTranslation('quiz');
  const { control, getValues, setValue, clearErrors } = useFormContext<QuizValues>();
  const choices = useWatch({ control, name: `translations.${language}.choices` });
  const {
    field: { value: correctIndex, onChange: setCorrectIndex },
    fieldState,
  } = useController({ control, name: 'correctIndex' });

  // Both languages share `correctIndex`, so their choices must stay aligned.
  function updateChoices(update: (currentChoices: string[]) => string[]) {
    for (const code of LANGUAGES) {
      const name = `translations.${code}.choices` as const;
      setValue(name, update(getValues(name)), { shouldDirty: true });
      clearErrors(name);
    }
  }

  function removeChoice(index: number) {
    updateChoices((current) => current.filter((_choice, otherIndex) => otherIndex !== index));
    setCorrectIndex(shiftCorrectIndex(correctIndex, index));
  }

  return (
    <div className="flex flex-col gap-3">
      {choices.map((_choice, index) => (
        <div key={index} className="grid grid-cols-[auto_1fr_auto] items-start gap-1">
          <label className="mt-6.5 -ml-3 grid size-11 cursor-pointer place-items-center">
            <input
              type="radio"
              name="correctIndex"
              aria-label={t('markCorrect', { number: index + 1 })}
              className="size-5 accent-mint"
              checked={correctIndex === index}
              onChange={() => setCorrectIndex(index)}
            />
          </label>
          <TextField
            control={control}
            name={`translations.${language}.choices.${index}`}
            label={t('choice', { number: index + 1 })}
          />
          <IconButton
            icon={X}
            label={t('removeChoice', { number: index + 1 })}
            className="mt-6.5 md:mt-7.5"
            disabled={choices.length <= CHOICE_COUNT.min}
            onClick={() => removeChoice(index)}
          />
        </div>
      ))}
      <FieldError message={fieldState.error && t('correctRequired')} />
      <div className="flex items-center justify-between gap-3">
        <p className="text-xs text-subtle">{t('choicesHint')}</p>
        <Button
          variant="tinted"
          size="small"
          icon={Plus}
          disabled={choices.length >= CHOICE_COUNT.max}
          onClick={() => updateChoices((current) => [...current, ''])}
        >
          {t('addChoice')}
        </Button>
      </div>
    </div>
  );
}
