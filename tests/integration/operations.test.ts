import { existsSync, renameSync } from 'node:fs';
import {
  deviceRoutes,
  healthRoute,
  HOUR_MS,
  iftaRoutes,
  mediaRoutes,
  positionRoutes,
  safetyRoutes,
} from '@dutyline/core';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createInjectHandler } from '../../dev/api/inProcessHttpClient';
import { pairDevice } from '../../dev/api/testAccounts';
import { buildSamplePhotoForm } from '../../dev/stand-ins/simulatedFiles';
import { sendRequest } from '../../mobile/src/api/sendRequest';
import { sendResetCodeJob } from '../../server/src/accounts/sign-in/passwordChanges';
import { buildServer } from '../../server/src/app';
import { ClockMonitor } from '../../server/src/infrastructure/clock/ClockMonitor';
import { enqueueJob } from '../../server/src/infrastructure/jobs/jobQueue';
import { MediaStore } from '../../server/src/infrastructure/media-store/MediaStore';
import { savePushToken } from '../../server/src/notifications/queries';
import { runWorker } from '../../server/src/worker';
import { listQueueRows } from '../support/phoneActions';
import { buildDrive, ILLINOIS, postPositions } from '../support/positions';
import { setUpTestServer } from '../support/setUpTestServer';
import { getTestTime, TEST_START_AT } from '../support/testClock';

const server = setUpTestServer();
let manager, driver, vehicle;

beforeEach(async () => {
  ({ manager, driver, vehicle } = await server.createFleet());
});

describe('late positions', () => {
  const countPendingRows = async () =>
    (await server.database.selectFrom('pendingMileage').selectAll().where('vehicleId', '=', vehicle.id).execute())
      .length;

  beforeEach(async () => {
    await postPositions(driver, buildDrive(vehicle.id, ILLINOIS, 10));
    await manager.send(positionRoutes.listLatest, {});
  });

  it('start no recalculation when they are repeats', async () => {
    await postPositions(driver, buildDrive(vehicle.id, ILLINOIS, 1));

    expect(await countPendingRows()).toBe(0);
  });

  it('are left to the job by the map', async () => {
    await postPositions(driver, buildDrive(vehicle.id, ILLINOIS, 1, { startAt: '2026-07-03T12:00:00Z' }));

    await manager.send(positionRoutes.listLatest, {});

    expect(await countPendingRows()).toBe(1);
  });
});

describe('a missing media directory', () => {
  const { directory } = server.mediaStore;
  const uploadPhoto = () => driver.send(mediaRoutes.upload, { query: {}, body: buildSamplePhotoForm() });
  let key;

  beforeEach(async () => {
    ({ key } = await uploadPhoto());
    renameSync(directory, `${directory}.unmounted`);
    return () => renameSync(`${directory}.unmounted`, directory);
  });

  it('fails the health check', async () => {
    await expect(sendRequest(server.httpClient, healthRoute, {})).rejects.toMatchObject({ code: 'media_unavailable' });
  });

  it('is not created at the start', () => {
    expect(existsSync(new MediaStore(directory).directory)).toBe(false);
  });

  it('gives an upload a status that the phone retries', async () => {
    await expect(uploadPhoto()).rejects.toMatchObject({ status: 503 });
  });

  it('gives a download an error that is not cached', async () => {
    const { headers } = await server.app.inject({
      url: `/media/${key}`,
      headers: { authorization: `Bearer ${manager.token}` },
    });

    expect(headers['cache-control']).toBe('no-store');
  });
});

it('relays a push while SMTP hangs', async () => {
  const shutdown = new AbortController();
  const sendMail = vi.fn(() => new Promise((resolve) => shutdown.signal.addEventListener('abort', resolve)));
  const sendPush = vi.fn();
  const worker = runWorker({ ...server.dependencies, mailer: { sendMail }, pushRelay: { sendPush } }, shutdown.signal);
  onTestFinished(() => {
    sendMail.mockResolvedValue(undefined);
    shutdown.abort();
    return worker;
  });
  for (let index = 0; index < 8; index += 1)
    await enqueueJob(server.database, sendResetCodeJob, { email: driver.user.email });
  await vi.waitFor(() => expect(sendMail).toHaveBeenCalledTimes(4), 20_000);
  await savePushToken(server.database, manager.user.id, manager.user.id, { platform: 'ios', token: 'token' });

  await driver.send(safetyRoutes.report, {
    body: { id: crypto.randomUUID(), vehicleId: vehicle.id, type: 'collision', at: TEST_START_AT },
  });

  await vi.waitFor(() => expect(sendPush).toHaveBeenCalled(), 20_000);
});

describe('a changed JWT_SECRET', () => {
  let restartedApp;

  beforeEach(async () => {
    restartedApp = await buildServer({ ...server.dependencies, jwtSecret: crypto.randomUUID() });
    return () => restartedApp.close();
  });

  it('shows the manager a tracker that is refused', async () => {
    const tracker = await pairDevice(manager, vehicle.id, { type: 'tracker', serial: 'GPS-1' });

    await restartedApp.inject({
      method: 'POST',
      url: '/positions',
      headers: { authorization: `Bearer ${tracker.token}` },
    });

    expect((await manager.send(deviceRoutes.list, { params: vehicle })).items).toMatchObject([
      { refusedAt: TEST_START_AT },
    ]);
  });

  it('lets a phone send its unassigned driving after the next sign-in', async () => {
    const phone = await server.startPhone(driver);
    await phone.pairUnit();
    phone.handleRequest = createInjectHandler(restartedApp);
    await phone.syncNow();
    await phone.driveAt(50, 5);
    await phone.driveAt(0, 7);

    await phone.signIn(driver);
    await phone.waitMinutes(1);

    expect(listQueueRows(phone).filter(({ kind }) => kind === 'event')).toEqual([]);
  });
});

describe('a server clock that is two hours behind', () => {
  beforeEach(() => {
    server.clock.offsetMs = -2 * HOUR_MS;
  });

  it("is reported from the phones' times", async () => {
    const monitor = new ClockMonitor(server.database, server.clock, server.dependencies.logger);
    for (const userId of ['a', 'b', 'c']) monitor.recordPhoneTime(userId, Date.parse(TEST_START_AT));

    expect(await monitor.checkClock()).toMatch(/-72\d\d s from the phones'/);
  });

  it('loses no miles', async () => {
    await postPositions(driver, buildDrive(vehicle.id, ILLINOIS, 50, { startAt: getTestTime(-50) }));
    server.clock.offsetMs = 0;

    expect((await manager.send(iftaRoutes.getReport, { query: { quarter: '2027-Q1' } })).totalMiles).toBe(50);
  });
});
