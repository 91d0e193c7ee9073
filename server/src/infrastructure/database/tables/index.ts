import type { SupportRequest } from '@dutyline/core';
import type {
  AccountEventTable,
  ApiKeyTable,
  CompanyTable,
  InviteTable,
  RateLimitTable,
  SessionTable,
  TerminalTable,
  UserTable,
} from './accounts';
import type { DeviceTable, ServiceRecordTable, ServiceScheduleTable, TrailerUseTable, VehicleTable } from './equipment';
import type { ImportLayoutTable, LogImportTable, TableImportTable } from './imports';
import type {
  DutyEventTable,
  EditRequestTable,
  LogEditTable,
  SyncWatermarkTable,
  TransferSelfTestTable,
  TransferTable,
  UnassignedDriveTable,
  ViolationTable,
} from './logbook';
import type {
  DailyMileageTable,
  FuelReceiptTable,
  IftaFilingTable,
  IftaRateTable,
  LatestPositionTable,
  MileageAdjustmentTable,
  MileageNoteTable,
  PastIftaPeriodTable,
  PendingMileageTable,
  PositionTable,
  TripTable,
} from './mileage';
import type {
  DocumentTable,
  FindingTable,
  MessageTable,
  PendingReviewTable,
  ShipmentUseTable,
  SiteTable,
} from './office';
import type {
  DefectTable,
  DvirTable,
  MediaTable,
  SafetyEventTable,
  SafetyNoteTable,
  SensorReadingTable,
  SensorStateTable,
  SpeedTraceTable,
} from './safety';
import type { FleetChangeTable, NotificationTable, PushTokenTable, SyncCheckpointTable } from './sync';

/** Names are camelCase here and snake_case in SQL. */
export interface Tables {
  companies: CompanyTable;
  terminals: TerminalTable;
  users: UserTable;
  sessions: SessionTable;
  accountEvents: AccountEventTable;
  apiKeys: ApiKeyTable;
  invites: InviteTable;
  rateLimits: RateLimitTable;
  vehicles: VehicleTable;
  dutyEvents: DutyEventTable;
  syncWatermarks: SyncWatermarkTable;
  devices: DeviceTable;
  violations: ViolationTable;
  notifications: NotificationTable;
  pushTokens: PushTokenTable;
  fleetChanges: FleetChangeTable;
  syncCheckpoints: SyncCheckpointTable;
  supportRequests: SupportRequest;
  safetyEvents: SafetyEventTable;
  sensorReadings: SensorReadingTable;
  sensorStates: SensorStateTable;
  safetyNotes: SafetyNoteTable;
  trailerUses: TrailerUseTable;
  serviceSchedules: ServiceScheduleTable;
  serviceRecords: ServiceRecordTable;
  positions: PositionTable;
  misdatedPositions: PositionTable;
  pendingMileage: PendingMileageTable;
  dailyMileage: DailyMileageTable;
  mileageNotes: MileageNoteTable;
  pastIftaPeriods: PastIftaPeriodTable;
  trips: TripTable;
  overriddenStatuses: { eventId: string };
  latestPositions: LatestPositionTable;
  fuelReceipts: FuelReceiptTable;
  iftaRates: IftaRateTable;
  mileageAdjustments: MileageAdjustmentTable;
  iftaFilings: IftaFilingTable;
  tableImports: TableImportTable;
  importLayouts: ImportLayoutTable;
  logImports: LogImportTable;
  transfers: TransferTable;
  transferSelfTest: TransferSelfTestTable;
  dvirs: DvirTable;
  defects: DefectTable;
  media: MediaTable;
  logEdits: LogEditTable;
  speedTraces: SpeedTraceTable;
  findings: FindingTable;
  pendingReviews: PendingReviewTable;
  documents: DocumentTable;
  messages: MessageTable;
  sites: SiteTable;
  shipmentUses: ShipmentUseTable;
  editRequests: EditRequestTable;
  unassignedDrives: UnassignedDriveTable;
}
