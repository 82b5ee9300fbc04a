CREATE TABLE "failed_attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "professionals" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"cpf" text NOT NULL,
	"specialties" text[] NOT NULL,
	"verification" text DEFAULT 'pending' NOT NULL,
	"pix_key_type" text NOT NULL,
	"pix_key" text NOT NULL,
	"payee_name" text,
	"radius_km" integer NOT NULL,
	"home_lat" double precision,
	"home_lng" double precision,
	"home_time_zone" text NOT NULL,
	"findable" boolean DEFAULT true NOT NULL,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"sign_in_id" uuid NOT NULL,
	"replaced_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"auth_subject" text NOT NULL,
	"password_hash" text NOT NULL,
	"role" text NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"push_token" text,
	"muted_kinds" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "allocations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shift_id" uuid NOT NULL,
	"application_id" uuid NOT NULL,
	"professional_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"site_date" date NOT NULL,
	"status" text DEFAULT 'confirmed' NOT NULL,
	"flags" text[] DEFAULT '{}' NOT NULL,
	"confirmed_at" timestamp (3) with time zone NOT NULL,
	"check_in_at" timestamp (3) with time zone,
	"check_in_point" jsonb,
	"check_in_distance_m" integer,
	"check_out_at" timestamp (3) with time zone,
	"check_out_point" jsonb,
	"check_out_distance_m" integer,
	"minutes_worked" integer,
	"amount_cents" integer,
	"awarded_minutes" integer,
	"awarded_cents" integer DEFAULT 0 NOT NULL,
	"auto_approve_at" timestamp (3) with time zone,
	"warned_of_deadline" timestamp (3) with time zone,
	"approved_at" timestamp (3) with time zone,
	"cancelled_at" timestamp (3) with time zone,
	"cancelled_by" uuid,
	"cancel_reason" text,
	CONSTRAINT "allocations_not_negative" CHECK (minutes_worked >= 0 and amount_cents >= 0 and awarded_cents >= 0)
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shift_id" uuid NOT NULL,
	"professional_id" uuid NOT NULL,
	"status" text DEFAULT 'applied' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attendance_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"allocation_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"event_id" uuid NOT NULL,
	"happened_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"captured_at" timestamp (3) with time zone,
	"sent_at" timestamp (3) with time zone,
	"point" jsonb,
	"accuracy_m" double precision,
	"mocked" boolean,
	"distance_m" integer,
	"flags" text[] NOT NULL,
	"outcome" text NOT NULL,
	"refusal" jsonb
);
--> statement-breakpoint
CREATE TABLE "time_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"allocation_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"reason" text,
	"asked_at" timestamp (3) with time zone NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"escalated_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "bank_details" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"account" jsonb NOT NULL,
	"next_file_number" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bank_file_lines" (
	"attempt_id" text PRIMARY KEY NOT NULL,
	"file_id" uuid NOT NULL,
	"position" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bank_files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"payer" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"answered_at" timestamp (3) with time zone,
	"voided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "cases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"allocation_id" uuid NOT NULL,
	"payout_id" uuid,
	"opened_by" uuid,
	"reason" text,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"closed_by" uuid,
	"closed_at" timestamp (3) with time zone,
	"decision" text
);
--> statement-breakpoint
CREATE TABLE "credential_documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"credential_id" uuid NOT NULL,
	"content_type" text NOT NULL,
	"pages" integer NOT NULL,
	"sha256" text NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "credentials" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"lineage_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"council_type" text NOT NULL,
	"council_name" text,
	"council_number" text,
	"council_uf" text,
	"category" text,
	"registration" text,
	"number_as_typed" text,
	"secondary" boolean DEFAULT false NOT NULL,
	"provisional" boolean DEFAULT false NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"reviewed_by" uuid,
	"reviewed_at" timestamp (3) with time zone,
	"reason" text,
	"council_check" jsonb,
	"approved_cpf" text,
	"specialties" text[] DEFAULT '{}' NOT NULL,
	"valid_until" date,
	"reminded_days" integer,
	"replaced_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "suspensions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"cpf_hash" text NOT NULL,
	"reason" text,
	"suspended_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "history" (
	"id" uuid PRIMARY KEY NOT NULL,
	"actor_id" uuid,
	"action" text NOT NULL,
	"record_type" text NOT NULL,
	"record_id" uuid NOT NULL,
	"facts" jsonb NOT NULL,
	"note" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"use" text NOT NULL,
	CONSTRAINT "installation_one_row" CHECK (only_row)
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"notice" text NOT NULL,
	"record_type" text NOT NULL,
	"record_id" uuid NOT NULL,
	"payload" jsonb NOT NULL,
	"batch_id" uuid NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "shift_invitations" (
	"professional_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "shift_invitations_professional_id_shift_id_pk" PRIMARY KEY("professional_id","shift_id")
);
--> statement-breakpoint
CREATE TABLE "urgent_alert_days" (
	"user_id" uuid NOT NULL,
	"day" date NOT NULL,
	"sent" integer NOT NULL,
	CONSTRAINT "urgent_alert_days_user_id_day_pk" PRIMARY KEY("user_id","day")
);
--> statement-breakpoint
CREATE TABLE "org_invites" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "org_members" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"legal_name" text NOT NULL,
	"cnpj" text NOT NULL,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"suspended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"point_confirmed" boolean NOT NULL,
	"geofence_m" integer DEFAULT 200 NOT NULL,
	"town" text NOT NULL,
	"uf" text NOT NULL,
	"time_zone" text NOT NULL,
	"contact_name" text,
	"contact_phone" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payout_attempts" (
	"id" text PRIMARY KEY NOT NULL,
	"payout_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"rail" text NOT NULL,
	"status" text DEFAULT 'live' NOT NULL,
	"pix_key_type" text NOT NULL,
	"pix_key" text NOT NULL,
	"payee_cpf" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"started_by" uuid,
	"ended_at" timestamp (3) with time zone,
	"provider_ref" text,
	"paid_cents" integer,
	"rejection" text,
	"bank_code" text
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"allocation_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"professional_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"payee_name" text NOT NULL,
	"payee_cpf" text NOT NULL,
	"pix_key_type" text NOT NULL,
	"pix_key" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"provider_ref" text,
	"failure_reason" text,
	"step" text,
	"rail" text,
	"due_at" timestamp (3) with time zone,
	"faults" integer DEFAULT 0 NOT NULL,
	"waiting_since" timestamp (3) with time zone,
	"waited_minutes" integer DEFAULT 0 NOT NULL,
	"remind_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	CONSTRAINT "payouts_positive" CHECK (amount_cents > 0),
	CONSTRAINT "payouts_paid_or_waiting" CHECK ((status = 'paid') = (step is null))
);
--> statement-breakpoint
CREATE TABLE "rail_choices" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"rail" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"allocation_id" uuid NOT NULL,
	"from_user_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"comment" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "answered_writes" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"status" integer,
	"sealed_body" text,
	"mentions" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "answered_writes_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"specialty" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"site_date" date NOT NULL,
	"pay_cents" integer NOT NULL,
	"slots" integer NOT NULL,
	"taken" integer DEFAULT 0 NOT NULL,
	"description" text NOT NULL,
	"requirements" text NOT NULL,
	"urgent" boolean NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"published_at" timestamp (3) with time zone,
	"alerts_due_at" timestamp (3) with time zone,
	CONSTRAINT "shifts_not_oversold" CHECK (taken <= slots),
	CONSTRAINT "shifts_end_after_start" CHECK (ends_at > starts_at)
);
--> statement-breakpoint
ALTER TABLE "professionals" ADD CONSTRAINT "professionals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_sign_in_id_sign_ins_id_fk" FOREIGN KEY ("sign_in_id") REFERENCES "public"."sign_ins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_professional_id_professionals_user_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."professionals"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_cancelled_by_users_id_fk" FOREIGN KEY ("cancelled_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_professional_id_professionals_user_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."professionals"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_events" ADD CONSTRAINT "attendance_events_allocation_id_allocations_id_fk" FOREIGN KEY ("allocation_id") REFERENCES "public"."allocations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_requests" ADD CONSTRAINT "time_requests_allocation_id_allocations_id_fk" FOREIGN KEY ("allocation_id") REFERENCES "public"."allocations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_details" ADD CONSTRAINT "bank_details_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_file_lines" ADD CONSTRAINT "bank_file_lines_attempt_id_payout_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."payout_attempts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_file_lines" ADD CONSTRAINT "bank_file_lines_file_id_bank_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."bank_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_files" ADD CONSTRAINT "bank_files_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_files" ADD CONSTRAINT "bank_files_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "cases_allocation_id_allocations_id_fk" FOREIGN KEY ("allocation_id") REFERENCES "public"."allocations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "cases_payout_id_payouts_id_fk" FOREIGN KEY ("payout_id") REFERENCES "public"."payouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "cases_opened_by_users_id_fk" FOREIGN KEY ("opened_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "cases_closed_by_users_id_fk" FOREIGN KEY ("closed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credential_documents" ADD CONSTRAINT "credential_documents_credential_id_credentials_id_fk" FOREIGN KEY ("credential_id") REFERENCES "public"."credentials"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_professionals_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."professionals"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_reviewed_by_users_id_fk" FOREIGN KEY ("reviewed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suspensions" ADD CONSTRAINT "suspensions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history" ADD CONSTRAINT "history_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_invitations" ADD CONSTRAINT "shift_invitations_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_invitations" ADD CONSTRAINT "shift_invitations_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "urgent_alert_days" ADD CONSTRAINT "urgent_alert_days_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "org_invites" ADD CONSTRAINT "org_invites_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "org_invites" ADD CONSTRAINT "org_invites_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "org_members" ADD CONSTRAINT "org_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "org_members" ADD CONSTRAINT "org_members_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_attempts" ADD CONSTRAINT "payout_attempts_payout_id_payouts_id_fk" FOREIGN KEY ("payout_id") REFERENCES "public"."payouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_attempts" ADD CONSTRAINT "payout_attempts_started_by_users_id_fk" FOREIGN KEY ("started_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_allocation_id_allocations_id_fk" FOREIGN KEY ("allocation_id") REFERENCES "public"."allocations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_professional_id_professionals_user_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."professionals"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rail_choices" ADD CONSTRAINT "rail_choices_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_allocation_id_allocations_id_fk" FOREIGN KEY ("allocation_id") REFERENCES "public"."allocations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "professionals_cpf_index" ON "professionals" USING btree ("cpf");--> statement-breakpoint
CREATE INDEX "professionals_deleted_payees" ON "professionals" USING btree ("user_id") WHERE payee_name is not null;--> statement-breakpoint
CREATE INDEX "professionals_verified_homes" ON "professionals" USING btree ("home_lat","home_lng") WHERE verification = 'verified';--> statement-breakpoint
CREATE INDEX "professionals_by_rating" ON "professionals" USING btree (((rating_sum * 200 + rating_count) / greatest(rating_count * 2, 1)),"user_id") WHERE verification = 'verified' and findable;--> statement-breakpoint
CREATE INDEX "refresh_tokens_sign_in_id_index" ON "refresh_tokens" USING btree ("sign_in_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_replaced_at_index" ON "refresh_tokens" USING btree ("replaced_at");--> statement-breakpoint
CREATE INDEX "reset_codes_user_id_index" ON "reset_codes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reset_codes_expires_at_index" ON "reset_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_ins_user_id_index" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_ins_expires_at_index" ON "sign_ins" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email" ON "users" USING btree ("auth_subject") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "users_created_at_id_index" ON "users" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "users_reviewers" ON "users" USING btree ("id") WHERE role = 'reviewer';--> statement-breakpoint
CREATE INDEX "allocations_shift_id_index" ON "allocations" USING btree ("shift_id");--> statement-breakpoint
CREATE INDEX "allocations_professional_id_starts_at_id_index" ON "allocations" USING btree ("professional_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "allocations_org_id_starts_at_id_index" ON "allocations" USING btree ("org_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "allocations_org_id_status_starts_at_index" ON "allocations" USING btree ("org_id","status","starts_at");--> statement-breakpoint
CREATE INDEX "allocations_unattended" ON "allocations" USING btree ("starts_at") WHERE status = 'confirmed';--> statement-breakpoint
CREATE INDEX "allocations_running" ON "allocations" USING btree ("ends_at") WHERE status = 'checked_in';--> statement-breakpoint
CREATE INDEX "allocations_awaiting_approval" ON "allocations" USING btree ("auto_approve_at") WHERE status = 'checked_out';--> statement-breakpoint
CREATE UNIQUE INDEX "applications_one_each" ON "applications" USING btree ("shift_id","professional_id");--> statement-breakpoint
CREATE INDEX "applications_professional_id_created_at_id_index" ON "applications" USING btree ("professional_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "attendance_events_once" ON "attendance_events" USING btree ("allocation_id","kind","event_id");--> statement-breakpoint
CREATE INDEX "time_requests_allocation_id_index" ON "time_requests" USING btree ("allocation_id");--> statement-breakpoint
CREATE UNIQUE INDEX "time_requests_one_pending" ON "time_requests" USING btree ("allocation_id","kind") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "time_requests_unanswered" ON "time_requests" USING btree ("asked_at") WHERE status = 'pending' and escalated_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "bank_file_lines_positions" ON "bank_file_lines" USING btree ("file_id","position");--> statement-breakpoint
CREATE INDEX "bank_files_org_id_created_at_id_index" ON "bank_files" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "cases_one_open" ON "cases" USING btree ("kind",coalesce(payout_id, allocation_id)) WHERE closed_at is null;--> statement-breakpoint
CREATE INDEX "cases_queue" ON "cases" USING btree ("opened_at","id") WHERE closed_at is null;--> statement-breakpoint
CREATE INDEX "cases_opened_at_id_index" ON "cases" USING btree ("opened_at","id");--> statement-breakpoint
CREATE INDEX "cases_allocation_id_index" ON "cases" USING btree ("allocation_id");--> statement-breakpoint
CREATE INDEX "credential_documents_credential_id_index" ON "credential_documents" USING btree ("credential_id");--> statement-breakpoint
CREATE INDEX "credential_documents_sha256_index" ON "credential_documents" USING btree ("sha256");--> statement-breakpoint
CREATE INDEX "credentials_user_id_index" ON "credentials" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "credentials_council_number_index" ON "credentials" USING btree ("council_number");--> statement-breakpoint
CREATE INDEX "credentials_queue" ON "credentials" USING btree ("submitted_at","id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "credentials_expiry" ON "credentials" USING btree ("valid_until") WHERE status = 'approved';--> statement-breakpoint
CREATE INDEX "suspensions_cpf_hash_index" ON "suspensions" USING btree ("cpf_hash");--> statement-breakpoint
CREATE INDEX "history_record_id_at_id_index" ON "history" USING btree ("record_id","at","id");--> statement-breakpoint
CREATE INDEX "history_removed_managers" ON "history" USING btree ((facts->>'userId')) WHERE action = 'manager_removed';--> statement-breakpoint
CREATE INDEX "history_notes" ON "history" USING btree ("actor_id") WHERE note is not null;--> statement-breakpoint
CREATE INDEX "notifications_user_id_sent_at_id_index" ON "notifications" USING btree ("user_id","sent_at","id");--> statement-breakpoint
CREATE INDEX "notifications_batch_id_index" ON "notifications" USING btree ("batch_id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE read_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_one_urgent_alert" ON "notifications" USING btree ("record_id","user_id") WHERE kind = 'urgent_shift';--> statement-breakpoint
CREATE INDEX "org_members_org_id_index" ON "org_members" USING btree ("org_id");--> statement-breakpoint
CREATE UNIQUE INDEX "organisations_cnpj" ON "organisations" USING btree ("cnpj") WHERE suspended_at is null;--> statement-breakpoint
CREATE INDEX "sites_org_id_index" ON "sites" USING btree ("org_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payout_attempts_numbers" ON "payout_attempts" USING btree ("payout_id","number");--> statement-breakpoint
CREATE UNIQUE INDEX "payout_attempts_one_live" ON "payout_attempts" USING btree ("payout_id") WHERE status = 'live';--> statement-breakpoint
CREATE UNIQUE INDEX "payout_attempts_one_paid" ON "payout_attempts" USING btree ("payout_id") WHERE status = 'paid';--> statement-breakpoint
CREATE UNIQUE INDEX "payout_attempts_end_to_end_id" ON "payout_attempts" USING btree (upper(provider_ref)) WHERE rail = 'pix_code';--> statement-breakpoint
CREATE INDEX "payout_attempts_reversed" ON "payout_attempts" USING btree ("ended_at") WHERE status = 'reversed';--> statement-breakpoint
CREATE INDEX "payouts_allocation_id_index" ON "payouts" USING btree ("allocation_id");--> statement-breakpoint
CREATE INDEX "payouts_due" ON "payouts" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "payouts_to_remind" ON "payouts" USING btree ("remind_at") WHERE remind_at is not null;--> statement-breakpoint
CREATE INDEX "payouts_unpaid" ON "payouts" USING btree ("org_id","created_at","id") WHERE status <> 'paid';--> statement-breakpoint
CREATE INDEX "payouts_paid" ON "payouts" USING btree ("org_id","paid_at") WHERE status = 'paid';--> statement-breakpoint
CREATE INDEX "payouts_professional_id_created_at_id_index" ON "payouts" USING btree ("professional_id","created_at","id");--> statement-breakpoint
CREATE INDEX "payouts_org_id_created_at_id_index" ON "payouts" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "ratings_one_a_side" ON "ratings" USING btree ("allocation_id","target_type");--> statement-breakpoint
CREATE INDEX "ratings_target_id_created_at_id_index" ON "ratings" USING btree ("target_id","created_at","id");--> statement-breakpoint
CREATE INDEX "ratings_from_user_id_index" ON "ratings" USING btree ("from_user_id");--> statement-breakpoint
CREATE INDEX "answered_writes_created_at_index" ON "answered_writes" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "answered_writes_mentions_index" ON "answered_writes" USING gin ("mentions");--> statement-breakpoint
CREATE INDEX "shifts_listed_by_start" ON "shifts" USING btree ("starts_at","id","lat","lng","specialty") WHERE shifts.status in ('open', 'in_progress') and shifts.taken < shifts.slots;--> statement-breakpoint
CREATE INDEX "shifts_listed_by_place" ON "shifts" USING btree ("lat","lng","starts_at","id","specialty") WHERE shifts.status in ('open', 'in_progress') and shifts.taken < shifts.slots;--> statement-breakpoint
CREATE INDEX "shifts_org_id_status_starts_at_id_index" ON "shifts" USING btree ("org_id","status","starts_at","id");--> statement-breakpoint
CREATE INDEX "shifts_site_id_index" ON "shifts" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "shifts_unfinished" ON "shifts" USING btree ("ends_at") WHERE status in ('open', 'filled', 'in_progress');--> statement-breakpoint
CREATE INDEX "shifts_alerts_due" ON "shifts" USING btree ("alerts_due_at") WHERE alerts_due_at is not null;