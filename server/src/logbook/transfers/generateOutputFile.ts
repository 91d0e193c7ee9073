import { createHash, sign } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import {
  assembleOutputFile,
  buildOutputFile,
  buildRecordSegments,
  collectFileContents,
  countDaysBetween,
  getDateRangeInterval,
  getLogSettings,
  listDistinctTexts,
  NEW_DRIVER_SETTINGS,
  UNIDENTIFIED_DRIVER,
  type DateRange,
  type OutputFile,
  type OutputFileInput,
  type ReportSource,
  type User,
  type Vehicle,
} from '@dutyline/core';
import { getCompany } from '../../accounts/companies/queries';
import { KeyedQueue } from '../../infrastructure/concurrency/KeyedQueue';
import { matchAny } from '../../infrastructure/database/expressions';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { readDriverRecords, readVehicleRecords } from './readReportRecords';

/** Keeps an exported file well-formed until the operator has registered with FMCSA. */
const UNREGISTERED = { registrationId: '0000', identifier: 'DUTYLN' };

/** The ELD authentication value: an RSA signature with SHA-256 or, without a key, the bare digest. */
function signRecords(text: string, privateKey: string | undefined): string {
  const bytes = privateKey ? sign('sha256', Buffer.from(text), privateKey) : createHash('sha256').update(text).digest();
  return bytes.toString('hex').toUpperCase();
}

const LONG_RANGE_DAY_COUNT = 14;
/** Lets the requests that one step has delayed finish before the next step delays them again. */
const LONG_RANGE_PAUSE_MS = 15;
const longRangeQueue = new KeyedQueue();

function isLongRange({ firstDate, lastDate }: DateRange): boolean {
  return countDaysBetween(firstDate, lastDate) >= LONG_RANGE_DAY_COUNT;
}

/** Runs a company's work on long ranges in turn, so that it cannot occupy the server. A roadside range never waits. */
export function limitLongRanges<Result>(
  companyId: string,
  range: DateRange,
  task: () => Promise<Result>,
): Promise<Result> {
  if (!isLongRange(range)) return task();
  return longRangeQueue.runTask(companyId, async () => {
    await setTimeout(LONG_RANGE_PAUSE_MS);
    return task();
  });
}

async function buildLongOutputFile(input: OutputFileInput): Promise<OutputFile> {
  await setTimeout(LONG_RANGE_PAUSE_MS);
  const contents = collectFileContents(input);
  await setTimeout(LONG_RANGE_PAUSE_MS);
  const recordSegments = buildRecordSegments(contents.report, contents.records);
  await setTimeout(LONG_RANGE_PAUSE_MS);
  return assembleOutputFile(input, contents, recordSegments);
}

export async function renderOutputFile(
  { database, clock, regulator }: ServerDependencies,
  source: Omit<ReportSource, 'nowMs'>,
  comment: string,
): Promise<OutputFile> {
  const userIds = [...source.events, ...source.vehicleEvents].flatMap(({ driverId, authorId, coDriverId }) => [
    driverId,
    authorId,
    coDriverId,
  ]);
  const users = await database
    .selectFrom('users')
    .selectAll()
    .where('companyId', '=', source.company.id)
    .where('id', '=', matchAny(listDistinctTexts(userIds)))
    .execute();
  const input: OutputFileInput = {
    ...source,
    users,
    comment,
    nowMs: clock.now(),
    registration: regulator?.registration ?? UNREGISTERED,
    signRecords: (text) => signRecords(text, regulator?.privateKey),
  };
  return isLongRange(source) ? buildLongOutputFile(input) : buildOutputFile(input);
}

export async function generateOutputFile(
  dependencies: ServerDependencies,
  driver: User,
  { firstDate, lastDate }: DateRange,
  comment: string,
): Promise<OutputFile> {
  const company = await getCompany(dependencies.database, driver.companyId);
  const settings = getLogSettings({ user: driver, company });
  const range = { firstDate, lastDate };
  const interval = getDateRangeInterval(firstDate, lastDate, settings);
  return limitLongRanges(company.id, range, async () => {
    const records = await readDriverRecords(dependencies.database, driver, interval);
    return renderOutputFile(dependencies, { ...records, ...range, driver, company, settings }, comment);
  });
}

/** 49 CFR 395 Appendix A 4.9.2(b). The file's driver is the vehicle's unidentified driver profile. */
export async function generateVehicleOutputFile(
  dependencies: ServerDependencies,
  vehicle: Vehicle,
  { firstDate, lastDate }: DateRange,
  comment: string,
): Promise<OutputFile> {
  const company = await getCompany(dependencies.database, vehicle.companyId);
  const settings = getLogSettings({ user: NEW_DRIVER_SETTINGS, company });
  return limitLongRanges(company.id, { firstDate, lastDate }, async () => {
    const records = await readVehicleRecords(
      dependencies.database,
      vehicle.id,
      getDateRangeInterval(firstDate, lastDate, settings),
    );
    // The header must have a licence. The end of the VIN also gives each vehicle's file its own name.
    const driver = {
      ...UNIDENTIFIED_DRIVER,
      licenseState: vehicle.baseJurisdiction,
      licenseNumber: vehicle.vin.slice(-6),
    };
    return renderOutputFile(dependencies, { ...records, driver, company, settings, firstDate, lastDate }, comment);
  });
}
