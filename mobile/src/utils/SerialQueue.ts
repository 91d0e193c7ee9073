/** Runs asynchronous tasks one at a time, in the order of the calls. A task must not await a later one. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    // The caller receives the rejection; the next task runs regardless.
    this.lastTask = Promise.allSettled([result]);
    return result;
  }
}
