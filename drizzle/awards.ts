import { sql } from "drizzle-orm";
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { instant, primaryId } from "@/drizzle/columns";
import type { AwardKind, ExtraKind, ExtraStatus } from "@/shared/rules/extras";

/** What is owed for an allocation. Rows are only added, and add up to its `awardedCents`. */
export const awardLines = pgTable(
  "award_lines",
  {
    id: primaryId(),
    allocationId: uuid()
      .notNull()
      .references(() => allocations.id),
    kind: text().$type<AwardKind>().notNull(),
    amountCents: integer().notNull(),
    /** The minutes that a line of hours or a correction adds or takes away. */
    minutes: integer(),
    reason: text(),
    /** Null for a timed rule. */
    awardedBy: uuid().references(() => users.id),
    awardedAt: instant().notNull(),
  },
  (t) => [
    index().on(t.allocationId),
    index("award_lines_reasons")
      .on(t.awardedBy)
      .where(sql`reason is not null`),
  ],
);
export type AwardLineRow = typeof awardLines.$inferSelect;

/** An extra that was asked for or given. It is owed only through the award line that is added when it is awarded. */
export const extras = pgTable(
  "extras",
  {
    id: primaryId(),
    allocationId: uuid()
      .notNull()
      .references(() => allocations.id),
    kind: text().$type<ExtraKind>().notNull(),
    amountCents: integer().notNull(),
    /** Null once erased. */
    reason: text(),
    status: text().$type<ExtraStatus>().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
    /** When it went to the reviewers. The manager can still answer it. */
    escalatedAt: instant(),
  },
  (t) => [
    check("extras_positive", sql`amount_cents > 0`),
    index().on(t.allocationId),
    index().on(t.createdBy),
    uniqueIndex("extras_once")
      .on(t.allocationId, t.kind)
      .where(sql`kind <> 'bonus' and status <> 'declined'`),
    index("extras_unanswered")
      .on(t.createdAt)
      .where(sql`status = 'asked'`),
  ],
);
export type ExtraRow = typeof extras.$inferSelect;
