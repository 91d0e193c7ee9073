import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { REQUEST_COUNT_HEADER } from '@dutyline/core';
import { buildServer } from '@dutyline/server/src/app';
import { ClockMonitor } from '@dutyline/server/src/infrastructure/clock/ClockMonitor';
import { connectDatabase } from '@dutyline/server/src/infrastructure/database/connection';
import { migrateDatabase } from '@dutyline/server/src/infrastructure/database/migrate';
import { createLogger } from '@dutyline/server/src/infrastructure/logging/logger';
import { createSmtpMailer } from '@dutyline/server/src/infrastructure/mail/mailer';
import { MediaStore } from '@dutyline/server/src/infrastructure/media-store/MediaStore';
import { updateMileage } from '@dutyline/server/src/mileage/tracks/updateMileage';
import { runWorker } from '@dutyline/server/src/worker';
import cors from '@fastify/cors';
import accounts from '../accounts.json';
import { createInjectHandler, createInProcessHttpClient } from '../api/inProcessHttpClient';
import { TEST_PIN, TEST_SUPPORT_CONTACTS } from '../api/testAccounts';
import { CLOCK_OFFSET_HEADER } from '../devRoutes';
import { RegulatorMock } from '../mocks/RegulatorMock';
import { SmtpMock } from '../mocks/SmtpMock';
import { seedDatabase } from '../seed/seedDatabase';
import { SimulatedClock } from '../simulators/SimulatedClock';
import { advanceJobs } from './advanceJobs';
import { createDatabaseIfMissing, getDatabaseUrl } from './databaseAdmin';
import { loadDevState, saveClockOffset } from './devState';
import { registerDevRoutes } from './registerDevRoutes';

function printLogins(port: number): void {
  console.log(`\nAPI: http://localhost:${port}\n\nTest logins:`);
  for (const { role, email, password } of accounts) console.log(`  ${role.padEnd(8)} ${email.padEnd(24)} ${password}`);
  console.log(`\nEvery driver's inspection PIN is ${TEST_PIN}.\n`);
}

/** Starts the real server with a simulated clock, on a migrated and seeded database. Returns its port. */
export async function startDevServer(): Promise<number> {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const logger = createLogger('warn');
  const database = connectDatabase(databaseUrl, logger);
  await migrateDatabase(database, databaseUrl);
  const { databaseId, clockOffsetMs } = await loadDevState(database);
  const clock = new SimulatedClock(Date.now);
  clock.offsetMs = clockOffsetMs;

  const smtpUrl = await new SmtpMock(({ to, subject, text }) =>
    console.log(`E-mail to ${to}: ${subject}\n${text ?? ''}`),
  ).start();
  const mediaDirectory = process.env.MEDIA_DIRECTORY ?? path.join(__dirname, '../.data/media');
  await mkdir(mediaDirectory, { recursive: true });
  const dependencies = {
    isRegistrationOpen: true,
    clockMonitor: new ClockMonitor(database, clock, logger),
    database,
    databaseUrl,
    clock,
    logger,
    jwtSecret: databaseId,
    support: TEST_SUPPORT_CONTACTS,
    regulator: await new RegulatorMock().start(),
    mediaStore: new MediaStore(mediaDirectory),
    mailer: createSmtpMailer(smtpUrl, 'dutyline@example.com'),
  };
  const app = await buildServer(dependencies);
  await app.register(cors, { methods: '*', exposedHeaders: [CLOCK_OFFSET_HEADER, REQUEST_COUNT_HEADER], maxAge: 7200 });
  app.addHook('onRequest', async (request, reply) => {
    const phoneOffsetMs = Number(request.headers[CLOCK_OFFSET_HEADER]);
    if (phoneOffsetMs > clock.offsetMs) {
      const advanceMs = phoneOffsetMs - clock.offsetMs;
      clock.offsetMs = phoneOffsetMs;
      await Promise.all([saveClockOffset(database, phoneOffsetMs), advanceJobs(database, advanceMs)]);
    }
    reply.header(CLOCK_OFFSET_HEADER, clock.offsetMs);
  });
  const httpClient = createInProcessHttpClient(createInjectHandler(app));
  registerDevRoutes(app, dependencies, httpClient, databaseId);

  const firstCompany = await database.selectFrom('companies').select('id').limit(1).executeTakeFirst();
  if (!firstCompany) await seedDatabase(httpClient, clock);
  await updateMileage(database);
  void runWorker(dependencies, new AbortController().signal);

  const port = Number(process.env.PORT ?? 3000);
  await app.listen({ host: process.env.HOST ?? 'localhost', port });
  printLogins(port);
  return port;
}
