import type { FacilityResult } from '@salpim/contract/facilities';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Layout';
import { RADII, SPACING } from '../../../lib/tokens';
import { useLocationProblem } from '../location';
import { LocationPrompt } from '../LocationPrompt';
import { NoResults } from '../NoResults';
import { ResultNotes } from '../ResultNotes';
import { ResultSummary, type ResultViewProps } from '../ResultSummary';
import { PlaceCard } from './PlaceCard';

/** Scrolls when large text makes the cards taller than the map. */
function BottomCards({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.bottom}
      contentContainerStyle={styles.cards}
    >
      {children}
    </ScrollView>
  );
}

interface MapOverlayProps extends ResultViewProps {
  selectedPlace: FacilityResult | undefined;
  hasMoved: boolean;
  onDeselect: () => void;
  onSearchHere: () => void;
}

export function MapOverlay({
  selectedPlace,
  hasMoved,
  onDeselect,
  onSearchHere,
  ...props
}: MapOverlayProps) {
  const { t } = useTranslation('find');
  const locationProblem = useLocationProblem();
  const { results } = props;

  if (selectedPlace) {
    return (
      <BottomCards>
        <PlaceCard place={selectedPlace} filters={results.search.filters} onClose={onDeselect} />
      </BottomCards>
    );
  }
  return (
    <>
      <Column gap="sm" style={styles.top}>
        <ResultSummary {...props} />
        <ResultNotes results={results} />
        {hasMoved && (
          <Button
            isCompact
            icon="refresh"
            label={t('map.searchHere')}
            onPress={onSearchHere}
            style={styles.searchButton}
          />
        )}
      </Column>
      <BottomCards>
        {locationProblem && (
          <LocationPrompt problem={locationProblem} onEnterArea={props.onEnterArea} />
        )}
        {results.data?.items.length === 0 && <NoResults {...props} />}
      </BottomCards>
    </>
  );
}

const styles = StyleSheet.create({
  top: { padding: SPACING.sm, paddingHorizontal: SPACING.md, pointerEvents: 'box-none' },
  searchButton: { alignSelf: 'center', borderRadius: RADII.pill },
  // The bottom margin leaves the map's attribution and the raised tab button uncovered.
  bottom: { flexGrow: 0, marginTop: 'auto', marginHorizontal: SPACING.md, marginBottom: 32 },
  cards: { gap: SPACING.sm },
});
