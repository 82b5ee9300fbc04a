import { and, asc, eq } from "drizzle-orm";
import sharp, { type Sharp } from "sharp";
import { credentialDocuments, credentials } from "@/drizzle/credentials";
import type { Actor } from "@/server/services/actor";
import { transact, type Context } from "@/server/services/context";
import { drawPdfPage } from "@/server/services/credentials/pdf";
import { recordHistory } from "@/server/services/history/record";
import { conflict, found, notFound } from "@/server/services/refused";
import type * as contracts from "@/shared/contracts/credentials";
import type { Params, Written } from "@/shared/contracts/route";

type DocumentRow = typeof credentialDocuments.$inferSelect;

const pageSidePx = 2400;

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

async function pictureOf({ content, contentType }: DocumentRow, page: number): Promise<Sharp> {
  if (contentType !== "application/pdf") return sharp(content);
  const { pixels, width, height } = await drawPdfPage(content, page, pageSidePx).catch(() => {
    throw conflict("page_unreadable");
  });
  return sharp(pixels, { raw: { width, height, channels: 4 } });
}

/** A picture, so that phone and browser show a PDF in place and nothing in it can run. */
export async function readDocumentPage(
  ctx: Context,
  actor: Actor,
  { id, documentId }: Params<typeof contracts.readDocumentPage>,
  page: number,
): Promise<Written<typeof contracts.readDocumentPage, "output">> {
  const document = await openDocument(ctx, actor, id, documentId);
  if (page > document.pages) throw notFound();
  const dataUriOf = (jpeg: Buffer): string => `data:image/jpeg;base64,${jpeg.toString("base64")}`;
  // A photo was drawn afresh when it was stored, so it needs no second drawing.
  if (document.contentType === "image/jpeg") {
    const { width, height } = await sharp(document.content).metadata();
    return { dataUri: dataUriOf(document.content), width, height };
  }
  const { data, info } = await (
    await pictureOf(document, page)
  )
    .resize(pageSidePx, pageSidePx, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true });
  return { dataUri: dataUriOf(data), width: info.width, height: info.height };
}
