import anyAscii from 'any-ascii';
import { RefusalError, type DutyStatus, type Role, type SpecialStatusSettings, type User } from '../schemas';

/** The reserved ELD username of driving with nobody logged in. */
export const UNIDENTIFIED_USERNAME = 'unidentified';

type PersonName = Pick<User, 'firstName' | 'lastName'>;

export function getFullName({ firstName, lastName }: PersonName): string {
  return `${firstName} ${lastName}`;
}

/** Names a driver as the daily header of 49 CFR 395 Appendix A 4.8.1.3 does. */
export function formatRecordName({ firstName, lastName, eldUsername }: PersonName & Pick<User, 'eldUsername'>): string {
  return `${lastName}, ${firstName} (${eldUsername})`;
}

export function canDrive(role: Role): boolean {
  return role !== 'manager';
}

export function canManage(role: Role): boolean {
  return role !== 'driver';
}

/** PC and YM need each of `settings`, such as the company's and the driver's, to allow them. */
export function isStatusAllowed(status: DutyStatus, ...settings: SpecialStatusSettings[]): boolean {
  if (status === 'PC') return settings.every(({ allowsPersonalConveyance }) => allowsPersonalConveyance);
  if (status === 'YM') return settings.every(({ allowsYardMoves }) => allowsYardMoves);
  return true;
}

export function assertStatusAllowed(
  status: DutyStatus,
  company: SpecialStatusSettings,
  driver: SpecialStatusSettings,
): void {
  if (!isStatusAllowed(status, company, driver))
    throw new RefusalError('status_not_allowed', `status ${status} is turned off for this driver`);
}

/** Derives an ASCII username of 4 to 60 characters (Appendix A 7.18) that is not in `existingUsernames`. */
export function createEldUsername({ firstName, lastName }: PersonName, existingUsernames: string[]): string {
  const stem = `${anyAscii(firstName).slice(0, 1)}${anyAscii(lastName)}`
    .toLowerCase()
    .replace(/[^a-z]/g, '')
    .slice(0, 40)
    .padEnd(4, '0');
  const unavailableUsernames = new Set([UNIDENTIFIED_USERNAME, ...existingUsernames]);
  let username = stem;
  for (let suffix = 2; unavailableUsernames.has(username); suffix += 1) username = `${stem}${suffix}`;
  return username;
}
