import {
  buildEldReport,
  createDutyEvent,
  getDateRangeInterval,
  getLogSettings,
  type Account,
  type DateRange,
  type EldReport,
  type EventCounters,
  type Fleet,
  type ReportRecords,
} from '@dutyline/core';
import { listStoredFaultEvents } from '../database/eventRows';
import type { SqlReader } from '../database/LocalDatabase';
import { readEventCounters } from '../duty-log/eventCounters';
import { readDriverLog } from '../duty-log/readDriverLog';
import type { DutyTracker } from '../duty-tracking/DutyTracker';
import { storedTrackerState } from '../duty-tracking/storedDutyState';
import { readVehicleDrives } from '../log-edits/unassignedDrives';
import type { AppClock } from '../time/AppClock';

export interface OwnReportRecords extends ReportRecords {
  counters: EventCounters;
}

type ReportDependencies = { clock: AppClock; dutyTracker: DutyTracker };

export async function readOwnReportRecords(
  reader: SqlReader,
  { user, company }: Account,
  fleet: Fleet,
  { firstDate, lastDate }: DateRange,
  nowMs: number,
): Promise<OwnReportRecords> {
  const { events } = await readDriverLog(
    reader,
    user.id,
    getDateRangeInterval(firstDate, lastDate, getLogSettings({ user, company })),
  );
  const ownEventIds = new Set(events.map(({ id }) => id));
  const vehicleIds = events.filter(({ recordState }) => recordState === 'active').map(({ vehicleId }) => vehicleId);
  const selectedVehicle = (await storedTrackerState.read(reader))?.duty.equipment.vehicle;
  return {
    events,
    vehicleEvents: (await listStoredFaultEvents(reader)).filter(({ id }) => !ownEventIds.has(id)),
    drives: await readVehicleDrives(reader, user.id, fleet, [...vehicleIds, selectedVehicle?.id ?? null], nowMs),
    counters: await readEventCounters(reader),
  };
}

/** Builds the report of the signed-in driver, with a reading of the present instant after the stored events. */
export function buildOwnReport(
  { clock, dutyTracker }: ReportDependencies,
  { user, company }: Account,
  range: DateRange,
  { counters, ...records }: OwnReportRecords,
): EldReport {
  const settings = getLogSettings({ user, company });
  const readings = dutyTracker
    .previewEvents({ type: 'readingRequested', driverId: user.id })
    .filter(({ draft }) => draft.status === 'ENGINE_READING')
    .map(({ draft, ...context }) => createDutyEvent(draft, { ...context, counters, timezone: settings }).event);
  return buildEldReport({
    ...records,
    ...range,
    events: [...records.events, ...readings],
    driver: user,
    company,
    settings,
    nowMs: clock.now(),
  });
}
