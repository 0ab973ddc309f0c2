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
CREATE TABLE `outbox` (
	`collection` text NOT NULL,
	`id` text NOT NULL,
	`rejection_message` text,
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
	PRIMARY KEY(`collection`, `id`)
);
--> statement-breakpoint
CREATE TABLE `workout_sets` (
	`workout_id` text NOT NULL,
	`row_index` integer NOT NULL,
	`date` text NOT NULL,
	`is_warm_up` integer NOT NULL,
	`movement` text NOT NULL,
	`hand` text NOT NULL,
	`grip_position` text,
	`depth_mm` real,
	`hang_sec` integer NOT NULL,
	`reps_planned` integer NOT NULL,
	`reps_done` integer NOT NULL,
	`added_kg` real NOT NULL,
	`total_load_kg` real,
	PRIMARY KEY(`workout_id`, `row_index`)
);
--> statement-breakpoint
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
	`has_warm_up` integer NOT NULL,
	`is_deload` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `workouts_date` ON `workouts` (`date`,`started_at`);--> statement-breakpoint
CREATE INDEX `workouts_plan` ON `workouts` (`plan_id`);