import { expect, test } from "vitest";
import { formatPhone, readPhone } from "@/shared/rules/phone";

// The cases are model-labelled.
test.each([
  "(11) 98765-4321",
  "11987654321",
  "11 9 8765-4321",
  "11.98765.4321",
  "+55 11 98765-4321",
  "+55 (011) 98765-4321",
  "5511987654321",
  "0055 11 98765-4321",
  "011 98765-4321",
  "(0xx11) 98765-4321",
  "(0XX11) 98765-4321",
  "0 21 11 98765-4321",
  "\u202a+55\u00a011 98765\u20114321\u202c",
])("reads %j as the same mobile", (text) => {
  expect(readPhone(text)).toEqual({ value: "+5511987654321" });
});

test.each([
  ["a landline", "(11) 3456-7890", "+551134567890"],
  ["a landline after a bare country code", "55 11 3456-7890", "+551134567890"],
  ["a mobile in area 55", "(55) 99876-5432", "+5555998765432"],
  ["a landline in area 55", "55 3222-1234", "+555532221234"],
  ["area 55 after the trunk zero", "055 99876-5432", "+5555998765432"],
  ["area 55 after the country code", "55 55 99876-5432", "+5555998765432"],
])("reads %s", (_, text, value) => {
  expect(readPhone(text)).toEqual({ value });
});

test.each([
  ["a mobile without its ninth digit", "(11) 8765-4321", "phone_ninth_digit"],
  ["nine digits that open with 8", "(11) 88765-4321", "phone_ninth_digit"],
  ["a number with no area", "98765-4321", "phone_no_area_code"],
  ["a country code with no area", "+55 98765-4321", "phone_no_area_code"],
  ["an area that does not exist", "(23) 98765-4321", "phone_unknown_area_code"],
  ["another country", "+1 202 555 0123", "phone_foreign"],
  ["a toll-free line", "0800 123 4567", "phone_service_number"],
  ["an extension", "(11) 3456-7890 ramal 2", "phone_format"],
  ["nothing", "", "phone_format"],
])("refuses %s", (_, text, code) => {
  expect(readPhone(text).refusal?.code).toBe(code);
});

test("shows mobiles and landlines with the usual mask", () => {
  expect(formatPhone("+5555998765432")).toBe("(55) 99876-5432");
  expect(formatPhone("+551134567890")).toBe("(11) 3456-7890");
});
