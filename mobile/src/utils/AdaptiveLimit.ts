import { SECOND_MS } from '@dutyline/core';

const FAST_REQUEST_MS = 4 * SECOND_MS;
const SLOW_REQUEST_MS = 12 * SECOND_MS;

/** The size of the next page or batch. It adapts to the link, so that a request ends well before its timeout. */
export class AdaptiveLimit {
  private limit: number;

  constructor(
    private readonly initialLimit: number,
    private readonly maxLimit: number,
  ) {
    this.limit = initialLimit;
  }

  getLimit(): number {
    return this.limit;
  }

  recordSuccess(durationMs: number): void {
    if (durationMs < FAST_REQUEST_MS) this.limit = Math.min(this.maxLimit, this.limit * 2);
    if (durationMs > SLOW_REQUEST_MS) this.recordFailure(this.limit);
  }

  /** Sets the limit to half of the size that failed. */
  recordFailure(failedSize: number): void {
    this.limit = Math.ceil(failedSize / 2);
  }

  /** Call it when the phone has another network. */
  resetLimit(): void {
    this.limit = this.initialLimit;
  }
}
