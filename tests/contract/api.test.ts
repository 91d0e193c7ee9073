import { authRoutes, feedRoute, inviteRoutes, snapshotRoute } from '@dutyline/core';
import { jwtDecode } from 'jwt-decode';
import { beforeEach, describe, expect, it } from 'vitest';
import { createInProcessHttpClient } from '../../dev/api/inProcessHttpClient';
import { addDriver, addVehicle, buildNewUser, registerCompany, TEST_PASSWORD } from '../../dev/api/testAccounts';
import { createFakeServer } from '../../dev/fake-server/createFakeServer';
import { sendRequest } from '../../mobile/src/api/sendRequest';
import { buildDriverEvent, uploadEvents } from '../support/eventUploads';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

describe.each([
  ['real server', server.httpClient],
  ['fake server', createInProcessHttpClient(createFakeServer(server.clock).handleRequest)],
])('%s', (_name, httpClient) => {
  let manager, driver, vehicle;

  beforeEach(async () => {
    manager = await registerCompany(httpClient);
    driver = await addDriver(manager);
    vehicle = await addVehicle(manager);
  });

  it('issues a token with the user, company and role', async () => {
    const { token } = await sendRequest(httpClient, authRoutes.login, {
      body: { email: driver.user.email, password: TEST_PASSWORD },
    });

    expect(jwtDecode(token)).toMatchObject({ sub: driver.user.id, companyId: manager.user.companyId, role: 'driver' });
  });

  it('refuses a wrong password', async () => {
    const login = sendRequest(httpClient, authRoutes.login, { body: { email: driver.user.email, password: 'wrong' } });

    await expect(login).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
  });

  it('refuses a request without a token', async () => {
    await expect(sendRequest(httpClient, snapshotRoute, {})).rejects.toMatchObject({ status: 401 });
  });

  it('refuses a manager route to a driver', async () => {
    await expect(addVehicle(driver)).rejects.toMatchObject({ status: 403 });
  });

  it('accepts an invite code once, in any letter case', async () => {
    const { code } = await manager.send(inviteRoutes.create, { body: { role: 'driver' } });
    const acceptInvite = () =>
      sendRequest(httpClient, authRoutes.acceptInvite, { body: { ...buildNewUser(), code: code.toLowerCase() } });

    await acceptInvite();

    await expect(acceptInvite()).rejects.toMatchObject({ code: 'invalid_invite' });
  });

  it("lists the vehicles but no other driver in a driver's snapshot", async () => {
    await addDriver(manager);

    expect(await driver.send(snapshotRoute, {})).toMatchObject({ vehicles: [vehicle], drivers: [driver.user] });
  });

  it('stores a repeated event once and accepts it both times', async () => {
    const event = buildDriverEvent(driver);
    await uploadEvents(driver, [event]);

    expect(await uploadEvents(driver, [event])).toEqual({ acceptedIds: [event.id], refused: [] });
    expect(await driver.send(feedRoute, { query: { fleetRevision: 0, logRevision: 0 } })).toMatchObject({
      log: { events: [event] },
    });
  });

  it('refuses an invalid event and accepts the rest of its batch', async () => {
    const [invalidEvent, validEvent] = [{ ...buildDriverEvent(driver), status: 'NAP' }, buildDriverEvent(driver)];

    expect(await uploadEvents(driver, [invalidEvent, validEvent])).toMatchObject({
      acceptedIds: [validEvent.id],
      refused: [{ id: invalidEvent.id, code: 'invalid_request' }],
    });
  });
});
