import {
  notificationSocketRoute,
  pushMessageSchema,
  SECOND_MS,
  type PushMessage,
  type PushToken,
  type SocketCommand,
} from '@dutyline/core';
import type { Connectivity, DeviceClock, PushGateway, Unsubscribe } from './types';

const MAX_RECONNECT_DELAY_MS = 20 * SECOND_MS;

interface GatewayOptions {
  apiUrl: string;
  clock: DeviceClock;
  connectivity: Connectivity;
  /** Resolves to null in a build without push credentials. */
  getPushToken(): Promise<PushToken | null>;
}

function discardSocket(socket: WebSocket): void {
  socket.onmessage = null;
  socket.onclose = null;
  // React Native on Android ignores `close` while the socket is connecting.
  socket.onopen = () => socket.close();
  socket.close();
}

/** Receives messages over the server's own WebSocket, which replays those that the app missed. */
export class WebSocketPushGateway implements PushGateway {
  private readonly handlers = new Set<(message: PushMessage) => void>();

  constructor(private readonly options: GatewayOptions) {}

  onMessage(handler: (message: PushMessage) => void): Unsubscribe {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  register(token: string): Unsubscribe {
    const { apiUrl, clock, connectivity, getPushToken } = this.options;
    let socket: WebSocket | undefined;
    let pushToken: PushToken | null = null;
    let reconnectAtMs = Infinity;

    const sendCommand = (command: SocketCommand): void => {
      if (socket?.readyState === WebSocket.OPEN) socket.send(JSON.stringify(command));
    };
    const closeSocket = (): void => {
      if (socket) discardSocket(socket);
      reconnectAtMs = Infinity;
    };
    const openSocket = (): void => {
      closeSocket();
      socket = new WebSocket(apiUrl.replace(/^http/, 'ws').replace(/\/$/, '') + notificationSocketRoute.path, [
        'bearer',
        token,
      ]);
      socket.onopen = async () => {
        pushToken = await getPushToken();
        if (pushToken) sendCommand({ type: 'addPushToken', ...pushToken });
      };
      socket.onmessage = ({ data }) => {
        // An exception in an event handler ends a release build, and a newer server can send another format.
        const { data: message } = pushMessageSchema.safeParse(JSON.parse(data));
        if (!message) return;
        this.handlers.forEach((handler) => handler(message));
        sendCommand({ type: 'confirmReceipt', id: message.id });
      };
      socket.onclose = () => (reconnectAtMs = clock.now() + Math.random() * MAX_RECONNECT_DELAY_MS);
    };

    const stopTicks = clock.subscribeToTicks(() => {
      if (clock.now() >= reconnectAtMs) openSocket();
    });
    // A change of network leaves the old socket open but dead.
    const stopConnectivity = connectivity.subscribe((isConnected) => (isConnected ? openSocket() : closeSocket()));
    return () => {
      stopTicks();
      stopConnectivity();
      if (pushToken) sendCommand({ type: 'removePushToken', ...pushToken });
      closeSocket();
    };
  }
}
