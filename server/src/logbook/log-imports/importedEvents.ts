import {
  buildTimeline,
  expandToLogDays,
  getFileCoverage,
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
import type { LogTransaction } from '../duty-log/changeDriverLog';
import { convertRowToEvent, insertEvents, listTimelineEvents } from '../duty-log/eventQueries';
import { listAcceptedImports, readOriginalFile, updateLogImport } from './queries';

interface PlannedImport extends LogImportPreview {
  events: DutyEvent[];
  endAt: string;
}

/** Plans the import of `file` into the driver's log as it is now. Nothing after `importedAt` is imported. */
export async function planFileImport(
  { transaction, driver, company, nowMs }: Omit<LogTransaction, 'revision'>,
  file: ParsedOutputFile,
  { id, importedAt, timezone: fileTimezone }: Pick<LogImport, 'id' | 'importedAt'> & { timezone?: Timezone },
): Promise<PlannedImport> {
  const { timezone } = company;
  const foreignLog = readForeignLog(file, timezone, fileTimezone);
  const coverage = getFileCoverage(foreignLog, timezone, Date.parse(importedAt));
  const logDays = expandToLogDays(toTimeRange({ ...coverage, endMs: coverage.endMs - 1 }), timezone);
  const events = (await listTimelineEvents(transaction, [driver.id], logDays)).get(driver.id) ?? [];
  const plan = planLogImport(foreignLog, coverage, events, {
    importId: id,
    driver,
    timezone,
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

/** Takes an import's events out of the log, and returns them. They stay stored. */
export async function deactivateImportedEvents(
  { transaction, driver, revision }: LogTransaction,
  importId: string,
): Promise<DutyEvent[]> {
  const rows = await transaction
    .updateTable('dutyEvents')
    .set({ recordState: 'rejected', revision })
    .where((where) => where.and({ driverId: driver.id, importId, recordState: 'active' }))
    .returning(['recorded', 'recordState'])
    .execute();
  return rows.map(convertRowToEvent);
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
    const formerEvents = await deactivateImportedEvents(log, logImport.id);
    const plan = await planStoredImport(log, logImport);
    await insertImportedEvents(log, logImport.id, plan);
    changedEvents.push(formerEvents, plan.events);
  }
  return changedEvents.flat();
}
