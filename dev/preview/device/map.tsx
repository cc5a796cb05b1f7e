import 'leaflet/dist/leaflet.css';
import './leaflet/map.css';
import type { FacilityMapProps } from '@salpim/mobile/device/map';
import { usePalette } from '@salpim/mobile/lib/theme';
import type { Map as LeafletMap } from 'leaflet';
import { useCallback, useState, type CSSProperties } from 'react';
import { createMap } from './leaflet/create-map';
import { MapContent } from './leaflet/MapContent';

export function BrowserFacilityMap(props: FacilityMapProps) {
  const palette = usePalette();
  const [map, setMap] = useState<LeafletMap>();

  const attachMap = useCallback((container: HTMLDivElement) => {
    let attachedMap: LeafletMap | undefined;
    const observer = new ResizeObserver(() => {
      if (container.clientWidth === 0 || container.clientHeight === 0) return;
      attachedMap ??= createMap(container);
      setMap(attachedMap.invalidateSize());
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      attachedMap?.remove();
    };
  }, []);

  const colors = {
    '--map-ground': palette.fill,
    '--map-grid': palette.border,
    '--map-text': palette.textSubtle,
  } as CSSProperties;

  return (
    <>
      <div ref={attachMap} className="salpim-map" style={colors} />
      {map && <MapContent map={map} {...props} />}
    </>
  );
}
