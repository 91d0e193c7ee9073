import type { PushMessage, PushToken } from '@dutyline/core';
import type { Generated } from 'kysely';

export interface NotificationTable extends Omit<PushMessage, 'id'> {
  id: Generated<string>;
  seq: Generated<number>;
  userId: string;
  isReceived: Generated<boolean>;
}

export interface PushTokenTable extends PushToken {
  userId: string;
}
