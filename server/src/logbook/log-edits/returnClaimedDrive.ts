import { planDriveReturn, RefusalError, type LogEdit } from '@dutyline/core';
import { requireRow } from '../../infrastructure/database/refusals';
import { readEventsAround } from '../duty-log/changedEvents';
import type { LogTransaction } from '../duty-log/changeDriverLog';
import { findDriverEvent } from '../duty-log/eventQueries';
import { lockDriveIfUnassigned, saveDriveClaimant } from '../unassigned-drives/queries';
import { applyDriverPlan } from './applyDriverPlan';

/** Moves a drive that the driver claimed by mistake back to the unidentified profile, whole. */
export async function returnClaimedDrive(
  log: LogTransaction,
  { id, eventId, annotation }: LogEdit & { kind: 'return' },
): Promise<void> {
  const { transaction, driver, company } = log;
  const { drivingPeriodId, origin } = requireRow(
    await findDriverEvent(transaction, driver.id, eventId),
    `event ${eventId}`,
  );
  const drive = drivingPeriodId && (await lockDriveIfUnassigned(transaction, company.id, drivingPeriodId));
  const isClaimedByCaller = drive && drive.state === 'claimed' && drive.driverId === driver.id;
  const isAlreadyReturned = origin === 'unassigned' && !isClaimedByCaller;
  if (drive && isAlreadyReturned) return;
  if (!isClaimedByCaller)
    throw new RefusalError('driving_protected', `event ${eventId} must belong to a drive that the caller has claimed`);

  const events = await readEventsAround(log, drive);
  await saveDriveClaimant(transaction, drive, null);
  await applyDriverPlan(log, id, events, planDriveReturn(events, drive, annotation));
}
