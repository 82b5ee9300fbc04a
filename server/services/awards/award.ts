import { and, eq, sum } from "drizzle-orm";
import { v7 } from "uuid";
import { awardLines, type AwardLineRow } from "@/drizzle/awards";
import { rowInserter } from "@/server/db/insert-row";
import { changeAllocation, type AllocationAct, type Locked } from "@/server/services/allocations/changes";
import { settlePaidStatus } from "@/server/services/allocations/settle-paid";
import type { Transaction } from "@/server/services/context";
import { reducePayouts } from "@/server/services/payouts/corrections";
import { createPayout } from "@/server/services/payouts/create-payout";
import type { ExtraKind } from "@/shared/rules/extras";
import { hoursFor } from "@/shared/rules/hours";

const insertLine = rowInserter(awardLines);

async function addLine(
  tx: Transaction,
  { allocation }: Locked,
  line: Pick<AwardLineRow, "kind" | "amountCents"> & { minutes?: number },
  { actorId, note }: AllocationAct,
): Promise<void> {
  if (line.amountCents === 0) return;
  await insertLine(tx.db, {
    ...line,
    id: v7(),
    allocationId: allocation.id,
    reason: note,
    awardedBy: actorId,
    awardedAt: tx.now,
  });
}

async function owe(tx: Transaction, locked: Locked, dueCents: number): Promise<void> {
  if (dueCents > 0) await createPayout(tx, locked, dueCents);
  if (dueCents === 0 || locked.allocation.status === "paid") await settlePaidStatus(tx, locked);
}

async function forgivenCents(tx: Transaction, { allocation }: Locked): Promise<number> {
  if (allocation.extraCents === 0) return 0;
  const [total] = await tx.db
    .select({ cents: sum(awardLines.amountCents) })
    .from(awardLines)
    .where(and(eq(awardLines.allocationId, allocation.id), eq(awardLines.kind, "forgiven")));
  return Number(total?.cents ?? 0);
}

/**
 * Sets the awarded minutes, adds a line for the difference and makes the payouts follow. A fall comes off the payouts
 * not yet sent, and the rest is overpaid. A rise is first met by what she was overpaid for these same hours. An award
 * that is not `final` leaves the rest with a reviewer.
 */
export async function awardHours(
  tx: Transaction,
  locked: Locked,
  { minutes, final }: { minutes: number; final: boolean },
  act: AllocationAct,
): Promise<void> {
  const before = locked.allocation;
  const { amountCents } = hoursFor(before, minutes);
  const changeCents = amountCents - (before.awardedCents - before.extraCents);
  const riseCents = Math.max(0, changeCents);
  const newlyOverpaid = changeCents < 0 ? await reducePayouts(tx, locked, -changeCents) : 0;
  const fromOverpaid = Math.min(riseCents, before.overpaidCents);
  const fromForgiven = Math.min(riseCents - fromOverpaid, await forgivenCents(tx, locked));

  const kind = before.approvedAt || changeCents < 0 ? "correction" : "hours";
  await addLine(tx, locked, { kind, amountCents: changeCents, minutes: minutes - (before.awardedMinutes ?? 0) }, act);
  await addLine(tx, locked, { kind: "forgiven", amountCents: -fromForgiven }, act);
  const extraCents = before.extraCents - fromForgiven;
  await changeAllocation(
    tx,
    locked,
    {
      ...(final ? { move: "award", approvedAt: before.approvedAt ?? tx.now, amountCents } : { move: "award_part" }),
      awardedMinutes: minutes,
      awardedCents: amountCents + extraCents,
      extraCents,
      overpaidCents: before.overpaidCents + newlyOverpaid - fromOverpaid,
      autoApproveAt: null,
      decidedAt: act.action === "hours_decided" ? tx.now : undefined,
    },
    { ...act, facts: { minutes, amountCents } },
  );
  await owe(tx, locked, riseCents - fromOverpaid - fromForgiven);
}

function withExtra({ allocation }: Locked, cents: number): { awardedCents: number; extraCents: number } {
  return { awardedCents: allocation.awardedCents + cents, extraCents: allocation.extraCents + cents };
}

export async function awardExtra(
  tx: Transaction,
  locked: Locked,
  { kind, amountCents }: { kind: ExtraKind; amountCents: number },
  by: Pick<AllocationAct, "actorId" | "note">,
): Promise<void> {
  const act: AllocationAct = { ...by, action: "extra_awarded", facts: { kind, amountCents } };
  await addLine(tx, locked, { kind, amountCents }, act);
  await changeAllocation(tx, locked, withExtra(locked, amountCents), act);
  await owe(tx, locked, amountCents);
}

/** No money moves: what is forgiven joins the award, and what was returned is only recorded. */
export async function closeOverpayment(
  tx: Transaction,
  locked: Locked,
  outcome: "returned" | "forgiven",
  by: Pick<AllocationAct, "actorId" | "note">,
): Promise<void> {
  const { overpaidCents: amountCents, returnedCents } = locked.allocation;
  const act: AllocationAct = { ...by, action: `overpayment_${outcome}`, facts: { amountCents } };
  if (outcome === "forgiven") await addLine(tx, locked, { kind: outcome, amountCents }, act);
  const kept = outcome === "forgiven" ? withExtra(locked, amountCents) : { returnedCents: returnedCents + amountCents };
  await changeAllocation(tx, locked, { ...kept, overpaidCents: 0 }, act);
}
