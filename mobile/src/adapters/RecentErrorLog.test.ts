import { RecentErrorLog } from './RecentErrorLog';
import { FakeClock } from './testing/FakeClock';
import { FakeLogger } from './testing/FakeLogger';

function createLog() {
  const values = new Map<string, string>();
  return new RecentErrorLog(new FakeLogger(), new FakeClock(), {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  });
}

it.each([
  ['a token', 'Bearer eyJhbGciOi.eyJzdWIiOi.c2lnbmF0dXJl was refused', '"Bearer [token] was refused"'],
  ['coordinates', 'no town near 41.8781, -87.6298', '"no town near [number], [number]"'],
])('removes %s from an error', async (_description, error, expectedDetail) => {
  const log = createLog();

  log.logError('an action failed', error);

  expect(await log.listErrors()).toMatchObject([{ detail: expectedDetail }]);
});

it('counts a repeated error instead of storing it again', async () => {
  const log = createLog();

  log.logError('an action failed', 'timeout');
  log.logError('an action failed', 'timeout');

  expect(await log.listErrors()).toMatchObject([{ count: 2 }]);
});

it('keeps the latest 50 errors', async () => {
  const log = createLog();

  for (let index = 0; index < 60; index += 1) log.logError(`error ${index}`, null);

  expect((await log.listErrors())[0]?.message).toBe('error 10');
});
