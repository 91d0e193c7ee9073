// Usage: npx tsx tests/upgrade/createFixtures.ts FORMAT_NUMBER. Run it once, at the commit that releases the format.
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dumpDatabase } from '../support/databaseDumps';
import { TestServer } from '../support/TestServer';
import { readPhoneRecords, readServerRecords } from './readRecords';
import { recordHistory } from './recordHistory';

async function createFixtures(formatNumber: string) {
  const outputDirectory = path.join(__dirname, 'fixtures', `format-${formatNumber}`);
  // Throws if the directory exists, because a released format's fixtures never change.
  mkdirSync(outputDirectory);
  const writeOutput = (fileName, content) => writeFileSync(path.join(outputDirectory, fileName), content);

  const server = await new TestServer().start();
  const phone = await recordHistory(server);
  const expected = { phone: await readPhoneRecords(phone), server: await readServerRecords(server) };

  writeOutput('postgres.sql', dumpDatabase(server.databaseUrl));
  cpSync(server.mediaStore.directory, path.join(outputDirectory, 'media'), { recursive: true });
  phone.sqlite.exec('VACUUM');
  writeOutput('phone.sqlite', phone.sqlite.serialize());
  const environment = {
    clockOffsetMs: server.clock.offsetMs,
    jwtSecret: server.dependencies.jwtSecret,
    keychain: Object.fromEntries(phone.secureStorage.listEntries()),
    photoKeys: phone.simulation.store.getState().photoKeys,
    truck: phone.simulation.truck.store.getState(),
  };
  writeOutput('environment.json', JSON.stringify(environment));

  await phone.setAirplaneMode(false);
  await phone.syncNow();
  writeOutput('expected.json', JSON.stringify({ ...expected, serverAfterUpload: await readServerRecords(server) }));
  await server.stopPhones();
  await server.stop();
}

void createFixtures(process.argv[2]);
