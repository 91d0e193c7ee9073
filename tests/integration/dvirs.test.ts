import {
  dvirRoutes,
  listDefectNotes,
  maintenanceRoutes,
  needsSignOff,
  snapshotRoute,
  vehicleRoutes,
} from '@dutyline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { addDriver, addUser, addVehicle, buildVin } from '../../dev/api/testAccounts';
import { buildDvirReport } from '../../dev/api/testRecords';
import { changeEquipment } from '../../mobile/src/lib/duty-tracking/driverActions';
import { createDraft, dvirFormSchema, saveDvir } from '../../mobile/src/lib/dvir/dvirDraft';
import { buildDriverEvent, uploadEvents } from '../support/eventUploads';
import { saveInspection } from '../support/phoneActions';
import { setUpTestServer } from '../support/setUpTestServer';
import { getTestTime, TEST_START_AT } from '../support/testClock';

const server = setUpTestServer();
const UNSAFE_TIRE = { part: 'tires', note: 'Sidewall cut', isUnsafe: true };
let manager, driver, vehicle, defect;

beforeEach(async () => {
  ({ manager, driver, vehicle } = await server.createFleet());
  [defect] = (
    await driver.send(dvirRoutes.create, { body: buildDvirReport(vehicle.id, TEST_START_AT, [UNSAFE_TIRE]) })
  ).defects;
});

const readDefect = async () => (await manager.send(dvirRoutes.get, { params: { id: defect.dvirId } })).defects[0];
const signOff = () =>
  manager.send(dvirRoutes.signOff, { params: defect, body: { state: 'repaired', note: 'New tire' } });
const reportAnswer = (answer?) =>
  driver.send(dvirRoutes.create, {
    body: buildDvirReport(vehicle.id, getTestTime(5), [], {
      defectAnswers: answer ? [{ defectId: defect.id, answer }] : [],
    }),
  });

describe('an unsafe defect', () => {
  it('is not cleared by a later report without defects', async () => {
    await reportAnswer();

    expect(await readDefect()).toMatchObject({ state: 'open' });
  });

  it('is not cleared by the answer "not needed"', async () => {
    await reportAnswer('not_needed');

    expect(await readDefect()).toMatchObject({ state: 'open' });
  });

  it('is cleared by the answer "repaired"', async () => {
    await reportAnswer('repaired');

    expect(await readDefect()).toMatchObject({ state: 'repaired' });
  });

  it("stores the carrier's and the next driver's signatures", async () => {
    await signOff();
    await reportAnswer('reviewed');

    expect(await readDefect()).toMatchObject({
      certification: { signerName: 'Dana Okafor', signedAt: TEST_START_AT },
      review: { signerName: 'Maria Rivera', signedAt: getTestTime(5) },
    });
  });

  it('is reported again when a driver finds it after a sign-off', async () => {
    await signOff();

    expect((await reportAnswer('still_there')).defects).toMatchObject([{ ...UNSAFE_TIRE, state: 'open' }]);
  });

  it('blocks D for another driver of that vehicle', async () => {
    const phone = await server.startPhone(await addDriver(manager));
    await changeEquipment(phone.services, phone.account, { vehicleId: vehicle.id });

    await expect(phone.changeStatus('D')).rejects.toMatchObject({ code: 'unsafe_defect' });
  });

  it('does not stop automatic driving, which alerts the driver and the manager', async () => {
    const phone = await server.startPhone(driver);
    await phone.pairUnit();

    await phone.driveAt(30, 1);

    expect(await phone.readTimeline()).toMatchObject([{ status: 'D' }]);
    expect(phone.notifications).toMatchObject([{ body: 'Tires: Sidewall cut' }]);
    expect((await server.listNotifications(manager)).at(-1).title).toBe('Truck 204 moved with an unsafe defect');
  });
});

it('applies the reports of a batch in order', async () => {
  const firstReport = buildDvirReport(vehicle.id, getTestTime(1), [{ part: 'horn', note: 'No sound' }]);
  const defectAnswers = [{ defectId: `${firstReport.id}_horn`, answer: 'repaired' }];
  const secondReport = buildDvirReport(vehicle.id, getTestTime(2), [], { defectAnswers });

  await driver.send(dvirRoutes.createMany, { body: { reports: [firstReport, secondReport] } });

  expect(await manager.send(dvirRoutes.get, { params: firstReport })).toMatchObject({ defectState: 'repaired' });
});

const listAlertedDefects = async () => (await manager.send(snapshotRoute, {})).defects.filter(needsSignOff);
const reportAgain = (minute, fields = {}) =>
  driver.send(dvirRoutes.create, {
    body: buildDvirReport(vehicle.id, getTestTime(minute), [{ ...UNSAFE_TIRE, ...fields }]),
  });

describe('the answer "still there"', () => {
  it('puts the defect on that report', async () => {
    expect(await reportAnswer('still_there')).toMatchObject({ defectState: 'open', defects: [{ id: defect.id }] });
  });

  it('reopens a defect that a manager signed off while the form was open', async () => {
    const phone = await server.startPhone(driver);
    const draft = createDraft(phone.services.dutyTracker.getState(), 'pre', vehicle.id);
    draft.answerByDefectId[defect.id] = 'still_there';
    await signOff();
    await phone.syncNow();

    await saveDvir(phone.services, phone.account, dvirFormSchema.parse(draft), phone.fleet.defects, 'M1 1L9 9');
    await phone.syncNow();

    expect(await readDefect()).toMatchObject({
      state: 'open',
      review: null,
      earlierCertifications: [{ note: 'New tire' }],
    });
  });
});

describe('a defect that is reported again', () => {
  it('is closed by one sign-off', async () => {
    await reportAgain(-2);
    await reportAgain(-1);

    await signOff();

    expect(await listAlertedDefects()).toEqual([]);
  });

  it('keeps each description', async () => {
    await reportAgain(1, { note: 'Cord showing' });

    expect(listDefectNotes((await listAlertedDefects())[0])).toEqual(['Sidewall cut', 'Cord showing']);
  });

  it('stays closed when the same report from before the sign-off arrives late', async () => {
    await signOff();

    await reportAgain(-1);

    expect(await listAlertedDefects()).toEqual([]);
  });

  it('is a new defect when a late report describes something else', async () => {
    await signOff();

    await reportAgain(-1, { note: 'Right drive tire is flat' });

    expect(await listAlertedDefects()).toMatchObject([{ note: 'Right drive tire is flat' }]);
  });

  it('can be answered by the id that an offline phone gave it', async () => {
    const report = await reportAgain(1);
    const defectAnswers = [{ defectId: `${report.id}_tires`, answer: 'repaired' }];

    await driver.send(dvirRoutes.create, { body: buildDvirReport(vehicle.id, getTestTime(2), [], { defectAnswers }) });

    expect(await readDefect()).toMatchObject({ state: 'repaired' });
  });
});

describe('a driver\'s answer "repaired" to an unsafe defect', () => {
  beforeEach(() => {
    const defectAnswers = [{ defectId: defect.id, answer: 'repaired', repairedBy: 'Joe’s Tires' }];
    return driver.send(dvirRoutes.create, { body: buildDvirReport(vehicle.id, TEST_START_AT, [], { defectAnswers }) });
  });

  it('stays in the alerts, with who repaired it', async () => {
    expect(await listAlertedDefects()).toMatchObject([{ certification: { repairedBy: 'Joe’s Tires' } }]);
  });

  it('leaves the alerts when a manager signs it off', async () => {
    await signOff();

    expect(await listAlertedDefects()).toEqual([]);
  });

  it("is one repair in the history after the manager's sign-off", async () => {
    await signOff();

    const { records } = await manager.send(maintenanceRoutes.get, { params: vehicle });
    expect(records).toMatchObject([{ part: 'tires', performedBy: 'Joe’s Tires', note: 'New tire' }]);
  });
});

it("refuses a second manager's sign-off", async () => {
  const secondManager = await addUser(manager, 'manager');
  await signOff();

  const signing = secondManager.send(dvirRoutes.signOff, {
    params: defect,
    body: { state: 'not_needed', note: 'Fine' },
  });

  await expect(signing).rejects.toMatchObject({ code: 'already_signed_off' });
});

it('accepts the repeat of a sign-off', async () => {
  await signOff();

  await expect(signOff()).resolves.toEqual({});
});

it("keeps a report's unit number and VIN when the truck's change", async () => {
  await manager.send(vehicleRoutes.update, {
    params: vehicle,
    body: { ...vehicle, unitNumber: '999', vin: buildVin('999') },
  });

  const { header } = await manager.send(dvirRoutes.get, { params: { id: defect.dvirId } });

  expect(header).toMatchObject({ unitNumber: '204', vin: vehicle.vin });
});

describe('choosing an unsafe truck during D', () => {
  it('is refused', async () => {
    const phone = await server.startPhone(driver);
    await phone.changeStatus('D');

    await expect(changeEquipment(phone.services, phone.account, { vehicleId: vehicle.id })).rejects.toMatchObject({
      code: 'unsafe_defect',
    });
  });

  it('alerts the manager when the phone did not know the defect', async () => {
    await uploadEvents(driver, [
      buildDriverEvent(driver, { status: 'D' }, { vehicle: null }),
      buildDriverEvent(driver, { status: 'EQUIPMENT_CHANGE', startAt: getTestTime(1) }, { vehicle }),
    ]);

    expect((await server.listNotifications(manager)).at(-1).title).toBe('Truck 204 moved with an unsafe defect');
  });
});

describe('a report for another truck than the linked one', () => {
  let phone, otherVehicle;

  beforeEach(async () => {
    otherVehicle = await addVehicle(manager, { unitNumber: '205' });
    phone = await server.startPhone(driver);
    await phone.pairUnit();
    await saveInspection(phone, otherVehicle.id);
    await phone.syncNow();
  });

  it('keeps the link', () => {
    expect(phone.services.engineLink.store.getState().isConnected).toBe(true);
  });

  it("does not get the linked truck's odometer", async () => {
    const { items } = await manager.send(dvirRoutes.list, { query: { vehicleId: otherVehicle.id } });

    expect(items).toMatchObject([{ odometer: null }]);
  });
});
