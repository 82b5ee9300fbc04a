DROP INDEX "professionals_verified_homes";--> statement-breakpoint
DROP INDEX "professionals_by_rating";--> statement-breakpoint
DROP INDEX "users_created_at_id_index";--> statement-breakpoint
DROP INDEX "credentials_queue";--> statement-breakpoint
DROP INDEX "credentials_expiry";--> statement-breakpoint
ALTER TABLE "urgent_alert_days" DROP CONSTRAINT "urgent_alert_days_user_id_day_pk";--> statement-breakpoint
ALTER TABLE "urgent_alert_days" ADD CONSTRAINT "urgent_alert_days_day_user_id_pk" PRIMARY KEY("day","user_id");--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "plain_name" text GENERATED ALWAYS AS (lower(translate(name, 'áàâãäéèêëíìîïóòôõöúùûüçñÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇÑ', 'aaaaaeeeeiiiiooooouuuucnaaaaaeeeeiiiiooooouuuucn'))) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "plain_name" text GENERATED ALWAYS AS (lower(translate(legal_name, 'áàâãäéèêëíìîïóòôõöúùûüçñÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇÑ', 'aaaaaeeeeiiiiooooouuuucnaaaaaeeeeiiiiooooouuuucn'))) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "professionals_verified" ON "professionals" USING btree ((floor(professionals.home_lat * 5)::int * 2000 + floor(professionals.home_lng * 5)::int),((rating_sum * 200 + rating_count) / greatest(rating_count * 2, 1)),"user_id","home_lat","home_lng","findable","specialties","rating_sum","rating_count") WHERE verification = 'verified';--> statement-breakpoint
CREATE INDEX "users_directory" ON "users" USING btree ("created_at","id","plain_name") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "organisations_created_at_id_index" ON "organisations" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "credentials_queue" ON "credentials" USING btree ("submitted_at","id","council_type","council_uf","user_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "credentials_expiry" ON "credentials" USING btree ("valid_until","reminded_days") WHERE status = 'approved';--> statement-breakpoint
-- Nulls never conflict, so these refuse the same rows as before. The narrower conditions stop the planner from using
-- their indexes to find a user's approved credentials, which reads the whole index for each user.
ALTER TABLE credentials DROP CONSTRAINT credentials_one_cpf, ADD CONSTRAINT credentials_one_cpf
  EXCLUDE USING gist (approved_cpf WITH =, user_id WITH <>) WHERE (status = 'approved' AND approved_cpf IS NOT NULL);
--> statement-breakpoint
ALTER TABLE credentials DROP CONSTRAINT credentials_one_registration, ADD CONSTRAINT credentials_one_registration
  EXCLUDE USING gist (registration WITH =, user_id WITH <>) WHERE (status = 'approved' AND registration IS NOT NULL);
