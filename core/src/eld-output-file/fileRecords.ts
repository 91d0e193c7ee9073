import { UNIDENTIFIED_USERNAME } from '../accounts';
import { groupBy } from '../collections';
import { buildTimeline, compareEvents, findStatusAt, resolveEvents } from '../duty-log';
import { EVENT_TYPE, hasRowCodes, isDutyRow, ROW_CODES } from '../eld-fields';
import type { Company, DateRange, DutyEvent, EldRegistration, RegulatoryRow, User } from '../schemas';
import { getDateRangeInterval, toTimeRange } from '../time';

export interface OutputFileInput extends DateRange {
  driver: User;
  company: Company;
  /** The users whom the events name. */
  users: User[];
  /** The driver's events, including the status in effect at the start of the range. */
  events: DutyEvent[];
  /** The events of other drivers and of the unidentified profile on the driver's vehicles, within the range. */
  vehicleEvents: DutyEvent[];
  comment: string;
  nowMs: number;
  registration: Pick<EldRegistration, 'registrationId' | 'identifier'>;
  /** Returns the ELD authentication value of the file's record lines. */
  signRecords(text: string): string;
}

export interface FileRow extends RegulatoryRow {
  event: DutyEvent;
}

export interface FileUser extends Pick<User, 'firstName' | 'lastName'> {
  username: string;
  accountType: 'D' | 'S';
}

/** What one file contains. Every list is newest first. */
export interface FileRecords {
  driverEvents: DutyEvent[];
  driverRows: FileRow[];
  faultRows: FileRow[];
  powerRows: FileRow[];
  unidentifiedRows: FileRow[];
  users: FileUser[];
  /** One event per unit number and VIN. A renamed vehicle is listed under each name, because check values cover it. */
  vehicles: DutyEvent[];
}

const UNIDENTIFIED_USER: FileUser = {
  username: UNIDENTIFIED_USERNAME,
  accountType: 'D',
  firstName: 'Driver',
  lastName: 'Unidentified',
};

export function getAuthorUsername({ edit, eldUsername }: DutyEvent): string {
  return edit?.authorUsername ?? eldUsername;
}

export function getVehicleKey({ unitNumber, vin }: DutyEvent): string {
  return `${vin} ${unitNumber}`;
}

function listRows(events: DutyEvent[]): FileRow[] {
  return [...events]
    .sort(compareEvents)
    .flatMap((event) => event.regulatoryRows.map((row) => ({ ...row, event })))
    .reverse();
}

function listFileUsers({ driver, users, vehicleEvents }: OutputFileInput, driverEvents: DutyEvent[]): FileUser[] {
  const latestVehicleId = driverEvents.find(({ vehicleId }) => vehicleId !== null)?.vehicleId;
  const otherDriving = vehicleEvents
    .filter(({ status, vehicleId }) => status === 'D' && vehicleId === latestVehicleId)
    .reverse();
  const driverIds = new Set([
    driver.id,
    ...driverEvents.map(({ coDriverId }) => coDriverId),
    ...otherDriving.map(({ driverId }) => driverId),
  ]);
  const authorUsernames = new Set(driverEvents.map(getAuthorUsername));
  return [
    ...[...driverIds]
      .flatMap((id) => users.filter((user) => user.id === id))
      .map((user): FileUser => ({ ...user, username: user.eldUsername, accountType: 'D' })),
    ...users.flatMap(({ supportUsername: username, ...user }): FileUser[] =>
      username && authorUsernames.has(username) ? [{ ...user, username, accountType: 'S' }] : [],
    ),
    UNIDENTIFIED_USER,
  ];
}

/** 49 CFR 395 Appendix A 4.8.2.1 */
export function selectFileRecords(input: OutputFileInput): FileRecords {
  const { events, vehicleEvents, firstDate, lastDate, company } = input;
  const { startAt, endAt } = toTimeRange(getDateRangeInterval(firstDate, lastDate, company.timezone));
  const openingEvent = findStatusAt(buildTimeline(events), startAt);
  const certifiesRange = ({ certification }: DutyEvent): boolean =>
    certification !== null && certification.date >= firstDate && certification.date <= lastDate;
  const driverEvents = resolveEvents(events)
    .filter(
      (event) =>
        event.id === openingEvent?.id || (event.startAt >= startAt && event.startAt < endAt) || certifiesRange(event),
    )
    .sort(compareEvents)
    .reverse();

  const allRows = listRows([...driverEvents, ...vehicleEvents]);
  const driverRows = allRows.filter(({ event }) => event.driverId === input.driver.id);
  // A malfunction concerns every driver of the vehicle; a diagnostic only its own.
  const faultRows = allRows.filter(
    (row) =>
      hasRowCodes(row, ROW_CODES.malfunction, ROW_CODES.malfunctionCleared) ||
      (row.eventType === EVENT_TYPE.fault && row.event.driverId === input.driver.id),
  );
  const powerRows = allRows.filter(({ eventType }) => eventType === EVENT_TYPE.power);
  const unidentifiedRows = allRows.filter((row) => isDutyRow(row) && row.event.driverId === null);

  const eventsByVehicle = groupBy(
    [...driverRows, ...faultRows, ...unidentifiedRows].map(({ event }) => event),
    getVehicleKey,
  );
  const vehicles = [...eventsByVehicle.values()].flatMap(
    (group) => group.find(({ isVinFromEngine }) => isVinFromEngine) ?? group.slice(0, 1),
  );
  return {
    driverEvents,
    driverRows,
    faultRows,
    powerRows,
    unidentifiedRows,
    vehicles,
    users: listFileUsers(input, driverEvents),
  };
}
