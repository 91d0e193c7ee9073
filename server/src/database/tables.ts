import type { RateLimitTable } from '../auth/rateLimit';
import type { CompanyTable } from '../companies/queries';
import type { DutyEventTable, SyncWatermarkTable } from '../duty-log/tables';
import type { InviteTable } from '../invites/queries';
import type { UserTable } from '../users/queries';
import type { VehicleTable } from '../vehicles/queries';

/** Names are camelCase here and snake_case in SQL. */
export interface Tables {
  companies: CompanyTable;
  users: UserTable;
  invites: InviteTable;
  rateLimits: RateLimitTable;
  vehicles: VehicleTable;
  dutyEvents: DutyEventTable;
  syncWatermarks: SyncWatermarkTable;
}
