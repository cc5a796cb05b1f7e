import type { Language } from '@salpim/domain/language';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';
import { Row } from '../../components/ui/Layout';
import { useLanguage } from '../../lib/i18n';

/** What a reader should know before reading: who wrote it, and that it is in another language. */
export function ContentBadges({
  content,
}: {
  content: { language: Language; isModelWritten: boolean };
}) {
  const { t } = useTranslation('library');
  const isFallback = content.language !== useLanguage();
  if (!content.isModelWritten && !isFallback) return null;
  return (
    <Row wrap>
      {content.isModelWritten && <Badge icon="sparkles" label={t('provenance.modelWritten')} />}
      {isFallback && <Badge icon="language" label={t(`provenance.onlyIn.${content.language}`)} />}
    </Row>
  );
}
