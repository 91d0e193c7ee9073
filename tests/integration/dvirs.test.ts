import { dvirRoutes } from '@dutyline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { addDriver } from '../../dev/api/testAccounts';
import { buildDvirReport } from '../../dev/api/testRecords';
import { selectEquipment } from '../../mobile/src/lib/duty-tracking/driverActions';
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
    await selectEquipment(phone.services, phone.account, { vehicleId: vehicle.id });

    await expect(phone.selectStatus('D')).rejects.toMatchObject({ code: 'unsafe_defect' });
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
