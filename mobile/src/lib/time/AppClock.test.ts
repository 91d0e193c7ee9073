import { HOUR_MS, MINUTE_MS, toTimestamp } from '@dutyline/core';
import { beforeEach, expect, it, vi } from 'vitest';
import { createBaseDependencies } from '../../../../tests/support/baseDependencies';
import { AppClock } from './AppClock';

let adapters, clock, database, startMs;

beforeEach(async () => {
  ({ adapters, clock, database } = await createBaseDependencies());
  clock.setObserver({ applyClockCorrection: async (_correction, switchClock) => switchClock(), confirmClock: vi.fn() });
  startMs = clock.now();
});

const synchronizeTo = (serverMs) => clock.synchronizeWith(async () => ({ serverTime: toTimestamp(serverMs) }));

it('ignores a change of the wall clock', () => {
  vi.spyOn(adapters.clock, 'now').mockReturnValue(startMs + HOUR_MS);

  expect(clock.now()).toBe(startMs);
});

it("takes the server's time at the first comparison", async () => {
  await synchronizeTo(startMs + HOUR_MS);

  expect(clock.now()).toBe(startMs + HOUR_MS);
});

it('keeps a confirmed time that only the server contradicts', async () => {
  await synchronizeTo(startMs);

  await synchronizeTo(startMs + HOUR_MS);

  expect(clock.now()).toBe(startMs);
});

it('is not confirmed by a response that took more than 2 minutes', async () => {
  await clock.synchronizeWith(async () => {
    await adapters.clock.advanceTime(2 * MINUTE_MS + 1);
    return { serverTime: toTimestamp(startMs) };
  });

  expect(clock.isConfirmed()).toBe(false);
});

it('keeps its time when a correction cannot be stored', async () => {
  clock.setObserver({
    async applyClockCorrection(_correction, switchClock) {
      switchClock();
      throw new Error('disk full');
    },
  });

  await expect(synchronizeTo(startMs + HOUR_MS)).rejects.toThrow('disk full');

  expect(clock.now()).toBe(startMs);
});

it('stays confirmed across a restart of the app', async () => {
  await synchronizeTo(startMs);
  const restartedClock = new AppClock(adapters, database);

  await restartedClock.restoreState();

  expect(restartedClock.isConfirmed()).toBe(true);
});
