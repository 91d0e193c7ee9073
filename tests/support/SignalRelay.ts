import pg from 'pg';
import { SerialQueue } from '../../mobile/src/utils/SerialQueue';
import { CHANGE_CHANNEL, listAudiences } from '../../server/src/sync/socket/ChangeSubscription';

/** Passes the database's change signals to test phones, as their sockets would. */
export class SignalRelay {
  private client: pg.Client;
  /** A client runs one query at a time. */
  private readonly queryQueue = new SerialQueue();

  constructor(private readonly listPhones) {}

  async start(databaseUrl: string) {
    this.client = new pg.Client({ connectionString: databaseUrl });
    this.client.on('notification', ({ payload }) => this.relaySignal(payload));
    await this.client.connect();
    await this.client.query(`LISTEN ${CHANGE_CHANNEL}`);
  }

  /** PostgreSQL delivers the signals of earlier commits before it completes a query on the same connection. */
  async waitForSignals() {
    await this.queryQueue.runTask(() => this.client.query('SELECT 1'));
  }

  stop() {
    return this.client.end();
  }

  private relaySignal(payload: string) {
    const [companyId, audience] = payload.split(' ');
    for (const { pushGateway, simulation, receivesSignals } of this.listPhones()) {
      const isAddressed = pushGateway
        .listUsers()
        .some((user) => user.companyId === companyId && listAudiences(user, pushGateway.vehicleId).includes(audience));
      if (isAddressed && receivesSignals && !simulation.store.getState().isAirplaneMode) pushGateway.emitChange();
    }
  }
}
