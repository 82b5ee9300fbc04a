import { and, eq, gt, sql } from "drizzle-orm";
import { applications } from "@/drizzle/applications";
import { shiftInvitations } from "@/drizzle/notifications";
import { organisations } from "@/drizzle/organisations";
import { shifts } from "@/drizzle/shifts";
import { teamStandings } from "@/drizzle/teams";
import { onlyRow } from "@/server/db/database";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { declineApplication } from "@/server/services/applications/commands";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { sendNotice } from "@/server/services/notifications/send-notice";
import { conflict, found } from "@/server/services/refused";
import { holdActiveOrganisation } from "@/server/services/shifts/changes";
import { refreshScreens } from "@/server/services/signals";
import { readTeamPerson } from "@/server/services/teams/people";
import type { Page } from "@/shared/contracts/fields";
import type { Team, TeamPerson } from "@/shared/contracts/teams";
import type { TeamStanding } from "@/shared/rules/team";

/** An offer made to the team must not confirm someone who is no longer on it. */
async function dropInvitations(tx: Transaction, orgId: string, professionalId: string): Promise<void> {
  const ofOrganisation = sql`(select ${shifts.orgId} from ${shifts} where ${shifts.id} = ${shiftInvitations.shiftId}) = ${orgId}`;
  await tx.db.delete(shiftInvitations).where(and(eq(shiftInvitations.professionalId, professionalId), ofOrganisation));
}

/** To her it reads as any other declined application. */
async function declineWaiting(tx: Transaction, actor: Actor, professionalId: string): Promise<void> {
  const waiting = await tx.db
    .select({ id: applications.id })
    .from(applications)
    .innerJoin(shifts, eq(shifts.id, applications.shiftId))
    .where(
      and(
        eq(applications.professionalId, professionalId),
        eq(applications.status, "applied"),
        eq(shifts.orgId, orgIdOf(actor)),
        sql`${shifts.status} <> 'cancelled'`,
        gt(shifts.endsAt, tx.now),
      ),
    )
    .orderBy(shifts.id);
  for (const { id } of waiting) await declineApplication(tx, actor, id);
}

async function sendAddedNotice(tx: Transaction, orgId: string, userId: string): Promise<void> {
  const named = tx.db.select({ organisation: organisations.legalName }).from(organisations);
  const payload = onlyRow(await named.where(eq(organisations.id, orgId)));
  const about = { kind: "application_update", recordType: "user", recordId: userId } as const;
  await sendNotice(tx, { userIds: [userId] }, { ...about, notice: "team_added", payload });
}

export function setTeamStanding(
  ctx: Context,
  actor: Actor,
  professionalId: string,
  standing: TeamStanding,
): Promise<TeamPerson> {
  const orgId = orgIdOf(actor);
  return transact(ctx, async (tx) => {
    if (standing === "member") await holdActiveOrganisation(tx, actor);
    const before = await readTeamPerson(tx, actor, professionalId);
    if (before.standing === standing) return before;
    if (standing === "member" && before.left) throw conflict("team_left");

    const changed = { standing, since: tx.now };
    await tx.db
      .insert(teamStandings)
      .values({ orgId, professionalId, ...changed })
      .onConflictDoUpdate({ target: [teamStandings.orgId, teamStandings.professionalId], set: changed });
    if (standing === "member") await sendAddedNotice(tx, orgId, before.id);
    else await dropInvitations(tx, orgId, professionalId);
    if (standing === "blocked") await declineWaiting(tx, actor, professionalId);
    refreshScreens(tx, { orgId, userIds: [before.id] }, ["teams", "shifts", "applications"]);
    return readTeamPerson(tx, actor, professionalId);
  });
}

export async function listMyTeams(ctx: Context, { userId }: Actor): Promise<Page<Team>> {
  const items = await ctx.db
    .select({ id: organisations.id, legalName: organisations.legalName, cnpj: organisations.cnpj })
    .from(teamStandings)
    .innerJoin(organisations, eq(organisations.id, teamStandings.orgId))
    .where(and(eq(teamStandings.professionalId, userId), eq(teamStandings.standing, "member")))
    .orderBy(organisations.plainName);
  return { items, nextCursor: null };
}

export function leaveTeam(ctx: Context, { userId }: Actor, orgId: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const [left] = await tx.db
      .update(teamStandings)
      .set({ standing: "none", since: tx.now, leftAt: tx.now })
      .where(
        and(
          eq(teamStandings.orgId, orgId),
          eq(teamStandings.professionalId, userId),
          eq(teamStandings.standing, "member"),
        ),
      )
      .returning();
    await dropInvitations(tx, found(left).orgId, userId);
    refreshScreens(tx, { orgId, userIds: [userId] }, ["teams", "shifts", "applications"]);
  });
}
