import { expect, it } from 'vitest';
import { SerialQueue } from './SerialQueue';

it('starts a task only after the previous one has ended', async () => {
  const queue = new SerialQueue();
  const steps = [];

  await Promise.all([
    queue.runTask(() => new Promise((resolve) => setTimeout(resolve, 5)).then(() => steps.push('first'))),
    queue.runTask(async () => steps.push('second')),
  ]);

  expect(steps).toEqual(['first', 'second']);
});

it('continues after a task that rejects', async () => {
  const queue = new SerialQueue();

  const results = await Promise.allSettled([
    queue.runTask(() => Promise.reject(new Error('disk full'))),
    queue.runTask(async () => 'saved'),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'saved' }]);
});
