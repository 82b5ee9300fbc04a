import { and, eq, isNull } from "drizzle-orm";
import { professionals, users } from "@/drizzle/accounts";
import { organisations } from "@/drizzle/organisations";
import { ratings } from "@/drizzle/ratings";
import type { Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { cutPage, keyset } from "@/server/services/paging";
import { nameSeenBy } from "@/server/services/visibility/person";
import { reputationOf } from "@/server/services/visibility/reputation";
import { found } from "@/server/services/refused";
import type { PageQuery } from "@/shared/contracts/fields";
import type * as contracts from "@/shared/contracts/ratings";
import type { Written } from "@/shared/contracts/route";

type PublicRatings = Written<typeof contracts.listOrganisationRatings, "output">;

async function ratingsOf(
  ctx: Context,
  targetId: string,
  page: PageQuery,
): Promise<Pick<PublicRatings, "items" | "nextCursor">> {
  const { after, order, limit } = keyset(page, "desc", ratings.createdAt, ratings.id);
  const rows = await ctx.db
    .select({ id: ratings.id, stars: ratings.stars, comment: ratings.comment, createdAt: ratings.createdAt })
    .from(ratings)
    .where(and(eq(ratings.targetId, targetId), after))
    .orderBy(...order)
    .limit(limit);
  return cutPage(rows, page.limit, (rating) => rating.createdAt);
}

export async function listOrganisationRatings(ctx: Context, orgId: string, page: PageQuery): Promise<PublicRatings> {
  const [organisation] = await ctx.db
    .select({ name: organisations.legalName, ...reputationOf(organisations) })
    .from(organisations)
    .where(eq(organisations.id, orgId));
  return { ...found(organisation), ...(await ratingsOf(ctx, orgId, page)) };
}

export async function listProfessionalRatings(
  ctx: Context,
  actor: Actor,
  userId: string,
  page: PageQuery,
): Promise<PublicRatings> {
  const [row] = await ctx.db
    .select({ name: nameSeenBy(actor), ...reputationOf(professionals) })
    .from(professionals)
    .innerJoin(users, eq(users.id, professionals.userId))
    .where(and(eq(users.id, userId), isNull(users.deletedAt)));
  return { ...found(row), ...(await ratingsOf(ctx, userId, page)) };
}
