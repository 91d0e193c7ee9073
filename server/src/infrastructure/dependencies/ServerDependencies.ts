import type { SupportChannels } from '@dutyline/core';
import type { ClockMonitor } from '../clock/ClockMonitor';
import type { Database } from '../database/connection';
import type { Logger } from '../logging/logger';
import type { Mailer } from '../mail/mailer';
import type { MediaStore } from '../media-store/MediaStore';
import type { PushRelay } from '../push-relay/pushRelay';
import type { Regulator } from '../regulator/regulator';

export interface Clock {
  /** Returns epoch milliseconds. */
  now(): number;
}

export interface SupportContacts {
  emailAddress?: string;
  phoneNumbers: SupportChannels['phoneNumbers'];
}

/** Everything outside the process that the server uses. An absent service is one that the operator did not configure. */
export interface ServerDependencies {
  database: Database;
  /** For the connections that LISTEN, which cannot come from the pool. */
  databaseUrl: string;
  clock: Clock;
  clockMonitor: ClockMonitor;
  logger: Logger;
  /** Without it, only the first company can register. */
  isRegistrationOpen: boolean;
  jwtSecret: string;
  /** An app that names an earlier version gets `upgrade_required`. */
  minAppVersion?: string;
  mediaStore: MediaStore;
  mailer?: Mailer;
  pushRelay?: PushRelay;
  regulator?: Regulator;
  support?: SupportContacts;
}
