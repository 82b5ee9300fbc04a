import { and, eq } from "drizzle-orm";
import { payouts, railChoices } from "@/drizzle/payouts";
import { idsOf } from "@/server/db/by-ids";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { transact, type Context } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { lockPayout, lockPayouts } from "@/server/services/payouts/lock";
import { noteOnPayout, queuePayout, railOf, railsOf } from "@/server/services/payouts/state";
import { badValue, conflict } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";
import { payoutRails, type PayoutRail } from "@/shared/rules/vocabulary";

interface RailChoice {
  rail: PayoutRail;
  available: PayoutRail[];
}

export async function readRailChoice(ctx: Context, actor: Actor): Promise<RailChoice> {
  const { rail, hasAutomatic } = await railsOf(ctx, orgIdOf(actor));
  return { rail, available: payoutRails.filter((each) => each !== "automatic" || hasAutomatic) };
}

/** Payouts that have no live attempt move to the new rail. */
export function chooseRail(ctx: Context, actor: Actor, rail: PayoutRail): Promise<RailChoice> {
  const orgId = orgIdOf(actor);
  return transact(ctx, async (tx) => {
    if (rail === "automatic" && !(await railsOf(tx, orgId)).hasAutomatic)
      throw badValue({ code: "no_automatic_rail" }, "rail");
    await tx.db
      .insert(railChoices)
      .values({ orgId, rail })
      .onConflictDoUpdate({ target: railChoices.orgId, set: { rail } });
    const leftBehind = rail === "automatic" ? "pay" : "send";
    const moving = await tx.db
      .select({ id: payouts.id })
      .from(payouts)
      .where(and(eq(payouts.orgId, orgId), eq(payouts.status, "pending"), eq(payouts.step, leftBehind)));
    for (const locked of await lockPayouts(tx, idsOf(moving))) {
      if (locked.payout.step === leftBehind) await queuePayout(tx, locked);
    }
    await recordHistory(tx, "organisation", orgId, { actorId: actor.userId, action: "rail_chosen", facts: { rail } });
    refreshScreens(tx, { orgId }, ["payouts"]);
    return readRailChoice(tx, actor);
  });
}

/** After a lack of funds. A payout that is already on its way, or paid, is left as it is. */
export function sendAgain(ctx: Context, actor: Actor, payoutId: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const locked = await lockPayout(tx, payoutId, actor);
    if (locked.payout.status === "failed") throw conflict("payout_is_failed");
    if (locked.payout.step !== "pay") return;
    if ((await railOf(tx, locked.payout.orgId)) !== "automatic") throw conflict("rail_is_manual");
    await queuePayout(tx, locked, { failureReason: null });
    await noteOnPayout(tx, locked, { actorId: actor.userId, action: "payout_retried" });
  });
}
