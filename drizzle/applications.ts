import { sql } from "drizzle-orm";
import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { professionals } from "@/drizzle/accounts";
import { instant, primaryId } from "@/drizzle/columns";
import { shifts } from "@/drizzle/shifts";
import type { ApplicationStatus } from "@/shared/rules/vocabulary";

export const applications = pgTable(
  "applications",
  {
    id: primaryId(),
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id),
    professionalId: uuid()
      .notNull()
      .references(() => professionals.userId),
    status: text().$type<ApplicationStatus>().notNull().default("applied"),
    createdAt: instant().notNull(),
  },
  (t) => [
    uniqueIndex("applications_one_each").on(t.shiftId, t.professionalId),
    index().on(t.professionalId, t.createdAt, t.id),
    index("applications_waiting")
      .on(t.shiftId)
      .where(sql`status = 'applied'`),
  ],
);
