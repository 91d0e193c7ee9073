import { toTimestamp } from '@dutyline/core';
import { runInBackground, type Logger } from '../utils/logging';
import { SerialQueue } from '../utils/SerialQueue';
import type { DeviceClock, KeyValueStorage, LoggedError } from './types';

const STORAGE_KEY = 'recentErrors';
const MAX_ERROR_COUNT = 50;
const MAX_DETAIL_LENGTH = 1000;
const TOKEN_PATTERN = /eyJ[\w-]*\.[\w-]*\.[\w-]*/g;
/** Any number that could be a latitude or a longitude. It does not match a part of a time, a version or an address. */
const COORDINATE_PATTERN = /(?<![\w.]|\d:)-?\d{1,3}\.\d+(?!\.?\d)/g;

function formatRedactedError(error: unknown): string {
  const text = error instanceof Error ? (error.stack ?? error.message) : String(JSON.stringify(error));
  return text.replace(TOKEN_PATTERN, '[token]').replace(COORDINATE_PATTERN, '[number]').slice(0, MAX_DETAIL_LENGTH);
}

/** Passes errors on to `destination`, and stores the latest distinct ones for the diagnostic file. */
export class RecentErrorLog implements Logger {
  private readonly queue = new SerialQueue();

  constructor(
    private readonly destination: Logger,
    private readonly clock: DeviceClock,
    private readonly storage: KeyValueStorage,
  ) {}

  logError(message: string, error: unknown): void {
    this.destination.logError(message, error);
    const lastAt = toTimestamp(this.clock.now());
    const storing = this.queue.runTask(() => this.storeError({ message, detail: formatRedactedError(error), lastAt }));
    runInBackground(this.destination, 'storing an error', storing);
  }

  /** Oldest first. */
  listErrors(): Promise<LoggedError[]> {
    return this.queue.runTask(() => this.readErrors());
  }

  private async readErrors(): Promise<LoggedError[]> {
    return JSON.parse((await this.storage.getItem(STORAGE_KEY)) ?? '[]');
  }

  private async storeError(error: Omit<LoggedError, 'count'>): Promise<void> {
    const storedErrors = await this.readErrors();
    const earlierError = storedErrors.find(
      ({ message, detail }) => message === error.message && detail === error.detail,
    );
    const otherErrors = storedErrors.filter((storedError) => storedError !== earlierError);
    const errors = [...otherErrors, { ...error, count: (earlierError?.count ?? 0) + 1 }];
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(errors.slice(-MAX_ERROR_COUNT)));
  }
}
