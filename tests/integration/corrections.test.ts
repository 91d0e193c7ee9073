import {
  companyRoutes,
  getRoadsideRange,
  getWeekRange,
  HOUR_MS,
  logEditRoutes,
  readOutputFile,
  safetyRoutes,
  transferRoutes,
  unassignedRoutes,
} from '@dutyline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { addDriver, addVehicle } from '../../dev/api/testAccounts';
import { certifyDates, changeEquipment, declineDrive } from '../../mobile/src/lib/duty-tracking/driverActions';
import { claimException } from '../../mobile/src/lib/duty-tracking/ruleActions';
import { readOwnReportRecords } from '../../mobile/src/lib/inspection/ownReport';
import { readEditRequests } from '../../mobile/src/lib/log-edits/readEditRequests';
import {
  answerEditRequest,
  claimDrive,
  offerDriveToCoDriver,
  requestDriveReturn,
} from '../../mobile/src/lib/log-edits/recordLogEdit';
import { driveAndPark, listPhoneEvents, listPhoneStatuses } from '../support/drivingLog';
import { listQueueRows } from '../support/phoneActions';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
let manager, driver, vehicle, phone;

beforeEach(async () => {
  ({ manager, driver, vehicle } = await server.createFleet());
  phone = await server.startPhone(driver);
  await phone.pairUnit();
});

async function readFile(route, id) {
  return readOutputFile((await manager.send(route, { params: { id }, query: { format: 'json' } })).text);
}
const readDriverFile = () => readFile(transferRoutes.getOutputFile, driver.user.id);

describe('an unidentified drive of 70 minutes', () => {
  let drive;
  const listServerDrives = async (state) => (await manager.send(unassignedRoutes.list, { query: { state } })).items;
  const resolveAs = (driverId, annotation) =>
    manager.send(unassignedRoutes.resolve, { params: drive, body: { driverId, annotation } });

  beforeEach(async () => {
    await phone.changeStatus('SB', 1);
    await phone.services.session.signOut(driver.user.id);
    await driveAndPark(phone, 70);
    await phone.signIn(driver);
    [drive] = await listServerDrives('open');
  });

  describe('that was claimed', () => {
    beforeEach(async () => {
      await claimDrive(phone.services, phone.account, drive, 'Mine');
      await phone.syncNow();
    });

    async function returnDrive() {
      await requestDriveReturn(phone.services, phone.account, (await phone.readTimeline())[1].id, 'Wrong drive');
      await phone.syncNow();
    }

    it('keeps its intermediate log active in the unidentified profile', async () => {
      const { events, unidentified } = await readDriverFile();

      expect([...events, ...unidentified].filter(({ eventType }) => eventType === '2')).toMatchObject([
        { recordStatus: '1', origin: '1' },
      ]);
    });

    it("leaves the driver's rest whole after its return", async () => {
      await returnDrive();

      expect(await listPhoneStatuses(phone)).toEqual(['SB', 'SB']);
    });

    it('causes no refusal when it is returned twice without a signal', async () => {
      await phone.setAirplaneMode(true);
      await returnDrive();
      await returnDrive();

      await phone.setAirplaneMode(false);

      expect(listQueueRows(phone)).toEqual([]);
    });

    it("counts toward the driver's miles in the safety rates", async () => {
      await server.runJobs(HOUR_MS);

      const { rates } = await manager.send(safetyRoutes.listRates, { query: getWeekRange('2027-01-08') });

      expect(rates).toMatchObject([{ driverId: driver.user.id, miles: expect.closeTo(70, 0) }]);
    });

    it('is open again after its return', async () => {
      await returnDrive();

      expect(await listServerDrives('open')).toEqual([drive]);
    });
  });

  it('cannot be assigned to a deactivated driver', async () => {
    await manager.send(companyRoutes.updateUser, { params: driver.user, body: { active: false } });

    await expect(resolveAs(driver.user.id, 'Yours')).rejects.toMatchObject({ code: 'driver_deactivated' });
  });

  it('is open again after its assignment was withdrawn', async () => {
    await resolveAs(driver.user.id, 'Yours');
    const { items } = await manager.send(logEditRoutes.listPending, { query: { drivingPeriodId: drive.id } });

    await manager.send(logEditRoutes.withdraw, { params: items[0], body: {} });

    expect(await listServerDrives('open')).toHaveLength(1);
  });

  it("does not put a driver with a pending assignment in another driver's user list", async () => {
    await resolveAs((await addDriver(manager, { lastName: 'Gill' })).user.id, 'Yours');

    expect((await readDriverFile()).users.map(({ lastName }) => lastName)).toEqual(['Rivera', 'Unidentified']);
  });

  it('shows the manager who has declined it', async () => {
    await declineDrive(phone.services, phone.account, drive);
    await phone.syncNow();

    expect(await listServerDrives('open')).toMatchObject([{ declinedDriverIds: [driver.user.id] }]);
  });

  it("has the manager's note in the driver's file", async () => {
    await resolveAs(null, 'Mechanic road test');

    expect((await readDriverFile()).annotations.at(-1).annotation).toBe('Mechanic road test');
  });

  it("has the manager's note on the phone after a change of truck", async () => {
    const otherVehicle = await addVehicle(manager, { unitNumber: '305' });
    await phone.syncNow();
    await changeEquipment(phone.services, phone.account, { vehicleId: otherVehicle.id });
    await resolveAs(null, 'Mechanic road test');
    await phone.syncNow();

    const { drives } = await readOwnReportRecords(
      phone.services.database,
      phone.account,
      phone.fleet,
      getRoadsideRange('2027-01-08'),
      server.clock.now(),
    );

    expect(drives).toMatchObject([{ explanation: 'Mechanic road test' }]);
  });

  it("is in its vehicle's file", async () => {
    expect((await readFile(transferRoutes.getVehicleOutputFile, vehicle.id)).unidentified).toHaveLength(3);
  });

  it('can be transferred by its vehicle', async () => {
    const body = { vehicleId: vehicle.id, method: 'web', commentKey: '' };

    expect(await manager.send(transferRoutes.create, { body })).toMatchObject({ state: 'sent', driverId: null });
  });
});

it('refuses to return driving that was recorded for the driver', async () => {
  await driveAndPark(phone, 5);

  await requestDriveReturn(phone.services, phone.account, (await phone.readTimeline())[0].id, 'Not mine');
  await phone.syncNow();

  expect(listQueueRows(phone)).toMatchObject([{ errorCode: 'driving_protected' }]);
});

it('has the present odometer in the header 55 minutes into a drive', async () => {
  await phone.driveAt(60, 55);

  expect(Number((await readDriverFile()).header.odometer)).toBeGreaterThanOrEqual(120_521);
});

it('records one certification for a double tap', async () => {
  await phone.changeStatus('ON');

  await Promise.all([1, 2].map(() => certifyDates(phone.services, phone.account, ['2027-01-08'])));

  expect(await listPhoneEvents(phone, 'CERTIFICATION')).toHaveLength(1);
});

it('tells the manager when an exception withdraws a violation', async () => {
  await phone.services.engineLink.unpairUnit(vehicle.id);
  await phone.changeStatus('D');
  server.clock.offsetMs += 12 * HOUR_MS;
  await phone.changeStatus('OFF', 1);

  await claimException(phone.services, phone.account, 'ADVERSE_CONDITIONS', 'Snow storm');
  await phone.syncNow();

  expect((await server.listNotifications(manager)).at(-1).title).toBe('An exception withdrew a violation');
});

describe('in a team', () => {
  let coDriver;

  beforeEach(async () => {
    coDriver = await addDriver(manager, { lastName: 'Gill' });
    await phone.changeStatus('SB', 1);
    await phone.services.session.signInCoDriver(coDriver.token, phone.account);
    await phone.services.session.switchToCoDriver();
    await driveAndPark(phone, 10);
  });

  it('the header has no co-driver after they sign out', async () => {
    await phone.services.session.signOut(coDriver.user.id);
    await phone.syncNow();

    expect((await readDriverFile()).header.coDriverLastName).toBe('');
  });

  it("moving a drive can restore the first driver's rest", async () => {
    await offerDriveToCoDriver(
      phone.services,
      phone.account,
      (await phone.readTimeline())[1].id,
      'Forgot to swap',
      true,
    );
    await phone.syncNow();
    const [request] = await readEditRequests(phone.services.database, coDriver.user.id);

    await answerEditRequest(phone.services, phone.account, request, true);
    await phone.syncNow();

    expect(await listPhoneStatuses(phone)).toEqual(['SB', 'SB']);
  });
});
