import { companyRoutes, driverRoutes, dutyLogRoutes, HOUR_MS } from '@dutyline/core';
import { sql } from 'kysely';
import { beforeEach, expect, it } from 'vitest';
import { addDriver } from '../../../../dev/api/testAccounts';
import { buildDriverEvent, uploadEvents } from '../../../../tests/support/eventUploads';
import { setUpTestServer } from '../../../../tests/support/setUpTestServer';
import { getTestTime } from '../../../../tests/support/testClock';

const server = setUpTestServer();
let manager, driver;

beforeEach(async () => {
  ({ manager, driver } = await server.createFleet());
});

it("refuses an event for another driver's log", async () => {
  const event = buildDriverEvent(await addDriver(manager));

  expect(await uploadEvents(driver, [event])).toMatchObject({ refused: [{ code: 'forbidden' }] });
});

it("refuses an event that names another company's vehicle", async () => {
  const { vehicle } = await server.createFleet();

  expect(await uploadEvents(driver, [buildDriverEvent(driver, {}, { vehicle })])).toMatchObject({
    refused: [{ code: 'unknown_vehicle' }],
  });
});

it("does not acknowledge an event whose id is in another driver's log", async () => {
  const otherDriver = await addDriver(manager);
  const { acceptedIds } = await uploadEvents(otherDriver, [buildDriverEvent(otherDriver)]);

  expect(await uploadEvents(driver, [buildDriverEvent(driver, { id: acceptedIds[0] })])).toMatchObject({
    acceptedIds: [],
    refused: [{ code: 'id_in_use' }],
  });
});

it('refuses a status recorded after a deactivation', async () => {
  await manager.send(companyRoutes.updateUser, { params: { id: driver.user.id }, body: { active: false } });

  const result = await uploadEvents(driver, [buildDriverEvent(driver, { startAt: '2027-01-08T12:01:00.000Z' })]);

  expect(result).toMatchObject({ refused: [{ code: 'recorded_after_deactivation' }] });
});

it.each(['DELETE FROM duty_events', "UPDATE duty_events SET status = 'OFF'"])(
  'rejects "%s" in the database',
  async (statement) => {
    await expect(sql.raw(statement).execute(server.database)).rejects.toThrow('is not allowed');
  },
);

it('returns a long log in pages that together hold every event', async () => {
  for (let batchIndex = 0; batchIndex < 4; batchIndex += 1) {
    await uploadEvents(
      driver,
      Array.from({ length: 400 }, () => buildDriverEvent(driver)),
    );
  }

  const firstPage = await driver.send(dutyLogRoutes.pullChanges, { query: { afterRevision: 0 } });
  const secondPage = await driver.send(dutyLogRoutes.pullChanges, { query: { afterRevision: firstPage.revision } });

  expect(firstPage.events).toHaveLength(1200);
  expect(firstPage.hasMore).toBe(true);
  expect(secondPage.events).toHaveLength(400);
  expect(secondPage.hasMore).toBe(false);
});

it("computes a driver's remaining hours for the manager", async () => {
  await uploadEvents(driver, [buildDriverEvent(driver, { status: 'D' })]);
  server.clock.offsetMs += 2 * HOUR_MS;

  const { items: drivers } = await manager.send(driverRoutes.list, { query: {} });

  expect(drivers).toMatchObject([{ currentStatus: { status: 'D' }, remainingMs: { drive: 9 * HOUR_MS } }]);
});

it('finds a status that began months before the requested day', async () => {
  await uploadEvents(driver, [buildDriverEvent(driver, { status: 'OFF', startAt: '2026-06-01T00:00:00.000Z' })]);

  expect(await server.readTimeline(driver)).toMatchObject([{ status: 'OFF' }]);
});

it('keeps the past statuses that precede a timing malfunction in sequence', async () => {
  const status = buildDriverEvent(driver, { seq: 0, startAt: getTestTime(-10) });
  const malfunction = buildDriverEvent(driver, {
    seq: 1,
    status: 'MALFUNCTION',
    faultCode: 'T',
    startAt: getTestTime(-60),
  });

  await uploadEvents(driver, [status, malfunction]);

  expect(await server.readTimeline(driver)).toHaveLength(1);
});
