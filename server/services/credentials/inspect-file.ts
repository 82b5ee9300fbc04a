import { createHash } from "node:crypto";
import { fileTypeFromBuffer } from "file-type";
import sharp from "sharp";
import { badValue, type Refused } from "@/server/services/refused";
import { documentLimits } from "@/shared/contracts/credentials";
import type { Refusal } from "@/shared/rules/refusal";

export interface StoredFile {
  content: Buffer;
  contentType: string;
  pages: number;
  sha256: string;
}

const pictureTypes = ["image/jpeg", "image/png", "image/webp", "image/avif", "image/tiff"];
const mostMegapixels = 110;
const longestSidePx = 20_000;
const storedSidePx = 3000;

function badFile(refusal: Refusal): Refused {
  return badValue(refusal, documentLimits.field);
}

function damaged(): never {
  throw badFile({ code: "file_damaged" });
}

/** Drawing the picture afresh turns it upright, and leaves behind its location data and anything appended to it. */
async function redraw(file: Buffer, contentType: string): Promise<Omit<StoredFile, "sha256">> {
  const { width, height } = await sharp(file, { limitInputPixels: false }).metadata().catch(damaged);
  if (width * height > mostMegapixels * 1e6 || Math.max(width, height) > longestSidePx) {
    throw badFile({ code: "picture_too_big", details: { width, height } });
  }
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

/** Judges a file by its content, whatever its name and declared type, and gives the form in which it is kept. */
export async function inspectFile(file: Buffer): Promise<StoredFile> {
  if (file.length === 0) throw badFile({ code: "file_empty" });
  const sha256 = createHash("sha256").update(file).digest("hex");
  const mime = (await fileTypeFromBuffer(file).catch(damaged))?.mime ?? "";
  if (pictureTypes.includes(mime)) return { ...(await redraw(file, mime)), sha256 };
  if (mime !== "application/pdf") throw badFile({ code: mime.startsWith("image/hei") ? "file_heic" : "file_type" });
  if (!file.includes("%%EOF")) damaged();
  return { content: file, contentType: mime, pages: 1, sha256 };
}
