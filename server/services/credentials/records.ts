import { and, asc, desc, eq, isNull } from "drizzle-orm";
import type { z } from "zod";
import { users } from "@/drizzle/accounts";
import { credentialDocuments, credentials, suspensions } from "@/drizzle/credentials";
import { history } from "@/drizzle/history";
import { amongGivenIds, idsOf } from "@/server/db/by-ids";
import { statement, type Given } from "@/server/db/statement";
import type { Context } from "@/server/services/context";
import { present } from "@/server/services/credentials/held";
import type * as contracts from "@/shared/contracts/credentials";
import type { Written } from "@/shared/contracts/route";

type Act = z.input<typeof contracts.credentialAct>;
type CredentialRecord = z.input<typeof contracts.credentialRecord>;

const mostActs = 500;
const oneSittingMs = 10 * 60_000;

/** Each page that a reviewer turns is logged. It reads better as one line for the sitting. */
function continuesSitting(act: Act, later?: Act): boolean {
  return (
    act.action === "viewed" &&
    later?.action === "viewed" &&
    later.reviewerName === act.reviewerName &&
    later.recordId === act.recordId &&
    later.at.getTime() - act.at.getTime() < oneSittingMs
  );
}

const actRows = statement((db, given: Given<{ ids: string[] }>) =>
  db
    .select({ act: history, reviewerName: users.name })
    .from(history)
    .leftJoin(users, and(eq(users.id, history.actorId), eq(users.role, "reviewer"), isNull(users.deletedAt)))
    .where(amongGivenIds(history.recordId, given))
    .orderBy(desc(history.at), desc(history.id))
    .limit(mostActs),
);

/** The latest first. */
export async function actsOn(ctx: Context, recordIds: string[]): Promise<Act[]> {
  const rows = await actRows(ctx.db, { ids: recordIds });
  return rows
    .map(({ act, reviewerName }) => ({ ...act, reviewerName }))
    .filter((act, index, acts) => !continuesSitting(act, acts[index - 1]));
}

const sentBy = statement((db, given: Given<{ userId: string }>) =>
  db
    .select()
    .from(credentials)
    .where(eq(credentials.userId, given("userId")))
    .orderBy(desc(credentials.submittedAt), desc(credentials.id)),
);

const documentsOf = statement((db, given: Given<{ ids: string[] }>) => {
  const { id, credentialId, contentType, pages } = credentialDocuments;
  return db
    .select({ id, credentialId, contentType, pages })
    .from(credentialDocuments)
    .where(amongGivenIds(credentialId, given))
    .orderBy(asc(id));
});

/** Every credential that a professional has sent, the latest first, each with the history of its whole lineage. */
export async function recordsOf(ctx: Context, userId: string): Promise<CredentialRecord[]> {
  const rows = await sentBy(ctx.db, { userId });
  const ids = idsOf(rows);
  const documents = await documentsOf(ctx.db, { ids });
  const acts = await actsOn(ctx, ids);

  return rows.map((row) => {
    const lineage = rows.filter(({ lineageId }) => lineageId === row.lineageId);
    return {
      ...present(row),
      replaced: row.replacedAt !== null,
      renewing: row.status !== "pending" && lineage.some(({ status }) => status === "pending"),
      documents: documents.filter((document) => document.credentialId === row.id),
      history: acts.filter(({ recordId }) => lineage.some((each) => each.id === recordId)),
    };
  });
}

export async function listCredentials(
  ctx: Context,
  userId: string,
): Promise<Written<typeof contracts.listCredentials, "output">> {
  const [suspension = null] = await ctx.db.select().from(suspensions).where(eq(suspensions.userId, userId));
  const records = await recordsOf(ctx, userId);
  return { items: records.filter(({ replaced }) => !replaced), nextCursor: null, suspension };
}
