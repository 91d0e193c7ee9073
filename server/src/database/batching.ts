import DataLoader from 'dataloader';

/** DataLoader options that combine the requests of one turn of the event loop. Nothing is cached. */
export const BATCHING_OPTIONS = {
  cache: false,
  batchScheduleFn: (dispatch: () => void): void => void setImmediate(dispatch),
};

/** Returns a function that reads one row by id, with one query for all concurrent calls. */
export function createRowLoader<Row extends { id: string }>(
  readRows: (ids: readonly string[]) => Promise<Row[]>,
): (id: string) => Promise<Row | undefined> {
  const loader = new DataLoader(async (ids: readonly string[]) => {
    const rowById = new Map((await readRows(ids)).map((row) => [row.id, row]));
    return ids.map((id) => rowById.get(id));
  }, BATCHING_OPTIONS);
  return (id) => loader.load(id);
}
