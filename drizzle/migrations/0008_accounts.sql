ALTER TABLE "professionals" ADD COLUMN "experience" text;--> statement-breakpoint
ALTER TABLE "installation" ADD COLUMN "fingerprint" text;--> statement-breakpoint
ALTER TABLE "installation" ADD COLUMN "restored_at" timestamp (3) with time zone;
