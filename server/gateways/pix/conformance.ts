import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import type { AutomaticRail, Transfer, TransferState } from "@/server/gateways/pix/automatic-rail";
import { rejectionOf } from "@/shared/rules/outcomes";

export interface CheckResult {
  name: string;
  failure?: string;
}

const patienceS = 120;

async function finalState(rail: AutomaticRail, transfer: Transfer): Promise<TransferState> {
  let state: Awaited<ReturnType<AutomaticRail["send" | "ask"]>> = await rail.send(transfer);
  for (let waitedS = 0; state.status !== "paid" && state.status !== "rejected"; waitedS++) {
    assert(waitedS < patienceS, `still ${state.status} after ${patienceS} s`);
    if (waitedS > 0) await sleep(1000);
    state = await rail.ask(transfer);
  }
  return state;
}

/** Tries what the engine relies on against the real bank. A sound adapter moves one cent to the payee. */
export async function checkConformance(
  openRail: () => Promise<AutomaticRail>,
  parties: Omit<Transfer, "id" | "amountCents">,
): Promise<CheckResult[]> {
  const rail = await openRail();
  const oneCent = (): Transfer => ({ ...parties, id: randomBytes(10).toString("hex").toUpperCase(), amountCents: 1 });
  const good = oneCent();
  const toNobody: Transfer = { ...oneCent(), pixKeyType: "random", pixKey: randomUUID() };
  let reference: string | undefined;

  const isThePayment = (state: TransferState | { status: string }): void => {
    assert("reference" in state, `answered ${state.status}`);
    assert.equal(state.reference, reference, "answered with another reference: the money may have moved twice");
  };
  const checks: Record<string, () => Promise<void>> = {
    "an id that was never sent is not found": async () => {
      const { status } = await rail.ask(oneCent());
      assert(status === "not_found", `answered ${status}`);
    },
    "one cent is paid, with a reference": async () => {
      const state = await finalState(rail, good);
      assert(state.status === "paid", `answered ${JSON.stringify(state)}`);
      assert.equal(state.amountCents ?? 1, 1, "reported another amount");
      reference = state.reference;
    },
    "asking again gives the same payment": async () => isThePayment(await rail.ask(good)),
    "sending the id again pays nothing more": async () => isThePayment(await finalState(rail, good)),
    "a fresh adapter knows the id, and does not pay it again": async () => {
      const restarted = await openRail();
      isThePayment(await restarted.ask(good));
      isThePayment(await finalState(restarted, good));
    },
    "a key that nobody holds is rejected as a wrong key, and stays so": async () => {
      for (const state of [await finalState(rail, toNobody), await rail.ask(toNobody)]) {
        // A bank that refuses at the door may keep no record of the id.
        if (state.status === "not_found") continue;
        assert(
          state.status === "rejected" && rejectionOf(state.code) === "refused_key",
          `answered ${JSON.stringify(state)}`,
        );
      }
    },
  };

  const results: CheckResult[] = [];
  for (const [name, check] of Object.entries(checks)) {
    results.push({
      name,
      failure: await check().then(
        () => undefined,
        (error: Error) => error.message,
      ),
    });
  }
  return results;
}
