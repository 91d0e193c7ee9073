import {
  buildCertification,
  companyRoutes,
  DAY_MS,
  dutyLogRoutes,
  findingRoutes,
  getFullName,
  HOUR_MS,
  messageRoutes,
  profileRoutes,
  snapshotRoute,
  unassignedRoutes,
  violationRoutes,
} from '@dutyline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { addDriver, pairDevice } from '../../dev/api/testAccounts';
import { queueMorningSummariesJob } from '../../server/src/compliance/findings/morningSummary';
import { updateMileage } from '../../server/src/mileage/tracks/updateMileage';
import { addTerminal, addUnassignedDrive } from '../api/routeInputs';
import { driveAndPark } from '../support/drivingLog';
import { listFindings, sendMessage, uploadStatuses } from '../support/officeRecords';
import { buildDrive, ILLINOIS, postPositions, postReceipt } from '../support/positions';
import { setUpTestServer } from '../support/setUpTestServer';
import { getTestTime, TEST_START_AT } from '../support/testClock';

const server = setUpTestServer();
const DAY = 1440;
const LONG_DRIVE = [
  [-600, 'D'],
  [-60, 'OFF'],
];
let manager, driver, vehicle;

beforeEach(async () => {
  ({ manager, driver, vehicle } = await server.createFleet());
});

const listKind = (kind, query = {}) => listFindings(manager, { kind, ...query });
const decide = (findings, state, note) =>
  manager.send(findingRoutes.decide, { body: { findingIds: findings.map(({ id }) => id), state, note } });

it('shows nothing for a clean fleet', async () => {
  const phone = await server.startPhone(driver);
  await phone.pairUnit();
  await driveAndPark(phone, 20);
  await phone.changeStatus('OFF');
  await phone.syncNow();

  expect(await listFindings(manager)).toEqual([]);
});

describe('a violation', () => {
  beforeEach(() => uploadStatuses(driver, vehicle, LONG_DRIVE));

  it("stays open after the driver's acknowledgement", async () => {
    const {
      items: [violation],
    } = await manager.send(violationRoutes.list, { query: {} });

    await driver.send(violationRoutes.acknowledge, { params: violation, body: {} });

    expect(await listKind('violation')).toMatchObject([
      {
        driverId: driver.user.id,
        vehicleId: vehicle.id,
        date: '2027-01-08',
        evidence: { overMinutes: 60, isAcknowledged: true },
      },
    ]);
  });

  it("keeps the manager's review, once, through later uploads", async () => {
    const findings = await listKind('violation');

    await decide(findings, 'reviewed', 'Retrained');
    await decide(findings, 'reviewed', 'Retrained');
    await uploadStatuses(driver, vehicle, [[-5, 'ON']]);

    expect(await listKind('violation', { state: 'reviewed' })).toMatchObject([
      { decisions: [{ note: 'Retrained', authorName: getFullName(manager.user) }] },
    ]);
  });

  it('closes when a late upload shows the break', async () => {
    expect(await listKind('violation')).toHaveLength(1);

    await uploadStatuses(driver, vehicle, [
      [-400, 'OFF'],
      [-370, 'D'],
    ]);

    expect(await listKind('violation')).toEqual([]);
  });

  it('can be opened again after a dismissal', async () => {
    const findings = await listKind('violation');
    await decide(findings, 'dismissed', 'Wrong row');

    await decide(findings, 'open', 'Dismissed by mistake');

    expect(await listKind('violation')).toHaveLength(1);
  });

  it('cannot be dismissed by another company', async () => {
    const [{ id }] = await listKind('violation');
    const otherFleet = await server.createFleet();

    await otherFleet.manager.send(findingRoutes.decide, {
      body: { findingIds: [id], state: 'dismissed', note: 'Not ours' },
    });

    expect(await listKind('violation')).toHaveLength(1);
  });

  it("is listed under its driver's terminal only", async () => {
    const { id: terminalId } = await addTerminal({ manager });

    expect(await listKind('violation', { terminalId })).toEqual([]);
    expect(await listKind('violation', { terminalId: manager.user.companyId })).toHaveLength(1);
  });

  it('gives its driver one reminder for two taps', async () => {
    const body = { findingIds: (await listKind('violation')).map(({ id }) => id) };

    await manager.send(findingRoutes.remind, { body });
    await manager.send(findingRoutes.remind, { body });

    const { items } = await driver.send(messageRoutes.list, { params: driver.user, query: {} });
    expect(items).toMatchObject([{ kind: 'reminder', text: expect.stringContaining('Hours violation: Jan 8') }]);
  });

  it('is in one morning e-mail of a manager who asked for it', async () => {
    await manager.send(profileRoutes.update, { body: { receivesMorningSummary: true } });

    await queueMorningSummariesJob.run(server.dependencies);
    await queueMorningSummariesJob.run(server.dependencies);
    await server.runJobs();

    expect(server.listMail(manager.user.email)).toMatchObject([
      { text: expect.stringContaining('Hours violation: 1') },
    ]);
  });

  it("is counted in the managers' feed by the worker", async () => {
    await server.runJobs();

    expect((await manager.send(snapshotRoute, { query: {} })).findingCounts).toEqual([{ kind: 'violation', count: 1 }]);
  });
});

describe('a malfunction', () => {
  beforeEach(() => uploadStatuses(driver, vehicle, [[-60, 'MALFUNCTION', { faultCode: 'E' }]]));

  it('has its repair deadline', async () => {
    expect(await listKind('malfunction')).toMatchObject([
      { evidence: { repairDueAt: getTestTime(8 * DAY - 60), noticeAt: null } },
    ]);
  });

  it("shows the driver's written notice", async () => {
    await listKind('malfunction');

    await sendMessage(driver, driver, 'My ELD has a malfunction', { kind: 'malfunctionNotice' });

    expect(await listKind('malfunction')).toMatchObject([{ evidence: { noticeAt: TEST_START_AT } }]);
  });

  it('closes when it is cleared under another driver', async () => {
    expect(await listKind('malfunction')).toHaveLength(1);

    await uploadStatuses(await addDriver(manager), vehicle, [[-10, 'MALFUNCTION_CLEARED', { faultCode: 'E' }]]);

    expect(await listKind('malfunction')).toEqual([]);
  });
});

describe('the passing of time', () => {
  it('finds a phone that stopped syncing, until it syncs', async () => {
    await uploadStatuses(driver, vehicle, [[-10, 'ON']]);
    await listKind('device_offline');

    server.clock.offsetMs = 4 * HOUR_MS;
    expect(await listKind('device_offline')).toHaveLength(1);

    await driver.send(dutyLogRoutes.pullChanges, { query: { afterRevision: 0 } });
    expect(await listKind('device_offline')).toEqual([]);
  });

  it('finds an uncertified day, until it is certified a week later', async () => {
    const events = await uploadStatuses(driver, vehicle, [
      [-60, 'ON'],
      [-10, 'OFF'],
    ]);
    await listKind('uncertified_log');

    server.clock.offsetMs = 7 * DAY_MS;
    expect(await listKind('uncertified_log')).toMatchObject([{ date: '2027-01-08' }]);

    await uploadStatuses(driver, vehicle, [
      [7 * DAY, 'CERTIFICATION', { certification: buildCertification(events, '2027-01-08', 'America/Chicago') }],
    ]);
    expect(await listKind('uncertified_log')).toEqual([]);
  });

  it('finds a tracker that has been silent for a day', async () => {
    const tracker = await pairDevice(manager, vehicle.id, { type: 'tracker', serial: 'GPS-1' });
    await postPositions(tracker, buildDrive(vehicle.id, ILLINOIS, 0, { startAt: TEST_START_AT }));
    expect(await listKind('device_offline')).toEqual([]);

    server.clock.offsetMs = DAY_MS;

    expect(await listKind('device_offline')).toMatchObject([
      { vehicleId: vehicle.id, evidence: { device: 'tracker' } },
    ]);
  });
});

describe('an ELD unit that is not seen', () => {
  beforeEach(async () => {
    await pairDevice(manager, vehicle.id, { type: 'eld', serial: 'ELD-1' });
    await postPositions(driver, buildDrive(vehicle.id, ILLINOIS, 2, { startAt: getTestTime(-3 * DAY) }));
    await updateMileage(server.database);
  });

  it('is no finding while its truck is parked', async () => {
    await uploadStatuses(driver, vehicle, [
      [-60, 'ON'],
      [-10, 'OFF'],
    ]);

    expect(await listKind('device_offline')).toEqual([]);
  });

  it('is a finding when its truck is driven', async () => {
    await uploadStatuses(driver, vehicle, [
      [-60, 'D'],
      [-10, 'OFF'],
    ]);

    expect(await listKind('device_offline')).toMatchObject([{ evidence: { device: 'eld' } }]);
  });
});

describe('an odometer gap', () => {
  beforeEach(() =>
    uploadStatuses(driver, vehicle, [
      [-9 * DAY, 'OFF', { odometer: 1000 }],
      [-10, 'ON', { odometer: 1200 }],
    ]),
  );

  it('names the truck and no driver', async () => {
    expect(await listKind('odometer_gap')).toMatchObject([{ vehicleId: vehicle.id, driverId: null }]);
  });

  it.each(['D', 'PC'])("closes when another driver's late %s explains it", async (status) => {
    expect(await listKind('odometer_gap')).toHaveLength(1);

    await uploadStatuses(await addDriver(manager), vehicle, [
      [-5 * DAY, status],
      [-5 * DAY + 240, 'OFF'],
    ]);

    expect(await listKind('odometer_gap')).toEqual([]);
  });
});

it('finds no odometer gap after a repeated old reading', async () => {
  await uploadStatuses(driver, vehicle, [
    [-200, 'D', { odometer: 1000 }],
    [-80, 'ON', { odometer: 1120 }],
    [-40, 'LOGIN', { odometer: 1000 }],
    [-10, 'OFF', { odometer: 1120 }],
  ]);

  expect(await listKind('odometer_gap')).toEqual([]);
});

describe('unassigned driving', () => {
  let drive;
  beforeEach(async () => {
    await uploadStatuses(driver, vehicle, [[-10, 'ON']]);
    drive = await addUnassignedDrive({
      vehicle,
      eld: await pairDevice(manager, vehicle.id, { type: 'eld', serial: 'ELD-1' }),
    });
  });

  it('suggests the nearest user of the truck', async () => {
    expect(await listKind('unassigned_driving')).toMatchObject([
      { driverId: null, evidence: { suggestedDriverId: driver.user.id } },
    ]);
  });

  it('does not suggest a driver who declined it', async () => {
    expect(await listKind('unassigned_driving')).toHaveLength(1);

    await uploadStatuses(driver, null, [[-1, 'DRIVE_DECLINED', { annotatedEventId: drive.id }]]);

    expect(await listKind('unassigned_driving')).toMatchObject([{ evidence: { suggestedDriverId: null } }]);
  });

  it('closes when it is explained', async () => {
    expect(await listKind('unassigned_driving')).toHaveLength(1);

    await manager.send(unassignedRoutes.resolve, { params: drive, body: { driverId: null, annotation: 'Mechanic' } });

    expect(await listKind('unassigned_driving')).toEqual([]);
  });
});

describe('a fuel purchase', () => {
  const drivingPeriodId = crypto.randomUUID();
  beforeEach(() =>
    uploadStatuses(driver, vehicle, [
      [-4 * DAY, 'D', { drivingPeriodId, origin: 'auto' }],
      [-4 * DAY + 50, 'OFF', { drivingPeriodId }],
    ]),
  );

  it('is no finding on a work day in the state of the log', async () => {
    await postReceipt(manager, vehicle.id, { date: '2027-01-04' });

    expect(await listKind('document_mismatch')).toEqual([]);
  });

  it('is a finding on a day off', async () => {
    await postReceipt(manager, vehicle.id, { date: '2027-01-06' });

    expect(await listKind('document_mismatch')).toMatchObject([
      { driverId: driver.user.id, evidence: { reason: 'offDuty' } },
    ]);
  });

  it('is a finding in a distant state, until the receipt is corrected', async () => {
    const { id } = await postReceipt(manager, vehicle.id, { date: '2027-01-04', jurisdiction: 'TX' });
    expect(await listKind('document_mismatch')).toMatchObject([{ evidence: { reason: 'elsewhere' } }]);

    await postReceipt(manager, vehicle.id, { id, date: '2027-01-04' });

    expect(await listKind('document_mismatch')).toEqual([]);
  });

  it("is no finding while the driver's phone has not synced since", async () => {
    server.clock.offsetMs = 4 * DAY_MS;

    await postReceipt(manager, vehicle.id, { date: '2027-01-10' });

    expect(await listKind('document_mismatch')).toEqual([]);
  });

  it("is no finding before the truck's first log", async () => {
    await postReceipt(manager, vehicle.id, { date: '2026-12-20' });

    expect(await listKind('document_mismatch')).toEqual([]);
  });
});

it('closes an expiring licence when the manager enters the new date', async () => {
  await driver.send(profileRoutes.update, { body: { licenseExpiresOn: '2027-01-20' } });
  expect(await listKind('expiring_credential')).toHaveLength(1);

  await manager.send(companyRoutes.correctIdentity, { params: driver.user, body: { licenseExpiresOn: '2031-01-20' } });

  expect(await listKind('expiring_credential')).toEqual([]);
});
