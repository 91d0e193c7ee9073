import { DAY_MS, HOUR_MS, toTimestamp } from '../time';

// 49 CFR 395 Appendix A 4.6.1.7: at least every 7 days, and every 24 hours after a failure, each with a margin.
const INTERVAL_MS = 7 * DAY_MS - HOUR_MS;
const INTERVAL_AFTER_FAILURE_MS = DAY_MS - HOUR_MS;

export interface TransferTest {
  dueAt: string;
  /** Consecutive failures. */
  failureCount: number;
}

export function recordPassedTransferTest(atMs: number): TransferTest {
  return { dueAt: toTimestamp(atMs + INTERVAL_MS), failureCount: 0 };
}

export function recordFailedTransferTest({ failureCount }: TransferTest, atMs: number): TransferTest {
  return { dueAt: toTimestamp(atMs + INTERVAL_AFTER_FAILURE_MS), failureCount: failureCount + 1 };
}
