// How and when an organisation pays.
import { eq } from "drizzle-orm";
import { organisations } from "@/drizzle/organisations";
import { payouts, railChoices } from "@/drizzle/payouts";
import { onlyRow } from "@/server/db/database";
import { statement, type Given } from "@/server/db/statement";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { transact, type Context } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { freeFromRetries } from "@/server/services/payouts/call-off";
import { lockPayouts, lockUnpaid } from "@/server/services/payouts/lock";
import { currentPayee, railInUse } from "@/server/services/payouts/payee";
import { queuePayouts } from "@/server/services/payouts/queue";
import { noteOnPayouts, refreshBothSides } from "@/server/services/payouts/notices";
import { badValue, conflict, found } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";
import type { PayTerms } from "@/shared/rules/pay-terms";
import { payoutRails, type PayoutRail } from "@/shared/rules/vocabulary";

interface RailChoice {
  rail: PayoutRail;
  available: PayoutRail[];
}

const payerById = statement((db, given: Given<{ orgId: string }>) =>
  db
    .select({ cnpj: organisations.cnpj, chosen: railChoices.rail, payTerms: organisations.payTerms })
    .from(organisations)
    .leftJoin(railChoices, eq(railChoices.orgId, organisations.id))
    .where(eq(organisations.id, given("orgId"))),
);

export async function readRailChoice(ctx: Context, actor: Actor): Promise<RailChoice> {
  const payer = onlyRow(await payerById(ctx.db, { orgId: orgIdOf(actor) }));
  const available = payoutRails.filter((chosen) => railInUse(ctx, { ...payer, chosen }) === chosen);
  return { rail: railInUse(ctx, payer), available };
}

/** Payouts that no bank has move to the new rail. */
export function chooseRail(ctx: Context, actor: Actor, rail: PayoutRail): Promise<RailChoice> {
  const orgId = orgIdOf(actor);
  return transact(ctx, async (tx) => {
    const { available } = await readRailChoice(tx, actor);
    if (!available.includes(rail)) throw badValue({ code: "no_automatic_rail" }, "rail");
    await tx.db
      .insert(railChoices)
      .values({ orgId, rail })
      .onConflictDoUpdate({ target: railChoices.orgId, set: { rail } });
    const leftBehind = eq(payouts.step, rail === "automatic" ? "pay" : "send");
    const moving = await lockUnpaid(tx, eq(payouts.orgId, orgId), leftBehind);
    await freeFromRetries(tx, moving);
    await queuePayouts(tx, moving);
    await recordHistory(tx, "organisation", orgId, { actorId: actor.userId, action: "rail_chosen", facts: { rail } });
    refreshBothSides(tx, moving);
    refreshScreens(tx, { orgId }, ["payouts"]);
    return { rail, available };
  });
}

export async function readPayTerms(ctx: Context, actor: Actor): Promise<PayTerms> {
  return onlyRow(await payerById(ctx.db, { orgId: orgIdOf(actor) })).payTerms;
}

/** Whoever is already confirmed keeps the pay date that she was promised. */
export function choosePayTerms(ctx: Context, actor: Actor, payTerms: PayTerms): Promise<PayTerms> {
  const orgId = orgIdOf(actor);
  return transact(ctx, async (tx) => {
    await tx.db.update(organisations).set({ payTerms }).where(eq(organisations.id, orgId));
    const act = { actorId: actor.userId, action: "pay_terms_chosen", facts: payTerms };
    await recordHistory(tx, "organisation", orgId, act);
    refreshScreens(tx, { orgId }, ["payouts", "shifts"]);
    return payTerms;
  });
}

/** After a lack of funds. A payout that is already on its way, or paid, is left as it is. */
export function sendAgain(ctx: Context, actor: Actor, payoutId: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const locks = await lockPayouts(tx, [payoutId]);
    const { payout } = found(locks.find((lock) => lock.payout.orgId === actor.orgId));
    if (payout.status === "failed") throw conflict("payout_is_failed");
    if (payout.step !== "pay") return;
    if (!(await currentPayee(tx, payout)).automatic) throw conflict("rail_is_manual");
    await queuePayouts(tx, locks, { failureReason: null });
    await noteOnPayouts(tx, locks, { actorId: actor.userId, action: "payout_retried" });
  });
}
