import type { User } from '../schemas';
import { addDays, getDayStartMs, getLogDate, getTimezoneAt, toTimestamp } from '../time';
import type { DriverReview, FindingDraft } from './types';

const WARNING_DAY_COUNT = 30;

export interface ExpiringCredential {
  credential: 'license' | 'medicalCard';
  /** The last day on which it is valid. */
  date: string;
  hasExpired: boolean;
}

export function listExpiringCredentials(
  { licenseExpiresOn, medicalCardExpiresOn }: User,
  today: string,
): ExpiringCredential[] {
  const credentials = [
    { credential: 'license', date: licenseExpiresOn },
    { credential: 'medicalCard', date: medicalCardExpiresOn },
  ] as const;
  return credentials.flatMap(({ credential, date }) =>
    date && date <= addDays(today, WARNING_DAY_COUNT) ? [{ credential, date, hasExpired: date < today }] : [],
  );
}

/** The expiry is a finding of its own, so that dismissing the warning does not hide it. */
export function listCredentialFindings({ driver, settings, nowMs }: DriverReview): FindingDraft[] {
  if (!driver.active) return [];
  return listExpiringCredentials(driver, getLogDate(nowMs, getTimezoneAt(nowMs, settings))).map(
    ({ credential, date, hasExpired }) => ({
      key: `${credential} ${date} ${hasExpired}`,
      driverId: driver.id,
      vehicleId: null,
      date,
      at: toTimestamp(getDayStartMs(date, settings)),
      evidence: { kind: 'expiring_credential', credential, hasExpired },
    }),
  );
}
