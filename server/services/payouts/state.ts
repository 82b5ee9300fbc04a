import { addMilliseconds } from "date-fns/addMilliseconds";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { subMinutes } from "date-fns/subMinutes";
import { desc, eq, sql } from "drizzle-orm";
import { professionals, users } from "@/drizzle/accounts";
import { organisations } from "@/drizzle/organisations";
import { payouts, railChoices, type PayoutRow } from "@/drizzle/payouts";
import { given, onlyRow, prepared } from "@/server/db/database";
import { rowUpdater } from "@/server/db/update-row";
import { noteOnAllocation, sendAllocationNotice, type AllocationAct } from "@/server/services/allocations/changes";
import type { Context, Transaction } from "@/server/services/context";
import type { Message } from "@/server/services/notifications/send-notice";
import type { LockedPayout } from "@/server/services/payouts/lock";
import { wakeSweeps } from "@/server/services/signals";
import { overdueAfterMs, payoutSteps, type PayoutStep } from "@/shared/rules/payouts";
import type { PayoutRail, PixKeyType } from "@/shared/rules/vocabulary";

export interface PixKey {
  pixKeyType: PixKeyType;
  pixKey: string;
}

const holdPayee = prepared((db) => {
  const { pixKeyType, pixKey, cpf } = professionals;
  const name = sql<string>`coalesce(${professionals.payeeName}, ${users.name})`;
  return db
    .select({ key: { pixKeyType, pixKey }, cpf, name, deletedAt: users.deletedAt })
    .from(professionals)
    .innerJoin(users, eq(users.id, professionals.userId))
    .where(eq(professionals.userId, given("professionalId")))
    .for("share", { of: professionals });
});

/** Holds off a change of key until this transaction ends, so that the change cannot miss what it writes. */
export async function currentPayee(
  tx: Transaction,
  professionalId: string,
): Promise<{ key: PixKey; name: string; cpf: string; deletedAt: Date | null }> {
  const payee = onlyRow(await holdPayee(tx.db).execute({ professionalId }));
  if (payee.cpf) return payee;
  // A deleted profile is emptied once all is paid, yet a bank's late answer can still reopen a payout.
  const [retained] = await tx.db
    .select({
      key: { pixKeyType: payouts.pixKeyType, pixKey: payouts.pixKey },
      cpf: payouts.payeeCpf,
      name: payouts.payeeName,
    })
    .from(payouts)
    .where(eq(payouts.professionalId, professionalId))
    .orderBy(desc(payouts.createdAt), desc(payouts.id))
    .limit(1);
  return { ...payee, ...retained };
}

const payerById = prepared((db) =>
  db
    .select({ cnpj: organisations.cnpj, chosen: railChoices.rail })
    .from(organisations)
    .leftJoin(railChoices, eq(railChoices.orgId, organisations.id))
    .where(eq(organisations.id, given("orgId"))),
);

/** `rail` is the organisation's choice, where this server can honour it. */
export async function railsOf(ctx: Context, orgId: string): Promise<{ rail: PayoutRail; hasAutomatic: boolean }> {
  const { cnpj, chosen } = onlyRow(await payerById(ctx.db).execute({ orgId }));
  const hasAutomatic = ctx.gateways.pixRail?.paysFor(cnpj) ?? false;
  const rail = chosen ?? "automatic";
  return { rail: rail === "automatic" && !hasAutomatic ? "pix_code" : rail, hasAutomatic };
}

export async function railOf(ctx: Context, orgId: string): Promise<PayoutRail> {
  return (await railsOf(ctx, orgId)).rail;
}

const updateRow = rowUpdater(payouts);

export async function updatePayout(tx: Transaction, locked: LockedPayout, changes: Partial<PayoutRow>): Promise<void> {
  locked.payout = await updateRow(tx.db, locked.payout.id, changes);
}

/** The organisation's 14 days run only while the next step is its own. */
function organisationClock(payout: PayoutRow, step: PayoutStep | null, now: Date): Partial<PayoutRow> {
  const runs = step !== null && payoutSteps[step].actor === "organisation";
  if (runs && !payout.waitingSince) {
    const waitingSince = subMinutes(now, payout.waitedMinutes);
    return { waitingSince, remindAt: addMilliseconds(waitingSince, overdueAfterMs / 2) };
  }
  if (!runs && payout.waitingSince) {
    return {
      waitingSince: null,
      remindAt: null,
      waitedMinutes: Math.max(0, differenceInMinutes(now, payout.waitingSince)),
    };
  }
  return {};
}

/** The one way that a payout changes step, so that its status and deadlines always follow. No step means paid. */
export function moveTo(
  tx: Transaction,
  locked: LockedPayout,
  step: PayoutStep | null,
  changes: Partial<PayoutRow> = {},
): Promise<void> {
  const status = step ? payoutSteps[step].status : "paid";
  return updatePayout(tx, locked, {
    step,
    status,
    dueAt: null,
    ...organisationClock(locked.payout, step, tx.now),
    ...changes,
  });
}

/** Hands a payout with no live attempt to its organisation's rail. The automatic one sends it at `sendAt`. */
export async function queuePayout(
  tx: Transaction,
  locked: LockedPayout,
  changes: Partial<PayoutRow> = {},
  sendAt = tx.now,
): Promise<void> {
  const idle = { rail: null, ...changes };
  if ((await railOf(tx, locked.payout.orgId)) !== "automatic") return moveTo(tx, locked, "pay", idle);
  await moveTo(tx, locked, "send", { ...idle, dueAt: sendAt });
  wakeSweeps(tx);
}

/** Adds a line to the allocation's timeline. Its sentence can use the payout's `{{amountCents}}`. */
export function noteOnPayout(tx: Transaction, locked: LockedPayout, act: AllocationAct): Promise<void> {
  const { id: payoutId, amountCents } = locked.payout;
  return noteOnAllocation(tx, locked, { ...act, facts: { payoutId, amountCents, ...act.facts } });
}

export function sendPayoutNotice(
  tx: Transaction,
  locked: LockedPayout,
  side: "professional" | "organisation" | "both",
  notice: Message["notice"],
): Promise<void> {
  const { id, allocationId, amountCents } = locked.payout;
  const payload = { payoutId: id, allocationId, amountCents };
  return sendAllocationNotice(tx, locked, side, {
    kind: "payout",
    notice,
    recordType: "payout",
    recordId: id,
    payload,
  });
}

/** Queues it again with all its retries, and tells the organisation if it has to pay by hand. */
export async function startRound(
  tx: Transaction,
  locked: LockedPayout,
  changes: Partial<PayoutRow> = {},
): Promise<void> {
  await queuePayout(tx, locked, { faults: 0, failureReason: null, ...changes });
  if (locked.payout.step === "pay") await sendPayoutNotice(tx, locked, "organisation", "payout_to_pay");
}
