DROP INDEX "shifts_listed_by_start";--> statement-breakpoint
DROP INDEX "shifts_listed_by_place";--> statement-breakpoint
ALTER TABLE "payouts" ADD COLUMN "paid_on" date;--> statement-breakpoint
UPDATE payouts SET paid_on = (paid_at AT TIME ZONE sites.time_zone)::date
  FROM allocations JOIN shifts ON shifts.id = allocations.shift_id JOIN sites ON sites.id = shifts.site_id
  WHERE allocations.id = payouts.allocation_id AND paid_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX "allocations_professional_id_status_starts_at_index" ON "allocations" USING btree ("professional_id","status","starts_at");--> statement-breakpoint
CREATE INDEX "shifts_listed" ON "shifts" USING btree ((floor(shifts.lat * 5)::int * 2000 + floor(shifts.lng * 5)::int),"starts_at","id","lat","lng","specialty","urgent","ends_at","site_date") WHERE shifts.status in ('open', 'in_progress') and shifts.taken < shifts.slots;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_dated" CHECK ((paid_at is null) = (paid_on is null));