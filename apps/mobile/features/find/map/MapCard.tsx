import type { FacilityResult } from '@salpim/contract/facilities';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { SHADOWS, SPACING } from '../../../lib/tokens';
import { FacilityActions } from '../../facilities/FacilityActions';
import { FacilityRow } from '../../facilities/FacilityRow';
import { useLocationProblem } from '../location';
import { LocationPrompt } from '../LocationPrompt';
import { NoResults } from '../NoResults';
import type { ResultViewProps } from '../ResultSummary';

interface MapCardProps extends ResultViewProps {
  selectedPlace: FacilityResult | undefined;
}

/** What floats over the bottom of the map: the chosen place, or else what to do next. */
export function MapCard({ selectedPlace, ...props }: MapCardProps) {
  const locationProblem = useLocationProblem();
  const { data, search, rowContext } = props.results;
  if (selectedPlace) {
    const phone = (search.filters.emergency && selectedPlace.emergencyPhone) || selectedPlace.phone;
    return (
      <Card style={styles.placeCard}>
        <FacilityRow facility={selectedPlace} distanceM={selectedPlace.distanceM} {...rowContext} />
        <FacilityActions facility={{ ...selectedPlace, phone }} isCompact />
      </Card>
    );
  }
  return (
    <>
      {data?.items.length === 0 && <NoResults {...props} />}
      {locationProblem && (
        <LocationPrompt problem={locationProblem} onEnterArea={props.onEnterArea} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placeCard: { gap: 0, padding: SPACING.md, paddingTop: 0, boxShadow: SHADOWS.floating },
});
