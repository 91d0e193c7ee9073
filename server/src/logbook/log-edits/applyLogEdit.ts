import {
  assertChangeValid,
  assertDriverAuthored,
  assertRecordedWhileActive,
  assertStatusesAllowed,
  getRequestedPeriod,
  isDefined,
  listAnswerEffects,
  listChangeEffects,
  RefusalError,
  toTimestamp,
  type Drive,
  type DutyEvent,
  type LogEdit,
} from '@dutyline/core';
import { assertVehiclesWritable } from '../../equipment/vehicles/access';
import { requireRow } from '../../infrastructure/database/refusals';
import type { UserCaller } from '../../infrastructure/http/callers';
import { updateDerivedRecords } from '../derived-records/updateDerivedRecords';
import { insertChangeEvents, readEventsAround, saveRecordStates } from '../duty-log/changedEvents';
import { lockDriverLog, type LogTransaction } from '../duty-log/changeDriverLog';
import { cancelEditRequest, closeEditRequest } from '../edit-requests/editRequests';
import { findEditRequest, listPendingRequests } from '../edit-requests/queries';
import { lockUnassignedDrive, saveDriveClaimant } from '../unassigned-drives/queries';
import { removeReassignedDrive, requestReassignment } from './reassignment';
import { returnClaimedDrive } from './returnClaimedDrive';

/** Gives unassigned driving to the driver. The row lock lets only one of two concurrent claims succeed. */
async function takeUnassignedDrive(
  { transaction, driver, company, nowMs }: LogTransaction,
  driveId: string,
): Promise<Drive> {
  const drive = await lockUnassignedDrive(transaction, company.id, driveId);
  if (drive.state === 'claimed')
    throw new RefusalError('drive_already_claimed', `unassigned drive ${driveId} is in a driver's log`);

  await saveDriveClaimant(transaction, drive, driver.id);
  for (const request of await listPendingRequests(transaction, { companyId: company.id, drivingPeriodId: driveId })) {
    await cancelEditRequest(await lockDriverLog(transaction, request.driverId, nowMs), request, 'outdated');
  }
  return drive;
}

async function applyDriverChange(
  log: LogTransaction,
  caller: UserCaller,
  edit: LogEdit & { kind: 'edit' | 'claim' },
): Promise<DutyEvent[]> {
  const { transaction, driver, company, nowMs } = log;
  const { change } = edit;
  assertDriverAuthored(edit, driver.id, nowMs);
  await assertVehiclesWritable(transaction, caller, change.events.map(({ vehicleId }) => vehicleId).filter(isDefined));

  const drive = edit.kind === 'claim' ? await takeUnassignedDrive(log, edit.drivingPeriodId) : undefined;
  const events = await readEventsAround(log, change);
  assertChangeValid(events, change, toTimestamp(nowMs), drive);
  assertStatusesAllowed(events, change, company, driver);
  await insertChangeEvents(log, change);
  return listChangeEffects(events, change);
}

async function applyAnswer(
  log: LogTransaction,
  { requestId, isAccepted }: LogEdit & { kind: 'answer' },
): Promise<DutyEvent[]> {
  const { transaction, driver, nowMs } = log;
  const request = requireRow(await findEditRequest(transaction, driver.id, requestId), `edit request ${requestId}`);
  const effects = listAnswerEffects(
    await readEventsAround(log, request.proposed),
    request,
    isAccepted,
    log.settings,
    toTimestamp(nowMs),
  );
  if (request.state === 'pending') await closeEditRequest(log, request, isAccepted ? 'accepted' : 'rejected');

  const period = isAccepted && getRequestedPeriod(request);
  if (period && request.kind === 'assignment') await takeUnassignedDrive(log, period.id);
  if (period && request.kind === 'reassignment') await removeReassignedDrive(log, request, period);
  return effects;
}

/** Applies `edit` once. A refusal rolls the transaction back, so a refused edit has no effect. */
export async function applyLogEdit(log: LogTransaction, caller: UserCaller, edit: LogEdit): Promise<void> {
  const { transaction, driver } = log;
  assertRecordedWhileActive(edit.recordedAt, driver.deactivatedAt);
  const isNew = await transaction
    .insertInto('logEdits')
    .values({ driverId: driver.id, id: edit.id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!isNew) return;
  if (edit.kind === 'reassignment') return requestReassignment(log, edit);
  if (edit.kind === 'return') return returnClaimedDrive(log, edit);

  const effects = edit.kind === 'answer' ? await applyAnswer(log, edit) : await applyDriverChange(log, caller, edit);
  await saveRecordStates(log, effects);
  await updateDerivedRecords(log, effects);
}
