import { expect, test } from "vitest";
import { inboxRows } from "@/components/notifications/inbox-rows";
import type { Notification } from "@/shared/contracts/notifications";

let serial = 0;
const some = (length: number, notice: string, needsAnswer = false) =>
  Array.from({ length }, () => ({ id: `${serial++}`, notice, needsAnswer }) as Notification);
const sectionOf = ({ needsAnswer }: Notification) => (needsAnswer ? "waiting" : "today");
const outline = (waiting: Notification[], rest: Notification[], unfoldedIds: string[] = []) =>
  inboxRows(waiting, rest, { sectionOf, unfoldedIds }).map(
    ({ messages }) => `${messages.length} ${messages[0].notice}`,
  );

test("an absence comes first, then what else waits, and many alike share a row", () => {
  const waiting = [...some(40, "application_received", true), ...some(1, "absence_reported", true)];
  const rest = [...some(60, "offer_taken"), ...some(2, "team_joined"), ...some(30, "offer_taken")];
  expect(outline(waiting, rest)).toEqual([
    "1 absence_reported",
    "40 application_received",
    "90 offer_taken",
    "1 team_joined",
    "1 team_joined",
  ]);
});

test("an unfolded row is followed by its messages", () => {
  expect(outline([], some(4, "offer_taken"), ["today offer_taken"])).toEqual([
    "4 offer_taken",
    ...Array(4).fill("1 offer_taken"),
  ]);
});

test("a message that was dealt with between the two reads shows once", () => {
  const waiting = some(1, "check_in_asked", true);
  expect(
    outline(
      waiting,
      waiting.map((message) => ({ ...message, needsAnswer: false })),
    ),
  ).toHaveLength(1);
});
