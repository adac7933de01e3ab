CREATE TABLE `call_counts` (
	`status` text NOT NULL,
	`completed` integer NOT NULL,
	`call_count` integer NOT NULL,
	PRIMARY KEY(`status`, `completed`)
);
--> statement-breakpoint
CREATE TABLE `calls` (
	`id` text PRIMARY KEY NOT NULL,
	`phone_number_e164` text,
	`raw_number` text NOT NULL,
	`contact_name` text,
	`direction` text NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer NOT NULL,
	`duration_sec` integer NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`local_date` text NOT NULL,
	`duration_accuracy` text NOT NULL,
	`billed_duration_sec` integer,
	`status` text NOT NULL,
	`suppress_reason` text,
	`completed` integer NOT NULL,
	`completed_rounding_minutes` integer,
	`completed_rate_minor` integer,
	`completed_currency` text,
	`source` text NOT NULL,
	`note` text NOT NULL,
	`is_prompt_pending` integer NOT NULL,
	`is_user_modified` integer NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`search_key` text NOT NULL,
	CONSTRAINT "direction_value" CHECK(direction IN ('incoming', 'outgoing', 'unknown')),
	CONSTRAINT "duration_accuracy_value" CHECK(duration_accuracy IN ('exact', 'includes_ringing', 'uncertain')),
	CONSTRAINT "status_value" CHECK(status IN ('pending', 'billable', 'not_billable', 'suppressed')),
	CONSTRAINT "suppress_reason_value" CHECK(suppress_reason IN ('outside_hours', 'excluded_contact')),
	CONSTRAINT "source_value" CHECK(source IN ('auto', 'manual')),
	CONSTRAINT "completed_rounding_minutes_value" CHECK(completed_rounding_minutes IN (0, 1, 6, 15)),
	CONSTRAINT "time_order" CHECK(ended_at >= started_at AND duration_sec >= 0),
	CONSTRAINT "local_date_format" CHECK(local_date IS date(local_date)),
	CONSTRAINT "billed_duration_range" CHECK(billed_duration_sec >= 0),
	CONSTRAINT "note_length" CHECK(length(note) <= 500),
	CONSTRAINT "suppressed_has_reason" CHECK((status = 'suppressed') = (suppress_reason IS NOT NULL)),
	CONSTRAINT "completed_is_decided" CHECK(NOT completed OR status IN ('billable', 'not_billable')),
	CONSTRAINT "completed_has_terms" CHECK(completed = (completed_rounding_minutes IS NOT NULL)),
	CONSTRAINT "rate_needs_completion" CHECK(completed OR completed_rate_minor IS NULL),
	CONSTRAINT "rate_range" CHECK(completed_rate_minor >= 0),
	CONSTRAINT "rate_has_currency" CHECK((completed_rate_minor IS NULL) = (completed_currency IS NULL)),
	CONSTRAINT "prompt_is_pending" CHECK(NOT is_prompt_pending OR status = 'pending')
);
--> statement-breakpoint
CREATE INDEX `calls_by_date` ON `calls` (`local_date`,`started_at`,`id`);--> statement-breakpoint
CREATE INDEX `calls_by_status` ON `calls` (`status`,`local_date`,`started_at`,`id`);--> statement-breakpoint
CREATE INDEX `calls_by_completion` ON `calls` (`status`,`completed`,`local_date`,`started_at`,`id`);--> statement-breakpoint
CREATE INDEX `calls_by_number` ON `calls` (`phone_number_e164`,`started_at`);--> statement-breakpoint
CREATE INDEX `calls_by_prompt` ON `calls` (`is_prompt_pending`,`started_at`);--> statement-breakpoint
CREATE INDEX `calls_by_source` ON `calls` (`source`,`ended_at`);--> statement-breakpoint
CREATE TABLE `excluded_contacts` (
	`id` text PRIMARY KEY NOT NULL,
	`phone_number_e164` text NOT NULL,
	`label` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `excluded_contacts_phone_number_e164_unique` ON `excluded_contacts` (`phone_number_e164`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`reminder_enabled` integer DEFAULT true NOT NULL,
	`reminder_time` text DEFAULT '17:30' NOT NULL,
	`rounding_minutes` integer DEFAULT 0 NOT NULL,
	`setup_done` integer DEFAULT false NOT NULL,
	`appearance` text DEFAULT 'system' NOT NULL,
	`lock_enabled` integer DEFAULT false NOT NULL,
	`last_backup_at` integer,
	`last_export_options` text,
	CONSTRAINT "single_row" CHECK(id = 1),
	CONSTRAINT "reminder_time_format" CHECK(reminder_time GLOB '[0-2][0-9]:[0-5][0-9]'),
	CONSTRAINT "rounding_minutes_value" CHECK(rounding_minutes IN (0, 1, 6, 15)),
	CONSTRAINT "appearance_value" CHECK(appearance IN ('system', 'light', 'dark'))
);
--> statement-breakpoint
CREATE TABLE `work_hours` (
	`weekday` integer PRIMARY KEY NOT NULL,
	`enabled` integer NOT NULL,
	`start_time` text DEFAULT '09:00' NOT NULL,
	`end_time` text DEFAULT '17:00' NOT NULL,
	CONSTRAINT "weekday_value" CHECK(weekday IN (0, 1, 2, 3, 4, 5, 6)),
	CONSTRAINT "start_time_format" CHECK(start_time GLOB '[0-2][0-9]:[0-5][0-9]'),
	CONSTRAINT "end_time_format" CHECK(end_time GLOB '[0-2][0-9]:[0-5][0-9]'),
	CONSTRAINT "time_order" CHECK(NOT enabled OR end_time > start_time)
);
--> statement-breakpoint
CREATE TABLE `call_tags` (
	`call_id` text NOT NULL,
	`tag_id` text NOT NULL,
	`tag_kind` text NOT NULL,
	PRIMARY KEY(`call_id`, `tag_id`),
	FOREIGN KEY (`call_id`) REFERENCES `calls`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`tag_id`,`tag_kind`) REFERENCES `tags`(`id`,`kind`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `call_tags_by_tag` ON `call_tags` (`tag_id`,`tag_kind`);--> statement-breakpoint
CREATE UNIQUE INDEX `call_tags_one_client` ON `call_tags` (`call_id`) WHERE tag_kind = 'client';--> statement-breakpoint
CREATE TABLE `client_numbers` (
	`phone_number_e164` text PRIMARY KEY NOT NULL,
	`tag_id` text NOT NULL,
	FOREIGN KEY (`tag_id`) REFERENCES `tags`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `client_numbers_by_tag` ON `client_numbers` (`tag_id`);--> statement-breakpoint
CREATE TABLE `tag_call_counts` (
	`tag_id` text PRIMARY KEY NOT NULL,
	`call_count` integer NOT NULL,
	FOREIGN KEY (`tag_id`) REFERENCES `tags`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `tags` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`colour` text NOT NULL,
	`hourly_rate_minor` integer,
	`currency` text,
	`rounding_minutes` integer,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`name_key` text NOT NULL,
	CONSTRAINT "kind_value" CHECK(kind IN ('client', 'project', 'service')),
	CONSTRAINT "rounding_minutes_value" CHECK(rounding_minutes IN (0, 1, 6, 15)),
	CONSTRAINT "name_length" CHECK(length(name) BETWEEN 1 AND 40),
	CONSTRAINT "rate_range" CHECK(hourly_rate_minor >= 0),
	CONSTRAINT "rate_has_currency" CHECK((hourly_rate_minor IS NULL) = (currency IS NULL)),
	CONSTRAINT "terms_need_client" CHECK(kind = 'client' OR (hourly_rate_minor IS NULL AND rounding_minutes IS NULL))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tags_by_name` ON `tags` (`name_key`);--> statement-breakpoint
CREATE UNIQUE INDEX `tags_by_id_and_kind` ON `tags` (`id`,`kind`);--> statement-breakpoint
CREATE TABLE `call_imports` (
	`source_key` text PRIMARY KEY NOT NULL,
	`call_id` text,
	`first_event_at` integer,
	`earliest_entry_at` integer,
	`latest_entry_at` integer,
	FOREIGN KEY (`call_id`) REFERENCES `calls`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "entry_window_is_complete" CHECK((first_event_at IS NULL) + (earliest_entry_at IS NULL) + (latest_entry_at IS NULL) IN (0, 3))
);
--> statement-breakpoint
CREATE INDEX `call_imports_by_call` ON `call_imports` (`call_id`);--> statement-breakpoint
CREATE INDEX `call_imports_by_first_event` ON `call_imports` (`first_event_at`);--> statement-breakpoint
CREATE TABLE `tracking_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`tracking_started_at` integer,
	`journal_cursor` integer DEFAULT 0 NOT NULL,
	`last_idle_at` integer,
	`call_log_read_at` integer,
	CONSTRAINT "single_row" CHECK(id = 1)
);
--> statement-breakpoint
-- The statements below are not generated: drizzle-kit knows neither initial rows nor triggers.
-- A migration that rebuilds `calls` or `call_tags` must create that table's triggers again.
INSERT INTO `settings` (`id`) VALUES (1);
--> statement-breakpoint
INSERT INTO `tracking_state` (`id`) VALUES (1);
--> statement-breakpoint
INSERT INTO `work_hours` (`weekday`, `enabled`) VALUES (0, 0), (1, 1), (2, 1), (3, 1), (4, 1), (5, 1), (6, 0);
--> statement-breakpoint
CREATE TRIGGER `count_inserted_call` AFTER INSERT ON `calls` BEGIN
	INSERT INTO call_counts VALUES (new.status, new.completed, 1)
		ON CONFLICT (status, completed) DO UPDATE SET call_count = call_count + 1;
END;
--> statement-breakpoint
CREATE TRIGGER `count_updated_call` AFTER UPDATE OF `status`, `completed` ON `calls` BEGIN
	UPDATE call_counts SET call_count = call_count - 1 WHERE status = old.status AND completed = old.completed;
	INSERT INTO call_counts VALUES (new.status, new.completed, 1)
		ON CONFLICT (status, completed) DO UPDATE SET call_count = call_count + 1;
END;
--> statement-breakpoint
CREATE TRIGGER `count_deleted_call` AFTER DELETE ON `calls` BEGIN
	UPDATE call_counts SET call_count = call_count - 1 WHERE status = old.status AND completed = old.completed;
END;
--> statement-breakpoint
CREATE TRIGGER `count_inserted_call_tag` AFTER INSERT ON `call_tags` BEGIN
	INSERT INTO tag_call_counts VALUES (new.tag_id, 1)
		ON CONFLICT (tag_id) DO UPDATE SET call_count = call_count + 1;
END;
--> statement-breakpoint
CREATE TRIGGER `count_deleted_call_tag` AFTER DELETE ON `call_tags` BEGIN
	UPDATE tag_call_counts SET call_count = call_count - 1 WHERE tag_id = old.tag_id;
END;
