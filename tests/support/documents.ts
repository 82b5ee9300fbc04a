import { buffer } from "node:stream/consumers";
import { constants, crc32, deflateRawSync, deflateSync } from "node:zlib";
import PDFDocument from "pdfkit";
import sharp from "sharp";

/** With no cross-reference table, as some small tools write it. */
export const handWrittenPdf = Buffer.from(`%PDF-1.4
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj
3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 200 100]>>endobj
trailer<</Root 1 0 R>>
%%EOF`);

export function certificatePdf({ pages = 1, ...options } = {}) {
  const pdf = new PDFDocument({ autoFirstPage: false, size: "A4", ...options });
  for (let page = 1; page <= pages; page++) {
    pdf.addPage().fontSize(24).text("Certidão de exemplo, sem valor");
    pdf.fontSize(14).moveDown().text(`Ana Souza, COREN-SP 123.456-ENF. Página ${page}.`);
  }
  pdf.end();
  return buffer(pdf);
}

export const plainPicture = (width, height) => sharp({ create: { width, height, channels: 3, background: "tan" } });

/** As a phone saves it: lying on its side, with a note of how to turn it and of where it was taken. */
export function phonePhoto(width = 400, height = 300) {
  const place = {
    GPSLatitudeRef: "S",
    GPSLatitude: "23/1 33/1 26/1",
    GPSLongitudeRef: "W",
    GPSLongitude: "46/1 40/1 9/1",
  };
  return plainPicture(width, height).withExif({ IFD3: place }).withMetadata({ orientation: 6 }).jpeg().toBuffer();
}

/** A small, valid PNG, one bit deep, that would take gigabytes once decoded in colour. */
export function absurdPng(side = 25_000) {
  const chunk = (name, data) => {
    const body = Buffer.concat([Buffer.from(name), data]);
    const framed = Buffer.alloc(body.length + 8);
    framed.writeUInt32BE(data.length);
    body.copy(framed, 4);
    framed.writeUInt32BE(crc32(body), body.length + 4);
    return framed;
  };
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0]);
  header.writeUInt32BE(side, 0);
  header.writeUInt32BE(side, 4);
  const rows = deflateSync(Buffer.alloc((side / 8 + 1) * side), { level: 1 });
  const signature = Buffer.from("89504e470d0a1a0a", "hex");
  return Buffer.concat([signature, chunk("IHDR", header), chunk("IDAT", rows), chunk("IEND", Buffer.alloc(0))]);
}

/** Under 1 MB, with a page whose drawing inflates to 900 MB. `after` puts ordinary pages before it. */
export function inflatingPdf({ after = 0 } = {}) {
  const block = deflateRawSync(Buffer.alloc(2 ** 20, " "), { finishFlush: constants.Z_FULL_FLUSH });
  const stream = Buffer.concat([Buffer.from([0x78, 0x9c]), ...Array(900).fill(block), deflateRawSync("")]);
  const page = "/Type/Page/Parent 2 0 R/MediaBox[0 0 200 100]";
  const head = `%PDF-1.4
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Kids[${"5 0 R ".repeat(after)}3 0 R]/Count ${after + 1}>>endobj
3 0 obj<<${page}/Contents 4 0 R>>endobj
5 0 obj<<${page}>>endobj
4 0 obj<</Filter/FlateDecode/Length ${stream.length}>>stream
`;
  return Buffer.concat([Buffer.from(head), stream, Buffer.from("\nendstream endobj\ntrailer<</Root 1 0 R>>\n%%EOF")]);
}
