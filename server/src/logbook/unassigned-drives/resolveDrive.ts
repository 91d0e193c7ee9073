import {
  planDriveClaim,
  RefusalError,
  type Drive,
  type RouteBody,
  type unassignedRoutes,
  type User,
} from '@dutyline/core';
import { getAccessibleDriver } from '../../accounts/users/access';
import { getVehicle } from '../../equipment/vehicles/queries';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { readEventsAround } from '../duty-log/changedEvents';
import { lockDriverLog, type LogTransaction } from '../duty-log/changeDriverLog';
import { cancelEditRequest, createEditRequest, getSupportAuthor } from '../edit-requests/editRequests';
import { listPendingRequests } from '../edit-requests/queries';
import { lockUnassignedDrive } from './queries';

async function requestAssignment(log: LogTransaction, manager: User, drive: Drive, annotation: string): Promise<void> {
  const events = await readEventsAround(log, drive);
  const vehicle = await getVehicle(log.transaction, log.company.id, drive.vehicleId);
  await createEditRequest(log, {
    kind: 'assignment',
    editId: crypto.randomUUID(),
    author: getSupportAuthor(manager),
    events,
    plan: planDriveClaim(events, drive, vehicle, annotation),
  });
}

async function withdrawAssignments(log: LogTransaction, drivingPeriodId: string): Promise<void> {
  const filter = { companyId: log.company.id, driverId: log.driver.id, drivingPeriodId };
  for (const request of await listPendingRequests(log.transaction, filter))
    await cancelEditRequest(log, request, 'withdrawn');
}

/** Assigns or annotates a drive. Assigning it to the same driver with another annotation replaces the request. */
export function resolveDrive(
  { database, clock }: ServerDependencies,
  caller: UserCaller,
  id: string,
  { driverId, annotation }: RouteBody<typeof unassignedRoutes.resolve>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    if (driverId) await getAccessibleDriver(transaction, caller, driverId);
    // The log is locked before the drive, in the same order as in a claim.
    const log = driverId ? await lockDriverLog(transaction, driverId, clock.now()) : undefined;
    const drive = await lockUnassignedDrive(transaction, caller.companyId, id);
    if (log && drive.state === 'assigned' && drive.driverId === driverId) {
      if (drive.annotation === annotation) return;
      await withdrawAssignments(log, id);
    } else if (drive.driverId !== null) {
      throw new RefusalError('drive_already_claimed', `unassigned drive ${id} is ${drive.state}`);
    }
    await transaction
      .updateTable('unassignedDrives')
      .set({ state: log ? 'assigned' : 'annotated', driverId, annotation })
      .where('id', '=', id)
      .execute();
    if (log) await requestAssignment(log, caller.user, drive, annotation);
  });
}
