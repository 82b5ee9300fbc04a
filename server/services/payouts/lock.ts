// Locks are taken in this order: shifts, payouts, the payee. A transfer and its attempts have no lock of their own:
// whoever holds all of a transfer's payouts holds it.
import { and, eq, sql, type SQL } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { cases } from "@/drizzle/cases";
import { sites } from "@/drizzle/organisations";
import { payouts, type PayoutRow } from "@/drizzle/payouts";
import { shifts } from "@/drizzle/shifts";
import { transferAttempts, transferLines, transfers, type AttemptRow, type TransferRow } from "@/drizzle/transfers";
import { amongGivenIds } from "@/server/db/by-ids";
import { onlyRow } from "@/server/db/database";
import { statement, type Given } from "@/server/db/statement";
import { givenViewer, type Actor, type Viewer } from "@/server/services/actor";
import type { Locked } from "@/server/services/allocations/changes";
import type { Transaction } from "@/server/services/context";
import { found, notFound } from "@/server/services/refused";
import type { Role } from "@/shared/rules/vocabulary";

/** A payout under its own lock, which is enough for any change but becoming paid or unpaid. `payout` is kept current. */
export interface PayoutLock {
  payout: PayoutRow;
}

/** A payout under its allocation's lock too. Each has its own copy of its allocation. */
export interface LockedPayout extends Locked, PayoutLock {}

export interface TransferLock {
  transfer: TransferRow;
  payouts: PayoutLock[];
}

export interface LockedTransfer extends TransferLock {
  payouts: LockedPayout[];
  /** What each payout came to when the transfer began, by its id. */
  lineCents: Map<string, number>;
  /** Oldest first. */
  attempts: AttemptRow[];
}

export interface LockedAttempt extends LockedTransfer {
  attempt: AttemptRow;
}

export function transfersVisibleTo({ role, userId, orgId }: Viewer): SQL {
  if (role === "professional") return eq(transfers.professionalId, userId);
  if (role === "org_manager") return eq(transfers.orgId, orgId ?? sql`null`);
  return sql`exists (select from ${cases} where ${cases.transferId} = ${transfers.id})`;
}

const lockPayoutRows = statement((db, given: Given<{ ids: string[] }>) =>
  db
    .select({ payout: payouts })
    .from(payouts)
    .where(amongGivenIds(payouts.id, given))
    .orderBy(payouts.id)
    .for("no key update"),
);

/** Oldest first. */
export async function lockPayouts(tx: Transaction, ids: string[]): Promise<PayoutLock[]> {
  return ids.length === 0 ? [] : lockPayoutRows(tx.db, { ids });
}

/** Oldest first. PostgreSQL checks `which` again on each row that it had to wait for. */
export function lockUnpaid(tx: Transaction, ...which: (SQL | undefined)[]): Promise<PayoutLock[]> {
  return tx.db
    .select({ payout: payouts })
    .from(payouts)
    .where(and(sql`${payouts.status} <> 'paid'`, ...which))
    .orderBy(payouts.id)
    .for("no key update");
}

type TransferKey = Partial<Actor> & { transferId: string };

const lockItsShifts = statement((db, given: Given<TransferKey>, role: Role | "timed_rule") => {
  const visible = role === "timed_rule" ? undefined : transfersVisibleTo(givenViewer(role, given));
  return db
    .select({ payoutId: transferLines.payoutId, amountCents: transferLines.amountCents })
    .from(transfers)
    .innerJoin(transferLines, eq(transferLines.transferId, transfers.id))
    .innerJoin(payouts, eq(payouts.id, transferLines.payoutId))
    .innerJoin(allocations, eq(allocations.id, payouts.allocationId))
    .innerJoin(shifts, eq(shifts.id, allocations.shiftId))
    .where(and(eq(transfers.id, given("transferId")), visible))
    .orderBy(shifts.id)
    .for("no key update", { of: shifts });
});

const lockWithAllocations = statement((db, given: Given<{ ids: string[] }>) =>
  db
    .select({ payout: payouts, allocation: allocations, shift: shifts, site: sites })
    .from(payouts)
    .innerJoin(allocations, eq(allocations.id, payouts.allocationId))
    .innerJoin(shifts, eq(shifts.id, allocations.shiftId))
    .innerJoin(sites, eq(sites.id, allocations.siteId))
    .where(amongGivenIds(payouts.id, given))
    .orderBy(payouts.id)
    .for("no key update", { of: payouts }),
);

const withAttempts = statement((db, given: Given<{ transferId: string }>) =>
  db
    .select({ transfer: transfers, attempt: transferAttempts })
    .from(transfers)
    .innerJoin(transferAttempts, eq(transferAttempts.transferId, transfers.id))
    .where(eq(transfers.id, given("transferId")))
    .orderBy(transferAttempts.number),
);

/** Refuses a transfer that the actor may not see. A timed rule passes no actor. */
export async function lockTransfer(tx: Transaction, transferId: string, actor?: Actor): Promise<LockedTransfer> {
  const lines = await lockItsShifts(tx.db, { ...actor, transferId }, actor?.role ?? "timed_rule");
  if (lines.length === 0) throw notFound();
  const lineCents = new Map(lines.map(({ payoutId, amountCents }) => [payoutId, amountCents]));
  // Statements of their own, so that each sees what the last holder of the locks before it wrote.
  const locked = await lockWithAllocations(tx.db, { ids: [...lineCents.keys()] });
  const rows = await withAttempts(tx.db, { transferId });
  return { transfer: onlyRow(rows).transfer, payouts: locked, lineCents, attempts: rows.map(({ attempt }) => attempt) };
}

const transferOfAttempt = statement((db, given: Given<{ attemptId: string }>) =>
  db
    .select({ transferId: transferAttempts.transferId })
    .from(transferAttempts)
    .where(eq(transferAttempts.id, given("attemptId"))),
);

export async function lockAttempt(tx: Transaction, attemptId: string, actor?: Actor): Promise<LockedAttempt> {
  const { transferId } = found((await transferOfAttempt(tx.db, { attemptId }))[0]);
  const locked = await lockTransfer(tx, transferId, actor);
  return { ...locked, attempt: found(locked.attempts.find(({ id }) => id === attemptId)) };
}

/** On the manual rails a transfer has one attempt only. */
export function atLastAttempt(locked: LockedTransfer): LockedAttempt {
  return Object.assign(locked, { attempt: found(locked.attempts.at(-1)) });
}
