import { HOUR_MS, NEW_DRIVER_SETTINGS, SECOND_MS, toTimestamp } from '@dutyline/core';
import { beforeEach, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { buildDutyEvent, TEST_COMPANY, TEST_DRIVER } from '../../../../core/src/testing/logBuilders';
import { createBaseDependencies } from '../../../../tests/support/baseDependencies';
import { saveEvent } from '../database/eventRows';
import { listLocalPayloads } from '../records/queueRows';
import { getLogCompleteSince } from '../session/feedCursor';
import { INITIAL_SESSION } from '../session/sessionState';
import { HosMonitor } from './HosMonitor';

const ACCOUNT = { user: { ...NEW_DRIVER_SETTINGS, ...TEST_DRIVER, role: 'driver' }, company: TEST_COMPANY };
let base, breakDueMs, monitor, replaceScheduled, sessionStore;

beforeEach(async () => {
  base = await createBaseDependencies();
  replaceScheduled = vi.fn();
  sessionStore = createStore(() => ({ ...INITIAL_SESSION, account: ACCOUNT }));
  monitor = new HosMonitor({
    ...base,
    adapters: { ...base.adapters, notifications: { replaceScheduled } },
    dutyTracker: { store: createStore(() => ({ operatorId: TEST_DRIVER.id, isStoppedInDriving: false })) },
    session: { store: sessionStore },
  });
  monitor.startMonitoring();
  breakDueMs = base.clock.now() + 8 * HOUR_MS;
  await base.database.runTransaction(async (transaction) => {
    await getLogCompleteSince(TEST_DRIVER.id).write(transaction, toTimestamp(0));
    await saveEvent(transaction, buildDutyEvent({ status: 'D', startAt: toTimestamp(base.clock.now()) }));
  });
  await monitor.task.runIfDue();
});

const listScheduledTimes = () => replaceScheduled.mock.lastCall[0].map(({ atMs }) => atMs);
const listWatermarks = () => listLocalPayloads(base.database, TEST_DRIVER.id, 'watermark');

it('schedules a warning an hour before the break is due', () => {
  expect(listScheduledTimes()).toContain(breakDueMs - HOUR_MS);
});

it('moves its warnings with the wall clock', async () => {
  const expectedTimes = listScheduledTimes().map((atMs) => atMs + HOUR_MS);
  vi.spyOn(base.adapters.clock, 'now').mockReturnValue(base.clock.now() + HOUR_MS);

  await base.adapters.clock.emitTick();

  expect(listScheduledTimes()).toEqual(expectedTimes);
});

it('cancels its warnings during an inspection', async () => {
  sessionStore.setState({ isInspecting: true });
  await monitor.task.runIfDue();

  expect(listScheduledTimes()).toEqual([]);
});

it('tells the server of a violation once', async () => {
  await base.adapters.clock.advanceTime(8 * HOUR_MS + SECOND_MS);

  await monitor.task.forceRun();

  expect(await listWatermarks()).toHaveLength(1);
});
