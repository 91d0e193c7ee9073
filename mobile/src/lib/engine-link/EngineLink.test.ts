import { createDutyState, EMPTY_FLEET, SECOND_MS } from '@dutyline/core';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createBaseDependencies, TEST_VEHICLE } from '../../../../tests/support/baseDependencies';
import { EngineLink } from './EngineLink';
import { TrafficLog } from './TrafficLog';

const UNIT = {
  id: crypto.randomUUID(),
  vehicleId: TEST_VEHICLE.id,
  type: 'eld',
  serial: 'WQ-1',
  bleId: 'ble-1',
  name: '',
};
let base, bluetooth, closeConnection, dutyState, dutyTracker, link;

async function startLink() {
  const adapters = { ...base.adapters, bluetooth };
  link = new EngineLink({ ...base, adapters, trafficLog: new TrafficLog(adapters.clock) }, dutyTracker);
  await link.startLinking();
}

beforeEach(async () => {
  base = await createBaseDependencies();
  closeConnection = vi.fn();
  bluetooth = { connect: vi.fn(() => closeConnection) };
  dutyState = { ...createDutyState(), equipment: { vehicle: TEST_VEHICLE } };
  dutyTracker = { store: createStore(() => ({})), getState: () => dutyState, observeInput: vi.fn() };
  await startLink();
  await link.pairUnit(UNIT, 'driver');
});

it('keeps its unit in the next process', async () => {
  await startLink();

  expect(link.store.getState().unit).toEqual(UNIT);
});

it('disconnects when another truck is selected', () => {
  dutyState.equipment = { vehicle: { id: 'other' } };

  dutyTracker.store.setState({});

  expect(closeConnection).toHaveBeenCalledOnce();
});

it('moves a unit that is paired with another truck', async () => {
  const movedUnit = { ...UNIT, id: crypto.randomUUID(), vehicleId: crypto.randomUUID() };

  await link.pairUnit(movedUnit, 'driver');

  expect(link.listUnits()).toEqual([movedUnit]);
});

it.each([
  [4, 1],
  [5, 2],
])('%i seconds after a failed connection has made %i attempts', async (seconds, attemptCount) => {
  const connectionListener = bluetooth.connect.mock.lastCall.at(-1);
  connectionListener.onDisconnect();

  await base.adapters.clock.advanceTime(seconds * SECOND_MS);

  expect(bluetooth.connect).toHaveBeenCalledTimes(attemptCount);
});

describe('a unit that the server does not list', () => {
  beforeEach(() => base.companyCache.saveFleet('driver', { ...EMPTY_FLEET, vehicles: [TEST_VEHICLE] }));

  it('stays while its pairing waits for upload', async () => {
    await link.reconcileUnit('driver', TEST_VEHICLE.id);

    expect(link.listUnits()).toEqual([UNIT]);
  });

  it('is unpaired once its pairing has been uploaded', async () => {
    base.sqlite.exec('DELETE FROM sync_queue');

    await link.reconcileUnit('driver', TEST_VEHICLE.id);

    expect(link.listUnits()).toEqual([]);
  });
});
