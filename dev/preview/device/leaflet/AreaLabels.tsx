import { facilityEndpoints, type Area } from '@salpim/contract/facilities';
import type { BoundingBox } from '@salpim/domain/distance';
import type { MapRegion } from '@salpim/mobile/device/map';
import { callApi } from '@salpim/mobile/lib/api';
import { useLanguage } from '@salpim/mobile/lib/i18n';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Map as LeafletMap } from 'leaflet';
import { LeafletMarker } from './LeafletMarker';

const MIN_LABEL_SPACING_PX = { x: 110, y: 44 };

function toBoundingBox({ lat, lng, latSpan, lngSpan }: MapRegion): BoundingBox {
  return [lng - lngSpan / 2, lat - latSpan / 2, lng + lngSpan / 2, lat + latSpan / 2];
}

function dropOverlappingAreas(map: LeafletMap, areas: Area[]): Area[] {
  const keptAreas: Area[] = [];
  for (const area of areas) {
    const isClear = keptAreas.every((keptArea) => {
      const { x, y } = map.project(keptArea).subtract(map.project(area));
      return Math.abs(x) > MIN_LABEL_SPACING_PX.x || Math.abs(y) > MIN_LABEL_SPACING_PX.y;
    });
    if (isClear) keptAreas.push(area);
  }
  return keptAreas;
}

export function AreaLabels({ map, region }: { map: LeafletMap; region: MapRegion }) {
  const bbox = toBoundingBox(region);
  const { data } = useQuery({
    queryKey: ['preview-map-areas', bbox, useLanguage()],
    queryFn: () => callApi(facilityEndpoints.searchAreas, { query: { bbox } }),
    placeholderData: keepPreviousData,
  });

  return dropOverlappingAreas(map, data?.items ?? []).map(({ label, lat, lng }) => (
    <LeafletMarker
      key={`${lat}:${lng}`}
      map={map}
      lat={lat}
      lng={lng}
      zIndex={-1}
      content={<div className="salpim-map-label">{label}</div>}
    />
  ));
}
