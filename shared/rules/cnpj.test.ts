import { expect, test } from "vitest";
import { formatCnpj, readCnpj } from "@/shared/rules/cnpj";

// The cases are model-labelled.
test.each([
  ["digits alone", "11.222.333/0001-81", "11222333000181"],
  ["letters under a mask", "12.ABC.345/01DE-35", "12ABC34501DE35"],
  ["letters with no mask", "12ABC34501DE35", "12ABC34501DE35"],
  ["letters from the first place", "AA.345.678/000A-29", "AA345678000A29"],
  ["lower case", "12.abc.345/01de-35", "12ABC34501DE35"],
  ["spaces for a mask", " 11 222 333 0001 81 ", "11222333000181"],
  ["a paste with hidden marks", "\ufeff11.222.333/0001\u201181\u200b", "11222333000181"],
])("reads %s", (_, text, value) => {
  expect(readCnpj(text)).toEqual({ value });
});

test.each([
  ["a wrong check digit", "12.ABC.345/01DE-36", "cnpj_check_digits"],
  ["the letter O for a zero", "12.ABC.345/O1DE-35", "cnpj_check_digits"],
  ["all zeros", "00.000.000/0000-00", "cnpj_check_digits"],
  ["an accent", "12.ÁBC.345/01DE-35", "cnpj_format"],
  ["missing check digits", "11.222.333/0001", "cnpj_format"],
  ["a CPF", "111.444.777-35", "cnpj_is_cpf"],
])("refuses %s", (_, text, code) => {
  expect(readCnpj(text).refusal?.code).toBe(code);
});

test("keeps the letters under the mask", () => {
  expect(formatCnpj("12ABC34501DE35")).toBe("12.ABC.345/01DE-35");
});
