import { HEARTBEAT_INTERVAL_MS, MINUTE_MS } from '@dutyline/core';
import { FakeClock } from './testing/FakeClock';
import { FakeLogger } from './testing/FakeLogger';
import { flushPromises } from './testing/flushPromises';
import type { Unsubscribe } from './types';
import { WebSocketPushGateway } from './WebSocketPushGateway';

const PUSH_TOKEN = { platform: 'ios', token: 'device-token' } as const;
const MESSAGE = {
  id: '3f0e2c1a-7b54-4d0c-9a3e-5c6d7e8f9a0b',
  deduplicationKey: 'edit-request',
  title: 'Log edit',
  body: 'Your carrier proposed an edit.',
  path: '/driver/logs',
};

class FakeWebSocket {
  static readonly CONNECTING = 0;
  static readonly OPEN = 1;
  static readonly CLOSED = 3;

  readonly commands: unknown[] = [];
  readyState = FakeWebSocket.CONNECTING;
  onopen?: () => unknown;
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;

  constructor(
    readonly url: string,
    readonly protocols: string[],
  ) {
    sockets.push(this);
  }

  send(text: string) {
    this.commands.push(JSON.parse(text));
  }

  /** As on Android, it has no effect while the socket is connecting. */
  close() {
    if (this.readyState !== FakeWebSocket.OPEN) return;
    this.readyState = FakeWebSocket.CLOSED;
    this.onclose?.();
  }

  async completeHandshake() {
    this.readyState = FakeWebSocket.OPEN;
    await this.onopen?.();
  }

  receiveMessage(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}

const handleMessage = jest.fn();
let sockets: FakeWebSocket[];
let socket: FakeWebSocket;
let gateway: WebSocketPushGateway;
let clock: FakeClock;
let setConnected: (isConnected: boolean) => void;
let unregister: Unsubscribe;

beforeEach(() => {
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  handleMessage.mockClear();
  sockets = [];
  clock = new FakeClock();
  gateway = new WebSocketPushGateway({
    apiUrl: 'https://api.example.invalid/',
    clock,
    logger: new FakeLogger(),
    connectivity: {
      subscribe(listener) {
        setConnected = listener;
        return jest.fn();
      },
    },
    getPushToken: async () => PUSH_TOKEN,
  });
  gateway.onMessage(handleMessage);
  unregister = gateway.register('jwt');
  setConnected(true);
  socket = sockets[0]!;
});

it('sends the bearer token as a subprotocol and not in the URL', () => {
  expect(socket).toMatchObject({ url: 'wss://api.example.invalid/notifications/socket', protocols: ['bearer', 'jwt'] });
});

it('adds the push token when the socket opens', async () => {
  await socket.completeHandshake();

  await flushPromises();
  expect(socket.commands).toContainEqual({ type: 'addPushToken', ...PUSH_TOKEN });
});

it('removes the push token at unregistration', async () => {
  await socket.completeHandshake();

  unregister();

  expect(socket.commands.at(-1)).toEqual({ type: 'removePushToken', ...PUSH_TOKEN });
});

it('confirms a message that it has delivered', async () => {
  await socket.completeHandshake();

  socket.receiveMessage(MESSAGE);

  expect(handleMessage).toHaveBeenCalledWith(MESSAGE);
  expect(socket.commands.at(-1)).toEqual({ type: 'confirmReceipt', id: MESSAGE.id });
});

it('ignores a message in an unknown format', async () => {
  await socket.completeHandshake();

  socket.receiveMessage({ type: 'unknown' });

  expect(handleMessage).not.toHaveBeenCalled();
});

it('reconnects after the server closes the socket', async () => {
  await socket.completeHandshake();

  socket.close();
  clock.advanceTime(MINUTE_MS);

  expect(sockets).toHaveLength(2);
});

it('does not reconnect while offline', async () => {
  await socket.completeHandshake();

  setConnected(false);
  clock.advanceTime(MINUTE_MS);

  expect(sockets).toHaveLength(1);
});

it('replaces the socket when the network changes', async () => {
  await socket.completeHandshake();

  setConnected(true);

  expect(sockets.map(({ readyState }) => readyState)).toEqual([FakeWebSocket.CLOSED, FakeWebSocket.CONNECTING]);
});

it('closes a socket that opens after unregistration', async () => {
  unregister();

  await socket.completeHandshake();

  expect(socket.readyState).toBe(FakeWebSocket.CLOSED);
});

it('follows the selected vehicle when the socket opens', async () => {
  gateway.followVehicle('vehicle-id');

  await socket.completeHandshake();

  expect(socket.commands).toContainEqual({ type: 'followChanges', vehicleId: 'vehicle-id' });
});

it('passes on a change signal', async () => {
  const handleChange = jest.fn();
  gateway.onChange(handleChange);
  await socket.completeHandshake();

  socket.receiveMessage({ type: 'changed' });

  expect(handleChange).toHaveBeenCalledTimes(1);
});

it('replaces a socket whose heartbeats have stopped', async () => {
  await socket.completeHandshake();

  clock.advanceTime(2 * HEARTBEAT_INTERVAL_MS);

  expect(sockets).toHaveLength(2);
});

it('keeps a socket that receives heartbeats', async () => {
  await socket.completeHandshake();

  for (let index = 0; index < 3; index += 1) {
    clock.advanceTime(HEARTBEAT_INTERVAL_MS);
    socket.receiveMessage({ type: 'heartbeat' });
  }

  expect(sockets).toHaveLength(1);
});
