import type { LogEntry, TimelineEvent } from '../duty-log';
import type { HosLog } from '../hos';
import type { Company, DutyEvent, Dvir, Finding, Position, SupportingDocument, User, Violation } from '../schemas';
import type { LogSettings } from '../settings';

export interface FindingDraft extends Pick<Finding, 'driverId' | 'vehicleId' | 'date' | 'at' | 'evidence'> {
  /** Identifies the finding among those of its kind, for one driver or truck. */
  key: string;
}

export interface DriverRecords {
  driver: User & { lastSyncedAt: string | null };
  company: Company;
  settings: LogSettings;
  /** The first day to check. The records start at least a day before it. */
  firstDate: string;
  events: DutyEvent[];
  /** These start HOS_LOOKBACK_MS earlier. */
  hosEvents: TimelineEvent[];
  violations: Violation[];
  /** Of the trucks that the events name, by any driver. */
  inspections: Pick<Dvir, 'driverId' | 'vehicleId' | 'type' | 'signedAt'>[];
  yardMovePositions: Pick<Position, 'at' | 'speedMph'>[];
  documents: SupportingDocument[];
  /** The driver's phone can still upload what happened after it. */
  completeUntilMs: number;
  nowMs: number;
}

export interface DriverReview extends DriverRecords {
  /** The statuses that this ELD recorded, up to `knownUntilMs`. */
  entries: LogEntry[];
  /** A rest is assumed to continue. Any other status counts only as far as the phone has confirmed it. */
  knownUntilMs: number;
  hosLog: HosLog;
}
