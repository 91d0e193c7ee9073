import { getFullName, toTimestamp, type dvirRoutes, type RouteBody } from '@dutyline/core';
import { requireRow } from '../../infrastructure/database/refusals';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { notifyUserById } from '../../notifications/notifyUsers';

export function signOffDefect(
  { database, clock }: ServerDependencies,
  { user, companyId }: UserCaller,
  id: string,
  { state, note }: RouteBody<typeof dvirRoutes.signOff>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const defect = await transaction
      .selectFrom('defects')
      .innerJoin('dvirs', 'dvirs.id', 'dvirId')
      .innerJoin('vehicles', 'vehicles.id', 'defects.vehicleId')
      .select(['driverId', 'unitNumber', 'isUnsafe'])
      .where('defects.id', '=', id)
      .where('defects.companyId', '=', companyId)
      .executeTakeFirst();
    const { driverId, unitNumber, isUnsafe } = requireRow(defect, `defect ${id}`);
    const certification = {
      signerId: user.id,
      signerName: getFullName(user),
      signedAt: toTimestamp(clock.now()),
      note,
    };
    await transaction
      .updateTable('defects')
      .set({ state, certification })
      .where('id', '=', id)
      .where('state', '=', 'open')
      .execute();
    if (!isUnsafe) return;
    await notifyUserById(transaction, companyId, driverId, {
      key: 'defectSignedOff',
      values: { unitNumber, note },
      deduplicationKey: `${id}_signedOff`,
      subject: { kind: 'ownDefect', id },
    });
  });
}
