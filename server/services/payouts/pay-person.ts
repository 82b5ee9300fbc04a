// What a manager does to pay one person.
import { onlyRow } from "@/server/db/database";
import type { Actor } from "@/server/services/actor";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { refuseWhilePaymentsHeld } from "@/server/services/payment-hold";
import { grossOf, lockOrders, placeOrders, type Order } from "@/server/services/payouts/start-transfers";
import { changePayouts } from "@/server/services/payouts/state";
import { refreshBothSides } from "@/server/services/payouts/notices";
import { badValue, conflict } from "@/server/services/refused";
import { wakeSweeps } from "@/server/services/signals";
import type { Read } from "@/shared/contracts/route";
import type * as contracts from "@/shared/contracts/transfers";
import { withholdingsRefusal } from "@/shared/rules/withholdings";

async function lockOneOrder(tx: Transaction, actor: Actor, payoutIds: string[]): Promise<Order> {
  const orders = await lockOrders(tx, actor, payoutIds);
  if (orders.length > 1) throw badValue({ code: "transfer_two_payees" }, "payoutIds");
  return onlyRow(orders);
}

/** Answers the new transfer's id. */
export function createTransfer(
  ctx: Context,
  actor: Actor,
  { payoutIds, withholdings, rail, asEntered }: Read<typeof contracts.createTransfer, "body">,
): Promise<string> {
  return transact(ctx, async (tx) => {
    await refuseWhilePaymentsHeld(tx);
    const order = await lockOneOrder(tx, actor, payoutIds);
    if (rail === "automatic") {
      if (!order.payee.automatic) throw conflict("rail_is_manual");
      wakeSweeps(tx);
    }
    return onlyRow(await placeOrders(tx, [asEntered ? order : { ...order, withholdings }], rail, actor.userId)).transfer
      .id;
  });
}

/** The first of the payouts carries them until a transfer takes it. */
export function enterWithholdings(
  ctx: Context,
  actor: Actor,
  { payoutIds, withholdings }: Read<typeof contracts.enterWithholdings, "body">,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const { payouts } = await lockOneOrder(tx, actor, payoutIds);
    const refusal = withholdingsRefusal(grossOf(payouts), withholdings);
    if (refusal) throw badValue(refusal, "withholdings");
    const carrier = withholdings.length > 0 && onlyRow(payouts).payout;
    await changePayouts(tx, payouts, (payout) => ({ withholdings: payout === carrier ? withholdings : null }));
    refreshBothSides(tx, payouts);
  });
}
