import { useTranslation } from 'react-i18next';
import { TONE_CLASSES } from '../../components/ui/tones';
import type { PreviewProps } from '../content/editor-definition';
import { removeBlankLines } from '../content/form-values';
import { LabelChips } from '../content/LabelChips';
import { MarkdownText } from '../content/MarkdownText';
import { CARE_LEVELS, type DiseaseValues } from './disease-values';

const HEADING_CLASSES = 'mb-2 text-lg font-bold';

export function DiseasePreview({ values, language }: PreviewProps<DiseaseValues>) {
  const { t } = useTranslation('content', { lng: language });
  const { name, aliases, symptoms, overview, care, seekCare } = removeBlankLines(
    values.translations[language],
  );
  const levels = CARE_LEVELS.filter(({ level }) => seekCare[level].length > 0);

  return (
    <>
      <div>
        <h3 className="text-2xl font-extrabold">{name}</h3>
        {aliases.length > 0 && (
          <p className="text-sm text-muted">
            {t('disease.alsoCalled', { names: aliases.join(', ') })}
          </p>
        )}
      </div>
      <h4 className={HEADING_CLASSES}>{t('disease.overview')}</h4>
      <MarkdownText>{overview}</MarkdownText>
      <h4 className={HEADING_CLASSES}>{t('disease.symptoms')}</h4>
      <LabelChips labels={symptoms} />
      {levels.length > 0 && <h4 className={HEADING_CLASSES}>{t('disease.seekCare')}</h4>}
      {levels.map(({ level, tone }) => (
        <div key={level} className={`space-y-1 rounded-2xl p-4 ${TONE_CLASSES[tone]}`}>
          <h5 className="font-bold">{t(`disease.levels.${level}`)}</h5>
          <ul className="list-disc pl-5 text-ink">
            {seekCare[level].map((sign, index) => (
              <li key={index}>{sign}</li>
            ))}
          </ul>
        </div>
      ))}
      <h4 className={HEADING_CLASSES}>{t('disease.care')}</h4>
      <MarkdownText>{care}</MarkdownText>
    </>
  );
}
