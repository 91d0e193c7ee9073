import { setTimeout } from 'node:timers/promises';
import { HOUR_MS, toTimestamp } from '@dutyline/core';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { addDriver, addVehicle, createApiCaller, registerCompany } from '../../dev/api/testAccounts';
import { getDatabaseUrl } from '../../dev/server/databaseAdmin';
import { connectDatabase } from '../../server/src/infrastructure/database/connection';
import { enqueueJob } from '../../server/src/infrastructure/jobs/jobQueue';
import { updateMileageJob } from '../../server/src/mileage/tracks/jobs';
import { buildDriverEvent, uploadEvents } from '../support/eventUploads';
import { openNotificationSocket } from '../support/notificationSocket';
import { buildDrive, ILLINOIS, postPositions } from '../support/positions';
import { TestDeployment } from '../support/TestDeployment';

const OUTAGE_MS = 3000;
const RECOVERY_TIMEOUT_MS = 60_000;

const deployment = new TestDeployment();
const acknowledgedIds = [];
let survivor;
let manager;
let managerMessages;

/** Ends every connection to the database and refuses new ones for a while, as a restart of PostgreSQL does. */
async function interruptDatabase() {
  const admin = connectDatabase(getDatabaseUrl('postgres'));
  const name = new URL(deployment.databaseUrl).pathname.slice(1);
  await sql`ALTER DATABASE ${sql.id(name)} ALLOW_CONNECTIONS false`.execute(admin);
  await sql`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = ${name}`.execute(admin);
  await setTimeout(OUTAGE_MS);
  await sql`ALTER DATABASE ${sql.id(name)} ALLOW_CONNECTIONS true`.execute(admin);
  await admin.destroy();
}

/** Returns once the surviving instance runs a job that cannot finish before the database is interrupted. */
async function startBlockedJob() {
  const { database } = deployment;
  void sql`LOCK TABLE pending_mileage; SELECT pg_sleep(60)`.execute(database).catch(() => undefined);
  await enqueueJob(database, updateMileageJob, {}, { delayMs: 200 });
  await vi.waitUntil(
    async () =>
      (await sql`SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL`.execute(database)).rows.length > 0,
    RECOVERY_TIMEOUT_MS,
  );
}

/** Uploads one event after another, to each of `instances` in turn. */
async function uploadUntilAborted(driver, instances, signal) {
  for (let seq = 0; !signal.aborted; seq += 1) {
    const caller = createApiCaller(instances[seq % instances.length].httpClient, driver.token);
    const startAt = toTimestamp(Date.now());
    await uploadEvents(caller, [buildDriverEvent(driver, { seq, startAt })], startAt).then(
      ({ acceptedIds }) => acknowledgedIds.push(...acceptedIds),
      () => setTimeout(50),
    );
  }
}

function waitForUploads(uploadCount) {
  const expectedCount = acknowledgedIds.length + uploadCount;
  return vi.waitUntil(() => acknowledgedIds.length >= expectedCount, RECOVERY_TIMEOUT_MS);
}

describe('after one of two instances is killed and the database is interrupted under upload load', () => {
  beforeAll(async () => {
    await deployment.start();
    const instances = await Promise.all([deployment.startInstance(), deployment.startInstance()]);
    survivor = instances[1];
    manager = await registerCompany(survivor.httpClient);
    managerMessages = (await openNotificationSocket(survivor.baseUrl, manager)).messages;
    const drivers = await Promise.all(Array.from({ length: 6 }, () => addDriver(manager)));
    const load = new AbortController();
    const uploads = drivers.map((driver) => uploadUntilAborted(driver, instances, load.signal));

    try {
      await waitForUploads(50);
      await instances[0].stop('SIGKILL');
      await waitForUploads(50);
      await startBlockedJob();
      await interruptDatabase();
      await waitForUploads(50);
    } finally {
      load.abort();
      await Promise.all(uploads);
    }
  });
  afterAll(() => deployment.stop());

  it('has every acknowledged record', async () => {
    const rows = await deployment.database.selectFrom('dutyEvents').select('id').execute();

    expect(rows.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledgedIds));
  });

  it('alerts the manager who is connected to the other instance', async () => {
    const driver = await addDriver(manager);

    await uploadEvents(
      driver,
      [buildDriverEvent(driver, { status: 'D', startAt: toTimestamp(Date.now() - 9 * HOUR_MS) })],
      toTimestamp(Date.now()),
    );

    await expect
      .poll(() => managerMessages, { timeout: RECOVERY_TIMEOUT_MS })
      .toMatchObject([{ title: 'Break violation' }]);
  });

  it('runs background jobs', async () => {
    const { id } = await addVehicle(manager);

    await postPositions(manager, buildDrive(id, ILLINOIS, 10, { startAt: toTimestamp(Date.now() - HOUR_MS) }));

    await expect
      .poll(() => deployment.database.selectFrom('trips').select('miles').execute(), { timeout: RECOVERY_TIMEOUT_MS })
      .toHaveLength(1);
  });
});
