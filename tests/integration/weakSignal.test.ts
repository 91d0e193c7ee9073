import { SECOND_MS } from '@dutyline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { readRecentLog } from '../../mobile/src/lib/duty-log/readDriverLog';
import { enqueueTelemetry } from '../../mobile/src/lib/duty-tracking/enqueueTelemetry';
import { SIX_MONTH_DAY_COUNT, uploadSeedLog } from '../support/largeFleet';
import { listQueueRows } from '../support/phoneActions';
import { buildDrive, ILLINOIS } from '../support/positions';
import { setUpTestServer } from '../support/setUpTestServer';
import { getTestTime } from '../support/testClock';

const server = setUpTestServer();
let driver, vehicle, phone;

beforeEach(async () => {
  ({ driver, vehicle } = await server.createFleet());
  phone = await server.startPhone(driver);
  await phone.pairUnit();
});

const REQUEST_TIMEOUT_SECONDS = 30;

/** Gives the phone a slow link without compression. Returns an object with the seconds that the link has been busy. */
function throttleLink(slowPhone, kilobitsPerSecond) {
  const link = { busySeconds: 0 };
  const transferBytes = (byteCount) => {
    const seconds = (byteCount * 8) / (kilobitsPerSecond * 1000);
    const elapsedSeconds = Math.min(seconds, REQUEST_TIMEOUT_SECONDS);
    link.busySeconds += elapsedSeconds;
    server.clock.offsetMs += Math.round(elapsedSeconds * SECOND_MS);
    if (seconds > REQUEST_TIMEOUT_SECONDS) throw new Error('timeout');
  };
  slowPhone.handleRequest = async (request) => {
    transferBytes(request.body?.length ?? 0);
    const response = await server.handleRequest(request);
    transferBytes(response.body.length);
    return response;
  };
  return link;
}

describe('a new phone of a driver with 6 months of history', () => {
  let newPhone;

  beforeEach(async () => {
    await phone.stop();
    await uploadSeedLog(server, driver, vehicle, SIX_MONTH_DAY_COUNT);
    newPhone = await server.startPhone();
  });

  it('has the clocks within 30 s at 100 kbit/s', async () => {
    const link = throttleLink(newPhone, 100);
    const { handleRequest } = newPhone;
    newPhone.handleRequest = async (request) => {
      const response = await handleRequest(request);
      if (link.busySeconds > 30) throw new Error('the signal is lost');
      return response;
    };

    await newPhone.signIn(driver);

    const { hasHistory } = await readRecentLog(newPhone.services.database, driver.user.id, server.clock.now());
    expect(hasHistory).toBe(true);
  });

  it.each([100, 20])('gets the whole history at %i kbit/s', async (kilobitsPerSecond) => {
    throttleLink(newPhone, kilobitsPerSecond);

    await newPhone.signIn(driver);
    await newPhone.waitMinutes(5);

    const rows = await server.database
      .selectFrom('dutyEvents')
      .select('id')
      .where('driverId', '=', driver.user.id)
      .execute();
    expect((await newPhone.readLog()).events).toHaveLength(rows.length);
  });
});

it.each([100, 20])('uploads 4 offline days at %i kbit/s', async (kilobitsPerSecond) => {
  await phone.setAirplaneMode(true);
  const positions = buildDrive(vehicle.id, ILLINOIS, 4 * 600, { startAt: getTestTime(-4 * 600) });
  for (const position of positions) await enqueueTelemetry(phone.services, 'position', position);
  for (let index = 0; index < 80; index += 1) await phone.changeStatus(index % 2 === 0 ? 'ON' : 'OFF');
  throttleLink(phone, kilobitsPerSecond);

  await phone.setAirplaneMode(false);

  expect(listQueueRows(phone)).toEqual([]);
});
