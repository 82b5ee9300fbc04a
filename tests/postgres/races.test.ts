import { describe, expect, test } from "vitest";
import { fixAt, password, usualShift } from "../support/cast";
import { withTwoServers } from "./two-servers";

const world = withTwoServers();

const post = (person, path, body?) => () => person.refusal("post", path, body);
const statusesOf = (answers) => answers.map(({ status }) => status).sort();
const apply = (professional, shift) => professional.post(`/shifts/${shift.id}/applications`);
const heldSlots = () => world.rows("select from allocations where cancelled_at is null");

/** Runs the named racers in the order given, and answers by name. */
async function raceInOrder(table, order, racers) {
  const answers = await world.race(
    table,
    order.map((name) => racers[name]),
  );
  return Object.fromEntries(order.map((name, place) => [name, answers[place]]));
}

test("of six confirmations for the last slot, one wins", async () => {
  const { cast } = world;
  const { manager, shift } = await cast.confirmed({ slots: 2 });
  const applications = await Promise.all(
    Array.from({ length: 6 }, async () => apply(await cast.professional(), shift)),
  );

  const answers = await world.race(
    "shifts",
    applications.map(({ id }, index) =>
      post(index % 2 ? manager : cast.elsewhere(manager), `/applications/${id}/confirm`),
    ),
  );

  expect(statusesOf(answers)).toEqual([200, 409, 409, 409, 409, 409]);
  expect(answers.filter(({ code }) => code === "shift_full")).toHaveLength(5);
  expect(await heldSlots()).toHaveLength(2);
  expect(await world.rows("select status, taken from shifts")).toEqual([{ status: "filled", taken: 2 }]);
  expect(await world.rows("select from applications where status = 'applied'")).toHaveLength(5);
});

test("of two organisations that confirm one person for overlapping hours, one wins", async () => {
  const { cast } = world;
  const [professional, first, second] = await Promise.all([cast.professional(), cast.manager(), cast.manager()]);
  const night = await apply(professional, await cast.publishedShift(first));
  const lateEvening = { startsAt: "2027-02-10T22:00:00-03:00", endsAt: "2027-02-11T02:00:00-03:00" };
  const evening = await apply(professional, await cast.publishedShift(second, lateEvening));

  const answers = await world.race("shifts", [
    post(first, `/applications/${night.id}/confirm`),
    post(cast.elsewhere(second), `/applications/${evening.id}/confirm`),
  ]);

  expect(statusesOf(answers)).toEqual([200, 409]);
  expect(answers).toContainEqual(expect.objectContaining({ code: "overlap" }));
  expect(await heldSlots()).toHaveLength(1);
  expect(await world.rows("select status, taken from shifts order by taken")).toEqual([
    { status: "open", taken: 0 },
    { status: "filled", taken: 1 },
  ]);
});

test.each([
  ["withdraw", "confirm"],
  ["confirm", "withdraw"],
])("%s against %s: only one happens", async (...order) => {
  const { cast } = world;
  const [professional, manager] = await Promise.all([cast.professional(), cast.manager()]);
  const { id } = await apply(professional, await cast.publishedShift(manager));

  const { withdraw, confirm } = await raceInOrder("shifts", order, {
    withdraw: post(cast.elsewhere(professional), `/applications/${id}/withdraw`),
    confirm: post(manager, `/applications/${id}/confirm`),
  });

  expect(statusesOf([withdraw, confirm])).toEqual([200, 409]);
  const confirmed = confirm.status === 200;
  expect(await world.rows("select status from applications")).toEqual([
    { status: confirmed ? "confirmed" : "withdrawn" },
  ]);
  expect(await heldSlots()).toHaveLength(confirmed ? 1 : 0);
});

test.each([
  ["cancel", "checkIn"],
  ["checkIn", "cancel"],
])("%s against %s: nobody is checked in to a cancelled shift", async (...order) => {
  const { cast } = world;
  const { manager, professional, shift, allocation } = await cast.confirmed();
  await cast.setClock(usualShift.startsAt);
  await Promise.all([manager.signIn(), professional.signIn()]);

  const { cancel, checkIn } = await raceInOrder("shifts", order, {
    cancel: post(manager, `/shifts/${shift.id}/cancel`),
    checkIn: post(cast.elsewhere(professional), `/allocations/${allocation.id}/check-in`, fixAt()),
  });

  expect(statusesOf([cancel, checkIn])).toEqual([200, 409]);
  expect(await world.rows("select s.status as shift, a.status as allocation from shifts s, allocations a")).toEqual([
    cancel.status === 200
      ? { shift: "cancelled", allocation: "cancelled" }
      : { shift: "in_progress", allocation: "checked_in" },
  ]);
});

test.each([
  ["approve", "dispute", "timer"],
  ["approve", "timer", "dispute"],
  ["dispute", "approve", "timer"],
  ["dispute", "timer", "approve"],
  ["timer", "approve", "dispute"],
  ["timer", "dispute", "approve"],
])("%s against %s against %s: the hours are approved once and paid once", async (...order) => {
  const { cast } = world;
  const { manager, allocation } = await cast.worked();
  const path = `/allocations/${allocation.id}`;
  await cast.setClock(Date.parse(allocation.autoApproveAt) - 1);
  await manager.signIn();

  const { approve, dispute } = await raceInOrder("shifts", order, {
    approve: post(manager, `${path}/approve`),
    dispute: post(cast.elsewhere(manager), `${path}/dispute`, { reason: "Left early", agreedMinutes: 360 }),
    timer: () => cast.second.setClock(allocation.autoApproveAt),
  });
  await cast.setClock(allocation.autoApproveAt);

  // Whichever comes first stands, and a dispute is withdrawn only by asking for that.
  expect([approve.status, dispute.status]).toEqual(
    ["approve", "dispute"].map((name) => (name === order[0] ? 200 : 409)),
  );
  if (order[0] === "dispute") {
    await manager.post(`${path}/approve`, { withdrawDispute: true });
    await cast.setClock(allocation.autoApproveAt);
  }
  const approvals = await world.rows("select action from history where action like 'hours_approved%'");
  expect(approvals).toEqual([{ action: order[0] === "timer" ? "hours_approved_automatically" : "hours_approved" }]);
  const amounts = (await cast.transfers()).map(({ amountCents }) => amountCents);
  expect(amounts).toEqual(dispute.status === 200 ? [12_000, 12_000] : [24_000]);
  expect(await manager.get(path)).toMatchObject({ status: "paid", amountCents: 24_000 });
  expect(await world.rows("select from cases where closed_at is null")).toEqual([]);
});

describe("two ratings", () => {
  test("from two managers of one organisation count as one", async () => {
    const { cast } = world;
    const { manager, professional, allocation } = await cast.worked();
    const colleague = await cast.newcomer("org_manager");
    await colleague.post("/invites/accept", { code: (await manager.post("/invites")).code });
    const path = `/allocations/${allocation.id}/ratings`;

    const answers = await world.race("allocations", [
      post(manager, path, { stars: 5 }),
      post(cast.elsewhere(colleague), path, { stars: 1 }),
    ]);

    expect(statusesOf(answers)).toEqual([200, 409]);
    expect(answers).toContainEqual(expect.objectContaining({ code: "already_rated" }));
    const { stars } = answers.find(({ status }) => status === 200);
    expect((await professional.get("/me")).professional).toMatchObject({ ratingCount: 1, ratingAvg: stars });
  });

  test("of one organisation by two people both count", async () => {
    const { cast } = world;
    const { manager, ...first } = await cast.worked();
    const second = await cast.worked({
      manager,
      startsAt: "2027-02-11T19:00:00-03:00",
      endsAt: "2027-02-12T07:00:00-03:00",
    });

    await world.race("organisations", [
      post(first.professional, `/allocations/${first.allocation.id}/ratings`, { stars: 5 }),
      post(cast.elsewhere(second.professional), `/allocations/${second.allocation.id}/ratings`, { stars: 2 }),
    ]);

    expect((await manager.get("/me")).organisation).toMatchObject({ ratingCount: 2, ratingAvg: 3.5 });
  });
});

test("two refreshes with one token are handed one successor, which works", async () => {
  const { cast } = world;
  const { refreshToken } = await cast.newcomer("professional");

  const answers = await world.race(
    "sign_ins",
    [cast, cast.second].map(({ nobody }) => post(nobody, "/auth/refresh", { refreshToken })),
  );

  expect(statusesOf(answers)).toEqual([200, 200]);
  expect(answers[0].refreshToken).toBe(answers[1].refreshToken);
  await cast.setClock("2027-02-09T10:00:00-03:00");
  expect(await post(cast.nobody, "/auth/refresh", { refreshToken: answers[0].refreshToken })()).toMatchObject({
    status: 200,
  });
});

test("one Idempotency-Key sent to both processes makes one shift", async () => {
  const { cast } = world;
  const manager = await cast.manager();
  const body = { ...usualShift, siteId: manager.site.id };

  const answers = await world.race(
    "sites",
    [manager, cast.elsewhere(manager)].map(
      (person) => () => person.send("post", "/shifts", body, { "idempotency-key": "one" }),
    ),
  );

  expect(answers[1].body).toEqual(answers[0].body);
  expect(await world.rows("select id from shifts")).toEqual([{ id: answers[0].body.id }]);
});

test.each([
  ["change", "signIn"],
  ["signIn", "change"],
])("a sign-in with the old password does not outlast its change: %s, then %s", async (...order) => {
  const { cast } = world;
  const ana = await cast.newcomer("professional");

  const { change } = await raceInOrder("users", order, {
    change: () => ana.send("put", "/me/password", { password, newPassword: "outra-senha-boa-2" }),
    signIn: post(cast.second.nobody, "/auth/sign-in", ana.account),
  });

  expect(change.status).toBe(204);
  expect(await world.rows("select from sign_ins")).toHaveLength(1);
});

test.each([
  ["deletion", "move", "rate", "apply"],
  ["move", "rate", "apply", "deletion"],
])("an account deleted among its own writes leaves nothing of them: %s first", async (...order) => {
  const { cast } = world;
  const { manager, professional, allocation } = await cast.worked();
  const next = await cast.publishedShift(manager, {
    startsAt: "2027-02-18T19:00:00-03:00",
    endsAt: "2027-02-19T07:00:00-03:00",
  });
  const write = (person, method, path, body?) => () => person.sendOnce(method, path, body, { "idempotency-key": path });
  const elsewhere = cast.elsewhere(professional);

  const answers = await raceInOrder("users, professionals, shifts, allocations", order, {
    deletion: write(professional, "delete", "/me", { password }),
    move: write(elsewhere, "patch", "/me/professional", { homePoint: manager.site.point }),
    rate: write(elsewhere, "post", `/allocations/${allocation.id}/ratings`, { stars: 4, comment: "own words" }),
    apply: write(professional, "post", `/shifts/${next.id}/applications`),
  });

  expect(statusesOf(Object.values(answers))).toEqual(
    order[0] === "deletion" ? [204, 401, 401, 401] : [200, 200, 200, 204],
  );
  const left = await world.rows(
    `select 'point' from professionals where user_id = $1 and home_lat is not null
     union all select 'words' from ratings where from_user_id = $1 and comment is not null
     union all select 'application' from applications where professional_id = $1 and status = 'applied'
     union all select 'notice' from notifications where user_id = $1
     union all select 'key' from answered_writes where user_id = $1`,
    professional.id,
  );
  expect(left).toEqual([]);
});
