import { expect, test } from "vitest";
import { formatDuration } from "@/shared/locales/format";
import { readDuration } from "@/shared/rules/duration";

test.each([
  ["0", 0],
  ["6", 360],
  ["6h30", 390],
  [" 6 H 30 min ", 390],
  ["10:18", 618],
  ["6,5", 390],
  ["6 horas", 360],
  ["390 min", 390],
  [formatDuration(605), 605],
])("%j is %i minutes", (text, minutes) => {
  expect(readDuration(text)).toEqual({ value: minutes });
});

test.each(["6,30", "6h75", "390", "-1", "meio plantão"])("%j is refused", (text) => {
  expect(readDuration(text)).toEqual({ refusal: { code: "bad_duration" } });
});
