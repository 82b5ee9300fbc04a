import { expect, test } from "vitest";
import { readStamp } from "@/shared/rules/stamp";

// The cases are model-labelled.
test.each([
  ["COREN/SP nº 123456 - TE", { councilType: "COREN", councilUf: "SP", category: "TE" }],
  ["Ana de Sá\nEnfermeira\ncoren-mg 123.456-enf", { councilType: "COREN", councilUf: "MG", category: "ENF" }],
  ["COREN-BA 123456 Técnica de Enfermagem", { councilType: "COREN", councilUf: "BA", category: "TE" }],
  ["COREN-SP 123456-ENF/TE", { councilType: "COREN", councilUf: "SP" }],
  ["123456-ENF", { councilType: "COREN", category: "ENF" }],
  ["Dr. João Lima CRM/TO 1234 RQE 567", { councilType: "CRM", councilUf: "TO" }],
  ["CREMERJ 52.12345-6", { councilType: "CRM", councilUf: "RJ" }],
  ["CREFITO-3/123456-F", { councilType: "OTHER", category: "F" }],
  ["CREFITO-3/12345-TO", { councilType: "OTHER", category: "TO" }],
  ["123456-SP", { councilUf: "SP" }],
])("recognises %j", (text, stamp) => {
  expect(readStamp(text)).toStrictEqual(stamp);
});

test.each(["", "123456", "12345-TO", "se", "Ana de Sá"])("guesses nothing from %j", (text) => {
  expect(readStamp(text)).toStrictEqual({});
});
