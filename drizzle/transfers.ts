import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { professionals, users } from "@/drizzle/accounts";
import { instant, primaryId } from "@/drizzle/columns";
import { organisations } from "@/drizzle/organisations";
import { payouts } from "@/drizzle/payouts";
import type { AttemptStatus, FailureReason, Rejection } from "@/shared/rules/outcomes";
import type { PayeeKeyType } from "@/shared/rules/pix-key";
import type { TransferState } from "@/shared/rules/transfers";
import type { PayoutRail } from "@/shared/rules/vocabulary";
import type { Withholding } from "@/shared/rules/withholdings";

/** One Pix. Its payee and key are copied before anything is sent or shown, so that nothing can redirect it. */
export const transfers = pgTable(
  "transfers",
  {
    id: primaryId(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    professionalId: uuid()
      .notNull()
      .references(() => professionals.userId),
    rail: text().$type<PayoutRail>().notNull(),
    state: text().$type<TransferState>().notNull(),
    /** The key's expected holder: the professional and her CPF, or her company and its CNPJ. */
    payeeName: text().notNull(),
    payeeDocument: text().notNull(),
    pixKeyType: text().$type<PayeeKeyType>().notNull(),
    pixKey: text().notNull(),
    /** Set if she gave another key while it was under way. */
    keyReplacedAt: instant(),
    grossCents: integer().notNull(),
    withholdings: jsonb().$type<Withholding[]>().notNull(),
    netCents: integer().notNull(),
    /** When the automatic rail next asks about it, or tries it again. */
    dueAt: instant(),
    providerRef: text(),
    failureReason: text().$type<FailureReason>(),
    createdAt: instant().notNull(),
    /** When the payment was recorded here. */
    paidAt: instant(),
    /** The bank's date. */
    paidOn: date(),
  },
  (t) => [
    check("transfers_leave_something", sql`net_cents > 0 and net_cents <= gross_cents`),
    check("transfers_dated", sql`(state = 'paid') = (paid_on is not null)`),
    index("transfers_due")
      .on(t.dueAt)
      .where(sql`due_at is not null`),
    index("transfers_paid")
      .on(t.orgId, t.paidOn)
      .where(sql`state = 'paid'`),
    index("transfers_received")
      .on(t.professionalId, t.paidOn)
      .where(sql`state = 'paid'`),
    index("transfers_voided")
      .on(t.orgId)
      .where(sql`failure_reason = 'not_received'`),
    index("transfers_under_way")
      .on(t.orgId, t.createdAt, t.id)
      .where(sql`state not in ('paid', 'not_paid')`),
    index("transfers_of_organisation").on(t.orgId, t.createdAt, t.id),
    index("transfers_of_professional").on(t.professionalId, t.createdAt, t.id),
  ],
);
export type TransferRow = typeof transfers.$inferSelect;

/** A transfer's payouts, at the amounts that they had when it began. They stay listed after it ends unpaid. */
export const transferLines = pgTable(
  "transfer_lines",
  {
    transferId: uuid()
      .notNull()
      .references(() => transfers.id),
    payoutId: uuid()
      .notNull()
      .references(() => payouts.id),
    amountCents: integer().notNull(),
    /** Whether its transfer is under way or paid. */
    live: boolean().notNull().default(true),
  },
  (t) => [
    primaryKey({ columns: [t.transferId, t.payoutId] }),
    index().on(t.payoutId),
    uniqueIndex("transfer_lines_one_live")
      .on(t.payoutId)
      .where(sql`live`),
  ],
);

export const transferAttempts = pgTable(
  "transfer_attempts",
  {
    /** What the bank knows it by: 20 capitals and digits, the most that a bank file holds. */
    id: text().primaryKey(),
    transferId: uuid()
      .notNull()
      .references(() => transfers.id),
    number: integer().notNull(),
    /** The transfer's, repeated for the index that keeps an end-to-end id from being recorded twice. */
    rail: text().$type<PayoutRail>().notNull(),
    status: text().$type<AttemptStatus>().notNull().default("live"),
    startedAt: instant().notNull(),
    startedBy: uuid().references(() => users.id),
    endedAt: instant(),
    /** The end-to-end id. */
    providerRef: text(),
    /** The bank's own number for the payment. */
    bankReference: text(),
    /** What the bank says it moved. */
    paidCents: integer(),
    /** The date that the bank gave. */
    paidOn: date(),
    rejection: text().$type<Rejection>(),
    bankCode: text(),
    /** The gist of each message about it, so that a repeat opens no second case. */
    heard: text().array().notNull().default([]),
  },
  (t) => [
    uniqueIndex("transfer_attempts_numbers").on(t.transferId, t.number),
    uniqueIndex("transfer_attempts_one_live")
      .on(t.transferId)
      .where(sql`status = 'live'`),
    uniqueIndex("transfer_attempts_one_paid")
      .on(t.transferId)
      .where(sql`status = 'paid'`),
    uniqueIndex("transfer_attempts_end_to_end_id")
      .on(sql`upper(provider_ref)`)
      .where(sql`rail = 'pix_code'`),
    index("transfer_attempts_references").on(sql`upper(provider_ref)`),
  ],
);
export type AttemptRow = typeof transferAttempts.$inferSelect;
