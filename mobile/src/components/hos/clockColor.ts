import { HOUR_MS } from '@dutyline/core';
import { COLOR } from '../../constants/theme';

/** Returns the warning colour in a clock's last hour, the error colour at 0, and `normalColor` otherwise. */
export function getClockColor(remainingMs: number, normalColor: string = COLOR.accent): string {
  if (remainingMs === 0) return COLOR.error;
  return remainingMs <= HOUR_MS ? COLOR.warning : normalColor;
}
