// The banks. `sim.moved` is the truth: every payment that really left an account, by the attempt that ordered it.
import { perform } from "@/server/demo/perform";
import { playBank } from "@/server/demo/pretend-bank";
import { driveAutomaticRail } from "@/server/services/payouts/automatic";
import { applyReturn } from "@/shared/contracts/bank-files";

const byApi = { paid: 56, transient: 22, lost_reply: 9, lost_request: 5, refused_key: 3, no_funds: 3, rejected: 2 };
const byFile = {
  paid: 70,
  refused_key: 4,
  no_funds: 6,
  payer_fault: 6,
  passing_fault: 8,
  other_refusal: 3,
  accepted: 3,
};
const afterthoughts = { nothing: 82, unknown: 6, refused_key: 6, paid: 6 };

/** Sweeps until idle. Now and then it dies in mid-call, before or after the bank acts, and starts again knowing nothing. */
export async function runWorker({ random, draw, tally }, ctx) {
  const bank = ctx.gateways.pixRail;
  for (let handled = 1; handled > 0;) {
    let die;
    const death = new Promise((resolve) => (die = resolve));
    const crash = () => new Promise(() => die(tally("restarts")));
    const pixRail = {
      paysFor: () => true,
      paysCompanies: true,
      async send(transfer) {
        if (random() < 0.01) return crash();
        bank.script(transfer.pixKey, [draw(byApi)]);
        const answer = await bank.send(transfer);
        if (answer.status === "already_exists") tally("repeatedSends");
        return random() < 0.01 ? crash() : answer;
      },
      // A bank's look-up can lag behind its payments.
      ask: async (transfer) => (random() < 0.2 ? { status: "not_found" } : bank.ask(transfer)),
    };
    handled = await Promise.race([driveAutomaticRail({ ...ctx, gateways: { pixRail } }), death]);
  }
}

/** Acts on a remittance at once, and answers in its bank's own codes over the next turns, in any order. */
export function takeRemittance(sim, manager, remittance) {
  const { random, draw, moved, tally } = sim;
  const pay = ({ reference: id, amountCents, pixKey }) => moved.push({ id, amountCents, pixKey });
  const paidLines = new Set();
  const outcome = playBank(remittance, (line) => {
    const says = draw(byFile);
    if (says === "paid" && paidLines.add(line.index)) pay(line);
    return { says };
  });
  const contradiction = playBank(remittance, (line) => {
    const says = paidLines.has(line.index) ? draw(afterthoughts) : "nothing";
    if (says === "nothing") return { says: "accepted" };
    tally("contradictions");
    if (says === "paid") pay(line);
    return { says, bankReference: `AGAIN${line.index}` };
  });
  for (const text of [playBank(remittance, () => ({ says: "accepted" })), outcome, outcome, contradiction]) {
    sim.returns.push({ manager, text, turn: sim.turn + 1 + Math.floor(random() ** 2 * 8) });
  }
}

export async function deliverReturns(sim) {
  const due = sim.returns.filter(({ turn }) => turn <= sim.turn);
  sim.returns = sim.returns.filter(({ turn }) => turn > sim.turn);
  for (const { manager, text } of due) {
    await perform(sim.ctx, manager, applyReturn, { files: [Buffer.from(text, "latin1")] });
    sim.tally(`returns from bank ${text.slice(0, 3)}`);
  }
}
