import { createRowLoader, type BatchOptions } from '../infrastructure/database/batching';
import type { Database } from '../infrastructure/database/connection';
import { matchAny } from '../infrastructure/database/expressions';
import type { UserRow } from '../infrastructure/database/tables/accounts';
import type { DeviceRow } from '../infrastructure/database/tables/equipment';

interface CallerLoaders {
  loadUser: (id: string) => Promise<UserRow | undefined>;
  loadDevice: (id: string) => Promise<DeviceRow | undefined>;
}

export function createCallerLoaders(database: Database, options: BatchOptions): CallerLoaders {
  return {
    loadUser: createRowLoader(
      (ids) => database.selectFrom('users').selectAll().where('id', '=', matchAny(ids)).execute(),
      options,
    ),
    loadDevice: createRowLoader(
      (ids) => database.selectFrom('devices').selectAll().where('id', '=', matchAny(ids)).execute(),
      options,
    ),
  };
}
