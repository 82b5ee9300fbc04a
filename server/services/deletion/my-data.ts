import { and, eq, getTableColumns, inArray, isNotNull, or } from "drizzle-orm";
import { signIns, users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { applications } from "@/drizzle/applications";
import { attendanceEvents, timeRequests } from "@/drizzle/attendance";
import { awardLines, extras } from "@/drizzle/awards";
import { credentialDocuments, credentials, suspensions } from "@/drizzle/credentials";
import { history } from "@/drizzle/history";
import { mailRequests, notifications, shiftInvitations } from "@/drizzle/notifications";
import { organisations, sites } from "@/drizzle/organisations";
import { payeeCompanies, payouts } from "@/drizzle/payouts";
import { ratings } from "@/drizzle/ratings";
import { plannedPeople } from "@/drizzle/rota";
import { shifts } from "@/drizzle/shifts";
import { busyHours, teamStandings } from "@/drizzle/teams";
import { transfers } from "@/drizzle/transfers";
import { onlyRow } from "@/server/db/database";
import { readMe } from "@/server/services/accounts/me";
import type { Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { siteOfAllocation, siteSeenBy } from "@/server/services/visibility/site";
import { readMe as meContract } from "@/shared/contracts/accounts";

async function workOf({ db }: Context, actor: Actor): Promise<object> {
  const { userId } = actor;
  const theirs = eq(allocations.professionalId, userId);
  const { reviewedBy: _reviewer, ...credential } = getTableColumns(credentials);
  const { content: _content, ...document } = getTableColumns(credentialDocuments);
  const { cancelledBy: _canceller, ...allocation } = getTableColumns(allocations);
  const { preConfirmedBy: _inviter, ...invitation } = getTableColumns(shiftInvitations);
  const { awardedBy: _awarder, ...awardLine } = getTableColumns(awardLines);
  const { createdBy: _creator, ...extra } = getTableColumns(extras);
  const theirIds = db.select({ id: allocations.id }).from(allocations).where(theirs);
  const worked = await db
    .select({ ...allocation, organisation: organisations.legalName, site: siteOfAllocation })
    .from(allocations)
    .innerJoin(organisations, eq(organisations.id, allocations.orgId))
    .innerJoin(sites, eq(sites.id, allocations.siteId))
    .where(theirs);
  return {
    credentials: await db.select(credential).from(credentials).where(eq(credentials.userId, userId)),
    documents: await db
      .select(document)
      .from(credentialDocuments)
      .innerJoin(credentials, eq(credentials.id, credentialDocuments.credentialId))
      .where(eq(credentials.userId, userId)),
    suspensions: await db
      .select({ reason: suspensions.reason, suspendedAt: suspensions.suspendedAt })
      .from(suspensions)
      .where(eq(suspensions.userId, userId)),
    invitations: await db.select(invitation).from(shiftInvitations).where(eq(shiftInvitations.professionalId, userId)),
    applications: await db.select().from(applications).where(eq(applications.professionalId, userId)),
    allocations: worked.map((row) => ({ ...row, site: siteSeenBy(actor, row.site).name })),
    attendanceEvents: await db.select().from(attendanceEvents).where(inArray(attendanceEvents.allocationId, theirIds)),
    timeRequests: await db.select().from(timeRequests).where(inArray(timeRequests.allocationId, theirIds)),
    extras: await db.select(extra).from(extras).where(inArray(extras.allocationId, theirIds)),
    awardLines: await db.select(awardLine).from(awardLines).where(inArray(awardLines.allocationId, theirIds)),
    teams: await db
      .select({ organisation: organisations.legalName, since: teamStandings.since })
      .from(teamStandings)
      .innerJoin(organisations, eq(organisations.id, teamStandings.orgId))
      .where(and(eq(teamStandings.professionalId, userId), eq(teamStandings.standing, "member"))),
    plannedShifts: await db
      .select({ organisation: organisations.legalName, startsAt: shifts.startsAt, endsAt: shifts.endsAt })
      .from(plannedPeople)
      .innerJoin(shifts, eq(shifts.id, plannedPeople.shiftId))
      .innerJoin(organisations, eq(organisations.id, shifts.orgId))
      .where(eq(plannedPeople.professionalId, userId)),
    busyHours: await db.select().from(busyHours).where(eq(busyHours.professionalId, userId)),
    transfers: await db.select().from(transfers).where(eq(transfers.professionalId, userId)),
    company: await db.select().from(payeeCompanies).where(eq(payeeCompanies.professionalId, userId)),
    payouts: await db.select().from(payouts).where(eq(payouts.professionalId, userId)),
  };
}

/** A person's copy of their own data. It names no other person, and holds no password hash or token. */
export async function gatherMyData(ctx: Context, actor: Actor): Promise<object> {
  const { db } = ctx;
  const { userId } = actor;
  const { fromUserId: _rater, ...rating } = getTableColumns(ratings);
  const { mutedKinds } = onlyRow(await db.select().from(users).where(eq(users.id, userId)));
  return {
    exportedAt: ctx.clock.now(),
    ...meContract.output.parse(await readMe(ctx, actor)),
    mutedKinds,
    alertsByMail: await db.select().from(mailRequests).where(eq(mailRequests.userId, userId)),
    signIns: await db
      .select({ createdAt: signIns.createdAt, expiresAt: signIns.expiresAt })
      .from(signIns)
      .where(eq(signIns.userId, userId)),
    ...(actor.role === "professional" && (await workOf(ctx, actor))),
    ratings: await db
      .select(rating)
      .from(ratings)
      .where(or(eq(ratings.fromUserId, userId), eq(ratings.targetId, userId))),
    notes: await db
      .select()
      .from(history)
      .where(and(eq(history.actorId, userId), isNotNull(history.note))),
    notifications: await db.select().from(notifications).where(eq(notifications.userId, userId)),
  };
}
