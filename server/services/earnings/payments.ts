import { and, eq, gte, lte, sql, type SQL } from "drizzle-orm";
import { users } from "@/drizzle/accounts";
import { organisations } from "@/drizzle/organisations";
import { transfers } from "@/drizzle/transfers";
import { amongGivenIds } from "@/server/db/by-ids";
import { statement, type Given } from "@/server/db/statement";
import type { Context } from "@/server/services/context";
import { readInBatches } from "@/server/services/earnings/batches";
import type { DateRange } from "@/shared/rules/months";
import type { Withholding } from "@/shared/rules/withholdings";

/** A paid transfer, or the share of one that paid a single payout. */
export interface Payment {
  transferId: string;
  paidOn: string;
  reference: string | null;
  payeeName: string;
  /** A CPF or a CNPJ. */
  payeeDocument: string;
  grossCents: number;
  withholdings: Withholding[];
}

export interface Parties {
  organisation: { legalName: string; cnpj: string };
  /** The name is empty once the account is deleted, and then no document may show the payee. */
  professional: { id: string; name: string };
}

export type PaidTransfer = Payment & Parties & { id: string };

export const grossOf = (payments: Payment[]): number => payments.reduce((sum, one) => sum + one.grossCents, 0);

export function withheldOf(payments: Payment[], kind?: Withholding["kind"]): number {
  let sum = 0;
  for (const { withholdings } of payments) {
    for (const one of withholdings) if (!kind || one.kind === kind) sum += one.amountCents;
  }
  return sum;
}

export const netOf = (payments: Payment[]): number => grossOf(payments) - withheldOf(payments);

/**
 * The share of a transfer that covers `cents` of it, after `beforeCents`. Withholdings are shared in proportion, and
 * rounded at the running total, so that the shares add up to them exactly.
 */
export function shareOf(whole: Payment, beforeCents: number, cents: number): Payment {
  const upTo = (withheld: number, covered: number): number =>
    Number((BigInt(withheld) * BigInt(covered)) / BigInt(whole.grossCents));
  const withholdings = whole.withholdings.map(({ kind, amountCents }) => ({
    kind,
    amountCents: upTo(amountCents, beforeCents + cents) - upTo(amountCents, beforeCents),
  }));
  return { ...whole, grossCents: cents, withholdings };
}

export const isPaidTransfer = sql`${transfers.state} = 'paid'`;

export const paidBetween = ({ from, to }: DateRange): SQL | undefined =>
  and(gte(transfers.paidOn, from), lte(transfers.paidOn, to));

export const paymentColumns = {
  transferId: transfers.id,
  paidOn: sql<string>`${transfers.paidOn}::text`,
  reference: transfers.providerRef,
  payeeName: transfers.payeeName,
  payeeDocument: transfers.payeeDocument,
  grossCents: transfers.grossCents,
  withholdings: transfers.withholdings,
};

const transferRows = statement((db, given: Given<{ ids: string[] }>) =>
  db
    .select({
      id: sql<string>`${transfers.id}`,
      ...paymentColumns,
      organisation: { legalName: organisations.legalName, cnpj: organisations.cnpj },
      professional: { id: users.id, name: users.name },
    })
    .from(transfers)
    .innerJoin(organisations, eq(organisations.id, transfers.orgId))
    .innerJoin(users, eq(users.id, transfers.professionalId))
    .where(and(amongGivenIds(transfers.id, given), sql`${transfers.paidOn} is not null`)),
);

/** Oldest payment first. `where` must limit them to what the caller may see. */
export async function selectPaidTransfers(ctx: Context, where: SQL | undefined): Promise<PaidTransfer[]> {
  const [picked] = await ctx.db
    .select({ ids: sql<string[] | null>`json_agg(${transfers.id} order by ${transfers.paidOn}, ${transfers.id})` })
    .from(transfers)
    .where(and(isPaidTransfer, where));
  return readInBatches(picked?.ids ?? [], (ids) => transferRows(ctx.db, { ids }));
}
