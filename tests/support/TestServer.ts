import { addDays, buildTimeline, dutyLogRoutes, getLogDate } from '@dutyline/core';
import { createInjectHandler, createInProcessHttpClient } from '../../dev/api/inProcessHttpClient';
import { addDriver, addVehicle, registerCompany } from '../../dev/api/testAccounts';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/server/databaseAdmin';
import { buildServer } from '../../server/src/app';
import { connectDatabase } from '../../server/src/database/connection';
import { migrateDatabase } from '../../server/src/database/migrate';
import { createTestClock } from './testClock';
import { TestPhone } from './TestPhone';

/** The real server on a database of its own. */
export class TestServer {
  readonly databaseUrl = getDatabaseUrl(`dutyline_test_${crypto.randomUUID().slice(0, 8)}`);
  readonly database = connectDatabase(this.databaseUrl);
  readonly clock = createTestClock();
  readonly dependencies = { database: this.database, clock: this.clock, jwtSecret: crypto.randomUUID() };
  readonly httpClient = createInProcessHttpClient((request) => this.handleRequest(request));
  app;
  private phones: TestPhone[] = [];

  async start() {
    await createDatabaseIfMissing(this.databaseUrl);
    await migrateDatabase(this.database);
    this.app = await buildServer(this.dependencies, { logger: { level: 'error' } });
    return this;
  }

  async stop() {
    await this.app.close();
    await this.database.destroy();
    await dropDatabase(this.databaseUrl);
  }

  handleRequest(request) {
    return createInjectHandler(this.app)(request);
  }

  /** Creates a company with one manager, one driver and one vehicle. */
  async createFleet() {
    const manager = await registerCompany(this.httpClient);
    return { manager, driver: await addDriver(manager), vehicle: await addVehicle(manager) };
  }

  async startPhone(account?) {
    const phone = await new TestPhone(this).start();
    this.phones.push(phone);
    if (account) await phone.signIn(account);
    return phone;
  }

  async stopPhones() {
    await Promise.all(this.phones.splice(0).map((phone) => phone.stop()));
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
