import { assertNotInFuture, assertRecordedWhileActive, type SafetyReport } from '@dutyline/core';
import { assertVehiclesWritable } from '../../equipment/vehicles/access';
import { getVehicle } from '../../equipment/vehicles/queries';
import type { Database } from '../../infrastructure/database/connection';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { assertDeviceType, getDeactivatedAt, type Caller } from '../../infrastructure/http/callers';
import { notifyManagers } from '../../notifications/notifyUsers';
import { attributeSafetyEvents } from './queries';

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
  // A driver may read the clip of their own event, so only a camera may name one.
  const clipKey = caller.kind === 'device' && caller.device.type === 'dashcam' ? report.clipKey : null;
  await database
    .transaction()
    .execute((transaction) => storeSafetyEvent(transaction, caller.companyId, { ...report, clipKey }));
}
