ALTER TABLE "professionals" ADD COLUMN "experience" text;--> statement-breakpoint
ALTER TABLE "installation" ADD COLUMN "fingerprint" text;--> statement-breakpoint
ALTER TABLE "installation" ADD COLUMN "restored_at" timestamp (3) with time zone;
--> statement-breakpoint
CREATE TABLE "deleted_account_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "deleted_account_tokens_expires_at_index" ON "deleted_account_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE TABLE "unfinished_deletions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"deleted_at" timestamp (3) with time zone NOT NULL,
	"kept_on" uuid[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "unfinished_deletions" ADD CONSTRAINT "unfinished_deletions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
