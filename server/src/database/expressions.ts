import { sql, type RawBuilder } from 'kysely';

/** The right side of `=` that matches any of `values`. Unlike IN, it accepts an empty list. */
export function matchAny<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql`ANY (${values})`;
}
