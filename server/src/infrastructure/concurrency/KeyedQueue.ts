/** Runs the tasks that have the same key one after another, within this process. */
export class KeyedQueue {
  private readonly lastTaskByKey = new Map<string, Promise<unknown>>();

  async runTask<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const result = Promise.allSettled([this.lastTaskByKey.get(key)]).then(task);
    this.lastTaskByKey.set(key, result);
    try {
      return await result;
    } finally {
      if (this.lastTaskByKey.get(key) === result) this.lastTaskByKey.delete(key);
    }
  }
}
