import { sql } from "drizzle-orm";
import { check, date, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { professionals, users } from "@/drizzle/accounts";
import { applications } from "@/drizzle/applications";
import { geoPoint, instant, primaryId } from "@/drizzle/columns";
import { organisations, sites } from "@/drizzle/organisations";
import { shifts } from "@/drizzle/shifts";
import type { AllocationFlag, AllocationStatus, Specialty } from "@/shared/rules/vocabulary";

/**
 * An allocation holds its slot and its hours until `cancelledAt` is set, whatever its status: a cancelled one can
 * still be awarded minutes. The `allocations_no_overlap` constraint and the slot trigger are in the guards migration.
 */
export const allocations = pgTable(
  "allocations",
  {
    id: primaryId(),
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id),
    applicationId: uuid()
      .notNull()
      .references(() => applications.id),
    professionalId: uuid()
      .notNull()
      .references(() => professionals.userId),
    // The terms that were agreed. After a release the shift's own can change, while a reviewer can still award on these.
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    siteId: uuid()
      .notNull()
      .references(() => sites.id),
    specialty: text().$type<Specialty>().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    siteDate: date().notNull(),
    payCents: integer().notNull(),
    /** Null when the organisation pays on approval. */
    payDate: date(),

    status: text().$type<AllocationStatus>().notNull().default("confirmed"),
    flags: text().array().$type<AllocationFlag[]>().notNull().default([]),
    confirmedAt: instant().notNull(),
    checkInAt: instant(),
    checkInPoint: geoPoint(),
    checkInDistanceM: integer(),
    checkOutAt: instant(),
    checkOutPoint: geoPoint(),
    checkOutDistanceM: integer(),
    minutesWorked: integer(),
    /** What the allocation is worth: the recorded minutes' pay, until a final decision replaces it. */
    amountCents: integer(),
    /** What has been approved or agreed so far. */
    awardedMinutes: integer(),
    /** The sum of its award lines. Its payouts add up to this, plus what was overpaid or returned. */
    awardedCents: integer().notNull().default(0),
    /** The part of `awardedCents` that is not for the hours. */
    extraCents: integer().notNull().default(0),
    overpaidCents: integer().notNull().default(0),
    returnedCents: integer().notNull().default(0),
    autoApproveAt: instant(),
    /** The `autoApproveAt` that managers were last warned of, so that a deadline that moves is announced again. */
    warnedOfDeadline: instant(),
    approvedAt: instant(),
    /** When a reviewer last decided `awardedMinutes`. */
    decidedAt: instant(),
    /** When she said that she cannot come. */
    absenceAt: instant(),
    absenceReason: text(),
    cancelledAt: instant(),
    cancelledBy: uuid().references(() => users.id),
    cancelReason: text(),
  },
  (t) => [
    check("allocations_not_negative", sql`minutes_worked >= 0 and amount_cents >= 0 and awarded_cents >= 0`),
    index().on(t.shiftId),
    index().on(t.professionalId, t.startsAt, t.id),
    // Holds all that earnings add up, so that years of work are summed without reading the table.
    index("allocations_figures").on(
      t.professionalId,
      t.status,
      t.startsAt,
      t.id,
      t.siteDate,
      t.orgId,
      t.amountCents,
      t.awardedCents,
      t.awardedMinutes,
      t.minutesWorked,
      t.extraCents,
      t.overpaidCents,
      t.returnedCents,
    ),
    index("allocations_of_organisation").on(t.orgId, t.startsAt, t.id, t.siteId, t.specialty),
    index().on(t.orgId, t.status, t.startsAt),
    index("allocations_unattended")
      .on(t.startsAt)
      .where(sql`status = 'confirmed'`),
    index("allocations_running")
      .on(t.endsAt)
      .where(sql`status = 'checked_in'`),
    index("allocations_awaiting_approval")
      .on(t.autoApproveAt)
      .where(sql`status = 'checked_out'`),
  ],
);
export type AllocationRow = typeof allocations.$inferSelect;
