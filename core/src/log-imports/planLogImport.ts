import {
  buildTimeline,
  createDutyEvent,
  filterEventsWithin,
  findStatusAt,
  isOwnEvent,
  listDayHours,
  type StatusEvent,
  type TimelineEvent,
} from '../duty-log';
import { formatFileDate } from '../eld-fields';
import { isDutyStatus, RefusalError, type DutyEvent, type LogImportPreview, type User } from '../schemas';
import {
  DAY_MS,
  getDayInterval,
  getLogDate,
  listDates,
  SECOND_MS,
  toTimeRange,
  toTimestamp,
  type Calendar,
  type Interval,
} from '../time';
import { joinAdjacentIntervals, listImportableDays } from './importIntervals';
import type { ForeignLog, ForeignRecord } from './readForeignLog';

const MAX_DAY_COUNT = 400;

interface LogImportContext {
  importId: string;
  driver: User;
  calendar: Calendar;
  nowMs: number;
  createId: () => string;
}

/** Returns the time that a file accounts for: from its first status to the end of its last day, or to its creation. */
export function getFileCoverage(
  { records, createdAtMs }: ForeignLog,
  calendar: Calendar,
  importedAtMs: number,
): Interval {
  const firstStatus = records.find(({ status }) => isDutyStatus(status));
  const lastRecord = records.at(-1);
  if (!firstStatus || !lastRecord) throw new RefusalError('invalid_log_file', 'the file has no active duty status');

  const startMs = Date.parse(firstStatus.startAt);
  const lastRecordMs = Date.parse(lastRecord.startAt);
  const lastDayEndMs = getDayInterval(getLogDate(lastRecordMs, calendar), calendar).endMs;
  const endMs = Math.min(lastDayEndMs, Math.max(createdAtMs, lastRecordMs + SECOND_MS), importedAtMs);
  if (endMs <= startMs) throw new RefusalError('date_in_future', `the file starts at ${firstStatus.startAt}`);
  if (endMs - startMs > MAX_DAY_COUNT * DAY_MS)
    throw new RefusalError(
      'log_file_too_long',
      `the file must cover at most ${MAX_DAY_COUNT} days, but starts at ${firstStatus.startAt}`,
    );
  return { startMs, endMs };
}

/** Lists the file's records of `interval`, between the status that it opens with and the one that the log has after it. */
function listIntervalRecords(
  records: ForeignRecord[],
  ownTimeline: StatusEvent<TimelineEvent>[],
  interval: Interval,
): ForeignRecord[] {
  const { startAt, endAt } = toTimeRange(interval);
  const intervalRecords = filterEventsWithin(records, interval);

  const opening = findStatusAt(
    records.filter(({ status }) => isDutyStatus(status)),
    startAt,
  );
  if (opening && opening.startAt < startAt)
    intervalRecords.unshift({ ...opening, startAt, odometer: null, accumulatedMiles: null, elapsedEngineHours: null });

  const ownStatus = findStatusAt(ownTimeline, endAt);
  if (ownStatus?.startAt !== endAt)
    intervalRecords.push({
      status: ownStatus?.status ?? 'OFF',
      startAt: endAt,
      origin: 'auto',
      importEnd: ownStatus ? 'resumption' : 'gap',
    });
  return intervalRecords;
}

/** An imported event belongs to none of the company's trucks, and has no row in this ELD's output file. */
function buildImportedEvent(
  { unitNumber = '', vin = '', importedDay, importEnd, ...draft }: ForeignRecord,
  index: number,
  context: LogImportContext,
): DutyEvent {
  const { importId, driver, calendar, nowMs, createId } = context;
  // Where one import ends at the instant at which another starts, the end sorts first.
  const counters = { installationId: importId, seq: importEnd ? 0 : index + 1, sequenceId: 0 };
  const { event } = createDutyEvent(
    { ...draft, id: createId(), recordedAt: toTimestamp(nowMs) },
    { driver, vehicle: null, timezone: calendar, previousStatus: undefined, counters },
  );
  return { ...event, unitNumber, vin, regulatoryRows: [], importId, importedDay, importEnd };
}

/** Plans the events that add `foreignLog` to a log. `events` must cover `coverage`. */
export function planLogImport(
  foreignLog: ForeignLog,
  coverage: Interval,
  events: TimelineEvent[],
  context: LogImportContext,
): { events: DutyEvent[]; days: LogImportPreview['days'] } {
  const { calendar, nowMs } = context;
  const ownTimeline = buildTimeline(events.filter(isOwnEvent));
  const importableDays = listImportableDays(events, coverage, calendar);

  const dayMarkers = importableDays.map(({ date, startMs }): ForeignRecord => ({
    status: 'IMPORTED_DAY',
    startAt: toTimestamp(startMs),
    origin: 'auto',
    importedDay: { ...foreignLog.source, isCertified: foreignLog.certifiedDates.has(formatFileDate(date)) },
  }));
  const records = joinAdjacentIntervals(importableDays).flatMap((interval) =>
    listIntervalRecords(foreignLog.records, ownTimeline, interval),
  );
  const newEvents = [...dayMarkers, ...records].map((record, index) => buildImportedEvent(record, index, context));

  const dates = listDates(getLogDate(coverage.startMs, calendar), getLogDate(coverage.endMs - 1, calendar));
  const importedDates = importableDays.map(({ date }) => date);
  const importedHours = listDayHours(newEvents, importedDates, calendar, importableDays.at(-1)?.endMs ?? nowMs);
  const days = dates.map((date) => {
    const hours = importedHours.find((day) => day.date === date);
    return { date, drivingMinutes: 0, onDutyMinutes: 0, miles: 0, ...hours, isSkipped: !hours };
  });
  return { events: newEvents, days };
}
