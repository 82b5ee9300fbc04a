import { PDFiumLibrary } from "@hyzyla/pdfium";
import { parse } from "csv-parse/sync";

let pdfium;

/** Every page's text, with each run of white space as one space. */
export async function pdfText(bytes) {
  const document = await (await (pdfium ??= PDFiumLibrary.init())).loadDocument(bytes);
  const text = [...document.pages()].map((page) => page.getText()).join(" ");
  document.destroy();
  return text.replace(/\s+/g, " ");
}

/** Each row by its headings. */
export function csvRows(bytes) {
  return parse<Record<string, string>>(bytes, { bom: true, delimiter: ";", columns: true });
}

/** A column of amounts, added up in cents. */
export const csvSum = (rows, heading) => rows.reduce((total, row) => total + Number(row[heading].replace(",", "")), 0);

/** `R$ 1.234,56`, worked out without the product's formatter. */
export function reais(cents) {
  const whole = String(Math.floor(cents / 100)).replace(/\B(?=(\d{3})+$)/g, ".");
  return `R$ ${whole},${String(cents % 100).padStart(2, "0")}`;
}
