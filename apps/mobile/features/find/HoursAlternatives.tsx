import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { NO_HOURS_CONDITIONS } from './filters';
import { updateFilters } from './find-store';
import type { FindResults } from './queries';

/** Offers the places that an hours filter hides although they may be open. Other filters stay. */
export function HoursAlternatives({ results }: { results: FindResults }) {
  const { t } = useTranslation('find');
  const { kind, openNow } = results.search.filters;
  return (
    <>
      {kind === 'hospital' && openNow && (
        <Button
          isCompact
          variant="dangerTinted"
          icon="pulse"
          label={t('results.showEmergencyRooms')}
          onPress={() => updateFilters({ emergency: true })}
        />
      )}
      {!!results.data?.unlistedHoursCount && (
        <Button
          isCompact
          variant="outline"
          label={t('results.ignoreHours')}
          onPress={() => updateFilters(NO_HOURS_CONDITIONS)}
        />
      )}
    </>
  );
}
