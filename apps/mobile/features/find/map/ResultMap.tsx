import type { FacilityResult } from '@salpim/contract/facilities';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { i18next } from '../../../lib/i18n';
import { showToast } from '../../../store/toast';
import { useFindStore } from '../find-store';
import type { ResultViewProps } from '../ResultSummary';
import { ClusterSheet } from './ClusterSheet';
import { GuardedMap } from './GuardedMap';
import { MapOverlay } from './MapOverlay';
import { getZoom, getZoomRegion, isInsideRegion, type MapSize } from './regions';
import { useMapCamera } from './use-map-camera';
import { useMarkers } from './use-markers';

// A map fits a region only approximately, and must not come to rest below the expansion zoom.
const EXPANSION_ZOOM_MARGIN = 0.5;
const SELECTION_OFFSET_RATIO = 0.2;

function fallBackToList(): void {
  useFindStore.setState({ view: 'list' });
  showToast(i18next.t('find:map.failed'));
}

export function ResultMap(props: ResultViewProps) {
  const { results } = props;
  const { center } = results.search;
  const camera = useMapCamera(results);
  const [size, setSize] = useState<MapSize>(useWindowDimensions());
  const [selectedId, setSelectedId] = useState<string>();
  const [clusterSheet, setClusterSheet] = useState({
    isOpen: false,
    places: [] as FacilityResult[],
  });
  const selectedPlace = results.data?.items.find((place) => place.id === selectedId);
  const deselectPlace = () => setSelectedId(undefined);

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
      deselectPlace();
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
        searchCircle={{ lat: center.lat, lng: center.lng, radiusM: results.coveredRadiusM }}
        markers={markers}
        onRegionChange={(region) => {
          camera.handleRegionChange(region);
          if (selectedPlace && !isInsideRegion(selectedPlace, region)) deselectPlace();
        }}
        onBackgroundPress={deselectPlace}
        onFailure={fallBackToList}
      />
      <MapOverlay
        {...props}
        selectedPlace={selectedPlace}
        hasMoved={camera.hasMoved}
        onDeselect={deselectPlace}
        onSearchHere={camera.searchVisibleRegion}
      />
      <ClusterSheet
        {...clusterSheet}
        rowContext={results.rowContext}
        onClose={() => setClusterSheet({ ...clusterSheet, isOpen: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
