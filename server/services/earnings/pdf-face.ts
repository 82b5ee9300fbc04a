import { createRequire } from "node:module";

/** The part of PDFKit's embedded font that is used here. It is not in PDFKit's types, and tests read every paper back. */
interface EmbeddedFont {
  id: string;
  ref(): unknown;
  /** Adds the glyphs to the embedded subset. Advances are in thousandths of the size. */
  encode(text: string): [glyphIds: string[], positions: { advanceWidth: number }[]];
}

/** Glyph ids in hexadecimal, and their width at a size of 1. */
export interface Run {
  glyphs: string;
  width: number;
}

const nothing: Run = { glyphs: "", width: 0 };

const joined = (a: Run, b: Run): Run => ({ glyphs: a.glyphs + b.glyphs, width: a.width + b.width });

/**
 * One font of one document, set letter by letter without kerning. PDFKit's own `text` shapes every string, which makes
 * a month of 10,000 rows several times slower.
 */
export class Face {
  private readonly font: EmbeddedFont;
  private readonly letters = new Map<string, Run>();
  /** Sites, statuses and dates recur on thousands of rows. */
  private readonly texts = new Map<string, { width: number; lines: Run[] }>();

  // PDF's built-in fonts stop at Windows-1252, and would garble a name such as Nguyễn or Łukasz.
  constructor(pdf: PDFKit.PDFDocument, name: string) {
    const file = createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);
    this.font = (pdf.font(file) as unknown as { _font: EmbeddedFont })._font;
  }

  /** Its name in this page's drawing. */
  nameOn(page: PDFKit.PDFPage): string {
    (page.fonts as Record<string, unknown>)[this.font.id] ??= this.font.ref();
    return this.font.id;
  }

  private letter(letter: string): Run {
    let run = this.letters.get(letter);
    if (!run) {
      const [ids, positions] = this.font.encode(letter);
      run = { glyphs: ids.join(""), width: positions.reduce((sum, one) => sum + one.advanceWidth, 0) / 1000 };
      this.letters.set(letter, run);
    }
    return run;
  }

  /** The text in lines no wider than `width`, broken at line ends, then at spaces, and inside a word only if it must be. */
  lines(text: string, width: number): Run[] {
    let set = this.texts.get(text);
    if (set?.width !== width) this.texts.set(text, (set = { width, lines: this.broken(text, width) }));
    return set.lines;
  }

  private broken(text: string, width: number): Run[] {
    const lines: Run[] = [];
    let [line, gap, word] = [nothing, nothing, nothing];
    for (const letter of `${text.normalize("NFC")}\n`) {
      if (letter === " " || letter === "\n") {
        [line, gap, word] = [joined(joined(line, gap), word), this.letter(" "), nothing];
        if (letter === " ") continue;
        lines.push(line);
        line = gap = nothing;
        continue;
      }
      const next = this.letter(letter);
      if (line.width > 0 && line.width + gap.width + word.width + next.width > width) {
        lines.push(line);
        line = gap = nothing;
      }
      if (word.width + next.width > width) {
        lines.push(word);
        word = nothing;
      }
      word = joined(word, next);
    }
    return lines;
  }
}
