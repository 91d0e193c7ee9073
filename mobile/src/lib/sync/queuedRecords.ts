import type {
  DutyEvent,
  DvirWithDefects,
  FuelReceipt,
  LogEdit,
  Pairing,
  Position,
  Profile,
  SafetyEvent,
  SafetyReport,
  SensorReading,
  SupportRequest,
  Transfer,
  Violation,
} from '@dutyline/core';

export const QUEUE_NAMES = ['dutyLog', 'documents', 'telemetry', 'media'] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

/** The payload of each kind of record that the phone uploads. */
export interface PayloadByKind {
  event: DutyEvent;
  /** An empty event batch. */
  watermark: null;
  acknowledgement: Violation;
  /** `effects` are the events that the edit adds or changes. */
  logEdit: { edit: LogEdit; effects: DutyEvent[] };
  transfer: Transfer;
  profile: Profile;
  fuelReceipt: FuelReceipt;
  position: Position;
  safetyReport: SafetyReport;
  /** An event with the driver's new comment. */
  safetyEvent: SafetyEvent;
  sensorReading: SensorReading;
  supportRequest: SupportRequest;
  pairing: Pairing;
  dvir: DvirWithDefects;
  /** The record id is the media key. */
  photo: null;
}

export type RecordKind = keyof PayloadByKind;

export const QUEUE_BY_KIND: Record<RecordKind, QueueName> = {
  event: 'dutyLog',
  watermark: 'dutyLog',
  acknowledgement: 'dutyLog',
  logEdit: 'dutyLog',
  transfer: 'dutyLog',
  profile: 'documents',
  fuelReceipt: 'documents',
  position: 'telemetry',
  safetyReport: 'telemetry',
  safetyEvent: 'documents',
  sensorReading: 'telemetry',
  supportRequest: 'documents',
  pairing: 'documents',
  dvir: 'documents',
  photo: 'media',
};

/** Owns the records made from the sign-in screen. They are uploaded without a token. */
export const ANONYMOUS_OWNER_ID = 'anonymous';

export interface QueuedRecord<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  /** The user or device whose token uploads the record. */
  ownerId: string;
  recordId: string;
  occurredAt: string;
  payload: PayloadByKind[Kind];
}

/** A record is `synced` when it has no row. */
export interface QueueRow<Kind extends RecordKind = RecordKind> extends QueuedRecord<Kind> {
  seq: number;
  state: 'local' | 'failed';
  errorCode: string | null;
  errorMessage: string | null;
}
