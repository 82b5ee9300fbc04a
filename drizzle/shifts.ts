import { sql } from "drizzle-orm";
import { boolean, check, date, doublePrecision, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId } from "@/drizzle/columns";
import { shiftCell } from "@/drizzle/grid";
import { organisations, sites } from "@/drizzle/organisations";
import type { ShiftStatus, Specialty } from "@/shared/rules/vocabulary";

/** A partial index serves only queries that repeat this condition to the letter. */
export const isListed = sql`shifts.status in ('open', 'in_progress') and shifts.taken < shifts.slots`;

/** Rises as the pay falls, so that one comparison of rows pages through "best pay, then soonest". */
export const payRank = sql`(-shifts.pay_cents)`;

// prettier-ignore
const feedKeys = [
  "startsAt", "id", "siteDate", "night", "payCents", "lat", "lng", "specialty", "urgent", "endsAt", "orgId",
] as const;

/** The feed's order and all that it filters by, so that only the page itself is read from the table. */
const feedColumns = <Column>(table: Record<(typeof feedKeys)[number], Column>): Column[] =>
  feedKeys.map((key) => table[key]);

export const shifts = pgTable(
  "shifts",
  {
    id: primaryId(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    siteId: uuid()
      .notNull()
      .references(() => sites.id),
    /**
     * The point that anyone may know: a facility's own, or the middle of a home's square. The `shifts_placed` trigger
     * keeps it and `night` in line with the site, whatever is written here, so no search can measure to a home.
     */
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    specialty: text().$type<Specialty>().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    /** The site's calendar date at the start. */
    siteDate: date().notNull(),
    /** Whether it starts from 18:00 to 04:59 at the site. */
    night: boolean().notNull().default(false),
    payCents: integer().notNull(),
    slots: integer().notNull(),
    /** Allocations that are not cancelled. Written only by the `allocations_take_slots` trigger. */
    taken: integer().notNull().default(0),
    description: text().notNull(),
    requirements: text().notNull(),
    urgent: boolean().notNull(),
    status: text().$type<ShiftStatus>().notNull().default("draft"),
    /** Rises with every edit, so that a stale save can be refused. */
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
    publishedAt: instant(),
    /** Set when publishing calls for urgent alerts, and cleared once they are sent. */
    alertsDueAt: instant(),
  },
  (t) => [
    check("shifts_not_oversold", sql`taken <= slots`),
    check("shifts_end_after_start", sql`ends_at > starts_at`),
    // One for each of the feed's sorts.
    index("shifts_listed")
      .on(shiftCell, ...feedColumns(t))
      .where(isListed),
    index("shifts_listed_by_pay")
      .on(shiftCell, payRank, ...feedColumns(t))
      .where(isListed),
    index("shifts_listed_by_site")
      .on(t.siteId, ...feedColumns(t))
      .where(isListed),
    index("shifts_hiring").on(t.orgId, t.startsAt, t.id, t.endsAt).where(isListed),
    index().on(t.orgId, t.status, t.startsAt, t.id),
    index().on(t.siteId),
    index("shifts_unfinished")
      .on(t.endsAt)
      .where(sql`status in ('open', 'filled', 'in_progress')`),
    index("shifts_alerts_due")
      .on(t.alertsDueAt)
      .where(sql`alerts_due_at is not null`),
  ],
);
export type ShiftRow = typeof shifts.$inferSelect;
