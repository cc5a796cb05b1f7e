import type { Coordinates } from '@salpim/domain/facility';
import type { ReactElement } from 'react';

/** A centre and the spans around it, in degrees. */
export interface MapRegion extends Coordinates {
  latSpan: number;
  lngSpan: number;
}

export interface MapMarker extends Coordinates {
  /** Must change whenever `content` does: Android draws a marker into a bitmap once. */
  key: string;
  label: string;
  /** Centred on the coordinates. */
  content: ReactElement;
  zIndex: number;
  onPress?: () => void;
}

export interface FacilityMapProps {
  /** The map moves to fit this region each time a new object is passed. */
  targetRegion: MapRegion;
  searchCircle: Coordinates & { radiusM: number };
  markers: MapMarker[];
  /** Called when the map comes to rest, whether the user or `targetRegion` moved it. */
  onRegionChange: (region: MapRegion) => void;
  onBackgroundPress: () => void;
  onReady: () => void;
}
