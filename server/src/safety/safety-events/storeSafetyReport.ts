import {
  assertNotInFuture,
  assertRecordedWhileActive,
  SECOND_MS,
  toTimestamp,
  type SafetyReport,
} from '@dutyline/core';
import { assertVehiclesWritable } from '../../equipment/vehicles/access';
import { lockVehicle } from '../../equipment/vehicles/queries';
import type { Database } from '../../infrastructure/database/connection';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { assertDeviceType, getDeactivatedAt, type Caller } from '../../infrastructure/http/callers';
import { notifyManagers } from '../../notifications/notifyUsers';
import { attributeSafetyEvents } from './eventDrivers';

/** A camera's clock and the phone's differ by a few seconds. */
const SAME_INCIDENT_MS = 10 * SECOND_MS;

type SourcedReport = SafetyReport & { companyId: string; isFromCamera: boolean };

/** Finds the event that `report` repeats, or that the other source has reported for the same incident. */
async function findSameEventId(
  transaction: Database,
  { id, vehicleId, type, at, isFromCamera }: SourcedReport,
): Promise<string | undefined> {
  const nearbyEvents = await transaction
    .selectFrom('safetyEvents')
    .select(['id', 'mergedId', 'isFromCamera'])
    .where((where) => where.and({ vehicleId, type }))
    .where('at', '>=', toTimestamp(Date.parse(at) - SAME_INCIDENT_MS))
    .where('at', '<=', toTimestamp(Date.parse(at) + SAME_INCIDENT_MS))
    .orderBy('at')
    .execute();
  const repeatedEvent = nearbyEvents.find((event) => event.id === id || event.mergedId === id);
  const otherSourceEvent = nearbyEvents.find((event) => event.mergedId === null && event.isFromCamera !== isFromCamera);
  return (repeatedEvent ?? otherSourceEvent)?.id;
}

async function storeSafetyEvent(transaction: Database, report: SourcedReport): Promise<void> {
  const { companyId, vehicleId, at, type } = report;
  const { unitNumber } = await lockVehicle(transaction, companyId, vehicleId);
  const id = (await findSameEventId(transaction, report)) ?? report.id;
  await transaction
    .insertInto('safetyEvents')
    .values({ ...report, id, mergedId: id === report.id ? null : report.id })
    .onConflict((conflict) =>
      conflict
        .columns(['companyId', 'id'])
        .doUpdateSet(({ fn }) => ({
          mergedId: fn.coalesce('safetyEvents.mergedId', 'excluded.mergedId'),
          clipKey: fn.coalesce('safetyEvents.clipKey', 'excluded.clipKey'),
          speedMph: fn.coalesce('safetyEvents.speedMph', 'excluded.speedMph'),
          lat: fn.coalesce('safetyEvents.lat', 'excluded.lat'),
          lon: fn.coalesce('safetyEvents.lon', 'excluded.lon'),
        }))
        .where('safetyEvents.vehicleId', '=', vehicleId),
    )
    .execute();
  await attributeSafetyEvents(transaction, [vehicleId], at);
  if (type !== 'collision') return;
  await notifyManagers(transaction, companyId, {
    key: 'collision',
    values: { unitNumber },
    deduplicationKey: id,
    subject: { kind: 'safetyEvent', id },
  });
}

export async function storeSafetyReport(
  { database, clock }: ServerDependencies,
  caller: Caller,
  report: SafetyReport,
): Promise<void> {
  assertDeviceType(caller, ['dashcam', 'eld', 'tracker']);
  assertNotInFuture(report.at, clock.now());
  assertRecordedWhileActive(report.at, getDeactivatedAt(caller));
  await assertVehiclesWritable(database, caller, [report.vehicleId]);
  const isFromCamera = caller.kind === 'device' && caller.device.type === 'dashcam';
  // A driver may read the clip of their own event, so only a camera may name one.
  const clipKey = isFromCamera ? report.clipKey : null;
  await database
    .transaction()
    .execute((transaction) =>
      storeSafetyEvent(transaction, { ...report, clipKey, isFromCamera, companyId: caller.companyId }),
    );
}
