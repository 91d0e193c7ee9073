/** Logs the failure of work that nobody awaits. Use it only for work that runs again at the next change or tick. */
export function runInBackground(work: Promise<unknown>): Promise<void> {
  return work.then(
    () => undefined,
    (error: unknown) => console.warn('background work failed', error),
  );
}
