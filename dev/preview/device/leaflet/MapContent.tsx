import type { FacilityMapProps } from '@salpim/mobile/device/map';
import { usePalette } from '@salpim/mobile/lib/theme';
import { circle, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { AreaLabels } from './AreaLabels';
import { fitRegion, getVisibleRegion, TILE_URL } from './create-map';
import { LeafletMarker } from './LeafletMarker';

export function MapContent({ map, ...props }: FacilityMapProps & { map: LeafletMap }) {
  const { targetRegion } = props;
  const { lat, lng, radiusM } = props.searchCircle;
  const color = usePalette().tones.brand.strong;
  const [region, setRegion] = useState(targetRegion);

  const handleClick = useEffectEvent(props.onBackgroundPress);
  const handleReady = useEffectEvent(props.onReady);
  const handleMoveEnd = useEffectEvent(() => {
    const visibleRegion = getVisibleRegion(map);
    setRegion(visibleRegion);
    props.onRegionChange(visibleRegion);
  });

  useEffect(() => {
    const handlers = { click: () => handleClick(), moveend: () => handleMoveEnd() };
    map.on(handlers);
    handleReady();
    return () => void map.off(handlers);
  }, [map]);

  useEffect(() => fitRegion(map, targetRegion), [map, targetRegion]);

  useEffect(() => {
    const style = { color, weight: 1.5, opacity: 0.6, fillOpacity: 0.05, interactive: false };
    const layer = circle([lat, lng], { radius: radiusM, ...style }).addTo(map);
    return () => void layer.remove();
  }, [map, lat, lng, radiusM, color]);

  return (
    <>
      {!TILE_URL && <AreaLabels map={map} region={region} />}
      {props.markers.map(({ key, ...marker }) => (
        <LeafletMarker key={key} map={map} {...marker} />
      ))}
    </>
  );
}
