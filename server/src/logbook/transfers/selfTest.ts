import { DAY_MS, HOUR_MS, toTimestamp } from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import type { TransferSelfTestTable } from '../../infrastructure/database/tables/logbook';
import type { Job } from '../../infrastructure/jobs/jobQueue';
import { pingWebService } from '../../infrastructure/regulator/soapClient';

// 49 CFR 395 Appendix A 4.6.1.7: at least every 7 days, and every 24 hours after a failure, each with a margin.
const INTERVAL_MS = 7 * DAY_MS - HOUR_MS;
const INTERVAL_AFTER_FAILURE_MS = DAY_MS - HOUR_MS;

export function getSelfTestState(database: Database): Promise<TransferSelfTestTable> {
  return database.selectFrom('transferSelfTest').selectAll().executeTakeFirstOrThrow();
}

export const transferSelfTestJob: Job<unknown> = {
  name: 'runTransferSelfTest',
  maxAttemptCount: 1,
  async run({ database, clock, regulator, logger }) {
    const { dueAt, failureCount } = await getSelfTestState(database);
    if (!regulator || clock.now() < Date.parse(dueAt)) return;

    let hasPassed = true;
    try {
      await pingWebService(regulator);
    } catch (error) {
      hasPassed = false;
      logger.error({ error }, 'the transfer self-test failed');
    }
    await database
      .updateTable('transferSelfTest')
      .set({
        failureCount: hasPassed ? 0 : failureCount + 1,
        dueAt: toTimestamp(clock.now() + (hasPassed ? INTERVAL_MS : INTERVAL_AFTER_FAILURE_MS)),
      })
      .execute();
  },
};
