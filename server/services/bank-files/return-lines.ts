import { fieldOf, isRecord, lineLength, standard } from "@/server/services/bank-files/layout";
import { badValue, type Refused } from "@/server/services/refused";
import { formatCnpj } from "@/shared/rules/cnpj";
import type { RefusalCode, RefusalDetails } from "@/shared/rules/refusal";

export interface Line {
  number: number;
  text: string;
}

const { fileHeader, fileTrailer } = standard;

export function refuseLine(code: RefusalCode, line: number, details?: RefusalDetails): Refused {
  return badValue({ code, details: { line, ...details } });
}

function linesOf(bytes: Uint8Array): Line[] {
  // Each Latin-1 letter decodes to one replacement character, so the columns hold in either encoding.
  return new TextDecoder()
    .decode(bytes)
    .normalize("NFC")
    .replaceAll("\x1a", " ")
    .split(/\r{0,2}\n|\r/)
    .map((text, index) => ({ number: index + 1, text: text.trimEnd() }))
    .filter(({ text }) => text !== "");
}

function checkHeader({ number, text }: Line, cnpj: string): void {
  if (/\d\0\d\0/.test(text)) throw refuseLine("return_utf16", number);
  if (!/^\d{3}000[01]0/.test(text) || text.length > lineLength) throw refuseLine("return_not_cnab", number);
  const direction = fieldOf(text, fileHeader.direction);
  if (direction === "") throw refuseLine("return_cut_short", number);
  if (direction === "1") throw refuseLine("return_is_remittance", number);
  if (direction !== "2") throw refuseLine("return_not_cnab", number);
  const theirs = fieldOf(text, fileHeader.cnpj).toUpperCase();
  if (theirs !== cnpj) throw refuseLine("return_for_another", number, { cnpj: formatCnpj(theirs) });
}

function checkWhole(lines: Line[], last: Line): void {
  const end = lines.findIndex(({ text }) => isRecord(text, fileTrailer));
  const extra = end === -1 ? undefined : lines[end + 1];
  if (extra) throw refuseLine("return_after_end", extra.number);
  const declared = fieldOf(last.text, fileTrailer.records);
  if (end === -1 || !/^\d{6}$/.test(declared)) throw refuseLine("return_cut_short", last.number);
  // Some banks leave headers and trailers out of their counts, so only a shortfall shows damage.
  if (Number(declared) > lines.length) {
    throw refuseLine("return_lines_missing", last.number, { declared: Number(declared), found: lines.length });
  }
  for (const { number, text } of lines.slice(1)) {
    if (text.length > lineLength) throw refuseLine("return_line_too_long", number, { length: text.length });
    if (!/^\d{7}[1359]/.test(text)) throw refuseLine("return_line_unreadable", number);
  }
}

/** The lines of a whole return addressed to this CNPJ, header first. Any other file is refused, with the cause and the line. */
export function returnLines(bytes: Uint8Array, cnpj: string): [Line, ...Line[]] {
  const [header, ...rest] = linesOf(bytes);
  if (!header) throw refuseLine("return_empty", 1);
  // An editor that turns spaces into tabs moves every column after them.
  const tabbed = [header, ...rest].find(({ text }) => /^\d{8}.*\t/.test(text));
  if (tabbed) throw refuseLine("return_has_tabs", tabbed.number);
  checkHeader(header, cnpj);
  checkWhole([header, ...rest], rest.at(-1) ?? header);
  return [header, ...rest];
}
