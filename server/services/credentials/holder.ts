import { and, desc, eq, isNull } from "drizzle-orm";
import { professionals } from "@/drizzle/accounts";
import { credentials, suspensions } from "@/drizzle/credentials";
import { onlyRow } from "@/server/db/database";
import { statement, type Given } from "@/server/db/statement";
import type { Transaction } from "@/server/services/context";
import type { CredentialRow } from "@/server/services/credentials/held";
import { followCoverage } from "@/server/services/credentials/notices";
import { recordHistory, type Act } from "@/server/services/history/record";
import { refreshScreens } from "@/server/services/signals";
import { standingOf, verificationOf } from "@/shared/rules/standing";

export interface Holder {
  userId: string;
  cpf: string;
  suspended: boolean;
  /** Those not replaced, the latest first. */
  credentials: CredentialRow[];
}

const lockProfile = statement((db, given: Given<Pick<Holder, "userId">>) =>
  db
    .select({ cpf: professionals.cpf })
    .from(professionals)
    .where(eq(professionals.userId, given("userId")))
    .for("no key update"),
);

const standingRows = statement((db, given: Given<Pick<Holder, "userId">>) =>
  db
    .select({ suspendedAt: suspensions.suspendedAt, credential: credentials })
    .from(professionals)
    .leftJoin(suspensions, eq(suspensions.userId, professionals.userId))
    .leftJoin(credentials, and(eq(credentials.userId, professionals.userId), isNull(credentials.replacedAt)))
    .where(eq(professionals.userId, given("userId")))
    .orderBy(desc(credentials.submittedAt), desc(credentials.id)),
);

async function readHeld(tx: Transaction, userId: string): Promise<Pick<Holder, "suspended" | "credentials">> {
  const rows = await standingRows(tx.db, { userId });
  return { suspended: Boolean(rows[0]?.suspendedAt), credentials: rows.flatMap(({ credential }) => credential ?? []) };
}

/** Every change to a professional's credentials starts here, so that they happen one at a time. */
export async function lockHolder(tx: Transaction, userId: string): Promise<Holder | undefined> {
  const [profile] = await lockProfile(tx.db, { userId });
  return profile && { userId, cpf: profile.cpf, ...(await readHeld(tx, userId)) };
}

export async function changeCredential(
  tx: Transaction,
  id: string,
  change: Partial<CredentialRow>,
  act: Act,
): Promise<CredentialRow> {
  await recordHistory(tx, "credential", id, act);
  return onlyRow(await tx.db.update(credentials).set(change).where(eq(credentials.id, id)).returning());
}

/** Takes a credential off its owner's list, since another of its lineage stands for it. Reviewers still see it. */
export async function retire(tx: Transaction, { id, status }: CredentialRow): Promise<void> {
  await tx.db
    .update(credentials)
    .set({ status: status === "approved" ? "expired" : status, replacedAt: tx.now })
    .where(eq(credentials.id, id));
}

/** Ends every change to `before`'s credentials: her profile, confirmed shifts and open screens follow. */
export async function settleVerification(tx: Transaction, before: Holder): Promise<void> {
  const { userId } = before;
  const after = await readHeld(tx, userId);
  await followCoverage(tx, userId, before.credentials, after.credentials);
  const verification = verificationOf(standingOf(after.credentials, after.suspended));
  await tx.db.update(professionals).set({ verification }).where(eq(professionals.userId, userId));
  refreshScreens(tx, { userIds: [userId] }, ["me", "credentials", "shifts"]);
  refreshScreens(tx, { reviewers: true }, ["credentials"]);
}
