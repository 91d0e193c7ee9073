import { companyRoutes, DAY_MS, MINUTE_MS, vehicleRoutes } from '@dutyline/core';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { addDriver } from '../../dev/api/testAccounts';
import { changeEquipment } from '../../mobile/src/lib/duty-tracking/driverActions';
import { listFailedRows, retryFailedRow } from '../../mobile/src/lib/records/queueRows';
import { recordRequests } from '../support/phoneActions';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
let manager, driver, vehicle, phone;

beforeEach(async () => {
  ({ manager, driver, vehicle } = await server.createFleet());
  phone = await server.startPhone(driver);
});

const listSyncStates = async () => (await phone.readTimeline(driver.user.id)).map(({ syncState }) => syncState);
const listServerStatuses = async (account = driver) =>
  (await server.readTimeline(manager, account)).map(({ status }) => status);
const restoreNetwork = () => (phone.handleRequest = (request) => server.handleRequest(request));

async function recordThreeStatusesOffline() {
  await phone.setAirplaneMode(true);
  for (const status of ['ON', 'SB', 'OFF']) await phone.changeStatus(status, 1);
}

describe('upload', () => {
  it('stores each event once when a response is lost and the batch is sent again', async () => {
    await recordThreeStatusesOffline();
    phone.handleRequest = (request) => server.handleRequest(request).then(() => Promise.reject(new Error('reset')));
    await phone.setAirplaneMode(false);
    expect(await listSyncStates()).toEqual(['local', 'local', 'local']);

    restoreNetwork();
    await server.clock.advanceBy(2 * MINUTE_MS);
    await phone.waitUntilIdle();

    expect(await listSyncStates()).toEqual(['synced', 'synced', 'synced']);
    expect(await listServerStatuses()).toEqual(['ON', 'SB', 'OFF']);
  });

  it('keeps its backoff when signals arrive but responses do not', async () => {
    phone.handleRequest = () => Promise.reject(new Error('reset'));
    await phone.changeStatus('ON');
    phone.pushGateway.emitChange();
    await phone.waitUntilIdle();
    const requests = recordRequests(phone);

    phone.pushGateway.emitChange();
    await phone.waitUntilIdle();

    expect(requests).toEqual([]);
  });

  it.each([200, 401, 403, 502])(
    'keeps events local and the driver signed in when Wi-Fi answers %i with an HTML page',
    async (status) => {
      phone.handleRequest = async () => ({ status, body: '<html>Accept the terms to continue</html>' });

      await phone.changeStatus('ON');

      expect(await listSyncStates()).toEqual(['local']);
      expect(phone.account).not.toBeNull();
    },
  );

  describe('when the server refuses one record of a batch', () => {
    beforeEach(async () => {
      await recordThreeStatusesOffline();
      phone.handleRequest = (request) =>
        server.handleRequest({ ...request, body: request.body?.replace('"status":"SB"', '"status":"XX"') });
      await phone.setAirplaneMode(false);
    });

    it('syncs the others', async () => {
      expect(await listSyncStates()).toEqual(['synced', 'failed', 'synced']);
    });

    it('uploads it on a retry', async () => {
      restoreNetwork();
      const { database } = phone.services;
      const [failedRow] = await listFailedRows(database, driver.user.id);

      await database.runTransaction((transaction) => retryFailedRow(transaction, failedRow));
      await phone.waitUntilIdle();

      expect(await listServerStatuses()).toEqual(['ON', 'SB', 'OFF']);
    });
  });

  it('accepts events of a vehicle that was deleted while the phone was offline', async () => {
    await changeEquipment(phone.services, phone.account, { vehicleId: vehicle.id });
    await recordThreeStatusesOffline();
    await manager.send(vehicleRoutes.delete, { params: { id: vehicle.id } });

    await phone.setAirplaneMode(false);

    expect(await listServerStatuses()).toEqual(['ON', 'SB', 'OFF']);
  });
});

describe('session', () => {
  describe('the queued events of a driver who got a 401', () => {
    let otherDriver;
    beforeEach(async () => {
      otherDriver = await addDriver(manager);
      await recordThreeStatusesOffline();
      await server.database.updateTable('users').set({ tokenVersion: 1 }).where('id', '=', driver.user.id).execute();
      await phone.setAirplaneMode(false);
      await phone.signIn(otherDriver);
    });

    it("are not in the next driver's log", async () => {
      expect(await phone.readTimeline()).toEqual([]);
      expect(await listServerStatuses(otherDriver)).toEqual([]);
    });

    it('are uploaded at their next sign-in', async () => {
      await phone.services.session.signOut(otherDriver.user.id);

      await phone.signIn(driver);

      expect(await listServerStatuses(driver)).toEqual(['ON', 'SB', 'OFF']);
    });
  });

  it('signs nobody out when the token cannot be read on a locked phone', async () => {
    vi.spyOn(phone.secureStorage, 'getItem').mockRejectedValue(new Error('User interaction is not allowed'));

    await phone.restart();
    await phone.syncNow();

    expect(phone.account.user.id).toBe(driver.user.id);
  });

  it('uploads after a sign-out, then deletes the token', async () => {
    await recordThreeStatusesOffline();
    await phone.services.session.signOut(driver.user.id);

    await phone.setAirplaneMode(false);
    await phone.syncNow();

    expect(await listServerStatuses()).toEqual(['ON', 'SB', 'OFF']);
    expect(await phone.services.tokens.readToken(driver.user.id)).toBeNull();
  });

  it('uploads what a driver recorded before being deactivated, even when the pull answers first', async () => {
    await recordThreeStatusesOffline();
    await manager.send(companyRoutes.updateUser, { params: { id: driver.user.id }, body: { active: false } });
    phone.handleRequest = (request) =>
      request.method === 'GET' ? server.handleRequest(request) : Promise.reject(new Error('timeout'));
    await phone.setAirplaneMode(false);
    expect(phone.account).toBeNull();

    restoreNetwork();
    await phone.syncNow();

    expect(await listServerStatuses()).toEqual(['ON', 'SB', 'OFF']);
  });

  it('stays signed in past 30 days by renewing the token', async () => {
    for (let round = 0; round < 2; round += 1) {
      server.clock.offsetMs += 20 * DAY_MS;
      await phone.syncNow();
    }

    expect(phone.account).not.toBeNull();
  });
});

describe('pull', () => {
  it('gives a replacement phone the same clocks', async () => {
    for (const [status, minutes] of [
      ['D', 300],
      ['SB', 480],
      ['D', 90],
      ['ON', 20],
    ])
      await phone.changeStatus(status, minutes);

    const replacementPhone = await server.startPhone(driver);

    expect(await replacementPhone.evaluateHos()).toEqual(await phone.evaluateHos());
  });
});
