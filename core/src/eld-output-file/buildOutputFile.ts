import { sumBy } from '../collections';
import { isOwnEvent } from '../duty-log';
import {
  computeFileCheckValue,
  computeLineCheckValue,
  formatFileDate,
  formatFileText,
  replaceDelimiters,
} from '../eld-fields';
import { buildEldReport, type EldReport } from '../eld-report';
import { getLogDate } from '../time';
import { collectFileRecords, type FileLine, type FileRecords, type OutputFileInput } from './fileRecords';
import { buildHeaderLines } from './headerSegment';
import { buildRecordSegments, type FileSegment } from './recordSegments';
import { SEGMENT_TITLES } from './segmentTitles';

export interface OutputFile {
  /** 25 characters, without an extension. */
  fileName: string;
  text: string;
}

/** 49 CFR 395 Appendix A 4.8.2.2: 5 letters of the last name, the licence's last 2 digits and digit sum, and the date. */
function buildFileName({ driver, settings, nowMs }: OutputFileInput): string {
  const letters = formatFileText(driver.lastName, 30)
    .replace(/[^A-Za-z]/g, '')
    .slice(0, 5)
    .padEnd(5, '_');
  const digits = (driver.licenseNumber ?? '').replace(/\D/g, '');
  const digitSum = String(sumBy([...digits], Number) % 100).padStart(2, '0');
  return `${letters}${digits.slice(-2).padStart(2, '0')}${digitSum}${formatFileDate(getLogDate(nowMs, settings))}-000000000`;
}

function renderSegments(segments: FileSegment[]): { text: string; checkValues: string[] } {
  const checkValues: string[] = [];
  const renderLine = (fields: FileLine): string => {
    const line = fields.map((field) => replaceDelimiters(String(field))).join(',');
    const checkValue = computeLineCheckValue(line);
    checkValues.push(checkValue);
    return `${line},${checkValue}\r`;
  };
  return {
    text: segments.map(([title, lines]) => `${title}\r${lines.map(renderLine).join('')}`).join(''),
    checkValues,
  };
}

export interface FileContents {
  report: EldReport;
  records: FileRecords;
}

export function collectFileContents(input: OutputFileInput): FileContents {
  const report = buildEldReport({ ...input, events: input.events.filter(isOwnEvent) });
  return { report, records: collectFileRecords(report, input.users) };
}

/** Adds the header and the check values to `recordSegments`. */
export function assembleOutputFile(
  input: OutputFileInput,
  { report, records }: FileContents,
  recordSegments: FileSegment[],
): OutputFile {
  const body = renderSegments(recordSegments);
  const headerLines = buildHeaderLines(input, report, records, input.signRecords(body.text));
  const header = renderSegments([[SEGMENT_TITLES.header, headerLines]]);
  const fileCheckValue = computeFileCheckValue([...header.checkValues, ...body.checkValues]);
  return {
    fileName: buildFileName(input),
    text: `${header.text}${body.text}${SEGMENT_TITLES.end}\r${fileCheckValue}\r`,
  };
}

export function buildOutputFile(input: OutputFileInput): OutputFile {
  const contents = collectFileContents(input);
  return assembleOutputFile(input, contents, buildRecordSegments(contents.report, contents.records));
}
