// A write holds its sign-in's row until it commits, and whatever ends sign-ins locks those rows before anything else.
// So a write either commits before its account is deleted or its password replaced, or does not happen.
import { eq } from "drizzle-orm";
import { signIns } from "@/drizzle/accounts";
import type { Database } from "@/server/db/database";
import { statement, type Given } from "@/server/db/statement";
import type { Actor } from "@/server/services/actor";
import { signedOut } from "@/server/services/refused";

const shareRow = statement((db, given: Given<Pick<Actor, "signInId">>) =>
  db
    .select({ id: signIns.id })
    .from(signIns)
    .where(eq(signIns.id, given("signInId")))
    .for("key share"),
);

export async function holdSignIn(db: Database, { signInId }: Actor): Promise<void> {
  if ((await shareRow(db, { signInId })).length === 0) throw signedOut();
}

/** Waits for all of a user's writes in flight, and keeps out new ones. It refuses if the given sign-in has ended. */
export async function lockSignIns(
  db: Database,
  { userId, signInId }: { userId: string; signInId?: string },
): Promise<void> {
  const locked = await db
    .select({ id: signIns.id })
    .from(signIns)
    .where(eq(signIns.userId, userId))
    .orderBy(signIns.id)
    .for("update");
  if (signInId && !locked.some(({ id }) => id === signInId)) throw signedOut();
}
