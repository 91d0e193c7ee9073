import { planDriveAddition, RefusalError, unassignedRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../dependencies';
import { getAccessibleDriver } from '../drivers/access';
import { lockDriverLog } from '../duty-log/changeDriverLog';
import { registerRoute } from '../http/registerRoute';
import { readEventsAround } from '../log-edits/changedEvents';
import { createEditRequest, getSupportAuthor } from '../log-edits/editRequests';
import { getVehicle } from '../vehicles/queries';
import { listUnassignedDrives, lockUnassignedDrive } from './queries';

export function registerUnassignedDriveRoutes(app: FastifyInstance, { database, clock }: ServerDependencies): void {
  registerRoute(app, unassignedRoutes.list, ({ caller, query }) =>
    listUnassignedDrives(database, caller.companyId, query.state, query.offset),
  );

  registerRoute(app, unassignedRoutes.resolve, ({ caller, params: { id }, body: { driverId, annotation } }) =>
    database.transaction().execute(async (transaction) => {
      if (driverId) await getAccessibleDriver(transaction, caller, driverId);
      // The log is locked before the drive, in the same order as in a claim.
      const log = driverId && (await lockDriverLog(transaction, driverId, clock.now()));
      const drive = await lockUnassignedDrive(transaction, caller.companyId, id);
      if (drive.state === 'assigned' && drive.driverId === driverId) return {};
      if (drive.driverId !== null)
        throw new RefusalError('drive_already_claimed', `unassigned drive ${id} is ${drive.state}`);

      await transaction
        .updateTable('unassignedDrives')
        .set({ state: log ? 'assigned' : 'annotated', driverId, annotation })
        .where('id', '=', id)
        .execute();
      if (log) {
        const events = await readEventsAround(log, drive);
        const plan = planDriveAddition(
          events,
          drive,
          await getVehicle(transaction, caller.companyId, drive.vehicleId),
          annotation,
        );
        await createEditRequest(log, {
          kind: 'assignment',
          editId: crypto.randomUUID(),
          author: getSupportAuthor(caller.user),
          events,
          plan,
        });
      }
      return {};
    }),
  );
}
