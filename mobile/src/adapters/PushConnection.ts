import {
  changeSignalSchema,
  HEARTBEAT_INTERVAL_MS,
  heartbeatSchema,
  notificationSocketRoute,
  pushMessageSchema,
  SECOND_MS,
  type PushMessage,
  type PushToken,
  type SocketCommand,
} from '@dutyline/core';
import { runInBackground, type Logger } from '../utils/logging';
import type { Connectivity, DeviceClock, Unsubscribe } from './types';

const MAX_RECONNECT_DELAY_MS = 20 * SECOND_MS;
/** A gap in coverage ends a connection without any event, so a socket that is silent for this long is replaced. */
const SILENCE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + 20 * SECOND_MS;

export interface PushConnectionOptions {
  apiUrl: string;
  clock: DeviceClock;
  connectivity: Connectivity;
  logger: Logger;
  /** Resolves to null where the platform has no push network. */
  getPushToken(): Promise<PushToken | null>;
}

interface ConnectionOwner {
  getVehicleId(): string | null;
  onMessage(message: PushMessage): void;
  onChange(): void;
}

function discardSocket(socket: WebSocket): void {
  socket.onmessage = null;
  socket.onclose = null;
  // React Native on Android ignores `close` while the socket is connecting.
  socket.onopen = () => socket.close();
  socket.close();
}

/** One user's socket. It reconnects by itself until it is stopped. */
export class PushConnection {
  private socket: WebSocket | undefined;
  private pushToken: PushToken | null = null;
  private reconnectAtMs = Infinity;
  private readonly unsubscribers: Unsubscribe[];

  constructor(
    private readonly options: PushConnectionOptions,
    private readonly token: string,
    private readonly owner: ConnectionOwner,
  ) {
    const { clock, connectivity } = options;
    this.unsubscribers = [
      clock.subscribeToTicks(() => {
        if (clock.readElapsedMs() >= this.reconnectAtMs) this.openSocket();
      }),
      // A change of network leaves the old socket open but dead.
      connectivity.subscribe((isConnected) => (isConnected ? this.openSocket() : this.closeSocket())),
    ];
  }

  followChanges(): void {
    this.sendCommand({ type: 'followChanges', vehicleId: this.owner.getVehicleId() });
  }

  stop(): void {
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    if (this.pushToken) this.sendCommand({ type: 'removePushToken', ...this.pushToken });
    this.closeSocket();
  }

  private sendCommand(command: SocketCommand): void {
    if (this.socket?.readyState === WebSocket.OPEN) this.socket.send(JSON.stringify(command));
  }

  private closeSocket(): void {
    if (this.socket) discardSocket(this.socket);
    this.reconnectAtMs = Infinity;
  }

  private openSocket(): void {
    const { apiUrl, clock, logger } = this.options;
    this.closeSocket();
    const url = apiUrl.replace(/^http/, 'ws').replace(/\/$/, '') + notificationSocketRoute.path;
    this.socket = new WebSocket(url, ['bearer', this.token]);
    this.reconnectAtMs = clock.readElapsedMs() + SILENCE_TIMEOUT_MS;
    this.socket.onopen = () => {
      this.sendCommand({ type: 'requestHeartbeats' });
      this.followChanges();
      runInBackground(logger, 'registering the push token', this.sendPushToken());
    };
    this.socket.onmessage = ({ data }) => {
      this.reconnectAtMs = clock.readElapsedMs() + SILENCE_TIMEOUT_MS;
      // An exception in an event handler ends a release build, and a newer server can send another format.
      try {
        this.handleMessage(JSON.parse(data));
      } catch (error) {
        logger.logError('handling a socket message failed', error);
      }
    };
    this.socket.onclose = () => {
      this.reconnectAtMs = clock.readElapsedMs() + Math.random() * MAX_RECONNECT_DELAY_MS;
    };
  }

  private async sendPushToken(): Promise<void> {
    this.pushToken = await this.options.getPushToken();
    if (this.pushToken) this.sendCommand({ type: 'addPushToken', ...this.pushToken });
  }

  private handleMessage(data: unknown): void {
    if (heartbeatSchema.safeParse(data).success) return;
    if (changeSignalSchema.safeParse(data).success) return this.owner.onChange();
    const message = pushMessageSchema.parse(data);
    this.owner.onMessage(message);
    this.sendCommand({ type: 'confirmReceipt', id: message.id });
  }
}
