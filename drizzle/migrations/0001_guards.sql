-- What the database refuses whatever races, in SQL that Drizzle's schema cannot express.
CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE allocations ADD CONSTRAINT allocations_no_overlap
  EXCLUDE USING gist (professional_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
  WHERE (cancelled_at IS NULL);
--> statement-breakpoint
CREATE FUNCTION take_slots() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  change int := (NEW.cancelled_at IS NULL)::int - (TG_OP = 'UPDATE' AND OLD.cancelled_at IS NULL)::int;
BEGIN
  IF change <> 0 THEN
    UPDATE shifts SET taken = taken + change WHERE id = NEW.shift_id;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER allocations_take_slots AFTER INSERT OR UPDATE OF cancelled_at ON allocations
  FOR EACH ROW EXECUTE FUNCTION take_slots();
--> statement-breakpoint
CREATE FUNCTION keep_within_award() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  awarded int;
BEGIN
  SELECT awarded_cents INTO awarded FROM allocations WHERE id = NEW.allocation_id FOR NO KEY UPDATE;
  IF (SELECT sum(amount_cents) FROM payouts WHERE allocation_id = NEW.allocation_id) > awarded THEN
    RAISE check_violation USING MESSAGE = 'payouts exceed the award', CONSTRAINT = 'payouts_within_award';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER payouts_within_award AFTER INSERT OR UPDATE OF amount_cents, allocation_id ON payouts
  FOR EACH ROW EXECUTE FUNCTION keep_within_award();
--> statement-breakpoint
ALTER TABLE credentials ADD CONSTRAINT credentials_one_cpf
  EXCLUDE USING gist (approved_cpf WITH =, user_id WITH <>) WHERE (status = 'approved');
--> statement-breakpoint
ALTER TABLE credentials ADD CONSTRAINT credentials_one_registration
  EXCLUDE USING gist (registration WITH =, user_id WITH <>) WHERE (status = 'approved');
