import { MINUTE_MS } from '@dutyline/core';
import { beforeEach, expect, it } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createBaseDependencies, TEST_VEHICLE } from '../../../../tests/support/baseDependencies';
import { listLocalPayloads } from '../records/queueRows';
import { PositionRecorder } from './PositionRecorder';

const MOVING_ENGINE = { isOn: true, isMoving: true, lastSpeedMph: 60 };
let base, engine, dutyStore, linkStore, publishFix;

beforeEach(async () => {
  base = await createBaseDependencies();
  const equipment = { vehicle: TEST_VEHICLE };
  engine = { hasData: true, isOn: false, isMoving: false, lastSpeedMph: 0, odometer: 1000 };
  dutyStore = createStore(() => ({ equipment, operatorId: 'driver', operatorStatus: 'ON', isOperatingHere: false }));
  linkStore = createStore(() => ({ isConnected: true }));
  new PositionRecorder({
    ...base,
    dutyTracker: { store: dutyStore, getState: () => ({ engine, equipment }) },
    engineLink: { store: linkStore },
    locationTracker: { subscribeToFixes: (listener) => (publishFix = listener) },
  }).startRecording();
});

const measureFix = () =>
  publishFix({ lat: 39.12, lon: -88.54, heading: 0, elapsedMs: base.adapters.clock.readElapsedMs() });
const listPositions = () => listLocalPayloads(base.database, 'driver', 'position');

async function trackMinutes(minuteCount) {
  for (let minute = 0; minute < minuteCount; minute += 1) {
    await base.adapters.clock.advanceTime(MINUTE_MS);
    measureFix();
    await base.adapters.clock.emitTick();
  }
}

it.each([
  ['moving', 30, MOVING_ENGINE],
  ['idling', 4, { isOn: true }],
  ['parked', 2, {}],
])('gives a %s truck %i positions in 30 minutes', async (_state, positionCount, engineState) => {
  Object.assign(engine, engineState);

  await trackMinutes(30);

  expect(await listPositions()).toHaveLength(positionCount);
});

it('records nothing away from the truck', async () => {
  linkStore.setState({ isConnected: false });

  await trackMinutes(1);

  expect(await listPositions()).toEqual([]);
});

it('does not use a fix after a minute of motion', async () => {
  Object.assign(engine, MOVING_ENGINE);
  measureFix();

  await base.adapters.clock.advanceTime(MINUTE_MS);

  expect(await listPositions()).toEqual([]);
});

it('marks a position in personal conveyance', async () => {
  dutyStore.setState({ operatorStatus: 'PC' });

  await trackMinutes(1);

  expect(await listPositions()).toMatchObject([{ isPersonal: true }]);
});
