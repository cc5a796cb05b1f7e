import { Component, useEffect, useState, type ReactNode } from 'react';
import { getDevice } from '../../../device/device';
import type { FacilityMapProps } from '../../../device/map';

const LOAD_TIMEOUT_MS = 15_000;

interface MapErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

class MapErrorBoundary extends Component<MapErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch() {
    this.props.onError();
  }

  override render() {
    return this.state.hasError ? null : this.props.children;
  }
}

interface GuardedMapProps extends Omit<FacilityMapProps, 'onReady'> {
  /** Called when the map throws or never becomes ready, as without Google Play services. */
  onFailure: () => void;
}

export function GuardedMap({ onFailure, ...props }: GuardedMapProps) {
  const { FacilityMap } = getDevice();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(onFailure, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady, onFailure]);

  return (
    <MapErrorBoundary onError={onFailure}>
      {FacilityMap && <FacilityMap {...props} onReady={() => setIsReady(true)} />}
    </MapErrorBoundary>
  );
}
