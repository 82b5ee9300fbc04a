import { and, eq, isNotNull, notExists, type SQL } from "drizzle-orm";
import { professionals } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { ratings } from "@/drizzle/ratings";
import { anyMention } from "@/server/services/deletion/patterns";
import { unsettledOf } from "@/server/services/deletion/standing";
import { strikeFromAllocations } from "@/server/services/deletion/words";
import { eraseAnswersMentioning } from "@/server/services/accounts/stored-answers";
import type { Context, Transaction } from "@/server/services/context";
import { eraseCompany } from "@/server/services/payouts/payee";
import { sweepBatch, sweepEach } from "@/server/services/sweep-each";

function deletedAndSettled(ctx: Context): SQL | undefined {
  const owing = ctx.db
    .select({ id: allocations.id })
    .from(allocations)
    .where(unsettledOf("professionalId", professionals.userId));
  return and(isNotNull(professionals.payeeName), notExists(owing));
}

/** The last step of a professional's deletion. From here on only their payout records say who they were. */
export async function erasePayeeIfSettled(tx: Transaction, userId: string): Promise<boolean> {
  const thisOne = eq(professionals.userId, userId);
  const [payee] = await tx.db
    .select()
    .from(professionals)
    .where(and(thisOne, deletedAndSettled(tx)))
    .for("no key update");
  if (!payee) return false;
  await tx.db.update(professionals).set({ payeeName: null, cpf: "", pixKey: "" }).where(thisOne);
  // Those who paid or decided since the deletion saw the name, and may have written it down.
  const name = payee.payeeName ?? "";
  const company = await eraseCompany(tx, userId);
  const ofCompany = company ? [company.legalName, company.cnpj, company.pixKey] : [];
  const pattern = anyMention({ name, contacts: [...ofCompany, payee.cpf, payee.pixKey] });
  await strikeFromAllocations(tx, pattern, eq(allocations.professionalId, userId));
  await tx.db.update(ratings).set({ comment: null }).where(eq(ratings.targetId, userId));
  await eraseAnswersMentioning(tx, [userId, name]);
  return true;
}

export async function eraseSettledPayees(ctx: Context): Promise<number> {
  const due = await ctx.db
    .select({ userId: professionals.userId })
    .from(professionals)
    .where(deletedAndSettled(ctx))
    .limit(sweepBatch);
  return sweepEach(ctx, due, (tx, { userId }) => erasePayeeIfSettled(tx, userId));
}
