import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { readReturn } from "@/server/services/bank-files/read-return";
import { writeRemittance } from "@/server/services/bank-files/write-remittance";
import { Refused } from "@/server/services/refused";
import { overwritten, returnOf } from "@/tests/support/bank-files";

const cnpj = "12ABC34501DE35";
const payer = {
  cnpj,
  legalName: "Clínica São João & Cia",
  bankCode: "001",
  bankName: "Banco do Brasil",
  branch: "1234-5",
  account: "67890-X",
  agreement: "000123456",
};
const file = { number: 7, payer, createdAt: new Date("2027-02-12T01:30:05Z") };
const payee = { amountCents: 24_000, payeeName: "Conceição D'Ávila", payeeCpf: "01234567890" };
const payments = [
  { ...payee, reference: "A".repeat(20), pixKeyType: "email" as const, pixKey: "con.ceicao@example.com" },
  { ...payee, reference: "B".repeat(20), pixKeyType: "phone" as const, pixKey: "+5511987654321", amountCents: 123_456 },
];
const remittance = writeRemittance(file, payments);
const sample = returnOf(remittance, "00", "PJ");
const sampleLines = sample.split("\r\n").slice(0, -1);
const seeded = { seed: 240, numRuns: 3000 };

const read = (content) => readReturn(Buffer.from(content), cnpj);

function refusalOf(content) {
  try {
    read(content);
  } catch (error) {
    if (error instanceof Refused) return error.refusal;
    throw error;
  }
}

describe("a remittance", () => {
  test.each([
    [1, 1, "00100000         212ABC34501DE35000123456           012345000000067890X CLINICA SAO JOAO CIA "],
    [1, 103, "BANCO DO BRASIL "],
    [1, 143, "111022027223005000007107"],
    [2, 1, "00100011C2045046 212ABC34501DE35"],
    [3, 1, "0010001300001A000009"],
    [3, 44, `CONCEICAO D AVILA             ${"A".repeat(20)}11022027BRL000000000000000000000000024000`],
    [4, 1, "0010001300002B02 100001234567890"],
    [4, 128, "con.ceicao@example.com "],
    [6, 9, "00004B01"],
    [6, 128, "+5511987654321 "],
    [7, 1, "00100015         000006000000000000147456"],
    [8, 1, "00199999         000001000008"],
  ])("line %i has its fields from column %i", (line, column, expected) => {
    expect(remittance.split("\r\n")[line - 1].slice(column - 1, column - 1 + expected.length)).toBe(expected);
  });

  test("no name moves a column or leaves ASCII", () => {
    const anyText = fc.oneof(fc.string({ unit: "binary", maxLength: 80 }), fc.constant("ß\r\nﬃ\t😀".repeat(9)));
    const withoutNames = (text) =>
      [
        [1, 73],
        [2, 73],
        [3, 44],
      ].reduce((rest, [line, column]) => overwritten(rest, line, column, " ".repeat(30)), text);
    fc.assert(
      fc.property(anyText, anyText, (legalName, payeeName) => {
        const named = [{ ...payments[0], payeeName }, payments[1]];
        const written = writeRemittance({ ...file, payer: { ...payer, legalName } }, named);
        expect(written).toMatch(/^([ -~]{240}\r\n){8}$/);
        expect(withoutNames(written)).toBe(withoutNames(remittance));
      }),
      { ...seeded, numRuns: 500 },
    );
  });

  test("a key that does not fit is never cut", () => {
    expect(() => writeRemittance(file, [{ ...payments[0], pixKey: "a".repeat(100) }])).toThrow("128-226");
  });
});

describe("a return", () => {
  test("is judged by its codes, although the refused line carries an amount paid", () => {
    expect(sampleLines[4].slice(162, 177)).toBe("000000000123456");
    expect(read(sample)).toMatchObject([
      { line: 3, reference: "A".repeat(20), outcome: { type: "paid", amountCents: 24_000 } },
      { line: 5, reference: "B".repeat(20), outcome: { type: "rejected", reason: "refused_key", bankCode: "PJ" } },
    ]);
  });

  const accented = overwritten(overwritten(sample, 1, 73, "CLÍNICA SÃO JOÃO"), 3, 44, "CONCEIÇÃO D'ÁVILA");
  test.each(
    Object.entries({
      "LF line ends": sample.replaceAll("\r\n", "\n"),
      "CR line ends": sample.replaceAll("\r\n", "\r"),
      "trimmed blanks": sample.replace(/ +\r/g, "\r"),
      "no last line end": sample.trimEnd(),
      "blank lines at the end": `${sample}\r\n\r\n`,
      "an end-of-file mark": `${sample}\x1a`,
      "an end-of-file mark on the last line": `${sample.slice(0, -2)}\x1a`,
      "Latin-1 names": Buffer.from(accented, "latin1"),
      "UTF-8 names": accented,
      "a byte-order mark": `\ufeff${accented}`,
      "another clearing code": overwritten(sample, 3, 18, "000"),
      "counts of detail lines only": overwritten(overwritten(sample, 7, 18, "000004"), 8, 24, "000004"),
      "no amount paid": overwritten(sample, 3, 163, "0".repeat(15)),
    }),
  )("reads the same with %s", (_, content) => expect(read(content)).toEqual(read(sample)));

  test.each([
    ["", { type: "processing" }],
    ["BD", { type: "processing" }],
    ["BD00000000", { type: "processing" }],
    ["BD00", { type: "paid" }],
    ["0000000000", { type: "paid" }],
    ["00ZA", { type: "paid" }],
    ["00PJ", { type: "rejected", reason: "other_refusal" }],
    ["A00B", { type: "rejected", reason: "other_refusal" }],
    ["PJ00000000", { type: "rejected", reason: "refused_key" }],
    ["PJHF", { type: "rejected", reason: "no_funds" }],
    ["PA", { type: "rejected", reason: "passing_fault" }],
  ])("takes the codes %j as %j", (codes, outcome) => {
    expect(read(returnOf(remittance, codes, "00"))[0].outcome).toMatchObject(outcome);
  });

  test("a batch's refusal falls on its lines that have no code, and its 00 pays none", () => {
    const silent = returnOf(remittance, "", "00");
    const types = (content) => read(content).map(({ outcome }) => outcome.type);
    expect(types(overwritten(silent, 2, 231, "HF"))).toEqual(["rejected", "paid"]);
    expect(types(overwritten(silent, 7, 231, "HA"))).toEqual(["rejected", "paid"]);
    expect(types(overwritten(silent, 2, 231, "00"))).toEqual(["processing", "paid"]);
  });

  test.each([
    ["return_empty", 1, " \r\n"],
    ["return_not_cnab", 1, "%PDF-1.7\n"],
    ["return_not_cnab", 1, "02RETORNO01COBRANCA".padEnd(400, "0")],
    ["return_is_remittance", 1, remittance],
    ["return_for_another", 1, overwritten(sample, 1, 19, "11222333000181")],
    ["return_cut_short", 5, sample.slice(0, 1100)],
    ["return_cut_short", 8, sample.slice(0, 7 * 242 + 26)],
    ["return_lines_missing", 6, sampleLines.toSpliced(2, 2).join("\n")],
    ["return_after_end", 9, sample + sample],
    ["return_line_too_long", 3, sample.replace("CONCEICAO", "CONCEICAO MARIA DE ")],
    ["return_line_unreadable", 4, overwritten(sample, 4, 1, "hello")],
    ["return_bad_amount", 3, overwritten(sample, 3, 172, "240,00")],
    ["return_bad_amount", 3, overwritten(sample, 3, 163, "9")],
    ["return_bad_codes", 3, overwritten(sample, 3, 231, "0 ")],
  ])("is refused with %s at line %i", (code, line, content) => {
    expect(refusalOf(content)).toMatchObject({ code, details: { line } });
  });

  test("cut at any byte before its last count, it is refused", () => {
    const accepted = Array.from({ length: 7 * 242 + 29 }, (_, size) => size).filter(
      (size) => !refusalOf(sample.slice(0, size)),
    );
    expect(accepted).toEqual([]);
  });
});

describe("the reader, fuzzed", () => {
  test("any bytes are refused with a line", () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 600, size: "max" }), (bytes) => {
        expect(refusalOf(bytes).details.line).toBeGreaterThan(0);
      }),
      seeded,
    );
  });

  test("a damaged return is refused with a line, or read without paying the refused payout", () => {
    const damage = fc.record({
      at: fc.nat(sample.length),
      removed: fc.oneof(fc.nat(3), fc.constant(242)),
      added: fc.oneof(
        fc.uint8Array({ maxLength: 3 }).map((bytes) => Buffer.from(bytes).toString("latin1")),
        fc.constantFrom(" ", "0", "\n", "\0", ...sampleLines.map((line) => `${line}\r\n`)),
      ),
    });
    const seen = { refused: 0, read: 0 };
    fc.assert(
      fc.property(fc.array(damage, { minLength: 1, maxLength: 3 }), (damages) => {
        const damaged = damages.reduce(
          (text, { at, removed, added }) => text.slice(0, at) + added + text.slice(at + removed),
          sample,
        );
        const bytes = Buffer.from(damaged, "latin1");
        const refusal = refusalOf(bytes);
        seen[refusal ? "refused" : "read"]++;
        if (refusal) return void expect(refusal.details.line).toBeGreaterThan(0);
        for (const { reference, outcome, amountCents } of read(bytes)) {
          expect(reference).toMatch(/^[ -~]{0,20}$/);
          expect(amountCents).toBeLessThan(2 ** 31);
          expect([reference, outcome.type]).not.toEqual(["B".repeat(20), "paid"]);
        }
      }),
      seeded,
    );
    expect(Math.min(seen.refused, seen.read)).toBeGreaterThan(100);
  });
});
