DROP INDEX "allocations_org_id_starts_at_id_index";--> statement-breakpoint
DROP INDEX "payouts_professional_id_created_at_id_index";--> statement-breakpoint
DROP INDEX "payouts_org_id_created_at_id_index";--> statement-breakpoint
ALTER TABLE "allocations" ADD COLUMN "site_id" uuid;--> statement-breakpoint
ALTER TABLE "allocations" ADD COLUMN "specialty" text;--> statement-breakpoint
ALTER TABLE "allocations" ADD COLUMN "pay_cents" integer;--> statement-breakpoint
ALTER TABLE "payouts" ADD COLUMN "site_date" date;--> statement-breakpoint
-- A released allocation that has been awarded nothing takes the terms from before its shift's next edit.
UPDATE allocations SET (site_id, specialty, pay_cents) = (
  SELECT coalesce((agreed->>'siteId')::uuid, shifts.site_id), coalesce(agreed->>'specialty', shifts.specialty),
    coalesce((agreed->>'payCents')::int, shifts.pay_cents)
  FROM shifts LEFT JOIN LATERAL (
    SELECT facts->'from' AS agreed FROM history
    WHERE record_id = shifts.id AND action = 'edited' AND at >= allocations.cancelled_at AND allocations.awarded_cents = 0
    ORDER BY at, history.id LIMIT 1
  ) AS next_edit ON true
  WHERE shifts.id = allocations.shift_id
);--> statement-breakpoint
UPDATE payouts SET site_date = allocations.site_date FROM allocations WHERE allocations.id = payouts.allocation_id;--> statement-breakpoint
ALTER TABLE "allocations" ALTER COLUMN "site_id" SET NOT NULL, ALTER COLUMN "specialty" SET NOT NULL, ALTER COLUMN "pay_cents" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "payouts" ALTER COLUMN "site_date" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "allocations_of_organisation" ON "allocations" USING btree ("org_id","starts_at","id","site_id","specialty");--> statement-breakpoint
CREATE INDEX "payouts_of_professional" ON "payouts" USING btree ("professional_id","created_at","id","site_date");--> statement-breakpoint
CREATE INDEX "payouts_of_organisation" ON "payouts" USING btree ("org_id","created_at","id","site_date");