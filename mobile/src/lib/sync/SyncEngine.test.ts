import { MINUTE_MS } from '@dutyline/core';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createBaseDependencies } from '../../../../tests/support/baseDependencies';
import { ConnectionError } from '../../api/errors';
import { SyncEngine } from './SyncEngine';

let base, pullChanges, signalListener, sync;

beforeEach(async () => {
  base = await createBaseDependencies();
  pullChanges = vi.fn();
  sync = new SyncEngine({
    ...base,
    adapters: {
      ...base.adapters,
      connectivity: { subscribe: vi.fn() },
      pushGateway: { onChange: (listener) => (signalListener = listener) },
    },
    feed: { pullChanges },
    session: { store: createStore(() => ({ account: { user: { id: 'driver' } } })), deleteUnusedTokens: vi.fn() },
    getSelectedVehicleId: () => undefined,
  });
  sync.startSyncing();
  await sync.runDueTasks();
  pullChanges.mockClear();
});

async function signalChange() {
  signalListener();
  await sync.runDueTasks();
}

it('pulls at a signal', async () => {
  await signalChange();

  expect(pullChanges).toHaveBeenCalledOnce();
});

it.each([
  [29, 0],
  [30, 1],
])('after %i minutes without a signal has pulled %i times', async (minutes, pullCount) => {
  await base.adapters.clock.advanceTime(minutes * MINUTE_MS);

  expect(pullChanges).toHaveBeenCalledTimes(pullCount);
});

describe('after a request that did not reach the server', () => {
  beforeEach(async () => {
    pullChanges.mockRejectedValue(new ConnectionError(new Error('timeout')));
    await sync.pullNow();
    pullChanges.mockClear();
  });

  it('is offline, without a failure', () => {
    expect(sync.store.getState()).toMatchObject({ isOnline: false, failure: null });
  });

  it('skips its backoff for only the first of two signals', async () => {
    await signalChange();
    await signalChange();

    expect(pullChanges).toHaveBeenCalledOnce();
  });
});

describe('after a pull that failed for another reason', () => {
  beforeEach(() => {
    pullChanges.mockRejectedValueOnce(new Error('disk full'));
    return sync.pullNow();
  });

  it('reports the failure', () => {
    expect(sync.store.getState().failure.message).toContain('disk full');
  });

  it('clears the failure at the next success', async () => {
    await sync.pullNow();

    expect(sync.store.getState().failure).toBeNull();
  });
});
