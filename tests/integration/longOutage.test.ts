import { HOUR_MS } from '@dutyline/core';
import { describe, expect, it } from 'vitest';
import { TEST_PIN } from '../../dev/api/testAccounts';
import { startInspection } from '../../mobile/src/lib/inspection/inspectionActions';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
const OUTAGE_DAY_COUNT = 35;
const HOURS_BY_STATUS = { ON: 1, D: 5, OFF: 18 };

/** Returns a phone that has logged a shift a day for 35 days without reaching the server, and has then restarted. */
async function recordDuringOutage(driver) {
  const phone = await server.startPhone(driver);
  phone.handleRequest = () => Promise.reject(new Error('connection refused'));
  for (let dayIndex = 0; dayIndex < OUTAGE_DAY_COUNT; dayIndex += 1) {
    for (const [status, hours] of Object.entries(HOURS_BY_STATUS)) {
      await phone.changeStatus(status);
      await server.clock.advanceBy(hours * HOUR_MS, 6 * HOUR_MS);
    }
  }
  await phone.restart();
  return phone;
}

async function reconnectPhone(phone) {
  phone.handleRequest = (request) => server.handleRequest(request);
  await phone.syncNow();
}

describe('after 35 days without the server', () => {
  it('still computes the clocks', async () => {
    const phone = await recordDuringOutage((await server.createFleet()).driver);

    const { remainingMs } = await phone.evaluateHos();

    expect(remainingMs.cycle).toBe((70 - 7 * 6) * HOUR_MS);
  });

  it('still opens inspection mode and checks the PIN', async () => {
    const { driver } = await server.createFleet();
    const { services } = await recordDuringOutage(driver);

    await startInspection(services);
    await services.pins.verifyPin(driver.user.id, TEST_PIN);

    expect(services.session.store.getState()).toMatchObject({ isInspecting: true, account: { user: driver.user } });
  });

  it('asks for a sign-in when the server refuses the expired token', async () => {
    const phone = await recordDuringOutage((await server.createFleet()).driver);

    await reconnectPhone(phone);

    expect(phone.services.session.store.getState()).toMatchObject({ account: null, isExpired: true });
  });

  it('uploads everything after that sign-in', async () => {
    const { driver } = await server.createFleet();
    const phone = await recordDuringOutage(driver);
    await reconnectPhone(phone);

    await phone.signIn(driver);

    const timeline = await server.readTimeline({
      user: driver.user,
      send: phone.services.tokens.createSender(driver.user.id),
    });
    expect(timeline.map(({ status }) => status)).toEqual(Array(OUTAGE_DAY_COUNT).fill(['ON', 'D', 'OFF']).flat());
  });
});
