CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`deletion_batch_id` text,
	`owner_type` text NOT NULL,
	`owner_id` text NOT NULL,
	`file_name` text NOT NULL,
	`mime_type` text NOT NULL,
	`bytes` integer NOT NULL,
	`pages` integer,
	`added_at` text NOT NULL,
	`local_path` text,
	`thumbnail_path` text,
	`recognized_text` text,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `attachments_owner` ON `attachments` (`owner_id`);--> statement-breakpoint
CREATE INDEX `attachments_deletion_batch` ON `attachments` (`deletion_batch_id`) WHERE "attachments"."deletion_batch_id" is not null;--> statement-breakpoint
CREATE TABLE `cases` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`deletion_batch_id` text,
	`request_id` text NOT NULL,
	`denial_id` text,
	`type` text NOT NULL,
	`level` text,
	`outcome` text NOT NULL,
	`filed_on` text,
	`due_on` text,
	`decided_on` text,
	`delivery_method` text,
	`step_drug` text,
	`trial_start` text,
	`trial_end` text,
	`step_result` text,
	`notes` text,
	`search_text` text NOT NULL,
	FOREIGN KEY (`request_id`) REFERENCES `requests`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`denial_id`) REFERENCES `denials`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `cases_request` ON `cases` (`request_id`);--> statement-breakpoint
CREATE INDEX `cases_denial` ON `cases` (`denial_id`);--> statement-breakpoint
CREATE INDEX `cases_timeline` ON `cases` (`filed_on`,`created_at`);--> statement-breakpoint
CREATE INDEX `cases_decision_timeline` ON `cases` (`decided_on`,`created_at`);--> statement-breakpoint
CREATE INDEX `cases_deletion_batch` ON `cases` (`deletion_batch_id`) WHERE "cases"."deletion_batch_id" is not null;--> statement-breakpoint
CREATE TABLE `communications` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`deletion_batch_id` text,
	`treatment_id` text NOT NULL,
	`request_id` text,
	`occurred_at` text NOT NULL,
	`channel` text NOT NULL,
	`follow_up_on` text,
	`follow_up_completed_at` text,
	`party` text NOT NULL,
	`contact_name` text,
	`contact_role` text,
	`contact_phone` text,
	`summary` text NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`treatment_id`) REFERENCES `treatments`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`request_id`) REFERENCES `requests`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `communications_treatment` ON `communications` (`treatment_id`,`occurred_at`);--> statement-breakpoint
CREATE INDEX `communications_request` ON `communications` (`request_id`,`occurred_at`);--> statement-breakpoint
CREATE INDEX `communications_timeline` ON `communications` (`occurred_at`);--> statement-breakpoint
CREATE INDEX `communications_open_follow_up` ON `communications` (`follow_up_on`) WHERE "communications"."follow_up_on" IS NOT NULL AND "communications"."follow_up_completed_at" IS NULL;--> statement-breakpoint
CREATE INDEX `communications_deletion_batch` ON `communications` (`deletion_batch_id`) WHERE "communications"."deletion_batch_id" is not null;--> statement-breakpoint
CREATE TABLE `denials` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`deletion_batch_id` text,
	`request_id` text NOT NULL,
	`reason_category` text NOT NULL,
	`decided_on` text NOT NULL,
	`appeal_deadline` text,
	`is_partial` integer NOT NULL,
	`appeal_waived_at` text,
	`original_wording` text NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`request_id`) REFERENCES `requests`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `denials_request` ON `denials` (`request_id`,`decided_on`);--> statement-breakpoint
CREATE INDEX `denials_timeline` ON `denials` (`decided_on`,`created_at`);--> statement-breakpoint
CREATE INDEX `denials_deletion_batch` ON `denials` (`deletion_batch_id`) WHERE "denials"."deletion_batch_id" is not null;--> statement-breakpoint
CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`owner_id` text,
	`content` text NOT NULL,
	`file_paths` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reference_numbers` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`deletion_batch_id` text,
	`owner_type` text NOT NULL,
	`owner_id` text NOT NULL,
	`label` text NOT NULL,
	`value` text NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reference_numbers_owner` ON `reference_numbers` (`owner_id`);--> statement-breakpoint
CREATE INDEX `reference_numbers_deletion_batch` ON `reference_numbers` (`deletion_batch_id`) WHERE "reference_numbers"."deletion_batch_id" is not null;--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`owner_type` text NOT NULL,
	`owner_id` text NOT NULL,
	`deadline_kind` text NOT NULL,
	`due_on` text NOT NULL,
	`lead_days` integer NOT NULL,
	`fire_at` text NOT NULL,
	`notification_id` text,
	`active` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reminders_owner` ON `reminders` (`owner_id`);--> statement-breakpoint
CREATE TABLE `requests` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`deletion_batch_id` text,
	`treatment_id` text NOT NULL,
	`previous_request_id` text,
	`status` text NOT NULL,
	`submitted_on` text,
	`decision_due_on` text,
	`approved_from` text,
	`approved_until` text,
	`insurer` text,
	`plan_type` text,
	`member_id` text,
	`insurer_phone` text,
	`notes` text,
	`search_text` text NOT NULL,
	FOREIGN KEY (`treatment_id`) REFERENCES `treatments`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`previous_request_id`) REFERENCES `requests`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `requests_treatment` ON `requests` (`treatment_id`);--> statement-breakpoint
CREATE INDEX `requests_timeline` ON `requests` (`submitted_on`,`created_at`);--> statement-breakpoint
CREATE INDEX `requests_previous_request` ON `requests` (`previous_request_id`);--> statement-breakpoint
CREATE INDEX `requests_status` ON `requests` (`status`,`approved_until`);--> statement-breakpoint
CREATE INDEX `requests_deletion_batch` ON `requests` (`deletion_batch_id`) WHERE "requests"."deletion_batch_id" is not null;--> statement-breakpoint
CREATE TABLE `status_changes` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`request_id` text NOT NULL,
	`denial_id` text,
	`status` text NOT NULL,
	`changed_on` text NOT NULL,
	`undone_at` text,
	FOREIGN KEY (`request_id`) REFERENCES `requests`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`denial_id`) REFERENCES `denials`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `status_changes_request` ON `status_changes` (`request_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `status_changes_timeline` ON `status_changes` (`changed_on`,`created_at`);--> statement-breakpoint
CREATE INDEX `status_changes_denial` ON `status_changes` (`denial_id`);--> statement-breakpoint
CREATE TABLE `treatments` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`deletion_batch_id` text,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`patient_name` text,
	`prescriber` text,
	`notes` text,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `treatments_timeline` ON `treatments` (`created_at`);--> statement-breakpoint
CREATE INDEX `treatments_patient` ON `treatments` (`patient_name`);--> statement-breakpoint
CREATE INDEX `treatments_deletion_batch` ON `treatments` (`deletion_batch_id`) WHERE "treatments"."deletion_batch_id" is not null;