import { DAY_MS, SECOND_MS } from '@dutyline/core';
import { beforeEach, expect, it } from 'vitest';
import { createMemoryStorage } from '../../../../tests/support/phoneStorage';
import { FakeClock } from '../../adapters/testing/FakeClock';
import { hashPin } from './pinHash';
import { PinStore } from './PinStore';

let clock, store;

beforeEach(async () => {
  clock = new FakeClock();
  const database = { selectRows: async () => [] };
  store = new PinStore({ clock, database, adapters: { secureStorage: createMemoryStorage() } });
  const savePulledHash = await store.prepareForPull('driver');
  await savePulledHash(await hashPin('2468', 'salt', 1));
});

async function enterWrongPins(attemptCount) {
  for (let index = 0; index < attemptCount; index += 1)
    await expect(store.verifyPin('driver', '0000')).rejects.toMatchObject({ code: 'wrong_pin' });
}

it('accepts the PIN after 4 wrong ones', async () => {
  await enterWrongPins(4);

  await expect(store.verifyPin('driver', '2468')).resolves.toBeUndefined();
});

it('locks after 5 wrong PINs', async () => {
  await enterWrongPins(5);

  await expect(store.verifyPin('driver', '2468')).rejects.toMatchObject({ code: 'pin_locked' });
});

it.each([
  ['after 30 seconds', 30 * SECOND_MS],
  ['when the clock is corrected to an earlier day', -DAY_MS],
])('unlocks %s', async (_name, durationMs) => {
  await enterWrongPins(5);

  clock.advanceTime(durationMs);

  await expect(store.verifyPin('driver', '2468')).resolves.toBeUndefined();
});
