import { computeFileCheckValue, computeLineCheckValue } from '../eld-fields';
import { RefusalError, type ErrorCode } from '../schemas';
import { SEGMENT_TITLES } from './segmentTitles';

const DUTY_FIELDS = [
  'sequenceId',
  'recordStatus',
  'origin',
  'eventType',
  'eventCode',
  'date',
  'time',
  'accumulatedMiles',
  'elapsedEngineHours',
  'latitude',
  'longitude',
  'milesSinceFix',
  'vehicleNumber',
] as const;
const TIME_AND_TOTALS = ['date', 'time', 'odometer', 'engineHours'] as const;

const HEADER_FIELDS = [
  ['lastName', 'firstName', 'username', 'licenseState', 'licenseNumber'],
  ['coDriverLastName', 'coDriverFirstName', 'coDriverUsername'],
  ['unitNumber', 'vin', 'trailerNumbers'],
  ['dotNumber', 'carrierName', 'cycleDayCount', 'dayStartTime', 'hoursBehindUtc'],
  ['shippingDocument', 'exemption'],
  ['date', 'time', 'latitude', 'longitude', 'odometer', 'engineHours'],
  ['registrationId', 'identifier', 'authenticationValue', 'comment'],
] as const;

const RECORD_FIELDS = {
  users: ['number', 'accountType', 'lastName', 'firstName'],
  vehicles: ['number', 'unitNumber', 'vin'],
  events: [...DUTY_FIELDS, 'userNumber', 'hasMalfunction', 'hasDiagnostic', 'checkValue'],
  annotations: ['sequenceId', 'username', 'annotation', 'date', 'time', 'location'],
  certifications: ['sequenceId', 'eventCode', 'date', 'time', 'certifiedDate', 'vehicleNumber'],
  faults: ['sequenceId', 'eventCode', 'faultCode', ...TIME_AND_TOTALS, 'vehicleNumber'],
  logins: ['sequenceId', 'eventCode', 'username', ...TIME_AND_TOTALS],
  power: [
    'sequenceId',
    'eventCode',
    ...TIME_AND_TOTALS,
    'latitude',
    'longitude',
    'unitNumber',
    'vin',
    'trailerNumbers',
    'shippingDocument',
  ],
  unidentified: [...DUTY_FIELDS, 'hasMalfunction', 'checkValue'],
} as const;

type RecordSegment = keyof typeof RECORD_FIELDS;
export type FileRecord<Segment extends RecordSegment> = Record<(typeof RECORD_FIELDS)[Segment][number], string>;

/** Every field of a file, as its text. */
export type ParsedOutputFile = { [Segment in RecordSegment]: FileRecord<Segment>[] } & {
  header: Record<(typeof HEADER_FIELDS)[number][number], string>;
};

interface DataLine {
  lineNumber: number;
  fields: string[];
  checkValue: string;
}

function refuseLine(lineNumber: number, problem: string, code: ErrorCode = 'invalid_log_file'): never {
  throw new RefusalError(code, `line ${lineNumber} of the output file ${problem}`);
}

function splitSegments(text: string): Map<string, DataLine[]> {
  const titles: string[] = Object.values(SEGMENT_TITLES);
  const linesByTitle = new Map<string, DataLine[]>();
  let segmentLines: DataLine[] | undefined;
  for (const [index, paddedLine] of text.split(/\r\n|\r|\n/).entries()) {
    const fields = paddedLine.split(',').map((field) => field.trim());
    while (fields.at(-1) === '') fields.pop();
    const line = fields.join(',');
    if (titles.includes(line)) {
      segmentLines = [];
      linesByTitle.set(line, segmentLines);
    } else if (line !== '') {
      if (!segmentLines) refuseLine(index + 1, `must be "${SEGMENT_TITLES.header}"`);
      segmentLines.push({
        lineNumber: index + 1,
        fields: fields.slice(0, -1),
        checkValue: fields.at(-1)?.toUpperCase() ?? '',
      });
    }
  }
  return linesByTitle;
}

function readLine<Name extends string>(
  { lineNumber, fields, checkValue }: DataLine,
  names: readonly Name[],
): Record<Name, string> {
  if (fields.length !== names.length)
    refuseLine(lineNumber, `must have ${names.length + 1} fields, received ${fields.length + 1}`);
  const expectedCheckValue = computeLineCheckValue(fields.join(','));
  if (checkValue !== expectedCheckValue)
    refuseLine(lineNumber, `must have check value ${expectedCheckValue}, received ${checkValue}`, 'log_file_altered');
  return Object.fromEntries(names.map((name, index) => [name, fields[index]])) as Record<Name, string>;
}

function assertFileCheckValue(linesByTitle: Map<string, DataLine[]>): void {
  const [endLine] = linesByTitle.get(SEGMENT_TITLES.end) ?? [];
  if (!endLine)
    throw new RefusalError(
      'invalid_log_file',
      `the output file must end with "${SEGMENT_TITLES.end}" and a check value`,
    );
  const dataLines = [...linesByTitle.values()].flat().filter((line) => line !== endLine);
  const expectedCheckValue = computeFileCheckValue(dataLines.map(({ checkValue }) => checkValue));
  if (endLine.checkValue !== expectedCheckValue)
    refuseLine(endLine.lineNumber, `must be ${expectedCheckValue}, received ${endLine.checkValue}`, 'log_file_altered');
}

/** Parses an ELD output file. Throws a RefusalError that names the line when its layout or a check value is wrong. */
export function readOutputFile(text: string): ParsedOutputFile {
  const linesByTitle = splitSegments(text);
  const readSegment = <Segment extends RecordSegment>(segment: Segment): FileRecord<Segment>[] =>
    (linesByTitle.get(SEGMENT_TITLES[segment]) ?? []).map((line) => readLine(line, RECORD_FIELDS[segment]));

  const headerLines = linesByTitle.get(SEGMENT_TITLES.header) ?? [];
  if (headerLines.length !== HEADER_FIELDS.length)
    refuseLine(1, `must be followed by ${HEADER_FIELDS.length} header lines, received ${headerLines.length}`);
  const file = {
    header: Object.assign({}, ...headerLines.map((line, index) => readLine(line, HEADER_FIELDS[index] ?? []))),
    users: readSegment('users'),
    vehicles: readSegment('vehicles'),
    events: readSegment('events'),
    annotations: readSegment('annotations'),
    certifications: readSegment('certifications'),
    faults: readSegment('faults'),
    logins: readSegment('logins'),
    power: readSegment('power'),
    unidentified: readSegment('unidentified'),
  };
  assertFileCheckValue(linesByTitle);
  return file;
}
