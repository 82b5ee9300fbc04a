import { randomUUID } from "node:crypto";
import { addDays } from "date-fns/addDays";
import { and, eq, isNull, type SQL } from "drizzle-orm";
import { professionals } from "@/drizzle/accounts";
import { organisations } from "@/drizzle/organisations";
import { teamLinks, teamStandings } from "@/drizzle/teams";
import { onlyRow } from "@/server/db/database";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { transact, type Context } from "@/server/services/context";
import { sendNotice } from "@/server/services/notifications/send-notice";
import { conflict, forbidden, found } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";
import { teamStandingOf } from "@/server/services/teams/standing";
import type { Team, TeamLinkView } from "@/shared/contracts/teams";
import { spentLinkRefusal } from "@/shared/rules/team";

const linkLastsDays = 30;

const currentLinkOf = (actor: Actor): SQL | undefined =>
  and(eq(teamLinks.orgId, orgIdOf(actor)), isNull(teamLinks.revokedAt));

export async function readTeamLink(ctx: Context, actor: Actor): Promise<{ link: TeamLinkView | null }> {
  const [link = null] = await ctx.db.select().from(teamLinks).where(currentLinkOf(actor));
  return { link };
}

export function revokeTeamLink(ctx: Context, actor: Actor): Promise<void> {
  return transact(ctx, async (tx) => {
    await tx.db.update(teamLinks).set({ revokedAt: tx.now }).where(currentLinkOf(actor));
    refreshScreens(tx, { orgId: orgIdOf(actor) }, ["teams"]);
  });
}

export function createTeamLink(ctx: Context, actor: Actor, uses: number): Promise<TeamLinkView> {
  const orgId = orgIdOf(actor);
  return transact(ctx, async (tx) => {
    // The lock has two managers who make a link at once take turns.
    const own = tx.db.select().from(organisations).where(eq(organisations.id, orgId)).for("no key update");
    if (onlyRow(await own).suspendedAt) throw forbidden("hiring_suspended");
    await revokeTeamLink(tx, actor);
    const link = { id: randomUUID(), orgId, usesLeft: uses, expiresAt: addDays(tx.now, linkLastsDays) };
    await tx.db.insert(teamLinks).values(link);
    return link;
  });
}

export async function previewTeamLink(ctx: Context, actor: Actor, linkId: string): Promise<Team & { member: boolean }> {
  const [row] = await ctx.db
    .select({ link: teamLinks, team: organisations, standing: teamStandingOf(teamLinks.orgId, actor.userId) })
    .from(teamLinks)
    .innerJoin(organisations, eq(organisations.id, teamLinks.orgId))
    .where(eq(teamLinks.id, linkId));
  const { link, team, standing } = found(row);
  if (standing === "member") return { ...team, member: true };
  const spent = spentLinkRefusal(link, ctx.clock.now());
  if (spent) throw conflict(spent.code);
  // A blocked person is not told why.
  if (link.revokedAt || team.suspendedAt || standing === "blocked") throw conflict("team_link_revoked");
  return { ...team, member: false };
}

export function joinTeam(ctx: Context, actor: Actor, linkId: string): Promise<Team> {
  const { userId } = actor;
  return transact(ctx, async (tx) => {
    if (!(await tx.db.$count(professionals, eq(professionals.userId, userId)))) throw forbidden("onboarding_needed");
    const thisLink = eq(teamLinks.id, linkId);
    const { usesLeft } = found((await tx.db.select().from(teamLinks).where(thisLink).for("update"))[0]);
    const team = await previewTeamLink(tx, actor, linkId);
    if (team.member) return team;

    await tx.db
      .update(teamLinks)
      .set({ usesLeft: usesLeft - 1 })
      .where(thisLink);
    const joined = { standing: "member", since: tx.now, leftAt: null } as const;
    await tx.db
      .insert(teamStandings)
      .values({ orgId: team.id, professionalId: userId, ...joined })
      .onConflictDoUpdate({ target: [teamStandings.orgId, teamStandings.professionalId], set: joined });
    const about = { kind: "application_update", recordType: "user", recordId: userId, personId: userId } as const;
    await sendNotice(tx, { orgId: team.id }, { ...about, notice: "team_joined" });
    refreshScreens(tx, { orgId: team.id, userIds: [userId] }, ["teams"]);
    return team;
  });
}
