import { DUTY_STATUSES, type DutyEvent, type EventStatus } from '../schemas';
import { HOUR_MS } from '../time';
import { splitTrailerNumbers } from './assets';

/** The events that say which truck and trailers a driver has. */
export const ASSIGNMENT_STATUSES: EventStatus[] = [...DUTY_STATUSES, 'EQUIPMENT_CHANGE', 'LOGIN', 'LOGOUT'];

/** The events that show a driver with their equipment. A resting driver can be at home with it still selected. */
export const EQUIPMENT_USE_STATUSES: EventStatus[] = ['D', 'ON', 'PC', 'YM', 'EQUIPMENT_CHANGE'];

/** A larger gain of the odometer comes from a replaced unit. */
const MAX_AVERAGE_MPH = 90;

/** What the logs say about one trailer number. */
export interface TrailerUse {
  trailerNumber: string;
  driverId: string;
  /** The time of the last event that was applied. */
  lastEventAt: string;
  droppedAt: string | null;
  /** The truck that pulls it, and that truck's last known odometer. */
  vehicleId: string | null;
  truckOdometer: number | null;
  truckOdometerAt: string;
  towedMiles: number;
}

function addTowedMiles(use: TrailerUse, { vehicleId, odometer, startAt }: DutyEvent): TrailerUse {
  const isSameHookup = use.droppedAt === null && use.vehicleId === vehicleId;
  if (isSameHookup && odometer === null) return use;
  const miles = isSameHookup && odometer !== null && use.truckOdometer !== null ? odometer - use.truckOdometer : 0;
  const maxMiles = ((Date.parse(startAt) - Date.parse(use.truckOdometerAt)) / HOUR_MS) * MAX_AVERAGE_MPH;
  const towedMiles = use.towedMiles + (miles > 0 && miles <= maxMiles ? miles : 0);
  return { ...use, vehicleId, truckOdometer: odometer, truckOdometerAt: startAt, towedMiles };
}

/** Returns `use` after one of `driverId`'s events. An event that is older than `use` changes nothing. */
export function advanceTrailerUse(
  use: TrailerUse | undefined,
  trailerNumber: string,
  driverId: string,
  event: DutyEvent,
): TrailerUse | undefined {
  const { status, startAt, vehicleId, odometer } = event;
  if (use && startAt < use.lastEventAt) return use;
  const hasTrailer = status !== 'LOGOUT' && splitTrailerNumbers(event.trailerNumbers).includes(trailerNumber);
  const wasHolder = use?.driverId === driverId && use.droppedAt === null;
  if (!wasHolder && !(hasTrailer && EQUIPMENT_USE_STATUSES.includes(status))) return use;
  const distance = use
    ? addTowedMiles(use, event)
    : { vehicleId, truckOdometer: odometer, truckOdometerAt: startAt, towedMiles: 0 };
  return { ...distance, trailerNumber, driverId, lastEventAt: startAt, droppedAt: hasTrailer ? null : startAt };
}
