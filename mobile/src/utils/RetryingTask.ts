import { MINUTE_MS, SECOND_MS } from '@dutyline/core';
import type { Logger } from './logging';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;

/** Exponential backoff with jitter, so that a fleet does not retry simultaneously after an outage. */
function getRetryDelayMs(failureCount: number): number {
  return Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1)) * (0.5 + Math.random() / 2);
}

interface TaskOptions {
  /** Names the task in the log. */
  description: string;
  operation: () => Promise<void>;
  /** Without it, the task runs only on request. */
  intervalMs?: number;
}

/** Runs an operation on request or at an interval, one run at a time, and retries a failed run without limit. */
export class RetryingTask {
  private activeRun: Promise<void> | null = null;
  private isRunRequested = true;
  private failureCount = 0;
  private lastRunAtMs = 0;
  private delayMs = 0;

  constructor(
    private readonly dependencies: { clock: { readElapsedMs(): number }; logger: Logger },
    private readonly options: TaskOptions,
  ) {}

  /** Runs now, unless a retry delay is in progress. */
  requestRun(): Promise<void> {
    this.isRunRequested = true;
    return this.runIfDue();
  }

  /** Runs now, even during a retry delay. */
  forceRun(): Promise<void> {
    this.failureCount = 0;
    return this.requestRun();
  }

  /** Resolves when no run is due. Never rejects. */
  runIfDue(): Promise<void> {
    if (!this.activeRun && this.isDue()) {
      this.activeRun = this.runOperation().then(() => {
        this.activeRun = null;
        return this.runIfDue();
      });
    }
    return this.activeRun ?? Promise.resolve();
  }

  isRunning(): boolean {
    return this.activeRun !== null;
  }

  private isDue(): boolean {
    const hasDelayElapsed = this.dependencies.clock.readElapsedMs() - this.lastRunAtMs >= this.delayMs;
    return hasDelayElapsed || (this.isRunRequested && this.failureCount === 0);
  }

  private async runOperation(): Promise<void> {
    this.isRunRequested = false;
    // Counted before the run, so that a forceRun during a run that then fails still skips the delay.
    this.failureCount += 1;
    try {
      await this.options.operation();
      this.failureCount = 0;
      this.delayMs = this.options.intervalMs ?? Infinity;
    } catch (error) {
      this.dependencies.logger.logError(`${this.options.description} failed`, error);
      this.delayMs = getRetryDelayMs(this.failureCount);
    }
    this.lastRunAtMs = this.dependencies.clock.readElapsedMs();
  }
}
