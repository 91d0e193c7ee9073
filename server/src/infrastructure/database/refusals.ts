import { RefusalError, type ErrorCode } from '@dutyline/core';
import pg from 'pg';

/** Returns `row`, or throws `not_found`. A row of another company is reported the same way as a missing one. */
export function requireRow<Row>(row: Row | undefined, description: string): Row {
  if (row === undefined) throw new RefusalError('not_found', `${description} does not exist`);
  return row;
}

/** Awaits `query`, converting a violation of a named constraint to a RefusalError. */
export async function mapConstraintErrors<Result>(
  query: Promise<Result>,
  codeByConstraint: Record<string, ErrorCode>,
): Promise<Result> {
  try {
    return await query;
  } catch (error) {
    const constraint = error instanceof pg.DatabaseError ? error.constraint : undefined;
    const code = constraint && codeByConstraint[constraint];
    throw code ? new RefusalError(code, `the value violates the constraint ${constraint}`) : error;
  }
}
