import { subtle } from "node:crypto";
import { fileTypeFromBuffer } from "file-type";
import { decodeDocument, pageSidePx, type Decoders } from "@/server/services/credentials/decode-document";
import { badValue, Refused } from "@/server/services/refused";
import { documentLimits } from "@/shared/contracts/credentials";
import { fileSizeRefusal, pictureSizeRefusal } from "@/shared/rules/document-file";
import type { Refusal } from "@/shared/rules/refusal";

export interface StoredFile {
  content: Buffer;
  contentType: string;
  pages: number;
  sha256: string;
}

type Content = Omit<StoredFile, "sha256">;

const pictureTypes = ["image/jpeg", "image/png", "image/webp", "image/avif", "image/tiff"];
const storedSidePx = 3000;
const mostPages = 50;
/** Viewers look this far for a PDF's first and last marks. */
const pdfStartBytes = 1024;
const pdfEndBytes = 4096;

function refuse(refusal: Refusal): never {
  throw badValue(refusal, documentLimits.field);
}

async function read<Name extends keyof Decoders>(
  name: Name,
  file: Buffer,
  input: Parameters<Decoders[Name]>[0],
): Promise<ReturnType<Decoders[Name]>> {
  const decoded = await decodeDocument(name, file, input);
  if (decoded.tooHeavy) refuse({ code: "file_too_heavy" });
  if (decoded.error !== undefined) refuse({ code: /password/i.test(decoded.error) ? "file_locked" : "file_damaged" });
  return decoded.value;
}

function checkPages(pages: number): void {
  if (pages < 1) refuse({ code: "file_damaged" });
  if (pages > mostPages) refuse({ code: "file_too_many_pages", details: { pages, maximum: mostPages } });
}

async function readPicture(file: Buffer, mime: string): Promise<Content> {
  const { pages, ...size } = await read("measurePicture", file, {});
  const absurd = pictureSizeRefusal(size);
  if (absurd) refuse(absurd);
  checkPages(pages);
  if (pages > 1) {
    const pdf = await read("bindPages", file, { pages, sidePx: pageSidePx });
    if (fileSizeRefusal(pdf.length)) refuse({ code: "file_too_heavy" });
    return { content: Buffer.from(pdf), contentType: "application/pdf", pages };
  }
  const format = mime === "image/png" ? "png" : "jpeg";
  const picture = await read("redrawPicture", file, { format, sidePx: storedSidePx });
  return { content: Buffer.from(picture), contentType: `image/${format}`, pages };
}

async function readPdf(file: Buffer): Promise<Content> {
  // PDFium repairs what it can, and would open a download that was cut short. Those have no end mark.
  if (!file.subarray(-pdfEndBytes).includes("%%EOF")) refuse({ code: "file_damaged" });
  const { pages, scripted } = await read("tryPdf", file, { mostPages, sidePx: pageSidePx });
  if (scripted) refuse({ code: "file_scripted" });
  checkPages(pages);
  return { content: file, contentType: "application/pdf", pages };
}

async function readContent(file: Buffer): Promise<Content> {
  const wrongSize = fileSizeRefusal(file.length);
  if (wrongSize) refuse(wrongSize);
  const type = await fileTypeFromBuffer(file).catch(() => refuse({ code: "file_damaged" }));
  if (type && pictureTypes.includes(type.mime)) return readPicture(file, type.mime);
  if (type ? type.ext === "pdf" : file.subarray(0, pdfStartBytes).includes("%PDF-")) return readPdf(file);
  return refuse({ code: type?.mime.startsWith("image/hei") ? "file_heic" : "file_type" });
}

/** Judges a file by its content, whatever its name and declared type, and gives the form in which it is kept. */
export async function inspectFile(file: Buffer, name: string): Promise<StoredFile> {
  const content = await readContent(file).catch((error: unknown) => {
    if (!(error instanceof Refused && name)) throw error;
    return refuse({ code: error.refusal.code, details: { ...error.refusal.details, file: name } });
  });
  return { ...content, sha256: Buffer.from(await subtle.digest("SHA-256", file)).toString("hex") };
}
