import { addMinutes } from "date-fns/addMinutes";
import { subDays } from "date-fns/subDays";
import { and, eq, gt, inArray, lte, ne, or, sql } from "drizzle-orm";
import { professionals, users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { organisations } from "@/drizzle/organisations";
import { payouts } from "@/drizzle/payouts";
import { idsOf } from "@/server/db/by-ids";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { claimDays } from "@/server/services/deletion/standing";
import { hasOpenCase } from "@/server/services/deletion/words";
import { recordPaidOutside } from "@/server/services/payouts/paid-outside";
import { conflict } from "@/server/services/refused";
import { lastRecordedAt, liftHold } from "@/server/services/restore/hold";
import { checkInLeadMinutes } from "@/shared/rules/check-in";
import { groupedBy } from "@/shared/rules/grouped";
import { byKind, type Withholding } from "@/shared/rules/withholdings";

export interface Doubt {
  /** A payout's, or an allocation's when its amount was still to be decided. */
  id: string;
  organisation: string;
  cnpj: string;
  payee: string;
  pixKey: string;
  shiftDate: string;
  amountCents: number;
  state: string;
}

/** Whatever may have been paid since the backup: its debts, and the work that could have become one since. */
export async function listDoubts(ctx: Context): Promise<Doubt[]> {
  const now = ctx.clock.now();
  const payer = { organisation: organisations.legalName, cnpj: organisations.cnpj };
  const { id, payeeName: payee, pixKey, siteDate: shiftDate, amountCents, status: state } = payouts;
  const debts = await ctx.db
    .select({ ...payer, id, payee, pixKey, shiftDate, amountCents, state })
    .from(payouts)
    .innerJoin(organisations, eq(organisations.id, payouts.orgId))
    .where(ne(state, "paid"));
  const undecided = or(
    inArray(allocations.status, ["confirmed", "checked_in", "checked_out", "disputed"]),
    and(
      eq(allocations.status, "no_show"),
      gt(allocations.endsAt, subDays((await lastRecordedAt(ctx)) ?? now, claimDays)),
    ),
    sql`exists (select from extras where extras.allocation_id = allocations.id and extras.status = 'asked')`,
    hasOpenCase(allocations.id),
  );
  const work = await ctx.db
    .select({
      ...payer,
      id: allocations.id,
      payee: sql<string>`coalesce(${professionals.payeeName}, ${users.name})`,
      pixKey: professionals.pixKey,
      shiftDate: allocations.siteDate,
      amountCents: sql<number>`coalesce(${allocations.amountCents}, ${allocations.payCents})`,
      state: sql<string>`'not approved'`,
    })
    .from(allocations)
    .innerJoin(organisations, eq(organisations.id, allocations.orgId))
    .innerJoin(professionals, eq(professionals.userId, allocations.professionalId))
    .innerJoin(users, eq(users.id, allocations.professionalId))
    .where(and(undecided, lte(allocations.startsAt, addMinutes(now, checkInLeadMinutes))));
  const place = (doubt: Doubt): string => `${doubt.organisation} ${doubt.payee} ${doubt.shiftDate}`;
  return [...debts, ...work].sort((a, b) => place(a).localeCompare(place(b)));
}

/** A doubt that the bank's statement shows as paid. Those with one reference were one Pix. */
export interface PaidSince {
  id: string;
  reference: string;
  paidOn: string;
  withholdings: Withholding[];
}

/** Nothing if a manager or a bank's return has recorded the payment again meanwhile. */
async function unpaidBehind(tx: Transaction, { id }: PaidSince): Promise<string[]> {
  const sinceRestore = sql`${payouts.createdAt} >= (select restored_at from installation)`;
  const named = await tx.db
    .select({ id: payouts.id, status: payouts.status })
    .from(payouts)
    .where(or(eq(payouts.id, id), and(eq(payouts.allocationId, id), sinceRestore)));
  if (named.length === 0) throw conflict("paid_before_approval", { id });
  return idsOf(named.filter(({ status }) => status !== "paid"));
}

/** Records these payments and lifts the hold, all or nothing. It answers how many payouts it settled. */
export function reconcile(ctx: Context, paid: PaidSince[]): Promise<number> {
  return transact(ctx, async (tx) => {
    let settled = 0;
    for (const lines of groupedBy(paid, ({ reference }) => reference)) {
      const [{ reference, paidOn }] = lines;
      const payoutIds: string[] = [];
      for (const line of lines) payoutIds.push(...(await unpaidBehind(tx, line)));
      if (payoutIds.length === 0) continue;
      const withholdings = byKind(lines.flatMap((line) => line.withholdings));
      const payment = { reference, paidOn, withholdings: withholdings.length > 0 ? withholdings : undefined };
      await transact(tx, (step) => recordPaidOutside(step, payoutIds, payment), {
        transfer_attempts_end_to_end_id: () => conflict("reference_recorded", { reference }),
      });
      settled += payoutIds.length;
    }
    await liftHold(tx);
    return settled;
  });
}
