import { setTimeout } from 'node:timers/promises';
import DataLoader from 'dataloader';

const MAX_BATCH_DELAY_MS = 5;

/**
 * Returns a function whose concurrent calls share one call of `runBatch`. Nothing is cached. A batch waits briefly
 * for the one in progress, so batches grow with the load, and an idle server adds no delay.
 */
export function createBatchedFunction<Input, Output>(
  runBatch: (inputs: readonly Input[]) => Promise<readonly Output[]>,
  maxBatchSize?: number,
): (input: Input) => Promise<Output> {
  let previousBatch: Promise<unknown> = Promise.resolve();
  const loader = new DataLoader<Input, Output>(
    (inputs) => {
      const batch = runBatch(inputs);
      previousBatch = Promise.allSettled([batch]);
      return batch;
    },
    {
      cache: false,
      maxBatchSize,
      batchScheduleFn: (dispatch) =>
        void Promise.race([previousBatch, setTimeout(MAX_BATCH_DELAY_MS)]).then(() => setImmediate(dispatch)),
    },
  );
  return (input) => loader.load(input);
}

/** Returns a function that reads one row by id, with one query for all concurrent calls. */
export function createRowLoader<Row extends { id: string }>(
  readRows: (ids: readonly string[]) => Promise<Row[]>,
): (id: string) => Promise<Row | undefined> {
  return createBatchedFunction(async (ids) => {
    const rowById = new Map((await readRows(ids)).map((row) => [row.id, row]));
    return ids.map((id) => rowById.get(id));
  });
}
