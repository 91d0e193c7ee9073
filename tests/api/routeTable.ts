import { iftaRoutes, supportRoutes } from '@dutyline/core';
import { addTrailer, addVehicle, buildNewUser, pairDevice, TEST_PASSWORD } from '../../dev/api/testAccounts';
import { buildDocument, buildDvirReport, buildMessage } from '../../dev/api/testRecords';
import { buildSamplePhotoForm } from '../../dev/stand-ins/simulatedFiles';
import { addApiKey } from '../support/apiKeys';
import { buildDriverEvent } from '../support/eventUploads';
import { encodeFile, importTable } from '../support/importFiles';
import { buildIntent, proposeEdit } from '../support/logEdits';
import { addSite } from '../support/officeRecords';
import { buildDrive, ILLINOIS } from '../support/positions';
import { getTestTime, TEST_START_AT } from '../support/testClock';
import {
  addDefect,
  addInvite,
  addLogImport,
  addOwnRequest,
  addReceipt,
  addSchedule,
  addServiceRecord,
  addSession,
  addTerminal,
  addUnassignedDrive,
  buildOldLogFile,
  buildSupportRequest,
  buildVehicleFields,
  createId,
  getReceiptFields,
} from './routeInputs';

const DRIVERS = ['driver', 'owner'];
const MANAGERS = ['manager', 'owner'];
const USERS = ['driver', 'manager', 'owner'];
const DEVICES = ['eld', 'dashcam'];

const QUARTER = { quarter: '2027-Q1' };
const DATES = { firstDate: '2027-01-01', lastDate: '2027-01-08' };
export const FUEL_FILE_TEXT = 'Date,Unit,State,Gallons,Amount\n2027-01-05,,IL,100,380\n';
export const RATE_MATRIX_TEXT = [
  '1st Quarter 2027',
  'State / Province,,Gasoline,Special Diesel,Propane,LNG,CNG',
  'ILLINOIS,U.S.,$0.6,$0.7,$0.7,$0.7,$0.5',
].join('\n');

/**
 * `callers` may use the route. `scope` says whose ids the request names: a company's, one driver's, or nobody's.
 * `buildInput` returns a valid request for the records of `createCompanyRecords`.
 */
function describeRoute(callers, scope, buildInput = () => ({}), successStatus = 200) {
  return { callers, scope, buildInput, successStatus };
}

export const ROUTE_TABLE = {
  'GET /health': describeRoute('public', 'none'),
  'GET /time': describeRoute('public', 'none'),
  'GET /openapi.json': describeRoute('public', 'none'),
  'POST /auth/register': describeRoute('public', 'none', () => ({
    body: {
      company: { name: 'Lakeshore Lines', dotNumber: '1', timezone: 'America/Chicago', cycleRule: 'US70_8' },
      user: { ...buildNewUser(), role: 'owner' },
    },
  })),
  'POST /auth/login': describeRoute('public', 'none', ({ driver }) => ({
    body: { email: driver.user.email, password: TEST_PASSWORD },
  })),
  'POST /auth/password-reset': describeRoute('public', 'none', () => ({ body: { email: buildNewUser().email } })),
  'POST /auth/password-reset/confirm': describeRoute(
    'public',
    'none',
    ({ driver }) => ({ body: { email: driver.user.email, code: 'AAAAAAAA', newPassword: TEST_PASSWORD } }),
    422,
  ),
  'POST /auth/invite/preview': describeRoute('public', 'none', async (records) => ({ body: await addInvite(records) })),
  'POST /auth/invite/accept': describeRoute('public', 'none', async (records) => ({
    body: { ...buildNewUser(), code: (await addInvite(records)).code },
  })),
  'GET /support': describeRoute('public', 'none'),
  'POST /support-requests': describeRoute('public', 'none', () => ({ body: buildSupportRequest() })),
  'GET /support-requests/:id': describeRoute('public', 'none', async ({ driver }) => ({
    params: await driver.send(supportRoutes.create, { body: buildSupportRequest() }),
  })),

  'GET /company/snapshot': describeRoute(USERS, 'none'),
  'GET /changes': describeRoute(USERS, 'none', ({ vehicleId }) => ({
    query: {
      fleetRevision: 0,
      logRevision: 0,
      nextLogRevision: 1,
      beforeAt: getTestTime(60),
      beforeId: vehicleId,
      vehicleId,
      limit: 100,
    },
  })),
  'GET /notifications/socket': describeRoute(USERS, 'none', undefined, 400),
  'PATCH /profile': describeRoute(USERS, 'none', () => ({
    body: { firstName: 'Alex', language: 'en', licenseState: 'IL' },
  })),
  'PUT /profile/password': describeRoute(USERS, 'none', () => ({
    body: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD },
  })),
  'POST /profile/deletion': describeRoute(USERS, 'none', () => ({ body: { password: 'not the password' } }), 422),
  'PATCH /company': describeRoute(MANAGERS, 'none', () => ({
    body: { name: 'Prairie Freight', allowsYardMoves: true },
  })),
  'POST /terminals': describeRoute(MANAGERS, 'company', async (records) => ({ body: await addTerminal(records) })),
  'DELETE /terminals/:id': describeRoute(MANAGERS, 'company', async (records) => ({
    params: await addTerminal(records),
  })),
  'GET /reports/time-cards': describeRoute(USERS, 'none', ({ driverId }) => ({ query: { ...DATES, driverId } })),
  'PUT /profile/email': describeRoute(
    USERS,
    'none',
    () => ({ body: { email: buildNewUser().email, password: 'not the password' } }),
    422,
  ),
  'PATCH /drivers/:id/identity': describeRoute(MANAGERS, 'company', ({ driver }) => ({
    params: driver.user,
    body: { lastName: 'Rivera' },
  })),
  'POST /drivers/:id/reset-code': describeRoute(MANAGERS, 'company', ({ employedDriver }) => ({
    params: employedDriver.user,
    body: {},
  })),
  'GET /users/:id/sessions': describeRoute(USERS, 'driver', ({ driver }) => ({ params: driver.user })),
  'GET /users/:id/history': describeRoute(USERS, 'driver', ({ driver }) => ({ params: driver.user })),
  'DELETE /sessions/:id': describeRoute(USERS, 'driver', async (records) => ({ params: await addSession(records) })),
  'POST /unit-tokens': describeRoute(['driver'], 'company', ({ vehicle }) => ({
    body: { vehicleId: vehicle.id, serial: `eld-${vehicle.unitNumber}` },
  })),
  'POST /api-keys': describeRoute(MANAGERS, 'company', async (records) => ({
    body: { id: (await addApiKey(records, 'read')).id, name: 'Payroll', scope: 'read' },
  })),
  'GET /api-keys': describeRoute(MANAGERS, 'none'),
  'DELETE /api-keys/:id': describeRoute(MANAGERS, 'company', async (records) => ({
    params: await addApiKey(records, 'read'),
  })),
  'POST /integrations/traccar': describeRoute(['gateway'], 'company', ({ vehicle }) => ({
    body: {
      device: { uniqueId: `dashcam-${vehicle.unitNumber}` },
      position: { fixTime: TEST_START_AT, latitude: 39, longitude: -89 },
    },
  })),
  'GET /managers': describeRoute(MANAGERS, 'none'),
  'PATCH /users/:id': describeRoute(MANAGERS, 'company', ({ driver }) => ({
    params: driver.user,
    body: { allowsYardMoves: true, exemptReason: null },
  })),
  'POST /invites': describeRoute(MANAGERS, 'none', () => ({ body: { role: 'driver', inviteeName: 'Alex' } })),
  'GET /invites': describeRoute(MANAGERS, 'none'),
  'DELETE /invites/:id': describeRoute(MANAGERS, 'company', async (records) => ({ params: await addInvite(records) })),

  'POST /vehicles': describeRoute(MANAGERS, 'company', ({ vehicle }) => ({ body: vehicle })),
  'PUT /vehicles/:id': describeRoute(MANAGERS, 'company', ({ vehicle }) => ({ params: vehicle, body: vehicle })),
  'DELETE /vehicles/:id': describeRoute(MANAGERS, 'company', async ({ manager }) => ({
    params: await addVehicle(manager, buildVehicleFields()),
  })),
  'POST /vehicles/:id/restoration': describeRoute(MANAGERS, 'company', ({ vehicle }) => ({
    params: vehicle,
    body: {},
  })),
  'POST /trailers': describeRoute(MANAGERS, 'none', () => ({ body: { ...buildVehicleFields(), id: createId() } })),
  'PUT /trailers/:id': describeRoute(MANAGERS, 'company', async ({ manager }) => ({
    params: await addTrailer(manager, buildVehicleFields()),
    body: buildVehicleFields(),
  })),
  'GET /trailer-locations': describeRoute(MANAGERS, 'none'),
  'GET /vehicles/:id/maintenance': describeRoute(MANAGERS, 'company', ({ vehicle }) => ({ params: vehicle })),
  'GET /vehicles/:id/former-sensors': describeRoute(MANAGERS, 'company', ({ vehicle }) => ({ params: vehicle })),
  'GET /due-services': describeRoute(MANAGERS, 'none'),
  'POST /service-schedules': describeRoute(MANAGERS, 'company', async (records) => ({
    body: await addSchedule(records),
  })),
  'DELETE /service-schedules/:id': describeRoute(MANAGERS, 'company', async (records) => ({
    params: await addSchedule(records),
  })),
  'POST /service-records': describeRoute(MANAGERS, 'company', async (records) => ({
    body: await addServiceRecord(records),
  })),
  'DELETE /service-records/:id': describeRoute(MANAGERS, 'company', async (records) => ({
    params: await addServiceRecord(records),
  })),
  'PATCH /devices/:id': describeRoute(MANAGERS, 'company', ({ sensorId }) => ({
    params: { id: sensorId },
    body: { name: 'Reefer' },
  })),
  'POST /devices': describeRoute(USERS, 'company', ({ vehicleId }) => ({
    body: { id: createId(), vehicleId, type: 'eld', serial: vehicleId },
  })),
  'DELETE /devices/:id': describeRoute(MANAGERS, 'company', async ({ manager, vehicleId }) => ({
    params: await pairDevice(manager, vehicleId, { type: 'tracker', serial: 'tracker' }),
  })),

  'POST /events/batch': describeRoute([...DRIVERS, 'eld'], 'driver', ({ driver, vehicle }) => ({
    body: {
      installationId: createId(),
      syncWatermarkAt: TEST_START_AT,
      events: [buildDriverEvent(driver, { status: 'LOGIN' }, { vehicle })],
    },
  })),
  'GET /log/changes': describeRoute(DRIVERS, 'none', () => ({ query: { afterRevision: 0 } })),
  'POST /log/edits': describeRoute(DRIVERS, 'driver', async ({ manager, lastEvent }) => {
    const { id: requestId } = await proposeEdit(manager, lastEvent, { status: 'SB' });
    return { body: { kind: 'answer', id: createId(), recordedAt: TEST_START_AT, requestId, isAccepted: false } };
  }),
  'POST /edit-requests': describeRoute(MANAGERS, 'company', ({ driverId, lastEvent }) => ({
    body: { id: createId(), driverId, intent: buildIntent(lastEvent, { status: 'SB' }) },
  })),
  'GET /edit-requests': describeRoute(USERS, 'none', ({ driverId }) => ({ query: { driverId, offset: 0 } })),
  'POST /edit-requests/:id/withdrawal': describeRoute(USERS, 'driver', async (records) => ({
    params: await addOwnRequest(records),
    body: {},
  })),
  'GET /drivers/:id/report-records': describeRoute(MANAGERS, 'company', ({ driver }) => ({
    params: driver.user,
    query: DATES,
  })),
  'GET /vehicles/:id/output-file': describeRoute(MANAGERS, 'company', ({ vehicle }) => ({
    params: vehicle,
    query: DATES,
  })),
  'GET /audit-subjects': describeRoute(MANAGERS, 'none', () => ({ query: DATES })),
  'GET /drivers': describeRoute(MANAGERS, 'none', () => ({ query: { search: '', offset: 0 } })),
  'GET /drivers/:id': describeRoute(MANAGERS, 'company', ({ driver }) => ({ params: driver.user })),
  'GET /drivers/:id/events': describeRoute(USERS, 'driver', ({ driver }) => ({ params: driver.user, query: DATES })),
  'GET /drivers/:id/output-file': describeRoute(USERS, 'driver', ({ driver }) => ({
    params: driver.user,
    query: DATES,
  })),
  'POST /transfers': describeRoute(USERS, 'driver', ({ driverId }) => ({
    body: { ...DATES, driverId, method: 'web', commentKey: 'A1' },
  })),
  'GET /transfers': describeRoute(USERS, 'none', ({ driverId }) => ({ query: { driverId, offset: 0 } })),
  'GET /violations': describeRoute(MANAGERS, 'none', () => ({ query: { state: 'open', offset: 0 } })),
  'POST /violations/:id/acknowledgement': describeRoute(USERS, 'driver', ({ violationId }) => ({
    params: { id: violationId },
    body: {},
  })),
  'GET /malfunctions': describeRoute(MANAGERS, 'none', () => ({ query: {} })),
  'GET /unassigned-drives': describeRoute(MANAGERS, 'none', (records) =>
    addUnassignedDrive(records).then(() => ({ query: { state: 'open' } })),
  ),
  'POST /unassigned-drives/:id/resolution': describeRoute(MANAGERS, 'company', async (records) => ({
    params: await addUnassignedDrive(records),
    body: { driverId: null, annotation: 'Mechanic' },
  })),

  'POST /dvirs': describeRoute(DRIVERS, 'company', ({ vehicleId }) => ({
    body: buildDvirReport(vehicleId, TEST_START_AT),
  })),
  'POST /dvirs/batch': describeRoute(DRIVERS, 'company', ({ vehicleId }) => ({
    body: { reports: [buildDvirReport(vehicleId, TEST_START_AT)] },
  })),
  'GET /dvirs': describeRoute(USERS, 'none', ({ driverId, vehicleId }) => ({ query: { driverId, vehicleId } })),
  'GET /dvirs/:id': describeRoute(USERS, 'driver', ({ dvirId }) => ({ params: { id: dvirId } })),
  'POST /defects/:id/sign-off': describeRoute(MANAGERS, 'company', async (records) => ({
    params: await addDefect(records),
    body: { state: 'repaired', note: 'New horn' },
  })),
  'POST /media': describeRoute([...USERS, 'dashcam'], 'none', () => ({
    query: { key: createId() },
    body: buildSamplePhotoForm(),
  })),
  'GET /media/:key': describeRoute(USERS, 'driver', ({ mediaKey }) => ({ params: { key: mediaKey } })),

  'POST /positions': describeRoute([...USERS, ...DEVICES], 'company', ({ vehicleId }) => ({
    body: { positions: buildDrive(vehicleId, ILLINOIS, 1, { startAt: getTestTime(-10) }) },
  })),
  'GET /positions/latest': describeRoute(MANAGERS, 'none'),
  'GET /vehicles/:id/devices': describeRoute(MANAGERS, 'company', ({ vehicle }) => ({ params: vehicle })),
  'GET /vehicles/:id/route': describeRoute(MANAGERS, 'company', ({ vehicle }) => ({
    params: vehicle,
    query: { startAt: getTestTime(-600), endAt: TEST_START_AT },
  })),
  'GET /vehicles/:id/positions.csv': describeRoute(MANAGERS, 'company', ({ vehicle }) => ({
    params: vehicle,
    query: QUARTER,
  })),
  'GET /trips': describeRoute(MANAGERS, 'none', ({ vehicleId }) => ({ query: { ...QUARTER, vehicleId } })),
  'GET /trips.csv': describeRoute(MANAGERS, 'none', () => ({ query: QUARTER })),

  'POST /fuel-receipts': describeRoute(USERS, 'driver', async (records) => ({
    body: { ...getReceiptFields(records.vehicleId), id: (await addReceipt(records)).id },
  })),
  'DELETE /fuel-receipts/:id': describeRoute(USERS, 'driver', async (records) => ({
    params: await addReceipt(records),
  })),
  'GET /fuel-receipts': describeRoute(MANAGERS, 'none', () => ({ query: QUARTER })),
  'GET /profile/fuel-receipts': describeRoute(USERS, 'none', () => ({ query: { offset: 0 } })),
  'POST /fuel-receipts/import': describeRoute(MANAGERS, 'company', ({ vehicleId }) => ({
    body: { text: FUEL_FILE_TEXT, defaultVehicleId: vehicleId, isPreview: false },
  })),
  'POST /imports/preview': describeRoute(MANAGERS, 'company', ({ vehicleId }) => ({
    body: buildFuelImport(vehicleId),
  })),
  'POST /imports': describeRoute(MANAGERS, 'company', ({ vehicleId }) => ({ body: buildFuelImport(vehicleId) })),
  'GET /imports': describeRoute(MANAGERS, 'none', () => ({ query: { offset: 0 } })),
  'DELETE /imports/:id': describeRoute(MANAGERS, 'company', async ({ manager }) => ({
    params: await importTable(manager, 'trailers', 'Trailer\nT77'),
  })),
  'POST /log-imports/preview': describeRoute(USERS, 'none', ({ driver }) => ({
    body: { text: buildOldLogFile(driver), timezone: 'America/Chicago' },
  })),
  'POST /drivers/:id/log-imports': describeRoute(USERS, 'driver', ({ driver }) => ({
    params: driver.user,
    body: { id: createId(), text: buildOldLogFile(driver) },
  })),
  'GET /log-imports': describeRoute(USERS, 'none', ({ driverId }) => ({ query: { driverId, offset: 0 } })),
  'GET /log-imports/:id/file': describeRoute(USERS, 'driver', async (records) => ({
    params: await addLogImport(records),
  })),
  'POST /log-imports/:id/answer': describeRoute(DRIVERS, 'driver', async (records) => ({
    params: await addLogImport(records),
    body: { isAccepted: true },
  })),
  'DELETE /log-imports/:id': describeRoute(USERS, 'driver', async (records) => ({
    params: await addLogImport(records),
  })),
  'GET /reports/hours': describeRoute(MANAGERS, 'none', () => ({ query: { ...DATES, offset: 0, format: 'json' } })),
  'GET /ifta/months': describeRoute(MANAGERS, 'none', () => ({ query: { ...QUARTER, format: 'json' } })),
  'DELETE /ifta/rates': describeRoute(MANAGERS, 'none', () => ({
    query: { jurisdiction: 'IL', fuelType: 'diesel', effectiveFrom: '2027-01-05' },
  })),
  'GET /ifta': describeRoute(MANAGERS, 'none', () => ({ query: { ...QUARTER, format: 'json' } })),
  'POST /ifta/filings': describeRoute(MANAGERS, 'none', () => ({ body: { quarter: '2026-Q1' } })),
  'PUT /ifta/rates': describeRoute(MANAGERS, 'none', () => ({
    body: {
      jurisdiction: 'IL',
      fuelType: 'diesel',
      effectiveFrom: '2027-01-01',
      ratePerGallon: 0.7,
      surchargePerGallon: 0,
    },
  })),
  'POST /ifta/rates/import': describeRoute(MANAGERS, 'none', () => ({ body: { text: RATE_MATRIX_TEXT } })),
  'POST /ifta/adjustments': describeRoute(MANAGERS, 'company', ({ vehicleId }) => ({
    body: buildAdjustment(vehicleId),
  })),
  'DELETE /ifta/adjustments/:id': describeRoute(MANAGERS, 'company', async ({ manager, vehicleId }) => {
    const body = buildAdjustment(vehicleId);
    await manager.send(iftaRoutes.addAdjustment, { body });
    return { params: body };
  }),

  'POST /safety-events': describeRoute([...DRIVERS, ...DEVICES], 'company', ({ vehicleId }) => ({
    body: { id: createId(), vehicleId, type: 'collision', at: TEST_START_AT, ...ILLINOIS, speedMph: 30 },
  })),
  'GET /safety-events': describeRoute(USERS, 'none', ({ driverId }) => ({ query: { ...DATES, driverId } })),
  'POST /speed-traces': describeRoute(DRIVERS, 'driver', ({ safetyEventId }) => ({
    body: { eventId: safetyEventId, samples: [{ at: TEST_START_AT, speedMph: 50 }] },
  })),
  'GET /safety-events/:id/archive': describeRoute(MANAGERS, 'company', ({ safetyEventId }) => ({
    params: { id: safetyEventId },
  })),
  'GET /compliance/findings': describeRoute(USERS, 'none', ({ driverId }) => ({
    query: { driverId, state: 'open', offset: 0 },
  })),
  'POST /compliance/decisions': describeRoute(MANAGERS, 'none', () => ({
    body: { findingIds: [createId()], state: 'reviewed', note: 'Discussed' },
  })),
  'POST /compliance/reminders': describeRoute(MANAGERS, 'none', () => ({ body: { findingIds: [createId()] } })),
  'GET /audit-archive': describeRoute(MANAGERS, 'company', ({ driverId }) => ({
    query: { ...DATES, driverIds: driverId },
  })),
  'GET /audit-reports/:name': describeRoute(MANAGERS, 'none', () => ({ params: { name: 'edits' }, query: DATES })),
  'POST /documents': describeRoute(USERS, 'driver', ({ driverId, vehicleId }) => ({
    body: buildDocument(driverId, TEST_START_AT, { vehicleId, location: { name: 'Vandalia, IL', ...ILLINOIS } }),
  })),
  'GET /documents': describeRoute(USERS, 'none', ({ driverId }) => ({ query: { driverId, search: '', offset: 0 } })),
  'POST /messages': describeRoute(USERS, 'driver', ({ driverId }) => ({
    body: { messages: [buildMessage(driverId, 'Door 14', TEST_START_AT)] },
  })),
  'POST /message-receipts': describeRoute(USERS, 'driver', ({ driverId }) => ({
    body: { driverId, lastSeq: 1, state: 'read' },
  })),
  'GET /drivers/:id/messages': describeRoute(USERS, 'driver', ({ driver }) => ({ params: driver.user })),
  'GET /conversations': describeRoute(MANAGERS, 'none'),
  'POST /dispatch/candidates': describeRoute(MANAGERS, 'none', ({ driverId }) => ({
    body: {
      pickup: ILLINOIS,
      pickupAt: getTestTime(120),
      loadedMiles: 400,
      loadingMinutes: 60,
      typedEmptyMiles: [{ driverId, miles: 10 }],
    },
  })),
  'GET /vehicles/:id/stops': describeRoute(MANAGERS, 'company', ({ vehicle }) => ({
    params: vehicle,
    query: { startAt: getTestTime(-600), endAt: TEST_START_AT },
  })),
  'POST /sites': describeRoute(MANAGERS, 'company', async ({ manager }) => ({ body: await addSite(manager) })),
  'GET /sites': describeRoute(MANAGERS, 'none'),
  'DELETE /sites/:id': describeRoute(MANAGERS, 'company', async ({ manager }) => ({ params: await addSite(manager) })),
  'GET /shipments': describeRoute(MANAGERS, 'none', () => ({ query: { search: '' } })),
  'GET /shipment-record': describeRoute(MANAGERS, 'company', ({ lastEvent }) => ({
    query: { number: lastEvent.shippingDocument },
  })),
  'GET /safety-rates': describeRoute(MANAGERS, 'none', () => ({ query: DATES })),
  'GET /safety-events/:id': describeRoute(USERS, 'driver', ({ safetyEventId }) => ({ params: { id: safetyEventId } })),
  'PUT /safety-events/:id/review': describeRoute(MANAGERS, 'company', ({ safetyEventId }) => ({
    params: { id: safetyEventId },
    body: { state: 'coached', coachingNote: 'Discussed' },
  })),
  'PUT /safety-events/:id/driver': describeRoute(MANAGERS, 'company', ({ safetyEventId, driverId }) => ({
    params: { id: safetyEventId },
    body: { driverId },
  })),
  'PUT /safety-events/:id/comment': describeRoute(DRIVERS, 'driver', ({ safetyEventId }) => ({
    params: { id: safetyEventId },
    body: { driverComment: 'Hands-free' },
  })),
  'POST /sensor-readings': describeRoute([...DRIVERS, ...DEVICES], 'company', ({ sensorId }) => ({
    body: { readings: [{ deviceId: sensorId, kind: 'temp', at: TEST_START_AT, value: 1 }] },
  })),
  'GET /sensors/:id/:kind/readings': describeRoute(MANAGERS, 'company', ({ sensorId }) => ({
    params: { id: sensorId, kind: 'temp' },
  })),
  'PUT /sensors/:id/:kind/thresholds': describeRoute(MANAGERS, 'company', ({ sensorId }) => ({
    params: { id: sensorId, kind: 'temp' },
    body: { minimum: -10, maximum: 10 },
  })),
};

function buildAdjustment(vehicleId) {
  return {
    id: createId(),
    kind: 'addition',
    vehicleId,
    date: '2027-01-05',
    jurisdiction: 'IL',
    miles: 10,
    reason: 'Before setup',
  };
}

function buildFuelImport(defaultVehicleId) {
  return {
    id: createId(),
    kind: 'fuel',
    fileName: 'fuel.csv',
    base64: encodeFile(FUEL_FILE_TEXT),
    options: { defaultVehicleId, columns: { 0: 'date' }, products: { D2X: 'diesel' } },
  };
}
