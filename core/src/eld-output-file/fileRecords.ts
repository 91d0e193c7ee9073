import { compareText, groupBy } from '../collections';
import { compareEvents, filterEventsWithin } from '../duty-log';
import { EVENT_TYPE, hasRowCodes, isDutyRow, ROW_CODES } from '../eld-fields';
import { UNIDENTIFIED_DRIVER, type EldReport, type ReportDriver, type ReportSource } from '../eld-report';
import type { DutyEvent, EldRegistration, RegulatoryRow, User } from '../schemas';

export interface OutputFileInput extends ReportSource {
  /** The users whom the events name. */
  users: User[];
  comment: string;
  registration: Pick<EldRegistration, 'registrationId' | 'identifier'>;
  /** Returns the ELD authentication value of the file's record lines. */
  signRecords(text: string): string;
}

export type FileLine = (string | number)[];

export interface FileRow extends RegulatoryRow {
  event: DutyEvent;
}

export interface FileUser extends Pick<User, 'firstName' | 'lastName'> {
  username: string;
  accountType: 'D' | 'S';
}

/** What one file contains. Every list is newest first. */
export interface FileRecords {
  driverRows: FileRow[];
  faultRows: FileRow[];
  powerRows: FileRow[];
  unidentifiedRows: FileRow[];
  users: FileUser[];
  /** One event per unit number and VIN. A renamed vehicle is listed under each name, because check values cover it. */
  vehicles: DutyEvent[];
}

export function getAuthorUsername({ edit, eldUsername }: DutyEvent): string {
  return edit?.authorUsername ?? eldUsername;
}

export function getVehicleKey({ unitNumber, vin }: DutyEvent): string {
  return `${vin} ${unitNumber}`;
}

function listRows(events: DutyEvent[]): FileRow[] {
  const rows: FileRow[] = [];
  for (const event of [...events].sort(compareEvents)) {
    for (const { sequenceId, eventType, eventCode, checkValue } of event.regulatoryRows)
      rows.push({ sequenceId, eventType, eventCode, checkValue, event });
  }
  return rows.reverse();
}

/** 49 CFR 395 Appendix A 4.8.2.1.2: the most recent user is first. Of equally recent ones, the inspected driver is. */
function listFileUsers(
  { driver, rangeEvents, current }: EldReport,
  vehicleEvents: DutyEvent[],
  users: User[],
): FileUser[] {
  const otherDriving = vehicleEvents.filter(
    ({ status, vehicleId, recordState }) =>
      status === 'D' && recordState === 'active' && vehicleId === current.vehicle?.vehicleId,
  );
  const otherDriverIds = new Set([
    ...rangeEvents.map(({ coDriverId }) => coDriverId),
    ...otherDriving.map(({ driverId }) => driverId),
  ]);
  const drivers: ReportDriver[] = [driver, ...users.filter(({ id }) => id !== driver.id && otherDriverIds.has(id))];
  if (driver.id !== null) drivers.push(UNIDENTIFIED_DRIVER);

  const findLastUseAt = (isUsersEvent: (event: DutyEvent) => boolean): string => {
    let lastUseAt = '';
    for (const { edit, recordedAt, startAt } of [...rangeEvents, ...vehicleEvents].filter(isUsersEvent)) {
      const usedAt = edit ? recordedAt : startAt;
      if (usedAt > lastUseAt) lastUseAt = usedAt;
    }
    return lastUseAt;
  };
  const driverUsers = drivers.map((user) => ({
    ...user,
    username: user.eldUsername,
    accountType: 'D' as const,
    lastUseAt: findLastUseAt(
      (event) => getAuthorUsername(event) === user.eldUsername || (user.id !== null && event.coDriverId === user.id),
    ),
  }));
  const supportUsers = users.flatMap(({ supportUsername: username, ...user }) => {
    const isAuthor = (event: DutyEvent): boolean =>
      event.driverId === driver.id && getAuthorUsername(event) === username;
    return username && rangeEvents.some(isAuthor)
      ? [{ ...user, username, accountType: 'S' as const, lastUseAt: findLastUseAt(isAuthor) }]
      : [];
  });
  return [...driverUsers, ...supportUsers].sort((left, right) => compareText(right.lastUseAt, left.lastUseAt));
}

/** Only a row with a check value needs an entry for "no truck", because that value covers the unit number. */
function listFileVehicles({ current }: EldReport, rows: FileRow[]): DutyEvent[] {
  const events = rows.filter((row) => row.event.vehicleId !== null || isDutyRow(row)).map(({ event }) => event);
  if (current.vehicle) events.unshift(current.vehicle);
  if (events.length === 0) return rows.slice(0, 1).map(({ event }) => event);
  return [...groupBy(events, getVehicleKey).values()].flatMap(
    (group) => group.find(({ isVinFromEngine }) => isVinFromEngine) ?? group.slice(0, 1),
  );
}

/** Collects the users, vehicles and event rows that 49 CFR 395 Appendix A 4.8.2.1 requires in the file's segments. */
export function collectFileRecords(report: EldReport, users: User[]): FileRecords {
  const { driver, interval, rangeEvents } = report;
  const vehicleEvents = filterEventsWithin(report.vehicleEvents, interval);
  const allRows = listRows([...rangeEvents, ...vehicleEvents]);
  const driverRows = listRows(rangeEvents);
  // A malfunction concerns every driver of the ELD; a diagnostic only its own.
  const faultRows = allRows.filter(
    (row) =>
      hasRowCodes(row, ROW_CODES.malfunction, ROW_CODES.malfunctionCleared) ||
      (row.eventType === EVENT_TYPE.fault && row.event.driverId === driver.id),
  );
  const unidentifiedRows = allRows.filter((row) => isDutyRow(row) && row.event.driverId === null);
  return {
    driverRows,
    faultRows,
    powerRows: allRows.filter(({ eventType }) => eventType === EVENT_TYPE.power),
    unidentifiedRows,
    vehicles: listFileVehicles(report, [...driverRows, ...faultRows, ...unidentifiedRows]),
    users: listFileUsers(report, vehicleEvents, users),
  };
}
