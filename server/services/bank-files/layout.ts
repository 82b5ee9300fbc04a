import { removeAccents } from "@brazilian-utils/brazilian-utils/remove-accents";

export const lineLength = 240;

/**
 * A `9` is zero-filled on the left, and so is a `document`, which may be a CNPJ with letters. An `X` is capitals
 * space-filled on the right, and a `key` keeps its case.
 */
type Picture = "9" | "document" | "X" | "key";

/** Positions count from 1 and include both ends, as in the banks' manuals. */
export type Field = readonly [from: number, to: number, picture: Picture, constant?: string];

type Fields = Record<string, Field>;

const start = { bankCode: [1, 3, "9"], batch: [4, 7, "9", "1"] } as const;

const payer = {
  payerType: [18, 18, "9", "2"],
  cnpj: [19, 32, "document"],
  agreement: [33, 52, "X"],
  branch: [53, 57, "9"],
  branchDigit: [58, 58, "X"],
  account: [59, 70, "9"],
  accountDigit: [71, 71, "X"],
  legalName: [73, 102, "X"],
} as const;

const detail = { ...start, type: [8, 8, "9", "3"], sequence: [9, 13, "9"] } as const;

const codes = [231, 240, "X"] as const;

/**
 * What banks' CNAB 240 layouts for Pix by key have in common. Each file in `banks/` says where one bank differs.
 * A field takes its constant, or the writer's value of the same name. A position that no field names is a space.
 */
export const standard = {
  fileHeader: {
    ...start,
    batch: [4, 7, "9", "0"],
    type: [8, 8, "9", "0"],
    ...payer,
    direction: [143, 143, "9", "1"],
    date: [144, 151, "9"],
    time: [152, 157, "9"],
    fileNumber: [158, 163, "9"],
    density: [167, 171, "9"],
  },
  batchHeader: {
    ...start,
    type: [8, 8, "9", "1"],
    operation: [9, 9, "X", "C"],
    service: [10, 11, "9", "20"],
    method: [12, 13, "9", "45"],
    ...payer,
    streetNumber: [173, 177, "9"],
    postcode: [213, 220, "9"],
    codes,
  },
  segmentA: {
    ...detail,
    segment: [14, 14, "X", "A"],
    movement: [15, 17, "9"],
    clearing: [18, 20, "9", "009"],
    payeeBankAndBranch: [21, 28, "9"],
    payeeAccount: [30, 41, "9"],
    payeeName: [44, 73, "X"],
    reference: [74, 93, "X"],
    date: [94, 101, "9"],
    currency: [102, 104, "X", "BRL"],
    currencyQuantity: [105, 119, "9"],
    amountCents: [120, 134, "9"],
    bankReference: [135, 154, "X"],
    datePaid: [155, 162, "9"],
    paidCents: [163, 177, "9"],
    notice: [230, 230, "9"],
    codes,
  },
  segmentB: {
    ...detail,
    segment: [14, 14, "X", "B"],
    keyType: [15, 16, "9"],
    payeeType: [18, 18, "9"],
    payeeDocument: [19, 32, "document"],
    message: [68, 127, "X"],
    pixKey: [128, 226, "key"],
  },
  /** Only in returns, after a payment that was made. */
  segmentZ: { ...detail, segment: [14, 14, "X", "Z"], authentication: [15, 78, "key"] },
  batchTrailer: {
    ...start,
    type: [8, 8, "9", "5"],
    records: [18, 23, "9"],
    totalCents: [24, 41, "9"],
    currencyQuantity: [42, 59, "9"],
    debitNotice: [60, 65, "9"],
    codes,
  },
  fileTrailer: {
    ...start,
    batch: [4, 7, "9", "9999"],
    type: [8, 8, "9", "9"],
    batches: [18, 23, "9", "1"],
    records: [24, 29, "9"],
    accounts: [30, 35, "9"],
  },
} as const satisfies Record<string, Fields>;

export type RecordName = keyof typeof standard;

/** Fields that a bank adds or moves, and as `null` those that it leaves blank. */
export type Differences = Partial<Record<RecordName, Record<string, Field | null>>>;

export function fieldsOf(record: RecordName, differences: Differences): Fields {
  const merged = Object.entries({ ...standard[record], ...differences[record] });
  return Object.fromEntries(merged.filter(([, field]) => field));
}

export type Values = Record<string, string | number | undefined>;

const allowed = { "9": /^\d*$/, document: /^[A-Z\d]*$/, key: /^[!-~]*$/ };

/** Text is cut to fit. A number or a key never is: that would pay another amount or person. */
function fitted(value: string, [from, to, picture]: Field): string {
  const width = to - from + 1;
  if (picture === "X") {
    const plain = removeAccents(value.normalize("NFKC"))
      .toUpperCase()
      .replace(/[^A-Z\d]+/g, " ");
    return plain.trim().slice(0, width).padEnd(width);
  }
  if (value.length > width || !allowed[picture].test(value)) {
    throw new Error(`A value does not fit positions ${from}-${to}`);
  }
  return picture === "key" ? value.padEnd(width) : value.padStart(width, "0");
}

/** `line` with these values written over it. */
export function withFields(line: string, fields: Fields, values: Values): string {
  return Object.entries(fields).reduce((written, [name, field]) => {
    if (values[name] === undefined) return written;
    return written.slice(0, field[0] - 1) + fitted(String(values[name]), field) + written.slice(field[1]);
  }, line);
}

/** One whole line. A field with neither constant nor value is zeros or spaces. */
export function writeLine(fields: Fields, values: Values): string {
  const all = Object.entries(fields).map(([name, field]) => [name, field[3] ?? values[name] ?? ""] as const);
  return withFields(" ".repeat(lineLength), fields, Object.fromEntries(all));
}

/** Without its blanks, so that a line whose end was trimmed reads the same. */
export function fieldOf(line: string, [from, to]: Field): string {
  return line.slice(from - 1, to).trim();
}

export function isRecord(line: string, record: { type: Field; segment?: Field }): boolean {
  return [record.type, record.segment].every((field) => !field || fieldOf(line, field) === field[3]);
}

export function joinLines(lines: string[]): string {
  return lines.map((line) => `${line}\r\n`).join("");
}
