import { addHours } from "date-fns/addHours";
import { and, eq, gt, inArray, isNull, lte } from "drizzle-orm";
import { users } from "@/drizzle/accounts";
import { organisations, orgInvites, orgMembers } from "@/drizzle/organisations";
import { readOrganisation } from "@/server/services/accounts/me";
import { hashCode, newCode } from "@/server/services/accounts/one-use-code";
import { throttled } from "@/server/services/accounts/throttle";
import { type Actor, orgIdOf } from "@/server/services/actor";
import { type Context, transact, type Transaction } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { enrol, type Organisation } from "@/server/services/organisations/register";
import { cutPage, keyset } from "@/server/services/paging";
import { badValue, conflict, notFound } from "@/server/services/refused";
import { refreshScreens, signal } from "@/server/services/signals";
import type { PageQuery } from "@/shared/contracts/fields";
import type * as contracts from "@/shared/contracts/organisations";
import type { Written } from "@/shared/contracts/route";

const inviteHours = 24;

export function createInvite(ctx: Context, actor: Actor): Promise<{ code: string; expiresAt: Date }> {
  const orgId = orgIdOf(actor);
  const code = newCode();
  return transact(ctx, async (tx) => {
    const expiresAt = addHours(tx.now, inviteHours);
    await tx.db.delete(orgInvites).where(and(eq(orgInvites.orgId, orgId), lte(orgInvites.expiresAt, tx.now)));
    await tx.db
      .insert(orgInvites)
      .values({ codeHash: hashCode(tx, "invite", code), orgId, createdBy: actor.userId, expiresAt });
    await recordHistory(tx, "organisation", orgId, { actorId: actor.userId, action: "manager_invited" });
    return { code, expiresAt };
  });
}

/** A code is good only while its maker still manages the organisation, and that is not suspended. */
async function spendInvite(tx: Transaction, code: string): Promise<string | undefined> {
  const currentManagers = tx.db
    .select({ id: orgMembers.userId })
    .from(orgMembers)
    .innerJoin(organisations, eq(organisations.id, orgMembers.orgId))
    .where(and(eq(orgMembers.orgId, orgInvites.orgId), isNull(organisations.suspendedAt)));
  const [invite] = await tx.db
    .delete(orgInvites)
    .where(
      and(
        eq(orgInvites.codeHash, hashCode(tx, "invite", code)),
        gt(orgInvites.expiresAt, tx.now),
        inArray(orgInvites.createdBy, currentManagers),
      ),
    )
    .returning();
  return invite?.orgId;
}

export async function acceptInvite(ctx: Context, actor: Actor, code: string): Promise<Organisation> {
  if (actor.orgId) throw conflict("already_in_organisation");
  const joined = await throttled(ctx, `invite ${actor.userId}`, () =>
    transact(ctx, async (tx) => {
      const orgId = await spendInvite(tx, code);
      if (!orgId) return undefined;
      await enrol(tx, actor.userId, orgId);
      await recordHistory(tx, "organisation", orgId, { actorId: actor.userId, action: "manager_joined" });
      refreshScreens(tx, { orgId }, ["organisations"]);
      return readOrganisation(tx, orgId);
    }),
  );
  if (!joined) throw badValue({ code: "invite_invalid" }, "code");
  return joined;
}

export async function listManagers(
  ctx: Context,
  actor: Actor,
  page: PageQuery,
): Promise<Written<typeof contracts.listManagers, "output">> {
  const { after, order, limit } = keyset(page, "asc", orgMembers.joinedAt, orgMembers.userId);
  const rows = await ctx.db
    .select({ id: users.id, name: users.name, email: users.authSubject, joinedAt: orgMembers.joinedAt })
    .from(orgMembers)
    .innerJoin(users, eq(users.id, orgMembers.userId))
    .where(and(eq(orgMembers.orgId, orgIdOf(actor)), after))
    .orderBy(...order)
    .limit(limit);
  return cutPage(rows, page.limit, (row) => row.joinedAt);
}

/** Of two managers who leave, or remove each other, at once, one is then seen to be the last. */
export async function lockManagers(tx: Transaction, orgId: string): Promise<string[]> {
  const members = await tx.db
    .select()
    .from(orgMembers)
    .where(eq(orgMembers.orgId, orgId))
    .orderBy(orgMembers.userId)
    .for("update");
  return members.map(({ userId }) => userId);
}

export function removeManager(ctx: Context, actor: Actor, userId: string): Promise<void> {
  const orgId = orgIdOf(actor);
  return transact(ctx, async (tx) => {
    const ids = await lockManagers(tx, orgId);
    if (!ids.includes(userId) || !ids.includes(actor.userId)) throw notFound();
    if (ids.length === 1) throw conflict("last_manager");
    await tx.db.delete(orgMembers).where(eq(orgMembers.userId, userId));
    await tx.db.delete(orgInvites).where(eq(orgInvites.createdBy, userId));
    await recordHistory(tx, "organisation", orgId, {
      actorId: actor.userId,
      action: "manager_removed",
      facts: { userId },
    });
    refreshScreens(tx, { orgId, userIds: [userId] }, ["me", "organisations"]);
    signal(tx, { type: "access_changed", userId });
  });
}
