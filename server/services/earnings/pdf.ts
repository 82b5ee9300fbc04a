import { createRequire } from "node:module";
import { buffer } from "node:stream/consumers";
import { setImmediate } from "node:timers/promises";

type Pair = [label: string, value: string];

export interface Table {
  /** `share` is the column's part of the page's width. Amounts stand at the right. */
  columns: { heading: string; share: number; right?: boolean }[];
  rows: string[][];
  total: string[];
}

export interface PaperSection {
  heading: string;
  facts?: Pair[];
  table?: Table;
}

/** What a document says, with nothing of how it is drawn. */
export interface Paper {
  brand: string;
  language: string;
  title: string;
  subtitle: string;
  headline: Pair;
  sections: PaperSection[];
  footer: string;
  issuedAt: Date;
}

type Pdf = PDFKit.PDFDocument;
type Cell = { text: string; share: number; right?: boolean; font: "plain" | "bold"; color: string };

const margin = 44;
const footerHeight = 34;
const padding = 5;
const ink = "#0F172A";
const quiet = "#5E6D83";
const green = "#1B5E3F";
const wash = "#EAF4EF";
const hairline = "#E2E8F0";

// PDF's built-in fonts stop at Windows-1252, and would garble a name such as Nguyễn or Łukasz.
const fontFile = (name: string): string => createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);

const widthOf = (pdf: Pdf): number => pdf.page.width - 2 * margin;
const fits = (pdf: Pdf, height: number): boolean => pdf.y + height <= pdf.page.maxY();

function heightOf(pdf: Pdf, cells: Cell[]): number {
  const heights = cells.map(({ text, share, font }) =>
    pdf.font(font).heightOfString(text, { width: share * widthOf(pdf) - 2 * padding }),
  );
  return Math.max(...heights) + 2 * padding;
}

/** A row is never split. `onNewPage` draws what must stand above it when it moves to the next page. */
function drawRow(pdf: Pdf, cells: Cell[], { fill, onNewPage }: { fill?: string; onNewPage?: () => void } = {}): void {
  const height = heightOf(pdf.fontSize(9), cells);
  if (!fits(pdf, height)) {
    pdf.addPage();
    onNewPage?.();
  }
  const top = pdf.y;
  if (fill) pdf.rect(margin, top, widthOf(pdf), height).fill(fill);
  let left = margin;
  for (const { text, share, right, font, color } of cells) {
    const box = { width: share * widthOf(pdf) - 2 * padding, align: right ? "right" : "left" } as const;
    pdf
      .font(font)
      .fillColor(color)
      .text(text, left + padding, top + padding, box);
    left += share * widthOf(pdf);
  }
  pdf.rect(margin, top + height - 0.5, widthOf(pdf), 0.5).fill(hairline);
  pdf.y = top + height;
}

async function drawTable(pdf: Pdf, { columns, rows, total }: Table): Promise<void> {
  const cells = (texts: string[], font: Cell["font"], color = ink): Cell[] =>
    columns.map((column, index) => ({ ...column, text: texts[index] ?? "", font, color }));
  const headings = columns.map(({ heading }) => heading);
  const drawHeadings = (): void => drawRow(pdf, cells(headings, "bold", quiet), { fill: wash });
  drawHeadings();
  for (const row of rows) {
    drawRow(pdf, cells(row, "plain"), { onNewPage: drawHeadings });
    // A hospital's month has thousands of rows, and other requests must not wait for them.
    await setImmediate();
  }
  drawRow(pdf, cells(total, "bold"), { fill: wash, onNewPage: drawHeadings });
}

async function drawSection(pdf: Pdf, { heading, facts = [], table }: PaperSection): Promise<void> {
  pdf.y += 18;
  if (!fits(pdf, 90)) pdf.addPage();
  pdf.font("bold").fontSize(12).fillColor(ink).text(heading, margin, pdf.y);
  pdf.y += 5;
  for (const [label, value] of facts) {
    drawRow(pdf, [
      { text: label, share: 0.3, font: "plain", color: quiet },
      { text: value, share: 0.7, font: "plain", color: ink },
    ]);
  }
  if (table) await drawTable(pdf, table);
}

function drawHead(pdf: Pdf, { brand, title, subtitle, headline: [label, amount] }: Paper): void {
  pdf.font("bold").fontSize(10).fillColor(green).text(brand).moveDown(0.4);
  pdf.fontSize(20).fillColor(ink).text(title).moveDown(0.1);
  pdf.font("plain").fontSize(10).fillColor(quiet).text(subtitle);
  const top = pdf.y + 14;
  pdf.roundedRect(margin, top, widthOf(pdf), 68, 10).fill(green);
  pdf.fillColor(wash).text(label, margin + 16, top + 13);
  pdf
    .font("bold")
    .fontSize(24)
    .fillColor("white")
    .text(amount, margin + 16, top + 28);
  pdf.y = top + 68;
}

function drawFooters(pdf: Pdf, footer: string): void {
  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    const top = pdf.page.height - margin - footerHeight + 14;
    const box = { width: widthOf(pdf), height: footerHeight };
    pdf.font("plain").fontSize(8).fillColor(quiet);
    pdf.text(footer, margin, top, { ...box, width: box.width - 50 });
    pdf.text(`${page + 1} / ${count}`, margin, top, { ...box, align: "right" });
  }
}

export async function writePdf(paper: Paper): Promise<Buffer> {
  const { default: PdfDocument } = await import("pdfkit");
  const pdf = new PdfDocument({
    size: "A4",
    margins: { top: margin, left: margin, right: margin, bottom: margin + footerHeight },
    // No default font, which would be parsed and never used.
    font: "",
    bufferPages: true,
    lang: paper.language,
    info: { Title: paper.title, Creator: paper.brand, CreationDate: paper.issuedAt },
  });
  pdf.registerFont("plain", fontFile("DejaVuSansCondensed")).registerFont("bold", fontFile("DejaVuSansCondensed-Bold"));
  drawHead(pdf, paper);
  for (const section of paper.sections) await drawSection(pdf, section);
  drawFooters(pdf, paper.footer);
  pdf.end();
  return buffer(pdf);
}
