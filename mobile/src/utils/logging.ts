export interface Logger {
  /** `message` says what failed. It must contain no token or coordinate. */
  logError(message: string, error: unknown): void;
}

export const consoleLogger: Logger = { logError: (message, error) => console.warn(message, error) };

/** Logs the failure of work that nobody awaits. Use it only for work that runs again at the next change or tick. */
export function runInBackground(logger: Logger, description: string, work: Promise<unknown>): void {
  work.catch((error: unknown) => logger.logError(`${description} failed`, error));
}
