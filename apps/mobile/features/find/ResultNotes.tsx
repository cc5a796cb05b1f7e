import { SPECIALTY_NAMES } from '@salpim/domain/specialties';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';
import { StaleDataNotice } from '../../components/ui/QueryView';
import { formatNumber } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import type { FindResults } from './queries';

export function ResultNotes({ results }: { results: FindResults }) {
  const { t } = useTranslation('find');
  const language = useLanguage();
  if (!results.data) return null;
  const { matchedSpecialty, unlistedHoursCount } = results.data;
  return (
    <>
      <StaleDataNotice query={results} />
      {matchedSpecialty && (
        <Badge
          tone="sky"
          icon="medical"
          label={t('results.matchedSpecialty', {
            text: results.search.filters.q,
            specialty: SPECIALTY_NAMES[matchedSpecialty][language],
          })}
        />
      )}
      {unlistedHoursCount > 0 && (
        <Badge
          tone="amber"
          icon="time"
          label={t('results.unlistedHours', {
            count: unlistedHoursCount,
            formattedCount: formatNumber(unlistedHoursCount),
          })}
        />
      )}
    </>
  );
}
