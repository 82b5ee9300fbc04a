import { and, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { teamStandings } from "@/drizzle/teams";
import { statement, type Given } from "@/server/db/statement";
import type { Context } from "@/server/services/context";
import type { TeamStanding } from "@/shared/rules/team";

type Id = SQLWrapper | string;

export function teamStandingOf(orgId: Id, professionalId: Id): SQL<TeamStanding> {
  const pair = sql`team.org_id = ${orgId} and team.professional_id = ${professionalId}`;
  return sql`coalesce((select team.standing from ${teamStandings} team where ${pair}), 'none')`;
}

/** For one professional and the rows of many organisations: those who blocked her are looked up once. */
export function notBlockedBy(orgId: SQLWrapper, professionalId: Id): SQL<boolean> {
  return sql`${orgId} <> all(array(select team.org_id from ${teamStandings} team
    where team.professional_id = ${professionalId} and team.standing = 'blocked'))`;
}

/** For one organisation and the rows of many professionals. */
export function blockedIds(orgId: Id): SQL {
  return sql`(select team.professional_id from ${teamStandings} team
    where team.org_id = ${orgId} and team.standing = 'blocked')`;
}

const standingOfPair = statement((db, given: Given<{ orgId: string; professionalId: string }>) =>
  db
    .select({ standing: teamStandings.standing })
    .from(teamStandings)
    .where(and(eq(teamStandings.orgId, given("orgId")), eq(teamStandings.professionalId, given("professionalId")))),
);

export async function isBlocked(ctx: Context, orgId: string, professionalId: string): Promise<boolean> {
  const [row] = await standingOfPair(ctx.db, { orgId, professionalId });
  return row?.standing === "blocked";
}

export async function memberIds(ctx: Context, orgId: string): Promise<string[]> {
  const members = await ctx.db
    .select({ id: teamStandings.professionalId })
    .from(teamStandings)
    .where(and(eq(teamStandings.orgId, orgId), eq(teamStandings.standing, "member")));
  return members.map(({ id }) => id);
}
