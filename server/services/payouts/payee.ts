import { and, desc, eq, isNull, sql } from "drizzle-orm";
import { professionals, users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { cases } from "@/drizzle/cases";
import { organisations } from "@/drizzle/organisations";
import { payeeCompanies, payouts, railChoices } from "@/drizzle/payouts";
import { transfers } from "@/drizzle/transfers";
import { amongGivenIds } from "@/server/db/by-ids";
import { statement, type Given } from "@/server/db/statement";
import type { Context, Transaction } from "@/server/services/context";
import { found } from "@/server/services/refused";
import { isCnpj, type PayeeKeyType } from "@/shared/rules/pix-key";
import type { PayoutRail } from "@/shared/rules/vocabulary";

export interface PixKey {
  pixKeyType: PayeeKeyType;
  pixKey: string;
}

/** How one organisation would pay one professional now. */
export interface Payee {
  person: { payeeName: string; payeeCpf: string };
  /** Herself, or her company. */
  holder: { payeeName: string; payeeDocument: string };
  key: PixKey;
  deleted: boolean;
  /** Whether the organisation pays automatically, through an adapter that can pay this holder. */
  automatic: boolean;
  /** Her allocations whose hours late evidence has put before a reviewer. */
  heldAllocationIds: string[];
  /** Her payouts for which money may have moved that a reviewer has yet to account for. */
  doubtedPayoutIds: string[];
}

interface Payer {
  cnpj: string;
  chosen: PayoutRail | null;
}

/** The organisation's choice, where this server can honour it. */
export function railInUse(ctx: Context, { cnpj, chosen }: Payer): PayoutRail {
  const rail = chosen ?? "automatic";
  return rail === "automatic" && !ctx.gateways.pixRail?.paysFor(cnpj) ? "pix_code" : rail;
}

/** An adapter is handed a company only if it says that it can pay one. */
export function paysAutomatically(ctx: Context, payer: Payer, toCompany: boolean): boolean {
  return railInUse(ctx, payer) === "automatic" && (!toCompany || ctx.gateways.pixRail?.paysCompanies === true);
}

const holdPayees = statement((db, given: Given<{ orgId: string; ids: string[] }>) => {
  const herOpenCases = sql`${cases} join ${allocations} on ${allocations.id} = ${cases.allocationId}
    and ${and(isNull(cases.closedAt), eq(allocations.professionalId, professionals.userId))}`;
  return db
    .select({
      id: professionals.userId,
      payeeName: sql<string>`coalesce(${professionals.payeeName}, ${users.name})`,
      payeeCpf: professionals.cpf,
      ownKey: { pixKeyType: professionals.pixKeyType, pixKey: professionals.pixKey },
      company: payeeCompanies,
      deletedAt: users.deletedAt,
      cnpj: organisations.cnpj,
      chosen: railChoices.rail,
      heldAllocationIds: sql<string[]>`array(select ${allocations.id}::text from ${herOpenCases}
        where ${cases.kind} = 'late_evidence')`,
      doubtedPayoutIds: sql<string[]>`array(select transfer_lines.payout_id::text from ${herOpenCases}
        join transfer_lines on transfer_lines.transfer_id = cases.transfer_id where ${cases.kind} = 'payout_mismatch')`,
    })
    .from(professionals)
    .innerJoin(users, eq(users.id, professionals.userId))
    .innerJoin(organisations, eq(organisations.id, given("orgId")))
    .leftJoin(railChoices, eq(railChoices.orgId, organisations.id))
    .leftJoin(payeeCompanies, eq(payeeCompanies.professionalId, professionals.userId))
    .where(amongGivenIds(professionals.userId, given))
    .for("share", { of: professionals });
});

/** A deleted profile is emptied once all is paid, yet a reviewer can still reopen a payout. */
async function lastPaidAs(tx: Transaction, professionalId: string): Promise<Partial<Payee> | undefined> {
  const [last] = await tx.db
    .select({
      person: { payeeName: payouts.payeeName, payeeCpf: payouts.payeeCpf },
      holder: { payeeName: transfers.payeeName, payeeDocument: transfers.payeeDocument },
      key: { pixKeyType: payouts.pixKeyType, pixKey: payouts.pixKey },
    })
    .from(payouts)
    .innerJoin(
      transfers,
      sql`${transfers.id} in (select transfer_id from transfer_lines where payout_id = ${payouts.id})`,
    )
    .where(eq(payouts.professionalId, professionalId))
    // An unpaid payout has the key that a reviewer corrected.
    .orderBy(eq(payouts.status, "paid"), desc(transfers.id))
    .limit(1);
  return last;
}

/** By professional. Holds off a change of key until this transaction ends, so that the change cannot miss what it writes. */
export async function currentPayees(tx: Transaction, orgId: string, ids: string[]): Promise<Map<string, Payee>> {
  const payees = new Map<string, Payee>();
  for (const row of await holdPayees(tx.db, { orgId, ids })) {
    const { payeeName, payeeCpf, company, heldAllocationIds, doubtedPayoutIds } = row;
    const { pixKeyType, pixKey } = company ?? row.ownKey;
    const paidAs = {
      person: { payeeName, payeeCpf },
      holder: { payeeName: company?.legalName ?? payeeName, payeeDocument: company?.cnpj ?? payeeCpf },
      key: { pixKeyType, pixKey },
      ...(payeeCpf ? undefined : await lastPaidAs(tx, row.id)),
    };
    const automatic = paysAutomatically(tx, row, isCnpj(paidAs.holder.payeeDocument));
    payees.set(row.id, { ...paidAs, deleted: row.deletedAt !== null, automatic, heldAllocationIds, doubtedPayoutIds });
  }
  return payees;
}

export async function currentPayee(
  tx: Transaction,
  { orgId, professionalId }: { orgId: string; professionalId: string },
): Promise<Payee> {
  return found((await currentPayees(tx, orgId, [professionalId])).get(professionalId));
}

/** For account deletion, once nothing more can be owed. */
export async function eraseCompany(
  tx: Transaction,
  professionalId: string,
): Promise<typeof payeeCompanies.$inferSelect | undefined> {
  return (await tx.db.delete(payeeCompanies).where(eq(payeeCompanies.professionalId, professionalId)).returning())[0];
}
