import { expect, onTestFinished, test, vi } from "vitest";
import { Sweeper } from "@/server/jobs/sweeper";
import type { Context } from "@/server/services/context";

const ctx = { log: { error: vi.fn() } } as unknown as Context;

test("a rule that hangs holds up no other, and is run again for the waking that it missed", async () => {
  let answer;
  const bank = vi.fn(async () => 0).mockImplementationOnce(() => new Promise((resolve) => (answer = resolve)));
  const alerts = vi.fn(async () => 0);
  const sweeper = new Sweeper(ctx, [bank, alerts]);
  onTestFinished(() => sweeper.stop());

  sweeper.start();
  await vi.waitFor(() => expect(alerts).toHaveBeenCalledTimes(1), 10_000);
  sweeper.wake();
  await vi.waitFor(() => expect(alerts).toHaveBeenCalledTimes(2), 10_000);
  expect(bank).toHaveBeenCalledTimes(1);

  answer(0);
  await vi.waitFor(() => expect(bank).toHaveBeenCalledTimes(2), 10_000);
});

test("all due work is done, batch after batch, although one rule fails", async () => {
  let due = 3;
  const broken = vi.fn(() => Promise.reject(new Error("broken")));
  await expect(new Sweeper(ctx, [broken, async () => (due > 0 ? due-- : 0)]).runDueWork()).rejects.toThrow(
    "A sweep failed",
  );
  expect([due, broken.mock.calls.length]).toEqual([0, 1]);
});
