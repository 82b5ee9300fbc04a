import { createHash } from "node:crypto";
import { fileTypeFromBuffer } from "file-type";
import sharp from "sharp";
import { drawPdfPage } from "@/server/services/credentials/pdf";
import { badValue, type Refused } from "@/server/services/refused";
import { documentLimits } from "@/shared/contracts/credentials";
import { fileSizeRefusal, pictureSizeRefusal } from "@/shared/rules/document-file";
import type { Refusal } from "@/shared/rules/refusal";

export interface StoredFile {
  content: Buffer;
  contentType: string;
  pages: number;
  sha256: string;
}

const pictureTypes = ["image/jpeg", "image/png", "image/webp", "image/avif", "image/tiff"];
const storedSidePx = 3000;
const trialSidePx = 400;
const mostPages = 50;
const pdfEndBytes = 4096;

function badFile(refusal: Refusal): Refused {
  return badValue(refusal, documentLimits.field);
}

function damaged(): never {
  throw badFile({ code: "file_damaged" });
}

/** Drawing the picture afresh turns it upright, and leaves behind its location data and anything appended to it. */
async function redraw(file: Buffer, contentType: string): Promise<Omit<StoredFile, "sha256">> {
  const absurd = pictureSizeRefusal(await sharp(file, { limitInputPixels: false }).metadata().catch(damaged));
  if (absurd) throw badFile(absurd);
  const format = contentType === "image/png" ? "png" : "jpeg";
  const content = await sharp(file, { failOn: "truncated" })
    .autoOrient()
    .resize(storedSidePx, storedSidePx, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .toFormat(format)
    .toBuffer()
    .catch(damaged);
  return { content, contentType: `image/${format}`, pages: 1 };
}

async function countPages(file: Buffer): Promise<number> {
  // PDFium repairs what it can, so it opens many a download that was cut short. The end mark gives those away.
  if (!file.subarray(-pdfEndBytes).includes("%%EOF")) damaged();
  const { pages } = await drawPdfPage(file, 1, trialSidePx).catch((error: Error) => {
    throw badFile({ code: /password/i.test(error.message) ? "file_locked" : "file_damaged" });
  });
  if (pages > mostPages) throw badFile({ code: "file_too_many_pages", details: { pages, maximum: mostPages } });
  return pages;
}

/** Judges a file by its content, whatever its name and declared type, and gives the form in which it is kept. */
export async function inspectFile(file: Buffer): Promise<StoredFile> {
  const wrongSize = fileSizeRefusal(file.length);
  if (wrongSize) throw badFile(wrongSize);
  const sha256 = createHash("sha256").update(file).digest("hex");
  const mime = (await fileTypeFromBuffer(file).catch(damaged))?.mime ?? "";
  if (pictureTypes.includes(mime)) return { ...(await redraw(file, mime)), sha256 };
  if (mime !== "application/pdf") throw badFile({ code: mime.startsWith("image/hei") ? "file_heic" : "file_type" });
  return { content: file, contentType: mime, pages: await countPages(file), sha256 };
}
