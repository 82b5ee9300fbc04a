import { inSteps } from "@/server/services/earnings/batches";
import { Face, type Run } from "@/server/services/earnings/pdf-face";

export type Pair = [label: string, value: string];

export interface Table {
  /** `share` is the column's part of the page's width. Amounts stand at the right. */
  columns: { heading: string; share: number; right?: boolean }[];
  /** A row with an empty first cell is a detail of the one above it, and a row of one cell is a remark on it. */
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

type Style = { face: "plain" | "bold"; size: number; color: string };
type Cell = { text: string; share: number; right?: boolean; style: Style };

const margin = 44;
const footerHeight = 34;
const padding = 4;
const lineHeight = 1.17;
const ascent = 0.93;

/** `#FFFFFF` as a PDF writes it. */
const rgb = (hex: string): string =>
  [1, 3, 5].map((at) => (parseInt(hex.slice(at, at + 2), 16) / 255).toFixed(3)).join(" ");

const ink = rgb("#0F172A");
const quiet = rgb("#5E6D83");
const green = rgb("#1B5E3F");
const wash = rgb("#EAF4EF");
const hairline = rgb("#E2E8F0");

const styles = {
  brand: { face: "bold", size: 10, color: green },
  title: { face: "bold", size: 20, color: ink },
  subtitle: { face: "plain", size: 10, color: quiet },
  label: { face: "plain", size: 10, color: wash },
  amount: { face: "bold", size: 24, color: rgb("#FFFFFF") },
  section: { face: "bold", size: 12, color: ink },
  plain: { face: "plain", size: 9, color: ink },
  quiet: { face: "plain", size: 9, color: quiet },
  heading: { face: "bold", size: 9, color: quiet },
  total: { face: "bold", size: 9, color: ink },
  warning: { face: "bold", size: 9, color: rgb("#B42318") },
  footer: { face: "plain", size: 8, color: quiet },
} as const satisfies Record<string, Style>;

const rounded = (points: number): number => Math.round(points * 10) / 10;

/** Draws a paper from the top down. */
class Printer {
  private readonly width: number;
  private readonly faces: Record<Style["face"], Face>;
  private pageNumber = 1;
  private y = margin;
  /** The page's drawing so far. */
  private readonly operators: string[] = [];

  constructor(
    private readonly pdf: PDFKit.PDFDocument,
    private readonly paper: Paper,
  ) {
    this.width = pdf.page.width - 2 * margin;
    this.faces = { plain: new Face(pdf, "DejaVuSansCondensed"), bold: new Face(pdf, "DejaVuSansCondensed-Bold") };
  }

  /** Pauses after each row. */
  *draw(): Generator<void> {
    this.drawHead();
    for (const section of this.paper.sections) yield* this.drawSection(section);
    this.endPage();
  }

  private linesOf(text: string, { face, size }: Style, width: number): Run[] {
    return this.faces[face].lines(text, width / size);
  }

  /** `x` is where each line begins or, for `right`, ends. Answers their height. */
  private drawLines(lines: Run[], { face, size, color }: Style, x: number, top: number, right = false): number {
    const font = `/${this.faces[face].nameOn(this.pdf.page)} ${size} Tf ${color} rg`;
    for (const [index, { glyphs, width }] of lines.entries()) {
      const at = `${rounded(right ? x - width * size : x)} ${rounded(top + (index * lineHeight + ascent) * size)}`;
      // PDFKit's page counts from the top, so the text's own axis is turned back.
      if (glyphs) this.operators.push(`BT ${font} 1 0 0 -1 ${at} Tm <${glyphs}> Tj ET`);
    }
    return lines.length * lineHeight * size;
  }

  private drawText(text: string, style: Style, { indent = 0, after = 0 } = {}): void {
    this.y += this.drawLines(this.linesOf(text, style, this.width - indent), style, margin + indent, this.y) + after;
  }

  private drawBand(top: number, height: number, color: string): void {
    this.operators.push(`${color} rg ${margin} ${rounded(top)} ${rounded(this.width)} ${rounded(height)} re f`);
  }

  private drawHead(): void {
    const { brand, title, subtitle, headline, warning } = this.paper;
    this.drawText(brand, styles.brand, { after: 5 });
    this.drawText(title, styles.title, { after: 2 });
    this.drawText(subtitle, styles.subtitle, { after: 27 });
    this.pdf
      .addContent(`${green} rg`)
      .roundedRect(margin, this.y - 13, this.width, 68, 10)
      .fill();
    this.drawText(headline[0], styles.label, { indent: 16, after: 3 });
    this.drawText(headline[1], styles.amount, { indent: 16, after: warning ? 22 : 12 });
    if (warning) this.drawRow([{ text: warning, share: 1, style: styles.warning }], { fill: rgb("#FEE4E2") });
  }

  private endPage(): void {
    const top = this.pdf.page.height - margin - footerHeight + 14;
    const { footer } = styles;
    this.drawLines(this.linesOf(this.paper.footer, footer, this.width - 50), footer, margin, top);
    this.drawLines(this.linesOf(String(this.pageNumber++), footer, 50), footer, margin + this.width, top, true);
    this.pdf.addContent(this.operators.splice(0).join("\n"));
  }

  /** Answers whether that took a new page. */
  private makeRoom(height: number): boolean {
    if (this.y + height <= this.pdf.page.height - margin - footerHeight) return false;
    this.endPage();
    this.pdf.addPage();
    this.y = margin;
    return true;
  }

  /** A row is never split. `onNewPage` draws what must stand above it when it moves to the next page. */
  private drawRow(cells: Cell[], { fill, onNewPage }: { fill?: string; onNewPage?: () => void } = {}): void {
    const set = cells.map((cell) => ({
      cell,
      lines: this.linesOf(cell.text, cell.style, cell.share * this.width - 2 * padding),
    }));
    const height = Math.max(...set.map(({ cell, lines }) => lines.length * cell.style.size)) * lineHeight + 2 * padding;
    if (this.makeRoom(height)) onNewPage?.();

    if (fill) this.drawBand(this.y, height, fill);
    let left = margin;
    for (const { cell, lines } of set) {
      const end = left + cell.share * this.width;
      this.drawLines(lines, cell.style, cell.right ? end - padding : left + padding, this.y + padding, cell.right);
      left = end;
    }
    this.y += height;
    this.drawBand(this.y - 0.5, 0.5, hairline);
  }

  private *drawTable({ columns, rows, total }: Table): Generator<void> {
    const cells = (texts: string[], style: Style): Cell[] =>
      texts.length === 1
        ? texts.map((text) => ({ text, share: 1, style: styles.quiet }))
        : columns.map(({ share, right }, index) => ({ text: texts[index] ?? "", share, style, right }));
    const headings = columns.map(({ heading }) => heading);
    const onNewPage = (): void => this.drawRow(cells(headings, styles.heading), { fill: wash });
    onNewPage();
    for (const row of rows) yield this.drawRow(cells(row, row[0] ? styles.plain : styles.quiet), { onNewPage });
    yield this.drawRow(cells(total, styles.total), { fill: wash, onNewPage });
  }

  private *drawSection({ heading, facts = [], table }: PaperSection): Generator<void> {
    this.y += heading ? 18 : 6;
    this.makeRoom(heading ? 90 : 60);
    if (heading) this.drawText(heading, styles.section, { after: 5 });
    for (const [label, value] of facts) {
      this.drawRow([
        { text: label, share: 0.3, style: styles.quiet },
        { text: value, share: 0.7, style: styles.plain },
      ]);
    }
    yield;
    if (table) yield* this.drawTable(table);
  }
}

/** Each page is sent as soon as it is drawn. */
export async function* writePdf(paper: Paper): AsyncGenerator<Buffer> {
  const { default: PdfDocument } = await import("pdfkit");
  const pdf = new PdfDocument({
    size: "A4",
    // No default font, which would be parsed and never used.
    font: "",
    lang: paper.language,
    info: { Title: paper.title, Creator: paper.brand, CreationDate: paper.issuedAt },
  });
  const rows = inSteps(new Printer(pdf, paper).draw());
  while (!(await rows.next()).done) {
    const drawn = pdf.read() as Buffer | null;
    if (drawn) yield drawn;
  }
  pdf.end();
  yield* pdf as AsyncIterable<Buffer>;
}
