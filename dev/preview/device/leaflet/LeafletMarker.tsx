import type { Coordinates } from '@salpim/domain/facility';
import { divIcon, marker as createMarker, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

// Leaflet adds a marker's vertical pixel position to its z-index.
const Z_INDEX_STEP = 10_000;

interface LeafletMarkerProps extends Coordinates {
  map: LeafletMap;
  zIndex: number;
  label?: string;
  onPress?: () => void;
  content: ReactNode;
}

export function LeafletMarker({
  map,
  lat,
  lng,
  zIndex,
  label,
  onPress,
  content,
}: LeafletMarkerProps) {
  const [container] = useState(() => document.createElement('div'));
  const handlePress = useEffectEvent(() => onPress?.());
  const isInteractive = onPress !== undefined;

  useEffect(() => {
    const marker = createMarker([lat, lng], {
      icon: divIcon({ html: container, className: 'salpim-map-marker', iconSize: undefined }),
      interactive: isInteractive,
      keyboard: isInteractive,
      autoPanOnFocus: false,
      zIndexOffset: zIndex * Z_INDEX_STEP,
    })
      .on('click keypress', () => handlePress())
      .addTo(map);
    if (label) {
      marker.getElement()?.setAttribute('aria-label', label);
      marker.getElement()?.setAttribute('role', isInteractive ? 'button' : 'img');
    }
    return () => void marker.remove();
  }, [map, lat, lng, zIndex, label, isInteractive, container]);

  return createPortal(content, container);
}
