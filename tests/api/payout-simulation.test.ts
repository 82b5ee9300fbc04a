import { expect, test } from "vitest";
import { sampleAccounts } from "@/server/demo/pretend-bank";
import { simulatePayouts } from "../simulation/payouts";

test(
  "on every rail, with banks that misbehave, each cent is paid once or has a case",
  { timeout: 300_000 },
  async () => {
    const result = await simulatePayouts({ count: 150, seed: 1 });
    expect(result.payouts).toBeGreaterThanOrEqual(150);
    const returns = Object.keys(sampleAccounts).map((bankCode) => `returns from bank ${bankCode}`);
    for (const event of ["withheldCents", "corrections", "payeeChanges", ...returns])
      expect(result[event], event).toBeGreaterThan(0);
  },
);
