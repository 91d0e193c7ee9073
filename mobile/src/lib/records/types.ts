import type { BatchResult, ClockCorrection, DutyEvent } from '@dutyline/core';
import type { PhotoFiles } from '../../adapters/types';
import type { RequestSender } from '../../api/sendRequest';
import type { Transaction } from '../database/LocalDatabase';

export const QUEUE_NAMES = ['dutyLog', 'documents', 'telemetry', 'media'] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

/** Owns the records made from the sign-in screen. They are uploaded without a token. */
export const ANONYMOUS_OWNER_ID = 'anonymous';

export interface OutgoingRecord<Payload> {
  recordId: string;
  payload: Payload;
}

/** What the upload of one batch can use. */
export interface UploadContext<Payload> {
  /** The user or device whose token sends the requests. */
  ownerId: string;
  sendRequest: RequestSender;
  /** Sends events with the installation's id and the time up to which the log is then complete. */
  sendEvents(events: DutyEvent[]): Promise<BatchResult>;
  /** Returns true while `ownerId` can still upload events that were queued before this batch. */
  hasEarlierEvents(ownerId: string): Promise<boolean>;
  hasUnsentDocuments(): Promise<boolean>;
  saveServerCopies(records: Payload[]): Promise<void>;
  saveToken(ownerId: string, token: string): Promise<void>;
  /** Resolves when the feed has nothing more. */
  pullChanges(): Promise<void>;
  /** Starts a pull if the owner's cursor is before `logRevision`, and does not wait for it. */
  requestPullIfBehind(logRevision: number): Promise<void>;
  photoFiles: PhotoFiles;
}

export interface Upload<Payload> {
  queue: QueueName;
  maxBatchSize: number;
  sendRecords(records: OutgoingRecord<Payload>[], context: UploadContext<Payload>): Promise<BatchResult>;
  /** Runs in the transaction that removes an accepted row from the queue. */
  saveAccepted?(transaction: Transaction, payload: Payload): Promise<void>;
  /** Undoes `saveAccepted` when the row returns to the queue, because the server has lost it. */
  revertAccepted?(transaction: Transaction, payload: Payload): Promise<void>;
  /** Returns the record with its times converted. A kind that has it is sent only while the clock is confirmed. */
  correctTimes?(payload: Payload, correction: ClockCorrection, timezone: string): Payload;
  /** True when it must not be repeated after a restore: it reaches an outside party, or names the server's numbers. */
  isSentOnce?: boolean;
  /** True when a refusal leaves nothing to keep, so the user can discard the row. */
  isDismissible?: boolean;
}

/** The phone keeps copies of such records for offline screens. */
export interface Pull<Payload> {
  getId(record: Payload): string;
  /** Lists are sorted by it, newest first. */
  getTime(record: Payload): string;
  /** True when the server can withdraw a record or move it to another user. The first page then replaces the stored copies. */
  canLeaveList?: boolean;
  /** Reads a page of a user's own records. Without it, they arrive in the feed or in the upload's response. */
  fetchPage?(
    sendRequest: RequestSender,
    userId: string,
    offset: number,
  ): Promise<{ items: Payload[]; nextOffset: number | null }>;
}

/** Everything that sync knows about one kind of record. */
export interface RecordDeclaration<Payload> {
  /** Converts the JSON that any released version has stored. */
  readPayload(stored: unknown): Payload;
  upload?: Upload<Payload>;
  pull?: Pull<Payload>;
}
