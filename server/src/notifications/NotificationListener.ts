import { EventEmitter } from 'node:events';
import { clearTimeout, setTimeout } from 'node:timers';
import { SECOND_MS } from '@dutyline/core';
import pg from 'pg';

/** The payload is the id of a user who has a new notification. */
export const NOTIFICATION_CHANNEL = 'user_notifications';

const RECONNECT_DELAY_MS = SECOND_MS;

/** Tells this instance's sockets about notifications that any instance stored. */
export class NotificationListener {
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;

  constructor(private readonly databaseUrl: string) {}

  /** Returns a function that removes `listener`. */
  subscribe(userId: string, listener: () => void): () => void {
    this.emitter.on(userId, listener);
    return () => this.emitter.off(userId, listener);
  }

  async connect(): Promise<void> {
    const client = new pg.Client({ connectionString: this.databaseUrl, keepAlive: true });
    this.client = client;
    client.on('notification', ({ payload = '' }) => this.emitter.emit(payload));
    client.on('error', () => this.scheduleReconnect(client));
    try {
      await client.connect();
      await client.query(`LISTEN ${NOTIFICATION_CHANNEL}`);
      // Covers whatever was stored while there was no connection.
      for (const userId of this.emitter.eventNames()) this.emitter.emit(userId);
    } catch {
      this.scheduleReconnect(client);
    }
  }

  async close(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    clearTimeout(this.reconnectTimer);
    await client?.end();
  }

  private scheduleReconnect(failedClient: pg.Client): void {
    if (this.client !== failedClient) return;
    void this.close();
    this.reconnectTimer = setTimeout(() => this.connect(), RECONNECT_DELAY_MS);
  }
}
