import {
  CLOCK_BY_RULE,
  DAY_MS,
  diffViolations,
  evaluateLog,
  findShiftStartMs,
  getFullName,
  getLogDate,
  HOS_LOOKBACK_MS,
  isHosException,
  listStopsInDriving,
  SECOND_MS,
  toTimestamp,
  type DutyEvent,
  type TimelineEvent,
  type Violation,
} from '@dutyline/core';
import { sql } from 'kysely';
import { updateUser } from '../../accounts/users/queries';
import { notifyManagers, notifyUser } from '../../notifications/notifyUsers';
import type { LogTransaction } from '../duty-log/changeDriverLog';
import { listDriverTimeline } from '../duty-log/eventQueries';
import { announceFullLogs } from '../short-haul/announceFullLogs';
import { listDriverViolations, saveViolation } from './queries';

/** A phone's time can be slightly ahead of the server's when it reports that it has passed a limit. */
export const MAX_WATERMARK_LEAD_MS = 10 * SECOND_MS;

const TYPICAL_SHIFT_AND_REST_MS = 2 * DAY_MS;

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
  const notice = {
    key: CLOCK_BY_RULE[violation.rule],
    values: { driverName: getFullName(driver) },
    deduplicationKey: violation.id,
  };
  await notifyUser(transaction, driver, { ...notice, subject: { kind: 'ownViolation', id: violation.id } });
  await notifyManagers(transaction, driver.companyId, { ...notice, subject: { kind: 'violation', id: violation.id } });
}

function announceExceptionClaim(
  { transaction, driver, company, settings }: LogTransaction,
  claim: TimelineEvent,
  withdrawnViolation: Violation,
): Promise<void> {
  return notifyManagers(transaction, company.id, {
    key: 'exceptionClaimed',
    values: { driverName: getFullName(driver) },
    deduplicationKey: claim.id,
    subject: {
      kind: 'driverLog',
      id: driver.id,
      date: getLogDate(Date.parse(withdrawnViolation.startedAt), settings),
    },
  });
}

/**
 * Returns the time from which a change at `changeMs` can affect violations, and the events that decide them.
 * A completed split sleeper pair or a claimed exception reaches back to the start of its shift.
 */
async function readAffectedLog(
  { transaction, driver, settings, nowMs }: LogTransaction,
  changeMs: number,
): Promise<{ sinceAt: string; events: TimelineEvent[] }> {
  const readEvents = (sinceMs: number): Promise<TimelineEvent[]> =>
    listDriverTimeline(transaction, driver.id, { startMs: sinceMs - HOS_LOOKBACK_MS, endMs: nowMs });

  const events = await readEvents(changeMs - TYPICAL_SHIFT_AND_REST_MS);
  const shiftStartMs = findShiftStartMs(events, settings, changeMs);
  const hasEnoughHistory = changeMs - shiftStartMs <= TYPICAL_SHIFT_AND_REST_MS;
  return { sinceAt: toTimestamp(shiftStartMs), events: hasEnoughHistory ? events : await readEvents(shiftStartMs) };
}

/** Recomputes the violations that a change of `changedEvents`, or the time since the last evaluation, can affect. */
export async function updateViolations(log: LogTransaction, changedEvents: TimelineEvent[]): Promise<void> {
  const { transaction, driver, company, settings, revision, nowMs } = log;
  // Hours from before the log count toward the cycle of every day since, whenever they are entered.
  const changeTimesMs = changedEvents.map(
    ({ startAt, priorDuty }) => Date.parse(startAt) - (priorDuty ? HOS_LOOKBACK_MS : 0),
  );
  if (driver.violationsEvaluatedAt) changeTimesMs.push(Date.parse(driver.violationsEvaluatedAt));

  const { sinceAt, events } = await readAffectedLog(log, Math.min(nowMs, ...changeTimesMs));
  const { violations, currentEvent } = evaluateLog(events, settings, nowMs + MAX_WATERMARK_LEAD_MS);
  if (!currentEvent) return;
  const completeUntil = await getCompleteUntil(log, currentEvent);
  const claim = changedEvents.find(({ status }) => isHosException(status));

  for (const violation of diffViolations(
    driver.id,
    await listDriverViolations(transaction, driver.id, sinceAt),
    violations,
    sinceAt,
  )) {
    const isNew = violation.state === 'open';
    if (isNew && violation.startedAt >= completeUntil) continue;
    await saveViolation(transaction, { ...violation, companyId: company.id, revision });
    if (isNew) await announceViolation(log, violation);
    else if (claim) await announceExceptionClaim(log, claim, violation);
  }
  await announceFullLogs(log, completeUntil);
  await updateUser(transaction, driver.id, { violationsEvaluatedAt: completeUntil });
}

export async function markViolationsDuringStops(
  { transaction, driver, revision }: LogTransaction,
  events: DutyEvent[],
): Promise<void> {
  for (const { startAt, endAt } of listStopsInDriving(events)) {
    await transaction
      .updateTable('violations')
      .set({ startedWhileStopped: true, revision })
      .where('driverId', '=', driver.id)
      .where('startedAt', '>', startAt)
      .where('startedAt', '<', endAt)
      .execute();
  }
}
