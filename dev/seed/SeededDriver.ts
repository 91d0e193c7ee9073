import type { Vehicle } from '@dutyline/core';
import type { TestAccount } from '../api/testAccounts';
import type { DriverProfile } from './drivers';
import type { ScheduleEntry } from './schedule';
import type { SeedLog } from './SeedLog';

/** One seeded driver. Every record goes through the API, so the data obeys every rule. */
export interface SeededDriver {
  manager: TestAccount;
  driver: TestAccount;
  vehicle: Vehicle;
  profile: DriverProfile;
  log: SeedLog;
  /** Reaches further back than the log, to fill the IFTA quarters. */
  schedule: ScheduleEntry[];
  nowMs: number;
}
