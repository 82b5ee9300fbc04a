import { expect, test } from "vitest";
import { visibleText, withoutMask } from "@/shared/rules/typed-text";

test("keeps only what a paste showed on screen", () => {
  expect(visibleText("\ufeff\u2066 São\u00a0 Paulo\u2014SP\u200b\u2069\r\n")).toBe("São Paulo-SP");
});

test("removes a mask and leaves stray characters to be refused", () => {
  expect(withoutMask("12.345/6-7 x_")).toBe("1234567x_");
});
