import {
  buildHttpRequest,
  dvirRoutes,
  getViolationId,
  mediaRoutes,
  safetyRoutes,
  sensorRoutes,
  transferRoutes,
} from '@dutyline/core';
import { addDriver, addUser, addVehicle, pairDevice, registerCompany } from '../../dev/api/testAccounts';
import { buildDvirReport } from '../../dev/api/testRecords';
import { buildSamplePhotoForm } from '../../dev/stand-ins/simulatedFiles';
import { addApiKey } from '../support/apiKeys';
import { buildDriverEvent, uploadEvents } from '../support/eventUploads';
import { buildDrive, ILLINOIS, postPositions } from '../support/positions';
import { getTestTime, TEST_START_AT } from '../support/testClock';

const uploadRecord = async (caller, route, body) => {
  await caller.send(route, { body });
  return body.id;
};

/** Gives `driver` a vehicle with devices, and one record of each kind that a route takes the id of. */
async function createDriverRecords(manager, driver, unitNumber) {
  const vehicle = await addVehicle(manager, { unitNumber });
  const vehicleId = vehicle.id;
  const [eld, dashcam, sensor] = await Promise.all(
    ['eld', 'dashcam', 'sensor'].map((type) =>
      pairDevice(manager, vehicleId, { type, serial: `${type}-${unitNumber}` }),
    ),
  );
  const events = [
    ['D', -600],
    ['OFF', -60],
  ].map(([status, minutes], seq) =>
    buildDriverEvent(driver, { status, seq, startAt: getTestTime(minutes), shippingDocument: vehicleId }, { vehicle }),
  );
  await uploadEvents(driver, events);
  await postPositions(driver, buildDrive(vehicleId, ILLINOIS, 20, { startAt: getTestTime(-100) }));
  await sensor.send(sensorRoutes.upload, {
    body: { readings: [{ deviceId: sensor.id, kind: 'temp', at: TEST_START_AT, value: 0 }] },
  });
  await driver.send(transferRoutes.create, { body: { driverId: driver.user.id, method: 'web', commentKey: '' } });
  return {
    manager,
    driver,
    eld,
    dashcam,
    vehicle,
    vehicleId,
    driverId: driver.user.id,
    sensorId: sensor.id,
    lastEvent: events[1],
    violationId: getViolationId(driver.user.id, { rule: 'break30', startedAt: getTestTime(-120) }),
    dvirId: await uploadRecord(
      driver,
      dvirRoutes.create,
      buildDvirReport(vehicleId, TEST_START_AT, [{ part: 'horn', note: 'Silent', isUnsafe: false }]),
    ),
    safetyEventId: await uploadRecord(dashcam, safetyRoutes.report, {
      id: crypto.randomUUID(),
      vehicleId,
      type: 'phone',
      at: getTestTime(-90),
    }),
    mediaKey: (await driver.send(mediaRoutes.upload, { query: {}, body: buildSamplePhotoForm() })).key,
  };
}

/** Creates a company with an owner, a manager and a driver, and returns the records of the two who drive. */
export async function createCompanyRecords(server) {
  const owner = await registerCompany(server.httpClient, {}, { role: 'owner' });
  const manager = await addUser(owner, 'manager');
  const employedDriver = await addDriver(manager);
  const shared = {
    server,
    employedDriver,
    readOnly: await addUser(owner, 'manager', { accessLevel: 'readOnly' }),
    maintenance: await addUser(owner, 'manager', { accessLevel: 'maintenance' }),
    readKey: await addApiKey({ manager }, 'read'),
    gateway: await addApiKey({ manager }, 'ingest'),
  };
  return {
    ownerRecords: { ...shared, ...(await createDriverRecords(manager, owner, '1')) },
    driverRecords: { ...shared, ...(await createDriverRecords(manager, employedDriver, '2')) },
  };
}

/** Sends `input` unvalidated to the route that `routeName` names as "METHOD /path". */
export function sendToRoute(server, routeName, input, token?) {
  const [method, path] = routeName.split(' ');
  const { url, body } = buildHttpRequest({ method, path }, input);
  const isJson = body !== undefined && !(body instanceof FormData);
  return server.app.inject({
    method,
    url,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
  });
}

/** Undoes the revocation of tokens that a successful password change causes. */
export function restoreTokens(server) {
  return server.database.updateTable('users').set({ tokenVersion: 0 }).where('tokenVersion', '>', 0).execute();
}
