import { fieldOf, isRecord, layout, lineLength } from "@/server/services/bank-files/layout";
import { badValue, type Refused } from "@/server/services/refused";
import { formatCnpj } from "@/shared/rules/cnpj";
import { rejectionOf, type Outcome, type Rejection } from "@/shared/rules/payouts";
import type { RefusalCode, RefusalDetails } from "@/shared/rules/refusal";

/** What the bank says of one payment. */
export interface BankAnswer {
  line: number;
  reference: string;
  codes: string[];
  amountCents: number;
  outcome: Outcome;
}

interface Line {
  number: number;
  text: string;
}

const { fileHeader, batchHeader, segmentA, batchTrailer, fileTrailer } = layout;
const paidCode = "00";
const acceptedCode = "BD";
const largestCents = 2 ** 31 - 1;

/** Where a line has several refusals, the first of these decides, so that a key is never blamed for a lack of funds. */
const gravestFirst: Rejection[] = ["other_refusal", "no_funds", "refused_key", "passing_fault"];

function refuse(code: RefusalCode, line: number, details?: RefusalDetails): Refused {
  return badValue({ code, details: { line, ...details } });
}

function linesOf(bytes: Uint8Array): Line[] {
  // Each Latin-1 letter decodes to one replacement character, so the columns hold in either encoding.
  return new TextDecoder()
    .decode(bytes)
    .replaceAll("\x1a", " ")
    .split(/\r\n|\r|\n/)
    .map((text, index) => ({ number: index + 1, text: text.trimEnd() }))
    .filter(({ text }) => text !== "");
}

function checkHeader({ number, text }: Line, cnpj: string): void {
  if (!/^\d{3}0{5}/.test(text) || text.length > lineLength) throw refuse("return_not_cnab", number);
  const direction = fieldOf(text, fileHeader.direction);
  if (direction === "") throw refuse("return_cut_short", number);
  if (direction === "1") throw refuse("return_is_remittance", number);
  if (direction !== "2") throw refuse("return_not_cnab", number);
  const theirs = fieldOf(text, fileHeader.cnpj).toUpperCase();
  if (theirs !== cnpj) throw refuse("return_for_another", number, { cnpj: formatCnpj(theirs) });
}

function checkWhole(lines: Line[], last: Line): void {
  const end = lines.findIndex(({ text }) => isRecord(text, fileTrailer));
  const extra = end === -1 ? undefined : lines[end + 1];
  if (extra) throw refuse("return_after_end", extra.number);
  const declared = fieldOf(last.text, fileTrailer.records);
  if (end === -1 || !/^\d{6}$/.test(declared)) throw refuse("return_cut_short", last.number);
  // Some banks leave headers and trailers out of their counts, so only a shortfall shows damage.
  if (Number(declared) > lines.length) {
    throw refuse("return_lines_missing", last.number, { declared: Number(declared), found: lines.length });
  }
  for (const { number, text } of lines.slice(1)) {
    if (text.length > lineLength) throw refuse("return_line_too_long", number, { length: text.length });
    if (!/^\d{7}[1359]/.test(text)) throw refuse("return_line_unreadable", number);
  }
}

function codesOf({ number, text }: Line): string[] {
  const field = text.slice(segmentA.codes[0] - 1).toUpperCase();
  if (!/^([A-Z\d]{2}| {2})*$/.test(field)) throw refuse("return_bad_codes", number);
  // Zeros that fill the field after a code are padding, and must not read as "paid".
  const unpadded = field.length === 10 ? field.replace(/^((?:..)+?)(?:00)+$/, "$1") : field;
  return unpadded.match(/\w\w/g) ?? [];
}

const refusalsAmong = (codes: string[]): string[] => codes.filter((code) => code !== paidCode && code !== acceptedCode);

/** Only the codes decide: a refused line can still carry a date and an amount paid. */
function outcomeOf(codes: string[], paid: Outcome): Outcome {
  const refusals = refusalsAmong(codes);
  const reasons = refusals.map(rejectionOf);
  const bankCode = codes.join(" ");
  if (codes.includes(paidCode)) {
    // An unknown code beside "paid" is a remark. A known refusal contradicts it, which is for a person to judge.
    const contradicted = reasons.some((reason) => reason !== "other_refusal");
    return contradicted ? { type: "rejected", reason: "other_refusal", bankCode } : paid;
  }
  const reason = gravestFirst.find((candidate) => reasons.includes(candidate));
  return reason ? { type: "rejected", reason, bankCode } : { type: "processing" };
}

function answerOf(line: Line, batchRefusals: string[]): BankAnswer {
  const { number, text } = line;
  const ordered = fieldOf(text, segmentA.amountCents);
  const moved = fieldOf(text, segmentA.paidCents);
  const amountCents = Number(moved) || Number(ordered);
  if (!/^\d{15}$/.test(ordered) || !/^(\d{15})?$/.test(moved) || amountCents > largestCents) {
    throw refuse("return_bad_amount", number);
  }
  const own = codesOf(line);
  const codes = own.length > 0 ? own : batchRefusals;
  const providerRef = fieldOf(text, segmentA.bankReference).replace(/[^ -~]/g, "") || undefined;
  return {
    line: number,
    reference: fieldOf(text, segmentA.reference)
      .replace(/[^ -~]/g, "?")
      .toUpperCase(),
    codes,
    amountCents,
    outcome: outcomeOf(codes, { type: "paid", providerRef, amountCents }),
  };
}

/** Reads a return addressed to this CNPJ, or refuses it whole, naming the cause and the line. */
export function readReturn(bytes: Uint8Array, cnpj: string): BankAnswer[] {
  const lines = linesOf(bytes);
  const [first, last] = [lines[0], lines.at(-1)];
  if (!first || !last) throw refuse("return_empty", 1);
  checkHeader(first, cnpj);
  checkWhole(lines, last);

  // A batch that is refused whole may say so once, in its header or its trailer.
  const batchRefusals = new Map<string, string[]>();
  for (const line of lines) {
    if (!isRecord(line.text, batchHeader) && !isRecord(line.text, batchTrailer)) continue;
    const refusals = refusalsAmong(codesOf(line));
    if (refusals.length > 0) batchRefusals.set(fieldOf(line.text, batchHeader.batch), refusals);
  }
  return lines
    .filter(({ text }) => isRecord(text, segmentA))
    .map((line) => answerOf(line, batchRefusals.get(fieldOf(line.text, segmentA.batch)) ?? []));
}
