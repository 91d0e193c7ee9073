import {
  getFullName,
  RefusalError,
  toTimestamp,
  type RouteBody,
  type SafetyEvent,
  type safetyRoutes,
  type User,
} from '@dutyline/core';
import type { Insertable } from 'kysely';
import type { SafetyNoteTable } from '../../infrastructure/database/tables/safety';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { getSafetyEvent } from './queries';

async function addNote(
  { database, clock }: ServerDependencies,
  author: User,
  note: Pick<Insertable<SafetyNoteTable>, 'eventId' | 'driverId' | 'kind' | 'text'>,
): Promise<void> {
  await database
    .insertInto('safetyNotes')
    .values({
      ...note,
      companyId: author.companyId,
      authorName: getFullName(author),
      writtenAt: toTimestamp(clock.now()),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function reviewSafetyEvent(
  dependencies: ServerDependencies,
  manager: User,
  id: string,
  review: RouteBody<typeof safetyRoutes.review>,
): Promise<SafetyEvent> {
  const { database } = dependencies;
  const { companyId } = manager;
  const { driverId } = await getSafetyEvent(database, { companyId }, { id });
  if (review.state === 'coached')
    await addNote(dependencies, manager, { eventId: id, driverId, kind: 'coaching', text: review.coachingNote });
  await database
    .updateTable('safetyEvents')
    .set({ state: review.state })
    .where((where) => where.and({ companyId, id }))
    .execute();
  return getSafetyEvent(database, { companyId }, { id });
}

/** It also accepts a comment that was written offline, before the event moved to another driver. */
export async function addDriverComment(
  dependencies: ServerDependencies,
  driver: User,
  id: string,
  text: string,
): Promise<SafetyEvent> {
  const { database } = dependencies;
  const { companyId, id: driverId } = driver;
  const event = await database
    .selectFrom('safetyEvents')
    .select(['driverId', 'formerDriverIds'])
    .where((where) => where.and({ companyId, id }))
    .executeTakeFirst();
  if (event?.driverId !== driverId && !event?.formerDriverIds.includes(driverId))
    throw new RefusalError('not_found', `safety event ${id} does not exist`);
  await addNote(dependencies, driver, { eventId: id, driverId, kind: 'comment', text });
  return getSafetyEvent(database, { companyId, driverId }, { id });
}
