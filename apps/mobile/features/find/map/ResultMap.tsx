import type { FacilityResult } from '@salpim/contract/facilities';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Layout';
import { i18next } from '../../../lib/i18n';
import { RADII, SPACING } from '../../../lib/tokens';
import { showToast } from '../../../store/toast';
import { useFindStore } from '../find-store';
import { ResultNotes } from '../ResultNotes';
import { ResultSummary, type ResultViewProps } from '../ResultSummary';
import { ClusterSheet } from './ClusterSheet';
import { GuardedMap } from './GuardedMap';
import { MapCard } from './MapCard';
import { getZoom, getZoomRegion, type MapSize } from './regions';
import { useMapCamera } from './use-map-camera';
import { useMarkers } from './use-markers';

// A map fits a region only approximately, and must not come to rest below the expansion zoom.
const EXPANSION_ZOOM_MARGIN = 0.5;
const SELECTION_OFFSET_RATIO = 0.15;

function fallBackToList(): void {
  useFindStore.setState({ view: 'list' });
  showToast(i18next.t('find:map.failed'));
}

export function ResultMap(props: ResultViewProps) {
  const { t } = useTranslation('find');
  const { results } = props;
  const { center, radiusKm } = results.search;
  const camera = useMapCamera(results);
  const [size, setSize] = useState<MapSize>(useWindowDimensions());
  const [selectedId, setSelectedId] = useState<string>();
  const [clusterSheet, setClusterSheet] = useState({
    isOpen: false,
    places: [] as FacilityResult[],
  });
  const selectedPlace = results.data?.items.find((place) => place.id === selectedId);

  const markers = useMarkers(results, {
    zoom: getZoom(camera.visibleRegion, size),
    selectedId,
    onPlacePress(place) {
      setSelectedId(place.id);
      // The place's card covers the lower half of a small map.
      const { visibleRegion } = camera;
      const clearLat = place.lat - visibleRegion.latSpan * SELECTION_OFFSET_RATIO;
      if (clearLat < visibleRegion.lat) camera.moveTo({ ...visibleRegion, lat: clearLat });
    },
    onClusterPress(cluster) {
      setSelectedId(undefined);
      if (cluster.expansionZoom === null) setClusterSheet({ isOpen: true, places: cluster.items });
      else
        camera.moveTo(getZoomRegion(cluster, cluster.expansionZoom + EXPANSION_ZOOM_MARGIN, size));
    },
  });

  return (
    <View
      style={styles.container}
      // A hidden screen reports a size of zero.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <GuardedMap
        targetRegion={camera.targetRegion}
        searchCircle={{ lat: center.lat, lng: center.lng, radiusM: radiusKm * 1000 }}
        markers={markers}
        onRegionChange={camera.handleRegionChange}
        onBackgroundPress={() => setSelectedId(undefined)}
        onFailure={fallBackToList}
      />
      <Column gap="sm" style={styles.topOverlay}>
        <ResultSummary {...props} />
        <ResultNotes results={results} />
        {camera.hasMoved && (
          <Button
            isCompact
            icon="refresh"
            label={t('map.searchHere')}
            onPress={camera.searchVisibleRegion}
            style={styles.searchButton}
          />
        )}
      </Column>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.bottomOverlay}
        contentContainerStyle={styles.cards}
      >
        <MapCard {...props} selectedPlace={selectedPlace} />
      </ScrollView>
      <ClusterSheet
        {...clusterSheet}
        rowContext={results.rowContext}
        onClose={() => setClusterSheet({ ...clusterSheet, isOpen: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'space-between', overflow: 'hidden' },
  topOverlay: { padding: SPACING.sm, paddingHorizontal: SPACING.md, pointerEvents: 'box-none' },
  searchButton: { alignSelf: 'center', borderRadius: RADII.pill },
  // The bottom margin leaves the map's attribution and the raised tab button uncovered.
  bottomOverlay: { flexGrow: 0, marginHorizontal: SPACING.md, marginBottom: 32 },
  cards: { gap: SPACING.sm },
});
