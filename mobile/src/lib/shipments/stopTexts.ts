import { formatClock, joinDetails, MINUTE_MS, sumBy, type Stop } from '@dutyline/core';
import type { TFunction } from 'i18next';

export function describeStop({ site, town, activities }: Stop, t: TFunction): string {
  return joinDetails(site?.name, town, ...activities.map((activity) => t(`status.presets.${activity}`)));
}

export function formatMinutes(minuteCount: number): string {
  return formatClock(minuteCount * MINUTE_MS);
}

export function sumDetentionMinutes(stops: Stop[]): number {
  return sumBy(stops, ({ detentionMinutes }) => detentionMinutes);
}
