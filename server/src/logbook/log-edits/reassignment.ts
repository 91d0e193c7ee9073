import {
  formatRecordName,
  listDrives,
  planDriveAddition,
  planDriveRemoval,
  RefusalError,
  type DrivingPeriod,
  type EditRequest,
  type LogEdit,
} from '@dutyline/core';
import { findUser } from '../../accounts/users/queries';
import { requireRow } from '../../infrastructure/database/refusals';
import { readEventsAround } from '../duty-log/changedEvents';
import { lockDriverLog, type LogTransaction } from '../duty-log/changeDriverLog';
import { findDriverEvent } from '../duty-log/eventQueries';
import { createEditRequest } from '../edit-requests/editRequests';
import { listPendingRequests } from '../edit-requests/queries';
import { applyDriverPlan } from './applyDriverPlan';

/** Records a driver's confirmation that their co-driver drove, as a request for the co-driver to confirm. */
export async function requestReassignment(
  log: LogTransaction,
  { id, eventId, annotation, restoresRest }: LogEdit & { kind: 'reassignment' },
): Promise<void> {
  const { transaction, driver, company, nowMs } = log;
  const event = requireRow(await findDriverEvent(transaction, driver.id, eventId), `event ${eventId}`);
  const drive = listDrives(await readEventsAround(log, { startAt: event.startAt, endAt: event.startAt })).find(
    (candidate) => candidate.id === event.drivingPeriodId,
  );
  const coDriver = event.coDriverId && (await findUser(transaction, company.id, event.coDriverId));
  if (!drive || !coDriver || coDriver.id === driver.id)
    throw new RefusalError('not_team_driving', `event ${eventId} must be completed automatic driving with a co-driver`);

  const coDriverLog = await lockDriverLog(transaction, coDriver.id, nowMs);
  const events = await readEventsAround(coDriverLog, drive);
  // 49 CFR 395 Appendix A 4.3.2.8.2(b)(2): each must be the other's recorded co-driver.
  if (!events.some(({ coDriverId }) => coDriverId === driver.id))
    throw new RefusalError('not_team_driving', `the log of ${coDriver.id} does not name the caller as co-driver`);
  if ((await listPendingRequests(transaction, { companyId: company.id, drivingPeriodId: drive.id })).length > 0) return;

  const plan = planDriveAddition(events, drive, { ...event, id: drive.vehicleId }, annotation);
  const plannedEvents = plan.plannedEvents.map((plannedEvent) => ({
    ...plannedEvent,
    coDriverId: driver.id,
    coDriverName: formatRecordName(driver),
  }));
  await createEditRequest(coDriverLog, {
    kind: 'reassignment',
    editId: id,
    author: driver,
    events,
    plan: { ...plan, plannedEvents },
    source: { restoresRest },
  });
}

/** Removes the driving that a co-driver has accepted from the log of the driver who offered it. */
export async function removeReassignedDrive(
  { transaction, nowMs }: LogTransaction,
  request: EditRequest,
  period: DrivingPeriod,
): Promise<void> {
  const log = await lockDriverLog(transaction, request.proposedBy, nowMs);
  const events = await readEventsAround(log, period);
  await applyDriverPlan(
    log,
    request.id,
    events,
    planDriveRemoval(events, period, request.annotation, request.restoresRest),
  );
}
