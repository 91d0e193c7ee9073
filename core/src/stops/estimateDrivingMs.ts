import { ASSUMED_SPEED_MPH } from '../duty-tracking';
import { HOUR_MS, roundUpToMinute } from '../time';

export function estimateDrivingMs(miles: number, speedMph = ASSUMED_SPEED_MPH): number {
  return roundUpToMinute((miles * HOUR_MS) / speedMph);
}
