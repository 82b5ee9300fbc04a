import { eq } from "drizzle-orm";
import { resetCodes, users } from "@/drizzle/accounts";
import { notifications } from "@/drizzle/notifications";
import { answeredWrites } from "@/drizzle/requests";
import { onlyRow } from "@/server/db/database";
import { eraseManager } from "@/server/services/deletion/manager";
import { eraseProfessional } from "@/server/services/deletion/professional";
import { confirmPassword } from "@/server/services/accounts/passwords";
import { eraseAnswersMentioning } from "@/server/services/accounts/stored-answers";
import { endSignIns } from "@/server/services/accounts/tokens";
import type { Actor } from "@/server/services/actor";
import { transact, type Context } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { signedOut } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";

const nobody = { authSubject: "", passwordHash: "", name: "", phone: "", pushToken: null, mutedKinds: [] };

/** All or nothing: a refusal further on leaves the account as it was. A reviewer's decisions keep their reasons. */
export async function deleteAccount(ctx: Context, actor: Actor, password: string): Promise<void> {
  await confirmPassword(ctx, actor, password);
  const { userId } = actor;
  await transact(ctx, async (tx) => {
    // First, since applying and confirming hold this row: no allocation can then appear behind the steps below.
    const user = onlyRow(await tx.db.select().from(users).where(eq(users.id, userId)).for("no key update"));
    if (user.deletedAt) throw signedOut();
    await tx.db
      .update(users)
      .set({ ...nobody, deletedAt: tx.now })
      .where(eq(users.id, userId));

    const identity = { name: user.name, contacts: [user.phone, user.authSubject] };
    if (user.role === "professional") await eraseProfessional(tx, userId, identity);
    if (user.role === "org_manager") await eraseManager(tx, actor, identity);

    await tx.db.delete(notifications).where(eq(notifications.userId, userId));
    await tx.db.delete(resetCodes).where(eq(resetCodes.userId, userId));
    await tx.db.delete(answeredWrites).where(eq(answeredWrites.userId, userId));
    await eraseAnswersMentioning(tx, [userId, identity.name, ...identity.contacts]);
    await endSignIns(tx, userId);
    await recordHistory(tx, "user", userId, { actorId: userId, action: "account_deleted" });
    refreshScreens(tx, { reviewers: true }, ["cases", "credentials", "organisations"]);
  });
}
