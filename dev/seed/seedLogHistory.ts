import {
  addDays,
  buildCertification,
  buildLogChange,
  buildTimeline,
  copyEvent,
  DAY_MS,
  dutyLogRoutes,
  editIntentSchema,
  filterUncertifiedDates,
  findStatusAt,
  getCoordinates,
  getDayInterval,
  getLogDate,
  HOUR_MS,
  listDates,
  logEditRoutes,
  MINUTE_MS,
  planEdit,
  toTimestamp,
  type DutyEvent,
  type EditIntent,
  type Vehicle,
} from '@dutyline/core';
import type { SeededDriver } from './SeededDriver';
import { SEED_TIMEZONE, SeedLog } from './SeedLog';
import { pairSeedUnit } from './seedMileage';

/** Returns a time on one of the driver's recent days off. */
function getDayOffTime({ profile, nowMs }: SeededDriver, minutes: number): string {
  return toTimestamp(
    Math.floor((nowMs - profile.shiftElapsedHours * HOUR_MS) / HOUR_MS) * HOUR_MS - 4 * DAY_MS + minutes * MINUTE_MS,
  );
}

function getEventAt({ log }: SeededDriver, timestamp: string): DutyEvent {
  const event = findStatusAt(buildTimeline(log.events), timestamp);
  if (!event) throw new RangeError(`the seed log has no status at ${timestamp}`);
  return event;
}

/** Builds an edit of the driver's last completed meal break before today's shift. */
function buildMealIntent(
  { log, nowMs }: SeededDriver,
  fields: Pick<EditIntent, 'status' | 'note' | 'annotation'>,
): EditIntent {
  const timeline = buildTimeline(log.events);
  const index = timeline.findLastIndex(({ note, startAt }) => note === 'Meal' && Date.parse(startAt) < nowMs - DAY_MS);
  return editIntentSchema.parse({
    ...fields,
    eventId: timeline[index]?.id,
    startAt: timeline[index]?.startAt,
    endAt: timeline[index + 1]?.startAt,
    manualLocation: '',
  });
}

export function recordSpareTruckMove(seeded: SeededDriver, spareVehicle: Vehicle): void {
  const { log, vehicle } = seeded;
  const { previousStatus } = log.context;
  const coordinates = getCoordinates(getEventAt(seeded, getDayOffTime(seeded, 0)));
  log.context.vehicle = spareVehicle;
  log.context.previousStatus = 'OFF';
  log.recordEvent({
    status: 'YM',
    origin: 'driver',
    startAt: getDayOffTime(seeded, 0),
    coordinates,
    note: 'Moving the spare truck',
  });
  log.recordEvent({ status: 'OFF', origin: 'driver', startAt: getDayOffTime(seeded, 25), coordinates });
  log.context.vehicle = vehicle;
  log.context.previousStatus = previousStatus;
}

export async function seedProposal(seeded: SeededDriver, outcome: 'pending' | 'rejected'): Promise<void> {
  const { manager, driver, nowMs } = seeded;
  const intent = buildMealIntent(seeded, {
    status: 'ON',
    note: 'Fuel',
    annotation: 'The fuel card shows a fill at this stop',
  });
  const { id: requestId } = await manager.send(logEditRoutes.propose, {
    body: { id: crypto.randomUUID(), driverId: driver.user.id, intent },
  });
  if (outcome === 'rejected')
    await driver.send(logEditRoutes.upload, {
      body: { kind: 'answer', id: crypto.randomUUID(), recordedAt: toTimestamp(nowMs), requestId, isAccepted: false },
    });
}

export async function seedDriverEdit(seeded: SeededDriver): Promise<void> {
  const { driver, log, nowMs } = seeded;
  const id = crypto.randomUUID();
  const recordedAt = toTimestamp(nowMs);
  const plan = planEdit(
    log.events,
    buildMealIntent(seeded, { status: 'SB', note: 'Обед, потом сон', annotation: 'Выбрал не тот статус' }),
    recordedAt,
  );
  const { change, counters } = buildLogChange(log.events, plan, {
    ...log.context,
    editId: id,
    recordedAt,
    author: driver.user,
    origin: 'driver',
    recordState: 'active',
    createId: () => crypto.randomUUID(),
  });
  log.context.counters = counters;
  await driver.send(logEditRoutes.upload, { body: { kind: 'edit', id, recordedAt, change } });
}

export async function seedMalfunction(seeded: SeededDriver): Promise<void> {
  const { driver, log, nowMs } = seeded;
  for (const [status, hoursAgo] of [
    ['MALFUNCTION', 52],
    ['MALFUNCTION_CLEARED', 51],
  ] as const) {
    const startAt = toTimestamp(nowMs - hoursAgo * HOUR_MS);
    const event = getEventAt(seeded, startAt);
    log.recordEvent({
      status,
      origin: 'auto',
      startAt,
      faultCode: 'T',
      hasMalfunction: status === 'MALFUNCTION',
      coordinates: getCoordinates(event),
      odometer: event.odometer,
      engineHours: event.engineHours,
    });
  }
  await log.uploadEvents(driver, nowMs);
}

/** Adds a short move after the end of a shift's window. */
export async function seedViolation(seeded: SeededDriver): Promise<void> {
  const { driver, log, nowMs } = seeded;
  for (const [status, minutes, note] of [
    ['ON', -715, 'Called back to the dock'],
    ['D', -540, 'Told to move the truck'],
    ['SB', -525, ''],
  ] as const) {
    const startAt = getDayOffTime(seeded, minutes);
    log.recordEvent({
      status,
      origin: 'driver',
      startAt,
      note,
      coordinates: getCoordinates(getEventAt(seeded, startAt)),
    });
  }
  await log.uploadEvents(driver, nowMs);
}

export async function seedUnassignedDrive(seeded: SeededDriver): Promise<void> {
  const parkedEvent = getEventAt(seeded, getDayOffTime(seeded, -60));
  const log = new SeedLog(null, seeded.vehicle);
  const fields = {
    origin: 'auto',
    drivingPeriodId: crypto.randomUUID(),
    coordinates: getCoordinates(parkedEvent),
    engineHours: parkedEvent.engineHours,
    isVinFromEngine: true,
  } as const;
  for (const [status, minutes, miles] of [
    ['D', 0, 0],
    ['ON', 18, 6],
  ] as const) {
    log.recordEvent({
      ...fields,
      status,
      startAt: getDayOffTime(seeded, 180 + minutes),
      odometer: (parkedEvent.odometer ?? 0) + miles,
      accumulatedMiles: miles,
      elapsedEngineHours: minutes / 60,
    });
  }
  await log.uploadEvents(await pairSeedUnit(seeded), seeded.nowMs);
}

/** Certifies each day at the first pre-trip after it, except yesterday, which is left for the driver. */
export async function seedCertifications({ driver, log, nowMs }: SeededDriver): Promise<void> {
  const today = getLogDate(nowMs, SEED_TIMEZONE);
  const range = { firstDate: addDays(today, -20), lastDate: addDays(today, -1) };
  const { events } = await driver.send(dutyLogRoutes.listEvents, {
    params: driver.user,
    query: range,
  });
  const waitingDates = filterUncertifiedDates(events, listDates(range.firstDate, range.lastDate), SEED_TIMEZONE);
  for (const date of waitingDates.slice(0, -1)) {
    const preTrip = log.events.find(
      ({ note, startAt }) => note === 'Pre-trip' && Date.parse(startAt) > getDayInterval(date, SEED_TIMEZONE).endMs,
    );
    if (!preTrip) continue;
    const { vehicle: _vehicle, ...fields } = copyEvent(preTrip, 'ON', preTrip.startAt);
    log.recordEvent({
      ...fields,
      status: 'CERTIFICATION',
      origin: 'driver',
      note: '',
      certification: buildCertification(events, date, SEED_TIMEZONE),
    });
  }
  await log.uploadEvents(driver, nowMs);
}
