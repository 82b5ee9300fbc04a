import { getStates } from "@brazilian-utils/brazilian-utils/get-states";
import { expect, test } from "vitest";
import { readRegistration } from "@/shared/rules/registration";
import { fieldsAfterTyping, readStamp } from "@/shared/rules/stamp";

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

function typedKeyByKey(text: string, byHand = {}) {
  return [...text].reduce(
    (fields, _, at) => ({ ...fields, ...fieldsAfterTyping(text.slice(0, at), text.slice(0, at + 1), byHand) }),
    byHand,
  );
}

test.each(getStates())("$name, written out, is $code", ({ name, code }) => {
  for (const state of [name, name.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase()]) {
    for (const text of [`COREN 654321 ${state}`, `COREN-${state} 654.321`, `654321/${state}`]) {
      const chosen = { councilType: "COREN", category: "ENF" } as const;
      expect(typedKeyByKey(text, chosen), text).toEqual({ ...chosen, councilUf: code });
      const read = readRegistration({ ...chosen, councilNumber: text }).value;
      expect(read, text).toMatchObject({ councilUf: code, councilNumber: "654321", provisional: false });
    }
  }
});

test("two states are asked about, and neither is filled in", () => {
  const councilNumber = "CRM/SP 654321 Paraná";
  expect(typedKeyByKey(councilNumber)).toEqual({ councilType: "CRM", councilUf: "" });
  expect(readRegistration({ councilType: "CRM", councilNumber }).refusal?.code).toBe("council_number_two_states");
});

test("a state in its owner's name is not the registration's", () => {
  expect(readStamp("Maria do Espírito Santo, COREN da Bahia 654321").councilUf).toBe("BA");
});
