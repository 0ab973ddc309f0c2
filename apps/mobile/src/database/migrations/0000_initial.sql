CREATE TABLE `check_in_months` (
	`habit_id` text NOT NULL,
	`month` text NOT NULL,
	`day_mask` integer NOT NULL,
	PRIMARY KEY(`habit_id`, `month`)
);
--> statement-breakpoint
CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `archived_records` (
	`owner_email` text NOT NULL,
	`collection` text NOT NULL,
	`id` text NOT NULL,
	`server_version` text,
	`body` text NOT NULL,
	PRIMARY KEY(`owner_email`, `collection`, `id`)
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`collection` text NOT NULL,
	`id` text NOT NULL,
	`rejection_code` text,
	PRIMARY KEY(`collection`, `id`)
);
--> statement-breakpoint
CREATE TABLE `records` (
	`collection` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`server_version` text,
	`body` text NOT NULL,
	`is_unreadable` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`collection`, `id`)
);
--> statement-breakpoint
CREATE INDEX `records_unreadable` ON `records` (`is_unreadable`) WHERE is_unreadable = 1;--> statement-breakpoint
CREATE TABLE `workout_sets` (
	`workout_id` text NOT NULL,
	`row_index` integer NOT NULL,
	`date` text NOT NULL,
	`started_at` text NOT NULL,
	`is_warm_up` integer NOT NULL,
	`hand` text NOT NULL,
	`reps_planned` integer NOT NULL,
	`reps_done` integer NOT NULL,
	`added_kg` real NOT NULL,
	`series_key` text,
	`total_load_kg` real,
	`body_weight_kg` real,
	PRIMARY KEY(`workout_id`, `row_index`)
);
--> statement-breakpoint
CREATE INDEX `workout_sets_series_date` ON `workout_sets` (`series_key`,`date`,`started_at`,`total_load_kg`,`added_kg`,`body_weight_kg`,`workout_id`) WHERE series_key is not null;--> statement-breakpoint
CREATE INDEX `workout_sets_series_load` ON `workout_sets` (`series_key`,total_load_kg desc,`date`) WHERE series_key is not null;--> statement-breakpoint
CREATE TABLE `workouts` (
	`id` text PRIMARY KEY NOT NULL,
	`plan_id` text,
	`session_id` text,
	`title` text NOT NULL,
	`started_at` text NOT NULL,
	`date` text NOT NULL,
	`duration_sec` integer NOT NULL,
	`reps_done` integer NOT NULL,
	`reps_planned` integer NOT NULL,
	`hang_time_sec` real NOT NULL,
	`effort` integer,
	`body_weight_kg` real,
	`has_warm_up` integer NOT NULL,
	`is_deload` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `workouts_date` ON `workouts` (`date`,`started_at`);--> statement-breakpoint
CREATE INDEX `workouts_plan` ON `workouts` (`plan_id`);--> statement-breakpoint
CREATE INDEX `workouts_without_body_weight` ON `workouts` (`date`) WHERE body_weight_kg is null;