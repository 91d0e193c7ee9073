import { DAY_MS, HOUR_MS, MINUTE_MS, type StatusInterval } from '@dutyline/core';
import type { DriverProfile } from './drivers';

export const CRUISE_SPEED_MPH = 57;
const DAYS_OFF = [3, 4];

type Activity = [status: StatusInterval['status'], minutes: number, note?: string];

const REGULAR_SHIFT: Activity[] = [
  ['ON', 30, 'Pre-trip'],
  ['D', 245],
  ['OFF', 40, 'Meal'],
  ['D', 125],
  ['ON', 70, 'Unloading'],
  ['D', 130],
  ['ON', 15, 'Post-trip'],
  ['OFF', 75],
  ['SB', 490],
  ['OFF', 220],
];

const SPECIAL_STATUS_SHIFT: Activity[] = [
  ['ON', 20, 'Pre-trip'],
  ['YM', 25, 'Moving a trailer'],
  ['ON', 45, 'Loading'],
  ['D', 285],
  ['ON', 20, 'Fuel'],
  ['OFF', 30, 'Break'],
  ['D', 190],
  ['ON', 15, 'Post-trip'],
  ['PC', 35, 'To safe parking'],
  ['SB', 540],
  ['OFF', 235],
];

export interface ScheduleEntry extends StatusInterval {
  note: string;
  startOdometer: number;
}

export function getOdometerAt(entry: ScheduleEntry, atMs: number): number {
  return entry.startOdometer + (entry.status === 'D' ? ((atMs - entry.startMs) / HOUR_MS) * CRUISE_SPEED_MPH : 0);
}

function getShift(daysAgo: number): Activity[] {
  if (DAYS_OFF.includes(daysAgo % 7)) return [];
  return daysAgo % 4 === 1 ? SPECIAL_STATUS_SHIFT : REGULAR_SHIFT;
}

/** Builds `dayCount` days of shifts that end at `nowMs` with the profile's odometer. */
export function buildSchedule(profile: DriverProfile, nowMs: number, dayCount = 14): ScheduleEntry[] {
  const currentShiftStartMs =
    Math.floor((nowMs - profile.shiftElapsedHours * HOUR_MS) / (5 * MINUTE_MS)) * 5 * MINUTE_MS;
  const entries: ScheduleEntry[] = [];
  let startOdometer = 0;
  for (let daysAgo = dayCount; daysAgo >= 0; daysAgo -= 1) {
    let startMs = currentShiftStartMs - daysAgo * DAY_MS;
    for (const [status, minutes, note = ''] of getShift(daysAgo)) {
      if (startMs >= nowMs) break;
      const entry = { status, note, startOdometer, startMs, endMs: Math.min(nowMs, startMs + minutes * MINUTE_MS) };
      entries.push(entry);
      startOdometer = getOdometerAt(entry, entry.endMs);
      startMs = entry.endMs;
    }
  }
  return entries.map((entry) => ({ ...entry, startOdometer: entry.startOdometer + profile.odometer - startOdometer }));
}
