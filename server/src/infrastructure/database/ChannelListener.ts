import { EventEmitter } from 'node:events';
import { clearTimeout, setTimeout } from 'node:timers';
import { SECOND_MS } from '@dutyline/core';
import pg from 'pg';
import type { Logger } from '../logging/logger';

const RECONNECT_DELAY_MS = SECOND_MS;

/** Receives the NOTIFY messages of every instance, on one connection that reconnects by itself. */
export class ChannelListener {
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly databaseUrl: string,
    private readonly channels: string[],
    private readonly logger: Logger,
  ) {}

  /** Calls `listener` for each message with `payload`, and after a reconnection. Returns a function that removes it. */
  subscribe(channel: string, payload: string, listener: () => void): () => void {
    const eventName = `${channel} ${payload}`;
    this.emitter.on(eventName, listener);
    return () => this.emitter.off(eventName, listener);
  }

  countSubscribers(channel: string, payload: string): number {
    return this.emitter.listenerCount(`${channel} ${payload}`);
  }

  async connect(): Promise<void> {
    const client = new pg.Client({ connectionString: this.databaseUrl, keepAlive: true });
    this.client = client;
    client.on('notification', ({ channel, payload }) => this.emitter.emit(`${channel} ${payload}`));
    client.on('error', (error) => this.scheduleReconnect(client, error));
    try {
      await client.connect();
      for (const channel of this.channels) await client.query(`LISTEN ${channel}`);
      // Covers whatever was stored while there was no connection.
      for (const eventName of this.emitter.eventNames()) this.emitter.emit(eventName);
    } catch (error) {
      this.scheduleReconnect(client, error);
    }
  }

  async close(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    clearTimeout(this.reconnectTimer);
    await client?.end();
  }

  private scheduleReconnect(failedClient: pg.Client, error: unknown): void {
    if (this.client !== failedClient) return;
    this.logger.warn({ error }, 'the LISTEN connection failed');
    void this.close();
    this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }
}
