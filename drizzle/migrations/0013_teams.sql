CREATE TABLE "team_standings" (
	"org_id" uuid NOT NULL,
	"professional_id" uuid NOT NULL,
	"standing" text NOT NULL,
	"since" timestamp (3) with time zone NOT NULL,
	"left_at" timestamp (3) with time zone,
	CONSTRAINT "team_standings_org_id_professional_id_pk" PRIMARY KEY("org_id","professional_id")
);
--> statement-breakpoint
CREATE TABLE "team_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"uses_left" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "team_links_not_overused" CHECK (uses_left >= 0)
);
--> statement-breakpoint
CREATE TABLE "busy_hours" (
	"id" uuid PRIMARY KEY NOT NULL,
	"professional_id" uuid NOT NULL,
	"repeat" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"time_zone" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mail_requests" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"language" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "round_batches" (
	"shift_id" uuid NOT NULL,
	"batch_id" uuid NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "round_batches_shift_id_batch_id_pk" PRIMARY KEY("shift_id","batch_id")
);
--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "person_id" uuid;
--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "needs_answer" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "opened_at" timestamp (3) with time zone;
--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "mail_due_at" timestamp (3) with time zone;
--> statement-breakpoint
ALTER TABLE "shift_invitations" ADD COLUMN "pre_confirmed_by" uuid;
--> statement-breakpoint
ALTER TABLE "shift_invitations" ADD COLUMN "opened_at" timestamp (3) with time zone;
--> statement-breakpoint
ALTER TABLE "shift_invitations" ADD COLUMN "declined_at" timestamp (3) with time zone;
--> statement-breakpoint
ALTER TABLE "team_standings" ADD CONSTRAINT "team_standings_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "team_standings" ADD CONSTRAINT "team_standings_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "team_links" ADD CONSTRAINT "team_links_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "busy_hours" ADD CONSTRAINT "busy_hours_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "mail_requests" ADD CONSTRAINT "mail_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "round_batches" ADD CONSTRAINT "round_batches_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "shift_invitations" ADD CONSTRAINT "shift_invitations_pre_confirmed_by_users_id_fk" FOREIGN KEY ("pre_confirmed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
-- The alerts already sent are each shift's first round.
INSERT INTO "round_batches" ("shift_id", "batch_id", "sent_at")
SELECT "record_id", "batch_id", min("sent_at") FROM "notifications"
WHERE "kind" = 'urgent_shift' AND "record_id" IN (SELECT "id" FROM "shifts") GROUP BY 1, 2;
--> statement-breakpoint
-- The inbox clears those that have been dealt with when it is next read.
UPDATE "notifications" SET "needs_answer" = true WHERE "notice" IN (
	'urgent_shift', 'invited_to_apply', 'application_received', 'check_in_asked', 'check_out_asked', 'no_show',
	'hours_disputed', 'hours_contested', 'approval_near', 'flagged_approval_near', 'allocation_uncovered', 'case_opened',
	'payout_to_pay', 'payout_reminder', 'payout_overdue', 'payout_no_funds', 'payout_key_refused'
);
--> statement-breakpoint
DROP INDEX "notifications_one_urgent_alert";
--> statement-breakpoint
DROP INDEX "notifications_unread";
--> statement-breakpoint
ALTER TABLE "notifications" DROP CONSTRAINT "notifications_user_id_users_id_fk";
--> statement-breakpoint
CREATE INDEX "notifications_outstanding" ON "notifications" USING btree ("user_id") WHERE read_at is null or needs_answer;
--> statement-breakpoint
CREATE INDEX "notifications_mail_due" ON "notifications" USING btree ("mail_due_at") WHERE mail_due_at is not null;
--> statement-breakpoint
CREATE INDEX "notifications_sent_at_index" ON "notifications" USING btree ("sent_at");
--> statement-breakpoint
CREATE INDEX "round_batches_sent_at_index" ON "round_batches" USING btree ("sent_at");
--> statement-breakpoint
CREATE INDEX "shift_invitations_shift_id_index" ON "shift_invitations" USING btree ("shift_id");
--> statement-breakpoint
CREATE INDEX "team_standings_professional_id_index" ON "team_standings" USING btree ("professional_id");
--> statement-breakpoint
CREATE UNIQUE INDEX "team_links_one_current" ON "team_links" USING btree ("org_id") WHERE revoked_at is null;
--> statement-breakpoint
CREATE INDEX "busy_hours_of_professional" ON "busy_hours" USING btree ("professional_id","starts_at","ends_at","repeat");
