import { expect, test } from "vitest";
import { simulatePayouts } from "../simulation/payouts";

test("two workers and a bank that misbehaves pay every cent exactly once", { timeout: 300_000 }, async () => {
  const result = await simulatePayouts({ count: 200, seed: 1 });
  expect(result.payouts).toBe(200);
  expect(result.attempts).toBeGreaterThan(result.payouts);
  expect(result.keyChanges).toBeGreaterThan(0);
});
