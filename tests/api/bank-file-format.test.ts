import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { playBank, sampleAccounts } from "@/server/demo/pretend-bank";
import { dialectOf } from "@/server/services/bank-files/dialects";
import { readReturn } from "@/server/services/bank-files/read-return";
import { writeRemittance } from "@/server/services/bank-files/write-remittance";
import { Refused } from "@/server/services/refused";
import { rejections } from "@/shared/rules/outcomes";
import released from "@/tests/fixtures/release-6ba0c28.json";
import { overwritten, returnOf } from "@/tests/support/bank-files";

const cnpj = "12ABC34501DE35";
const payee = { amountCents: 24_000, payeeName: "Conceição D'Ávila", payeeDocument: "01234567890" };
const payments = [
  { ...payee, reference: "A".repeat(20), pixKeyType: "email" as const, pixKey: "con.ceicao@example.com" },
  { ...payee, reference: "B".repeat(20), pixKeyType: "phone" as const, pixKey: "+5511987654321", amountCents: 123_456 },
];

function write({ bankCode = "237", legalName = "Clínica São João & Cia", lines = payments } = {}) {
  const payer = { ...sampleAccounts[bankCode], cnpj, legalName };
  return writeRemittance(dialectOf(bankCode), { number: 7, payer, datedAt: new Date("2027-02-12T01:30:05Z") }, lines);
}

const remittance = write();
const sample = returnOf(remittance, "00", "PJ");
const sampleLines = sample.split("\r\n").slice(0, -1);
const seeded = { seed: 240, numRuns: 3000 };

const read = (content) => readReturn(Buffer.from(content), cnpj).answers;

function refusalOf(content) {
  try {
    read(content);
  } catch (error) {
    if (error instanceof Refused) return error.refusal;
    throw error;
  }
}

describe("a remittance", () => {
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
        const written = write({ legalName, lines: named });
        expect(written).toMatch(/^([ -~]{240}\r\n){8}$/);
        expect(withoutNames(written)).toBe(withoutNames(remittance));
      }),
      { ...seeded, numRuns: 500 },
    );
  });

  test("a key that does not fit is never cut", () => {
    expect(() => write({ lines: [{ ...payments[0], pixKey: "a".repeat(100) }] })).toThrow("128-226");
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

  const waits = { type: "processing" };
  const unclear = { type: "unclear" };
  const paid = { type: "paid" };
  const refused = (reason) => ({ type: "rejected", reason });
  test.each([
    ["237", "", waits],
    ["237", "BD", waits],
    ["237", "BD00000000", waits],
    ["237", "BD0000", waits],
    ["237", "BDZA", waits],
    ["237", "BDQ9", waits],
    ["237", "BD00", paid],
    ["237", "0000000000", paid],
    ["237", "00ZA", paid],
    ["237", "00Q9", paid],
    ["237", "03", paid],
    ["237", "00PJ", unclear],
    ["237", "BDPJ", unclear],
    ["237", "Q9", { ...unclear, bankCode: "Q9" }],
    ["237", "Q900", unclear],
    ["237", "A00B", unclear],
    ["237", "AG00", refused("payer_fault")],
    ["237", "AP", refused("payer_fault")],
    ["237", "01", refused("no_funds")],
    ["237", "PD", refused("refused_key")],
    ["237", "PJ00000000", refused("refused_key")],
    ["237", "PJHF", refused("no_funds")],
    ["237", "PA", refused("passing_fault")],
    ["341", "BDAE", waits],
    ["341", "SS", refused("no_funds")],
    ["341", "RJAP", refused("payer_fault")],
    ["341", "RJ", refused("other_refusal")],
    ["756", "PD", waits],
    ["756", "BS", waits],
    ["756", "HF", waits],
    ["756", "BF", refused("payer_fault")],
    ["033", "B1", waits],
    ["033", "ZA", refused("other_refusal")],
    ["033", "00ZA", unclear],
    ["077", "PP", refused("refused_key")],
    ["001", "PD", unclear],
  ])("from bank %s takes the codes %j as %j", (bankCode, codes, outcome) => {
    expect(read(returnOf(write({ bankCode }), codes, "00"))[0].outcome).toMatchObject(outcome);
  });

  test("gives the bank's date and references, and takes a reversal that worked for no payment", () => {
    const endToEndId = "E60746948202702121015aBcDeFgH123";
    const dated = returnOf(remittance, { codes: "00", paidOn: "2027-02-12", bankReference: "778899" }, "BD");
    const proven = dated.split("\r\n").toSpliced(4, 0, `2370001300003Z${endToEndId}`).join("\r\n");
    expect(read(proven)[0].outcome).toMatchObject({
      paidOn: "2027-02-12",
      bankReference: "778899",
      providerRef: endToEndId,
    });
    expect(read(overwritten(dated, 3, 155, "00000000"))[0].outcome).toMatchObject({ paidOn: "2027-02-11" });
    expect(read(overwritten(dated, 3, 15, "333"))[0].outcome).toMatchObject(unclear);
  });

  test.each(Object.keys(sampleAccounts))("from bank %s is read in the first release's one layout", (bankCode) => {
    const content = Buffer.from(released.bankReturn.replace(/^341/gm, bankCode));
    expect(readReturn(content, "01450601066500").answers).toMatchObject([
      { reference: "37B4BDDF899C27647FE6", outcome: { type: "paid", amountCents: 24_000, paidOn: "2027-02-09" } },
    ]);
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

describe.each(Object.keys(sampleAccounts))("bank %s's return", (bankCode) => {
  const given = returnOf(write({ bankCode }), "00", "PJ");
  const accented = overwritten(overwritten(given, 1, 73, "CLÍNICA SÃO JOÃO"), 3, 44, "CONCEIÇÃO D'ÁVILA");

  test("reads the same however it was saved again", () => {
    const copies = {
      "LF line ends": given.replaceAll("\r\n", "\n"),
      "CR line ends": given.replaceAll("\r\n", "\r"),
      "doubled CR": given.replaceAll("\r\n", "\r\r\n"),
      "trimmed blanks": given.replace(/ +\r/g, "\r"),
      "no last line end": given.trimEnd(),
      "blank lines at the end": `${given}\r\n\r\n`,
      "an end-of-file mark": `${given}\x1a`,
      "an end-of-file mark on the last line": `${given.slice(0, -2)}\x1a`,
      "Latin-1 names": Buffer.from(accented, "latin1"),
      "UTF-8 names": accented,
      "accents apart from their letters": accented.normalize("NFD"),
      "a byte-order mark": `\ufeff${accented}`,
      "another clearing code": overwritten(given, 3, 18, "018"),
      "counts of detail lines only": overwritten(overwritten(given, 7, 18, "000004"), 8, 24, "000004"),
      "no amount paid": overwritten(given, 3, 163, "0".repeat(15)),
    };
    for (const [how, content] of Object.entries(copies)) expect(read(content), how).toEqual(read(given));
  });

  test("is refused with the cause where saving it moved its columns", () => {
    expect(refusalOf(Buffer.from(`\ufeff${given}`, "utf16le")).code).toBe("return_utf16");
    expect(refusalOf(given.replaceAll(" ".repeat(8), "\t")).code).toBe("return_has_tabs");
  });

  test("says what the pretend bank meant, in this bank's codes", () => {
    const outcomesOf = (says) => read(playBank(write({ bankCode }), () => ({ says }))).map(({ outcome }) => outcome);
    for (const reason of rejections) expect(outcomesOf(reason)).toMatchObject([{ reason }, { reason }]);
    for (const [says, type] of Object.entries({ paid: "paid", accepted: "processing", unknown: "unclear" }))
      expect(outcomesOf(says)).toMatchObject([{ type }, { type }]);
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
