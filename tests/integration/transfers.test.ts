import { execFileSync } from 'node:child_process';
import { verify } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { DAY_MS, MINUTE_MS, transferRoutes, vehicleRoutes } from '@dutyline/core';
import { simpleParser } from 'mailparser';
import { beforeEach, describe, expect, it } from 'vitest';
import { requestTransfer } from '../../mobile/src/lib/inspection/inspectionActions';
import { getSelfTestState, transferSelfTestJob } from '../../server/src/logbook/transfers/selfTest';
import { buildDriverEvent, uploadEvents } from '../support/eventUploads';
import { setUpTestServer } from '../support/setUpTestServer';
import { TEST_START_AT } from '../support/testClock';

const server = setUpTestServer();
let manager, driver, vehicle;

beforeEach(async () => {
  ({ manager, driver, vehicle } = await server.createFleet());
  server.regulator.status = 'Valid';
  server.regulator.submissions.length = 0;
});

const postTransfer = (fields = {}) =>
  driver.send(transferRoutes.create, {
    body: { driverId: driver.user.id, method: 'web', commentKey: 'INSP 4417', ...fields },
  });
const getOutputFile = () =>
  manager.send(transferRoutes.getOutputFile, { params: driver.user, query: { format: 'json' } });

describe('an offline transfer', () => {
  let phone;

  beforeEach(async () => {
    phone = await server.startPhone(driver);
    await phone.setAirplaneMode(true);
    await phone.changeStatus('ON', 1, 'Scale <house> & co');
    await requestTransfer(phone.services, phone.account, { method: 'web', commentKey: '' });
  });

  it('contains the events that were recorded offline before it', async () => {
    await phone.setAirplaneMode(false);

    expect(server.regulator.submissions[0].OutputFileBody).toContain(',Scale <house> & co,');
  });

  it('keeps the date range of the request', async () => {
    server.clock.offsetMs += 2 * DAY_MS;

    await phone.setAirplaneMode(false);

    expect((await manager.send(transferRoutes.list, { query: {} })).items).toMatchObject([
      { state: 'sent', firstDate: '2027-01-01', lastDate: '2027-01-08' },
    ]);
  });
});

describe('the web service', () => {
  it('receives the file with its CR line terminators', async () => {
    await postTransfer({ commentKey: '' });

    expect(server.regulator.submissions[0].OutputFileBody).toBe((await getOutputFile()).text);
  });

  it('fails a transfer with HTTP 200 and Status Error', async () => {
    server.regulator.status = 'Error';

    expect(await postTransfer()).toMatchObject({ state: 'failed', response: expect.stringContaining('Invalid Date') });
  });

  it('gets one submission from a repeated POST /transfers', async () => {
    const id = crypto.randomUUID();

    await Promise.all([postTransfer({ id }), postTransfer({ id })]);
    await postTransfer({ id });
    await server.runJobs(MINUTE_MS);

    expect(server.regulator.submissions).toHaveLength(1);
  });

  it('is retried after a transient failure', async () => {
    server.regulator.status = 'Unavailable';
    expect(await postTransfer()).toMatchObject({ state: 'queued' });

    server.regulator.status = 'Valid';
    await server.runJobs(MINUTE_MS);

    expect((await driver.send(transferRoutes.list, { query: {} })).items).toMatchObject([{ state: 'sent' }]);
  });

  it('sets the transfer malfunction after four failed self-tests', async () => {
    server.regulator.status = 'Unavailable';
    for (let dayIndex = 0; dayIndex < 4; dayIndex += 1) {
      server.clock.offsetMs += DAY_MS;
      await transferSelfTestJob.run(server.dependencies);
    }

    const phone = await server.startPhone(driver);

    expect(phone.services.dutyTracker.getState().activeFaults).toEqual(['4', 'S']);
  });
});

it('fails the self-test when the mail server refuses the connection', async () => {
  server.regulator.status = 'Valid';
  await server.database.updateTable('transferSelfTest').set({ failureCount: 0, dueAt: TEST_START_AT }).execute();
  const mailer = { verifyConnection: () => Promise.reject(new Error('connection refused')) };

  await transferSelfTestJob.run({ ...server.dependencies, mailer });

  expect((await getSelfTestState(server.database)).failureCount).toBe(1);
});

it('fails a transfer, and says to show the screen, without regulator configuration', async () => {
  const { regulator } = server.dependencies;
  server.dependencies.regulator = undefined;

  const transfer = await postTransfer().finally(() => (server.dependencies.regulator = regulator));

  expect(transfer).toMatchObject({ state: 'failed', response: expect.stringContaining('Show the officer') });
});

it('notifies the driver of a transfer that fails', async () => {
  const { regulator } = server.dependencies;
  server.dependencies.regulator = undefined;

  await postTransfer().finally(() => (server.dependencies.regulator = regulator));

  expect(await server.listNotifications(driver)).toMatchObject([{ title: 'Log transfer failed' }]);
});

it('signs an e-mail with RSASSA-PSS', async () => {
  await postTransfer({ method: 'email', commentKey: '' });

  const structure = execFileSync('openssl', ['cms', '-cmsout', '-print'], {
    input: server.listMail('regulator@example.com').at(-1).raw,
  });

  expect(String(structure)).toContain('rsassaPss');
});

it('sends an e-mail that openssl verifies and decrypts to the same bytes as the file', async () => {
  const [certificatePath, keyPath] = ['provider.pem', 'regulator.key'].map((name) =>
    path.join(server.mediaStore.directory, name),
  );
  writeFileSync(certificatePath, server.dependencies.regulator.certificate);
  writeFileSync(keyPath, server.regulator.privateKey);

  await postTransfer({ method: 'email', commentKey: '' });

  const verified = execFileSync('openssl', ['cms', '-verify', '-CAfile', certificatePath], {
    input: server.listMail('regulator@example.com').at(-1).raw,
    stdio: 'pipe',
  });
  const { attachments } = await simpleParser(
    execFileSync('openssl', ['cms', '-decrypt', '-inkey', keyPath], { input: verified }),
  );
  const { fileName, text } = await getOutputFile();
  expect(String(verified)).toMatch(new RegExp(`filename=${fileName}\\.\\d{6}\\.[\\w-]+\\.aes`));
  expect(attachments).toMatchObject([{ filename: fileName, content: Buffer.from(text) }]);
});

it("signs the record segments with the provider's key", async () => {
  const { text } = await getOutputFile();

  const signature = Buffer.from(text.split('\r')[7].split(',')[2], 'hex');
  const records = text.slice(text.indexOf('User List:'), text.indexOf('End of File:'));
  expect(verify('sha256', Buffer.from(records), server.dependencies.regulator.certificate, signature)).toBe(true);
});

it('leaves an earlier file unchanged when its vehicle is renamed', async () => {
  await uploadEvents(driver, [buildDriverEvent(driver, {}, { vehicle })]);
  const before = await getOutputFile();

  await manager.send(vehicleRoutes.update, { params: vehicle, body: { ...vehicle, unitNumber: '999' } });

  expect(await getOutputFile()).toEqual(before);
});
