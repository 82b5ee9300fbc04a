CREATE TABLE "transfers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"professional_id" uuid NOT NULL,
	"rail" text NOT NULL,
	"state" text NOT NULL,
	"payee_name" text NOT NULL,
	"payee_document" text NOT NULL,
	"pix_key_type" text NOT NULL,
	"pix_key" text NOT NULL,
	"key_replaced_at" timestamp (3) with time zone,
	"gross_cents" integer NOT NULL,
	"withholdings" jsonb NOT NULL,
	"net_cents" integer NOT NULL,
	"due_at" timestamp (3) with time zone,
	"provider_ref" text,
	"failure_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"paid_on" date,
	CONSTRAINT "transfers_leave_something" CHECK (net_cents > 0 and net_cents <= gross_cents),
	CONSTRAINT "transfers_dated" CHECK ((state = 'paid') = (paid_on is not null))
);
--> statement-breakpoint
CREATE TABLE "transfer_lines" (
	"transfer_id" uuid NOT NULL,
	"payout_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"live" boolean DEFAULT true NOT NULL,
	CONSTRAINT "transfer_lines_transfer_id_payout_id_pk" PRIMARY KEY("transfer_id","payout_id")
);
--> statement-breakpoint
CREATE TABLE "payee_companies" (
	"professional_id" uuid PRIMARY KEY NOT NULL,
	"legal_name" text NOT NULL,
	"cnpj" text NOT NULL,
	"pix_key_type" text NOT NULL,
	"pix_key" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "payouts" ADD COLUMN "pay_date" date;
--> statement-breakpoint
ALTER TABLE "payouts" ADD COLUMN "pay_day_at" timestamp (3) with time zone;
--> statement-breakpoint
ALTER TABLE "payouts" ADD COLUMN "transfer_id" uuid;
--> statement-breakpoint
ALTER TABLE "payouts" ADD COLUMN "withholdings" jsonb;
--> statement-breakpoint
ALTER TABLE "payouts" ADD COLUMN "overdue_at" timestamp (3) with time zone;
--> statement-breakpoint
ALTER TABLE "payouts" DROP CONSTRAINT "payouts_positive";
--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_positive" CHECK (amount_cents > 0 or (amount_cents = 0 and step is null));
--> statement-breakpoint
ALTER TABLE "cases" ADD COLUMN "transfer_id" uuid;
--> statement-breakpoint
ALTER TABLE "payout_attempts" RENAME TO "transfer_attempts";
--> statement-breakpoint
ALTER TABLE "transfer_attempts" RENAME CONSTRAINT "payout_attempts_pkey" TO "transfer_attempts_pkey";
--> statement-breakpoint
ALTER TABLE "transfer_attempts" RENAME CONSTRAINT "payout_attempts_started_by_users_id_fk" TO "transfer_attempts_started_by_users_id_fk";
--> statement-breakpoint
ALTER TABLE "bank_file_lines" RENAME CONSTRAINT "bank_file_lines_attempt_id_payout_attempts_id_fk" TO "bank_file_lines_attempt_id_transfer_attempts_id_fk";
--> statement-breakpoint
DROP INDEX "payout_attempts_numbers";
--> statement-breakpoint
DROP INDEX "payout_attempts_one_live";
--> statement-breakpoint
DROP INDEX "payout_attempts_one_paid";
--> statement-breakpoint
DROP INDEX "payout_attempts_end_to_end_id";
--> statement-breakpoint
DROP INDEX "payout_attempts_reversed";
--> statement-breakpoint
ALTER TABLE "transfer_attempts" ADD COLUMN "transfer_id" uuid;
--> statement-breakpoint
ALTER TABLE "transfer_attempts" ADD COLUMN "bank_reference" text;
--> statement-breakpoint
ALTER TABLE "transfer_attempts" ADD COLUMN "paid_on" date;
--> statement-breakpoint
ALTER TABLE "transfer_attempts" ADD COLUMN "heard" text[] DEFAULT '{}' NOT NULL;
--> statement-breakpoint
-- Each attempt had its own copy of the key, so each becomes a transfer of one payout, with a time-ordered id.
UPDATE transfer_attempts SET
  transfer_id = (lpad(to_hex((extract(epoch FROM started_at) * 1000)::bigint), 12, '0')
    || '7' || lpad(to_hex(number), 3, '0') || '8' || left(md5(id), 15))::uuid,
  bank_reference = CASE WHEN rail = 'bank_file' THEN provider_ref END,
  provider_ref = CASE WHEN rail <> 'bank_file' THEN provider_ref END,
  heard = CASE WHEN rejection IS NULL THEN '{}' ELSE ARRAY['rejected|' || coalesce(bank_code, '')] END;
--> statement-breakpoint
INSERT INTO transfers (id, org_id, professional_id, rail, state, payee_name, payee_document, pix_key_type, pix_key,
    key_replaced_at, gross_cents, withholdings, net_cents, due_at, provider_ref, failure_reason, created_at, paid_at, paid_on)
  SELECT a.transfer_id, p.org_id, p.professional_id, a.rail,
    CASE WHEN a.status = 'paid' THEN 'paid' WHEN a.status <> 'live' THEN 'not_paid'
      WHEN a.rail = 'automatic' THEN 'at_bank' WHEN a.rail = 'pix_code' THEN 'code_open' ELSE 'in_file' END,
    p.payee_name, a.payee_cpf, a.pix_key_type, a.pix_key,
    CASE WHEN a.status = 'live' AND professionals.pix_key NOT IN (a.pix_key, '') THEN a.started_at END,
    p.amount_cents, '[]', p.amount_cents,
    CASE WHEN a.status = 'live' AND a.rail = 'automatic' THEN coalesce(p.due_at, a.started_at) END,
    CASE WHEN a.status = 'paid' THEN p.provider_ref END,
    CASE a.status WHEN 'rejected' THEN a.rejection WHEN 'unmatched' THEN 'amount_mismatch' WHEN 'reversed' THEN 'not_received' END,
    a.started_at,
    CASE WHEN a.status = 'paid' THEN p.paid_at END,
    CASE WHEN a.status = 'paid' THEN p.paid_on END
  FROM transfer_attempts a
  JOIN payouts p ON p.id = a.payout_id
  JOIN professionals ON professionals.user_id = p.professional_id;
--> statement-breakpoint
-- A bank may still be asked about an attempt whose payout an older one has paid. That attempt's line is not live.
INSERT INTO transfer_lines (transfer_id, payout_id, amount_cents, live)
  SELECT a.transfer_id, p.id, p.amount_cents, a.status = 'paid' OR (a.status = 'live' AND p.status <> 'paid')
  FROM transfer_attempts a JOIN payouts p ON p.id = a.payout_id;
--> statement-breakpoint
UPDATE payouts SET transfer_id = l.transfer_id, due_at = NULL FROM transfer_lines l WHERE l.payout_id = payouts.id AND l.live;
--> statement-breakpoint
UPDATE payouts SET overdue_at = waiting_since + interval '336 hours' WHERE waiting_since IS NOT NULL;
--> statement-breakpoint
CREATE INDEX "transfer_lines_payout_id_index" ON "transfer_lines" USING btree ("payout_id");
--> statement-breakpoint
CREATE UNIQUE INDEX "transfer_attempts_numbers" ON "transfer_attempts" USING btree ("transfer_id","number");
--> statement-breakpoint
UPDATE cases SET transfer_id = (
    SELECT a.transfer_id FROM transfer_lines l JOIN transfer_attempts a ON a.transfer_id = l.transfer_id
    WHERE l.payout_id = cases.payout_id
    ORDER BY CASE cases.kind WHEN 'payout_mismatch' THEN a.status = 'unmatched'
        WHEN 'payout_not_received' THEN a.status IN ('paid', 'reversed') ELSE true END DESC,
      a.started_at <= cases.opened_at DESC, a.number DESC
    LIMIT 1)
  WHERE payout_id IS NOT NULL;
--> statement-breakpoint
ALTER TABLE "transfer_attempts" ALTER COLUMN "transfer_id" SET NOT NULL;
--> statement-breakpoint
ALTER TABLE "transfer_attempts" DROP COLUMN "payout_id";
--> statement-breakpoint
ALTER TABLE "transfer_attempts" DROP COLUMN "pix_key_type";
--> statement-breakpoint
ALTER TABLE "transfer_attempts" DROP COLUMN "pix_key";
--> statement-breakpoint
ALTER TABLE "transfer_attempts" DROP COLUMN "payee_cpf";
--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_professional_id_professionals_user_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."professionals"("user_id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "transfer_lines" ADD CONSTRAINT "transfer_lines_transfer_id_transfers_id_fk" FOREIGN KEY ("transfer_id") REFERENCES "public"."transfers"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "transfer_lines" ADD CONSTRAINT "transfer_lines_payout_id_payouts_id_fk" FOREIGN KEY ("payout_id") REFERENCES "public"."payouts"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "transfer_attempts" ADD CONSTRAINT "transfer_attempts_transfer_id_transfers_id_fk" FOREIGN KEY ("transfer_id") REFERENCES "public"."transfers"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "payee_companies" ADD CONSTRAINT "payee_companies_professional_id_professionals_user_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."professionals"("user_id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "cases_transfer_id_transfers_id_fk" FOREIGN KEY ("transfer_id") REFERENCES "public"."transfers"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
DROP INDEX "cases_one_open";
--> statement-breakpoint
CREATE UNIQUE INDEX "cases_one_open" ON "cases" USING btree ("kind",coalesce(transfer_id, payout_id, allocation_id)) WHERE closed_at is null;
--> statement-breakpoint
CREATE INDEX "cases_of_transfer" ON "cases" USING btree ("transfer_id") WHERE transfer_id is not null;
--> statement-breakpoint
CREATE INDEX "payouts_awaited" ON "payouts" USING btree ("professional_id","org_id") WHERE status <> 'paid';
--> statement-breakpoint
CREATE INDEX "payouts_overdue" ON "payouts" USING btree ("org_id","overdue_at") WHERE overdue_at is not null;
--> statement-breakpoint
CREATE INDEX "transfers_due" ON "transfers" USING btree ("due_at") WHERE due_at is not null;
--> statement-breakpoint
CREATE INDEX "transfers_paid" ON "transfers" USING btree ("org_id","paid_on") WHERE state = 'paid';
--> statement-breakpoint
CREATE INDEX "transfers_received" ON "transfers" USING btree ("professional_id","paid_on") WHERE state = 'paid';
--> statement-breakpoint
CREATE INDEX "transfers_voided" ON "transfers" USING btree ("org_id") WHERE failure_reason = 'not_received';
--> statement-breakpoint
CREATE INDEX "transfers_under_way" ON "transfers" USING btree ("org_id","created_at","id") WHERE state not in ('paid', 'not_paid');
--> statement-breakpoint
CREATE INDEX "transfers_of_organisation" ON "transfers" USING btree ("org_id","created_at","id");
--> statement-breakpoint
CREATE INDEX "transfers_of_professional" ON "transfers" USING btree ("professional_id","created_at","id");
--> statement-breakpoint
CREATE UNIQUE INDEX "transfer_lines_one_live" ON "transfer_lines" USING btree ("payout_id") WHERE live;
--> statement-breakpoint
CREATE UNIQUE INDEX "transfer_attempts_one_live" ON "transfer_attempts" USING btree ("transfer_id") WHERE status = 'live';
--> statement-breakpoint
CREATE UNIQUE INDEX "transfer_attempts_one_paid" ON "transfer_attempts" USING btree ("transfer_id") WHERE status = 'paid';
--> statement-breakpoint
CREATE UNIQUE INDEX "transfer_attempts_end_to_end_id" ON "transfer_attempts" USING btree (upper(provider_ref)) WHERE rail = 'pix_code';
--> statement-breakpoint
CREATE INDEX "transfer_attempts_references" ON "transfer_attempts" USING btree (upper(provider_ref));
