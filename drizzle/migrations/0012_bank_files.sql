ALTER TABLE "bank_files" ADD COLUMN "downloaded_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "bank_files" ADD COLUMN "downloaded_by" uuid;--> statement-breakpoint
ALTER TABLE "bank_files" ADD COLUMN "cancelled_at_bank" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "bank_files" ADD CONSTRAINT "bank_files_downloaded_by_users_id_fk" FOREIGN KEY ("downloaded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
-- Downloads were not recorded, so any existing file may be at the bank, with the date on which it was made.
UPDATE "bank_files" SET "downloaded_at" = "created_at";
