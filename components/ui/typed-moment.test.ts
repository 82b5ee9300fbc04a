import { expect, test } from "vitest";
import { readDate, readTime, showDate } from "./typed-moment";

test.each(["03/02/2027", "3/2/27", "3.2.2027", "03022027", "030227", " 2027-02-03 "])(
  "%j is the third of February",
  (text) => {
    expect(readDate(text)).toBe("2027-02-03");
  },
);

test.each(["", "29/02/2027", "02/13/2027", "3/2", "3/2/202", "amanhã"])("%j is no date", (text) => {
  expect(readDate(text)).toBe("");
});

test("a date is shown day first", () => {
  expect(showDate("2027-02-03")).toBe("03/02/2027");
});

test.each([
  ["7", "07:00"],
  ["19h", "19:00"],
  ["7H30", "07:30"],
  ["130", "01:30"],
  ["1900", "19:00"],
  ["00:05", "00:05"],
  ["24:00", ""],
  ["7:60", ""],
  ["7:5", ""],
  ["7 pm", ""],
])("the time %j reads as %j", (text, time) => {
  expect(readTime(text)).toBe(time);
});
