import { and, eq } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { sites } from "@/drizzle/organisations";
import { payouts, type PayoutRow } from "@/drizzle/payouts";
import { shifts } from "@/drizzle/shifts";
import { amongGivenIds } from "@/server/db/by-ids";
import { onlyRow, prepared } from "@/server/db/database";
import { givenViewer, type Actor } from "@/server/services/actor";
import type { Locked } from "@/server/services/allocations/changes";
import { allocationsVisibleTo } from "@/server/services/allocations/queries";
import type { Transaction } from "@/server/services/context";
import { notFound } from "@/server/services/refused";
import type { Role } from "@/shared/rules/vocabulary";

/** A payout under its allocation's lock and its own. `updatePayout` keeps `payout` current. */
export interface LockedPayout extends Locked {
  payout: PayoutRow;
}

const lockTheirShifts = prepared((db, role: Role | "timed_rule") => {
  const visible = role === "timed_rule" ? undefined : allocationsVisibleTo(givenViewer(role));
  return db
    .select({ payoutId: payouts.id })
    .from(payouts)
    .innerJoin(allocations, eq(allocations.id, payouts.allocationId))
    .innerJoin(shifts, eq(shifts.id, allocations.shiftId))
    .where(and(amongGivenIds(payouts.id), visible))
    .orderBy(shifts.id)
    .for("no key update", { of: shifts });
});

const lockRows = prepared((db) =>
  db
    .select({ payout: payouts, allocation: allocations, shift: shifts, site: sites })
    .from(payouts)
    .innerJoin(allocations, eq(allocations.id, payouts.allocationId))
    .innerJoin(shifts, eq(shifts.id, allocations.shiftId))
    .innerJoin(sites, eq(sites.id, allocations.siteId))
    .where(amongGivenIds(payouts.id))
    .orderBy(payouts.id)
    .for("no key update", { of: payouts }),
);

/**
 * Locks these distinct payouts, and answers them by id. It refuses if the actor may not see one; a timed rule passes no
 * actor. Each has its own copy of its allocation, so work that changes allocations takes one payout at a time.
 */
export async function lockPayouts(tx: Transaction, ids: string[], actor?: Actor): Promise<LockedPayout[]> {
  const visible = await lockTheirShifts(tx.db, actor?.role ?? "timed_rule").execute({ ...actor, ids });
  if (visible.length < ids.length) throw notFound();
  // A statement of its own, so that it sees what the locks' last holders wrote.
  return lockRows(tx.db).execute({ ids });
}

export async function lockPayout(tx: Transaction, payoutId: string, actor?: Actor): Promise<LockedPayout> {
  return onlyRow(await lockPayouts(tx, [payoutId], actor));
}
