import { sql } from "drizzle-orm";
import { check, date, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { professionals, users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { instant, primaryId } from "@/drizzle/columns";
import { organisations } from "@/drizzle/organisations";
import type { AttemptStatus, FailureReason, PayoutStep, Rejection } from "@/shared/rules/payouts";
import type { PayoutRail, PayoutStatus, PixKeyType } from "@/shared/rules/vocabulary";

/** The `payouts_within_award` trigger refuses any total above the allocation's `awardedCents`. */
export const payouts = pgTable(
  "payouts",
  {
    id: primaryId(),
    allocationId: uuid()
      .notNull()
      .references(() => allocations.id),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    professionalId: uuid()
      .notNull()
      .references(() => professionals.userId),
    /** The allocation's, by which lists are filtered. */
    siteDate: date().notNull(),
    amountCents: integer().notNull(),
    // The payee is kept here because this record outlives the account.
    payeeName: text().notNull(),
    payeeCpf: text().notNull(),
    pixKeyType: text().$type<PixKeyType>().notNull(),
    pixKey: text().notNull(),
    status: text().$type<PayoutStatus>().notNull().default("pending"),
    providerRef: text(),
    /** Why the latest attempt did not pay. */
    failureReason: text().$type<FailureReason>(),
    /** Null once paid. */
    step: text().$type<PayoutStep>(),
    /** The rail of the attempt that is live, or that paid. */
    rail: text().$type<PayoutRail>(),
    /** When the automatic rail is next used for it. */
    dueAt: instant(),
    /** Passing faults in this round. */
    faults: integer().notNull().default(0),
    /** Set while the organisation must act, and moved back by `waitedMinutes`, so that no detour restarts its 14 days. */
    waitingSince: instant(),
    waitedMinutes: integer().notNull().default(0),
    remindAt: instant(),
    createdAt: instant().notNull(),
    paidAt: instant(),
    /** The site's calendar date at `paidAt`, which decides the month and year of payment. */
    paidOn: date(),
  },
  (t) => [
    check("payouts_positive", sql`amount_cents > 0`),
    check("payouts_paid_or_waiting", sql`(status = 'paid') = (step is null)`),
    check("payouts_dated", sql`(paid_at is null) = (paid_on is null)`),
    index().on(t.allocationId),
    index("payouts_due")
      .on(t.dueAt)
      .where(sql`due_at is not null`),
    index("payouts_to_remind")
      .on(t.remindAt)
      .where(sql`remind_at is not null`),
    index("payouts_unpaid")
      .on(t.orgId, t.createdAt, t.id)
      .where(sql`status <> 'paid'`),
    index("payouts_paid")
      .on(t.orgId, t.paidAt)
      .where(sql`status = 'paid'`),
    index("payouts_received")
      .on(t.professionalId, t.paidOn, t.orgId, t.amountCents)
      .where(sql`status = 'paid'`),
    index("payouts_of_professional").on(t.professionalId, t.createdAt, t.id, t.siteDate),
    index("payouts_of_organisation").on(t.orgId, t.createdAt, t.id, t.siteDate),
  ],
);
export type PayoutRow = typeof payouts.$inferSelect;

/** Stored before anything is sent or shown, with its own copy of the key, so that nothing can redirect it. */
export const payoutAttempts = pgTable(
  "payout_attempts",
  {
    /** What the bank knows it by: 20 capitals and digits, the most that a bank file holds. */
    id: text().primaryKey(),
    payoutId: uuid()
      .notNull()
      .references(() => payouts.id),
    number: integer().notNull(),
    rail: text().$type<PayoutRail>().notNull(),
    status: text().$type<AttemptStatus>().notNull().default("live"),
    pixKeyType: text().$type<PixKeyType>().notNull(),
    pixKey: text().notNull(),
    payeeCpf: text().notNull(),
    startedAt: instant().notNull(),
    startedBy: uuid().references(() => users.id),
    endedAt: instant(),
    providerRef: text(),
    /** What the bank says it moved. */
    paidCents: integer(),
    rejection: text().$type<Rejection>(),
    bankCode: text(),
  },
  (t) => [
    uniqueIndex("payout_attempts_numbers").on(t.payoutId, t.number),
    uniqueIndex("payout_attempts_one_live")
      .on(t.payoutId)
      .where(sql`status = 'live'`),
    uniqueIndex("payout_attempts_one_paid")
      .on(t.payoutId)
      .where(sql`status = 'paid'`),
    uniqueIndex("payout_attempts_end_to_end_id")
      .on(sql`upper(provider_ref)`)
      .where(sql`rail = 'pix_code'`),
    index("payout_attempts_reversed")
      .on(t.endedAt)
      .where(sql`status = 'reversed'`),
  ],
);
export type AttemptRow = typeof payoutAttempts.$inferSelect;

/** An organisation with no row here uses the server's default. */
export const railChoices = pgTable("rail_choices", {
  orgId: uuid()
    .primaryKey()
    .references(() => organisations.id),
  rail: text().$type<PayoutRail>().notNull(),
});
