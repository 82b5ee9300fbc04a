CREATE TABLE "award_lines" (
	"id" uuid PRIMARY KEY NOT NULL,
	"allocation_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"minutes" integer,
	"reason" text,
	"awarded_by" uuid,
	"awarded_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "award_lines_allocation_id_allocations_id_fk" FOREIGN KEY ("allocation_id") REFERENCES "allocations"("id"),
	CONSTRAINT "award_lines_awarded_by_users_id_fk" FOREIGN KEY ("awarded_by") REFERENCES "users"("id")
);
--> statement-breakpoint
CREATE TABLE "extras" (
	"id" uuid PRIMARY KEY NOT NULL,
	"allocation_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"reason" text,
	"status" text NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"escalated_at" timestamp (3) with time zone,
	CONSTRAINT "extras_positive" CHECK (amount_cents > 0),
	CONSTRAINT "extras_allocation_id_allocations_id_fk" FOREIGN KEY ("allocation_id") REFERENCES "allocations"("id"),
	CONSTRAINT "extras_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "users"("id")
);
--> statement-breakpoint
CREATE INDEX "award_lines_allocation_id_index" ON "award_lines" USING btree ("allocation_id");--> statement-breakpoint
CREATE INDEX "award_lines_reasons" ON "award_lines" USING btree ("awarded_by") WHERE reason is not null;--> statement-breakpoint
CREATE INDEX "extras_allocation_id_index" ON "extras" USING btree ("allocation_id");--> statement-breakpoint
CREATE INDEX "extras_created_by_index" ON "extras" USING btree ("created_by");--> statement-breakpoint
CREATE UNIQUE INDEX "extras_once" ON "extras" USING btree ("allocation_id","kind") WHERE kind <> 'bonus' and status <> 'declined';--> statement-breakpoint
CREATE INDEX "extras_unanswered" ON "extras" USING btree ("created_at") WHERE status = 'asked';--> statement-breakpoint
ALTER TABLE "allocations"
	ADD COLUMN "pay_date" date,
	ADD COLUMN "extra_cents" integer DEFAULT 0 NOT NULL,
	ADD COLUMN "overpaid_cents" integer DEFAULT 0 NOT NULL,
	ADD COLUMN "returned_cents" integer DEFAULT 0 NOT NULL,
	ADD COLUMN "decided_at" timestamp (3) with time zone,
	ADD COLUMN "absence_at" timestamp (3) with time zone,
	ADD COLUMN "absence_reason" text;
--> statement-breakpoint
DROP INDEX "allocations_figures";--> statement-breakpoint
CREATE INDEX "allocations_figures" ON "allocations" USING btree ("professional_id","status","starts_at","id","site_date","org_id","amount_cents","awarded_cents","awarded_minutes","minutes_worked","extra_cents","overpaid_cents","returned_cents");--> statement-breakpoint
ALTER TABLE "time_requests" ADD COLUMN "event_id" uuid;--> statement-breakpoint
CREATE UNIQUE INDEX "time_requests_once" ON "time_requests" USING btree ("allocation_id","event_id");--> statement-breakpoint
DROP INDEX "time_requests_allocation_id_index";--> statement-breakpoint
CREATE OR REPLACE FUNCTION keep_within_award() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  most int;
BEGIN
  IF TG_OP = 'UPDATE' AND NEW.allocation_id = OLD.allocation_id AND NEW.amount_cents <= OLD.amount_cents THEN
    RETURN NULL;
  END IF;
  SELECT awarded_cents + overpaid_cents + returned_cents INTO most FROM allocations
    WHERE id = NEW.allocation_id FOR NO KEY UPDATE;
  IF (SELECT sum(amount_cents) FROM payouts WHERE allocation_id = NEW.allocation_id) > most THEN
    RAISE check_violation USING MESSAGE = 'payouts exceed the award', CONSTRAINT = 'payouts_within_award';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- Each award so far becomes one line of hours, by whoever last awarded them.
INSERT INTO award_lines (id, allocation_id, kind, amount_cents, minutes, reason, awarded_by, awarded_at)
SELECT a.id, a.id, 'hours', a.awarded_cents, a.awarded_minutes, h.note, h.actor_id, coalesce(h.at, a.approved_at, a.ends_at)
FROM allocations a
LEFT JOIN LATERAL (
  SELECT note, actor_id, at FROM history
  WHERE record_id = a.id AND action IN ('hours_approved', 'hours_approved_automatically', 'hours_disputed', 'hours_decided')
  ORDER BY at DESC, id DESC LIMIT 1
) h ON true
WHERE a.awarded_cents > 0;
--> statement-breakpoint
UPDATE allocations SET decided_at = h.at
FROM (SELECT record_id, max(at) AS at FROM history WHERE action IN ('hours_decided', 'nothing_awarded') GROUP BY 1) h
WHERE h.record_id = allocations.id AND status IN ('approved', 'paid', 'no_show', 'cancelled');
--> statement-breakpoint
-- A reviewer's decision ends every request. A GPS check-out that was copied into a request now stands by itself.
UPDATE time_requests r SET status = 'lapsed'
WHERE status = 'pending' AND (
  EXISTS (SELECT FROM allocations a WHERE a.id = r.allocation_id AND a.decided_at IS NOT NULL)
  OR EXISTS (
    SELECT FROM attendance_events e JOIN allocations a ON a.id = e.allocation_id
    WHERE a.id = r.allocation_id AND a.check_in_at IS NULL
      AND e.outcome = 'for_manager' AND r.kind = 'check_out' AND e.happened_at = r.at
  )
);
--> statement-breakpoint
UPDATE attendance_events SET outcome = 'counted' WHERE outcome IN ('for_review', 'for_manager');
