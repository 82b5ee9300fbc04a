import { expect, test } from "vitest";
import { formatPixKey, maskPixKey, readPayeeKey, readPixKey } from "@/shared/rules/pix-key";

const uuid = "123e4567-e89b-12d3-a456-426655440000";
const emailOfLength = (length: number) => "@example.com".padStart(length, "a");

// The cases are model-labelled.
test.each([
  ["cpf", "123.456.789-09", "12345678909"],
  ["phone", "(11) 98765-4321", "+5511987654321"],
  ["phone", "+5511987654321", "+5511987654321"],
  ["email", "pix@bcb.gov.br", "pix@bcb.gov.br"],
  ["email", " Ana.Souza+Pix@Example.COM\u200e\n", "ana.souza+pix@example.com"],
  ["email", emailOfLength(77), emailOfLength(77)],
  ["random", uuid, uuid],
  ["random", uuid.toUpperCase(), uuid],
  ["random", uuid.replaceAll("-", ""), uuid],
  ["random", uuid.replaceAll("-", "\u2011"), uuid],
] as const)("reads the %s key %j", (type, text, value) => {
  expect(readPixKey(type, text)).toEqual({ value });
});

test("the chosen type decides digits that are both a CPF and a mobile", () => {
  expect(readPixKey("cpf", "11987654374").value).toBe("11987654374");
  expect(readPixKey("phone", "11987654374").value).toBe("+5511987654374");
});

test.each([
  ["cpf", "12.ABC.345/01DE-35", "cpf_format"],
  ["phone", "+5510998765432", "phone_unknown_area_code"],
  ["phone", "123.456.789-09", "phone_ninth_digit"],
  ["phone", "(11) 3456-7890", "pix_key_landline"],
  ["email", "ana souza@example.com", "pix_key_email"],
  ["email", "ana%x@example.com", "pix_key_email"],
  ["email", "ana@example", "pix_key_email"],
  ["email", "joão@example.com", "pix_key_email"],
  ["email", emailOfLength(78), "pix_key_email_too_long"],
  ["random", uuid.replace("e", "g"), "pix_key_random"],
  ["random", uuid.slice(1), "pix_key_random"],
  ["random", `00020126580014br.gov.bcb.pix0136${uuid}5204000053039865802BR`, "pix_key_is_code"],
] as const)("refuses the %s key %j as %s", (type, text, code) => {
  expect(readPixKey(type, text).refusal?.code).toBe(code);
});

test.each([
  ["cpf", "12345678909", "123.456.789-09", "***.456.789-**"],
  ["phone", "+5511987654321", "(11) 98765-4321", "(11) *****-4321"],
  ["email", "ana.souza@example.com", "ana.souza@example.com", "a***@example.com"],
  ["random", uuid, uuid, "123e****0000"],
] as const)("shows and masks a %s key", (type, key, shown, masked) => {
  expect(formatPixKey(type, key)).toBe(shown);
  expect(maskPixKey(type, key)).toBe(masked);
});

test.each([
  ["cnpj", " 12.abc.345/01de-35", "12ABC34501DE35", { value: "12ABC34501DE35" }],
  ["email", "Firma@Example.com", "12ABC34501DE35", { value: "firma@example.com" }],
  ["cnpj", "12.ABC.345/01DE-36", "12ABC34501DE35", { refusal: { code: "cnpj_check_digits" } }],
  ["cnpj", "11.222.333/0001-81", "12ABC34501DE35", { refusal: { code: "key_not_companys" } }],
  ["cpf", "529.982.247-25", "12ABC34501DE35", { refusal: { code: "key_not_companys" } }],
  ["cnpj", "11.222.333/0001-81", undefined, { refusal: { code: "cnpj_key_needs_company" } }],
] as const)("a payee's %s key %s, with company %s", (type, typed, cnpj, reading) => {
  expect(readPayeeKey(type, typed, cnpj)).toEqual(reading);
});
