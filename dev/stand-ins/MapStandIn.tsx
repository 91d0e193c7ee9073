import type { Coordinates } from '@dutyline/core';
import type { MapProps, MapRegion } from '@dutyline/mobile/src/adapters/types';
import { sendRequest } from '@dutyline/mobile/src/api/sendRequest';
import { IconButton } from '@dutyline/mobile/src/components/common';
import { PinLabel } from '@dutyline/mobile/src/components/map/PinLabel';
import { COLOR, TOUCH_TARGET } from '@dutyline/mobile/src/constants/theme';
import { useServices } from '@dutyline/mobile/src/hooks/useServices';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { devRoutes } from '../devRoutes';

const ZOOM_FACTOR = 2;
const PIN_BOX_WIDTH = 160;

/** Draws the same pins and routes as the phone's map, over state outlines. */
export function MapStandIn({ focusRegion, pins, lines = [], onRegionChange }: MapProps): ReactNode {
  const { httpClient } = useServices().adapters;
  const outlines =
    useQuery({
      queryKey: ['outlines'],
      queryFn: () => sendRequest(httpClient, devRoutes.getOutlines, {}),
      staleTime: Infinity,
    }).data?.lines ?? [];
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
  const [region, setRegion] = useState(focusRegion);
  const showRegion = (next: MapRegion): void => {
    setRegion(next);
    onRegionChange?.(next);
  };
  const showFocus = useEffectEvent(() => showRegion(focusRegion));
  useEffect(() => showFocus(), [focusRegion.latitude, focusRegion.longitude, focusRegion.longitudeDelta]);

  const aspect = Math.cos((region.latitude * Math.PI) / 180);
  const scale = Math.min(height / region.latitudeDelta, width / (region.longitudeDelta * aspect));
  const projectCoordinates = ({ lat, lon }: Coordinates): { left: number; top: number } => ({
    left: width / 2 + (lon - region.longitude) * aspect * scale,
    top: height / 2 - (lat - region.latitude) * scale,
  });
  const buildPath = (polylines: Coordinates[][]): string =>
    polylines
      .map(
        (line) =>
          `M${line
            .map(projectCoordinates)
            .map(({ left, top }) => `${left.toFixed(1)} ${top.toFixed(1)}`)
            .join('L')}`,
      )
      .join('');
  const zoomBy = (factor: number): void =>
    showRegion({
      ...region,
      latitudeDelta: region.latitudeDelta / factor,
      longitudeDelta: region.longitudeDelta / factor,
    });
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      setRegion((previous) => ({
        ...previous,
        latitude: previous.latitude + changeY / scale,
        longitude: previous.longitude - changeX / scale / aspect,
      })),
    )
    .onEnd(() => onRegionChange?.(region));

  return (
    <View style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <GestureDetector gesture={panGesture}>
        <View collapsable={false}>
          <Svg width={width} height={height}>
            <Path d={buildPath(outlines)} stroke={COLOR.stale} strokeOpacity={0.45} fill="none" />
            <Path d={buildPath(lines)} stroke={COLOR.accent} strokeWidth={4} strokeLinejoin="round" fill="none" />
          </Svg>
        </View>
      </GestureDetector>
      {pins.map((pin) => (
        <View key={pin.id} style={[styles.pinBox, projectCoordinates(pin)]}>
          <Pressable role="button" aria-label={pin.description} onPress={pin.onPress}>
            <PinLabel pin={pin} />
          </Pressable>
        </View>
      ))}
      <View style={styles.zoomButtons}>
        <IconButton icon="add" label="Zoom in" onPress={() => zoomBy(ZOOM_FACTOR)} />
        <IconButton icon="remove" label="Zoom out" onPress={() => zoomBy(1 / ZOOM_FACTOR)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pinBox: {
    position: 'absolute',
    width: PIN_BOX_WIDTH,
    marginLeft: -PIN_BOX_WIDTH / 2,
    marginTop: -TOUCH_TARGET / 2,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  zoomButtons: { position: 'absolute', right: 0 },
});
