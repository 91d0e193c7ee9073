import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import type { MapPin, MapProps } from '../../adapters/types';
import { COLOR } from '../../constants/theme';
import { PinLabel } from '../map/PinLabel';

/** Android draws a marker from a snapshot of its view, and keeps taking snapshots until it is told to stop. */
const SNAPSHOT_DURATION_MS = 500;

function PinMarker({ pin }: { pin: MapPin }): ReactNode {
  const [tracksViewChanges, setTracksViewChanges] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), SNAPSHOT_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: pin.lat, longitude: pin.lon }}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={tracksViewChanges}
      accessibilityLabel={pin.description}
      onPress={pin.onPress}
    >
      <PinLabel pin={pin} />
    </Marker>
  );
}

function PlatformMap({ focusRegion, pins, lines = [], onRegionChange }: MapProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = focusRegion;
  useEffect(
    () => mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta }),
    [latitude, longitude, latitudeDelta, longitudeDelta],
  );

  return (
    <MapView
      ref={mapRef}
      initialRegion={focusRegion}
      userInterfaceStyle="dark"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(region) => onRegionChange?.(region)}
      style={StyleSheet.absoluteFill}
    >
      {lines.map((line, index) => (
        <Polyline
          key={index}
          coordinates={line.map(({ lat, lon }) => ({ latitude: lat, longitude: lon }))}
          strokeColor={COLOR.accent}
          strokeWidth={4}
        />
      ))}
      {pins.map((pin) => (
        <PinMarker key={`${pin.id} ${pin.label} ${pin.color}`} pin={pin} />
      ))}
    </MapView>
  );
}

// Google's map view crashes the app when the build has no API key.
export const NativeMap =
  Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapKey ? null : PlatformMap;
