import { expect, test } from "vitest";
import { readCouncilNumber } from "@/shared/rules/council-number";

// The cases are model-labelled.
test.each([
  ["COREN", "SP", "123456", { number: "123456" }],
  ["COREN", "SP", "123 456", { number: "123456" }],
  ["COREN", "SP", "000.123.456", { number: "123456" }],
  ["COREN", "SP", "123456-SP", { number: "123456" }],
  ["COREN", "TO", "123456-TO", { number: "123456" }],
  ["COREN", "SP", "1234567890", { number: "1234567890" }],
  ["COREN", "SP", "COREN-SP 123.456-ENF", { number: "123456", category: "ENF" }],
  ["COREN", "SP", "COREN/SP nº 123456 - TE", { number: "123456", category: "TE" }],
  ["COREN", "SP", "corensp123456enf", { number: "123456", category: "ENF" }],
  ["COREN", "SP", "\u202aCoren\u2013SP n.° 123456\u2011obst\u202c", { number: "123456", category: "OBST" }],
  ["COREN", "SP", "123456 ae", { number: "123456", category: "AE" }],
  ["COREN", "SP", "123456 Téc. Enf.", { number: "123456", category: "TE" }],
  ["COREN", "SP", "123456 auxiliar de enfermagem", { number: "123456", category: "AE" }],
  ["COREN", "SP", "Ana de Souza\nCOREN-SP 123456-ENF", { number: "123456", category: "ENF" }],
  ["COREN", "SP", "123456-ENF-IS", { number: "123456", category: "ENF", secondary: true }],
  ["CRM", "SP", "CRM/SP 123456", { number: "123456" }],
  ["CRM", "SP", "123456 CRM/SP", { number: "123456" }],
  ["CRM", "SP", "CREMESP 12.345", { number: "12345" }],
  ["CRM", "SP", "123456-P", { number: "123456", provisional: true }],
  ["CRM", "SP", "52123456", { number: "52123456" }],
  ["CRM", "RJ", "CRM-RJ 52.12345-6", { number: "123456" }],
  ["CRM", "RJ", "CREMERJ 52 12345-6", { number: "123456" }],
  ["CRM", "RJ", "52-0123456-7", { number: "1234567" }],
  ["CRM", "RJ", "52123456", { number: "123456" }],
  ["CRM", "RJ", "12345-6", { number: "123456" }],
  ["CRM", "RJ", "521234", { number: "521234" }],
  ["CRM", "RJ", "52.123", { number: "52123" }],
  ["CRM", "RJ", "52.123-4", { number: "521234" }],
  ["CRM", "RR", "0987", { number: "0987" }],
  ["CRM", "RR", "000987", { number: "0987" }],
  ["OTHER", "SP", "123456-F", { number: "123456", category: "F" }],
  ["OTHER", "SP", "CREFITO-3/123456-F", { number: "123456", category: "F" }],
  ["OTHER", "SP", "crefito 3 123.456 f", { number: "123456", category: "F" }],
  ["OTHER", "SP", "3/123456-F", { number: "123456", category: "F" }],
  ["OTHER", "SP", "CREFITO 12.345-F", { number: "12345", category: "F" }],
  ["OTHER", "SP", "12345-TO", { number: "12345", category: "TO" }],
  ["OTHER", "TO", "CREFITO-12 12345-F/TO", { number: "12345", category: "F" }],
  ["OTHER", "TO", "CRO 12345-TO", { number: "12345" }],
  ["OTHER", "SP", "CRP 06/12345", { number: "12345" }],
  ["OTHER", "SP", "54321", { number: "54321" }],
] as const)("reads %s of %s from %j", (councilType, councilUf, text, value) => {
  expect(readCouncilNumber(text, { councilType, councilUf })).toEqual({
    value: { secondary: false, provisional: false, ...value },
  });
});

test.each([
  ["COREN", "SP", "COREN-RJ 123456-ENF", "other_state"],
  ["COREN", "SP", "123456-TO", "other_state"],
  ["CRM", "RJ", "CREMESP 123456", "other_state"],
  ["COREN", "SP", "CRM/SP 123456", "other_council"],
  ["OTHER", "SP", "COREN 123456", "other_council"],
  ["COREN", "SP", "123456-XX", "unknown_mark"],
  ["CRM", "SP", "123456-ENF", "unknown_mark"],
  ["COREN", "SP", "123456-ENF/TE", "two_categories"],
  ["CRM", "SP", "EME 1234", "student"],
  ["CRM", "SP", "CRM/SP 123456 RQE 12345", "several"],
  ["CRM", "SP", "123456 12345", "several"],
  ["CRM", "RJ", "123456 12345", "several"],
  ["CRM", "SP", "0000", "format"],
  ["CRM", "SP", "CRM/SP", "format"],
  ["CRM", "SP", "12345678901", "long"],
] as const)("refuses %s of %s from %j: %s", (councilType, councilUf, text, cause) => {
  expect(readCouncilNumber(text, { councilType, councilUf }).refusal?.code).toBe(`council_number_${cause}`);
});

test("shows how to pad an old, short number", () => {
  expect(readCouncilNumber("987", { councilType: "CRM", councilUf: "RR" }).refusal).toEqual({
    code: "council_number_short",
    details: { padded: "0987" },
  });
});
