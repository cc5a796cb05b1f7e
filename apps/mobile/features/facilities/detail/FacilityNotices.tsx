import type { Facility, FacilitySummary } from '@salpim/contract/facilities';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { formatDate } from '../../../lib/format';
import { useLanguage } from '../../../lib/i18n';
import { BadgeList } from '../BadgeList';
import { listFeatureBadges } from '../badges';

export function FacilityNotices({ facility }: { facility: FacilitySummary & Partial<Facility> }) {
  const { t } = useTranslation('facilities');
  const language = useLanguage();
  const { closedAt, isSample } = facility;
  return (
    <>
      {closedAt ? (
        <Notice
          tone="rose"
          icon="close-circle"
          message={t('detail.closed', { date: formatDate(closedAt, language) })}
        />
      ) : (
        <BadgeList badges={listFeatureBadges({ ...facility, isSample: false }, t)} />
      )}
      {isSample && <Notice tone="amber" icon="flask" message={t('detail.sample')} />}
    </>
  );
}
