import { onlyRow } from "@/server/db/database";
import type { Transaction } from "@/server/services/context";
import { dropTransfer, lockTransfersOf } from "@/server/services/payouts/call-off";
import { atLastAttempt, lockAttempt, lockPayouts } from "@/server/services/payouts/lock";
import { applyOutcome } from "@/server/services/payouts/outcomes";
import { currentPayee } from "@/server/services/payouts/payee";
import { groupPayouts } from "@/server/services/payouts/queue";
import { orderFor, placeOrders } from "@/server/services/payouts/start-transfers";
import { changePayouts } from "@/server/services/payouts/state";
import { badValue, conflict, notFound } from "@/server/services/refused";
import { instantAt } from "@/shared/rules/schedule";
import type { Withholding } from "@/shared/rules/withholdings";

interface StatementLine {
  reference: string;
  paidOn: string;
  /** For a payment whose transfer the backup does not hold. */
  withholdings?: Withholding[];
}

/** After a restore: the bank's statement shows that these payouts of one payee were paid since the backup was made. */
export async function recordPaidOutside(tx: Transaction, payoutIds: string[], line: StatementLine): Promise<void> {
  const locks = await lockPayouts(tx, payoutIds);
  if (locks.length < new Set(payoutIds).size) throw notFound();
  if (locks.some(({ payout }) => payout.status === "paid")) throw conflict("payout_is_paid");
  if (groupPayouts(locks, ({ orgId, professionalId }) => orgId + professionalId).length > 1) {
    throw badValue({ code: "transfer_two_payees" });
  }
  const outcome = { type: "paid", providerRef: line.reference, paidOn: line.paidOn } as const;

  const holders = await lockTransfersOf(tx, locks, ["at_bank", "retrying", "code_open", "in_file"]);
  const same = holders.find(
    ({ transfer, payouts }) =>
      payouts.length === locks.length && locks.every(({ payout }) => payout.transferId === transfer.id),
  );
  if (same) return void (await applyOutcome(tx, atLastAttempt(same), outcome, null));

  for (const holder of holders) await dropTransfer(tx, holder, null);
  await changePayouts(tx, locks, { move: "list" });
  const order = orderFor(await currentPayee(tx, onlyRow(locks).payout), locks);
  // The transfer is dated to the day on which it really began, since no payment can be earlier than that.
  const noon = instantAt(line.paidOn, "12:00", "America/Sao_Paulo");
  const then = { ...tx, now: noon < tx.now ? noon : tx.now };
  const withholdings = line.withholdings ?? order.withholdings;
  const { attempt } = onlyRow(await placeOrders(then, [{ ...order, withholdings }], "pix_code", null));
  await applyOutcome(tx, await lockAttempt(tx, attempt.id), outcome, null);
}
