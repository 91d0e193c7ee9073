import { formatFileText, toTimestamp, type OutputFile, type Transfer } from '@dutyline/core';
import { sql, type Selectable } from 'kysely';
import { assertNotSuspended } from '../../accounts/companies/queries';
import { findUser } from '../../accounts/users/queries';
import { getVehicle } from '../../equipment/vehicles/queries';
import type { Database } from '../../infrastructure/database/connection';
import { requireRow } from '../../infrastructure/database/refusals';
import type { TransferTable } from '../../infrastructure/database/tables/logbook';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { Job } from '../../infrastructure/jobs/jobQueue';
import { buildFailure, type SubmissionResult } from '../../infrastructure/regulator/regulator';
import { submitByEmail } from '../../infrastructure/regulator/smime';
import { submitByWebService } from '../../infrastructure/regulator/soapClient';
import { notifyUserById } from '../../notifications/notifyUsers';
import { generateOutputFile, generateVehicleOutputFile } from './generateOutputFile';

async function generateTransferFile(
  dependencies: ServerDependencies,
  transfer: Selectable<TransferTable>,
  comment: string,
): Promise<OutputFile> {
  const { database } = dependencies;
  const { companyId, driverId, vehicleId } = transfer;
  if (vehicleId)
    return generateVehicleOutputFile(dependencies, await getVehicle(database, companyId, vehicleId), transfer, comment);
  const driver = driverId ? await findUser(database, companyId, driverId) : undefined;
  return generateOutputFile(dependencies, requireRow(driver, `driver ${driverId}`), transfer, comment);
}

function announceFailure(
  database: Database,
  { id, companyId, driverId, requestedBy }: Selectable<TransferTable>,
): Promise<void> {
  const recipientId = requestedBy ?? driverId;
  return notifyUserById(database, companyId, recipientId, {
    key: 'transferFailed',
    values: {},
    deduplicationKey: id,
    subject: { kind: recipientId === driverId ? 'ownTransfer' : 'transfer', id },
  });
}

async function submitFile(
  dependencies: ServerDependencies,
  transfer: Selectable<TransferTable>,
): Promise<SubmissionResult> {
  const { regulator, mailer } = dependencies;
  if (!regulator) return buildFailure('Transfers to FMCSA are not set up on this server.');

  await assertNotSuspended(dependencies.database, transfer.companyId);
  const comment = formatFileText(transfer.commentKey, 60);
  const submission = { ...(await generateTransferFile(dependencies, transfer, comment)), comment };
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
        : { state: 'queued' as const, response: 'FMCSA has not answered yet. Dutyline keeps trying.' };
    });
    const completedAt = result.state === 'queued' ? null : toTimestamp(dependencies.clock.now());
    await database.transaction().execute(async (transaction) => {
      await transaction
        .updateTable('transfers')
        .set({ ...result, completedAt, leasedUntil: sql`now()` })
        .where('id', '=', id)
        .execute();
      if (result.state === 'failed') await announceFailure(transaction, transfer);
    });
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
