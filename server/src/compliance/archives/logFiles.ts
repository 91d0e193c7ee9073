import { setImmediate } from 'node:timers/promises';
import {
  buildEldReport,
  filterEventsForDates,
  filterEventsWithin,
  Formatter,
  getDateRangeInterval,
  getFullName,
  getLogSettings,
  getMonth,
  groupBy,
  isDutyStatus,
  listDates,
  renderDayPages,
  renderDocument,
  renderUnidentifiedPages,
  toTimestamp,
  type Markup,
  type ReportContext,
  type User,
} from '@dutyline/core';
import type { ArchiveFile } from '../../infrastructure/archives/createArchiveStream';
import { listAcceptedImports, readOriginalFile } from '../../logbook/log-imports/queries';
import { limitLongRanges, renderOutputFile } from '../../logbook/transfers/generateOutputFile';
import { readDriverRecords } from '../../logbook/transfers/readReportRecords';
import type { AuditScope } from './AuditScope';

async function* listPrintedLogs(context: ReportContext, directory: string): AsyncIterable<ArchiveFile> {
  const { driver, events, settings, firstDate, lastDate } = context.report;
  for (const [month, dates] of groupBy(listDates(firstDate, lastDate), getMonth)) {
    const report = { ...context.report, events: filterEventsForDates(events, dates, settings) };
    const pages: Markup[] = [];
    for (const date of dates) {
      pages.push(...renderDayPages(date, { ...context, report }));
      await setImmediate();
    }
    if (pages.length > 0)
      yield {
        path: `${directory}/logs-${month}.html`,
        description: `Daily logs of ${getFullName(driver)}, ${month}`,
        content: renderDocument(pages),
      };
  }
  const unidentifiedPages = renderUnidentifiedPages(context);
  if (unidentifiedPages.length > 0)
    yield {
      path: `${directory}/unidentified-driving.html`,
      description: `Unidentified driving of the trucks of ${getFullName(driver)}`,
      content: renderDocument(unidentifiedPages),
    };
}

/** Yields a driver's output file and printable logs, and the original files of the days that came from another ELD. */
export async function* listDriverFiles(
  { dependencies, company, context, firstDate, lastDate }: AuditScope,
  driver: User,
): AsyncIterable<ArchiveFile> {
  const { database, clock } = dependencies;
  const directory = `drivers/${driver.eldUsername}`;
  const range = { firstDate, lastDate };
  const settings = getLogSettings({ user: driver, company });
  const interval = getDateRangeInterval(firstDate, lastDate, settings);
  const records = await readDriverRecords(database, driver, interval);
  const hadLeft = !driver.active && filterEventsWithin(records.events, interval).length === 0;
  if (hadLeft || !records.events.some(({ status }) => isDutyStatus(status))) return;

  const source = { ...records, ...range, driver, company, settings };
  const { fileName, text } = await limitLongRanges(company.id, range, () => renderOutputFile(dependencies, source, ''));
  yield {
    path: `${directory}/${fileName}.csv`,
    description: `ELD output file of ${getFullName(driver)}`,
    content: text,
  };

  const report = buildEldReport({ ...source, nowMs: clock.now() });
  yield* listPrintedLogs({ ...context, report, formatter: new Formatter(context.t, settings) }, directory);

  for (const { id, days } of await listAcceptedImports(database, driver.id, toTimestamp(interval.startMs))) {
    if (days.some(({ date }) => date <= lastDate))
      yield {
        path: `${directory}/imported-${id}.csv`,
        description: `Another ELD's output file of ${getFullName(driver)}`,
        content: await readOriginalFile(database, id),
      };
  }
}
