import { HOUR_MS } from '@salpim/domain/korea-time';
import { useQueries } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { StaleDataNotice } from '../../components/ui/QueryView';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { openFind } from '../find/open-find';
import { FacilityRow } from './FacilityRow';
import { getFacilityQuery } from './queries';
import { useSavedPlaces } from './saved-places';

export function SavedPlacesScreen() {
  const { t } = useTranslation('facilities');
  const { places } = useSavedPlaces();
  // Each response replaces its saved record.
  const queries = useQueries({
    queries: places.map(({ id }) => ({ ...getFacilityQuery(id), staleTime: HOUR_MS })),
  });
  const failedQuery = queries.find((query) => query.isError);

  return (
    <Screen
      title={t('saved.title')}
      onRefresh={() => Promise.all(queries.map((query) => query.refetch()))}
    >
      {failedQuery && <StaleDataNotice query={{ ...failedQuery, data: places }} />}
      {places.length > 0 ? (
        <RowGroup>
          {places.map((place) => (
            <FacilityRow key={place.id} facility={place} />
          ))}
        </RowGroup>
      ) : (
        <EmptyState
          icon="bookmark"
          title={t('saved.emptyTitle')}
          message={t('saved.emptyMessage')}
          action={{ label: t('saved.emptyAction'), onPress: openFind }}
        />
      )}
    </Screen>
  );
}
