import { and, count, eq, sql, type SQL } from "drizzle-orm";
import { users } from "@/drizzle/accounts";
import { credentials } from "@/drizzle/credentials";
import type { Context } from "@/server/services/context";
import { present } from "@/server/services/credentials/held";
import { matchesPerson } from "@/server/services/credentials/search";
import { cutPage, keyset } from "@/server/services/paging";
import type * as contracts from "@/shared/contracts/credential-review";
import type { Read, Written } from "@/shared/contracts/route";

function waiting(ctx: Context, { councilType, councilUf, search }: contracts.QueueFilters): SQL | undefined {
  const person = matchesPerson(ctx, search);
  return and(
    sql`${credentials.status} = 'pending'`,
    councilType && eq(credentials.councilType, councilType),
    councilUf && eq(credentials.councilUf, councilUf),
    // Asked of each holder in the queue, who are far fewer than all who share a name.
    person && sql`(select ${person} from ${users} where ${users.id} = ${credentials.userId})`,
  );
}

export async function listQueue(
  ctx: Context,
  query: Read<typeof contracts.listQueue, "query">,
): Promise<Written<typeof contracts.listQueue, "output">> {
  const page = keyset(query, "asc", credentials.submittedAt, credentials.id);
  const rows = await ctx.db
    .select({ credential: credentials, professional: { id: users.id, name: users.name } })
    .from(credentials)
    .innerJoin(users, eq(users.id, credentials.userId))
    .where(and(waiting(ctx, query), page.after))
    .orderBy(...page.order)
    .limit(page.limit);
  const items = rows.map(({ credential, professional }) => ({ ...present(credential), professional }));
  return cutPage(items, query.limit, (item) => item.submittedAt);
}

export async function countQueue(
  ctx: Context,
  filters: contracts.QueueFilters,
): Promise<Written<typeof contracts.countQueue, "output">> {
  const rows = await ctx.db
    .select({ councilType: credentials.councilType, pending: count() })
    .from(credentials)
    .where(waiting(ctx, filters))
    .groupBy(credentials.councilType);
  return {
    total: rows.reduce((sum, row) => sum + row.pending, 0),
    byCouncil: Object.fromEntries(rows.map((row) => [row.councilType, row.pending])),
  };
}
