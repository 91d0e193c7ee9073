import { csvTextSchema, dvirRoutes, maintenanceRoutes, snapshotRoute, vehicleRoutes } from '@dutyline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildDvirReport, buildServiceRecord, buildServiceSchedule } from '../../dev/api/testRecords';
import { reviewServicesJob } from '../../server/src/equipment/maintenance/reviewServices';
import { buildDriverEvent, uploadEvents } from '../support/eventUploads';
import { setUpTestServer } from '../support/setUpTestServer';
import { TEST_START_AT } from '../support/testClock';

const server = setUpTestServer();
let manager, driver, vehicle, schedule;

beforeEach(async () => {
  ({ manager, driver, vehicle } = await server.createFleet());
  schedule = buildServiceSchedule(vehicle.id, { intervalMiles: 25_000 }, { date: '2026-10-01', odometer: 100_000 });
  await manager.send(maintenanceRoutes.saveSchedule, { body: schedule });
});

const listDueServices = async () => (await manager.send(snapshotRoute, {})).dueServices;

async function recordOdometer(odometer: number) {
  await uploadEvents(driver, [buildDriverEvent(driver, { status: 'ON', odometer }, { vehicle })]);
  await reviewServicesJob.run(server.dependencies);
}

it('raises no alert early in the interval', async () => {
  await recordOdometer(110_000);

  expect(await listDueServices()).toEqual([]);
});

it('uses the odometer of an inspection for a truck without an ELD unit', async () => {
  await driver.send(dvirRoutes.create, { body: buildDvirReport(vehicle.id, TEST_START_AT, [], { odometer: 124_000 }) });

  const { services } = await manager.send(maintenanceRoutes.get, { params: vehicle });

  expect(services).toMatchObject([{ state: 'dueSoon', remainingMiles: 1000 }]);
});

describe('a service that the odometer has passed', () => {
  const completeService = async (fields = {}) => {
    const body = buildServiceRecord(vehicle.id, '2027-01-08', {
      scheduleId: schedule.id,
      odometer: 125_500,
      ...fields,
    });
    await manager.send(maintenanceRoutes.saveRecord, { body });
    return body;
  };

  beforeEach(() => recordOdometer(125_500));

  it('is among the alerts', async () => {
    expect(await listDueServices()).toMatchObject([{ name: 'Oil change', state: 'overdue' }]);
  });

  it('notifies the manager once', async () => {
    await reviewServicesJob.run(server.dependencies);

    expect(await server.listNotifications(manager)).toMatchObject([{ title: 'Truck 204: service overdue' }]);
  });

  it('leaves the alerts when it is completed', async () => {
    await completeService();

    expect(await listDueServices()).toEqual([]);
  });

  it('returns when its completion is deleted', async () => {
    await manager.send(maintenanceRoutes.deleteRecord, { params: await completeService() });

    expect(await listDueServices()).toHaveLength(1);
  });

  it('leaves the alerts when its truck is deleted', async () => {
    await manager.send(vehicleRoutes.delete, { params: vehicle });
    await reviewServicesJob.run(server.dependencies);

    expect(await listDueServices()).toEqual([]);
  });

  it('is exported with who, when, the note as text and the cost', async () => {
    await completeService({ note: '=15W-40', cost: 385.5 });

    const text = await manager.send(
      { ...maintenanceRoutes.get, response: csvTextSchema },
      { params: vehicle, query: { format: 'csv' } },
    );

    expect(text).toContain("2027-01-08,Oil change,125500,,Crossroads Truck Repair,'=15W-40,385.50,Dana Okafor");
  });
});
