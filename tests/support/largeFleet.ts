import { addDays, getQuarter, getQuarterRange, toTimestamp } from '@dutyline/core';
import { sql } from 'kysely';
import { createApiCaller, registerCompany, TEST_PASSWORD } from '../../dev/api/testAccounts';
import { MARIA } from '../../dev/seed/drivers';
import { recordSchedule } from '../../dev/seed/recordSchedule';
import { buildSchedule } from '../../dev/seed/schedule';
import { SeedLog } from '../../dev/seed/SeedLog';
import { seedMileage } from '../../dev/seed/seedMileage';
import { hashPassword } from '../../server/src/accounts/credentials/passwords';
import { signUserToken } from '../../server/src/accounts/credentials/tokens';
import type { TestServer } from '../support/TestServer';

export const SIX_MONTH_DAY_COUNT = 183;

/** Gives a company `truckCount` drivers and vehicles. It bypasses the API, which hashes a password per user. */
export async function createLargeFleet(server: TestServer, truckCount: number, existingManager?) {
  const { database } = server;
  const manager = existingManager ?? (await registerCompany(server.httpClient));
  const { companyId } = manager.user;
  const { rows: users } = await sql`
    INSERT INTO users (company_id, role, email, password_hash, first_name, last_name, eld_username, license_number, license_state)
    SELECT ${companyId}, 'driver', gen_random_uuid() || '@example.com', ${await hashPassword(TEST_PASSWORD)}, 'Driver', 'Number ' || lpad(n::text, 5, '0'), 'driver' || n, 'L' || n, 'IL'
    FROM generate_series(1, ${truckCount}::int) AS n RETURNING *`.execute(database);
  const { rows: vehicles } = await sql`
    INSERT INTO vehicles (id, company_id, unit_number, vin, plate, base_jurisdiction)
    SELECT gen_random_uuid(), ${companyId}, 'T' || n, '1XXEXAMP8LF' || lpad(n::text, 6, '0'), 'P' || n, 'IL'
    FROM generate_series(1, ${truckCount}::int) AS n RETURNING *`.execute(database);

  const drivers = users.map((user) => ({
    ...createApiCaller(server.httpClient, signUserToken(server.dependencies, user)),
    user,
  }));
  return { manager, drivers, vehicles };
}

export async function uploadSeedLog(server: TestServer, driver, vehicle, dayCount?: number, profile = MARIA) {
  const log = new SeedLog(driver.user, vehicle);
  recordSchedule(log, profile, buildSchedule(profile, server.clock.now(), dayCount));
  await log.uploadEvents(driver, server.clock.now());
}

/** Uploads 6 months of positions and fuel receipts. */
export function uploadSeedMileage({ clock }, truck) {
  return seedMileage({
    ...truck,
    profile: MARIA,
    schedule: buildSchedule(MARIA, clock.now(), SIX_MONTH_DAY_COUNT),
    nowMs: clock.now(),
  });
}

export function getPreviousQuarter(nowMs: number) {
  return getQuarter(addDays(getQuarterRange(getQuarter(toTimestamp(nowMs))).firstDate, -1));
}
