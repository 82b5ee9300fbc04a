import { and, asc, eq } from "drizzle-orm";
import { credentialDocuments, credentials } from "@/drizzle/credentials";
import { inTurn } from "@/server/cluster/shared-limits";
import type { Actor } from "@/server/services/actor";
import { transact, type Context } from "@/server/services/context";
import { decodeDocument, pageSidePx, type Decoders } from "@/server/services/credentials/decode-document";
import { recordHistory } from "@/server/services/history/record";
import { conflict, found, notFound } from "@/server/services/refused";
import type * as contracts from "@/shared/contracts/credentials";
import type { Params, Written } from "@/shared/contracts/route";

type DocumentRow = typeof credentialDocuments.$inferSelect;

/** A document is read from the database only when its turn comes, so those that wait hold no memory. */
const viewers = { name: "document-pages", atOnce: 2, mostWaiting: 50 };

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

async function pictureOf(
  { content, contentType }: DocumentRow,
  page: number,
): Promise<ReturnType<Decoders["drawPage"]>> {
  // A photo was drawn afresh when it was stored, so only its header is read.
  if (contentType === "image/jpeg") {
    const { default: sharp } = await import("sharp");
    const { width, height } = await sharp(content).metadata();
    return { jpeg: content, width, height };
  }
  const isPdf = contentType === "application/pdf";
  const drawn = await decodeDocument("drawPage", content, { isPdf, page, sidePx: pageSidePx });
  if (drawn.tooHeavy || drawn.error !== undefined) throw conflict("page_unreadable");
  return drawn.value;
}

/** A picture, so that phone and browser show a PDF in place and nothing in it can run. */
export function readDocumentPage(
  ctx: Context,
  actor: Actor,
  { id, documentId }: Params<typeof contracts.readDocumentPage>,
  page: number,
): Promise<Written<typeof contracts.readDocumentPage, "output">> {
  return inTurn(viewers, async () => {
    const document = await openDocument(ctx, actor, id, documentId);
    if (page > document.pages) throw notFound();
    const { jpeg, width, height } = await pictureOf(document, page);
    return { dataUri: `data:image/jpeg;base64,${Buffer.from(jpeg).toString("base64")}`, width, height };
  });
}
