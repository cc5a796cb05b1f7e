import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker, type Region } from 'react-native-maps';
import { useAppColorScheme, usePalette } from '../../lib/theme';
import type { FacilityMapProps, MapRegion } from '../map';

const ANIMATION_DURATION_MS = 260;
// Apple Maps centres a marker by default; Google Maps anchors its bottom edge.
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const CIRCLE_FILL_ALPHA = '0F';

function toNativeRegion({ lat, lng, latSpan, lngSpan }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

function toMapRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): MapRegion {
  return { lat: latitude, lng: longitude, latSpan: latitudeDelta, lngSpan: longitudeDelta };
}

function PlatformMap(props: FacilityMapProps & { colorScheme: 'light' | 'dark' }) {
  const { targetRegion, searchCircle } = props;
  const circleColor = usePalette().tones.brand.strong;
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => toNativeRegion(targetRegion));
  const [isReady, setIsReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  // Android drops a camera move before the map is ready, and throws if the map has no size.
  const canMove = isReady && hasSize;

  useEffect(() => {
    if (canMove)
      mapRef.current?.animateToRegion(toNativeRegion(targetRegion), ANIMATION_DURATION_MS);
  }, [canMove, targetRegion]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={props.colorScheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent: { layout } }) => setHasSize(layout.width > 0 && layout.height > 0)}
      onMapReady={() => {
        setIsReady(true);
        props.onReady();
      }}
      onRegionChangeComplete={(region) => props.onRegionChange(toMapRegion(region))}
      onPress={({ nativeEvent }) => {
        // A marker's press event bubbles up to the map.
        if (nativeEvent.action !== 'marker-press') props.onBackgroundPress();
      }}
    >
      <Circle
        center={{ latitude: searchCircle.lat, longitude: searchCircle.lng }}
        radius={searchCircle.radiusM}
        strokeColor={circleColor}
        fillColor={circleColor + CIRCLE_FILL_ALPHA}
      />
      {props.markers.map((marker) => (
        <Marker
          key={marker.key}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          anchor={CENTER_ANCHOR}
          zIndex={marker.zIndex}
          accessible
          accessibilityRole={marker.onPress ? 'button' : 'image'}
          accessibilityLabel={marker.label}
          onPress={marker.onPress}
        >
          {marker.content}
        </Marker>
      ))}
    </MapView>
  );
}

/** Android reads `userInterfaceStyle` only on creation, so a new colour scheme remounts the map. */
function ThemedMap(props: FacilityMapProps) {
  const colorScheme = useAppColorScheme();
  return <PlatformMap key={colorScheme} colorScheme={colorScheme} {...props} />;
}

// Google Maps crashes the process when it is mounted without an API key.
const isMapAvailable =
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

export const NativeFacilityMap = isMapAvailable ? ThemedMap : null;
