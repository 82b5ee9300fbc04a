CREATE TABLE "planned_people" (
	"shift_id" uuid NOT NULL,
	"professional_id" uuid NOT NULL,
	CONSTRAINT "planned_people_shift_id_professional_id_pk" PRIMARY KEY("shift_id","professional_id")
);
--> statement-breakpoint
CREATE TABLE "rota_legends" (
	"site_id" uuid PRIMARY KEY NOT NULL,
	"codes" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shift_origins" (
	"shift_id" uuid PRIMARY KEY NOT NULL,
	"terms" text NOT NULL,
	"slots" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "planned_people" ADD CONSTRAINT "planned_people_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "planned_people" ADD CONSTRAINT "planned_people_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "rota_legends" ADD CONSTRAINT "rota_legends_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "shift_origins" ADD CONSTRAINT "shift_origins_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "planned_people_professional_id_index" ON "planned_people" USING btree ("professional_id");
