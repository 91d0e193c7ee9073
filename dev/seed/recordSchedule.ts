import { HOUR_MS, toTimestamp, type EventDraft, type EventStatus } from '@dutyline/core';
import { getLanePosition } from '../simulators/lanes';
import type { DriverProfile } from './drivers';
import { getOdometerAt, type ScheduleEntry } from './schedule';
import type { SeedLog } from './SeedLog';

const LIFETIME_AVERAGE_MPH = 42;

/** Records the events that an ELD would record for `schedule`. */
export function recordSchedule(log: SeedLog, profile: DriverProfile, schedule: ScheduleEntry[]): void {
  let drivingPeriodId: string | null = null;
  let powerUpOdometer = 0;
  let shiftCount = 0;

  const recordAt = (
    entry: ScheduleEntry,
    atMs: number,
    status: EventStatus,
    fields: Partial<EventDraft> = {},
  ): void => {
    const odometer = getOdometerAt(entry, atMs);
    log.recordEvent({
      status,
      origin: 'auto',
      startAt: toTimestamp(atMs),
      drivingPeriodId,
      coordinates: getLanePosition(profile.lane, odometer),
      odometer,
      engineHours: odometer / LIFETIME_AVERAGE_MPH,
      accumulatedMiles: odometer - powerUpOdometer,
      elapsedEngineHours: (odometer - powerUpOdometer) / LIFETIME_AVERAGE_MPH,
      isVinFromEngine: true,
      trailerNumbers: profile.trailerNumbers,
      shippingDocument: `BOL ${log.context.vehicle?.unitNumber}-${720 + shiftCount}`,
      ...fields,
    });
  };

  for (const entry of schedule) {
    const { status, note, startMs, endMs } = entry;
    if (note === 'Pre-trip') {
      if (shiftCount === 0) recordAt(entry, startMs, 'LOGIN');
      shiftCount += 1;
      powerUpOdometer = entry.startOdometer;
      recordAt(entry, startMs, 'POWER_UP');
    }
    if (status === 'D') {
      drivingPeriodId = crypto.randomUUID();
      recordAt(entry, startMs, 'D');
      for (let atMs = startMs + HOUR_MS; atMs < endMs; atMs += HOUR_MS) recordAt(entry, atMs, 'INTERMEDIATE');
    } else {
      recordAt(entry, startMs, status, { origin: 'driver', note });
      drivingPeriodId = null;
    }
    if (status === 'SB') recordAt(entry, startMs, 'SHUT_DOWN');
  }
}
