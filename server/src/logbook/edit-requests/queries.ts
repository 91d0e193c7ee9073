import { readStoredEditRequest, type EditIntent, type EditRequest } from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';

const MAX_LISTED_REQUESTS = 200;

export async function findEditRequest(
  database: Database,
  driverId: string,
  id: string,
): Promise<EditRequest | undefined> {
  const row = await database
    .selectFrom('editRequests')
    .selectAll()
    .where('id', '=', id)
    .where('driverId', '=', driverId)
    .executeTakeFirst();
  return row && readStoredEditRequest(row);
}

/** Finds the latest request that a manager's app sent with `proposalId`, and what the manager entered for it. */
export async function findProposal(
  database: Database,
  driverId: string,
  proposalId: string,
): Promise<{ request: EditRequest; intent: EditIntent | null } | undefined> {
  const row = await database
    .selectFrom('editRequests')
    .selectAll()
    .where('driverId', '=', driverId)
    .where((where) => where.or({ proposalId, id: proposalId }))
    .orderBy((order) => order('state', '=', 'withdrawn'))
    .executeTakeFirst();
  return row && { request: readStoredEditRequest(row), intent: row.intent };
}

export async function listPendingRequests(
  database: Database,
  filter: { companyId: string; driverId?: string; drivingPeriodId?: string },
): Promise<EditRequest[]> {
  const rows = await database
    .selectFrom('editRequests')
    .selectAll()
    .where((where) => where.and({ ...filter, state: 'pending' }))
    .orderBy('proposedAt', 'desc')
    .limit(MAX_LISTED_REQUESTS)
    .execute();
  return rows.map(readStoredEditRequest);
}
