import { SECOND_MS } from '@dutyline/core';
import { expect, it, vi } from 'vitest';
import { FakeClock } from '../adapters/testing/FakeClock';
import { RetryingTask } from './RetryingTask';

function createFailingTask() {
  const dependencies = { clock: new FakeClock(), logger: { logError: vi.fn() } };
  const operation = vi.fn().mockRejectedValue(new Error('timeout'));
  return { ...dependencies, operation, task: new RetryingTask(dependencies, { description: 'pulling', operation }) };
}

it('logs a failed run', async () => {
  const { task, logger } = createFailingTask();

  await task.requestRun();

  expect(logger.logError).toHaveBeenCalledWith('pulling failed', new Error('timeout'));
});

it('ignores a request during the retry delay', async () => {
  const { task, operation } = createFailingTask();
  await task.requestRun();

  await task.requestRun();

  expect(operation).toHaveBeenCalledTimes(1);
});

it('runs again after the retry delay', async () => {
  const { task, clock, operation } = createFailingTask();
  await task.requestRun();

  clock.advanceTime(2 * SECOND_MS);
  await task.runIfDue();

  expect(operation).toHaveBeenCalledTimes(2);
});
