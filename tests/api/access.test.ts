import { deviceRoutes } from '@dutyline/core';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { addDriver, pairDevice } from '../../dev/api/testAccounts';
import { signUserToken } from '../../server/src/accounts/credentials/tokens';
import { setUpTestServer } from '../support/setUpTestServer';
import { isAllowed } from './accessLevels';
import { createCompanyRecords, restoreTokens, sendToRoute } from './fixtures';
import { ROUTE_TABLE } from './routeTable';

const server = setUpTestServer();
const ROUTES = Object.entries(ROUTE_TABLE);
const PROTECTED_ROUTES = ROUTES.filter(([, { callers }]) => callers !== 'public');

let company;
let otherCompany;
let otherDriver;

beforeAll(async () => {
  [company, otherCompany] = await Promise.all([createCompanyRecords(server), createCompanyRecords(server)]);
  otherDriver = await addDriver(company.driverRecords.manager);
});
beforeEach(() => restoreTokens(server));

async function callRoute(name, token, records = company.driverRecords) {
  return sendToRoute(server, name, await ROUTE_TABLE[name].buildInput(records), token);
}

/** A batch is refused record by record, with status 200. */
function isRefusal(response) {
  return [403, 404, 409].includes(response.statusCode) || response.json().acceptedIds?.length === 0;
}

it('lists every route of the OpenAPI document in the table', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();

  const names = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`),
  );

  expect(Object.keys(ROUTE_TABLE).sort()).toEqual(names.sort());
});

it.each(ROUTES.filter(([, { callers }]) => callers === 'public'))(
  '%s needs no token',
  async (name, { successStatus }) => {
    expect((await callRoute(name)).statusCode).toBe(successStatus);
  },
);

describe.each(PROTECTED_ROUTES)('%s', (name, { callers, scope, successStatus }) => {
  it('refuses a request without a token', async () => {
    expect((await callRoute(name)).statusCode).toBe(401);
  });

  it("refuses a user's revoked token", async () => {
    const token = signUserToken(server.dependencies, { ...company.ownerRecords.driver.user, tokenVersion: -1 });

    expect((await callRoute(name, token, company.ownerRecords)).statusCode).toBe(401);
  });

  it("refuses an unpaired device's token", async () => {
    const { manager, vehicleId } = company.driverRecords;
    const device = await pairDevice(manager, vehicleId, { type: 'eld', serial: 'unpaired' });
    await manager.send(deviceRoutes.unpair, { params: device });

    expect((await callRoute(name, device.token)).statusCode).toBe(401);
  });

  it.each(['driver', 'manager', 'eld', 'dashcam', 'gateway'])(
    'answers a caller of kind %s as the table says',
    async (kind) => {
      const response = await callRoute(name, company.driverRecords[kind].token);

      expect(response.statusCode).toBe(callers.includes(kind) ? successStatus : 403);
    },
  );

  it.runIf(!callers.includes('gateway'))('admits an owner', async () => {
    const { ownerRecords } = company;

    expect((await callRoute(name, ownerRecords.driver.token, ownerRecords)).statusCode).toBe(successStatus);
  });

  it.each(['readOnly', 'maintenance', 'readKey'])('answers a caller with %s access as the lists say', async (level) => {
    const response = await callRoute(name, company.driverRecords[level].token);

    expect([403, 404].includes(response.statusCode)).toBe(!isAllowed(level, name));
  });

  it("shows a driver nothing of another driver's", async () => {
    const { driverId, safetyEventId } = company.driverRecords;

    const { statusCode, body } = await callRoute(name, otherDriver.token);

    expect(statusCode === 200 ? body : '').not.toMatch(new RegExp([driverId, safetyEventId].join('|')));
  });

  if (scope === 'driver') {
    it("refuses another driver's ids", async () => {
      expect(await callRoute(name, otherDriver.token)).toSatisfy(isRefusal);
    });
  }

  if (scope === 'none') {
    it("shows another company nothing of this one's", async () => {
      const {
        driver: { user },
        vehicleId,
      } = company.driverRecords;

      const { body } = await callRoute(name, otherCompany.ownerRecords.driver.token);

      expect(body).not.toMatch(new RegExp([user.id, user.companyId, vehicleId].join('|')));
    });
  } else {
    it.each([
      ['owner', 'driver'],
      ['ELD unit', 'eld'],
      ['dashcam', 'dashcam'],
    ])("refuses this company's ids to another company's %s", async (_title, kind) => {
      expect(await callRoute(name, otherCompany.ownerRecords[kind].token)).toSatisfy(isRefusal);
    });
  }
});
