import { randomBytes } from "node:crypto";
import { v7 } from "uuid";
import { transferAttempts, transferLines, transfers, type AttemptRow, type TransferRow } from "@/drizzle/transfers";
import { onlyRow } from "@/server/db/database";
import { rowsInserter } from "@/server/db/many-rows";
import { orgIdOf, type Actor } from "@/server/services/actor";
import type { Transaction } from "@/server/services/context";
import { refuseWhilePaymentsHeld } from "@/server/services/payment-hold";
import { freeFromRetries } from "@/server/services/payouts/call-off";
import { lockPayouts, type PayoutLock, type TransferLock } from "@/server/services/payouts/lock";
import { currentPayees, type Payee } from "@/server/services/payouts/payee";
import { groupPayouts } from "@/server/services/payouts/queue";
import { changePayouts } from "@/server/services/payouts/state";
import { noteOnPayouts } from "@/server/services/payouts/notices";
import { badValue, conflict, found, notFound } from "@/server/services/refused";
import type { PayoutRail } from "@/shared/rules/vocabulary";
import { byKind, sumCents, withholdingsRefusal, type Withholding } from "@/shared/rules/withholdings";

/** All that differs between the rails until an outcome arrives. */
const starts = {
  automatic: { state: "at_bank", move: "send", action: "payout_sent" },
  pix_code: { state: "code_open", move: "show_code", action: "payout_code_opened" },
  bank_file: { state: "in_file", move: "file", action: "payout_filed" },
} as const;

/** What one Pix is to pay. */
export interface Order {
  payee: Payee;
  payouts: PayoutLock[];
  withholdings: Withholding[];
}

export interface Started extends TransferLock {
  attempt: AttemptRow;
}

const addTransfers = rowsInserter(transfers);
const addLines = rowsInserter(transferLines);
const addAttempts = rowsInserter(transferAttempts);

const unanswered = {
  status: "live",
  endedAt: null,
  providerRef: null,
  bankReference: null,
  paidCents: null,
  paidOn: null,
  rejection: null,
  bankCode: null,
} as const;

/** Gives each transfer its one live attempt. Commit that before anything is sent or shown. */
export async function startAttempts(
  tx: Transaction,
  locks: TransferLock[],
  { number, startedBy }: Pick<AttemptRow, "number" | "startedBy">,
): Promise<Started[]> {
  const { rail } = onlyRow(locks).transfer;
  const start = { ...unanswered, number, rail, startedAt: tx.now, startedBy, heard: [] };
  const started = locks.map((lock) => {
    const id = randomBytes(10).toString("hex").toUpperCase();
    return { ...lock, attempt: { ...start, id, transferId: lock.transfer.id } };
  });
  await addAttempts(
    tx.db,
    started.map(({ attempt }) => attempt),
  );
  const byPayee = new Map(locks.map(({ transfer }) => [transfer.professionalId, transfer]));
  const payouts = locks.flatMap((lock) => lock.payouts);
  await changePayouts(tx, payouts, ({ professionalId }) => {
    const { id: transferId, pixKeyType, pixKey } = found(byPayee.get(professionalId));
    return { move: starts[rail].move, transferId, rail, pixKeyType, pixKey, withholdings: null, failureReason: null };
  });
  await noteOnPayouts(tx, payouts, { actorId: startedBy, action: starts[rail].action });
  return started;
}

export function grossOf(locks: PayoutLock[]): number {
  return sumCents(locks.map(({ payout }) => payout));
}

function transferFor({ payee, payouts, withholdings }: Order, rail: PayoutRail, now: Date): TransferRow {
  const { orgId, professionalId } = onlyRow(payouts).payout;
  const grossCents = grossOf(payouts);
  const refusal = withholdingsRefusal(grossCents, withholdings);
  if (refusal) throw badValue(refusal, "withholdings");
  return {
    id: v7(),
    orgId,
    professionalId,
    rail,
    state: starts[rail].state,
    ...payee.holder,
    ...payee.key,
    keyReplacedAt: null,
    grossCents,
    withholdings,
    netCents: grossCents - sumCents(withholdings),
    dueAt: rail === "automatic" ? now : null,
    providerRef: null,
    failureReason: null,
    createdAt: now,
    paidAt: null,
    paidOn: null,
  };
}

/** Every rail starts here, with the same few statements for one payee or for hundreds. */
export async function placeOrders(
  tx: Transaction,
  orders: Order[],
  rail: PayoutRail,
  actorId: string | null,
): Promise<Started[]> {
  const locks = orders.map((order) => ({ transfer: transferFor(order, rail, tx.now), payouts: order.payouts }));
  const lines = locks.flatMap(({ transfer: { id: transferId }, payouts }) =>
    payouts.map(({ payout }) => ({ transferId, payoutId: payout.id, amountCents: payout.amountCents, live: true })),
  );
  await addTransfers(
    tx.db,
    locks.map(({ transfer }) => transfer),
  );
  await addLines(tx.db, lines);
  return startAttempts(tx, locks, { number: 1, startedBy: actorId });
}

export function orderFor(payee: Payee, payouts: PayoutLock[]): Order {
  return { payee, payouts, withholdings: byKind(payouts.flatMap(({ payout }) => payout.withholdings ?? [])) };
}

/** Locks the organisation's payouts as an order for each payee, by name. It refuses if any cannot be paid now. */
export async function lockOrders(tx: Transaction, actor: Actor, payoutIds: string[]): Promise<Order[]> {
  const orgId = orgIdOf(actor);
  const distinctIds = [...new Set(payoutIds.map((id) => id.toLowerCase()))];
  const locks = (await lockPayouts(tx, distinctIds)).filter(({ payout }) => payout.orgId === orgId);
  if (locks.length < distinctIds.length) throw notFound();
  for (const { id: payoutId, status, step, transferId } of locks.map(({ payout }) => payout)) {
    if (step === "held") throw conflict("payout_is_held", { payoutId });
    if (status !== "pending") throw conflict(`payout_is_${status}`, { payoutId, ...(transferId && { transferId }) });
  }
  await freeFromRetries(tx, locks);
  const groups = groupPayouts(locks, ({ professionalId }) => professionalId);
  const payeeIdOf = (group: PayoutLock[]): string => onlyRow(group).payout.professionalId;
  const payees = await currentPayees(tx, orgId, groups.map(payeeIdOf));
  const { compare } = new Intl.Collator("pt-BR");
  return groups
    .map((group) => orderFor(found(payees.get(payeeIdOf(group))), group))
    .sort((a, b) => compare(a.payee.holder.payeeName, b.payee.holder.payeeName));
}

/** One transfer for each payee of these payouts, with the withholdings that were entered for them. */
export async function startTransfers(
  tx: Transaction,
  actor: Actor,
  payoutIds: string[],
  rail: PayoutRail,
): Promise<Started[]> {
  await refuseWhilePaymentsHeld(tx);
  return placeOrders(tx, await lockOrders(tx, actor, payoutIds), rail, actor.userId);
}
