import { removeAccents } from "@brazilian-utils/brazilian-utils/remove-accents";

export const lineLength = 240;

/** A `9` is zero-filled on the left, an `X` is capitals space-filled on the right, and a `key` keeps its case. */
type Picture = "9" | "X" | "key";

/** Positions count from 1 and include both ends, as in the banks' manuals. */
type Field = readonly [from: number, to: number, picture: Picture, constant?: string];

const start = { bankCode: [1, 3, "9"], batch: [4, 7, "9", "1"] } as const;

const payer = {
  documentType: [18, 18, "9", "2"],
  cnpj: [19, 32, "X"],
  agreement: [33, 52, "X"],
  branch: [53, 57, "9"],
  branchDigit: [58, 58, "X"],
  account: [59, 70, "9"],
  accountDigit: [71, 71, "X"],
  legalName: [73, 102, "X"],
} as const;

const detail = { ...start, type: [8, 8, "9", "3"], sequence: [9, 13, "9"] } as const;

const codes = [231, 240, "X"] as const;

/** FEBRABAN's CNAB 240 for Pix transfers by key. A position that no field names is a space. */
export const layout = {
  fileHeader: {
    ...start,
    batch: [4, 7, "9", "0"],
    type: [8, 8, "9", "0"],
    ...payer,
    bankName: [103, 132, "X"],
    direction: [143, 143, "9", "1"],
    date: [144, 151, "9"],
    time: [152, 157, "9"],
    fileNumber: [158, 163, "9"],
    version: [164, 166, "9", "107"],
    density: [167, 171, "9"],
  },
  batchHeader: {
    ...start,
    type: [8, 8, "9", "1"],
    operation: [9, 9, "X", "C"],
    service: [10, 11, "9", "20"],
    method: [12, 13, "9", "45"],
    version: [14, 16, "9", "046"],
    ...payer,
    streetNumber: [173, 177, "9"],
    postcode: [213, 217, "9"],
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
    documentType: [18, 18, "9", "1"],
    payeeCpf: [19, 32, "9"],
    message: [63, 127, "X", "PAGAMENTO DE PLANTAO"],
    pixKey: [128, 226, "key"],
    payeeInstitution: [227, 240, "9"],
  },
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
} as const satisfies Record<string, Record<string, Field>>;

type Values<Fields> = Partial<Record<keyof Fields, string | number>>;

/** Text is cut to fit. A number or a key never is: that would pay another amount or person. */
function fitted(value: string, [from, to, picture]: Field): string {
  const width = to - from + 1;
  if (picture === "X") {
    const plain = removeAccents(value.normalize("NFKC"))
      .toUpperCase()
      .replace(/[^A-Z\d]+/g, " ");
    return plain.trim().slice(0, width).padEnd(width);
  }
  const allowed = picture === "9" ? /^\d*$/ : /^[!-~]*$/;
  if (value.length > width || !allowed.test(value)) throw new Error(`A value does not fit positions ${from}-${to}`);
  return picture === "9" ? value.padStart(width, "0") : value.padEnd(width);
}

/** `line` with these fields written over it. */
export function withFields<Fields extends Record<string, Field>>(
  line: string,
  record: Fields,
  values: Values<Fields>,
): string {
  return Object.entries(record).reduce((written, [name, field]) => {
    if (values[name] === undefined) return written;
    return written.slice(0, field[0] - 1) + fitted(String(values[name]), field) + written.slice(field[1]);
  }, line);
}

/** One whole line. A field with no value takes its constant, or is left empty. */
export function writeLine<Fields extends Record<string, Field>>(record: Fields, values: Values<Fields>): string {
  const all = Object.entries(record).map(([name, field]) => [name, values[name] ?? field[3] ?? ""]);
  return withFields(" ".repeat(lineLength), record, Object.fromEntries(all) as Values<Fields>);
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
