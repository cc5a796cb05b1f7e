import { Smartphone } from 'lucide-react';
import type { ComponentType } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CARD_CLASSES } from '../../components/ui/Card';
import type { LanguageProps, PreviewProps } from './editor-definition';
import { listWrittenLanguages, removeBlankLines, type EditorValues } from './form-values';
import { ReferenceList } from './ReferenceList';

interface PreviewPaneProps<Values> extends LanguageProps {
  Preview: ComponentType<PreviewProps<Values>>;
  isModelWritten: boolean;
}

export function PreviewPane<Values extends EditorValues>({
  Preview,
  language,
  isModelWritten,
}: PreviewPaneProps<Values>) {
  const { t } = useTranslation('content');
  const values = useWatch() as Values;
  const { references } = removeBlankLines(values);

  return (
    <section
      aria-label={t('preview.title')}
      className={`${CARD_CLASSES} flex flex-col xl:sticky xl:top-4 xl:max-h-[calc(100dvh-7rem)]`}
    >
      <h2 className="flex items-center gap-1.5 border-b px-5 py-3 font-semibold text-subtle">
        <Smartphone className="size-4" />
        {t('preview.title')} · {t(`languages.${language}`)}
      </h2>
      {listWrittenLanguages(values.translations).includes(language) ? (
        <div
          lang={language}
          className="space-y-4 overflow-y-auto p-5 text-base leading-relaxed wrap-anywhere"
        >
          <Preview values={values} language={language} />
          {references.length > 0 && (
            <div className="space-y-1 border-t pt-4">
              <h3 className="text-sm font-bold">{t('references', { lng: language })}</h3>
              <ReferenceList references={references} />
            </div>
          )}
          {isModelWritten && !values.isReviewed && (
            <p className="rounded-xl bg-canvas p-3 text-sm text-muted">
              {t('preview.modelWritten', { lng: language })}
            </p>
          )}
        </div>
      ) : (
        <p className="px-8 py-14 text-center text-subtle">{t('preview.empty')}</p>
      )}
    </section>
  );
}
