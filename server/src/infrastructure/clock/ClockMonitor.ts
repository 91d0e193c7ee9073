import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Logger } from '../logging/logger';

const MAX_DATABASE_OFFSET_MS = MINUTE_MS;
const MAX_PHONE_OFFSET_MS = 5 * MINUTE_MS;
/** With fewer, one phone's wrong clock could decide the median. */
const MIN_PHONE_COUNT = 3;
const MAX_PHONE_COUNT = 101;
const SAMPLE_LIFETIME_MS = HOUR_MS;

/** Compares the server's clock with PostgreSQL's and with the phones'. */
export class ClockMonitor {
  private readonly sampleByUserId = new Map<string, { offsetMs: number; elapsedMs: number }>();
  private hasWarned = false;

  constructor(
    private readonly database: Database,
    private readonly clock: { now(): number },
    private readonly logger: Logger,
  ) {}

  recordPhoneTime(userId: string, phoneTimeMs: number): void {
    // Against elapsed time, so that a sample stays valid when the server's clock is set.
    const elapsedMs = performance.now();
    this.sampleByUserId.delete(userId);
    this.sampleByUserId.set(userId, { offsetMs: phoneTimeMs - elapsedMs, elapsedMs });
    const [oldestUserId] = this.sampleByUserId.keys();
    if (oldestUserId && this.sampleByUserId.size > MAX_PHONE_COUNT) this.sampleByUserId.delete(oldestUserId);
  }

  /** Returns how far the server is ahead of each source. That of the phones is the median, or 0 without enough of them. */
  async measureOffsetsMs(): Promise<{ database: number; phones: number }> {
    const { databaseAt } = await this.database
      .selectNoFrom(sql<string>`clock_timestamp()`.as('databaseAt'))
      .executeTakeFirstOrThrow();
    const phoneOffsetsMs = [...this.sampleByUserId.values()]
      .filter(({ elapsedMs }) => performance.now() - elapsedMs < SAMPLE_LIFETIME_MS)
      .map(({ offsetMs }) => this.clock.now() - (performance.now() + offsetMs))
      .sort((left, right) => left - right);
    const medianMs = phoneOffsetsMs[Math.floor(phoneOffsetsMs.length / 2)] ?? 0;
    return {
      database: this.clock.now() - Date.parse(databaseAt),
      phones: phoneOffsetsMs.length < MIN_PHONE_COUNT ? 0 : medianMs,
    };
  }

  /** Describes a disagreement, and logs it when it begins. */
  async checkClock(): Promise<string | undefined> {
    const offsetsMs = await this.measureOffsetsMs();
    const problems: string[] = [];
    if (Math.abs(offsetsMs.database) > MAX_DATABASE_OFFSET_MS)
      problems.push(`${Math.round(offsetsMs.database / SECOND_MS)} s from PostgreSQL's`);
    if (Math.abs(offsetsMs.phones) > MAX_PHONE_OFFSET_MS)
      problems.push(`${Math.round(offsetsMs.phones / SECOND_MS)} s from the phones'`);
    const warning = problems.length > 0 ? `the server's clock differs by ${problems.join(' and by ')}` : undefined;
    if (warning && !this.hasWarned) this.logger.warn(warning);
    this.hasWarned = warning !== undefined;
    return warning;
  }
}
