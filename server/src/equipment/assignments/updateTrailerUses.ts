import {
  advanceTrailerUse,
  ASSIGNMENT_STATUSES,
  compareEvents,
  listDistinctTexts,
  splitTrailerNumbers,
  type DutyEvent,
  type TrailerUse,
  type User,
} from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import { matchAny } from '../../infrastructure/database/expressions';

/** Applies a driver's new events to the trailers that they hook, pull and drop. */
export async function updateTrailerUses(
  transaction: Database,
  { id: driverId, companyId }: User,
  newEvents: DutyEvent[],
): Promise<void> {
  const events = newEvents
    .filter(({ status }) => ASSIGNMENT_STATUSES.includes(status) && status !== 'LOGIN')
    .sort(compareEvents);
  if (events.length === 0) return;
  const namedNumbers = events.flatMap(({ trailerNumbers }) => splitTrailerNumbers(trailerNumbers));
  const storedUses = await transaction
    .selectFrom('trailerUses')
    .selectAll()
    .where('companyId', '=', companyId)
    .where((where) => where('trailerNumber', '=', matchAny(namedNumbers)).or(where.and({ driverId, droppedAt: null })))
    .orderBy('trailerNumber')
    .forUpdate()
    .execute();

  const trailerNumbers = listDistinctTexts([...namedNumbers, ...storedUses.map((use) => use.trailerNumber)]).sort();
  for (const trailerNumber of trailerNumbers) {
    const storedUse = storedUses.find((use) => use.trailerNumber === trailerNumber);
    let use: TrailerUse | undefined = storedUse;
    for (const event of events) use = advanceTrailerUse(use, trailerNumber, driverId, event);
    if (!use || use === storedUse) continue;
    const row = { ...use, companyId };
    await transaction
      .insertInto('trailerUses')
      .values(row)
      .onConflict((conflict) => conflict.columns(['companyId', 'trailerNumber']).doUpdateSet(row))
      .execute();
  }
}
