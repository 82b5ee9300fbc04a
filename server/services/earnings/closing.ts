import { and, desc, eq, inArray, sql, type SQL } from "drizzle-orm";
import { users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { timeRequests } from "@/drizzle/attendance";
import { extras } from "@/drizzle/awards";
import { cases } from "@/drizzle/cases";
import { history } from "@/drizzle/history";
import { onlyRow } from "@/server/db/database";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { workedBetween } from "@/server/services/allocations/queries";
import { transact, type Context } from "@/server/services/context";
import { countOf, payoutSums, summedFigures } from "@/server/services/earnings/figures";
import { recordHistory } from "@/server/services/history/record";
import type * as contracts from "@/shared/contracts/earnings";
import type { Read, Written } from "@/shared/contracts/route";
import { bankTimeZone } from "@/shared/rules/bank-account";
import { toReceiveCents } from "@/shared/rules/earnings";
import { monthRange } from "@/shared/rules/months";
import { siteDate } from "@/shared/rules/schedule";

type Closing = Written<typeof contracts.readClosing, "output">;
type ExportRequest = Read<typeof contracts.exportStatement, "query">;

const exported = "statement_exported";
const exportsShown = 3;

/** The export holds whole CPFs, so the organisation can see who took each copy. */
export function logExport(ctx: Context, actor: Actor, facts: ExportRequest): Promise<void> {
  return transact(ctx, (tx) =>
    recordHistory(tx, "organisation", orgIdOf(actor), { actorId: actor.userId, action: exported, facts }),
  );
}

async function latestExports(ctx: Context, orgId: string, month: string): Promise<Closing["exports"]> {
  const rows = await ctx.db
    .select({ at: history.at, name: users.name, facts: history.facts })
    .from(history)
    .innerJoin(users, eq(users.id, history.actorId))
    .where(and(eq(history.recordId, orgId), eq(history.action, exported), sql`${history.facts}->>'month' = ${month}`))
    .orderBy(desc(history.at), desc(history.id))
    .limit(exportsShown);
  return rows.map(({ at, name, facts }) => ({ ...(facts as ExportRequest), at, name: name || null }));
}

const has = (table: typeof cases | typeof extras | typeof timeRequests, which: SQL): SQL =>
  sql`exists (select from ${table} where ${table.allocationId} = ${allocations.id} and ${which})`;

const waiting = {
  unfinished: countOf(inArray(allocations.status, ["confirmed", "checked_in"])),
  unanswered: countOf(sql`${allocations.status} = 'checked_out'
    or ${has(timeRequests, sql`${timeRequests.status} = 'pending'`)} or ${has(extras, sql`${extras.status} = 'asked'`)}`),
  openCases: countOf(has(cases, sql`${cases.closedAt} is null`)),
};

/** Closing is a reading of the month and locks nothing: late evidence or an extra opens it again. */
export async function readClosing(ctx: Context, actor: Actor, month: string): Promise<Closing> {
  const [orgId, now, range] = [orgIdOf(actor), ctx.clock.now(), monthRange(month)];
  const [sums, exports] = await Promise.all([
    ctx.db
      .select({ ...summedFigures, ...waiting })
      .from(allocations)
      .crossJoinLateral(payoutSums(now.toISOString()))
      .where(and(eq(allocations.orgId, orgId), workedBetween(range)))
      .then(onlyRow),
    latestExports(ctx, orgId, month),
  ]);
  const isOpen = sums.unfinished + sums.unanswered + sums.openCases + toReceiveCents(sums) + sums.overpaidCents > 0;
  const settled = siteDate(now, bankTimeZone) > range.to ? "closed" : "running";
  return { ...sums, exports, status: isOpen ? "open" : settled };
}
