import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addDays, buildTimeline, dutyLogRoutes, getLogDate } from '@dutyline/core';
import { runOnce } from 'graphile-worker';
import { pino } from 'pino';
import { createInjectHandler, createInProcessHttpClient } from '../../dev/api/inProcessHttpClient';
import { addDriver, addVehicle, registerCompany, TEST_SUPPORT_CONTACTS } from '../../dev/api/testAccounts';
import { RegulatorMock } from '../../dev/mocks/RegulatorMock';
import { SmtpMock } from '../../dev/mocks/SmtpMock';
import { advanceJobs } from '../../dev/server/advanceJobs';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/server/databaseAdmin';
import { buildServer } from '../../server/src/app';
import { runDueReviews } from '../../server/src/compliance/reviews/runDueReviews';
import { ClockMonitor } from '../../server/src/infrastructure/clock/ClockMonitor';
import { connectDatabase } from '../../server/src/infrastructure/database/connection';
import { migrateDatabase } from '../../server/src/infrastructure/database/migrate';
import { createLogger } from '../../server/src/infrastructure/logging/logger';
import { createSmtpMailer } from '../../server/src/infrastructure/mail/mailer';
import { MediaStore } from '../../server/src/infrastructure/media-store/MediaStore';
import { buildWorkerOptions } from '../../server/src/worker';
import { SignalRelay } from './SignalRelay';
import { createTestClock } from './testClock';
import { TestPhone } from './TestPhone';

/** The real server on a database of its own. */
export class TestServer {
  readonly databaseUrl = getDatabaseUrl(`dutyline_test_${crypto.randomUUID().slice(0, 8)}`);
  /** The server's warnings and errors. Errors are also printed. */
  readonly logLines = [];
  private readonly logger = createLogger('warn', { write: (line) => this.recordLogLine(line) });
  readonly database = connectDatabase(this.databaseUrl, this.logger);
  readonly clock = createTestClock();
  readonly mediaStore = new MediaStore(mkdtempSync(path.join(tmpdir(), 'dutyline-media-')));
  readonly regulator = new RegulatorMock();
  readonly smtp = new SmtpMock();
  readonly relayedPushes = [];
  jwtSecret: string = crypto.randomUUID();
  dependencies;
  baseUrl: string;
  readonly httpClient = createInProcessHttpClient((request) => this.handleRequest(request));
  app;
  private phones: TestPhone[] = [];
  private readonly signalRelay = new SignalRelay(() => this.phones);

  async start() {
    await createDatabaseIfMissing(this.databaseUrl);
    await migrateDatabase(this.database, this.databaseUrl);
    this.dependencies = {
      database: this.database,
      databaseUrl: this.databaseUrl,
      clock: this.clock,
      clockMonitor: new ClockMonitor(this.database, this.clock, this.logger),
      isRegistrationOpen: true,
      logger: this.logger,
      jwtSecret: this.jwtSecret,
      support: TEST_SUPPORT_CONTACTS,
      regulator: await this.regulator.start(),
      mediaStore: this.mediaStore,
      mailer: createSmtpMailer(await this.smtp.start(), 'dutyline@example.com'),
      pushRelay: { sendPush: async (pushToken, message) => this.relayedPushes.push({ ...pushToken, message }) },
    };
    this.app = await buildServer(this.dependencies);
    await this.signalRelay.start(this.databaseUrl);
    this.baseUrl = await this.app.listen({ host: '127.0.0.1', port: 0 });
    return this;
  }

  /** Runs the jobs that are due now or within `advanceMs`. */
  async runJobs(advanceMs = 0) {
    await advanceJobs(this.database, advanceMs);
    await runDueReviews(this.dependencies);
    await runOnce(buildWorkerOptions(this.dependencies));
  }

  private recordLogLine(line: string) {
    const entry = JSON.parse(line);
    this.logLines.push(entry);
    if (entry.level >= pino.levels.values.error) console.error(line);
  }

  waitForSignals() {
    return this.signalRelay.waitForSignals();
  }

  listMail(address: string) {
    return this.smtp.messages.filter(({ to }) => to.includes(address));
  }

  listNotifications({ user }) {
    return this.database.selectFrom('notifications').selectAll().where('userId', '=', user.id).orderBy('seq').execute();
  }

  async stop() {
    this.smtp.stop();
    this.regulator.stop();
    await this.signalRelay.stop();
    await this.app.close();
    await this.database.destroy();
    await dropDatabase(this.databaseUrl);
    rmSync(this.mediaStore.directory, { recursive: true });
  }

  handleRequest(request) {
    return createInjectHandler(this.app)(request);
  }

  /** Creates a company with one manager, one driver and one vehicle. */
  async createFleet() {
    const manager = await registerCompany(this.httpClient);
    return { manager, driver: await addDriver(manager), vehicle: await addVehicle(manager) };
  }

  /** Returns a phone that is not started yet. With `sqlite`, it has that database instead of an empty one. */
  createPhone(sqlite?, createAdapters?) {
    const phone = new TestPhone(this, createAdapters, sqlite);
    this.phones.push(phone);
    return phone;
  }

  async startPhone(account?) {
    const phone = await this.createPhone().start();
    if (account) await phone.signIn(account);
    return phone;
  }

  async stopPhones() {
    await Promise.all(this.phones.splice(0).map((phone) => phone.dispose()));
  }

  /** Reads the driver's events of the last 60 days, as `reader` sees them. */
  async readEvents(reader, driver = reader) {
    const lastDate = getLogDate(this.clock.now(), 'America/Chicago');
    const { events } = await reader.send(dutyLogRoutes.listEvents, {
      params: { id: driver.user.id },
      query: { firstDate: addDays(lastDate, -60), lastDate },
    });
    return events;
  }

  async readTimeline(reader, driver = reader) {
    return buildTimeline(await this.readEvents(reader, driver));
  }
}
