import {
  buildTimeline,
  expandToLogDays,
  getFileCoverage,
  getRulesAt,
  MAX_EVENT_BATCH_SIZE,
  planLogImport,
  readForeignLog,
  readOutputFile,
  splitIntoChunks,
  toTimeRange,
  toTimestamp,
  type DutyEvent,
  type LogImport,
  type LogImportPreview,
  type ParsedOutputFile,
  type Timezone,
} from '@dutyline/core';
import { saveRecordStates } from '../duty-log/changedEvents';
import type { LogTransaction } from '../duty-log/changeDriverLog';
import { convertRowToEvent, insertEvents, listDriverTimeline } from '../duty-log/eventQueries';
import { listAcceptedImports, readOriginalFile, updateLogImport } from './queries';

interface PlannedImport extends LogImportPreview {
  events: DutyEvent[];
  endAt: string;
}

/** Plans the import of `file` into the driver's log as it is now. Nothing after `importedAt` is imported. */
export async function planFileImport(
  { transaction, driver, settings, nowMs }: Omit<LogTransaction, 'revision' | 'company'>,
  file: ParsedOutputFile,
  { id, importedAt, timezone: fileTimezone }: Pick<LogImport, 'id' | 'importedAt'> & { timezone?: Timezone },
): Promise<PlannedImport> {
  const { timezone } = getRulesAt(settings, nowMs);
  const foreignLog = readForeignLog(file, timezone, fileTimezone);
  const coverage = getFileCoverage(foreignLog, settings, Date.parse(importedAt));
  const logDays = expandToLogDays(toTimeRange({ ...coverage, endMs: coverage.endMs - 1 }), settings);
  const events = await listDriverTimeline(transaction, driver.id, logDays);
  const otherEvents = events.filter(({ importId }) => importId !== id);
  const plan = planLogImport(foreignLog, coverage, otherEvents, {
    importId: id,
    driver,
    calendar: settings,
    nowMs,
    createId: () => crypto.randomUUID(),
  });
  return {
    ...plan,
    driverId: driver.id,
    source: foreignLog.source,
    timezone: foreignLog.timezone,
    endAt: toTimestamp(logDays.endMs),
  };
}

export async function insertImportedEvents(
  { transaction, company, revision }: LogTransaction,
  importId: string,
  { events, days }: PlannedImport,
): Promise<LogImport> {
  for (const chunk of splitIntoChunks(events, MAX_EVENT_BATCH_SIZE))
    await insertEvents(transaction, company.id, revision, chunk);
  return updateLogImport(transaction, importId, { state: 'accepted', days: JSON.stringify(days) });
}

export async function planStoredImport(log: LogTransaction, logImport: LogImport): Promise<PlannedImport> {
  return planFileImport(log, readOutputFile(await readOriginalFile(log.transaction, logImport.id)), logImport);
}

export async function listImportedEvents(
  { transaction, driver }: LogTransaction,
  importId: string,
): Promise<DutyEvent[]> {
  const rows = await transaction
    .selectFrom('dutyEvents')
    .select(['recorded', 'recordState'])
    .where((where) => where.and({ driverId: driver.id, importId, recordState: 'active' }))
    .execute();
  return rows.map(convertRowToEvent);
}

/** Takes `events` out of the log, and returns them in their new state. They stay stored. */
export async function rejectEvents(log: LogTransaction, events: DutyEvent[]): Promise<DutyEvent[]> {
  const rejectedEvents = events.map((event): DutyEvent => ({ ...event, recordState: 'rejected' }));
  await saveRecordStates(log, rejectedEvents);
  return rejectedEvents;
}

/** Compares by content, because each plan gives its events new ids. */
function subtractEvents(events: DutyEvent[], others: DutyEvent[]): DutyEvent[] {
  const getKey = ({ status, startAt, importEnd }: DutyEvent): string => `${status} ${startAt} ${importEnd}`;
  const otherKeys = new Set(others.map(getKey));
  return events.filter((event) => !otherKeys.has(getKey(event)));
}

/**
 * A phone that was offline can upload statuses from before the end of an import. They take precedence, so that import
 * is planned again around them. Returns the events that this has changed.
 */
export async function replanImportsAround(log: LogTransaction, newEvents: DutyEvent[]): Promise<DutyEvent[]> {
  const [firstStatus] = buildTimeline(newEvents);
  if (!firstStatus) return [];
  const changedEvents: DutyEvent[][] = [];
  for (const logImport of await listAcceptedImports(log.transaction, log.driver.id, firstStatus.startAt)) {
    const storedEvents = await listImportedEvents(log, logImport.id);
    const plan = await planStoredImport(log, logImport);
    const rejectedEvents = await rejectEvents(log, subtractEvents(storedEvents, plan.events));
    const addedEvents = subtractEvents(plan.events, storedEvents);
    await insertImportedEvents(log, logImport.id, { ...plan, events: addedEvents });
    changedEvents.push(rejectedEvents, addedEvents);
  }
  return changedEvents.flat();
}
