CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE INDEX "users_names" ON "users" USING gin ("plain_name" gin_trgm_ops);