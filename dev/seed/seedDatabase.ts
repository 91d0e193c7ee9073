import { companyRoutes, DAY_MS, HOUR_MS, type Vehicle } from '@dutyline/core';
import type { AxiosInstance } from 'axios';
import { addDriver, addTrailer, addVehicle, registerCompany, type TestAccount } from '../api/testAccounts';
import type { SimulatedClock } from '../simulators/SimulatedClock';
import { HARJIT, LUC, MANAGER_EMAIL, MARIA, OWNER_OPERATOR, PAVEL, TASHA, type DriverProfile } from './drivers';
import { recordSchedule } from './recordSchedule';
import { buildSchedule } from './schedule';
import type { SeededDriver } from './SeededDriver';
import { seedDefect, seedInspections, seedSafetyEvents, seedSensors } from './seedEquipment';
import { seedFindings, seedMessages } from './seedFindings';
import { SeedLog } from './SeedLog';
import {
  recordSpareTruckMove,
  seedCertifications,
  seedDriverEdit,
  seedMalfunction,
  seedProposal,
  seedUnassignedDrive,
  seedViolation,
} from './seedLogHistory';
import { seedMaintenance } from './seedMaintenance';
import { countMileageDays, seedMileage } from './seedMileage';
import { seedRules } from './seedRules';

const SPECIAL_STATUSES_ON = { body: { allowsPersonalConveyance: true, allowsYardMoves: true } };
const LOG_DAY_COUNT = 14;

async function seedDriver(
  manager: TestAccount,
  driver: TestAccount,
  profile: DriverProfile,
  nowMs: number,
  spareVehicle?: Vehicle,
): Promise<SeededDriver> {
  const vehicle = await addVehicle(manager, {
    unitNumber: profile.unitNumber,
    baseJurisdiction: manager.user.licenseState ?? 'IL',
  });
  const schedule = buildSchedule(profile, nowMs, countMileageDays(nowMs));
  const logStartMs = nowMs - profile.shiftElapsedHours * HOUR_MS - LOG_DAY_COUNT * DAY_MS - HOUR_MS;
  const seeded = { manager, driver, vehicle, profile, schedule, nowMs, log: new SeedLog(driver.user, vehicle) };

  recordSchedule(
    seeded.log,
    profile,
    schedule.filter(({ startMs }) => startMs >= logStartMs),
  );
  if (spareVehicle) recordSpareTruckMove(seeded, spareVehicle);
  await seeded.log.uploadEvents(driver, nowMs);
  await seedMileage(seeded);
  return seeded;
}

async function seedCarrier(httpClient: AxiosInstance, clock: SimulatedClock): Promise<SeededDriver[]> {
  const nowMs = clock.now();
  const manager = await registerCompany(httpClient, {}, { email: MANAGER_EMAIL });
  await seedFindings(manager, clock);
  await manager.send(companyRoutes.update, SPECIAL_STATUSES_ON);
  const spareVehicle = await addVehicle(manager, { unitNumber: '045' });
  const reefer = await addTrailer(manager, {
    unitNumber: MARIA.trailerNumbers,
    description: '53 ft reefer, 2022, 295/75R22.5',
  });
  const otherTrailerNumbers = [HARJIT, PAVEL, LUC, TASHA].map(({ trailerNumbers }) => trailerNumbers);
  for (const unitNumber of [...otherTrailerNumbers, 'TR63']) await addTrailer(manager, { unitNumber });
  const addSeededDriver = async (profile: DriverProfile, secondVehicle?: Vehicle): Promise<SeededDriver> =>
    seedDriver(manager, await addDriver(manager, profile.user), profile, nowMs, secondVehicle);
  const [maria, harjit, pavel, luc, tasha] = await Promise.all([
    addSeededDriver(MARIA),
    addSeededDriver(HARJIT),
    addSeededDriver(PAVEL),
    addSeededDriver(LUC, spareVehicle),
    addSeededDriver(TASHA),
  ]);

  const localDriver = await addDriver(manager, {
    firstName: 'Noah',
    lastName: 'Brandt',
    email: 'noah@prairie.example',
  });
  await seedRules(manager, [pavel.driver.user, luc.driver.user, localDriver.user]);
  await seedProposal(maria, 'pending');
  await seedProposal(harjit, 'rejected');
  await seedDriverEdit(pavel);
  await seedMalfunction(tasha);
  await seedViolation(tasha);
  await seedUnassignedDrive(luc);
  await seedSensors(maria, reefer);
  await seedMessages(maria);
  await seedMaintenance(maria, 23_400, 140);
  await seedMaintenance(harjit, 8000, 372);
  await seedMaintenance(pavel, 12_500, 200);
  await seedDefect(harjit, { part: 'lights', note: 'Left rear marker light is out', isUnsafe: false });
  await seedDefect(
    { ...luc, vehicle: spareVehicle },
    { part: 'tires', note: 'Left steer tire has a sidewall cut', isUnsafe: true },
  );
  await seedSafetyEvents(maria, ['harsh_brake']);
  await seedSafetyEvents(harjit, ['phone', 'distraction']);
  await seedSafetyEvents(pavel, ['drowsy']);
  return [maria, harjit, pavel, luc, tasha];
}

/** Creates a small carrier and an owner-operator. */
export async function seedDatabase(httpClient: AxiosInstance, clock: SimulatedClock): Promise<void> {
  const carrierDrivers = await seedCarrier(httpClient, clock);
  const owner = await registerCompany(
    httpClient,
    { name: 'Whitaker Hauling', dotNumber: '9999998' },
    { ...OWNER_OPERATOR.user, role: 'owner' },
  );
  await owner.send(companyRoutes.update, SPECIAL_STATUSES_ON);

  const ownerOperator = await seedDriver(owner, owner, OWNER_OPERATOR, clock.now());
  for (const seeded of [...carrierDrivers, ownerOperator]) {
    await seedCertifications(seeded);
    await seedInspections(seeded);
  }
}
