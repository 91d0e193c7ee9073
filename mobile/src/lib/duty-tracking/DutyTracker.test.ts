import { MALFUNCTION, MINUTE_MS } from '@dutyline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { TEST_DRIVER } from '../../../../core/src/testing/logBuilders';
import { createBaseDependencies, TEST_VEHICLE } from '../../../../tests/support/baseDependencies';
import { listLocalPayloads } from '../records/queueRows';
import { DutyTracker } from './DutyTracker';

const ON_DUTY_INPUT = {
  type: 'statusSelected',
  driverId: TEST_DRIVER.id,
  selection: { status: 'ON', note: '', coordinates: null, manualLocation: 'Marion, IL' },
};
let base, tracker;

beforeEach(async () => {
  base = await createBaseDependencies();
  tracker = new DutyTracker(base);
  await tracker.restoreState();
  await tracker.observeInput({ type: 'driversChanged', drivers: [{ ...TEST_DRIVER, name: 'Rivera, Maria' }] });
  const equipment = { vehicle: TEST_VEHICLE, trailerNumbers: '', shippingDocument: '' };
  await tracker.performAction({ type: 'equipmentSelected', equipment });
});

const setReadOnly = (isReadOnly) => base.sqlite.pragma(`query_only = ${isReadOnly}`);

async function countOnDutyEvents() {
  const events = await listLocalPayloads(base.database, TEST_DRIVER.id, 'event');
  return events.filter(({ status }) => status === 'ON').length;
}

async function recoverStorage() {
  setReadOnly(false);
  await base.adapters.clock.advanceTime(MINUTE_MS);
  await tracker.observeInput({ type: 'tick' });
}

it("queues an action's event", async () => {
  await tracker.performAction(ON_DUTY_INPUT);

  expect(await countOnDutyEvents()).toBe(1);
});

it('stores nothing for a preview', async () => {
  tracker.previewEvents(ON_DUTY_INPUT);
  await tracker.observeInput({ type: 'tick' });

  expect(await countOnDutyEvents()).toBe(0);
});

it('continues with its status and truck in the next process', async () => {
  await tracker.performAction(ON_DUTY_INPUT);
  const restartedTracker = new DutyTracker(base);

  await restartedTracker.restoreState();

  expect(restartedTracker.store.getState()).toMatchObject({
    operatorStatus: 'ON',
    equipment: { vehicle: TEST_VEHICLE },
  });
});

describe('while writes fail', () => {
  beforeEach(() => void setReadOnly(true));

  it('rejects an action and discards it', async () => {
    await expect(tracker.performAction(ON_DUTY_INPUT)).rejects.toThrow();

    await recoverStorage();

    expect(await countOnDutyEvents()).toBe(0);
  });

  it('keeps an observation until it can be stored', async () => {
    await tracker.observeInput(ON_DUTY_INPUT);

    await recoverStorage();

    expect(await countOnDutyEvents()).toBe(1);
  });

  it('raises the recording malfunction', async () => {
    await tracker.observeInput(ON_DUTY_INPUT);
    await tracker.observeInput({ type: 'tick' });

    expect(tracker.getState().activeFaults).toContain(MALFUNCTION.recording);
  });
});
