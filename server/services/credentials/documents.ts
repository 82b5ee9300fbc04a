import { and, asc, eq } from "drizzle-orm";
import { credentialDocuments, credentials } from "@/drizzle/credentials";
import type { Actor } from "@/server/services/actor";
import { transact, type Context } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { found } from "@/server/services/refused";

type DocumentRow = typeof credentialDocuments.$inferSelect;

/** The one way to a document's bytes: for its owner, or for a reviewer, whose view is logged first. */
async function openDocument(ctx: Context, actor: Actor, id: string, documentId?: string): Promise<DocumentRow> {
  const isReviewer = actor.role === "reviewer";
  const [row] = await ctx.db
    .select({ document: credentialDocuments })
    .from(credentialDocuments)
    .innerJoin(credentials, eq(credentials.id, credentialDocuments.credentialId))
    .where(
      and(
        eq(credentials.id, id),
        isReviewer ? undefined : eq(credentials.userId, actor.userId),
        documentId ? eq(credentialDocuments.id, documentId) : undefined,
      ),
    )
    .orderBy(asc(credentialDocuments.id))
    .limit(1);
  const { document } = found(row);
  if (isReviewer) {
    const act = { actorId: actor.userId, action: "viewed", facts: { documentId: document.id } };
    await transact(ctx, (tx) => recordHistory(tx, "credential", id, act));
  }
  return document;
}

export async function readDocument(
  ctx: Context,
  actor: Actor,
  id: string,
  documentId?: string,
): Promise<{ content: Buffer; contentType: string; fileName: string }> {
  const { content, contentType } = await openDocument(ctx, actor, id, documentId);
  return { content, contentType, fileName: `document.${contentType.split("/")[1]}` };
}
