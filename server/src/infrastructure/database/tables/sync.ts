import type { NotificationSubject, PushMessage, PushToken } from '@dutyline/core';
import type { Generated } from 'kysely';

export interface NotificationTable extends Omit<PushMessage, 'id' | 'path'> {
  id: Generated<string>;
  subject: NotificationSubject;
  seq: Generated<number>;
  userId: string;
  isReceived: Generated<boolean>;
}

export interface PushTokenTable extends PushToken {
  userId: string;
  sessionId: string;
}

/** The last change of one subject. Triggers write it. */
export interface FleetChangeTable {
  companyId: string;
  /** The subject of `company` and `alerts` is the company, that of `user` a user, and that of the others a vehicle. */
  kind: 'company' | 'alerts' | 'user' | 'vehicle' | 'equipment' | 'unsafeDefect' | 'sharedEquipment';
  subjectId: string;
  revision: number;
}

export interface SyncCheckpointTable {
  /** A random id that only one phone knows. */
  id: string;
  /** Counts the uploads and pulls that the server has completed for that phone. */
  requestCount: number;
}
