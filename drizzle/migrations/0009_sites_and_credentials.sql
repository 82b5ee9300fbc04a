ALTER TABLE "organisations" ADD COLUMN "suspension_reason" text;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "appealed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "pay_terms" jsonb DEFAULT '{"every":"approval"}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "sites" ADD COLUMN "kind" text DEFAULT 'facility' NOT NULL;--> statement-breakpoint
ALTER TABLE "sites" ADD COLUMN "kind_unanswered" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sites" ADD COLUMN "neighbourhood" text;--> statement-breakpoint
ALTER TABLE "sites" ADD COLUMN "former_fences" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "sites" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "sites" ADD COLUMN "archived_at" timestamp (3) with time zone;--> statement-breakpoint
UPDATE "sites" SET "kind_unanswered" = true;--> statement-breakpoint
UPDATE "organisations" SET "suspension_reason" = (
  SELECT "note" FROM "history" WHERE "record_id" = "organisations"."id" AND "action" = 'suspended'
  ORDER BY "at" DESC, "id" DESC LIMIT 1
) WHERE "suspended_at" IS NOT NULL;
--> statement-breakpoint
UPDATE "sites" SET "former_fences" = moved."fences" FROM (
  SELECT ("facts"->>'siteId')::uuid AS "site_id", jsonb_agg(jsonb_build_object(
    'point', ("facts"->'from') - 'geofenceM',
    'geofenceM', "facts"->'from'->'geofenceM',
    'until', to_char("at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
  ) ORDER BY "at", "id") AS "fences"
  FROM "history" WHERE "action" = 'fence_changed' GROUP BY 1
) moved WHERE moved."site_id" = "sites"."id";
--> statement-breakpoint
UPDATE "credentials" SET
  "valid_until" = (earlier."facts"->>'validUntil')::date,
  "specialties" = ARRAY(SELECT jsonb_array_elements_text(earlier."facts"->'specialties'))
FROM (
  SELECT DISTINCT ON ("record_id") "record_id", "action", "facts" FROM "history"
  WHERE "action" IN ('approved', 'corrected') AND "record_id" IN (SELECT "id" FROM "credentials" WHERE "status" = 'pending')
  ORDER BY "record_id", "at" DESC, "id" DESC
) earlier WHERE earlier."record_id" = "credentials"."id" AND earlier."action" = 'approved';
