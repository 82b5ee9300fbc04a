import { and, eq, inArray, isNull, or, sql, type SQL } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { history } from "@/drizzle/history";
import { organisations, orgInvites, orgMembers, sites } from "@/drizzle/organisations";
import { shifts } from "@/drizzle/shifts";
import { clearMention, type Identity } from "@/server/services/deletion/patterns";
import { previewDeletion } from "@/server/services/deletion/preview";
import { publishedAhead, stillAhead } from "@/server/services/deletion/standing";
import { strikeFromAllocations, strikeFromShifts } from "@/server/services/deletion/words";
import { eraseAnswersMentioning } from "@/server/services/accounts/stored-answers";
import type { Actor } from "@/server/services/actor";
import { lockAllocation } from "@/server/services/allocations/changes";
import { cancelAllocation } from "@/server/services/allocations/release";
import type { Transaction } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { lockManagers } from "@/server/services/organisations/managers";
import { conflict } from "@/server/services/refused";
import { cancelLockedShift } from "@/server/services/posting/cancel";
import { refreshScreens } from "@/server/services/signals";

/** A closed organisation stands as a suspended one does: it hires nobody, and its CNPJ is free. */
async function closeOrganisation(tx: Transaction, actor: Actor, orgId: string): Promise<void> {
  // First, since publishing and confirming hold this row.
  await tx.db
    .update(organisations)
    .set({ suspendedAt: tx.now })
    .where(and(eq(organisations.id, orgId), isNull(organisations.suspendedAt)));
  const ahead = await tx.db
    .select()
    .from(shifts)
    .where(publishedAhead(orgId, tx.now))
    .orderBy(shifts.id)
    .for("no key update");
  const { blocker, owedCents } = await previewDeletion(tx, actor);
  if (blocker) throw conflict(blocker, { owedCents });

  const actorId = actor.userId;
  for (const shift of ahead) await cancelLockedShift(tx, shift, actorId);
  // A shift that someone has already worked and been paid for cannot be cancelled, so the others on it are released.
  const left = await tx.db
    .select({ id: allocations.id })
    .from(allocations)
    .where(and(eq(allocations.orgId, orgId), stillAhead(tx.now)));
  for (const { id } of left) await cancelAllocation(tx, await lockAllocation(tx, id), { actorId, cause: "released" });
  await recordHistory(tx, "organisation", orgId, { actorId, action: "closed" });
}

async function leaveOrganisation(tx: Transaction, actor: Actor, orgId: string): Promise<void> {
  const managerIds = await lockManagers(tx, orgId);
  if (managerIds.every((userId) => userId === actor.userId)) await closeOrganisation(tx, actor, orgId);
  await tx.db.delete(orgMembers).where(eq(orgMembers.userId, actor.userId));
  await tx.db.delete(orgInvites).where(eq(orgInvites.createdBy, actor.userId));
}

async function organisationsEverManaged(tx: Transaction, { userId, orgId }: Actor): Promise<string[]> {
  const former = await tx.db
    .select({ id: history.recordId })
    .from(history)
    .where(sql`action = 'manager_removed' and facts->>'userId' = ${userId}`);
  return [...former.map(({ id }) => id), ...(orgId ? [orgId] : [])];
}

/** Answers the allocations that they could write on. */
export async function eraseManager(tx: Transaction, actor: Actor, identity: Identity): Promise<SQL> {
  if (actor.orgId) await leaveOrganisation(tx, actor, actor.orgId);
  const orgIds = await organisationsEverManaged(tx, actor);
  const pattern = clearMention(identity);
  const isTheContact = or(sql`${sites.contactName} ~ ${pattern}`, inArray(sites.contactPhone, identity.contacts));
  const uncontacted = await tx.db
    .update(sites)
    .set({ contactName: null, contactPhone: null })
    .where(and(inArray(sites.orgId, orgIds), isTheContact))
    .returning({ id: sites.id });
  const managed = inArray(allocations.orgId, orgIds);
  await strikeFromAllocations(tx, pattern, managed);
  const shiftIds = await strikeFromShifts(tx, pattern, inArray(shifts.orgId, orgIds));
  await eraseAnswersMentioning(tx, [actor.userId, ...uncontacted.map(({ id }) => id), ...shiftIds]);
  for (const orgId of orgIds) refreshScreens(tx, { orgId }, ["organisations", "shifts", "allocations", "payouts"]);
  return managed;
}
