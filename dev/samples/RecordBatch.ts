import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Session } from '@/database/database';
import { RECORD_TABLES } from '@/database/hierarchy';
import { statusChanges } from '@/database/schema';
import { createSearchText } from '@/database/searchText';
import { addCalendarDays, type CalendarDate, type Instant, toInstant } from '@/domain/calendarDate';
import { RECORD_TYPES, type RecordMetadata, type RecordType } from '@/domain/record';
import type { RecordedStatus } from '@/domain/requestStatus';

type Fields<Type extends RecordType> = Omit<
  (typeof RECORD_TABLES)[Type]['$inferInsert'],
  keyof RecordMetadata | 'searchText'
> & { id?: string };

const INSERT_ROW_COUNT = 100;

/**
 * Collects invented records and inserts them in bulk, without the caps and validation of the
 * repositories. Every `day` parameter is an offset from today: -1 is yesterday.
 */
export class RecordBatch {
  private readonly rowsByTable = new Map<SQLiteTable, RecordMetadata[]>();
  private readonly lastTimeByDay = new Map<number, number>();

  constructor(
    private readonly session: Session,
    private readonly createId: () => string = session.createId,
  ) {}

  getDate(day: number): CalendarDate {
    return addCalendarDays(this.session.today, day);
  }

  /** Returns a morning instant on `day`, later than the one that the previous call returned. */
  createInstant(day: number): Instant {
    const lastTime =
      this.lastTimeByDay.get(day) ??
      Date.parse(toInstant(this.getDate(day), '09:14', this.session.timeZone));
    const time = lastTime + 60_000;
    this.lastTimeByDay.set(day, time);
    return new Date(time).toISOString();
  }

  /** Adds a record that was entered on `day`. Returns its id. */
  add<Type extends RecordType>(recordType: Type, day: number, fields: Fields<Type>): string {
    const searchText = createSearchText(recordType, fields);
    return this.addRow(RECORD_TABLES[recordType], day, { ...fields, searchText });
  }

  addStatusChange(requestId: string, day: number, status: RecordedStatus, denialId?: string) {
    this.addRow(statusChanges, day, { requestId, status, changedOn: this.getDate(day), denialId });
  }

  /** Adds a request that was submitted on `day`, with that status change. */
  addRequest(day: number, fields: Fields<'request'>): string {
    const id = this.add('request', day, { submittedOn: this.getDate(day), ...fields });
    this.addStatusChange(id, day, 'submitted');
    return id;
  }

  /** Adds a denial that was decided on `day`, with the status change that it caused. */
  addDenial(day: number, fields: Omit<Fields<'denial'>, 'decidedOn' | 'isPartial'>): string {
    const id = this.add('denial', day, {
      ...fields,
      decidedOn: this.getDate(day),
      isPartial: false,
    });
    this.addStatusChange(fields.requestId, day, 'denied', id);
    return id;
  }

  addCommunication(day: number, fields: Omit<Fields<'communication'>, 'occurredAt'>): string {
    return this.add('communication', day, { ...fields, occurredAt: this.createInstant(day) });
  }

  /** Inserts each table's rows in the order of their creation, and skips ids that exist. */
  async insert(): Promise<void> {
    const tables = [...RECORD_TYPES.map((recordType) => RECORD_TABLES[recordType]), statusChanges];
    for (const table of tables as SQLiteTable[]) {
      const rows = this.rowsByTable.get(table) ?? [];
      rows.sort((first, second) => first.createdAt.localeCompare(second.createdAt));
      for (let index = 0; index < rows.length; index += INSERT_ROW_COUNT) {
        await this.session.orm
          .insert(table)
          .values(rows.slice(index, index + INSERT_ROW_COUNT))
          .onConflictDoNothing();
      }
    }
  }

  private addRow(table: SQLiteTable, day: number, fields: Record<string, unknown>): string {
    const createdAt = this.createInstant(day);
    const row = { id: this.createId(), createdAt, updatedAt: createdAt, ...fields };
    const rows = this.rowsByTable.get(table) ?? [];
    rows.push(row);
    this.rowsByTable.set(table, rows);
    return row.id;
  }
}
