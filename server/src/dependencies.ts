import type { Database } from './database/connection';
import type { Mailer } from './mail/mailer';
import type { MediaStore } from './media/MediaStore';
import type { PushRelay } from './notifications/pushRelay';
import type { Regulator } from './regulator/regulator';
import type { SupportContacts } from './support/routes';

export interface Clock {
  /** Returns epoch milliseconds. */
  now(): number;
}

/** Everything outside the process that the server uses. An absent service is one that the operator did not configure. */
export interface ServerDependencies {
  database: Database;
  /** For the connections that LISTEN, which cannot come from the pool. */
  databaseUrl: string;
  clock: Clock;
  jwtSecret: string;
  mediaStore: MediaStore;
  mailer?: Mailer;
  pushRelay?: PushRelay;
  regulator?: Regulator;
  support?: SupportContacts;
}
