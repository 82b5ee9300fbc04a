// Runs in the decoder's process: see files/decode.ts.
import { buffer } from "node:stream/consumers";
import sharp from "sharp";

sharp.cache(false);
sharp.concurrency(1);

/** PDFium's name for a form that is laid out by a script, whose pages hold only "please wait". */
const fullXfaForm = 2;

let pdfium;

async function withPdf(file, read) {
  pdfium ??= await (await import("@hyzyla/pdfium")).PDFiumLibrary.init();
  const document = await pdfium.loadDocument(file);
  try {
    const result = await read(document);
    document.destroy();
    return result;
  } catch (error) {
    // A failure can leave the library's memory in any state.
    pdfium = undefined;
    throw error;
  }
}

function drawPdfPage(document, index, sidePx) {
  document.initializeFormFields();
  const page = document.getPage(index);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  if (!(originalWidth >= 1 && originalHeight >= 1)) throw new Error(`Page ${index + 1} is missing`);
  return page.render({ scale: sidePx / Math.max(originalWidth, originalHeight), renderFormFields: true });
}

/** Draws every page, so that none can fail later in front of a reviewer. */
export function tryPdf({ file, mostPages, sidePx }) {
  return withPdf(file, async (document) => {
    const pages = document.getPageCount();
    const scripted = document.module._FPDF_GetFormType(document.documentIdx) === fullXfaForm;
    for (let index = 0; index < pages && pages <= mostPages; index++) {
      // Left to itself, the collector lets the pixels of several pages pile up.
      if (index > 0) globalThis.gc();
      await drawPdfPage(document, index, sidePx);
    }
    return { pages, scripted };
  });
}

export async function measurePicture({ file }) {
  const { width, height, pages = 1 } = await sharp(file, { limitInputPixels: false }).metadata();
  return { width, height, pages };
}

const within = (sidePx) => ({ width: sidePx, height: sidePx, fit: "inside", withoutEnlargement: true });

/** Drawing a picture afresh turns it upright, and leaves behind its location data and anything appended to it. */
function redraw(file, page, sidePx) {
  return sharp(file, { failOn: "truncated", page })
    .autoOrient()
    .resize(within(sidePx))
    .flatten({ background: "white" });
}

export function redrawPicture({ file, format, sidePx }) {
  return redraw(file, 0, sidePx).toFormat(format).toBuffer();
}

/** A picture of several pages, such as a scanner's TIFF, as a PDF with a page for each. */
export async function bindPages({ file, pages, sidePx }) {
  const { default: PDFDocument } = await import("pdfkit");
  const pdf = new PDFDocument({ autoFirstPage: false });
  for (let page = 0; page < pages; page++) {
    const { data, info } = await redraw(file, page, sidePx).jpeg().toBuffer({ resolveWithObject: true });
    pdf.addPage({ size: [info.width, info.height] }).image(data, 0, 0);
  }
  pdf.end();
  return buffer(pdf);
}

async function pictureOf({ file, isPdf, page, sidePx }) {
  if (!isPdf) return sharp(file).resize(within(sidePx));
  const { data, width, height } = await withPdf(file, (document) => drawPdfPage(document, page - 1, sidePx));
  return sharp(data, { raw: { width, height, channels: 4 } });
}

export async function drawPage(request) {
  const { data, info } = await (await pictureOf(request)).jpeg({ quality: 85 }).toBuffer({ resolveWithObject: true });
  return { jpeg: data, width: info.width, height: info.height };
}
