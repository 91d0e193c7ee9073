import {
  FINDING_KINDS,
  PAGE_SIZE,
  type Finding,
  type FindingFilter,
  type FindingKind,
  type ManagerAlerts,
} from '@dutyline/core';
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
  const isOpen = filter.state === 'open';
  const direction = isOpen ? 'asc' : 'desc';
  // The index is ordered within a kind, so this reads only the rows that can reach the page.
  const firstRowsOfKind = query
    .where('kind', '=', sql<FindingKind>`listed_kind`)
    .orderBy('at', direction)
    .orderBy('id', direction)
    .limit(offset + PAGE_SIZE + 1);
  const orderedQuery = database
    .selectFrom(sql`unnest(${FINDING_KINDS}::text[])`.as('listedKind'))
    .crossJoinLateral(firstRowsOfKind.as('findings'))
    .selectAll('findings')
    .$if(isOpen, (findings) => findings.orderBy(URGENCY))
    .orderBy('at', direction)
    .orderBy('id', direction);
  return readPage(orderedQuery, offset);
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
