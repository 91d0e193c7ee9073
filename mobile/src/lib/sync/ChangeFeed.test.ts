import { toTimestamp } from '@dutyline/core';
import { beforeEach, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { buildResponse, createBaseDependencies } from '../../../../tests/support/baseDependencies';
import { getFeedCursor } from '../session/feedCursor';
import { INITIAL_SESSION } from '../session/sessionState';
import { ChangeFeed } from './ChangeFeed';

const FIRST_CURSOR = { fleetRevision: 0, logRevision: 0 };
const PAGE_COUNT = 2;
let base, feed, sessionStore;

/** Each page advances the log by one revision. */
async function answerPull({ url }) {
  const logRevision = Number(new URL(url, 'http://localhost').searchParams.get('logRevision')) + 1;
  return buildResponse({
    serverTime: toTimestamp(base.clock.now()),
    serverInfo: {},
    cursor: { ...FIRST_CURSOR, logRevision },
    hasMore: logRevision < PAGE_COUNT,
  });
}

beforeEach(async () => {
  base = await createBaseDependencies();
  base.handleRequest.mockImplementation(answerPull);
  for (const userId of ['maria', 'harjit']) await base.tokens.saveToken(userId, userId);
  sessionStore = createStore(() => ({ ...INITIAL_SESSION, account: { user: { id: 'maria' } }, operatorId: 'maria' }));
  feed = new ChangeFeed({
    ...base,
    pins: { prepareForPull: async () => vi.fn() },
    session: { store: sessionStore, reloadSnapshot: async () => FIRST_CURSOR },
    getSelectedVehicleId: () => undefined,
  });
});

const readCursor = () => getFeedCursor('maria').read(base.database);

it('pulls until the last page', async () => {
  await feed.pullChanges();

  expect(await readCursor()).toMatchObject({ logRevision: PAGE_COUNT });
});

it('keeps the pages before a lost response', async () => {
  base.handleRequest.mockImplementationOnce(answerPull).mockRejectedValue(new Error('timeout'));

  await expect(feed.pullChanges()).rejects.toThrow();

  expect(await readCursor()).toMatchObject({ logRevision: 1 });
});

it("alternates between two drivers' pages", async () => {
  sessionStore.setState({ coDriverAccount: { user: { id: 'harjit' } } });

  await feed.pullChanges();

  const authorizations = base.handleRequest.mock.calls.map(([{ headers }]) => headers.authorization);
  expect(authorizations).toEqual(['Bearer maria', 'Bearer harjit', 'Bearer maria', 'Bearer harjit']);
});

it('discards a page that arrives after its user signed out', async () => {
  base.handleRequest.mockImplementation((request) => {
    sessionStore.setState(INITIAL_SESSION);
    return answerPull(request);
  });

  await feed.pullChanges();

  expect(await readCursor()).toBeNull();
});
