import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  addDays,
  companyRoutes,
  documentRoutes,
  getLogDate,
  HOUR_MS,
  mediaRoutes,
  messageRoutes,
  profileRoutes,
  toTimestamp,
  type EventDraft,
  type EventStatus,
} from '@dutyline/core';
import { addDriver, addVehicle, type TestAccount } from '../api/testAccounts';
import { buildDocument, buildFileForm, buildMessage } from '../api/testRecords';
import { CHICAGO_TO_MEMPHIS, getLanePosition, TOWNS } from '../simulators/lanes';
import type { SimulatedClock } from '../simulators/SimulatedClock';
import type { SeededDriver } from './SeededDriver';
import { SEED_TIMEZONE, SeedLog } from './SeedLog';

type SeedStatus = [hoursAgo: number, status: EventStatus, odometerOffset: number, fields?: Partial<EventDraft>];

const FIRST_ODOMETER = 90_000;
const LOAD = { trailerNumbers: 'TR63', shippingDocument: 'BOL 5512' };

const STATUSES: SeedStatus[] = [
  [84, 'ON', 0, { ...LOAD, note: 'Pre-trip' }],
  [83.5, 'D', 0, LOAD],
  [83, 'ON', 25, { ...LOAD, note: 'Loading' }],
  [79, 'D', 25, LOAD],
  [78, 'ON', 80, { ...LOAD, note: 'Unloading' }],
  [77.5, 'PC', 80, { note: 'Going home' }],
  [75, 'OFF', 203],
  [32, 'ON', 260],
  [31.5, 'YM', 260, { note: 'Moving a trailer' }],
  [31, 'D', 285],
  [30, 'OFF', 340],
  [6, 'ON', 340],
  [5.5, 'MALFUNCTION', 340, { faultCode: 'E', hasMalfunction: true, origin: 'auto' }],
];

/** Runs `work` with the server's clock set back, for what the server dates itself. */
async function runEarlier(clock: SimulatedClock, hoursAgo: number, work: () => Promise<unknown>): Promise<void> {
  clock.offsetMs -= hoursAgo * HOUR_MS;
  try {
    await work();
  } finally {
    clock.offsetMs += hoursAgo * HOUR_MS;
  }
}

/** Adds a driver with each kind of finding that the other drivers lack, and a shipment with detention. */
export async function seedFindings(manager: TestAccount, clock: SimulatedClock): Promise<void> {
  const nowMs = clock.now();
  const driver = await addDriver(manager, { firstName: 'Wade', lastName: 'Novak', email: 'wade@prairie.example' });
  const vehicle = await addVehicle(manager, { unitNumber: '418' });
  const log = new SeedLog(driver.user, vehicle);
  for (const [hoursAgo, status, miles, fields] of STATUSES) {
    log.recordEvent({
      status,
      origin: 'driver',
      startAt: toTimestamp(nowMs - hoursAgo * HOUR_MS),
      odometer: FIRST_ODOMETER + miles,
      coordinates: getLanePosition(CHICAGO_TO_MEMPHIS, miles),
      ...fields,
    });
  }
  await runEarlier(clock, 40, () => manager.send(companyRoutes.update, { body: { requiredInspections: 'pre' } }));
  await runEarlier(clock, 5, () => log.uploadEvents(driver, clock.now()));
  await driver.send(profileRoutes.update, {
    body: { phoneNumber: '312 555 0142', medicalCardExpiresOn: addDays(getLogDate(nowMs, SEED_TIMEZONE), 12) },
  });

  const photo = buildFileForm(readFileSync(path.join(__dirname, '../samples/bill-of-lading.jpg')), 'image/jpeg');
  const { key } = await driver.send(mediaRoutes.upload, { query: {}, body: photo });
  const fields = { vehicleId: vehicle.id, photoKeys: [key] };
  await driver.send(documentRoutes.save, {
    body: buildDocument(driver.user.id, toTimestamp(nowMs - 79.1 * HOUR_MS), {
      ...fields,
      shippingDocument: LOAD.shippingDocument,
    }),
  });
  await manager.send(documentRoutes.save, {
    body: buildDocument(driver.user.id, toTimestamp(nowMs - 55 * HOUR_MS), {
      ...fields,
      type: 'scale',
      isTranscribed: true,
      location: { name: 'Marion, IL', ...TOWNS.Marion },
    }),
  });
}

export async function seedMessages({ manager, driver, nowMs }: SeededDriver): Promise<void> {
  const driverId = driver.user.id;
  await manager.send(messageRoutes.send, {
    body: { messages: [buildMessage(driverId, 'The receiver moved you to door 14.', toTimestamp(nowMs - HOUR_MS))] },
  });
  await driver.send(messageRoutes.send, {
    body: {
      messages: [buildMessage(driverId, 'At door 14 now. They want a lumper fee.', toTimestamp(nowMs - HOUR_MS / 2))],
    },
  });
}
