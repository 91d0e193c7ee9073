import { logEditRoutes, planEdit, toTimestamp } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../dependencies';
import { getAccessibleDriver } from '../drivers/access';
import { changeDriverLog } from '../duty-log/changeDriverLog';
import { registerRoute } from '../http/registerRoute';
import { applyLogEdit } from './applyLogEdit';
import { readEventsAround } from './changedEvents';
import { createEditRequest, findEditRequest, getSupportAuthor } from './editRequests';

export function registerLogEditRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  registerRoute(app, logEditRoutes.upload, async ({ caller, body }) => {
    await changeDriverLog(dependencies, caller.user.id, (log) => applyLogEdit(log, caller, body));
    return {};
  });

  registerRoute(app, logEditRoutes.propose, async ({ caller, body: { id, driverId, intent } }) => {
    await getAccessibleDriver(dependencies.database, caller, driverId);
    return changeDriverLog(dependencies, driverId, async (log) => {
      const existingRequest = await findEditRequest(log.transaction, driverId, id);
      if (existingRequest) return existingRequest;

      const nowAt = toTimestamp(log.nowMs);
      const target = await log.transaction
        .selectFrom('dutyEvents')
        .select('startAt')
        .where('id', '=', intent.eventId)
        .where('driverId', '=', driverId)
        .executeTakeFirst();
      const startAt = target && target.startAt < intent.startAt ? target.startAt : intent.startAt;
      const events = await readEventsAround(log, { startAt, endAt: nowAt });
      return createEditRequest(log, {
        kind: 'edit',
        editId: id,
        author: getSupportAuthor(caller.user),
        events,
        plan: planEdit(events, intent, nowAt),
      });
    });
  });
}
