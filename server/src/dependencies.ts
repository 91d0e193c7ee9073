import type { Database } from './database/connection';

export interface Clock {
  /** Returns epoch milliseconds. */
  now(): number;
}

/** Everything outside the process that the server uses. */
export interface ServerDependencies {
  database: Database;
  clock: Clock;
  jwtSecret: string;
}
