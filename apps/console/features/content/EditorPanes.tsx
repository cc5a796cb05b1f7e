import { LANGUAGES } from '@salpim/domain/language';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../components/form/Field';
import { CheckboxField } from '../../components/form/fields';
import { Card } from '../../components/ui/Card';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { createOptions } from '../../lib/options';
import type { EditorDefinition } from './editor-definition';
import type { EditorValues } from './form-values';
import { ReferencesField } from './LinesField';
import { PreviewPane } from './PreviewPane';
import { useEditedLanguage } from './use-edited-language';

interface EditorPanesProps<Item, Values, Body> {
  definition: EditorDefinition<Item, Values, Body>;
  isModelWritten: boolean;
  isDisabled: boolean;
  draftKey: string;
}

export function EditorPanes<Item, Values extends EditorValues, Body>({
  definition: { TextFields, DetailFields, Preview },
  isModelWritten,
  isDisabled,
  draftKey,
}: EditorPanesProps<Item, Values, Body>) {
  const { t } = useTranslation('content');
  const { control, formState } = useFormContext<EditorValues>();
  const [language, setLanguage] = useEditedLanguage(draftKey);
  const languageControl = (
    <SegmentedControl
      label={t('language')}
      options={createOptions(LANGUAGES, (code) => t(`languages.${code}`))}
      value={language}
      onChange={setLanguage}
    />
  );

  return (
    <div className="grid items-start gap-4 xl:grid-cols-[1fr_24.375rem]">
      <fieldset disabled={isDisabled} className="flex min-w-0 flex-col gap-4 **:scroll-mb-24">
        <Card title={t('editor.text')} actions={languageControl}>
          <p className="-mt-2 text-xs text-subtle">{t('editor.languagesHint')}</p>
          <FieldError message={formState.errors.translations?.message} />
          <TextFields key={language} language={language} />
        </Card>
        <Card title={t('editor.details')}>
          <DetailFields />
          <ReferencesField />
          <CheckboxField
            control={control}
            name="isReviewed"
            label={t('editor.reviewed')}
            hint={t(isModelWritten ? 'editor.modelReviewedHint' : 'editor.reviewedHint')}
          />
        </Card>
      </fieldset>
      <PreviewPane Preview={Preview} language={language} isModelWritten={isModelWritten} />
    </div>
  );
}
