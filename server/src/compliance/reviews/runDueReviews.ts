import { DAY_MS, MINUTE_MS, SECOND_MS, toTimestamp } from '@dutyline/core';
import { sql } from 'kysely';
import { getCompany } from '../../accounts/companies/queries';
import { findUser } from '../../accounts/users/queries';
import { getAsset } from '../../equipment/vehicles/queries';
import type { Database } from '../../infrastructure/database/connection';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { MIN_REVIEWED_MS, type ReviewRequest } from './Review';
import { reviewAsset } from './reviewAsset';
import { reviewDriver } from './reviewDriver';
import { saveFindings } from './saveFindings';

/** The retention period of logs. */
const MAX_REVIEWED_MS = 190 * DAY_MS;
const MAX_LISTED_SUBJECTS = 100;
const RETRY_DELAY_MS = 5 * MINUTE_MS;
const MAX_READ_DELAY_MS = 500;

interface Subject {
  companyId: string;
  subjectId: string;
}

function listDueSubjects({ database, clock }: ServerDependencies, companyId?: string): Promise<Subject[]> {
  return (
    database
      .selectFrom('pendingReviews')
      .select(['companyId', 'subjectId'])
      .where('dueAt', '<=', toTimestamp(clock.now()))
      .where((where) => where.and({ companyId }))
      .groupBy(['companyId', 'subjectId'])
      // New records come before scheduled checks, and of those the short reviews first.
      .orderBy(sql`min(due_at), min(since_at) DESC`)
      .limit(MAX_LISTED_SUBJECTS)
      .execute()
  );
}

/** Takes the subject's rows from the queue. Returns undefined if another process has done that. */
async function takeRequest(
  transaction: Database,
  subjectId: string,
  nowMs: number,
): Promise<ReviewRequest | undefined> {
  await sql`SELECT pg_advisory_xact_lock(hashtext('review'), hashtext(${subjectId}))`.execute(transaction);
  const {
    rows: [row],
  } = await sql<{ sinceAt: string; hasNewRecords: boolean }>`
    WITH taken AS (
      DELETE FROM pending_reviews WHERE subject_id = ${subjectId}
        AND EXISTS (SELECT FROM pending_reviews WHERE subject_id = ${subjectId} AND due_at <= ${toTimestamp(nowMs)})
      RETURNING since_at, due_at)
    SELECT least(min(since_at), ${toTimestamp(nowMs - MIN_REVIEWED_MS)}) AS since_at, min(due_at) = '-infinity' AS has_new_records
    FROM taken HAVING count(*) > 0`.execute(transaction);
  return (
    row && {
      sinceMs: Math.max(Date.parse(row.sinceAt), nowMs - MAX_REVIEWED_MS),
      nowMs,
      hasNewRecords: row.hasNewRecords,
    }
  );
}

async function reviewSubject(transaction: Database, { companyId, subjectId }: Subject, nowMs: number): Promise<void> {
  const request = await takeRequest(transaction, subjectId, nowMs);
  if (!request) return;
  const company = await getCompany(transaction, companyId);
  const driver = await findUser(transaction, companyId, subjectId);
  const review = driver
    ? await reviewDriver(transaction, company, driver, request)
    : await reviewAsset(transaction, company, await getAsset(transaction, companyId, subjectId), request);
  await saveFindings(transaction, companyId, subjectId, review);
  if (review.nextReviewMs === Infinity) return;
  const sinceAt = toTimestamp(Math.min(review.lastRecordMs, nowMs - MIN_REVIEWED_MS));
  await transaction
    .insertInto('pendingReviews')
    .values({ companyId, subjectId, sinceAt, dueAt: toTimestamp(review.nextReviewMs) })
    .execute();
}

/** A review that fails is postponed, so that it does not block the others. */
async function runReview({ database, clock, logger }: ServerDependencies, subject: Subject): Promise<void> {
  try {
    await database.transaction().execute((transaction) => reviewSubject(transaction, subject, clock.now()));
  } catch (error) {
    logger.error({ error, ...subject }, 'a compliance review failed');
    await database
      .updateTable('pendingReviews')
      .set({ dueAt: toTimestamp(clock.now() + RETRY_DELAY_MS) })
      .where('subjectId', '=', subject.subjectId)
      .execute();
  }
}

/** Runs reviews until none is due, or until `signal` aborts. */
export async function runDueReviews(dependencies: ServerDependencies, signal?: AbortSignal): Promise<void> {
  let subjects = await listDueSubjects(dependencies);
  while (subjects.length > 0 && !signal?.aborted) {
    await runReviewsWithin(dependencies, subjects, SECOND_MS);
    subjects = await listDueSubjects(dependencies);
  }
}

async function runReviewsWithin(
  dependencies: ServerDependencies,
  subjects: Subject[],
  maxDurationMs: number,
): Promise<void> {
  const deadlineMs = performance.now() + maxDurationMs;
  for (const subject of subjects) {
    if (performance.now() < deadlineMs) await runReview(dependencies, subject);
  }
}

/** Lets a read show the effect of the caller's last change. A large backlog is left to the worker. */
export async function runCompanyReviews(dependencies: ServerDependencies, companyId: string): Promise<void> {
  const subjects = await listDueSubjects(dependencies, companyId);
  if (subjects.length < MAX_LISTED_SUBJECTS) await runReviewsWithin(dependencies, subjects, MAX_READ_DELAY_MS);
}
