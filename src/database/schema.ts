import { isNotNull, sql } from 'drizzle-orm';
import { type AnySQLiteColumn, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { CASE_LEVELS, CASE_OUTCOMES, CASE_TYPES } from '@/domain/case';
import { CHANNELS } from '@/domain/communication';
import { DEADLINE_KINDS } from '@/domain/deadline';
import { DENIAL_REASONS } from '@/domain/denial';
import { OWNER_TYPES } from '@/domain/record';
import { REFERENCE_OWNER_TYPES } from '@/domain/reference';
import type { LeadDays } from '@/domain/reminder';
import { PLAN_TYPES } from '@/domain/request';
import { RECORDED_STATUSES, REQUEST_STATUSES } from '@/domain/requestStatus';
import { TREATMENT_KINDS } from '@/domain/treatment';

const metadataColumns = {
  id: text('id').primaryKey(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
};

const recordColumns = {
  ...metadataColumns,
  deletedAt: text('deleted_at'),
  deletionBatchId: text('deletion_batch_id'),
};

// Last in each table, so that SQLite reads the other columns without passing over it.
const searchColumn = { searchText: text('search_text').notNull() };

function createDeletionIndex(tableName: string, deletionBatchId: AnySQLiteColumn) {
  return index(`${tableName}_deletion_batch`).on(deletionBatchId).where(isNotNull(deletionBatchId));
}

export const treatments = sqliteTable(
  'treatments',
  {
    ...recordColumns,
    name: text('name').notNull(),
    kind: text('kind', { enum: TREATMENT_KINDS }).notNull(),
    patientName: text('patient_name'),
    prescriber: text('prescriber'),
    notes: text('notes'),
    ...searchColumn,
  },
  (table) => [
    index('treatments_timeline').on(table.createdAt),
    index('treatments_patient').on(table.patientName),
    createDeletionIndex('treatments', table.deletionBatchId),
  ],
);

export const requests = sqliteTable(
  'requests',
  {
    ...recordColumns,
    treatmentId: text('treatment_id')
      .notNull()
      .references(() => treatments.id),
    previousRequestId: text('previous_request_id').references((): AnySQLiteColumn => requests.id, {
      onDelete: 'set null',
    }),
    status: text('status', { enum: REQUEST_STATUSES }).notNull(),
    submittedOn: text('submitted_on'),
    decisionDueOn: text('decision_due_on'),
    approvedFrom: text('approved_from'),
    approvedUntil: text('approved_until'),
    insurer: text('insurer'),
    planType: text('plan_type', { enum: PLAN_TYPES }),
    memberId: text('member_id'),
    insurerPhone: text('insurer_phone'),
    notes: text('notes'),
    ...searchColumn,
  },
  (table) => [
    index('requests_treatment').on(table.treatmentId),
    index('requests_timeline').on(table.submittedOn, table.createdAt),
    index('requests_previous_request').on(table.previousRequestId),
    index('requests_status').on(table.status, table.approvedUntil),
    createDeletionIndex('requests', table.deletionBatchId),
  ],
);

export const denials = sqliteTable(
  'denials',
  {
    ...recordColumns,
    requestId: text('request_id')
      .notNull()
      .references(() => requests.id),
    reasonCategory: text('reason_category', { enum: DENIAL_REASONS }).notNull(),
    decidedOn: text('decided_on').notNull(),
    appealDeadline: text('appeal_deadline'),
    isPartial: integer('is_partial', { mode: 'boolean' }).notNull(),
    appealWaivedAt: text('appeal_waived_at'),
    originalWording: text('original_wording').notNull(),
    ...searchColumn,
  },
  (table) => [
    index('denials_request').on(table.requestId, table.decidedOn),
    index('denials_timeline').on(table.decidedOn, table.createdAt),
    createDeletionIndex('denials', table.deletionBatchId),
  ],
);

export const statusChanges = sqliteTable(
  'status_changes',
  {
    ...metadataColumns,
    requestId: text('request_id')
      .notNull()
      .references(() => requests.id, { onDelete: 'cascade' }),
    denialId: text('denial_id').references(() => denials.id, { onDelete: 'set null' }),
    status: text('status', { enum: RECORDED_STATUSES }).notNull(),
    changedOn: text('changed_on').notNull(),
    undoneAt: text('undone_at'),
  },
  (table) => [
    index('status_changes_request').on(table.requestId, table.createdAt),
    index('status_changes_timeline').on(table.changedOn, table.createdAt),
    index('status_changes_denial').on(table.denialId),
  ],
);

export const cases = sqliteTable(
  'cases',
  {
    ...recordColumns,
    requestId: text('request_id')
      .notNull()
      .references(() => requests.id),
    denialId: text('denial_id').references(() => denials.id, { onDelete: 'set null' }),
    type: text('type', { enum: CASE_TYPES }).notNull(),
    level: text('level', { enum: CASE_LEVELS }),
    outcome: text('outcome', { enum: CASE_OUTCOMES }).notNull(),
    filedOn: text('filed_on'),
    dueOn: text('due_on'),
    decidedOn: text('decided_on'),
    deliveryMethod: text('delivery_method'),
    stepDrug: text('step_drug'),
    trialStart: text('trial_start'),
    trialEnd: text('trial_end'),
    stepResult: text('step_result'),
    notes: text('notes'),
    ...searchColumn,
  },
  (table) => [
    index('cases_request').on(table.requestId),
    index('cases_denial').on(table.denialId),
    index('cases_timeline').on(table.filedOn, table.createdAt),
    index('cases_decision_timeline').on(table.decidedOn, table.createdAt),
    createDeletionIndex('cases', table.deletionBatchId),
  ],
);

export const communications = sqliteTable(
  'communications',
  {
    ...recordColumns,
    treatmentId: text('treatment_id')
      .notNull()
      .references(() => treatments.id),
    requestId: text('request_id').references(() => requests.id),
    occurredAt: text('occurred_at').notNull(),
    channel: text('channel', { enum: CHANNELS }).notNull(),
    followUpOn: text('follow_up_on'),
    followUpCompletedAt: text('follow_up_completed_at'),
    party: text('party').notNull(),
    contactName: text('contact_name'),
    contactRole: text('contact_role'),
    contactPhone: text('contact_phone'),
    summary: text('summary').notNull(),
    ...searchColumn,
  },
  (table) => [
    index('communications_treatment').on(table.treatmentId, table.occurredAt),
    index('communications_request').on(table.requestId, table.occurredAt),
    index('communications_timeline').on(table.occurredAt),
    index('communications_open_follow_up')
      .on(table.followUpOn)
      .where(sql`${table.followUpOn} IS NOT NULL AND ${table.followUpCompletedAt} IS NULL`),
    createDeletionIndex('communications', table.deletionBatchId),
  ],
);

export const referenceNumbers = sqliteTable(
  'reference_numbers',
  {
    ...recordColumns,
    ownerType: text('owner_type', { enum: REFERENCE_OWNER_TYPES }).notNull(),
    ownerId: text('owner_id').notNull(),
    label: text('label').notNull(),
    value: text('value').notNull(),
    ...searchColumn,
  },
  (table) => [
    index('reference_numbers_owner').on(table.ownerId),
    createDeletionIndex('reference_numbers', table.deletionBatchId),
  ],
);

export const attachments = sqliteTable(
  'attachments',
  {
    ...recordColumns,
    ownerType: text('owner_type', { enum: OWNER_TYPES }).notNull(),
    ownerId: text('owner_id').notNull(),
    fileName: text('file_name').notNull(),
    mimeType: text('mime_type').notNull(),
    bytes: integer('bytes').notNull(),
    pages: integer('pages'),
    addedAt: text('added_at').notNull(),
    localPath: text('local_path'),
    thumbnailPath: text('thumbnail_path'),
    recognizedText: text('recognized_text'),
    ...searchColumn,
  },
  (table) => [
    index('attachments_owner').on(table.ownerId),
    createDeletionIndex('attachments', table.deletionBatchId),
  ],
);

export const reminders = sqliteTable(
  'reminders',
  {
    ...metadataColumns,
    ownerType: text('owner_type', { enum: OWNER_TYPES }).notNull(),
    ownerId: text('owner_id').notNull(),
    deadlineKind: text('deadline_kind', { enum: DEADLINE_KINDS }).notNull(),
    dueOn: text('due_on').notNull(),
    leadDays: integer('lead_days').$type<LeadDays>().notNull(),
    fireAt: text('fire_at').notNull(),
    notificationId: text('notification_id'),
    active: integer('active', { mode: 'boolean' }).notNull(),
  },
  (table) => [index('reminders_owner').on(table.ownerId)],
);

export const drafts = sqliteTable('drafts', {
  key: text('key').primaryKey(),
  /** The record that the form edits or adds to. Purging that record removes the draft. */
  ownerId: text('owner_id'),
  content: text('content', { mode: 'json' }).notNull(),
  /** Relative paths of the stored files that the draft owns. */
  filePaths: text('file_paths', { mode: 'json' }).$type<string[]>().notNull(),
  updatedAt: text('updated_at').notNull(),
});
