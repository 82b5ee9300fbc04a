import { isExists } from "date-fns/isExists";
import { dialectOf, readCodes } from "@/server/services/bank-files/dialects";
import { fieldOf, isRecord, standard } from "@/server/services/bank-files/layout";
import { refuseLine, returnLines, type Line } from "@/server/services/bank-files/return-lines";
import { isRefusal, outcomeOfCodes, type ReadCode } from "@/shared/rules/bank-codes";
import { readEndToEndId } from "@/shared/rules/end-to-end-id";
import { groupedBy } from "@/shared/rules/grouped";
import type { Outcome } from "@/shared/rules/outcomes";

/** What the bank says of one payment. */
export interface BankAnswer {
  line: number;
  reference: string;
  codes: ReadCode[];
  amountCents: number;
  outcome: Outcome;
}

/** What it says of a batch, or of the whole file, whose payments it does not list. */
export interface BatchAnswer {
  line: number;
  codes: ReadCode[];
  /** Zero if the bank does not repeat it. */
  totalCents: number;
}

export interface BankReturn {
  bankCode: string;
  /** Without its check digit. */
  account: number;
  fileNumber: number;
  stamp: string;
  answers: BankAnswer[];
  batches: BatchAnswer[];
}

// Every dialect keeps the fields that are read here at their standard positions.
const { fileHeader, batchHeader, segmentA, segmentZ, batchTrailer } = standard;
const largestCents = 2 ** 31 - 1;

/** The first digit of a movement that reverses or deletes a payment. Its `00` says that the undoing worked. */
const undoing = /^[39]/;

function codesOf(bankCode: string, { number, text }: Line): ReadCode[] {
  const field = text.slice(segmentA.codes[0] - 1).toUpperCase();
  if (!/^([A-Z\d]{2}| {2})*$/.test(field)) throw refuseLine("return_bad_codes", number);
  const codes = readCodes(bankCode, field.match(/\w\w/g) ?? []);
  const said = codes.slice(0, Math.max(1, codes.findLastIndex(({ code }) => code !== "00") + 1));
  // Zeros after a code are padding, and must not read as "paid". A lone 00 after "scheduled" is the exception.
  const thenPaid = codes.length === said.length + 1 && field.length < 10 && !said.some(isRefusal);
  return thenPaid ? codes : said;
}

/** `31122027` as `2027-12-31`. Zeros give nothing. */
function dateOf(field: string): string | undefined {
  const [day, month, year] = [field.slice(0, 2), field.slice(2, 4), field.slice(4)];
  return /^\d{8}$/.test(field) && isExists(+year, +month - 1, +day) ? `${year}-${month}-${day}` : undefined;
}

function paymentOf({ text }: Line, amountCents: number, proof: Line | undefined): Outcome {
  const bankReference = fieldOf(text, segmentA.bankReference).replace(/[^ -~]/g, "");
  return {
    type: "paid",
    amountCents,
    paidOn: dateOf(fieldOf(text, segmentA.datePaid)) ?? dateOf(fieldOf(text, segmentA.date)),
    bankReference: /[^0]/.test(bankReference) ? bankReference : undefined,
    providerRef: proof && readEndToEndId(fieldOf(proof.text, segmentZ.authentication)).value,
  };
}

function answerOf(line: Line, codes: ReadCode[], proof: Line | undefined): BankAnswer {
  const { number, text } = line;
  const ordered = fieldOf(text, segmentA.amountCents);
  const moved = fieldOf(text, segmentA.paidCents);
  const amountCents = Number(moved) || Number(ordered);
  if (!/^\d{15}$/.test(ordered) || !/^(\d{15})?$/.test(moved) || amountCents > largestCents) {
    throw refuseLine("return_bad_amount", number);
  }
  const reference = fieldOf(text, segmentA.reference)
    .replace(/[^ -~]/g, "?")
    .toUpperCase();
  // Only the codes decide: a refused line can still carry a date and an amount paid.
  let outcome = outcomeOfCodes(codes);
  if (outcome.type === "paid") {
    const undone = undoing.test(fieldOf(text, segmentA.movement));
    outcome = undone
      ? { type: "unclear", bankCode: codes.map(({ code }) => code).join(" ") }
      : paymentOf(line, amountCents, proof);
  }
  return { line: number, reference, codes, amountCents, outcome };
}

/** A header's "paid" or "scheduled" says only that the batch was read, and nothing of any payment in it. */
const complaintsOn = (bankCode: string, line: Line): ReadCode[] =>
  codesOf(bankCode, line).filter((code) => code.meaning === null || isRefusal(code));

/** Reads a return addressed to this CNPJ by its own bank's codes, or refuses it whole, naming the cause and the line. */
export function readReturn(bytes: Uint8Array, cnpj: string): BankReturn {
  const [header, ...lines] = returnLines(bytes, cnpj);
  const bankCode = fieldOf(header.text, fileHeader.bankCode);
  const ofFile = dialectOf(bankCode)?.differences.fileHeader?.codes ? complaintsOn(bankCode, header) : [];
  const answers: BankAnswer[] = [];
  const batches: BatchAnswer[] = [];

  const byBatch = groupedBy(lines.slice(0, -1), ({ text }) => fieldOf(text, batchHeader.batch));
  for (const batch of byBatch.length > 0 ? byBatch : [[]]) {
    const [opening, closing] = [batchHeader, batchTrailer].map((end) => batch.find(({ text }) => isRecord(text, end)));
    const said = [...ofFile, ...[opening, closing].flatMap((end) => (end ? complaintsOn(bankCode, end) : []))];
    const complaints = [...new Map(said.map((one) => [one.code, one])).values()];

    const details = batch.filter(({ text }) => isRecord(text, segmentA) || isRecord(text, segmentZ));
    for (const [index, line] of details.entries()) {
      if (!isRecord(line.text, segmentA)) continue;
      const own = codesOf(bankCode, line);
      const next = details[index + 1];
      answers.push(
        answerOf(line, own.length > 0 ? own : complaints, next && isRecord(next.text, segmentZ) ? next : undefined),
      );
    }
    if (details.length === 0 && complaints.length > 0) {
      const totalCents = Number(closing && fieldOf(closing.text, batchTrailer.totalCents)) || 0;
      batches.push({ line: (opening ?? header).number, codes: complaints, totalCents });
    }
  }
  return {
    bankCode,
    account: Number(fieldOf(header.text, fileHeader.account)),
    fileNumber: Number(fieldOf(header.text, fileHeader.fileNumber)) || 0,
    stamp: fieldOf(header.text, fileHeader.date) + fieldOf(header.text, fileHeader.time),
    answers,
    batches,
  };
}
