import {
  buildTimeline,
  DAY_MS,
  getDayStartMs,
  getLogSettings,
  getNextDriverReviewMs,
  HOS_LOOKBACK_MS,
  listDistinctTexts,
  listDriverFindings,
  listLogEntries,
  MINUTE_MS,
  toTimeRange,
  toTimestamp,
  type Company,
  type DriverRecords,
  type Dvir,
  type LogEntry,
} from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { matchAny } from '../../infrastructure/database/expressions';
import type { UserRow } from '../../infrastructure/database/tables/accounts';
import { listDriverEvents } from '../../logbook/duty-log/eventQueries';
import { listHosEvents } from '../../logbook/duty-log/hosEvents';
import { listDriverViolations } from '../../logbook/violations/queries';
import { listMalfunctionFindings } from './malfunctionFindings';
import { getFirstReviewedDate, MIN_REVIEWED_MS, type Review, type ReviewRequest } from './Review';

/** Positions are uploaded apart from events and start no review, so a new yard move is checked once more after this time. */
const POSITION_DELAY_MS = MINUTE_MS;

async function listYardMovePositions(
  database: Database,
  yardMoves: LogEntry[],
): Promise<DriverRecords['yardMovePositions']> {
  if (yardMoves.length === 0) return [];
  const ranges = yardMoves.map((move) => ({ ...toTimeRange(move), vehicleId: move.event.vehicleId }));
  const { rows } = await sql<DriverRecords['yardMovePositions'][number]>`
    SELECT fastest.*
    FROM json_to_recordset(${JSON.stringify(ranges)}) AS moves ("vehicleId" uuid, "startAt" timestamptz, "endAt" timestamptz)
    CROSS JOIN LATERAL (
      SELECT at, speed_mph FROM positions
      WHERE vehicle_id = "vehicleId" AND at >= "startAt" AND at < "endAt" AND NOT is_implausible
      ORDER BY speed_mph DESC LIMIT 2) AS fastest`.execute(database);
  return rows;
}

export async function reviewDriver(
  database: Database,
  company: Company,
  driver: UserRow,
  { sinceMs, nowMs, hasNewRecords }: ReviewRequest,
): Promise<Review> {
  const settings = getLogSettings({ user: driver, company });
  const firstDate = getFirstReviewedDate(sinceMs, settings);
  const interval = { startMs: getDayStartMs(firstDate, settings), endMs: nowMs };
  const events = await listDriverEvents(database, driver.id, interval);
  const timeline = buildTimeline(events);
  const yardMoves = listLogEntries(timeline, interval, nowMs).filter(({ status }) => status === 'YM');

  const records: DriverRecords = {
    driver,
    company,
    settings,
    firstDate,
    events,
    nowMs,
    completeUntilMs: driver.violationsEvaluatedAt ? Date.parse(driver.violationsEvaluatedAt) : nowMs,
    hosEvents: (await listHosEvents(database, [driver.id], interval.startMs - HOS_LOOKBACK_MS)).get(driver.id) ?? [],
    violations: await listDriverViolations(database, driver.id, toTimestamp(interval.startMs)),
    inspections: await database
      .selectFrom('dvirs')
      .select(['driverId', 'vehicleId', 'signedAt', sql<Dvir['type']>`recorded ->> 'type'`.as('type')])
      .where('vehicleId', '=', matchAny(listDistinctTexts(timeline.map(({ vehicleId }) => vehicleId))))
      .where('signedAt', '>=', toTimestamp(interval.startMs - DAY_MS))
      .execute(),
    yardMovePositions: await listYardMovePositions(database, yardMoves),
    documents: await database
      .selectFrom('documents')
      .selectAll()
      .where('driverId', '=', driver.id)
      .where('date', '>=', firstDate)
      .execute(),
  };

  const malfunctionFindings = await listMalfunctionFindings(
    database,
    { companyId: company.id, driverId: driver.id },
    settings,
  );
  const review = { findings: [...listDriverFindings(records), ...malfunctionFindings], firstDate };
  const lastRecordMs = Date.parse(timeline.at(-1)?.startAt ?? toTimestamp(nowMs));
  if (hasNewRecords && yardMoves.length > 0)
    return { ...review, lastRecordMs: Math.min(sinceMs, lastRecordMs), nextReviewMs: nowMs + POSITION_DELAY_MS };
  const isSettled = !driver.active && nowMs - lastRecordMs > MIN_REVIEWED_MS;
  return { ...review, lastRecordMs, nextReviewMs: isSettled ? Infinity : getNextDriverReviewMs(records) };
}
