import { sql } from "drizzle-orm";
import { check, date, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { professionals } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { instant, primaryId } from "@/drizzle/columns";
import { organisations } from "@/drizzle/organisations";
import type { FailureReason } from "@/shared/rules/outcomes";
import type { PayoutStep } from "@/shared/rules/payouts";
import type { PayeeKeyType } from "@/shared/rules/pix-key";
import type { PayoutRail, PayoutStatus } from "@/shared/rules/vocabulary";
import type { Withholding } from "@/shared/rules/withholdings";

/** A debt, always gross. The `payouts_within_award` trigger refuses any total above what the allocation was awarded. */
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
    /** The day that the organisation promised, and its first instant at the site. Null when it pays on approval. */
    payDate: date(),
    payDayAt: instant(),
    /** Zero once a correction has cancelled it. It then counts as paid, has no date, and is in no list. */
    amountCents: integer().notNull(),
    // The payee is kept here because this record outlives the account.
    payeeName: text().notNull(),
    payeeCpf: text().notNull(),
    pixKeyType: text().$type<PayeeKeyType>().notNull(),
    pixKey: text().notNull(),
    status: text().$type<PayoutStatus>().notNull().default("pending"),
    providerRef: text(),
    /** Why the latest attempt did not pay. */
    failureReason: text().$type<FailureReason>(),
    /** Null once paid. */
    step: text().$type<PayoutStep>(),
    /** The transfer whose line for it is live, and that transfer's rail. */
    transferId: uuid(),
    rail: text().$type<PayoutRail>(),
    /** Entered for the next transfer that takes this payout, whichever rail that is on. */
    withholdings: jsonb().$type<Withholding[]>(),
    /** When the automatic rail starts a transfer for it. */
    dueAt: instant(),
    /** Passing faults in this round, which on the manual rails spans several transfers. */
    faults: integer().notNull().default(0),
    // See `Deadlines` in the payout rules.
    waitingSince: instant(),
    waitedMinutes: integer().notNull().default(0),
    overdueAt: instant(),
    remindAt: instant(),
    createdAt: instant().notNull(),
    /** When the payment was recorded here. */
    paidAt: instant(),
    /** The bank's date, which decides the month and year of payment. */
    paidOn: date(),
  },
  (t) => [
    check("payouts_positive", sql`amount_cents > 0 or (amount_cents = 0 and step is null)`),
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
    index("payouts_awaited")
      .on(t.professionalId, t.orgId)
      .where(sql`status <> 'paid'`),
    index("payouts_overdue")
      .on(t.orgId, t.overdueAt)
      .where(sql`overdue_at is not null`),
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

/** A professional with a row here is paid as her own company, to its key. */
export const payeeCompanies = pgTable("payee_companies", {
  professionalId: uuid()
    .primaryKey()
    .references(() => professionals.userId),
  legalName: text().notNull(),
  cnpj: text().notNull(),
  pixKeyType: text().$type<PayeeKeyType>().notNull(),
  pixKey: text().notNull(),
});

/** An organisation with no row here uses the server's default. */
export const railChoices = pgTable("rail_choices", {
  orgId: uuid()
    .primaryKey()
    .references(() => organisations.id),
  rail: text().$type<PayoutRail>().notNull(),
});
