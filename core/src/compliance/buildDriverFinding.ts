import type { DutyEvent, FindingEvidence } from '../schemas';
import { getLogDate } from '../time';
import type { DriverRecords, FindingDraft } from './types';

export function buildDriverFinding(
  { driver, settings }: DriverRecords,
  key: string,
  { startAt, vehicleId }: Pick<DutyEvent, 'startAt' | 'vehicleId'>,
  evidence: FindingEvidence,
): FindingDraft {
  return {
    key,
    driverId: driver.id,
    vehicleId,
    date: getLogDate(Date.parse(startAt), settings),
    at: startAt,
    evidence,
  };
}
