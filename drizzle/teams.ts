import { sql } from "drizzle-orm";
import { check, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { users } from "@/drizzle/accounts";
import { instant, primaryId } from "@/drizzle/columns";
import { organisations } from "@/drizzle/organisations";
import type { BusyRepeat } from "@/shared/rules/busy-hours";
import type { TeamStanding } from "@/shared/rules/team";

/** A row exists only for someone who has applied to the organisation or joined by its link. */
export const teamStandings = pgTable(
  "team_standings",
  {
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    professionalId: uuid()
      .notNull()
      .references(() => users.id),
    standing: text().$type<TeamStanding>().notNull(),
    since: instant().notNull(),
    /** When the professional left by their own choice. A manager cannot add them back until they apply again. */
    leftAt: instant(),
  },
  (t) => [primaryKey({ columns: [t.orgId, t.professionalId] }), index().on(t.professionalId)],
);

export const teamLinks = pgTable(
  "team_links",
  {
    /** Wholly random, since knowing it is what lets someone join. */
    id: uuid().primaryKey(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    usesLeft: integer().notNull(),
    expiresAt: instant().notNull(),
    revokedAt: instant(),
  },
  (t) => [
    check("team_links_not_overused", sql`uses_left >= 0`),
    uniqueIndex("team_links_one_current")
      .on(t.orgId)
      .where(sql`revoked_at is null`),
  ],
);

export const busyHours = pgTable(
  "busy_hours",
  {
    id: primaryId(),
    professionalId: uuid()
      .notNull()
      .references(() => users.id),
    repeat: text().$type<BusyRepeat>().notNull(),
    /** The first occurrence. */
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    /** The zone in which the hours were typed, and are shown. */
    timeZone: text().notNull(),
  },
  (t) => [index("busy_hours_of_professional").on(t.professionalId, t.startsAt, t.endsAt, t.repeat)],
);
