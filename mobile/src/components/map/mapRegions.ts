import type { Coordinates } from '@dutyline/core';
import type { MapRegion } from '../../adapters/types';

export const MIN_SPAN_DEGREES = 0.02;
const PADDING_FACTOR = 1.4;
/** A pin farther than this share of the span from the centre is at the edge, where its label is cut off. */
const VISIBLE_SHARE = 0.42;
const CONTIGUOUS_STATES: MapRegion = { latitude: 39, longitude: -96, latitudeDelta: 30, longitudeDelta: 62 };

export function getRegionAround(points: Coordinates[], minSpanDegrees = MIN_SPAN_DEGREES): MapRegion {
  if (points.length === 0) return CONTIGUOUS_STATES;
  const measureAxis = (values: number[]): [center: number, span: number] => {
    const min = Math.min(...values);
    const max = Math.max(...values);
    return [(min + max) / 2, Math.max(minSpanDegrees, (max - min) * PADDING_FACTOR)];
  };
  const [latitude, latitudeDelta] = measureAxis(points.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = measureAxis(points.map(({ lon }) => lon));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

export function containsPoints(region: MapRegion, points: Coordinates[]): boolean {
  return points.every(
    ({ lat, lon }) =>
      Math.abs(lat - region.latitude) <= region.latitudeDelta * VISIBLE_SHARE &&
      Math.abs(lon - region.longitude) <= region.longitudeDelta * VISIBLE_SHARE,
  );
}
