import { and, desc, eq, isNull } from "drizzle-orm";
import { professionals } from "@/drizzle/accounts";
import { credentials, suspensions } from "@/drizzle/credentials";
import { given, onlyRow, prepared } from "@/server/db/database";
import type { Transaction } from "@/server/services/context";
import type { CredentialRow } from "@/server/services/credentials/held";
import { recordHistory, type Act } from "@/server/services/history/record";
import { refreshScreens } from "@/server/services/signals";
import type { Verification } from "@/shared/rules/vocabulary";

export interface Holder {
  userId: string;
  cpf: string;
  suspended: boolean;
  /** Those not replaced, the latest first. */
  credentials: CredentialRow[];
}

const thisOne = eq(professionals.userId, given("userId"));

const lockProfile = prepared((db) =>
  db.select({ cpf: professionals.cpf }).from(professionals).where(thisOne).for("no key update"),
);

const standingRows = prepared((db) =>
  db
    .select({ suspendedAt: suspensions.suspendedAt, credential: credentials })
    .from(professionals)
    .leftJoin(suspensions, eq(suspensions.userId, professionals.userId))
    .leftJoin(credentials, and(eq(credentials.userId, professionals.userId), isNull(credentials.replacedAt)))
    .where(thisOne)
    .orderBy(desc(credentials.submittedAt), desc(credentials.id)),
);

export async function standingOf(tx: Transaction, userId: string): Promise<Pick<Holder, "suspended" | "credentials">> {
  const rows = await standingRows(tx.db).execute({ userId });
  return { suspended: Boolean(rows[0]?.suspendedAt), credentials: rows.flatMap(({ credential }) => credential ?? []) };
}

/** Every change to a professional's credentials starts here, so that they happen one at a time. */
export async function lockHolder(tx: Transaction, userId: string): Promise<Holder | undefined> {
  const [profile] = await lockProfile(tx.db).execute({ userId });
  return profile && { userId, cpf: profile.cpf, ...(await standingOf(tx, userId)) };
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

function verificationOf(held: CredentialRow[]): Verification {
  const statuses = held.map(({ status }) => status);
  if (statuses.includes("approved")) return "verified";
  return statuses.includes("rejected") && !statuses.includes("pending") ? "rejected" : "pending";
}

/** Ends every change: the profile follows its credentials, and open screens follow the profile. */
export async function settleVerification(tx: Transaction, userId: string): Promise<void> {
  const standing = await standingOf(tx, userId);
  const verification = standing.suspended ? "rejected" : verificationOf(standing.credentials);
  await tx.db.update(professionals).set({ verification }).where(eq(professionals.userId, userId));
  refreshScreens(tx, { userIds: [userId] }, ["me", "credentials", "shifts"]);
  refreshScreens(tx, { reviewers: true }, ["credentials"]);
}
