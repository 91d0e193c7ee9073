import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createHttpPushRelay } from '../../server/src/infrastructure/push-relay/pushRelay';

const PUSH_TOKEN = { platform: 'ios', token: 'abc' };
const MESSAGE = { id: 'notification', title: 'Driving limit violation' };

/** With a null `status`, the relay never answers. */
async function startRelay(status: number | null) {
  const bodies = [];
  const server = createServer(async (request, response) => {
    bodies.push(await json(request));
    if (status !== null) response.writeHead(status).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const logger = { warn: vi.fn() };
  const relay = createHttpPushRelay(`http://127.0.0.1:${server.address().port}`, logger);
  return { bodies, logger, sendPush: () => relay.sendPush(PUSH_TOKEN, MESSAGE) };
}

it('posts the push token and the message', async () => {
  const { bodies, sendPush } = await startRelay(204);

  await sendPush();

  expect(bodies).toEqual([{ ...PUSH_TOKEN, message: MESSAGE }]);
});

it('logs a final refusal instead of rejecting', async () => {
  const { logger, sendPush } = await startRelay(410);

  await sendPush();

  expect(logger.warn).toHaveBeenCalledWith({ status: 410, notificationId: MESSAGE.id }, expect.any(String));
});

it.each([429, 503])('rejects status %i, so that the job retries', async (status) => {
  const { sendPush } = await startRelay(status);

  await expect(sendPush()).rejects.toThrow(`status ${status}`);
});

it('rejects after the timeout when the relay hangs', async () => {
  const { sendPush } = await startRelay(null);
  const shortTimeout = AbortSignal.timeout(200);
  vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(shortTimeout);

  await expect(sendPush()).rejects.toMatchObject({ name: 'TimeoutError' });
});
