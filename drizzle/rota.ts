import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { users } from "@/drizzle/accounts";
import { sites } from "@/drizzle/organisations";
import { shifts } from "@/drizzle/shifts";
import type { Legend } from "@/shared/rules/rota";

/** What each letter code meant in the site's last imports. */
export const rotaLegends = pgTable("rota_legends", {
  siteId: uuid()
    .primaryKey()
    .references(() => sites.id),
  codes: jsonb().$type<Legend>().notNull(),
});

/** Team members named on a draft. Publishing turns each row into a pre-confirmed invitation. */
export const plannedPeople = pgTable(
  "planned_people",
  {
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id, { onDelete: "cascade" }),
    professionalId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (t) => [primaryKey({ columns: [t.shiftId, t.professionalId] }), index().on(t.professionalId)],
);

/** A shift as an import or a copy first made it, so that repeating either adds nothing even after it was edited. */
export const shiftOrigins = pgTable("shift_origins", {
  shiftId: uuid()
    .primaryKey()
    .references(() => shifts.id, { onDelete: "cascade" }),
  terms: text().notNull(),
  slots: integer().notNull(),
});
