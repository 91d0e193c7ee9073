import { companyRoutes, dvirRoutes } from '@dutyline/core';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { pairSimulatedUnit } from '../../dev/stand-ins/pairSimulatedUnit';
import { certifyDates } from '../../mobile/src/lib/duty-tracking/driverActions';
import { saveReceipt } from '../../mobile/src/lib/ifta/saveReceipt';
import { requestTransfer } from '../../mobile/src/lib/inspection/inspectionActions';
import { offerDriveToCoDriver } from '../../mobile/src/lib/log-edits/recordLogEdit';
import { enqueuePhotos } from '../../mobile/src/lib/media/photos';
import { enqueueNow } from '../../mobile/src/lib/records/enqueueNow';
import { buildReceiptFields, listQueueRows, saveInspection, takePhoto } from '../support/phoneActions';
import { buildDrive, ILLINOIS } from '../support/positions';
import { setUpTestServer } from '../support/setUpTestServer';
import { TEST_START_AT } from '../support/testClock';

const server = setUpTestServer();
let manager, driver, vehicle, phone;

beforeEach(async () => {
  ({ manager, driver, vehicle } = await server.createFleet());
  phone = await server.startPhone(driver);
  await phone.pairUnit();
});

const SERVER_ERROR = { status: 500, body: JSON.stringify({ error: { code: 'internal_error', message: 'failed' } }) };

const listServerStatuses = async () => (await server.readTimeline(manager, driver)).map(({ status }) => status);
const restoreNetwork = () => (phone.handleRequest = (request) => server.handleRequest(request));

async function waitThroughRetries(minutes) {
  for (let minute = 0; minute < minutes; minute += 1) await phone.waitMinutes(1);
}

describe('a driver who is deactivated while offline', () => {
  const enqueue = (kind, payload) => enqueueNow(phone.services, kind, driver.user.id, payload);
  const buildSafetyReport = () => ({
    id: crypto.randomUUID(),
    vehicleId: vehicle.id,
    type: 'harsh_brake',
    at: TEST_START_AT,
  });
  const FIRST_ROW_CREATORS = {
    event: () => certifyDates(phone.services, phone.account, ['2027-01-07']),
    watermark: () => enqueue('watermark', null),
    acknowledgement: () =>
      enqueue('acknowledgement', {
        id: 'violation-id',
        driverId: driver.user.id,
        rule: 'cycle',
        startedAt: TEST_START_AT,
        state: 'acknowledged',
      }),
    logEdit: () => offerDriveToCoDriver(phone.services, phone.account, crypto.randomUUID(), 'Forgot to swap'),
    transfer: () => requestTransfer(phone.services, phone.account, { method: 'web', commentKey: '' }),
    language: () => phone.services.languageSetting.changeLanguage('es'),
    pin: () => phone.services.pins.changePin(driver.user.id, '1357'),
    fuelReceipt: () =>
      saveReceipt(phone.services, driver.user.id, { ...buildReceiptFields(vehicle.id), deleted: true }),
    position: () => enqueue('position', buildDrive(vehicle.id, ILLINOIS, 0)[0]),
    safetyReport: () => enqueue('safetyReport', buildSafetyReport()),
    safetyEvent: () =>
      enqueue('safetyEvent', {
        ...buildSafetyReport(),
        driverId: null,
        town: null,
        hasClip: false,
        state: 'new',
        coachingNote: '',
        driverComment: 'A deer',
      }),
    sensorReading: () =>
      enqueue('sensorReading', { deviceId: crypto.randomUUID(), kind: 'temp', at: TEST_START_AT, value: 1 }),
    supportRequest: () =>
      enqueue('supportRequest', {
        id: crypto.randomUUID(),
        language: 'en',
        sender: '',
        replyAddress: driver.user.email,
        message: 'Help',
        requestedAt: TEST_START_AT,
        state: 'received',
      }),
    pairing: () => pairSimulatedUnit(phone.services, phone.simulation),
    photo: async () => {
      const key = await takePhoto(phone);
      await phone.services.database.runTransaction((transaction) =>
        enqueuePhotos(transaction, driver.user.id, [key], TEST_START_AT),
      );
    },
  };

  it.each(Object.keys(FIRST_ROW_CREATORS))('uploads the statuses and the DVIR behind a queued %s', async (kind) => {
    await phone.setAirplaneMode(true);
    await FIRST_ROW_CREATORS[kind]();
    await phone.changeStatus('ON', 1);
    await saveInspection(phone, vehicle.id);
    await phone.changeStatus('OFF', 1);
    await manager.send(companyRoutes.updateUser, { params: driver.user, body: { active: false } });

    await phone.setAirplaneMode(false);

    expect(await listServerStatuses()).toEqual(['ON', 'OFF']);
    expect((await manager.send(dvirRoutes.list, { query: {} })).items).toHaveLength(1);
  });
});

describe('when every request answers 500 for an hour', () => {
  beforeEach(async () => {
    phone.handleRequest = async () => SERVER_ERROR;
    await phone.changeStatus('ON');
    await waitThroughRetries(60);
  });

  it('reports the failure and its reason', () => {
    expect(phone.syncStatus).toMatchObject({ isOnline: true, failure: { code: 'internal_error' } });
  });

  it('keeps the row with its last error', () => {
    expect(listQueueRows(phone)).toContainEqual({ kind: 'event', state: 'local', errorCode: 'internal_error' });
  });

  it('clears the failure once the server works again', async () => {
    restoreNetwork();

    await waitThroughRetries(3);

    expect(phone.syncStatus.failure).toBeNull();
  });
});

describe('when a healthy server answers 500 to one event', () => {
  beforeEach(async () => {
    await phone.setAirplaneMode(true);
    for (const status of ['ON', 'SB', 'OFF']) await phone.changeStatus(status, 1);
    phone.handleRequest = async (request) =>
      request.body?.includes('"status":"SB"') ? SERVER_ERROR : server.handleRequest(request);
    await phone.setAirplaneMode(false);
    await waitThroughRetries(5);
  });

  it('uploads the events behind it', async () => {
    expect(await listServerStatuses()).toEqual(['ON', 'OFF']);
  });

  it('keeps retrying it', async () => {
    restoreNetwork();

    await waitThroughRetries(3);

    expect(await listServerStatuses()).toEqual(['ON', 'SB', 'OFF']);
  });
});

describe('when the company has a cycle rule that this app does not know', () => {
  beforeEach(async () => {
    phone.handleRequest = async (request) => {
      const response = await server.handleRequest(request);
      return { ...response, body: response.body.replace('"cycleRule":"US60_7"', '"cycleRule":"CA70_7"') };
    };
    await manager.send(companyRoutes.update, { body: { cycleRule: 'US60_7' } });
    await phone.waitUntilIdle();
  });

  it('reports an unreadable response, not a lost connection', () => {
    expect(phone.syncStatus).toMatchObject({ isOnline: true, failure: { code: 'unreadable_response' } });
  });

  it('logs the field', () => {
    expect(phone.loggedErrors.at(-1).error.message).toContain('cycleRule');
  });

  it('still uploads events', async () => {
    await phone.changeStatus('ON');

    expect(await listServerStatuses()).toEqual(['ON']);
  });
});

describe('when the server requires a newer app', () => {
  beforeEach(async () => {
    server.dependencies.minAppVersion = '10.0.0';
    await phone.changeStatus('ON');
    await waitThroughRetries(10);
  });

  afterEach(() => {
    server.dependencies.minAppVersion = undefined;
  });

  it('asks for the update', () => {
    expect(phone.syncStatus.failure).toMatchObject({ code: 'upgrade_required' });
  });

  it('keeps the queue', () => {
    expect(listQueueRows(phone)).toContainEqual({ kind: 'event', state: 'local', errorCode: 'upgrade_required' });
  });

  it('keeps recording', async () => {
    await phone.driveAt(60, 1);

    expect(await phone.readTimeline()).toMatchObject([{ status: 'ON' }, { status: 'D' }]);
  });

  it('serves a caller that names no version', async () => {
    expect((await server.app.inject('/health')).statusCode).toBe(200);
  });
});
