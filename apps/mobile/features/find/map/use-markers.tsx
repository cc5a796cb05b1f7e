import type { FacilityResult } from '@salpim/contract/facilities';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMarker } from '../../../device/map';
import { getFacilityAppearance } from '../../facilities/format';
import type { FindResults } from '../queries';
import { createClusterIndex, getClusterZoom, type Cluster } from './clusters';
import { ClusterMarker, PlaceMarker, PositionMarker } from './MapMarkers';

const Z_INDEX = { position: 0, place: 1, selected: 2 };

interface MarkerOptions {
  zoom: number;
  selectedId: string | undefined;
  onPlacePress: (place: FacilityResult) => void;
  onClusterPress: (cluster: Cluster<FacilityResult>) => void;
}

export function useMarkers({ data, search }: FindResults, options: MarkerOptions): MapMarker[] {
  const { t } = useTranslation('find');
  const items = data?.items;
  const zoom = getClusterZoom(options.zoom);
  const index = useMemo(() => createClusterIndex(items ?? []), [items]);
  const clusters = useMemo(() => index.listClusters(zoom), [index, zoom]);

  const createPlaceMarker = (place: FacilityResult): MapMarker => {
    const isSelected = place.id === options.selectedId;
    return {
      key: `place:${place.id}:${isSelected}`,
      lat: place.lat,
      lng: place.lng,
      label: place.name,
      zIndex: isSelected ? Z_INDEX.selected : Z_INDEX.place,
      content: <PlaceMarker {...getFacilityAppearance(place)} isSelected={isSelected} />,
      onPress: () => options.onPlacePress(place),
    };
  };

  const createClusterMarker = (cluster: Cluster<FacilityResult>): MapMarker => {
    const { lat, lng } = cluster;
    const placeCount = cluster.items.length;
    return {
      key: `cluster:${lat}:${lng}:${placeCount}`,
      lat,
      lng,
      label: t('map.cluster', { placeCount }),
      zIndex: Z_INDEX.place,
      content: <ClusterMarker count={placeCount} />,
      onPress: () => options.onClusterPress(cluster),
    };
  };

  const markers = clusters.flatMap((cluster) =>
    cluster.items.length > 1 ? createClusterMarker(cluster) : cluster.items.map(createPlaceMarker),
  );
  const { source, lat, lng } = search.center;
  if (source === 'device') {
    const content = <PositionMarker />;
    markers.push({
      key: 'position',
      lat,
      lng,
      label: t('map.position'),
      zIndex: Z_INDEX.position,
      content,
    });
  }
  return markers;
}
