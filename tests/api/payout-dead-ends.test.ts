// Walks the tables of moves. A state added to either fails here until someone has a way out of it.
import { expect, test } from "vitest";
import { payoutMoves } from "@/shared/rules/payouts";
import { transferMoves } from "@/shared/rules/transfers";
import { fixAt, password, usualShift } from "../support/cast";
import { approved, endToEndId, filed } from "../support/payouts";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const reason = "Checked with the bank.";

async function reviewerChooses(decision) {
  const reviewer = await world.cast.reviewer();
  const path = `/review/cases/${(await reviewer.get("/review/cases")).items[0].id}`;
  expect((await reviewer.get(`${path}/transfer`)).decisions).toContain(decision);
  await reviewer.post(`${path}/payout-decision`, { decision, reason });
}

const showCode = ({ manager, payout }) => manager.post("/transfers", { payoutIds: [payout.id] });

async function approvedThen(fields, act) {
  const job = await approved(world.cast, fields);
  await act(job);
  return job;
}

/** Approved on the automatic close, and then her queued check-out arrives. */
async function withLateEvidence() {
  const { cast } = world;
  const job = await cast.confirmed();
  const { manager, professional } = job;
  const path = `/allocations/${job.allocation.id}`;
  await manager.put("/payments/rail", { rail: "pix_code" });
  await cast.setClock(usualShift.startsAt);
  await professional.post(`${path}/check-in`, fixAt());
  const sentAt = "2027-02-11T10:00:00-03:00";
  await cast.setClock(sentAt);
  await manager.post(`${path}/approve`);
  await professional.post(`${path}/check-out`, fixAt(undefined, { capturedAt: "2027-02-11T01:00:00-03:00", sentAt }));
  return { ...job, payout: (await manager.get("/payouts")).items[0] };
}

const situations = [
  { step: "pay", reach: () => approved(world.cast, { rail: "pix_code" }), leave: showCode },
  {
    step: "send",
    state: "retrying",
    action: "pay_now",
    reach: () => approved(world.cast, { outcomes: ["transient"] }),
    leave: showCode,
  },
  {
    step: "await_bank",
    state: "at_bank",
    action: "refer",
    reach: () => approvedThen({ outcomes: ["processing"] }, ({ wait }) => wait(120)),
    async leave({ professional }, transfer) {
      await professional.post(`/transfers/${transfer.id}/referral`, {});
      await reviewerChooses("confirm");
    },
  },
  {
    step: "record_payment",
    state: "code_open",
    action: "record_outcome",
    reach: () => approvedThen({ rail: "pix_code" }, showCode),
    leave: ({ manager }, { id }) => manager.post(`/transfers/${id}/payment`, { endToEndId: endToEndId() }),
  },
  {
    step: "upload_return",
    state: "in_file",
    action: "open_file",
    reach: () => approvedThen({ rail: "bank_file" }, ({ manager, payout }) => filed(manager, [payout.id])),
    leave: ({ manager }, { bankFileId }) => manager.post(`/bank-files/${bankFileId}/void`, { cancelledAtBank: true }),
  },
  {
    step: "held",
    reach: withLateEvidence,
    leave: async ({ allocation }) =>
      (await world.cast.reviewer()).post(`/review/disputes/${allocation.id}/resolve`, { minutes: 360, reason }),
  },
  {
    step: "correct_key",
    reach: () => approved(world.cast, { outcomes: ["refused_key"] }),
    leave: ({ professional }) =>
      professional.put("/me/payee", { pixKeyType: "email", pixKey: "nova@example.com", password }),
  },
  {
    step: "review",
    reach: () => approved(world.cast, { outcomes: ["rejected"] }),
    leave: () => reviewerChooses("retry"),
  },
];

test("every state that is not final is tried", () => {
  const unfinished = (moves, final) =>
    Object.keys(moves)
      .filter((state) => !final.includes(state))
      .sort();
  expect(situations.map(({ step }) => step).sort()).toEqual(unfinished(payoutMoves, ["paid", "cancelled"]));
  expect(situations.flatMap(({ state }) => state ?? []).sort()).toEqual(
    unfinished(transferMoves, ["paid", "not_paid"]),
  );
});

test.each(situations)("someone can move a payout on from $step", async ({ step, state, action, reach, leave }) => {
  const job = await reach();
  const read = () => job.manager.get(`/payouts/${job.payout.id}`);
  const { next, transferId } = await read();
  expect(next.step).toBe(step);
  const transfer = transferId && (await job.manager.get(`/transfers/${transferId}`));
  expect([transfer?.state, transfer?.actions[0]]).toEqual([state, action]);
  await leave(job, transfer);
  expect((await read()).next?.step).not.toBe(step);
});
