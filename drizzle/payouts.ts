import { sql } from "drizzle-orm";
import { check, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { professionals } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { instant, primaryId } from "@/drizzle/columns";
import { organisations } from "@/drizzle/organisations";
import type { PayoutStatus, PixKeyType } from "@/shared/rules/vocabulary";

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
    amountCents: integer().notNull(),
    // The payee is kept here because this record outlives the account.
    payeeName: text().notNull(),
    payeeCpf: text().notNull(),
    pixKeyType: text().$type<PixKeyType>().notNull(),
    pixKey: text().notNull(),
    status: text().$type<PayoutStatus>().notNull().default("pending"),
    providerRef: text(),
    failureReason: text(),
    createdAt: instant().notNull(),
    paidAt: instant(),
  },
  (t) => [
    check("payouts_positive", sql`amount_cents > 0`),
    index().on(t.allocationId),
    index().on(t.professionalId, t.createdAt, t.id),
    index().on(t.orgId, t.createdAt, t.id),
  ],
);
export type PayoutRow = typeof payouts.$inferSelect;
