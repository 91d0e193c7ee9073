import { setImmediate } from 'node:timers/promises';
import {
  blocksDriving,
  buildPlanningLog,
  compareText,
  compareTrueFirst,
  DAY_MS,
  estimateDeliveryMs,
  estimateDrivingMs,
  estimateRoadMiles,
  findStatusAt,
  formatTown,
  isRestStatus,
  MAX_TRIP_MILES,
  MINUTE_MS,
  PAGE_SIZE,
  PHONE_TIMEOUT_MS,
  planLoad,
  RefusalError,
  roundUpToMinute,
  toTimeRange,
  toTimestamp,
  type DispatchCandidate,
  type DutyStatus,
  type HosInput,
  type HosLog,
  type LoadRequest,
  type LoadTimes,
} from '@dutyline/core';
import { listDriversWithSettings, type DriverWithSettings } from '../../accounts/users/driverSettings';
import { mapInChunks } from '../../infrastructure/database/mapInChunks';
import { slicePage, type Page } from '../../infrastructure/database/pagination';
import type { UserRow } from '../../infrastructure/database/tables/accounts';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { listHosInputs } from '../../logbook/duty-log/hosEvents';
import { applyNewPositions } from '../../mileage/tracks/updateMileage';
import { listUnreviewedDefects } from '../../safety/dvirs/queries';
import { readDriverLocations, type DriverLocation } from '../locations/readDriverLocations';

/** Reading a large fleet's logs leaves time for fewer plans. */
const LARGE_FLEET_PAGE_SIZE = 20;
const MAX_PICKUP_LEAD_MS = 30 * DAY_MS;
/** A resting driver's phone can be off for the night. */
const MAX_RESTING_SYNC_AGE_MS = DAY_MS;

interface Estimate {
  driver: UserRow;
  status: DutyStatus | null;
  location: DriverLocation | undefined;
  /** Absent for a driver without a position. */
  trip?: { emptyMiles: number; load: LoadTimes; log: HosLog; deliveryMs: number };
}

/** What orders a driver. It has no log, because keeping a large fleet's logs makes garbage collection slow. */
interface SortKey {
  driverId: string;
  deliveryMs: number;
  emptyMiles: number;
}

function estimateCandidate(
  request: LoadRequest,
  input: HosInput,
  driver: UserRow,
  location: DriverLocation | undefined,
): Estimate {
  const estimate = { driver, location, status: findStatusAt(input.events, input.evaluatedAt)?.status ?? null };
  const typedMiles = request.typedEmptyMiles.find(({ driverId }) => driverId === driver.id)?.miles;
  const emptyMiles = typedMiles ?? (location?.coordinates && estimateRoadMiles(location.coordinates, request.pickup));
  if (emptyMiles === undefined || emptyMiles > MAX_TRIP_MILES) return estimate;

  const load = {
    emptyDrivingMs: estimateDrivingMs(emptyMiles),
    pickupMs: Date.parse(request.pickupAt),
    loadingMs: request.loadingMinutes * MINUTE_MS,
    loadedDrivingMs: estimateDrivingMs(request.loadedMiles),
  };
  const untilPickupMs = Math.max(load.emptyDrivingMs, load.pickupMs - Date.parse(input.evaluatedAt));
  const log = buildPlanningLog(input, untilPickupMs + load.loadingMs + load.loadedDrivingMs);
  return { ...estimate, trip: { emptyMiles, load, log, deliveryMs: estimateDeliveryMs(log, load) } };
}

function isDataStale({ driver: { lastSyncedAt }, status }: Estimate, nowMs: number): boolean {
  const maxAgeMs = status && !isRestStatus(status) ? PHONE_TIMEOUT_MS : MAX_RESTING_SYNC_AGE_MS;
  return lastSyncedAt === null || nowMs - Date.parse(lastSyncedAt) > maxAgeMs;
}

function planCandidate(
  estimate: Estimate,
  { deliverBy }: LoadRequest,
  hasUnsafeDefect: boolean,
  nowMs: number,
): DispatchCandidate {
  const { driver, status, location, trip } = estimate;
  const plan = trip && planLoad(trip.log, trip.load);
  const problems: DispatchCandidate['problems'] = [];
  if (!plan) problems.push(location?.coordinates ? 'too_far' : 'no_position');
  if (plan && plan.pickupArrivalMs > Math.max(nowMs, trip.load.pickupMs))
    problems.push(nowMs + trip.load.emptyDrivingMs > trip.load.pickupMs ? 'too_far' : 'needs_rest');
  if (plan && deliverBy && plan.deliveryMs > Date.parse(deliverBy)) problems.push('late_delivery');
  if (hasUnsafeDefect) problems.push('unsafe_defect');
  if (isDataStale(estimate, nowMs)) problems.push('stale_data');
  return {
    driverId: driver.id,
    vehicleId: location?.vehicleId ?? null,
    status,
    town: location?.coordinates ? formatTown(location.coordinates) : null,
    emptyMiles: trip?.emptyMiles ?? null,
    pickupArrivalAt: plan ? toTimestamp(plan.pickupArrivalMs) : null,
    deliveryAt: plan ? toTimestamp(plan.deliveryMs) : null,
    steps: plan?.steps.map((step) => ({ status: step.status, ...toTimeRange(step) })) ?? [],
    problems,
  };
}

/** A driver without a position is last. */
function getSortKey({ driver, trip }: Estimate): SortKey {
  if (!trip) return { driverId: driver.id, deliveryMs: Number.MAX_SAFE_INTEGER, emptyMiles: 0 };
  return { driverId: driver.id, deliveryMs: trip.deliveryMs, emptyMiles: trip.emptyMiles };
}

function compareSortKeys(left: SortKey, right: SortKey): number {
  return left.deliveryMs - right.deliveryMs || left.emptyMiles - right.emptyMiles;
}

function compareCandidates(left: DispatchCandidate, right: DispatchCandidate): number {
  if (!left.deliveryAt || !right.deliveryAt)
    return compareTrueFirst(left.deliveryAt !== null, right.deliveryAt !== null);
  return (
    compareText(left.deliveryAt, right.deliveryAt) ||
    left.problems.length - right.problems.length ||
    Number(left.emptyMiles) - Number(right.emptyMiles)
  );
}

/** An estimate from every driver's clocks divides them into pages. The planner then ranks the drivers of one page. */
export async function rankCandidates(
  { database, clock }: ServerDependencies,
  companyId: string,
  request: LoadRequest,
  offset: number,
): Promise<Page<DispatchCandidate>> {
  const nowMs = roundUpToMinute(clock.now());
  if (Math.abs(Date.parse(request.pickupAt) - nowMs) > MAX_PICKUP_LEAD_MS)
    throw new RefusalError('invalid_pickup_time', `pickupAt must be within 30 days, received ${request.pickupAt}`);
  await applyNewPositions(database, companyId);
  const drivers = (await listDriversWithSettings(database, { companyId })).filter(({ driver }) => driver.active);

  const estimateDrivers = async (chunk: DriverWithSettings[]): Promise<Estimate[]> => {
    const driverIds = chunk.map(({ driver }) => driver.id);
    const [inputs, locationByDriverId] = await Promise.all([
      listHosInputs(database, chunk, nowMs),
      readDriverLocations(database, companyId, driverIds),
    ]);
    const estimates: Estimate[] = [];
    for (const { driver, input } of inputs) {
      estimates.push(estimateCandidate(request, input, driver, locationByDriverId.get(driver.id)));
      await setImmediate();
    }
    return estimates;
  };

  const sortKeys = await mapInChunks(drivers, async (chunk) => (await estimateDrivers(chunk)).map(getSortKey));
  const pageSize = drivers.length <= PAGE_SIZE ? PAGE_SIZE : LARGE_FLEET_PAGE_SIZE;
  const { items, nextOffset } = slicePage(sortKeys.sort(compareSortKeys), offset, pageSize);
  const pageDriverIds = new Set(items.map(({ driverId }) => driverId));
  const pageDrivers = drivers.filter(({ driver }) => pageDriverIds.has(driver.id));
  const estimates = await estimateDrivers(pageDrivers);

  const unsafeDefects = (await listUnreviewedDefects(database, companyId)).filter(blocksDriving);
  const candidates: DispatchCandidate[] = [];
  for (const estimate of estimates) {
    const hasUnsafeDefect = unsafeDefects.some(({ vehicleId }) => vehicleId === estimate.location?.vehicleId);
    candidates.push(planCandidate(estimate, request, hasUnsafeDefect, nowMs));
    await setImmediate();
  }
  return { items: candidates.sort(compareCandidates), nextOffset };
}
