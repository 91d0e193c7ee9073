import {
  DAY_MS,
  formatClock,
  getStopActivity,
  HOUR_MS,
  isActiveStatusEvent,
  MINUTE_MS,
  type Asset,
  type DutyEvent,
} from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import { notifyManagers, notifyUserById } from '../../notifications/notifyUsers';
import { readStops } from './readStops';
import { listAllSites } from './sites';

/** The longest free time, and as much again. An older stop gets no alert. */
const MAX_STOP_AGE_MS = 2 * DAY_MS;

/** Alerts the office and the driver once when the truck's present stop passes its free time. Returns when to check again. */
export async function announceDetention(
  database: Database,
  companyId: string,
  truck: Asset,
  truckEvents: DutyEvent[],
  nowMs: number,
): Promise<number> {
  const statuses = truckEvents.filter(isActiveStatusEvent);
  const lastDriveIndex = statuses.findLastIndex(({ status }) => status === 'D' || status === 'PC');
  const stopStatuses = statuses.slice(lastDriveIndex + 1);
  const lastEvent = truckEvents.findLast(({ driverId, recordState }) => driverId !== null && recordState === 'active');
  if (stopStatuses.length === 0 || !lastEvent) return Infinity;
  const sites = await listAllSites(database, companyId);
  if (sites.length === 0 && !stopStatuses.some(getStopActivity)) return Infinity;

  const present = { startMs: nowMs, endMs: nowMs };
  const stops = await readStops(database, truck.id, present, sites, nowMs, MAX_STOP_AGE_MS + HOUR_MS);
  const stop = stops.at(-1);
  if (!stop || stop.freeMinutes === null || stop.durationMinutes * MINUTE_MS > MAX_STOP_AGE_MS) return Infinity;
  const freeMinutesLeft = stop.freeMinutes + stop.restMinutes - stop.durationMinutes;
  if (stop.detentionMinutes === 0) return nowMs + (freeMinutesLeft + 1) * MINUTE_MS;

  const { driverId, shippingDocument } = lastEvent;
  const notice = {
    key: 'detention',
    values: { unitNumber: truck.unitNumber, freeTime: formatClock(stop.freeMinutes * MINUTE_MS) },
    deduplicationKey: `${truck.id}_detention_${stop.arrivedAt}`,
  } as const;
  await notifyManagers(database, companyId, {
    ...notice,
    subject: shippingDocument ? { kind: 'shipment', id: shippingDocument } : { kind: 'stop', id: truck.id },
  });
  await notifyUserById(database, companyId, driverId, { ...notice, subject: { kind: 'ownEquipment', id: truck.id } });
  return Infinity;
}
