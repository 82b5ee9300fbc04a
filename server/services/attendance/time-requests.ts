import { and, eq, sql } from "drizzle-orm";
import type { z } from "zod";
import { allocations } from "@/drizzle/allocations";
import { timeRequests, type TimeRequestRow } from "@/drizzle/attendance";
import { onlyRow } from "@/server/db/database";
import type { Actor } from "@/server/services/actor";
import { noteOnAllocation, sendAllocationNotice } from "@/server/services/allocations/changes";
import {
  changeRequests,
  lockWithFacts,
  onAllocation,
  waitingRequests,
  type LockedWithFacts,
} from "@/server/services/allocations/facts";
import {
  allocationsVisibleTo,
  readAllocation,
  withAllocations,
  type AllocationView,
} from "@/server/services/allocations/queries";
import { reworkHours } from "@/server/services/attendance/rework";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { cutPage, keyset } from "@/server/services/paging";
import { badValue, conflict, found } from "@/server/services/refused";
import { wakeSweeps } from "@/server/services/signals";
import type { askForTime as askContract, timeRequest } from "@/shared/contracts/attendance";
import type { Page, PageQuery } from "@/shared/contracts/fields";
import type { Read } from "@/shared/contracts/route";
import { askedTimeRefusal } from "@/shared/rules/attendance";
import { happenedAt, timeFlags, tooOldRefusal } from "@/shared/rules/event-time";

type TimeRequestView = z.input<typeof timeRequest>;
type Asked = Read<typeof askContract, "body">;

/** A queued request is judged by when it was made, so that days without signal do not use up her week. */
function refuseImpossible(locked: LockedWithFacts, asked: Asked, now: Date): void {
  const { allocation, requests } = locked;
  const queued = timeFlags(asked, now, []).includes("offline");
  const arrivalAt = waitingRequests(locked).find(({ kind }) => kind === "check_in")?.at ?? allocation.checkInAt;
  if (!arrivalAt && !queued && allocation.status === "cancelled") throw conflict("attendance_cancelled");
  if (!arrivalAt && !queued && asked.kind === "check_out") throw conflict("not_checked_in");

  const earlier = requests.filter(({ kind }) => kind === asked.kind).map(({ status }) => status);
  if (earlier.includes("confirmed") || earlier.includes("accepted")) throw conflict("time_already_recorded");
  if (earlier.includes("pending")) throw conflict("time_already_asked");

  const madeAt = happenedAt(asked, now);
  const refusal = tooOldRefusal(madeAt, now) ?? askedTimeRefusal(allocation, { ...asked, arrivalAt, madeAt }, now);
  if (refusal) throw badValue(refusal, "at");
}

async function storeRequest(tx: Transaction, locked: LockedWithFacts, asked: Asked): Promise<TimeRequestRow> {
  refuseImpossible(locked, asked, tx.now);
  const { id: allocationId, professionalId, decidedAt } = locked.allocation;
  const values = { ...asked, allocationId, askedAt: tx.now, status: decidedAt ? "lapsed" : "pending" } as const;
  const request = onlyRow(await tx.db.insert(timeRequests).values(values).returning());
  const action = decidedAt ? "time_asked_after_decision" : (`${asked.kind}_asked` as const);
  const facts = { at: asked.at };
  await noteOnAllocation(tx, locked, { actorId: professionalId, action, facts, note: asked.reason });
  await sendAllocationNotice(tx, locked, decidedAt ? "both" : "organisation", {
    kind: "attendance",
    notice: action,
    payload: facts,
  });
  return request;
}

export function askForTime(ctx: Context, actor: Actor, allocationId: string, asked: Asked): Promise<TimeRequestView> {
  return transact(ctx, async (tx) => {
    const locked = await lockWithFacts(tx, allocationId, actor);
    const repeated = locked.requests.find(({ eventId }) => eventId === asked.eventId?.toLowerCase());
    const request = repeated ?? (await storeRequest(tx, locked, asked));
    return { ...request, allocation: await readAllocation(tx, actor, allocationId) };
  });
}

export async function listTimeRequests(ctx: Context, actor: Actor, query: PageQuery): Promise<Page<TimeRequestView>> {
  const page = keyset(query, "asc", timeRequests.askedAt, timeRequests.id);
  const rows = await ctx.db
    .select({ request: timeRequests })
    .from(timeRequests)
    .innerJoin(allocations, eq(allocations.id, timeRequests.allocationId))
    .where(and(sql`${timeRequests.status} = 'pending'`, allocationsVisibleTo(actor), page.after))
    .orderBy(...page.order)
    .limit(page.limit);
  const requests = rows.map(({ request }) => request);
  return cutPage(await withAllocations(ctx, actor, requests), query.limit, (request) => request.askedAt);
}

export async function endTimeRequest(
  ctx: Context,
  actor: Actor,
  requestId: string,
  status: "confirmed" | "declined" | "withdrawn",
  reason?: string,
): Promise<AllocationView> {
  const { id, allocationId, kind, at } = found(
    (await ctx.db.select().from(timeRequests).where(eq(timeRequests.id, requestId)))[0],
  );
  return onAllocation(ctx, actor, allocationId, async (tx, locked) => {
    const request = waitingRequests(locked).find((waiting) => waiting.id === id);
    if (!request) throw conflict("time_request_closed");
    await changeRequests(tx, [request], { status });
    if (status !== "withdrawn") {
      await sendAllocationNotice(tx, locked, "professional", {
        kind: "attendance",
        notice: `time_${status}`,
        payload: { at },
      });
    }
    await reworkHours(tx, locked, { actorId: actor.userId, action: `${kind}_${status}`, facts: { at }, note: reason });
    // The no-show rule has been waiting for this answer.
    if (locked.allocation.status === "confirmed") wakeSweeps(tx);
  });
}
