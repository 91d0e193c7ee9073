import { formatFileText, type Transfer } from '@dutyline/core';
import { sql, type Selectable } from 'kysely';
import { findUser } from '../../accounts/users/queries';
import { requireRow } from '../../infrastructure/database/refusals';
import type { TransferTable } from '../../infrastructure/database/tables/logbook';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { Job } from '../../infrastructure/jobs/jobQueue';
import { buildFailure, type SubmissionResult } from '../../infrastructure/regulator/regulator';
import { submitByEmail } from '../../infrastructure/regulator/smime';
import { submitByWebService } from '../../infrastructure/regulator/soapClient';
import { generateOutputFile } from './generateOutputFile';

async function submitFile(
  dependencies: ServerDependencies,
  transfer: Selectable<TransferTable>,
): Promise<SubmissionResult> {
  const { database, regulator, mailer } = dependencies;
  if (!regulator) return buildFailure('Transfers to FMCSA are not set up on this server.');

  const driver = requireRow(
    await findUser(database, transfer.companyId, transfer.driverId),
    `driver ${transfer.driverId}`,
  );
  const comment = formatFileText(transfer.commentKey, 60);
  const submission = { ...(await generateOutputFile(dependencies, driver, transfer, comment)), comment };
  if (transfer.method === 'web') return submitByWebService(regulator, submission);
  return mailer ? submitByEmail(regulator, mailer, submission) : buildFailure('E-mail is not set up on this server.');
}

/** Makes one attempt, unless another process is making one. A transient failure leaves the transfer `queued`. */
export async function attemptTransfer(
  dependencies: ServerDependencies,
  id: string,
  isLastAttempt = false,
): Promise<Transfer> {
  const { database } = dependencies;
  const transfer = await database
    .updateTable('transfers')
    .set({ leasedUntil: sql`now() + interval '2 minutes'` })
    .where('id', '=', id)
    .where('state', '=', 'queued')
    .where('leasedUntil', '<=', sql<string>`now()`)
    .returningAll()
    .executeTakeFirst();

  if (transfer) {
    const result = await submitFile(dependencies, transfer).catch((error: Error) => {
      dependencies.logger.warn({ error, transferId: id }, 'a transfer attempt failed');
      return isLastAttempt
        ? buildFailure('FMCSA could not be reached.')
        : { response: 'FMCSA has not answered yet. Dutyline keeps trying.' };
    });
    await database
      .updateTable('transfers')
      .set({ ...result, leasedUntil: sql`now()` })
      .where('id', '=', id)
      .execute();
  }
  return database.selectFrom('transfers').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

/** Eight attempts span about half an hour. */
export const retryTransferJob: Job<{ id: string }> = {
  name: 'retryTransfer',
  maxAttemptCount: 8,
  async run(dependencies, { id }, isLastAttempt) {
    const { state } = await attemptTransfer(dependencies, id, isLastAttempt);
    if (state === 'queued') throw new Error(`transfer ${id} is still queued`);
  },
};
