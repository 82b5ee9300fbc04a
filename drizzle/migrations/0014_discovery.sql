ALTER TABLE "applications" ADD COLUMN "org_id" uuid;--> statement-breakpoint
UPDATE "applications" SET "org_id" = "shifts"."org_id" FROM "shifts" WHERE "shifts"."id" = "applications"."shift_id";--> statement-breakpoint
ALTER TABLE "applications" ALTER COLUMN "org_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "applications_org_id_professional_id_index" ON "applications" USING btree ("org_id","professional_id");--> statement-breakpoint
ALTER TABLE "applications" ADD COLUMN "told_filled" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "night" boolean DEFAULT false NOT NULL;--> statement-breakpoint
-- A home is shown at the middle of a fixed square, a hundredth of a degree (about 1 km) wide.
CREATE FUNCTION public_degrees(kind text, degrees float8) RETURNS float8 LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN CASE WHEN kind = 'facility' THEN degrees ELSE (floor(degrees * 100) + 0.5) / 100 END;
--> statement-breakpoint
CREATE FUNCTION place_shift() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT public_degrees(kind, lat), public_degrees(kind, lng),
    extract(hour FROM NEW.starts_at AT TIME ZONE time_zone) NOT BETWEEN 5 AND 17
  INTO NEW.lat, NEW.lng, NEW.night FROM sites WHERE id = NEW.site_id;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER shifts_placed BEFORE INSERT OR UPDATE OF site_id, lat, lng, starts_at ON shifts
  FOR EACH ROW EXECUTE FUNCTION place_shift();
--> statement-breakpoint
CREATE FUNCTION place_shifts_again() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE shifts SET site_id = site_id WHERE site_id = NEW.id AND status NOT IN ('completed', 'cancelled');
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER sites_place_shifts AFTER UPDATE ON sites FOR EACH ROW
  WHEN ((OLD.kind, OLD.lat, OLD.lng, OLD.time_zone) IS DISTINCT FROM (NEW.kind, NEW.lat, NEW.lng, NEW.time_zone))
  EXECUTE FUNCTION place_shifts_again();
--> statement-breakpoint
UPDATE "shifts" SET "site_id" = "site_id" WHERE "status" NOT IN ('completed', 'cancelled');
--> statement-breakpoint
-- The `listed` signal of server/services/signals.ts. PostgreSQL sends equal messages of one transaction only once.
CREATE FUNCTION signal_listing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('plantonista', json_build_object('type', 'listed', 'lat', lat, 'lng', lng, 'specialty', specialty)::text)
  FROM (VALUES (OLD.lat, OLD.lng, OLD.specialty), (NEW.lat, NEW.lng, NEW.specialty)) AS listed (lat, lng, specialty);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER shifts_signal_listing AFTER UPDATE ON shifts FOR EACH ROW
  WHEN (CASE WHEN OLD.status IN ('open', 'in_progress') AND OLD.taken < OLD.slots THEN OLD.version END
    IS DISTINCT FROM CASE WHEN NEW.status IN ('open', 'in_progress') AND NEW.taken < NEW.slots THEN NEW.version END)
  EXECUTE FUNCTION signal_listing();
--> statement-breakpoint
DROP INDEX "shifts_listed";--> statement-breakpoint
CREATE INDEX "shifts_listed" ON "shifts" USING btree ((floor(shifts.lat * 5)::int * 2000 + floor(shifts.lng * 5)::int),"starts_at","id","site_date","night","pay_cents","lat","lng","specialty","urgent","ends_at","org_id") WHERE shifts.status in ('open', 'in_progress') and shifts.taken < shifts.slots;--> statement-breakpoint
CREATE INDEX "shifts_listed_by_pay" ON "shifts" USING btree ((floor(shifts.lat * 5)::int * 2000 + floor(shifts.lng * 5)::int),(-shifts.pay_cents),"starts_at","id","site_date","night","pay_cents","lat","lng","specialty","urgent","ends_at","org_id") WHERE shifts.status in ('open', 'in_progress') and shifts.taken < shifts.slots;--> statement-breakpoint
CREATE INDEX "shifts_listed_by_site" ON "shifts" USING btree ("site_id","starts_at","id","site_date","night","pay_cents","lat","lng","specialty","urgent","ends_at","org_id") WHERE shifts.status in ('open', 'in_progress') and shifts.taken < shifts.slots;
--> statement-breakpoint
CREATE INDEX "sites_public_point" ON "sites" USING btree (public_degrees(sites.kind, sites.lat),public_degrees(sites.kind, sites.lng),"kind","lat","lng","id");
