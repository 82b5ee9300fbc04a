import { and, eq, sql } from "drizzle-orm";
import type { z } from "zod";
import { allocations } from "@/drizzle/allocations";
import { timeRequests, type TimeRequestRow } from "@/drizzle/attendance";
import { onlyRow } from "@/server/db/database";
import type { Actor } from "@/server/services/actor";
import {
  lockAllocation,
  noteOnAllocation,
  sendAllocationNotice,
  type Locked,
} from "@/server/services/allocations/changes";
import {
  allocationsVisibleTo,
  readAllocation,
  readAllocations,
  type AllocationView,
} from "@/server/services/allocations/queries";
import { endRequests, pendingRequests } from "@/server/services/attendance/pending-requests";
import {
  correctArrival,
  recordArrival,
  recordLeaving,
  type CountedTime,
} from "@/server/services/attendance/record-times";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { cutPage, keyset } from "@/server/services/paging";
import { badValue, conflict, found } from "@/server/services/refused";
import { wakeSweeps } from "@/server/services/signals";
import type { askForTime as askContract, timeRequest } from "@/shared/contracts/attendance";
import type { Page, PageQuery } from "@/shared/contracts/fields";
import type { Read } from "@/shared/contracts/route";
import { askedTimeRefusal, awaitsArrival, awaitsLeaving, type EventKind } from "@/shared/rules/attendance";

type TimeRequestView = z.input<typeof timeRequest>;

/** The hours are undecided, and no real check-out has made a leaving time pointless. */
const answerable = sql`(${timeRequests.status} = 'pending' and (
  ${allocations.status} in ('confirmed', 'no_show', 'checked_in') or (${allocations.status} = 'checked_out'
    and (${timeRequests.kind} = 'check_in' or 'auto_closed' = any(${allocations.flags})))))`;

function requireOpenTime({ allocation }: Locked, kind: EventKind, arrivalAsked: boolean): void {
  if (allocation.status === "cancelled") throw conflict("attendance_cancelled");
  if (kind === "check_out" && awaitsArrival(allocation)) {
    if (!arrivalAsked) throw conflict("not_checked_in");
  } else if (!(kind === "check_in" ? awaitsArrival : awaitsLeaving)(allocation)) {
    throw conflict("time_already_recorded");
  }
}

export function askForTime(
  ctx: Context,
  actor: Actor,
  allocationId: string,
  asked: Read<typeof askContract, "body">,
): Promise<TimeRequestView> {
  return transact(ctx, async (tx) => {
    const locked = await lockAllocation(tx, allocationId, actor);
    const pending = await pendingRequests(tx, locked);
    requireOpenTime(locked, asked.kind, "check_in" in pending);
    if (pending[asked.kind]) throw conflict("time_already_asked");
    const arrivalAt = locked.allocation.checkInAt ?? pending.check_in?.at;
    const refusal = askedTimeRefusal(locked.allocation, { ...asked, arrivalAt }, tx.now);
    if (refusal) throw badValue(refusal, "at");

    const request = onlyRow(
      await tx.db
        .insert(timeRequests)
        .values({ ...asked, allocationId, askedAt: tx.now })
        .returning(),
    );
    const action = `${asked.kind}_asked` as const;
    await noteOnAllocation(tx, locked, { actorId: actor.userId, action, facts: { at: asked.at }, note: asked.reason });
    await sendAllocationNotice(tx, locked, "organisation", {
      kind: "attendance",
      notice: action,
      payload: { at: asked.at },
    });
    return { ...request, allocation: await readAllocation(tx, actor, allocationId) };
  });
}

export async function listTimeRequests(ctx: Context, actor: Actor, query: PageQuery): Promise<Page<TimeRequestView>> {
  const page = keyset(query, "asc", timeRequests.askedAt, timeRequests.id);
  const rows = await ctx.db
    .select({ request: timeRequests })
    .from(timeRequests)
    .innerJoin(allocations, eq(allocations.id, timeRequests.allocationId))
    .where(and(answerable, allocationsVisibleTo(actor), page.after))
    .orderBy(...page.order)
    .limit(page.limit);
  const ids = rows.map(({ request }) => request.allocationId);
  const about = await readAllocations(ctx, actor, ids);
  const requests = rows.map(({ request }) => ({
    ...request,
    allocation: found(about.find(({ id }) => id === request.allocationId)),
  }));
  return cutPage(requests, query.limit, (request) => request.askedAt);
}

function answer(
  ctx: Context,
  actor: Actor,
  requestId: string,
  decide: (tx: Transaction, locked: Locked, request: TimeRequestRow) => Promise<void>,
): Promise<AllocationView> {
  return transact(ctx, async (tx) => {
    const request = found((await tx.db.select().from(timeRequests).where(eq(timeRequests.id, requestId)))[0]);
    const locked = await lockAllocation(tx, request.allocationId, actor);
    const [open] = await tx.db
      .select({ id: timeRequests.id })
      .from(timeRequests)
      .innerJoin(allocations, eq(allocations.id, timeRequests.allocationId))
      .where(and(eq(timeRequests.id, requestId), answerable));
    if (!open) throw conflict("time_request_closed");
    await decide(tx, locked, request);
    return readAllocation(tx, actor, request.allocationId);
  });
}

export function confirmTimeRequest(ctx: Context, actor: Actor, requestId: string): Promise<AllocationView> {
  return answer(ctx, actor, requestId, async (tx, locked, { kind, at }) => {
    if (kind === "check_out" && awaitsArrival(locked.allocation)) throw conflict("arrival_first");
    const time: CountedTime = { at, flags: ["manager_confirmed"] };
    const act = { actorId: actor.userId, action: `${kind}_confirmed`, facts: { at } } as const;
    await endRequests(tx, locked, [kind], "confirmed");
    const arrive = locked.allocation.checkInAt ? correctArrival : recordArrival;
    await (kind === "check_in" ? arrive : recordLeaving)(tx, locked, time, act);
    await sendAllocationNotice(tx, locked, "professional", {
      kind: "attendance",
      notice: "time_confirmed",
      payload: { at },
    });
  });
}

export function declineTimeRequest(
  ctx: Context,
  actor: Actor,
  requestId: string,
  reason: string,
): Promise<AllocationView> {
  return answer(ctx, actor, requestId, async (tx, locked, { kind, at }) => {
    await endRequests(tx, locked, [kind], "declined");
    // With no arrival there is nothing to leave, and the no-show rule stops waiting.
    if (kind === "check_in" && awaitsArrival(locked.allocation)) {
      await endRequests(tx, locked, ["check_out"], "lapsed");
      wakeSweeps(tx);
    }
    const act = { actorId: actor.userId, action: `${kind}_declined`, facts: { at }, note: reason } as const;
    await noteOnAllocation(tx, locked, act);
    await sendAllocationNotice(tx, locked, "professional", {
      kind: "attendance",
      notice: "time_declined",
      payload: { at },
    });
  });
}
