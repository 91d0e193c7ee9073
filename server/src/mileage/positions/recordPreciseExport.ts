import {
  ALL_ROLES,
  isDefined,
  RefusalError,
  toTimestamp,
  type TimeRange,
  type User,
  type Vehicle,
} from '@dutyline/core';
import { recordAccountEvent } from '../../accounts/history/accountEvents';
import { listUsers } from '../../accounts/users/queries';
import { listPrivatePeriods } from '../../equipment/assignments/privatePeriods';
import { isWithin } from '../../infrastructure/database/expressions';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';

/** Adds the export to the history of its author, and of each driver whose personal conveyance it shows. */
export async function recordPreciseExport(
  { database, clock }: ServerDependencies,
  author: User,
  vehicle: Vehicle,
  quarter: string,
  range: TimeRange,
): Promise<void> {
  if (author.accessLevel !== 'full')
    throw new RefusalError('limited_access', 'precision=full needs the access level full');
  const periods = await listPrivatePeriods(database, [{ vehicleId: vehicle.id, ...range }]);
  const flaggedPositions = await database
    .selectFrom('positions')
    .select('driverId')
    .distinct()
    .where((where) => where.and({ vehicleId: vehicle.id, isPersonal: true }))
    .where(isWithin('at', range))
    .execute();
  const exportedPeriods = periods.filter(({ endAt }) => endAt === null || endAt > range.startAt);
  const driverIds = [...exportedPeriods, ...flaggedPositions].map(({ driverId }) => driverId).filter(isDefined);

  const event = {
    kind: 'precisePositionsExported',
    at: toTimestamp(clock.now()),
    detail: `${vehicle.unitNumber}, ${quarter}`,
  } as const;
  await database.transaction().execute(async (transaction) => {
    for (const user of await listUsers(transaction, author.companyId, ALL_ROLES, [author.id, ...driverIds]))
      await recordAccountEvent(transaction, author, user, event);
  });
}
