import { and, desc, eq, sql } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { sites } from "@/drizzle/organisations";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { workedBetween } from "@/server/services/allocations/queries";
import type { Context } from "@/server/services/context";
import { hasAmount, monthName, monthOfWork, payoutSums, summedFigures } from "@/server/services/earnings/figures";
import type * as contracts from "@/shared/contracts/earnings";
import type { Written } from "@/shared/contracts/route";
import { addUp } from "@/shared/rules/earnings";
import { groupedBy } from "@/shared/rules/grouped";
import { yearOf, yearRange } from "@/shared/rules/months";

export async function listStatements(
  ctx: Context,
  actor: Actor,
  year: number,
): Promise<Written<typeof contracts.listStatements, "output">> {
  const worked = and(eq(allocations.orgId, orgIdOf(actor)), hasAmount);
  const name = sql<string>`(select ${sites.name} from ${sites} where ${eq(sites.id, allocations.siteId)})`;
  const cells = await ctx.db
    .select({ month: monthName(monthOfWork), id: allocations.siteId, name, ...summedFigures })
    .from(allocations)
    .crossJoinLateral(payoutSums(ctx.clock.now().toISOString()))
    .where(and(worked, workedBetween(yearRange(year))))
    .groupBy(monthOfWork, allocations.siteId)
    .orderBy(desc(monthOfWork), name, allocations.siteId);
  const [first] = await ctx.db
    .select({ date: allocations.siteDate })
    .from(allocations)
    .where(worked)
    .orderBy(allocations.startsAt)
    .limit(1);
  return {
    months: groupedBy(cells, (cell) => cell.month).map((own) => ({ month: own[0].month, ...addUp(own), sites: own })),
    firstYear: first ? yearOf(first.date) : null,
  };
}
