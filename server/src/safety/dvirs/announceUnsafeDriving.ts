import { getLogDate, getUnsafeDrivingKey, type DutyEvent } from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import { matchAny } from '../../infrastructure/database/expressions';
import { notifyManagers, notifyUserById } from '../../notifications/notifyUsers';

/** Alerts the driver and the managers to driving, from each `startAt` on, with an open unsafe defect. */
export async function announceUnsafeDriving(
  transaction: Database,
  companyId: string,
  drives: Pick<DutyEvent, 'vehicleId' | 'startAt'>[],
): Promise<void> {
  const [sinceAt] = drives.map(({ startAt }) => startAt).sort();
  if (!sinceAt) return;

  const rows = await transaction
    .selectFrom('defects')
    .innerJoin('dutyEvents', (join) =>
      join.onRef('dutyEvents.vehicleId', '=', 'defects.vehicleId').onRef('startAt', '>=', 'reportedAt'),
    )
    .innerJoin('vehicles', 'vehicles.id', 'defects.vehicleId')
    .innerJoin('companies', 'companies.id', 'defects.companyId')
    .select(['defects.id', 'note', 'unitNumber', 'driverId', 'startAt', 'timezone'])
    .where('defects.companyId', '=', companyId)
    .where('defects.vehicleId', '=', matchAny(drives.flatMap(({ vehicleId }) => vehicleId ?? [])))
    .where((where) => where.and({ review: null, state: 'open', isUnsafe: true, status: 'D', recordState: 'active' }))
    .where('startAt', '>=', sinceAt)
    .execute();

  for (const { id, note, unitNumber, driverId, startAt, timezone } of rows) {
    const deduplicationKey = getUnsafeDrivingKey(id, driverId, getLogDate(Date.parse(startAt), timezone));
    const notice = { key: 'unsafeDriving', values: { unitNumber, note }, deduplicationKey } as const;
    await notifyUserById(transaction, companyId, driverId, { ...notice, subject: { kind: 'ownDefect', id } });
    await notifyManagers(transaction, companyId, { ...notice, subject: { kind: 'defect', id } });
  }
}
