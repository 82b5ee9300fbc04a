import { and, eq, getTableColumns, isNotNull, or } from "drizzle-orm";
import { signIns, users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { applications } from "@/drizzle/applications";
import { attendanceEvents, timeRequests } from "@/drizzle/attendance";
import { credentialDocuments, credentials, suspensions } from "@/drizzle/credentials";
import { history } from "@/drizzle/history";
import { notifications, shiftInvitations } from "@/drizzle/notifications";
import { organisations, sites } from "@/drizzle/organisations";
import { payouts } from "@/drizzle/payouts";
import { ratings } from "@/drizzle/ratings";
import { onlyRow } from "@/server/db/database";
import { readMe } from "@/server/services/accounts/me";
import type { Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { readMe as meContract } from "@/shared/contracts/accounts";

async function workOf({ db }: Context, userId: string): Promise<object> {
  const theirs = eq(allocations.professionalId, userId);
  const { reviewedBy: _reviewer, ...credential } = getTableColumns(credentials);
  const { content: _content, ...document } = getTableColumns(credentialDocuments);
  const { cancelledBy: _canceller, ...allocation } = getTableColumns(allocations);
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
    invitations: await db.select().from(shiftInvitations).where(eq(shiftInvitations.professionalId, userId)),
    applications: await db.select().from(applications).where(eq(applications.professionalId, userId)),
    allocations: await db
      .select({ ...allocation, organisation: organisations.legalName, site: sites.name })
      .from(allocations)
      .innerJoin(organisations, eq(organisations.id, allocations.orgId))
      .innerJoin(sites, eq(sites.id, allocations.siteId))
      .where(theirs),
    attendanceEvents: await db
      .select(getTableColumns(attendanceEvents))
      .from(attendanceEvents)
      .innerJoin(allocations, eq(allocations.id, attendanceEvents.allocationId))
      .where(theirs),
    timeRequests: await db
      .select(getTableColumns(timeRequests))
      .from(timeRequests)
      .innerJoin(allocations, eq(allocations.id, timeRequests.allocationId))
      .where(theirs),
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
    signIns: await db
      .select({ createdAt: signIns.createdAt, expiresAt: signIns.expiresAt })
      .from(signIns)
      .where(eq(signIns.userId, userId)),
    ...(actor.role === "professional" && (await workOf(ctx, userId))),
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
