import { addHours } from "date-fns/addHours";
import { describe, expect, test } from "vitest";
import { fixAt, metresFromHospital, usualShift } from "@/tests/support/cast";
import { withStandIn } from "@/tests/support/stand-in";

const world = withStandIn();
const pathOf = ({ allocation }) => `/allocations/${allocation.id}`;
const hoursAfterEnd = (hours) => world.cast.setClock(addHours(usualShift.endsAt, hours));
const payoutAmounts = async (person) => (await person.get("/payouts")).items.map((p) => p.amountCents).toSorted();
const notices = async (person) => (await person.get("/notifications")).items.map((item) => item.title);

describe("approving", () => {
  test("creates one payout for the recorded amount, however often it is tried", async () => {
    const job = await world.cast.worked({ payCents: 37_500, minutes: 618 });
    const answers = await Promise.all([1, 2, 3].map(() => job.manager.send("post", `${pathOf(job)}/approve`)));
    expect(answers.map((answer) => answer.status).toSorted()).toEqual([200, 409, 409]);
    expect(await payoutAmounts(job.professional)).toEqual([32_188]);
  });

  test("is refused before check-out, for another organisation, and for an amount that the manager did not see", async () => {
    const early = await world.cast.confirmed();
    expect((await early.manager.refusal("post", `${pathOf(early)}/approve`)).status).toBe(409);
    const job = await world.cast.worked();
    expect((await early.manager.refusal("post", `${pathOf(job)}/approve`)).status).toBe(404);
    const stale = await job.manager.refusal("post", `${pathOf(job)}/approve`, { amountCents: 100 });
    expect(stale).toMatchObject({ status: 409, code: "hours_changed" });
  });

  test("a zero amount closes with no payout", async () => {
    const job = await world.cast.worked({ minutes: 0 });
    expect(await job.manager.post(`${pathOf(job)}/approve`)).toMatchObject({ status: "approved", amountCents: 0 });
    expect(await payoutAmounts(job.professional)).toEqual([]);
  });

  test("happens by itself at 72 hours, once, after one warning at 48", async () => {
    const job = await world.cast.worked();
    const warnings = async () => (await notices(job.manager)).filter((title) => title.includes("will be approved"));
    await hoursAfterEnd(47);
    expect(await warnings()).toHaveLength(0);
    await hoursAfterEnd(48);
    await hoursAfterEnd(71);
    expect(await warnings()).toHaveLength(1);
    expect((await job.manager.get(pathOf(job))).status).toBe("checked_out");
    await hoursAfterEnd(72);
    await hoursAfterEnd(73);
    expect((await job.manager.get(pathOf(job))).status).toBe("paid");
    expect(await payoutAmounts(job.manager)).toEqual([24_000]);
  });

  test("all at once takes the unflagged ones only, and only as the manager saw them", async () => {
    const manager = await world.cast.manager();
    const jobs = [];
    for (const payCents of [10_000, 20_000, 40_000]) jobs.push(await world.cast.confirmed({ manager, payCents }));
    await world.cast.setClock(usualShift.startsAt);
    for (const job of jobs) await job.professional.post(`${pathOf(job)}/check-in`, fixAt());
    await hoursAfterEnd(1);
    for (const [index, job] of jobs.entries()) {
      await job.professional.post(`${pathOf(job)}/check-out`, fixAt(metresFromHospital(index === 2 ? 900 : 0)));
    }
    const { unflagged, awaiting, flaggedCount } = await manager.get("/approvals/summary");
    expect([unflagged, awaiting.totalCents, flaggedCount]).toEqual([{ count: 2, totalCents: 30_000 }, 70_000, 1]);
    expect((await manager.refusal("post", "/approvals", { count: 1, totalCents: 10_000 })).code).toBe("hours_changed");
    await manager.post("/approvals", unflagged);
    expect(await payoutAmounts(manager)).toEqual([10_000, 20_000]);
  });
});

describe("a dispute", () => {
  async function disputed(agreedMinutes?) {
    const job = await world.cast.worked({ payCents: 37_500 });
    await job.manager.post(`${pathOf(job)}/dispute`, { reason: "Left early.", agreedMinutes });
    const reviewer = await world.cast.reviewer();
    return { ...job, reviewer, resolvePath: `/review/disputes/${job.allocation.id}/resolve` };
  }

  test("pays the agreed part at once, and the decision pays exactly the rest", async () => {
    const job = await disputed(301);
    await hoursAfterEnd(100);
    expect(await job.professional.get(pathOf(job))).toMatchObject({ status: "disputed", paidCents: 15_677 });
    expect((await job.reviewer.get("/review/cases")).items).toMatchObject([{ kind: "dispute", reason: "Left early." }]);

    await job.professional.post(`${pathOf(job)}/answers`, { answer: "I stayed until 05:18." });
    const tooFew = await job.reviewer.refusal("post", job.resolvePath, { minutes: 300, reason: "Rota." });
    expect(tooFew).toMatchObject({ status: 422, fields: { minutes: expect.stringContaining("already agreed") } });
    await job.reviewer.post(job.resolvePath, { minutes: 618, reason: "The ward's book shows 05:18." });
    await hoursAfterEnd(101);

    expect(await payoutAmounts(job.professional)).toEqual([15_677, 16_511]);
    expect(await job.manager.get(pathOf(job))).toMatchObject({ status: "paid", amountCents: 32_188 });
    expect((await job.reviewer.get("/review/cases")).items).toEqual([]);
    expect((await job.reviewer.refusal("post", job.resolvePath, { minutes: 700, reason: "Again." })).status).toBe(409);

    const timelines = await Promise.all(
      [job.professional, job.manager, job.reviewer].map((person) => person.get(`${pathOf(job)}/timeline`)),
    );
    expect(timelines[1]).toEqual(timelines[0]);
    expect(timelines[2]).toEqual(timelines[0]);
    const notes = timelines[0].items.flatMap((line) => line.note ?? []);
    expect(notes).toEqual(["Left early.", "I stayed until 05:18.", "The ward's book shows 05:18."]);
    expect(timelines[0].items.map((line) => line.text).join()).not.toMatch(/lines\.|\{\{/);
  });

  test("ends when the professional accepts", async () => {
    const job = await disputed(360);
    await hoursAfterEnd(1);
    const accepted = await job.professional.post(`${pathOf(job)}/dispute/accept`);
    expect(accepted).toMatchObject({ status: "paid", amountCents: 18_750, openCases: [] });
  });

  test("with no agreed minutes pays nothing, until the manager withdraws it", async () => {
    const job = await disputed();
    expect(await payoutAmounts(job.professional)).toEqual([]);
    expect(await job.manager.refusal("post", `${pathOf(job)}/approve`)).toMatchObject({
      status: 409,
      code: "in_dispute",
    });
    expect(await job.manager.post(`${pathOf(job)}/approve`, { withdrawDispute: true })).toMatchObject({
      awardedCents: 37_500,
      openCases: [],
    });
  });

  test("needs a reason, and cannot agree to more than was recorded", async () => {
    const job = await world.cast.worked({ minutes: 100 });
    const refusal = (body) => job.manager.refusal("post", `${pathOf(job)}/dispute`, body);
    expect((await refusal({ reason: " " })).fields).toHaveProperty("reason");
    expect((await refusal({ reason: "No.", agreedMinutes: 101 })).fields).toHaveProperty("agreedMinutes");
  });
});

describe("contesting", () => {
  test("a no-show can be awarded minutes, or upheld for good", async () => {
    const [won, lost, late] = await Promise.all([1, 2, 3].map(() => world.cast.confirmed()));
    const reviewer = await world.cast.reviewer();
    const contest = (job) => job.professional.refusal("post", `${pathOf(job)}/contest`, { reason: "My phone died." });
    const decide = (job, minutes) =>
      reviewer.post(`/review/disputes/${job.allocation.id}/resolve`, { minutes, reason: "Asked the ward." });
    await hoursAfterEnd(7 * 24);
    await contest(won);
    await contest(lost);
    expect(await decide(won, 720)).toMatchObject({ status: "approved", amountCents: 24_000 });
    expect(await decide(lost, 0)).toMatchObject({ status: "no_show", awardedCents: 0 });
    expect((await contest(lost)).code).toBe("not_contestable");
    await hoursAfterEnd(7 * 24 + 1);
    expect((await contest(late)).code).toBe("contest_too_late");
  });

  test("hours does not delay the part that was recorded", async () => {
    const job = await world.cast.worked({ minutes: 360 });
    await job.professional.post(`${pathOf(job)}/contest`, { reason: "I tapped Check out by mistake." });
    await hoursAfterEnd(72);
    const allocation = await job.professional.get(pathOf(job));
    expect(allocation).toMatchObject({ status: "disputed", paidCents: 12_000, openCases: ["contest"] });
  });
});
