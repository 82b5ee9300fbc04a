import { expect, test, vi } from "vitest";
import { fixAt, usualShift } from "../support/cast";
import { listen } from "../support/listener";
import { withTwoServers } from "./two-servers";

const world = withTwoServers();
const eventually = (check) => vi.waitFor(check, { timeout: 30_000 });

test("two processes that start together on an empty database apply each migration once", async () => {
  const applied = await world.rows("select count(*)::int as times from drizzle.__drizzle_migrations group by hash");
  expect(new Set(applied.map(({ times }) => times))).toEqual(new Set([1]));
});

test("a write on one process reaches a listener on each, once", async () => {
  const { cast, urls } = world;
  const [manager, professional] = await Promise.all([cast.manager(), cast.professional()]);
  const shift = await cast.publishedShift(manager);
  const application = await professional.post(`/shifts/${shift.id}/applications`);
  const listeners = await Promise.all(urls.map((url) => listen(url, professional.accessToken)));

  await manager.post(`/applications/${application.id}/confirm`);
  await cast.elsewhere(manager).post(`/shifts/${shift.id}/cancel`);

  await eventually(() => {
    for (const { messages } of listeners)
      expect(messages.map(({ wording }) => wording.en.title)).toEqual([
        expect.stringMatching(/confirmed/i),
        expect.stringMatching(/cancelled/i),
      ]);
  });
});

test("signing out on one process ends the token and the live connection on the other", async () => {
  const { cast, urls } = world;
  const person = await cast.newcomer("professional");
  const { socket } = await listen(urls[1], person.accessToken);

  await cast.nobody.post("/auth/sign-out", { refreshToken: person.refreshToken });

  expect((await cast.elsewhere(person).sendOnce("get", "/me")).status).toBe(401);
  await eventually(() => expect(socket.connected).toBe(false));
});

test("a process that loses its listening connection makes its clients catch up, and then hears again", async () => {
  const { cast, urls } = world;
  const [manager, professional] = await Promise.all([cast.manager(), cast.professional()]);
  const shift = await cast.publishedShift(manager);
  const before = await listen(urls[1], manager.accessToken);

  await world.rows(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'",
  );
  await eventually(() => expect(before.socket.connected).toBe(false));
  const after = await listen(urls[1], manager.accessToken);
  await professional.post(`/shifts/${shift.id}/applications`);

  await eventually(() => expect(after.messages).toMatchObject([{ recordId: shift.id }]));
});

test("each timed rule fires once when both processes find it due", async () => {
  const { cast } = world;
  const manager = await cast.manager();
  const [absent, forgetful] = [await cast.confirmed({ manager }), await cast.confirmed({ manager })];
  await cast.setClock(usualShift.startsAt);
  await forgetful.professional.post(`/allocations/${forgetful.allocation.id}/check-in`, fixAt());
  const sweepTogether = async (now) => {
    await world.race(
      "shifts",
      [cast.controls, cast.second.controls].map((controls) => () => controls.post("/clock", { now })),
    );
    await cast.setClock(now);
  };

  await sweepTogether("2027-02-10T20:00:00-03:00");
  await sweepTogether("2027-02-11T09:00:00-03:00");
  await sweepTogether("2027-02-13T10:00:00-03:00");
  await sweepTogether("2027-02-14T10:00:00-03:00");

  const automatic = await world.rows("select action from history where actor_id is null");
  expect(automatic.map(({ action }) => action)).toEqual(
    expect.arrayContaining(["marked_no_show", "closed_automatically", "hours_approved_automatically"]),
  );
  expect(await world.rows("select action from history group by record_id, action having count(*) > 1")).toEqual([]);
  expect(
    await world.rows("select notice from notifications group by user_id, record_id, notice having count(*) > 1"),
  ).toEqual([]);
  expect(await world.rows("select from notifications where notice = 'flagged_approval_near'")).toHaveLength(1);
  expect(await cast.transfers()).toMatchObject([
    { amountCents: 24_000, pixKey: forgetful.professional.profile.pixKey },
  ]);
  expect(await manager.get(`/allocations/${absent.allocation.id}`)).toMatchObject({ status: "no_show" });
});
