import {
  DAY_MS,
  diffViolations,
  evaluateLog,
  getFullName,
  HOS_LOOKBACK_MS,
  SECOND_MS,
  toTimestamp,
  type TimelineEvent,
  type Violation,
} from '@dutyline/core';
import { sql } from 'kysely';
import type { LogTransaction } from '../duty-log/changeDriverLog';
import { listTimelineEvents } from '../duty-log/eventQueries';
import { notifyManagers, notifyUser } from '../notifications/notifyUsers';
import { updateUser } from '../users/queries';
import { listDriverViolations, saveViolation } from './queries';

/** A phone's time can be slightly ahead of the server's when it reports that it has passed a limit. */
export const MAX_WATERMARK_LEAD_MS = 10 * SECOND_MS;

/** Completing a split sleeper pair, or claiming an exception, changes violations earlier in the same shift. */
const RETROACTIVE_EFFECT_MS = 2 * DAY_MS;

/** Returns the time up to which the log is known to be complete: the watermark of the latest status's installation. */
async function getCompleteUntil({ transaction, driver }: LogTransaction, latestStatus: TimelineEvent): Promise<string> {
  const row = await transaction
    .selectFrom('syncWatermarks')
    .select('watermarkAt')
    .where('driverId', '=', driver.id)
    .where(
      'installationId',
      '=',
      sql<string>`(SELECT (recorded ->> 'installationId')::uuid FROM duty_events WHERE id = ${latestStatus.id})`,
    )
    .executeTakeFirst();
  return row && row.watermarkAt > latestStatus.startAt ? row.watermarkAt : latestStatus.startAt;
}

async function announceViolation({ transaction, driver }: LogTransaction, violation: Violation): Promise<void> {
  const notice = { key: violation.rule, values: { driverName: getFullName(driver) }, deduplicationKey: violation.id };
  await notifyUser(transaction, driver, { ...notice, path: '/driver/violations' });
  await notifyManagers(transaction, driver.companyId, { ...notice, path: '/manager/violations' });
}

/** Recomputes the violations that a change of `changedEvents`, or the time since the last evaluation, can affect. */
export async function updateViolations(
  log: LogTransaction,
  changedEvents: Pick<TimelineEvent, 'startAt'>[],
): Promise<void> {
  const { transaction, driver, company, revision, nowMs } = log;
  const changeTimesMs = changedEvents.map((event) => Date.parse(event.startAt));
  if (driver.violationsEvaluatedAt) changeTimesMs.push(Date.parse(driver.violationsEvaluatedAt));
  const sinceMs = Math.min(nowMs, ...changeTimesMs) - RETROACTIVE_EFFECT_MS;
  const sinceAt = toTimestamp(sinceMs);

  const eventsByDriverId = await listTimelineEvents(transaction, [driver.id], {
    startMs: sinceMs - HOS_LOOKBACK_MS,
    endMs: nowMs,
  });
  const { violations, currentEvent } = evaluateLog(
    eventsByDriverId.get(driver.id) ?? [],
    company,
    nowMs + MAX_WATERMARK_LEAD_MS,
  );
  if (!currentEvent) return;
  const completeUntil = await getCompleteUntil(log, currentEvent);

  for (const violation of diffViolations(
    driver.id,
    await listDriverViolations(transaction, driver.id, sinceAt),
    violations,
    sinceAt,
  )) {
    const isNew = violation.state === 'open';
    if (isNew && (driver.exemptFlag || violation.startedAt >= completeUntil)) continue;
    await saveViolation(transaction, { ...violation, companyId: company.id, revision });
    if (isNew) await announceViolation(log, violation);
  }
  await updateUser(transaction, driver.id, { violationsEvaluatedAt: completeUntil });
}
