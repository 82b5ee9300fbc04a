import { expect, test } from "vitest";
import { longRunMinutes } from "@/shared/rules/rest";

const span = ([from, to]: number[]) => ({ startsAt: new Date(from * 3_600_000), endsAt: new Date(to * 3_600_000) });

// prettier-ignore
test.each([
  ["a 24-hour shift alone", [48, 72], [], null],
  ["two of 12 h, end to end", [48, 60], [[36, 48]], null],
  ["one between two others", [48, 60], [[36, 48], [60, 72]], 36],
  ["a run that lies before it", [48, 60], [[22, 34], [35, 47]], 36],
  ["a run that lies after it", [48, 60], [[60, 72], [77, 83]], 30],
  ["a break just under 6 h", [48, 60], [[18.25, 42.25]], 36],
  ["a break of exactly 6 h", [48, 60], [[18, 42], [66, 90]], null],
  ["one that overlaps it, and so could not be worked too", [48, 72], [[40, 50]], null],
])("%s", (_name, shift, held, hours) => {
  expect(longRunMinutes(span(shift), held.map(span))).toBe(hours && hours * 60);
});
