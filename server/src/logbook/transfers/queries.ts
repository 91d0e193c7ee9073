import type { Transfer } from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import { readPage, type Page } from '../../infrastructure/database/pagination';

export function listTransfers(
  database: Database,
  filter: { companyId: string; driverId?: string },
  offset: number,
): Promise<Page<Transfer>> {
  const query = database
    .selectFrom('transfers')
    .selectAll()
    .where((where) => where.and(filter));
  return readPage(query.orderBy('requestedAt', 'desc').orderBy('id'), offset);
}
