import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createBaseDependencies } from '../../../../tests/support/baseDependencies';
import { flushPromises } from '../../adapters/testing/flushPromises';
import { BackgroundService } from './BackgroundService';

let dependencies, location, service;

async function startService() {
  service = new BackgroundService(dependencies);
  await service.startService();
  await flushPromises();
}

async function changeDutyView(changes) {
  dependencies.dutyTracker.store.setState(changes);
  await flushPromises();
}

beforeEach(async () => {
  const base = await createBaseDependencies();
  location = { startUpdates: vi.fn(), stopUpdates: vi.fn(), setHighAccuracy: vi.fn() };
  dependencies = {
    ...base,
    adapters: { ...base.adapters, location },
    dutyTracker: { store: createStore(() => ({ isOperatingHere: false, isEngineOn: true, isMoving: false })) },
    engineLink: { store: createStore(() => ({ unit: { id: 'unit' }, isConnected: true })) },
  };
});

it('does not start a running service again', async () => {
  await startService();

  await changeDutyView({ isEngineOn: false });

  expect(location.startUpdates).toHaveBeenCalledOnce();
});

describe('when the system refuses the service', () => {
  beforeEach(async () => {
    location.startUpdates.mockRejectedValueOnce(new Error('permission denied'));
    await startService();
  });

  it('reports the failure', () => {
    expect(service.store.getState().state).toBe('failed');
  });

  it('still turns GPS on', () => {
    expect(location.setHighAccuracy).toHaveBeenCalledWith(true);
  });

  it('runs after a restart', async () => {
    await service.restartService();

    expect(service.store.getState().state).toBe('running');
  });
});

describe('after the driver turned it off', () => {
  beforeEach(async () => {
    await startService();
    await service.setTurnedOff(true);
  });

  it('stays off in the next process', async () => {
    await startService();

    expect(service.store.getState().state).toBe('stopped');
  });

  it('runs again when the truck moves', async () => {
    await changeDutyView({ isMoving: true });

    expect(service.store.getState().state).toBe('running');
  });
});
