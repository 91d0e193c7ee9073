import { FINDING_KINDS, type Finding, type FindingFilter, type ManagerAlerts } from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { readPage, type Page } from '../../infrastructure/database/pagination';

const URGENCY = sql`array_position(${FINDING_KINDS}::text[], kind)`;

export function listFindings(
  database: Database,
  { terminalId, ...filter }: FindingFilter & { companyId: string },
  offset: number,
): Promise<Page<Finding>> {
  const query = database
    .selectFrom('findings')
    .selectAll()
    .where((where) => where.and(filter))
    .$if(terminalId !== undefined, (findings) =>
      findings.where(
        sql<boolean>`driver_id IN (SELECT id FROM users WHERE company_id = ${filter.companyId} AND coalesce(terminal_id, company_id) = ${terminalId})`,
      ),
    );
  const orderedQuery = filter.state === 'open' ? query.orderBy(URGENCY).orderBy('at') : query.orderBy('at', 'desc');
  return readPage(orderedQuery.orderBy('id'), offset);
}

export function countFindingsByKind(database: Database, companyId: string): Promise<ManagerAlerts['findingCounts']> {
  return database
    .selectFrom('findings')
    .select(({ fn }) => ['kind', fn.countAll<number>().as('count')])
    .where((where) => where.and({ companyId, state: 'open' }))
    .groupBy('kind')
    .orderBy(URGENCY)
    .execute();
}
