import type { Coordinates } from '@dutyline/core';
import type { MapRegion } from '../../adapters/types';

const MIN_SPAN_DEGREES = 0.02;
const PADDING_FACTOR = 1.4;
const CONTIGUOUS_STATES: MapRegion = { latitude: 39, longitude: -96, latitudeDelta: 30, longitudeDelta: 62 };

export function getRegionAround(points: Coordinates[]): MapRegion {
  if (points.length === 0) return CONTIGUOUS_STATES;
  const measureAxis = (values: number[]): [center: number, span: number] => {
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return [(min + max) / 2, Math.max(MIN_SPAN_DEGREES, (max - min) * PADDING_FACTOR)];
  };
  const [latitude, latitudeDelta] = measureAxis(points.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = measureAxis(points.map(({ lon }) => lon));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}
