import type { Provenance } from '@salpim/contract/content';
import { useTranslation } from 'react-i18next';
import { Column, Divider } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { ReferenceList } from '../../components/ui/ReferenceList';
import { Text } from '../../components/ui/Text';
import { formatDate } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';

/** Closes a piece of content with its references, its authorship and its dates. */
export function ContentProvenance({ provenance }: { provenance: Provenance }) {
  const { t } = useTranslation(['library', 'common']);
  const language = useLanguage();
  const { references, isModelWritten, reviewedAt, updatedAt } = provenance;
  const dates = [
    t('provenance.updated', { date: formatDate(updatedAt, language) }),
    reviewedAt && t('provenance.reviewed', { date: formatDate(reviewedAt, language) }),
  ];
  return (
    <Column>
      <Divider />
      {references.length > 0 && (
        <Column gap="xs">
          <Text variant="label" role="heading">
            {t('common:references')}
          </Text>
          <ReferenceList references={references} />
        </Column>
      )}
      {isModelWritten && (
        <Notice tone="neutral" icon="sparkles" message={t('provenance.modelWrittenDetail')} />
      )}
      <Column gap="xs">
        <Text variant="small" color="textSubtle">
          {dates.filter(Boolean).join(' · ')}
        </Text>
        <Text variant="small" color="textSubtle">
          {t('provenance.disclaimer')}
        </Text>
      </Column>
    </Column>
  );
}
