import { expect, test } from "vitest";
import { readEndToEndId, timeInEndToEndId } from "./end-to-end-id";

const id = "E12345678202702111015aBcDeFgH123";

test.each([
  id,
  ` \u200e${id}\n`,
  `ID da transação: ${id}`,
  `ID: ${id.slice(0, 20)}\n${id.slice(20)}`,
  `e${id.slice(1)}`,
  `Pix enviado 10:15\nID ${id}\nOuvidoria: 0800`,
])("reads %j", (pasted) => {
  expect(readEndToEndId(pasted)).toEqual({ value: id });
});

test.each([
  [id.slice(0, 31), "end_to_end_length"],
  [`${id}4`, "end_to_end_length"],
  [`D${id.slice(1)}`, "end_to_end_form"],
  ["e3b0c442-98fc-4c14-9afb-f4c8996fb924", "end_to_end_form"],
  [`E${"a".repeat(31)}`, "end_to_end_form"],
  [id.replace("20270211", "20270230"), "end_to_end_form"],
  [id.replace("1015a", "2515a"), "end_to_end_form"],
  ["00020126580014br.gov.bcb.pix", "end_to_end_is_code"],
])("refuses %s", (pasted, code) => {
  expect(readEndToEndId(pasted).refusal?.code).toBe(code);
});

test("the time inside an id is UTC", () => {
  expect(timeInEndToEndId(id)).toEqual(new Date("2027-02-11T07:15:00-03:00"));
});
