import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { CalendarDate, Instant } from '@/domain/calendarDate';
import type { SqliteConnection } from '@/services/databaseFile';

/** Exclusive use of the connection for one operation, with the time at which it started. */
export interface Session {
  orm: SqliteRemoteDatabase;
  connection: SqliteConnection;
  now: Instant;
  today: CalendarDate;
  timeZone: string;
  createId(): string;
  isPro(): Promise<boolean>;
}

export type Operation<Result> = (session: Session) => Promise<Result>;

/** Operations run one at a time. An operation that awaits `read` or `write` deadlocks. */
export interface Database {
  /** True when this launch created the first database of the installation. */
  isNew: boolean;
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in one transaction, which rolls back if it throws. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
  close(): Promise<void>;
}
