import { eq } from "drizzle-orm";
import { organisations, orgMembers } from "@/drizzle/organisations";
import { onlyRow } from "@/server/db/database";
import { readOrganisation } from "@/server/services/accounts/me";
import { type Actor, orgIdOf } from "@/server/services/actor";
import { type Context, transact, type Transaction } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { badValue, conflict, notFound } from "@/server/services/refused";
import { refreshScreens, signal } from "@/server/services/signals";
import type * as contracts from "@/shared/contracts/organisations";
import type { Read, Written } from "@/shared/contracts/route";

export type Organisation = Written<typeof contracts.createOrganisation, "output">;

/** A manager has one organisation, whatever races: their id is the membership's key. */
export async function enrol(tx: Transaction, userId: string, orgId: string): Promise<void> {
  const added = await tx.db
    .insert(orgMembers)
    .values({ userId, orgId, joinedAt: tx.now })
    .onConflictDoNothing()
    .returning();
  if (added.length === 0) throw conflict("already_in_organisation");
  signal(tx, { type: "access_changed", userId });
}

export async function createOrganisation(
  ctx: Context,
  actor: Actor,
  identity: Read<typeof contracts.createOrganisation, "body">,
): Promise<Organisation> {
  if (actor.orgId) throw conflict("already_in_organisation");
  return transact(
    ctx,
    async (tx) => {
      const { id } = onlyRow(
        await tx.db
          .insert(organisations)
          .values({ ...identity, createdAt: tx.now })
          .returning(),
      );
      await enrol(tx, actor.userId, id);
      await recordHistory(tx, "organisation", id, { actorId: actor.userId, action: "registered" });
      return readOrganisation(tx, id);
    },
    { organisations_cnpj: () => badValue({ code: "cnpj_taken" }, "cnpj", 409) },
  );
}

export async function renameOrganisation(
  ctx: Context,
  actor: Actor,
  orgId: string,
  legalName: string,
): Promise<Organisation> {
  if (orgId !== orgIdOf(actor)) throw notFound();
  return transact(ctx, async (tx) => {
    const before = await readOrganisation(tx, orgId);
    await tx.db.update(organisations).set({ legalName }).where(eq(organisations.id, orgId));
    const facts = { from: before.legalName, to: legalName };
    await recordHistory(tx, "organisation", orgId, { actorId: actor.userId, action: "renamed", facts });
    refreshScreens(tx, { orgId }, ["me"]);
    return { ...before, legalName };
  });
}
