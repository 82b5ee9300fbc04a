import { and, asc, eq, inArray, isNotNull, isNull, notInArray } from "drizzle-orm";
import { cases } from "@/drizzle/cases";
import type { Actor } from "@/server/services/actor";
import { readAllocation, withAllocations, type AllocationView } from "@/server/services/allocations/queries";
import type { Context } from "@/server/services/context";
import { cutPage, keyset } from "@/server/services/paging";
import { found } from "@/server/services/refused";
import type { listCases as listContract } from "@/shared/contracts/cases";
import type { Page } from "@/shared/contracts/fields";
import type { Read } from "@/shared/contracts/route";
import { hoursCaseKinds } from "@/shared/rules/vocabulary";

type CaseRow = typeof cases.$inferSelect;
type CaseView = CaseRow & { allocation: AllocationView };

export async function listCases(
  ctx: Context,
  actor: Actor,
  query: Read<typeof listContract, "query">,
): Promise<Page<CaseView>> {
  const open = query.status === "open";
  const page = keyset(query, open ? "asc" : "desc", cases.openedAt, cases.id);
  const ofKind =
    query.about &&
    (query.about === "hours" ? inArray : notInArray)(cases.kind, [...hoursCaseKinds, "unanswered_extra"]);
  const rows = await ctx.db
    .select()
    .from(cases)
    .where(and((open ? isNull : isNotNull)(cases.closedAt), ofKind, page.after))
    .orderBy(...page.order)
    .limit(page.limit);
  return cutPage(await withAllocations(ctx, actor, rows), query.limit, (view) => view.openedAt);
}

export async function readCase(ctx: Context, actor: Actor, caseId: string): Promise<CaseView> {
  const row = found((await ctx.db.select().from(cases).where(eq(cases.id, caseId)))[0]);
  return { ...row, allocation: await readAllocation(ctx, actor, row.allocationId) };
}

export async function listAllocationCases(ctx: Context, actor: Actor, allocationId: string): Promise<Page<CaseRow>> {
  await readAllocation(ctx, actor, allocationId);
  const items = await ctx.db
    .select()
    .from(cases)
    .where(eq(cases.allocationId, allocationId))
    .orderBy(asc(cases.openedAt), asc(cases.id));
  return { items, nextCursor: null };
}
