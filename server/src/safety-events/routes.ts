import {
  assertNotInFuture,
  assertRecordedWhileActive,
  getDateRangeInterval,
  safetyRoutes,
  toTimeRange,
  type DateRange,
  type SafetyEvent,
  type SafetyReport,
  type TimeRange,
} from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { Updateable } from 'kysely';
import { assertDeviceType, getDeactivatedAt } from '../auth/authentication';
import { getCompany } from '../companies/queries';
import type { Database } from '../database/connection';
import { requireRow } from '../database/refusals';
import type { ServerDependencies } from '../dependencies';
import { getOwnershipFilter } from '../drivers/access';
import { registerRoute } from '../http/registerRoute';
import { notifyManagers } from '../notifications/notifyUsers';
import { assertVehiclesWritable } from '../vehicles/access';
import { getVehicle } from '../vehicles/queries';
import { attributeSafetyEvents, listSafetyEvents, listSafetyRates, type SafetyEventTable } from './queries';

async function storeSafetyEvent(transaction: Database, companyId: string, report: SafetyReport): Promise<void> {
  const { id, vehicleId, at, type, clipKey } = report;
  await transaction
    .insertInto('safetyEvents')
    .values({ ...report, companyId })
    .onConflict((conflict) =>
      conflict
        .columns(['companyId', 'id'])
        .doUpdateSet({ clipKey })
        .where('safetyEvents.clipKey', 'is', null)
        .where('safetyEvents.vehicleId', '=', vehicleId),
    )
    .execute();
  await attributeSafetyEvents(transaction, [vehicleId], at);
  if (type !== 'collision') return;

  const { unitNumber } = await getVehicle(transaction, companyId, vehicleId);
  await notifyManagers(transaction, companyId, {
    key: 'collision',
    values: { unitNumber },
    deduplicationKey: id,
    path: `/manager/safety/${id}`,
  });
}

export function registerSafetyEventRoutes(app: FastifyInstance, { database, clock }: ServerDependencies): void {
  type EventFilter = { companyId: string; id: string; driverId?: string };
  const getEvent = async (filter: EventFilter): Promise<SafetyEvent> =>
    requireRow((await listSafetyEvents(database, filter)).items[0], `safety event ${filter.id}`);
  const updateEvent = async (filter: EventFilter, changes: Updateable<SafetyEventTable>): Promise<SafetyEvent> => {
    await database
      .updateTable('safetyEvents')
      .set(changes)
      .where((where) => where.and(filter))
      .execute();
    return getEvent(filter);
  };
  const getTimes = async (companyId: string, { firstDate, lastDate }: DateRange): Promise<TimeRange> =>
    toTimeRange(getDateRangeInterval(firstDate, lastDate, (await getCompany(database, companyId)).timezone));

  registerRoute(app, safetyRoutes.report, async ({ caller, body }) => {
    assertDeviceType(caller, ['dashcam', 'eld', 'tracker']);
    assertNotInFuture(body.at, clock.now());
    assertRecordedWhileActive(body.at, getDeactivatedAt(caller));
    await assertVehiclesWritable(database, caller, [body.vehicleId]);
    // A driver may read the clip of their own event, so only a camera may name one.
    const clipKey = caller.kind === 'device' && caller.device.type === 'dashcam' ? body.clipKey : null;
    await database
      .transaction()
      .execute((transaction) => storeSafetyEvent(transaction, caller.companyId, { ...body, clipKey }));
    return {};
  });

  registerRoute(app, safetyRoutes.list, async ({ caller, query: { offset, firstDate, lastDate, ...filter } }) =>
    listSafetyEvents(
      database,
      { ...filter, ...getOwnershipFilter(caller) },
      offset,
      await getTimes(caller.companyId, { firstDate, lastDate }),
    ),
  );
  registerRoute(app, safetyRoutes.listRates, async ({ caller: { companyId }, query }) => ({
    rates: await listSafetyRates(database, companyId, await getTimes(companyId, query)),
  }));
  registerRoute(app, safetyRoutes.get, ({ caller, params }) => getEvent({ ...params, ...getOwnershipFilter(caller) }));
  registerRoute(app, safetyRoutes.review, ({ caller: { companyId }, params, body }) =>
    updateEvent({ ...params, companyId }, body),
  );
  registerRoute(app, safetyRoutes.comment, ({ caller: { companyId, user }, params, body }) =>
    updateEvent({ ...params, companyId, driverId: user.id }, body),
  );
}
