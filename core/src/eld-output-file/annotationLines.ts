import { groupBy } from '../collections';
import { buildTimeline, findStatusAt } from '../duty-log';
import { EVENT_TYPE, formatFileDateTime, formatFileText, formatSequenceId } from '../eld-fields';
import { isLoadEvent, type EldReport } from '../eld-report';
import { isSpecialStatus, type DutyEvent } from '../schemas';
import { listDistinctTexts, translatePresetNote } from '../text';
import { getAuthorUsername, type FileLine, type FileRecords, type FileRow } from './fileRecords';
import { listRuleRemarks, type Remark } from './ruleRemarks';

function describeEvent(event: DutyEvent): string[] {
  const { status, trailerNumbers, shippingDocument } = event;
  const note = translatePresetNote(event.note);
  if (status === 'ADVERSE_CONDITIONS') return [`Adverse driving: ${note}`];
  if (status === 'SIXTEEN_HOUR') return [`16-hour exception: ${note}`];
  if (!isLoadEvent(event)) return [];
  return listDistinctTexts([
    `Trailers: ${trailerNumbers || 'none'}`,
    `Shipping document: ${shippingDocument || 'none'}`,
    note,
  ]);
}

function buildLine(row: FileRow, annotation: string): FileLine {
  const { event } = row;
  const hasTypedLocation = event.locationSource !== 'gps' && event.locationText !== '';
  return [
    formatSequenceId(row),
    getAuthorUsername(event),
    formatFileText(translatePresetNote(annotation), 60),
    ...formatFileDateTime(event),
    hasTypedLocation ? formatFileText(event.locationText, 60, 5) : '',
  ];
}

function listExplainedDrives(
  { drives }: EldReport,
  unidentifiedRows: FileRow[],
): { row: FileRow; explanation: string }[] {
  return drives.flatMap(({ id, explanation }) => {
    const row = unidentifiedRows.find(({ event }) => event.drivingPeriodId === id && event.status === 'D');
    return row && explanation !== '' ? [{ row, explanation }] : [];
  });
}

/** Returns segment 5 (49 CFR 395 Appendix A 4.8.2.1.5), whose lines refer to the driver's event list if it has a status. */
export function listAnnotationLines(report: EldReport, { driverRows, unidentifiedRows }: FileRecords): FileLine[] {
  const timeline = buildTimeline(report.rangeEvents);
  const explainedDrives = listExplainedDrives(report, unidentifiedRows);
  const remarks: Remark[] = [
    ...listRuleRemarks(report),
    ...report.rangeEvents
      .map((event) => ({ startAt: event.startAt, texts: describeEvent(event) }))
      .filter(({ texts }) => texts.length > 0),
    ...explainedDrives.map(({ row, explanation }) => ({
      startAt: row.event.startAt,
      texts: [`Carrier's note on unidentified record ${formatSequenceId(row)}:`, explanation],
    })),
  ];
  const remarksByEvent = groupBy(
    remarks,
    ({ startAt }): DutyEvent | undefined => findStatusAt(timeline, startAt) ?? timeline[0],
  );

  const statusRows = driverRows.filter(
    ({ event, eventType }) =>
      eventType === (isSpecialStatus(event.status) ? EVENT_TYPE.specialStatus : EVENT_TYPE.dutyStatus),
  );
  const lines = statusRows.flatMap((row) => {
    const { event } = row;
    const remarkTexts = (remarksByEvent.get(event) ?? []).flatMap(({ texts }) => texts);
    const annotations = [...listDistinctTexts([event.edit?.annotation, event.note]), ...remarkTexts];
    if (annotations.length === 0 && event.locationSource !== 'gps' && event.locationText !== '') annotations.push('');
    return annotations.map((annotation) => buildLine(row, annotation));
  });
  return timeline.length > 0
    ? lines
    : [...lines, ...explainedDrives.map(({ row, explanation }) => buildLine(row, explanation))];
}
