import { authRoutes, MINUTE_MS, snapshotRoute, toTimestamp } from '@dutyline/core';
import { sendRequest } from '@dutyline/mobile/src/api/sendRequest';
import type { AxiosInstance } from 'axios';
import { addDriver, createApiCaller, TEST_PASSWORD, type TestAccount } from '../api/testAccounts';
import { TOWNS } from '../simulators/lanes';
import { MANAGER_EMAIL } from './drivers';
import { SeedLog } from './SeedLog';

/** D 6:00, OFF 0:30 and D 3:55, then ON. */
const STATUSES_BY_MINUTES_AGO = [
  ['D', 625],
  ['OFF', 265],
  ['D', 235],
  ['ON', 0],
] as const;

/** Adds a driver with 9:55 of driving to the seeded carrier. */
export async function createTestDriver(httpClient: AxiosInstance, nowMs: number): Promise<TestAccount> {
  const { token } = await sendRequest(httpClient, authRoutes.login, {
    body: { email: MANAGER_EMAIL, password: TEST_PASSWORD },
  });
  const manager = createApiCaller(httpClient, token);
  const { drivers, vehicles } = await manager.send(snapshotRoute, { query: {} });
  const driver = await addDriver(manager, { firstName: 'Test', lastName: `Driver ${drivers.length + 1}` });
  const log = new SeedLog(driver.user, vehicles[0] ?? null);
  for (const [status, minutesAgo] of STATUSES_BY_MINUTES_AGO) {
    log.recordEvent({
      status,
      origin: 'driver',
      startAt: toTimestamp(nowMs - minutesAgo * MINUTE_MS),
      coordinates: TOWNS.Effingham,
    });
  }
  await log.uploadEvents(driver, nowMs);
  return driver;
}
