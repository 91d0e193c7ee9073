import { HEARTBEAT_INTERVAL_MS } from '@dutyline/core';
import { afterEach, expect, it, vi } from 'vitest';
import { openNotificationSocket } from '../support/notificationSocket';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

afterEach(() => vi.useRealTimers());

it('sends a heartbeat to a socket that has requested them', async () => {
  const { driver } = await server.createFleet();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { socket, messages, sendCommand } = await openNotificationSocket(server.baseUrl, driver);
  sendCommand({ type: 'requestHeartbeats' });
  sendCommand({ type: 'followChanges', vehicleId: null });
  await expect.poll(() => messages).toContainEqual({ type: 'changed' });

  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  await expect.poll(() => messages).toContainEqual({ type: 'heartbeat' });
  socket.close();
});
