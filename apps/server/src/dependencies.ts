import type { Config } from './config';
import type { Database } from './database/database';
import type { Mailer } from './mail/mailer';
import type { StoreVerifiers } from './purchases/store-verifiers';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** What an entry point supplies. Every route plugin receives it as its options. */
export interface Dependencies {
  config: Config;
  database: Database;
  clock: Clock;
  mailer: Mailer;
  storeVerifiers: StoreVerifiers;
  /** Receives the log lines. Defaults to standard output. */
  logStream?: { write(line: string): void };
}
