CREATE TABLE `calendarExports` (
	`taskId` text PRIMARY KEY NOT NULL,
	`enabled` integer NOT NULL,
	`calendarEventId` text,
	`writtenEvent` text
);
--> statement-breakpoint
CREATE TABLE `mediaFiles` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`personId` text NOT NULL,
	`subject` text DEFAULT '' NOT NULL,
	`actionId` text,
	`createdAt` text DEFAULT '' NOT NULL,
	`fileName` text NOT NULL,
	`draft` text,
	`mediaKey` text,
	`uploadState` text NOT NULL,
	`attemptCount` integer DEFAULT 0 NOT NULL,
	`nextAttemptAt` text,
	`errorCode` text
);
--> statement-breakpoint
CREATE INDEX `mediaFiles_actionId` ON `mediaFiles` (`actionId`);--> statement-breakpoint
CREATE INDEX `mediaFiles_mediaKey` ON `mediaFiles` (`mediaKey`);--> statement-breakpoint
CREATE INDEX `mediaFiles_notUploaded` ON `mediaFiles` (`actionId`) WHERE "uploadState" <> 'uploaded';--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`actionId` text NOT NULL,
	`table` text NOT NULL,
	`op` text NOT NULL,
	`fields` text NOT NULL,
	`clientTime` text NOT NULL,
	`personId` text,
	`subject` text NOT NULL,
	`status` text NOT NULL,
	`errorCode` text
);
--> statement-breakpoint
CREATE INDEX `outbox_status` ON `outbox` (`status`);--> statement-breakpoint
CREATE TABLE `storedValues` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `syncState` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text,
	`lastSyncedAt` text,
	`lastServerTimeMs` integer DEFAULT 0 NOT NULL,
	`clockOffsetMs` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `churches` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `departments` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `enrollments` (
	`id` text PRIMARY KEY NOT NULL,
	`personId` text NOT NULL,
	`pipelineId` text NOT NULL,
	`stepId` text NOT NULL,
	`enteredStepAt` text NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `enrollments_personId` ON `enrollments` (`personId`);--> statement-breakpoint
CREATE INDEX `enrollments_pipelineId` ON `enrollments` (`pipelineId`,`status`,`personId`);--> statement-breakpoint
CREATE INDEX `enrollments_stepId` ON `enrollments` (`stepId`,`status`,`enteredStepAt`);--> statement-breakpoint
CREATE INDEX `enrollments_status` ON `enrollments` (`status`,`enteredStepAt`);--> statement-breakpoint
CREATE TABLE `homeGroups` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `interactions` (
	`id` text PRIMARY KEY NOT NULL,
	`personId` text NOT NULL,
	`type` text NOT NULL,
	`occurredAt` text NOT NULL,
	`durationMin` integer,
	`summary` text,
	`callOutcome` text,
	`byMemberId` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `interactions_personId` ON `interactions` (`personId`,`callOutcome`);--> statement-breakpoint
CREATE TABLE `members` (
	`id` text PRIMARY KEY NOT NULL,
	`authUid` text,
	`displayName` text NOT NULL,
	`email` text NOT NULL,
	`role` text NOT NULL,
	`active` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`personId` text NOT NULL,
	`byMemberId` text NOT NULL,
	`createdAt` text NOT NULL,
	`retractedAt` text,
	`retractedBy` text,
	`kind` text NOT NULL,
	`text` text NOT NULL,
	`prayerStatus` text
);
--> statement-breakpoint
CREATE INDEX `notes_personId` ON `notes` (`personId`);--> statement-breakpoint
CREATE INDEX `notes_prayerStatus` ON `notes` (`prayerStatus`,`createdAt`) WHERE "prayerStatus" is not null;--> statement-breakpoint
CREATE TABLE `people` (
	`id` text PRIMARY KEY NOT NULL,
	`firstName` text NOT NULL,
	`lastName` text,
	`searchName` text NOT NULL,
	`phone` text,
	`socialHandle` text,
	`socialNetwork` text,
	`email` text,
	`photoKey` text,
	`assigneeId` text,
	`categoryIds` text NOT NULL,
	`homeGroupId` text,
	`departmentId` text,
	`deviceContactId` text,
	`pinnedNote` text,
	`snoozedUntil` text,
	`imported` integer NOT NULL,
	`createdBy` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `people_searchName` ON `people` (`searchName`,`id`,`phone`);--> statement-breakpoint
CREATE INDEX `people_phone` ON `people` (`phone`);--> statement-breakpoint
CREATE TABLE `pipelines` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`order` integer NOT NULL,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stepChanges` (
	`id` text PRIMARY KEY NOT NULL,
	`personId` text NOT NULL,
	`enrollmentId` text NOT NULL,
	`fromStepId` text,
	`toStepId` text NOT NULL,
	`byMemberId` text NOT NULL,
	`at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `stepChanges_personId` ON `stepChanges` (`personId`);--> statement-breakpoint
CREATE TABLE `steps` (
	`id` text PRIMARY KEY NOT NULL,
	`pipelineId` text NOT NULL,
	`name` text NOT NULL,
	`order` integer NOT NULL,
	`actionNeeded` integer NOT NULL,
	`staleAfterDays` integer,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`personId` text,
	`title` text NOT NULL,
	`dueAt` text,
	`reminderMinutesBefore` integer,
	`assigneeId` text NOT NULL,
	`done` integer NOT NULL,
	`doneAt` text,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tasks_personId` ON `tasks` (`personId`);--> statement-breakpoint
CREATE INDEX `tasks_dueAt` ON `tasks` (`done`,`dueAt`);--> statement-breakpoint
CREATE INDEX `tasks_assigneeId` ON `tasks` (`assigneeId`,`done`,`dueAt`);--> statement-breakpoint
CREATE TABLE `voiceNotes` (
	`id` text PRIMARY KEY NOT NULL,
	`personId` text NOT NULL,
	`byMemberId` text NOT NULL,
	`createdAt` text NOT NULL,
	`retractedAt` text,
	`retractedBy` text,
	`mediaKey` text,
	`durationSec` integer NOT NULL,
	`caption` text
);
--> statement-breakpoint
CREATE INDEX `voiceNotes_personId` ON `voiceNotes` (`personId`);