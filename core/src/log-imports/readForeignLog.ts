import { compareText, groupBy } from '../collections';
import { findStatusAt, type EventDraft } from '../duty-log';
import { RECORD_ORIGIN_CODES, ROW_CODES } from '../eld-fields';
import { parseFileTime, readFileTimeline, type FileRecord, type ParsedOutputFile } from '../eld-output-file';
import { getCoordinates } from '../geo';
import {
  engineHoursSchema,
  latitudeSchema,
  licenseNumberSchema,
  longitudeSchema,
  odometerSchema,
  TIMEZONES,
  type DutyEvent,
  type LogSource,
  type Timezone,
  type User,
} from '../schemas';
import { listDistinctTexts } from '../text';
import { getUtcOffsetMinutes, toTimestamp } from '../time';

/** In summer, they share their offsets with Puerto Rico and Arizona. */
const COMMON_TIMEZONES: Timezone[] = ['America/New_York', 'America/Los_Angeles'];
const ORIGINS = Object.keys(RECORD_ORIGIN_CODES) as DutyEvent['origin'][];

/** What another ELD recorded at one instant. */
export type ForeignRecord = Pick<DutyEvent, 'status' | 'startAt' | 'origin'> &
  Partial<
    Pick<
      DutyEvent,
      | 'unitNumber'
      | 'vin'
      | 'note'
      | 'odometer'
      | 'accumulatedMiles'
      | 'elapsedEngineHours'
      | 'trailerNumbers'
      | 'shippingDocument'
      | 'importedDay'
      | 'importEnd'
    >
  > &
  Pick<EventDraft, 'coordinates' | 'manualLocation'>;

export interface ForeignLog {
  source: LogSource;
  timezone: Timezone;
  /** Oldest first. */
  records: ForeignRecord[];
  createdAtMs: number;
  /** In the file's MMDDYY format. */
  certifiedDates: Set<string>;
}

export function isLicenseOfFile({ licenseState, licenseNumber }: User, { header }: ParsedOutputFile): boolean {
  return (
    licenseState === header.licenseState.trim().toUpperCase() &&
    licenseNumber === licenseNumberSchema.safeParse(header.licenseNumber).data
  );
}

/** A file has only the UTC offset at its creation. Of the zones that had this offset, the company's is preferred. */
function inferTimezone({ header }: ParsedOutputFile, companyTimezone: Timezone): Timezone {
  const hasFileOffset = (timezone: Timezone): boolean =>
    getUtcOffsetMinutes(parseFileTime(header, timezone), timezone) === -60 * Number(header.hoursBehindUtc);
  return [companyTimezone, ...COMMON_TIMEZONES, ...TIMEZONES].find(hasFileOffset) ?? companyTimezone;
}

function parseNumber(text: string | undefined, schema: typeof odometerSchema): number | null {
  return schema.safeParse(parseFloat(text ?? '')).data ?? null;
}

/** The file's format is ASCII. */
function readText(text: string | undefined, maxLength: number): string {
  return (text ?? '')
    .replace(/[^ -~]/g, '?')
    .slice(0, maxLength)
    .trim();
}

function listPowerUps({ power }: ParsedOutputFile, timezone: string): (FileRecord<'power'> & { startAt: string })[] {
  const powerUpCodes: number[] = [ROW_CODES.powerUp.eventCode, ROW_CODES.personalPowerUp.eventCode];
  return power
    .filter(({ eventCode }) => powerUpCodes.includes(Number(eventCode)))
    .map((record) => ({ ...record, startAt: toTimestamp(parseFileTime(record, timezone)) }))
    .sort((left, right) => compareText(left.startAt, right.startAt));
}

function listRecords(file: ParsedOutputFile, timezone: string): ForeignRecord[] {
  const powerUpsByUnit = groupBy(listPowerUps(file, timezone), ({ unitNumber }) => unitNumber);
  const annotationsById = groupBy(file.annotations, ({ sequenceId }) => parseInt(sequenceId, 16));
  const vehicleByNumber = new Map(file.vehicles.map((vehicle) => [Number(vehicle.number), vehicle]));

  return readFileTimeline(file, timezone).map(({ status, startAt, record }) => {
    const vehicle = vehicleByNumber.get(Number(record.vehicleNumber));
    const annotations = annotationsById.get(parseInt(record.sequenceId, 16)) ?? [];
    // A duty record has the miles since the last power-up, whose own record has the odometer and the load.
    const powerUp = findStatusAt(powerUpsByUnit.get(vehicle?.unitNumber ?? '') ?? [], startAt);
    const powerUpOdometer = parseNumber(powerUp?.odometer, odometerSchema);
    const accumulatedMiles = parseNumber(record.accumulatedMiles, odometerSchema);
    return {
      status,
      startAt,
      origin: ORIGINS.find((origin) => RECORD_ORIGIN_CODES[origin] === Number(record.origin)) ?? 'driver',
      unitNumber: readText(vehicle?.unitNumber, 10),
      vin: readText(vehicle?.vin.replace(/^[\s-]+/, ''), 17),
      coordinates: getCoordinates({
        lat: parseNumber(record.latitude, latitudeSchema),
        lon: parseNumber(record.longitude, longitudeSchema),
      }),
      manualLocation: readText(annotations[0]?.location, 60),
      note: readText(listDistinctTexts(annotations.map(({ annotation }) => annotation)).join('; '), 60),
      odometer: powerUpOdometer && accumulatedMiles !== null ? powerUpOdometer + accumulatedMiles : null,
      accumulatedMiles,
      elapsedEngineHours: parseNumber(record.elapsedEngineHours, engineHoursSchema),
      trailerNumbers: readText(powerUp?.trailerNumbers, 32),
      shippingDocument: readText(powerUp?.shippingDocument, 40),
    };
  });
}

/** Reads the driver's own records from another ELD's file. Unidentified driving and replaced records stay in the file. */
export function readForeignLog(
  file: ParsedOutputFile,
  companyTimezone: Timezone,
  chosenTimezone?: Timezone,
): ForeignLog {
  const { header } = file;
  const timezone = chosenTimezone ?? inferTimezone(file, companyTimezone);
  return {
    timezone,
    source: {
      eldIdentifier: readText(header.identifier, 20),
      registrationId: readText(header.registrationId, 20),
      carrierName: readText(header.carrierName, 120),
      dotNumber: readText(header.dotNumber, 20),
    },
    records: listRecords(file, timezone),
    createdAtMs: parseFileTime(header, timezone),
    certifiedDates: new Set(file.certifications.map(({ certifiedDate }) => certifiedDate)),
  };
}
