import { and, eq } from "drizzle-orm";
import { applications } from "@/drizzle/applications";
import { shifts } from "@/drizzle/shifts";
import { idsOf } from "@/server/db/by-ids";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { readApplications } from "@/server/services/applications/queries";
import type { Context } from "@/server/services/context";
import { cutPage, keyset } from "@/server/services/paging";
import { stillHiring, waitingOnShift } from "@/server/services/shifts/queries";
import type { PageQuery } from "@/shared/contracts/fields";
import type * as contracts from "@/shared/contracts/rota";
import type { Written } from "@/shared/contracts/route";

export async function listWaitingApplicants(
  ctx: Context,
  actor: Actor,
  query: PageQuery,
): Promise<Written<typeof contracts.listWaitingApplicants, "output">> {
  const page = keyset(query, "asc", shifts.startsAt, applications.id);
  const onPage = await ctx.db
    .select({ id: applications.id })
    .from(shifts)
    .innerJoin(applications, waitingOnShift)
    .where(and(eq(shifts.orgId, orgIdOf(actor)), stillHiring(ctx.clock.now()), page.after))
    .orderBy(...page.order)
    .limit(page.limit);
  return cutPage(await readApplications(ctx, actor, idsOf(onPage)), query.limit, (row) => row.shift.startsAt);
}
