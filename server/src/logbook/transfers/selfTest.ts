import { recordFailedTransferTest, recordPassedTransferTest } from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import type { TransferSelfTestTable } from '../../infrastructure/database/tables/logbook';
import type { Job } from '../../infrastructure/jobs/jobQueue';
import type { Mailer } from '../../infrastructure/mail/mailer';
import type { Regulator } from '../../infrastructure/regulator/regulator';
import { pingWebService } from '../../infrastructure/regulator/soapClient';

export function getSelfTestState(database: Database): Promise<TransferSelfTestTable> {
  return database.selectFrom('transferSelfTest').selectAll().executeTakeFirstOrThrow();
}

async function testTransferMethods(regulator: Regulator, mailer: Mailer | undefined): Promise<void> {
  await pingWebService(regulator);
  if (!mailer) throw new Error('SMTP_URL must be set for e-mail transfers');
  await mailer.verifyConnection();
}

export const transferSelfTestJob: Job<unknown> = {
  name: 'runTransferSelfTest',
  maxAttemptCount: 1,
  async run({ database, clock, regulator, mailer, logger }) {
    let test = await getSelfTestState(database);
    if (!regulator || clock.now() < Date.parse(test.dueAt)) return;
    try {
      await testTransferMethods(regulator, mailer);
      test = recordPassedTransferTest(clock.now());
    } catch (error) {
      logger.error({ error }, 'the transfer self-test failed');
      test = recordFailedTransferTest(test, clock.now());
    }
    await database.updateTable('transferSelfTest').set(test).execute();
  },
};
