import { getAccessibleDriver } from '../../accounts/users/access';
import { requireRow } from '../../infrastructure/database/refusals';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { changeDriverLog } from '../duty-log/changeDriverLog';

export async function acknowledgeViolation(
  dependencies: ServerDependencies,
  caller: UserCaller,
  id: string,
): Promise<void> {
  const { database } = dependencies;
  const violation = await database
    .selectFrom('violations')
    .select('driverId')
    .where('id', '=', id)
    .where('companyId', '=', caller.companyId)
    .executeTakeFirst();
  const driver = await getAccessibleDriver(database, caller, requireRow(violation, `violation ${id}`).driverId);
  await changeDriverLog(dependencies, driver.id, ({ transaction, revision }) =>
    transaction
      .updateTable('violations')
      .set({ state: 'acknowledged', revision })
      .where('id', '=', id)
      .where('state', '=', 'open')
      .execute(),
  );
}
