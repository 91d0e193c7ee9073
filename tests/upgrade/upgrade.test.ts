import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { loadDump } from '../support/databaseDumps';
import { TestServer } from '../support/TestServer';
import { readPhoneRecords, readServerRecords } from './readRecords';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');

describe.each(readdirSync(FIXTURE_DIRECTORY))('data stored in %s', (formatName) => {
  const readFixture = (fileName) => readFileSync(path.join(FIXTURE_DIRECTORY, formatName, fileName));
  const expected = JSON.parse(readFixture('expected.json').toString());
  const environment = JSON.parse(readFixture('environment.json').toString());
  const server = new TestServer();
  let phone;

  beforeAll(async () => {
    await loadDump(server.databaseUrl, readFixture('postgres.sql').toString());
    cpSync(path.join(FIXTURE_DIRECTORY, formatName, 'media'), server.mediaStore.directory, { recursive: true });
    server.jwtSecret = environment.jwtSecret;
    server.clock.offsetMs = environment.clockOffsetMs;
    await server.start();

    phone = server.createPhone(new Sqlite(readFixture('phone.sqlite')));
    for (const [key, value] of Object.entries(environment.keychain)) await phone.secureStorage.setItem(key, value);
    await phone.start((simulation) => {
      simulation.store.setState({ isAirplaneMode: true, photoKeys: environment.photoKeys });
      simulation.truck.store.setState(environment.truck);
    });
  });

  afterAll(async () => {
    await server.stopPhones();
    await server.stop();
  });

  describe('before the phone reconnects', () => {
    let serverRecords, phoneRecords;

    beforeAll(async () => {
      serverRecords = await readServerRecords(server);
      phoneRecords = await readPhoneRecords(phone);
    });

    it.each(Object.keys(expected.server))('gives the same %s on the server', (name) => {
      expect(serverRecords[name]).toMatchObject(expected.server[name]);
    });

    it.each(Object.keys(expected.phone))('gives the same %s on the phone', (name) => {
      expect(phoneRecords[name]).toMatchObject(expected.phone[name]);
    });

    it('keeps the driver signed in', () => {
      expect(phone.account.user.id).toBe(expected.server.fleet.drivers[0].id);
    });
  });

  describe('after the phone reconnects', () => {
    let serverRecords;

    beforeAll(async () => {
      await phone.setAirplaneMode(false);
      await phone.syncNow();
      serverRecords = await readServerRecords(server);
    });

    it('uploads every queued record', () => {
      expect(phone.sqlite.prepare('SELECT kind, error_message FROM sync_queue').all()).toEqual([]);
    });

    it.each(Object.keys(expected.serverAfterUpload))('gives the same %s as the released code', (name) => {
      expect(serverRecords[name]).toMatchObject(expected.serverAfterUpload[name]);
    });
  });
});
