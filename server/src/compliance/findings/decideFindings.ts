import { getFullName, toTimestamp, type Finding, type findingRoutes, type RouteBody, type User } from '@dutyline/core';
import { sql } from 'kysely';
import { appendJson } from '../../infrastructure/database/expressions';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';

export async function decideFindings(
  { database, clock }: ServerDependencies,
  manager: User,
  { findingIds, state, note }: RouteBody<typeof findingRoutes.decide>,
): Promise<void> {
  const decision: Finding['decisions'][number] = {
    state,
    note,
    authorName: getFullName(manager),
    at: toTimestamp(clock.now()),
  };
  await database.transaction().execute(async (transaction) => {
    const changedFindings = await transaction
      .updateTable('findings')
      .set({ state, decisions: appendJson('decisions', decision) })
      .where('companyId', '=', manager.companyId)
      .where('id', 'in', findingIds)
      // A repeated request adds nothing, but a second manager's note does.
      .where(sql<boolean>`(state, decisions -> -1 ->> 'note') IS DISTINCT FROM (${state}, ${note})`)
      .returning(['companyId', 'subjectId', 'at as sinceAt'])
      .execute();
    // The cause of a finding that is opened again can have been fixed meanwhile.
    if (state === 'open' && changedFindings.length > 0)
      await transaction.insertInto('pendingReviews').values(changedFindings).execute();
  });
}
