import { and, desc, eq, inArray, isNotNull, isNull, type SQL } from "drizzle-orm";
import { professionals, users } from "@/drizzle/accounts";
import { suspensions } from "@/drizzle/credentials";
import { history } from "@/drizzle/history";
import { organisations } from "@/drizzle/organisations";
import { idsOf } from "@/server/db/by-ids";
import type { Context } from "@/server/services/context";
import { credentialsOf } from "@/server/services/credentials/held";
import { peopleByIds, readPerson } from "@/server/services/credentials/people";
import { actsOn, recordsOf } from "@/server/services/credentials/records";
import { hasWords, matchesPerson } from "@/server/services/credentials/search";
import { cutPage, keyset } from "@/server/services/paging";
import type * as contracts from "@/shared/contracts/directory";
import type { Read, Written } from "@/shared/contracts/route";
import { readCnpj } from "@/shared/rules/cnpj";
import { standingOf } from "@/shared/rules/standing";

type Query = Read<typeof contracts.findProfessionals, "query">;
type Dossier = Written<typeof contracts.readProfessional, "output">;

export async function findProfessionals(
  ctx: Context,
  query: Query,
): Promise<Written<typeof contracts.findProfessionals, "output">> {
  const { after, order, limit } = keyset(query, "desc", users.createdAt, users.id);
  const listed = query.suspended ? suspensions : professionals;
  const page = await ctx.db
    .select({ id: users.id })
    .from(users)
    .innerJoin(listed, eq(listed.userId, users.id))
    .where(and(isNull(users.deletedAt), matchesPerson(ctx, query.search), after))
    .orderBy(...order)
    .limit(limit);
  const people = await peopleByIds(ctx.db, { ids: idsOf(page) });
  const held = await credentialsOf(ctx, idsOf(people));
  const items = people.map((person) => {
    const credentials = held.get(person.id) ?? [];
    return { ...person, credentials, standing: standingOf(credentials, person.suspendedAt !== null) };
  });
  return cutPage(items, query.limit, (person) => person.createdAt);
}

export async function readProfessional(ctx: Context, userId: string): Promise<Dossier> {
  const person = await readPerson(ctx, userId);
  const credentials = await recordsOf(ctx, userId);
  const current = credentials.filter(({ replaced }) => !replaced);
  const standing = standingOf(current, person.suspendedAt !== null);
  return { ...person, standing, credentials, history: await actsOn(ctx, [userId]) };
}

function matchesOrganisation(search?: string): SQL | undefined {
  if (!search) return undefined;
  const cnpj = readCnpj(search).value;
  return cnpj ? eq(organisations.cnpj, cnpj) : hasWords(organisations.plainName, search);
}

export async function findOrganisations(
  ctx: Context,
  query: Query,
): Promise<Written<typeof contracts.findOrganisations, "output">> {
  const page = keyset(query, "desc", organisations.createdAt, organisations.id);
  const suspended = query.suspended ? isNotNull(organisations.suspendedAt) : undefined;
  const rows = await ctx.db
    .select()
    .from(organisations)
    .where(and(matchesOrganisation(query.search), suspended, page.after))
    .orderBy(...page.order)
    .limit(page.limit);
  const appealingIds = rows.filter(({ appealedAt }) => appealedAt).map(({ id }) => id);
  const acts = await ctx.db
    .select({ orgId: history.recordId, note: history.note })
    .from(history)
    .where(and(inArray(history.recordId, appealingIds), eq(history.action, "appealed")))
    .orderBy(desc(history.at), desc(history.id));
  const items = rows.map((row) => ({
    ...row,
    reason: row.suspensionReason,
    appeal: acts.find(({ orgId }) => orgId === row.id)?.note ?? null,
  }));
  return cutPage(items, query.limit, (row) => row.createdAt);
}
