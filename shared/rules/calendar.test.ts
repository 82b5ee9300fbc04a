import { expect, test } from "vitest";
import { readDate, readTime } from "@/shared/rules/calendar";

// The cases are model-labelled.
test.each([
  "10/02/2027",
  "10/2/27",
  "10-02-2027",
  "10.02.2027",
  "10022027",
  "100227",
  "2027-02-10",
  "\u200e10 / 02 / 2027 ",
])("reads %j as 10 February", (text) => {
  expect(readDate(text)).toEqual({ value: "2027-02-10" });
});

test("knows a leap day", () => {
  expect(readDate("29/2/2028").value).toBe("2028-02-29");
});

test.each([
  ["29/02/2027", "date_not_in_calendar"],
  ["02/13/2027", "date_not_in_calendar"],
  ["00/02/2027", "date_not_in_calendar"],
  ["10/02/0227", "date_year"],
  ["10/02/202", "date_format"],
  ["10/02", "date_format"],
  ["amanhã", "date_format"],
])("refuses the date %j as %s", (text, code) => {
  expect(readDate(text).refusal?.code).toBe(code);
});

test.each([
  ["19h", "19:00"],
  ["19 horas", "19:00"],
  ["19:00", "19:00"],
  ["19:00h", "19:00"],
  ["19:00:00", "19:00"],
  ["1900", "19:00"],
  ["19h30", "19:30"],
  ["19H 30min", "19:30"],
  ["19.30", "19:30"],
  ["7", "07:00"],
  ["730", "07:30"],
  ["130", "01:30"],
  ["0h", "00:00"],
])("reads %j as %s", (text, value) => {
  expect(readTime(text)).toEqual({ value });
});

test.each(["", "24:00", "19:60", "19h3", "7pm", "30min", "15min", "19-07", "19000"])("refuses the time %j", (text) => {
  expect(readTime(text).refusal?.code).toBe("time_format");
});
