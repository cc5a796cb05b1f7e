import { useMemo, useState } from 'react';
import type { MapRegion } from '../../../device/map';
import { useFindStore, type SearchCenter } from '../find-store';
import type { FindResults } from '../queries';
import { getCircleRegion, hasMovedFrom } from './regions';

const MIN_FITTED_RADIUS_M = 150;

/** Decides where the map looks: at the results, unless the user has moved it since they changed. */
export function useMapCamera({ search, coveredRadiusM }: FindResults) {
  const { center, radiusKm } = search;
  const [viewport, setViewport] = useState<{ region: MapRegion; center: SearchCenter }>();
  const [mapSearch, setMapSearch] = useState<{
    region: MapRegion;
    center: SearchCenter;
    radiusKm: number;
  }>();
  const [moveRequest, setMoveRequest] = useState<{ region: MapRegion; from: MapRegion }>();

  const fittedRegion = useMemo(
    () => getCircleRegion(center, Math.max(coveredRadiusM, MIN_FITTED_RADIUS_M)),
    [center, coveredRadiusM],
  );
  // "Search this area" leaves the map where the user put it.
  const isMapSearch = mapSearch?.center === center && mapSearch.radiusKm === radiusKm;
  const searchRegion = isMapSearch ? mapSearch.region : fittedRegion;
  const visibleRegion = viewport?.region ?? searchRegion;

  return {
    targetRegion: moveRequest?.from === searchRegion ? moveRequest.region : searchRegion,
    visibleRegion,
    // A viewport reported for an earlier centre means that the map is still on its way.
    hasMoved: viewport?.center === center && hasMovedFrom(viewport.region, center),
    handleRegionChange: (region: MapRegion) => setViewport({ region, center }),
    moveTo: (region: MapRegion) => setMoveRequest({ region, from: searchRegion }),
    searchVisibleRegion: () => {
      const mapCenter: SearchCenter = {
        source: 'map',
        lat: visibleRegion.lat,
        lng: visibleRegion.lng,
      };
      setMapSearch({ region: visibleRegion, center: mapCenter, radiusKm });
      useFindStore.setState({ center: mapCenter });
    },
  };
}
