import {
  getGridRow,
  joinDetails,
  MINUTE_MS,
  MOTION_THRESHOLD_MPH,
  type Formatter,
  type GridRow,
  type VehicleLocation,
} from '@dutyline/core';
import type { TFunction } from 'i18next';
import { COLOR, STATUS_COLOR } from '../../constants/theme';

const STALE_AFTER_MS = 10 * MINUTE_MS;

export const MAP_FILTERS = ['all', 'driving', 'onDuty', 'resting', 'noDriver'] as const;
export type MapFilter = (typeof MAP_FILTERS)[number];

const FILTER_BY_GRID_ROW: Record<GridRow, MapFilter> = { D: 'driving', ON: 'onDuty', OFF: 'resting', SB: 'resting' };

export function matchesFilter({ status }: VehicleLocation, filter: MapFilter): boolean {
  return filter === 'all' || filter === (status ? FILTER_BY_GRID_ROW[getGridRow(status)] : 'noDriver');
}

function isStale({ position }: VehicleLocation, nowMs: number): boolean {
  return !position || nowMs - Date.parse(position.at) > STALE_AFTER_MS;
}

export function getPinColor(location: VehicleLocation, nowMs: number): string {
  if (isStale(location, nowMs)) return COLOR.stale;
  return location.status ? STATUS_COLOR[location.status] : COLOR.accent;
}

/** A vehicle that was last seen stopped is parked, however long ago; one that was moving has lost its signal. */
export function describeMotion(t: TFunction, formatter: Formatter, location: VehicleLocation, nowMs: number): string {
  const { position, stoppedAt } = location;
  if (!position) return t('map.noPosition');

  const parkedText = stoppedAt
    ? t('map.parkedFor', { duration: formatter.formatDuration(Math.max(0, nowMs - Date.parse(stoppedAt))) })
    : t('map.parked');
  const movingText = isStale(location, nowMs)
    ? t('map.noSignal')
    : t('format.mph', { value: Math.round(position.speedMph) });
  return joinDetails(
    position.speedMph < MOTION_THRESHOLD_MPH ? parkedText : movingText,
    t('map.updated', { age: formatter.formatAge(position.at, nowMs) }),
  );
}
