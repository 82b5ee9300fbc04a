import { expect, it } from "vitest";
import { happenedAt, timeFlags, tooOldRefusal } from "./event-time";

const now = new Date("2027-02-10T22:00:00Z");
const ago = (seconds) => new Date(now.getTime() - seconds * 1000);
/** From a phone whose clock is years out. */
const waited = (seconds) => ({ capturedAt: new Date(0), sentAt: new Date(seconds * 1000) });

it("believes only the phone's elapsed time, and never a future", () => {
  expect(happenedAt(waited(600), now)).toEqual(ago(600));
  expect(happenedAt(waited(-600), now)).toEqual(now);
  expect(happenedAt({}, now)).toEqual(now);
});

it.each([
  [waited(120), [], []],
  [waited(121), [], ["offline"]],
  [waited(600), [ago(480), null], ["offline"]],
  [waited(600), [ago(479)], ["offline", "clock_suspect"]],
  [waited(-121), [], ["clock_suspect"]],
  [{ clockChanged: true }, [], ["clock_suspect"]],
])("flags %j after %j as %j", (times, notBefore, flags) => {
  expect(timeFlags(times, now, notBefore)).toEqual(flags);
});

it("takes an event of exactly 7 days, and none older", () => {
  expect(tooOldRefusal(ago(7 * 86_400), now)).toBeUndefined();
  expect(tooOldRefusal(ago(7 * 86_400 + 1), now)?.code).toBe("event_too_old");
});
