import { LANGUAGES, type Language } from '@salpim/domain/language';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { readDraft } from '../../lib/drafts';
import { getLanguage } from '../../lib/i18n';
import { listWrittenLanguages, type EditorValues } from './form-values';

function getInitialLanguage(writtenLanguages: Language[]): Language {
  const consoleLanguage = getLanguage();
  return writtenLanguages.includes(consoleLanguage)
    ? consoleLanguage
    : (writtenLanguages[0] ?? consoleLanguage);
}

/** The language whose fields are shown. A refused submit switches to the one with errors. */
export function useEditedLanguage(draftKey: string) {
  const { getValues, formState } = useFormContext<EditorValues<object>>();
  const { errors, submitCount } = formState;
  const [language, setLanguage] = useState(() =>
    getInitialLanguage(
      listWrittenLanguages((readDraft<EditorValues>(draftKey) ?? getValues()).translations),
    ),
  );
  const [handledSubmitCount, setHandledSubmitCount] = useState(submitCount);

  if (submitCount !== handledSubmitCount) {
    setHandledSubmitCount(submitCount);
    setLanguage([language, ...LANGUAGES].find((code) => errors.translations?.[code]) ?? language);
  }
  return [language, setLanguage] as const;
}
