import type { RateLimitTable } from '../auth/rateLimit';
import type { CompanyTable } from '../companies/queries';
import type { DeviceTable } from '../devices/queries';
import type { DutyEventTable, SyncWatermarkTable } from '../duty-log/tables';
import type { DefectTable, DvirTable } from '../dvirs/queries';
import type { InviteTable } from '../invites/queries';
import type { EditRequestTable, LogEditTable } from '../log-edits/tables';
import type { MediaTable } from '../media/routes';
import type { NotificationTable, PushTokenTable } from '../notifications/tables';
import type { TransferSelfTestTable } from '../regulator/selfTest';
import type { TransferTable } from '../transfers/submitTransfer';
import type { UnassignedDriveTable } from '../unassigned-drives/queries';
import type { UserTable } from '../users/queries';
import type { VehicleTable } from '../vehicles/queries';
import type { ViolationTable } from '../violations/queries';

/** Names are camelCase here and snake_case in SQL. */
export interface Tables {
  companies: CompanyTable;
  users: UserTable;
  invites: InviteTable;
  rateLimits: RateLimitTable;
  vehicles: VehicleTable;
  dutyEvents: DutyEventTable;
  syncWatermarks: SyncWatermarkTable;
  devices: DeviceTable;
  violations: ViolationTable;
  notifications: NotificationTable;
  pushTokens: PushTokenTable;
  transfers: TransferTable;
  transferSelfTest: TransferSelfTestTable;
  dvirs: DvirTable;
  defects: DefectTable;
  media: MediaTable;
  logEdits: LogEditTable;
  editRequests: EditRequestTable;
  unassignedDrives: UnassignedDriveTable;
}
