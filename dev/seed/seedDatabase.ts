import { companyRoutes } from '@dutyline/core';
import type { AxiosInstance } from 'axios';
import { addDriver, addVehicle, registerCompany, type TestAccount } from '../api/testAccounts';
import { CARRIER_DRIVERS, MANAGER_EMAIL, OWNER_OPERATOR, type DriverProfile } from './drivers';
import { recordSchedule } from './recordSchedule';
import { buildSchedule } from './schedule';
import { SeedLog } from './SeedLog';

const SPECIAL_STATUSES_ON = { body: { allowsPersonalConveyance: true, allowsYardMoves: true } };

async function seedDriver(
  manager: TestAccount,
  driver: TestAccount,
  profile: DriverProfile,
  nowMs: number,
): Promise<void> {
  const vehicle = await addVehicle(manager, {
    unitNumber: profile.unitNumber,
    baseJurisdiction: manager.user.licenseState ?? 'IL',
  });
  const log = new SeedLog(driver.user, vehicle);
  recordSchedule(log, profile, buildSchedule(profile, nowMs));
  await log.uploadEvents(driver, nowMs);
}

/** Creates a small carrier and an owner-operator through the API, so that the data obeys every rule. */
export async function seedDatabase(httpClient: AxiosInstance, nowMs: number): Promise<void> {
  const manager = await registerCompany(httpClient, {}, { email: MANAGER_EMAIL });
  await manager.send(companyRoutes.update, SPECIAL_STATUSES_ON);
  for (const profile of CARRIER_DRIVERS)
    await seedDriver(manager, await addDriver(manager, profile.user), profile, nowMs);

  await addVehicle(manager, { unitNumber: '045' });

  const owner = await registerCompany(
    httpClient,
    { name: 'Whitaker Hauling', dotNumber: '9999998' },
    { ...OWNER_OPERATOR.user, role: 'owner' },
  );
  await owner.send(companyRoutes.update, SPECIAL_STATUSES_ON);
  await seedDriver(owner, owner, OWNER_OPERATOR, nowMs);
}
