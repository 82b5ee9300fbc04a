import { sql } from "drizzle-orm";
import { boolean, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { professionals } from "@/drizzle/accounts";
import { instant, primaryId } from "@/drizzle/columns";
import { organisations } from "@/drizzle/organisations";
import { shifts } from "@/drizzle/shifts";
import type { ApplicationStatus } from "@/shared/rules/vocabulary";

export const applications = pgTable(
  "applications",
  {
    id: primaryId(),
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id),
    /** The shift's, copied so that "has she ever applied here?" is one look-up. */
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    professionalId: uuid()
      .notNull()
      .references(() => professionals.userId),
    status: text().$type<ApplicationStatus>().notNull().default("applied"),
    createdAt: instant().notNull(),
    /** Whether she has been told that the shift filled without her, which is said only once. */
    toldFilled: boolean().notNull().default(false),
  },
  (t) => [
    uniqueIndex("applications_one_each").on(t.shiftId, t.professionalId),
    index().on(t.professionalId, t.createdAt, t.id),
    index().on(t.orgId, t.professionalId),
    index("applications_waiting")
      .on(t.shiftId)
      .where(sql`status = 'applied'`),
  ],
);
export type ApplicationRow = typeof applications.$inferSelect;
