// Each bank's remittance against its source. The positions here were taken from the source named beside each bank, not
// from our tables. Whole lines are compared, so a position that is not listed must be blank.
import { makeLine, readYaml } from "@banco-br/nodejs-cnab/dist/lib/utils";
import { describe, expect, test } from "vitest";
import { sampleAccounts } from "@/server/demo/pretend-bank";
import { checkAccount, dialectOf, dialects } from "@/server/services/bank-files/dialects";
import { writeRemittance, type Payment } from "@/server/services/bank-files/write-remittance";

const [cnpj, cpf, company] = ["12ABC34501DE35", "01234567890", "11222333000181"];
const person = { amountCents: 24_000, payeeName: "Conceição D'Ávila", payeeDocument: cpf };
const payments: Payment[] = [
  { ...person, reference: "A".repeat(20), pixKeyType: "email", pixKey: "con.ceicao@example.com" },
  { ...person, reference: "B".repeat(20), pixKeyType: "cpf", pixKey: cpf },
  { ...person, reference: "C".repeat(20), pixKeyType: "cnpj", pixKey: company, payeeDocument: company },
];

function linesFor(bankCode) {
  const payer = { ...sampleAccounts[bankCode], cnpj, legalName: "Clínica São João & Cia" };
  const file = { number: 7, payer, datedAt: new Date("2027-02-12T01:30:05Z") };
  return writeRemittance(dialectOf(bankCode), file, payments).split("\r\n");
}

/** Each text stands from its position. A number is so many zeros. */
function lineWith(...tables) {
  return Object.entries(Object.assign({}, ...tables)).reduce((line, [from, value]) => {
    const text = typeof value === "number" ? "0".repeat(value) : String(value);
    return line.slice(0, +from - 1) + text + line.slice(+from - 1 + text.length);
  }, " ".repeat(240));
}

/** Where all six sources agree. */
const common = {
  fileHeader: {
    4: "0000",
    8: "0",
    18: "2",
    19: cnpj,
    73: "CLINICA SAO JOAO CIA",
    143: "1",
    144: "11022027",
    152: "223005",
  },
  batchHeader: { 4: "0001", 8: "1", 9: "C", 10: "20", 12: "45", 18: "2", 19: cnpj, 73: "CLINICA SAO JOAO CIA", 213: 8 },
  segmentA: {
    ...{ 4: "0001", 8: "3", 9: "00001", 14: "A", 15: 3, 21: 3, 24: 5, 30: 12, 44: "CONCEICAO D AVILA" },
    ...{ 74: "A".repeat(20), 94: "11022027", 120: "000000000024000", 155: 8, 163: 15 },
  },
  segmentB: { 4: "0001", 8: "3", 14: "B", 18: "1", 128: "con.ceicao@example.com" },
  batchTrailer: { 4: "0001", 8: "5", 18: "000008", 24: "000000000000072000", 42: 18 },
  fileTrailer: { 4: "9999", 8: "9", 18: "000001", 24: "000010" },
};
const lineOf = { fileHeader: 0, batchHeader: 1, segmentA: 2, segmentB: 3, batchTrailer: 8, fileTrailer: 9 };

const [paddedCpf, message] = [`000${cpf}`, "PAGAMENTO DE PLANTAO"];

/** `payer` is in both headers. `repeatsKey` says whether a CPF or CNPJ key also stands in the key's field. */
const sources = {
  // Manual de Procedimentos Multipag, version 6, pages 10 to 22, and notes G020, G031 and G101.
  237: {
    payer: { 33: "123456", 53: "01234", 58: "5", 59: "000000067890", 71: "1" },
    fileHeader: { 103: "BRADESCO", 158: "000007", 164: "089", 167: "01600", 172: "PIX" },
    batchHeader: { 14: "045", 173: 5, 223: "01" },
    segmentA: { 18: "009", 102: "BRL", 105: 15, 178: paddedCpf, 192: 8, 200: "01", 230: "0" },
    segmentB: { 9: "00002", 15: "02", 19: paddedCpf, 68: message, 227: 6, 233: 8 },
    batchTrailer: { 60: 6 },
    fileTrailer: { 30: 6 },
    repeatsKey: false,
  },
  // wlrsilveira/cnab-sispag, src/Infrastructure/Bank/Itau/Layout, and ACBr's PagFor.Itau.GravarTxtRemessa.pas.
  341: {
    payer: { 53: "01234", 59: "000000067890", 72: "1" },
    fileHeader: { 15: "080", 103: "BANCO ITAU SA", 158: 9, 167: 5 },
    batchHeader: { 14: "040", 173: 5 },
    segmentA: { 18: "009", 102: "REA", 105: 8, 113: "04", 115: 5, 198: 6, 204: paddedCpf, 230: "0" },
    segmentB: { 9: "00001", 15: "02", 19: paddedCpf, 63: message },
    repeatsKey: true,
  },
  // gdiascabral/comprovantes-mais-controle, cnab240/spec/layouts.json and its notes on Pix.
  756: {
    payer: { 33: "123456", 53: "01234", 58: "5", 59: "000000067890", 71: "1" },
    fileHeader: { 103: "SICOOB", 158: "000007", 164: "087", 167: "01600" },
    batchHeader: { 14: "045", 173: 5, 223: "01" },
    segmentA: { 18: "009", 102: "BRL", 105: 15, 216: "01", 220: 5, 230: "0" },
    segmentB: { 9: "00002", 15: "02", 19: paddedCpf, 68: message, 227: 6 },
    batchTrailer: { 60: 6 },
    fileTrailer: { 30: 6 },
    repeatsKey: true,
  },
  // eduardokum/laravel-boleto, src/Cnab/Pagamento/Cnab240/Banco/Inter.php.
  "077": {
    payer: { 53: "00001", 58: "9", 59: "000000067890", 71: "1" },
    fileHeader: { 103: "BANCO INTER", 158: "000007", 164: "107", 167: "01600" },
    batchHeader: { 14: "046" },
    segmentA: { 18: "000", 29: "0", 42: "0", 102: "BRL", 105: 15, 178: paddedCpf, 192: 8, 200: "00" },
    segmentB: { 9: "00002", 15: "02" },
    repeatsKey: false,
  },
  // ACBr's PagFor.Santander.GravarTxtRemessa.pas, and Igor-Ferraz7/Validador-main, validadores/033-santander.js.
  "033": {
    payer: { 33: "0033", 37: "1234", 41: "004900123456", 53: "01234", 59: "000013067890", 71: "1" },
    fileHeader: { 103: "BANCO SANTANDER", 158: "000007", 164: "060", 167: 5 },
    batchHeader: { 14: "031", 173: 5 },
    segmentA: { 18: "009", 102: "BRL", 105: 15, 230: "0" },
    segmentB: { 9: "00002", 15: "02", 19: paddedCpf, 68: message, 233: 8 },
    batchTrailer: { 60: 6 },
    repeatsKey: true,
  },
  // ACBr's PagFor.BancodoBrasil.GravarTxtRemessa.pas, and Igor-Ferraz7/Validador-main, validadores/001-bb.js.
  "001": {
    payer: { 33: "000123456", 42: "0126", 53: "01234", 58: "5", 59: "000000067890", 71: "X", 72: "0" },
    fileHeader: { 103: "BANCO DO BRASIL SA", 158: "000007", 164: "003", 167: 5, 226: 3, 229: 2, 231: 10 },
    batchHeader: { 14: "003", 173: 5, 231: 10 },
    segmentA: { 18: "009", 102: "BRL", 105: 15, 230: "0" },
    segmentB: { 9: "00002", 15: "002", 19: paddedCpf, 227: 6, 233: 8 },
    batchTrailer: { 60: 6, 231: 10 },
    fileTrailer: { 30: 6 },
    repeatsKey: false,
  },
};

test("every supported bank is compared with a source", () => {
  expect(dialects.map(({ code }) => code).sort()).toEqual(Object.keys(sources).sort());
});

describe.each(Object.entries(sources))("bank %s", (bankCode, source) => {
  const lines = linesFor(bankCode);

  test.each(Object.keys(common))("its %s has each field where its source puts it", (record) => {
    const payer = record.endsWith("Header") ? source.payer : {};
    expect(lines[lineOf[record]]).toBe(lineWith({ 1: bankCode }, common[record], payer, source[record]));
  });

  test.each([
    [5, "1", cpf],
    [7, "2", company],
  ])("line %i has a document as its key", (at, kind, document) => {
    expect(Number(lines[at].slice(14, 17))).toBe(3);
    expect(lines[at].slice(17, 32)).toBe(kind + document.padStart(14, "0"));
    expect(lines[at].slice(127, 226).trim()).toBe(source.repeatsKey ? document : "");
  });

  // Its layouts are older than Pix, so it knows a segment B at Itaú alone, where the key took the e-mail's place.
  test("@banco-br/nodejs-cnab reads it back", () => {
    const isItau = bankCode === "341";
    const folder = `node_modules/@banco-br/cnab_yaml/cnab240/${isItau ? "341" : "generic"}`;
    const read = (layout, at) => makeLine(readYaml(`${folder}/${layout}.yml`), lines[at]);
    expect(read("header_arquivo", 0)).toMatchObject({
      codigo_banco: bankCode,
      numero_inscricao: cnpj,
      data_geracao: "11022027",
      [isItau ? "conta_debitada" : "codigo_cedente"]: source.payer[59],
    });
    expect(read("remessa/detalhe_segmento_a", 2)).toMatchObject({
      nome_favorecido: "CONCEICAO D AVILA".padEnd(30),
      [isItau ? "seu_numero" : "numero_documento"]: "A".repeat(20),
      data_pagamento: "11022027",
      valor_pagamento: "000000000024000",
      ...(isItau && { numero_inscricao: paddedCpf, tipo_moeda: "REA" }),
    });
    expect(read("trailer_arquivo", 9)).toMatchObject({ qtde_lotes: "000001", qtde_registros: "000010" });
    if (isItau) expect(read("remessa/detalhe_segmento_b", 3)).toMatchObject({ email: payments[0].pixKey.padEnd(100) });
  });
});

test.each([
  ["001", { agreement: "0001234560126" }, { account: { agreement: "000123456" } }],
  ["001", { agreement: "1234567890" }, { refusals: { agreement: { code: "agreement_digits" } } }],
  ["001", { branch: "1234" }, { refusals: { branch: { code: "branch_digit_needed" } } }],
  ["033", { agreement: "0033 1234 004900123456" }, { account: { agreement: "004900123456" } }],
  ["033", { agreement: "003312345678" }, { account: { agreement: "003312345678" } }],
  ["237", { agreement: "" }, { refusals: { agreement: { code: "required" } } }],
  ["341", { agreement: "654321" }, { account: { agreement: "" } }],
  ["341", { branch: "" }, { refusals: { branch: { code: "required" } } }],
  ["077", { branch: "0001" }, { account: { branch: "" } }],
  ["237", { bankCode: "104" }, { refusals: { bankCode: { code: "bank_not_supported" } } }],
])("bank %s takes %j as %j", (bankCode, typed, expected) => {
  expect(checkAccount({ ...sampleAccounts[bankCode], ...typed })).toMatchObject(expected);
});
