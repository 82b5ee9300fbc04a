DROP INDEX "allocations_professional_id_status_starts_at_index";--> statement-breakpoint
CREATE INDEX "allocations_figures" ON "allocations" USING btree ("professional_id","status","starts_at","id","site_date","org_id","amount_cents","awarded_cents","awarded_minutes","minutes_worked");--> statement-breakpoint
CREATE INDEX "applications_waiting" ON "applications" USING btree ("shift_id") WHERE status = 'applied';--> statement-breakpoint
CREATE INDEX "payouts_received" ON "payouts" USING btree ("professional_id","paid_on","org_id","amount_cents") WHERE status = 'paid';--> statement-breakpoint
CREATE INDEX "shifts_hiring" ON "shifts" USING btree ("org_id","starts_at","id","ends_at") WHERE shifts.status in ('open', 'in_progress') and shifts.taken < shifts.slots;