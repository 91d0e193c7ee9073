export interface BatchOptions {
  /** A call waits until this long after the start of the previous batch, so an idle server adds no delay. */
  intervalMs: number;
  /** With this many calls waiting, the batch starts sooner. */
  targetSize: number;
}

/** Shares a query only between the calls of one event loop iteration. */
export const IMMEDIATE_BATCHING: BatchOptions = { intervalMs: 0, targetSize: 1 };
/** Nobody waits for a telemetry upload, and a query costs far more CPU time than a row. */
export const TELEMETRY_BATCHING: BatchOptions = { intervalMs: 35, targetSize: 8 };

interface WaitingCall<Input, Output> {
  input: Input;
  resolve: (output: Promise<Output>) => void;
}

/** Returns a function whose concurrent calls share one call of `runBatch`, and its result. Nothing is cached. */
export function createBatchedFunction<Input, Output>(
  runBatch: (inputs: Input[]) => Promise<Output>,
  { intervalMs, targetSize }: BatchOptions,
): (input: Input) => Promise<Output> {
  const waitingCalls: WaitingCall<Input, Output>[] = [];
  let previousStartMs = -Infinity;
  let timer: NodeJS.Timeout | undefined;
  let isStarting = false;

  function startBatch(): void {
    clearTimeout(timer);
    timer = undefined;
    isStarting = false;
    previousStartMs = performance.now();
    const calls = waitingCalls.splice(0);
    const output = runBatch(calls.map(({ input }) => input));
    for (const { resolve } of calls) resolve(output);
  }

  function scheduleBatch(): void {
    const delayMs = previousStartMs + intervalMs - performance.now();
    if (delayMs > 0 && waitingCalls.length < targetSize) {
      timer ??= setTimeout(startBatch, delayMs);
      return;
    }
    clearTimeout(timer);
    isStarting = true;
    setImmediate(startBatch);
  }

  return (input) =>
    new Promise((resolve) => {
      waitingCalls.push({ input, resolve });
      if (!isStarting) scheduleBatch();
    });
}

/** Returns a function that reads one row by id, with one query for all concurrent calls. */
export function createRowLoader<Row extends { id: string }>(
  readRows: (ids: string[]) => Promise<Row[]>,
  options: BatchOptions = IMMEDIATE_BATCHING,
): (id: string) => Promise<Row | undefined> {
  const loadRows = createBatchedFunction(async (ids: string[]) => {
    const rows = await readRows(ids);
    return new Map(rows.map((row) => [row.id, row]));
  }, options);
  return async (id) => (await loadRows(id)).get(id);
}
