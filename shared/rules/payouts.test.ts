import { describe, expect, test } from "vitest";
import { afterMove } from "./moves";
import { deadlinesAt, payoutMoves, payoutState, payoutSteps } from "./payouts";

const at = (day: string): Date => new Date(`2027-${day}:00:00-03:00`);
const fresh = { waitingSince: null, waitedMinutes: 0, overdueAt: null, remindAt: null, payDayAt: null };

describe("the table of moves", () => {
  test("every unpaid payout can become paid", () => {
    for (const step of Object.keys(payoutSteps)) expect(payoutMoves).toHaveProperty([step, "settle"], "paid");
  });

  test.each(["await_bank", "record_payment", "upload_return", "held", "correct_key", "review", "paid"] as const)(
    "nothing is sent for a payout that is %s",
    (state) => {
      for (const move of ["send", "show_code", "file"] as const)
        expect(() => afterMove(payoutMoves, state, move)).toThrow();
    },
  );

  test("a payout reduced to nothing is cancelled, and is never reopened", () => {
    expect(() => afterMove(payoutMoves, payoutState({ step: null, amountCents: 0 }), "reopen")).toThrow();
  });
});

describe("deadlines", () => {
  test("on approval, the organisation has 14 days and is reminded after 7", () => {
    expect(deadlinesAt(fresh, "pay", at("02-11T08"))).toMatchObject({
      remindAt: at("02-18T08"),
      overdueAt: at("02-25T08"),
    });
  });

  test("with a pay day, it has 5 days past the pay date and the approval both", () => {
    const promised = { ...fresh, payDayAt: at("03-05T00") };
    expect(deadlinesAt(promised, "pay", at("02-11T08"))).toMatchObject({
      remindAt: at("03-05T00"),
      overdueAt: at("03-11T00"),
    });
    expect(deadlinesAt(promised, "pay", at("03-09T08")).overdueAt).toEqual(at("03-14T08"));
  });

  test("opening a code does not stop its time, and waiting for a key only pauses it", () => {
    const listed = { ...fresh, ...deadlinesAt(fresh, "pay", at("02-01T08")) };
    expect(deadlinesAt(listed, "record_payment", at("02-05T08"))).toEqual({});
    const paused = { ...listed, ...deadlinesAt(listed, "correct_key", at("02-11T08")) };
    expect(paused.overdueAt).toBeNull();
    expect(deadlinesAt(paused, "pay", at("03-01T08")).overdueAt).toEqual(at("03-05T08"));
  });
});
