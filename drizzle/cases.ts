import { sql } from "drizzle-orm";
import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { instant, primaryId } from "@/drizzle/columns";
import { payouts } from "@/drizzle/payouts";
import { transfers } from "@/drizzle/transfers";
import type { CaseKind } from "@/shared/rules/vocabulary";

export const cases = pgTable(
  "cases",
  {
    id: primaryId(),
    kind: text().$type<CaseKind>().notNull(),
    allocationId: uuid()
      .notNull()
      .references(() => allocations.id),
    payoutId: uuid().references(() => payouts.id),
    transferId: uuid().references(() => transfers.id),
    /** Null when a timed rule or a bank's answer opened it. */
    openedBy: uuid().references(() => users.id),
    reason: text(),
    openedAt: instant().notNull(),
    closedBy: uuid().references(() => users.id),
    closedAt: instant(),
    decision: text(),
  },
  (t) => [
    uniqueIndex("cases_one_open")
      .on(t.kind, sql`coalesce(transfer_id, payout_id, allocation_id)`)
      .where(sql`closed_at is null`),
    index("cases_queue")
      .on(t.openedAt, t.id)
      .where(sql`closed_at is null`),
    index().on(t.openedAt, t.id),
    index().on(t.allocationId),
    index("cases_of_transfer")
      .on(t.transferId)
      .where(sql`transfer_id is not null`),
  ],
);
