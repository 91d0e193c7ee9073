import { sql } from 'kysely';
import { createSuspensionError } from '../accounts/companies/queries';
import { createRowLoader, type BatchOptions } from '../infrastructure/database/batching';
import type { Database } from '../infrastructure/database/connection';
import { matchAny } from '../infrastructure/database/expressions';
import type { UserRow } from '../infrastructure/database/tables/accounts';
import type { DeviceRow } from '../infrastructure/database/tables/equipment';

type RowLoader<Row> = (id: string) => Promise<Row | undefined>;

export interface CallerLoaders {
  loadUser: RowLoader<UserRow>;
  loadDevice: RowLoader<DeviceRow>;
}

const IS_SUSPENDED = sql<boolean>`(SELECT is_suspended FROM companies WHERE companies.id = company_id)`.as(
  'isSuspended',
);

function refuseSuspended<Row extends { isSuspended: boolean }>(loadRow: RowLoader<Row>): RowLoader<Row> {
  return async (id) => {
    const row = await loadRow(id);
    if (row?.isSuspended) throw createSuspensionError();
    return row;
  };
}

/** Each loader throws for a row of a suspended company. */
export function createCallerLoaders(database: Database, options: BatchOptions): CallerLoaders {
  const users = database.selectFrom('users').selectAll().select(IS_SUSPENDED);
  const devices = database.selectFrom('devices').selectAll().select(IS_SUSPENDED);
  return {
    loadUser: refuseSuspended(createRowLoader((ids) => users.where('id', '=', matchAny(ids)).execute(), options)),
    loadDevice: refuseSuspended(createRowLoader((ids) => devices.where('id', '=', matchAny(ids)).execute(), options)),
  };
}
