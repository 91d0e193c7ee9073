import { canManage, readStoredEditRequest, type EditIntent, type EditRequest } from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import { readPage, type Page } from '../../infrastructure/database/pagination';
import type { UserCaller } from '../../infrastructure/http/callers';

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

function getProposerFilter({ companyId, user }: UserCaller): { companyId: string; proposedBy?: string } {
  return canManage(user.role) ? { companyId } : { companyId, proposedBy: user.id };
}

export function findVisibleRequest(
  database: Database,
  caller: UserCaller,
  id: string,
): Promise<{ driverId: string } | undefined> {
  return database
    .selectFrom('editRequests')
    .select('driverId')
    .where((where) => where.and({ ...getProposerFilter(caller), id }))
    .executeTakeFirst();
}

export function listVisibleRequests(
  database: Database,
  caller: UserCaller,
  filter: { driverId?: string; drivingPeriodId?: string },
  offset: number,
): Promise<Page<Omit<EditRequest, 'proposed'>>> {
  const query = database
    .selectFrom('editRequests')
    .selectAll()
    .where((where) => where.and({ ...filter, ...getProposerFilter(caller), state: 'pending' }));
  return readPage(query.orderBy('proposedAt', 'desc').orderBy('id'), offset);
}
