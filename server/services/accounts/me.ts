import { and, desc, eq, getTableColumns, isNull, sql } from "drizzle-orm";
import type { z } from "zod";
import { professionals, users } from "@/drizzle/accounts";
import { credentials } from "@/drizzle/credentials";
import { organisations, sites } from "@/drizzle/organisations";
import { onlyRow } from "@/server/db/database";
import type { Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { reputationOf } from "@/server/services/visibility/reputation";
import type { organisation, professionalProfile, readMe as contract } from "@/shared/contracts/accounts";
import type { Written } from "@/shared/contracts/route";

export type Profile = z.input<typeof professionalProfile>;

export async function readProfile(ctx: Context, userId: string): Promise<Profile | undefined> {
  // The main credential is the latest approved one, or else the latest submitted.
  const [row] = await ctx.db
    .select({ profile: { ...getTableColumns(professionals), ...reputationOf(professionals) }, main: credentials })
    .from(professionals)
    .leftJoin(credentials, and(eq(credentials.userId, professionals.userId), isNull(credentials.replacedAt)))
    .where(eq(professionals.userId, userId))
    .orderBy(desc(sql`${credentials.status} = 'approved'`), desc(credentials.submittedAt), desc(credentials.id))
    .limit(1);
  if (!row) return undefined;
  const { profile, main } = row;
  return {
    ...profile,
    id: userId,
    homePoint:
      profile.homeLat === null || profile.homeLng === null ? null : { lat: profile.homeLat, lng: profile.homeLng },
    councilType: main?.councilType ?? null,
    councilNumber: main?.councilNumber ?? null,
    councilUf: main?.councilUf ?? null,
    credentialStatus: main?.status ?? null,
    rejectReason: profile.verification === "rejected" ? (main?.reason ?? null) : null,
  };
}

export async function readOrganisation(ctx: Context, orgId: string): Promise<z.input<typeof organisation>> {
  const hasSite = sql<boolean>`exists (select from ${sites} where sites.org_id = ${orgId})`;
  return onlyRow(
    await ctx.db
      .select({ ...getTableColumns(organisations), ...reputationOf(organisations), hasSite })
      .from(organisations)
      .where(eq(organisations.id, orgId)),
  );
}

export async function readMe(ctx: Context, actor: Actor): Promise<Written<typeof contract, "output">> {
  const user = onlyRow(await ctx.db.select().from(users).where(eq(users.id, actor.userId)));
  return {
    user: { ...user, email: user.authSubject },
    professional: actor.role === "professional" ? await readProfile(ctx, actor.userId) : undefined,
    organisation: actor.orgId ? await readOrganisation(ctx, actor.orgId) : undefined,
  };
}
