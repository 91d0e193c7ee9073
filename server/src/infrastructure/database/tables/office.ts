import type { DocumentFields, Finding, Message, Site, SupportingDocument, TimeRange } from '@dutyline/core';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

export interface FindingTable extends Omit<Finding, 'decisions'> {
  companyId: string;
  subjectId: string;
  key: string;
  decisions: ColumnType<Finding['decisions'], never, string>;
}

/** Triggers add a row for each change that can affect the findings of a driver or a truck. */
export interface PendingReviewTable {
  companyId: string;
  subjectId: string;
  sinceAt: Generated<string>;
  dueAt: Generated<string>;
}

export interface DocumentTable extends DocumentFields, Pick<SupportingDocument, 'id' | 'date' | 'isWithdrawn'> {
  companyId: string;
  authorId: string;
  receivedAt: string;
}

export interface MessageTable extends Omit<Message, 'seq'> {
  seq: GeneratedAlways<number>;
  companyId: string;
  senderId: string;
  revision: number;
}

export interface SiteTable extends Site {
  companyId: string;
}

export interface ShipmentUseTable extends TimeRange {
  companyId: string;
  driverId: string;
  number: string;
  normalizedNumber: GeneratedAlways<string>;
}
