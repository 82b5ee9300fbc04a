import { eq, sql, type SQL } from "drizzle-orm";
import { unfinishedDeletions, users } from "@/drizzle/accounts";
import { onlyRow } from "@/server/db/database";
import { confirmPassword } from "@/server/services/accounts/passwords";
import { eraseAnswersMentioning } from "@/server/services/accounts/stored-answers";
import { endSignInsOfDeleted } from "@/server/services/accounts/tokens";
import type { Actor } from "@/server/services/actor";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { eraseTraces } from "@/server/services/deletion/finish";
import { eraseManager } from "@/server/services/deletion/manager";
import type { Identity } from "@/server/services/deletion/patterns";
import { eraseProfessional } from "@/server/services/deletion/professional";
import { recordHistory } from "@/server/services/history/record";
import { signedOut } from "@/server/services/refused";
import { refreshScreens, signal } from "@/server/services/signals";

const nobody = { authSubject: "", passwordHash: "", name: "", phone: "", pushToken: null, mutedKinds: [] };

/** Answers the allocations that the person could write on. */
async function eraseRole(tx: Transaction, actor: Actor, identity: Identity): Promise<SQL> {
  if (actor.role === "professional") return eraseProfessional(tx, actor.userId, identity);
  return actor.role === "org_manager" ? eraseManager(tx, actor, identity) : sql`false`;
}

/** All or nothing: a refusal further on leaves the account as it was. */
export function eraseAccount(ctx: Context, actor: Actor): Promise<void> {
  const { userId } = actor;
  return transact(ctx, async (tx) => {
    // First, since applying and confirming hold this row: no allocation can then appear behind the steps below.
    const user = onlyRow(await tx.db.select().from(users).where(eq(users.id, userId)).for("no key update"));
    if (user.deletedAt) throw signedOut();
    await tx.db
      .update(users)
      .set({ ...nobody, deletedAt: tx.now })
      .where(eq(users.id, userId));
    await endSignInsOfDeleted(tx, userId);

    const identity = { name: user.name, contacts: [user.phone, user.authSubject] };
    const keptOn = await eraseTraces(tx, userId, await eraseRole(tx, actor, identity));
    await tx.db.insert(unfinishedDeletions).values({ userId, deletedAt: tx.now, keptOn });
    await eraseAnswersMentioning(tx, [identity.name, ...identity.contacts]);
    await recordHistory(tx, "user", userId, { actorId: userId, action: "account_deleted" });
    refreshScreens(tx, { reviewers: true }, ["cases", "credentials", "organisations"]);
    signal(tx, { type: "account_deleted", userId });
  });
}

export async function deleteAccount(ctx: Context, actor: Actor, password: string): Promise<void> {
  await confirmPassword(ctx, actor, password);
  await eraseAccount(ctx, actor);
}
