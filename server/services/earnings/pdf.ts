import { createRequire } from "node:module";
import { inSteps } from "@/server/services/earnings/batches";

export type Pair = [label: string, value: string];

export interface Table {
  /** `share` is the column's part of the page's width. Amounts stand at the right. */
  columns: { heading: string; share: number; right?: boolean }[];
  /** A row with an empty first cell is a detail of the one above it. */
  rows: Iterable<string[]>;
  total: string[];
}

export interface PaperSection {
  /** A section without one goes on from the last. */
  heading?: string;
  facts?: Pair[];
  table?: Table;
}

/** What a document says, with nothing of how it is drawn. */
export interface Content {
  title: string;
  subtitle: string;
  headline: Pair;
  /** Stands out under the headline. */
  warning?: string;
  sections: Iterable<PaperSection>;
}

interface Paper extends Content {
  brand: string;
  language: string;
  footer: string;
  issuedAt: Date;
}

type Style = { font: "plain" | "bold"; color: string };
type Cell = { text: string; share: number; right?: boolean; style: Style };

const margin = 44;
const footerHeight = 34;
const padding = 4;
const ink = "#0F172A";
const quiet = "#5E6D83";
const green = "#1B5E3F";
const wash = "#EAF4EF";
const hairline = "#E2E8F0";

const styles = {
  plain: { font: "plain", color: ink },
  quiet: { font: "plain", color: quiet },
  heading: { font: "bold", color: quiet },
  total: { font: "bold", color: ink },
  warning: { font: "bold", color: "#B42318" },
} as const satisfies Record<string, Style>;

// PDF's built-in fonts stop at Windows-1252, and would garble a name such as Nguyễn or Łukasz.
const fontFile = (name: string): string => createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);

/** Draws a paper from the top down. */
class Printer {
  private readonly width: number;
  private pageNumber = 1;
  /** The style in force among rows. Setting it again for each cell would take as long as the text. */
  private style: Style | undefined;

  constructor(
    private readonly pdf: PDFKit.PDFDocument,
    private readonly paper: Paper,
  ) {
    this.width = pdf.page.width - 2 * margin;
  }

  /** Pauses after each row. */
  *draw(): Generator<void> {
    this.drawHead();
    for (const section of this.paper.sections) yield* this.drawSection(section);
    this.drawFooter();
  }

  private use(style: Style): PDFKit.PDFDocument {
    if (style !== this.style) this.pdf.font(style.font).fontSize(9).fillColor(style.color);
    this.style = style;
    return this.pdf;
  }

  /** For drawing anything but a cell's text. */
  private freely(): PDFKit.PDFDocument {
    this.style = undefined;
    return this.pdf;
  }

  private drawHead(): void {
    const { brand, title, subtitle, headline, warning } = this.paper;
    const pdf = this.freely();
    pdf.font("bold").fontSize(10).fillColor(green).text(brand).moveDown(0.4);
    pdf.fontSize(20).fillColor(ink).text(title).moveDown(0.1);
    pdf.font("plain").fontSize(10).fillColor(quiet).text(subtitle);
    const top = pdf.y + 14;
    pdf.roundedRect(margin, top, this.width, 68, 10).fill(green);
    pdf.fillColor(wash).text(headline[0], margin + 16, top + 13);
    pdf.font("bold").fontSize(24).fillColor("white");
    pdf.text(headline[1], margin + 16, top + 28);
    pdf.lineWidth(0.5).strokeColor(hairline);
    pdf.y = top + (warning ? 78 : 68);
    if (warning) this.drawRow([{ text: warning, share: 1, style: styles.warning }], { fill: "#FEE4E2" });
  }

  private drawFooter(): void {
    const pdf = this.freely();
    const top = pdf.page.height - margin - footerHeight + 14;
    const box = { width: this.width, height: footerHeight };
    pdf.font("plain").fontSize(8).fillColor(quiet);
    pdf.text(this.paper.footer, margin, top, { ...box, width: box.width - 50 });
    pdf.text(String(this.pageNumber++), margin, top, { ...box, align: "right" });
  }

  /** Answers whether that took a new page. */
  private makeRoom(height: number): boolean {
    if (this.pdf.y + height <= this.pdf.page.maxY()) return false;
    this.drawFooter();
    this.pdf.addPage().lineWidth(0.5).strokeColor(hairline);
    return true;
  }

  /** A row is never split. `onNewPage` draws what must stand above it when it moves to the next page. */
  private drawRow(cells: Cell[], { fill, onNewPage }: { fill?: string; onNewPage?: () => void } = {}): void {
    const { pdf } = this;
    // Wrapping is several times slower than a plain line, so only a text that needs it is wrapped.
    const measured = cells.map((cell) => {
      const width = cell.share * this.width - 2 * padding;
      const spare = cell.text.includes("\n") ? -1 : width - this.use(cell.style).widthOfString(cell.text);
      const height =
        spare < 0 ? this.use(cell.style).heightOfString(cell.text, { width }) : pdf.currentLineHeight(true);
      return { cell, width, spare, height };
    });
    const height = Math.max(...measured.map((one) => one.height)) + 2 * padding;
    if (this.makeRoom(height)) onNewPage?.();

    const top = pdf.y;
    if (fill) this.freely().rect(margin, top, this.width, height).fill(fill);
    let left = margin + padding;
    for (const { cell, width, spare } of measured) {
      const { text, right, style } = cell;
      if (spare < 0) this.use(style).text(text, left, top + padding, { width, align: right ? "right" : "left" });
      else if (text) this.use(style).text(text, right ? left + spare : left, top + padding, { lineBreak: false });
      left += width + 2 * padding;
    }
    pdf.y = top + height;
    pdf
      .moveTo(margin, pdf.y)
      .lineTo(margin + this.width, pdf.y)
      .stroke();
  }

  private *drawTable({ columns, rows, total }: Table): Generator<void> {
    const cells = (texts: string[], style: Style): Cell[] =>
      columns.map(({ share, right }, index) => ({ share, right, style, text: texts[index] ?? "" }));
    const headings = columns.map(({ heading }) => heading);
    const onNewPage = (): void => this.drawRow(cells(headings, styles.heading), { fill: wash });
    onNewPage();
    for (const row of rows) yield this.drawRow(cells(row, row[0] ? styles.plain : styles.quiet), { onNewPage });
    yield this.drawRow(cells(total, styles.total), { fill: wash, onNewPage });
  }

  private *drawSection({ heading, facts = [], table }: PaperSection): Generator<void> {
    const { pdf } = this;
    pdf.y += heading ? 18 : 6;
    this.makeRoom(heading ? 90 : 60);
    if (heading) {
      this.freely().font("bold").fontSize(12).fillColor(ink).text(heading, margin, pdf.y);
      pdf.y += 5;
    }
    for (const [label, value] of facts) {
      this.drawRow([
        { text: label, share: 0.3, style: styles.quiet },
        { text: value, share: 0.7, style: styles.plain },
      ]);
    }
    if (table) yield* this.drawTable(table);
  }
}

/** Each page is sent as soon as it is drawn. */
export async function* writePdf(paper: Paper): AsyncGenerator<Buffer> {
  const { default: PdfDocument } = await import("pdfkit");
  const pdf = new PdfDocument({
    size: "A4",
    margins: { top: margin, left: margin, right: margin, bottom: margin + footerHeight },
    // No default font, which would be parsed and never used.
    font: "",
    lang: paper.language,
    info: { Title: paper.title, Creator: paper.brand, CreationDate: paper.issuedAt },
  });
  pdf.registerFont("plain", fontFile("DejaVuSansCondensed")).registerFont("bold", fontFile("DejaVuSansCondensed-Bold"));
  const rows = inSteps(new Printer(pdf, paper).draw());
  while (!(await rows.next()).done) {
    const drawn = pdf.read() as Buffer | null;
    if (drawn) yield drawn;
  }
  pdf.end();
  yield* pdf as AsyncIterable<Buffer>;
}
