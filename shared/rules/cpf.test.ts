import { expect, test } from "vitest";
import { formatCpf, maskCpf, readCpf } from "@/shared/rules/cpf";

// The cases are model-labelled.
test.each([
  ["the usual mask", "123.456.789-09", "12345678909"],
  ["bare digits", "11144477735", "11144477735"],
  ["spaces for a mask", "111 444 777 35", "11144477735"],
  ["half a mask", "111444777-35", "11144477735"],
  ["a leading zero", "012.345.678-90", "01234567890"],
  ["a paste with direction marks", "\u202a111.444.777-35\u202c", "11144477735"],
  ["an en dash and a line end", "111.444.777\u201335\r\n", "11144477735"],
])("reads %s", (_, text, value) => {
  expect(readCpf(text)).toEqual({ value });
});

test.each([
  ["nothing", "", "cpf_format"],
  ["a lost leading zero", "1234567890", "cpf_format"],
  ["a stray letter", "111.444.777-35a", "cpf_format"],
  ["a wrong check digit", "111.444.777-45", "cpf_check_digits"],
  ["eleven equal digits", "111.111.111-11", "cpf_check_digits"],
  ["a CNPJ", "11.222.333/0001-81", "cpf_is_cnpj"],
])("refuses %s", (_, text, code) => {
  expect(readCpf(text).refusal?.code).toBe(code);
});

test("shows a CPF whole, or as a bank shows a payee", () => {
  expect(formatCpf("01234567890")).toBe("012.345.678-90");
  expect(maskCpf("12345678909")).toBe("***.456.789-**");
});
