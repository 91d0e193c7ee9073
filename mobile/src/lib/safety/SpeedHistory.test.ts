import { EMPTY_FLEET, SECOND_MS, toTimestamp } from '@dutyline/core';
import { beforeEach, expect, it } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createBaseDependencies, TEST_VEHICLE } from '../../../../tests/support/baseDependencies';
import { listLocalPayloads } from '../records/queueRows';
import { SpeedHistory } from './SpeedHistory';

let base, publishSpeed;

beforeEach(async () => {
  base = await createBaseDependencies();
  const dutyTracker = {
    store: createStore(() => ({ operatorId: 'driver' })),
    getState: () => ({ equipment: { vehicle: TEST_VEHICLE } }),
    subscribeToSpeeds: (listener) => (publishSpeed = listener),
  };
  new SpeedHistory({ ...base, dutyTracker }).startRecording();
  await driveSeconds(60);
});

async function driveSeconds(secondCount) {
  for (let second = 0; second < secondCount; second += 1) {
    publishSpeed({ atMs: base.clock.now(), speedMph: 55 });
    await base.adapters.clock.advanceTime(SECOND_MS);
  }
}

function requestTrace(vehicleId = TEST_VEHICLE.id) {
  const request = { id: crypto.randomUUID(), vehicleId, at: toTimestamp(base.clock.now()) };
  return base.companyCache.saveFleet('driver', { ...EMPTY_FLEET, speedRequests: [request] });
}

const listTraces = () => listLocalPayloads(base.database, 'driver', 'speedTrace');

it('answers a request once, with each second of the minute around it', async () => {
  await requestTrace();

  await driveSeconds(120);

  expect((await listTraces()).map(({ samples }) => samples.length)).toEqual([61]);
});

it('does not answer before that minute is over', async () => {
  await requestTrace();

  await driveSeconds(29);

  expect(await listTraces()).toEqual([]);
});

it('does not answer for another truck', async () => {
  await requestTrace(crypto.randomUUID());

  await driveSeconds(60);

  expect(await listTraces()).toEqual([]);
});
