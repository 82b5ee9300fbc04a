import {
  changeAllocation,
  sendAllocationNotice,
  type AllocationAct,
  type Locked,
} from "@/server/services/allocations/changes";
import { closeCases } from "@/server/services/cases/open-case";
import type { Transaction } from "@/server/services/context";
import { autoApproveAt } from "@/shared/rules/approval";
import { workedBetween } from "@/shared/rules/attendance";
import type { AllocationFlag, Point } from "@/shared/rules/vocabulary";

/** A time that counts, whether it came from a phone, a manager or a timed rule. */
export interface CountedTime {
  at: Date;
  flags: AllocationFlag[];
  point?: Point | null;
  distanceM?: number | null;
}

export function withFlags(held: AllocationFlag[], added: AllocationFlag[]): AllocationFlag[] {
  return [...new Set([...held, ...added])];
}

/** One message for the gravest flag. A manager who confirmed a time needs none. */
async function sendFlagNotice(tx: Transaction, locked: Locked, flags: AllocationFlag[]): Promise<void> {
  const byGravity = ["clock_suspect", "off_site", "auto_closed", "offline"] as const;
  const flag = byGravity.find((candidate) => flags.includes(candidate));
  if (!flag) return;
  await sendAllocationNotice(tx, locked, "organisation", {
    kind: "attendance",
    notice: `flagged_${flag}`,
    payload: { flags },
  });
}

export async function recordArrival(
  tx: Transaction,
  locked: Locked,
  { at, flags, point = null, distanceM = null }: CountedTime,
  act: AllocationAct,
): Promise<void> {
  const wasNoShow = locked.allocation.status === "no_show";
  const arrival = { checkInAt: at, checkInPoint: point, checkInDistanceM: distanceM };
  const allFlags = withFlags(locked.allocation.flags, flags);
  await changeAllocation(tx, locked, { ...arrival, status: "checked_in", flags: allFlags }, act);
  await sendFlagNotice(tx, locked, flags);
  if (!wasNoShow) return;
  await closeCases(tx, locked, { kinds: ["contest"] });
  await sendAllocationNotice(tx, locked, "both", { kind: "attendance", notice: "no_show_undone" });
}

/** Moves a check-in back to the earlier arrival that a manager has confirmed. */
export function correctArrival(
  tx: Transaction,
  locked: Locked,
  { at, flags }: CountedTime,
  act: AllocationAct,
): Promise<void> {
  const { checkOutAt, flags: held } = locked.allocation;
  const worked = checkOutAt && workedBetween(locked.allocation, at, checkOutAt);
  const arrival = { checkInAt: at, checkInPoint: null, checkInDistanceM: null };
  return changeAllocation(tx, locked, { ...arrival, ...worked, flags: withFlags(held, flags) }, act);
}

/** Also replaces an automatic close. A time before the check-in counts as the check-in's: no minutes, never fewer. */
export async function recordLeaving(
  tx: Transaction,
  locked: Locked,
  { at, flags, point = null, distanceM = null }: CountedTime,
  act: AllocationAct,
): Promise<void> {
  const checkInAt = locked.allocation.checkInAt ?? at;
  const checkOutAt = at < checkInAt ? checkInAt : at;
  const standing = locked.allocation.flags.filter((flag) => flag !== "auto_closed");
  await changeAllocation(
    tx,
    locked,
    {
      ...workedBetween(locked.allocation, checkInAt, checkOutAt),
      status: "checked_out",
      flags: withFlags(standing, flags),
      checkOutAt,
      checkOutPoint: point,
      checkOutDistanceM: distanceM,
      autoApproveAt: autoApproveAt(tx.now),
    },
    act,
  );
  await sendFlagNotice(tx, locked, flags);
}
