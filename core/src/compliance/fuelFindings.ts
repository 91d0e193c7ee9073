import { buildTimeline, filterStatusesInRange, isAutomaticDriving, type TimelineEvent } from '../duty-log';
import { formatEventTown } from '../geo';
import { isOffOrSleeper, type DutyEvent, type FuelReceipt } from '../schemas';
import {
  getDayInterval,
  getDayStartMs,
  getOverlapMs,
  HOUR_MS,
  toTimeRange,
  toTimestamp,
  type Calendar,
  type Interval,
} from '../time';
import { convertReceiptToDocument } from './convertReceiptToDocument';
import { listTruckEntries } from './truckFindings';
import type { FindingDraft } from './types';

/** A receipt has the pump's date, which can be three zones from the company's. */
const DATE_TOLERANCE_MS = 3 * HOUR_MS;

export interface FuelContext {
  /** The truck's events around the receipt's date, in order. */
  truckEvents: DutyEvent[];
  /** The driver who entered the receipt, or else the last one who had the truck. */
  driver: { id: string; lastSyncedAt: string | null; events: TimelineEvent[] };
  /** True when the truck's positions or logged locations come near the receipt's jurisdiction within a day of its date. */
  wasNearJurisdiction: boolean;
}

export function getReceiptInterval({ date }: FuelReceipt, calendar: Calendar): Interval {
  const { startMs, endMs } = getDayInterval(date, calendar);
  return { startMs: startMs - DATE_TOLERANCE_MS, endMs: endMs + DATE_TOLERANCE_MS };
}

/** Returns a finding for fuel on a day without duty, or in a state that the truck cannot have been in. */
export function findFuelMismatch(
  receipt: FuelReceipt,
  { truckEvents, driver, wasNearJurisdiction }: FuelContext,
  calendar: Calendar,
): FindingDraft | undefined {
  const interval = getReceiptInterval(receipt, calendar);
  const range = toTimeRange(interval);
  const driverStatuses = filterStatusesInRange(buildTimeline(driver.events), range);
  const truckEntries = listTruckEntries(truckEvents).filter((entry) => getOverlapMs(entry, interval) > 0);
  const lastEvent = truckEvents.findLast(({ startAt, lat }) => startAt <= range.endAt && lat !== null);
  if (driverStatuses.length === 0 || (driver.lastSyncedAt ?? '') < range.endAt) return undefined;

  const identifiedEntries = truckEntries.filter(({ event }) => event.driverId !== null);
  const wasOffDuty = [...driverStatuses, ...identifiedEntries].every(({ status }) => isOffOrSleeper(status));
  // Driving that was logged by hand has no hourly locations.
  const isRouteKnown =
    lastEvent !== undefined &&
    truckEntries.every(({ event }) => event.status !== 'D' || (isAutomaticDriving(event) && event.lat !== null));
  if (!wasOffDuty && (wasNearJurisdiction || !isRouteKnown)) return undefined;
  return {
    key: receipt.id,
    driverId: driver.id,
    vehicleId: receipt.vehicleId,
    date: receipt.date,
    at: toTimestamp(getDayStartMs(receipt.date, calendar)),
    evidence: {
      kind: 'document_mismatch',
      reason: wasOffDuty ? 'offDuty' : 'elsewhere',
      document: convertReceiptToDocument(receipt, driver.id),
      loggedLocation: lastEvent ? formatEventTown(lastEvent) : '',
    },
  };
}
