import { fixAt, hospitalPoint, metresFromHospital } from "@/tests/support/cast";
import { night } from "@/tests/support/night";
import { expect, expectAccessible, keptForOffline, moveTo, test } from "./support/fixtures";

const button = (page, name) => page.getByRole("button", { name, exact: true });

/** A confirmed nurse on her Check-in screen at this time, with a phone whose clock the test can move. */
async function onCheckIn({ cast, openAs }, time, { shift = {}, ...opening } = {}) {
  const job = await cast.confirmed(shift);
  await cast.setClock(night(time));
  const prepare = (page) => page.clock.install({ time: night(time) });
  const page = await openAs(job.professional, { path: `/check-in/${job.allocation.id}`, prepare, ...opening });
  await expect(page.getByRole("heading", { name: /Check-in|Shifts/i }).first()).toBeVisible();
  return {
    ...job,
    page,
    read: () => job.manager.get(`/allocations/${job.allocation.id}`),
    async at(later) {
      await cast.setClock(night(later));
      await page.clock.setSystemTime(night(later));
    },
  };
}

test("5. check-in is refused at 500 m, with the distance, and succeeds at 50 m", async ({ cast, openAs }) => {
  const { page, read } = await onCheckIn({ cast, openAs }, "18:55", { at: metresFromHospital(500) });
  await expect(page.getByText("500 m", { exact: true })).toBeVisible();
  await button(page, "Check in").click();
  await expect(page.getByRole("alert")).toContainText("You are 500 m from the site");
  expect((await read()).status).toBe("confirmed");
  await expectAccessible(page);

  await moveTo(page, metresFromHospital(50));
  await button(page, "Check in").click();
  await expect(page.getByText("Check-in received")).toBeVisible();
  await expect(page.getByRole("timer")).toBeVisible();
  expect(await read()).toMatchObject({ status: "checked_in", checkInDistanceM: 50, flags: [] });
  await expectAccessible(page);
});

test("two taps lead from opening the app to being checked in", async ({ cast, openAs }) => {
  const { page, read } = await onCheckIn({ cast, openAs }, "18:55", { path: "/", at: hospitalPoint });
  await button(page, "Go to check-in").click();
  await button(page, "Check in").click();
  await expect(page.getByText("Check-in received")).toBeVisible();
  expect((await read()).status).toBe("checked_in");
});

test("6. with location denied, Check-in explains why it is needed and links to settings", async ({ cast, openAs }) => {
  const { page } = await onCheckIn({ cast, openAs }, "18:55");
  await expect(page.getByText("Check-in needs your location")).toBeVisible();
  await button(page, "Open settings").click();
  await expect(page.getByText("Under permissions, allow Location.")).toBeVisible();
});

test("8. six of eight hours on a R$ 400 shift come to R$ 300,00", async ({ cast, openAs }) => {
  const shift = { endsAt: night("03:00"), payCents: 40_000 };
  const { page, at, read } = await onCheckIn({ cast, openAs }, "19:00", { shift, at: hospitalPoint });
  await button(page, "Check in").click();
  await expect(page.getByText("Check-in received")).toBeVisible();

  await at("01:00");
  await button(page, "Check out").click();
  await expect(page.getByText("Leaving now pays R$ 300,00 of R$ 400,00")).toBeVisible();
  await button(page, "Check out now").click();
  await expect(page.getByText("Check-out received")).toBeVisible();
  await expect(page.getByText("R$ 300,00", { exact: true })).toBeVisible();
  await expect(button(page, "Rate the organisation")).toBeVisible();
  expect(await read()).toMatchObject({ minutesWorked: 360, amountCents: 30_000 });
});

test("a night with no signal, and a reload in it, ends with the full amount and no absence", async ({
  cast,
  openAs,
}) => {
  const opening = { path: "/feed", at: hospitalPoint, serviceWorkers: "allow" };
  const { page, at, read } = await onCheckIn({ cast, openAs }, "18:40", opening);
  await expect(button(page, "Go to check-in")).toBeVisible();
  await keptForOffline(page);
  await page.context().setOffline(true);

  await at("18:55");
  await button(page, "Go to check-in").click();
  await moveTo(page, metresFromHospital(500));
  await button(page, "Check in").click();
  await expect(page.getByText("You are 500 m from the site")).toBeVisible();
  await moveTo(page, hospitalPoint);
  await button(page, "Check in").click();
  await expect(page.getByText("Check-in saved on this phone")).toBeVisible();

  await at("07:01");
  await page.reload();
  await expect(page.getByRole("timer")).toContainText("12:0");
  await button(page, "Check out").click();
  await expect(page.getByText("Check-out saved on this phone")).toBeVisible();
  expect((await read()).status).toBe("no_show");

  await at("07:10");
  await page.context().setOffline(false);
  await expect(page.getByText("Check-out received")).toBeVisible();
  await expect(page.getByText("R$ 240,00", { exact: true })).toBeVisible();
  const autoApproveAt = night("07:10", 3);
  expect(await read()).toMatchObject({ status: "checked_out", amountCents: 24_000, flags: ["offline"], autoApproveAt });
});

test("a phone that claims to be offline on a good connection still checks in", async ({ cast, openAs }) => {
  const prepare = (page) =>
    page.addInitScript(() => Object.defineProperty(Navigator.prototype, "onLine", { get: () => false }));
  const { page } = await onCheckIn({ cast, openAs }, "18:55", { at: hospitalPoint, prepare });
  await button(page, "Check in").click();
  await expect(page.getByText("Check-in received")).toBeVisible();
});

test("with approximate location the feed works, and Check-in asks for precise location", async ({ cast, openAs }) => {
  const opening = { path: "/feed", at: metresFromHospital(1500), accuracyM: 2000 };
  await cast.publishedShift(await cast.manager({ site: { name: "Clínica Vizinha" } }));
  const { page } = await onCheckIn({ cast, openAs }, "18:55", opening);
  await expect(page.getByText("Clínica Vizinha")).toBeVisible();
  await button(page, "Go to check-in").click();
  await button(page, "Check in").click();
  await expect(page.getByText("Precise location is needed")).toBeVisible();
  await expect(page.getByText(/You are .* from the site/)).toBeHidden();
});

test("when the position never comes, the wait ends and the manager confirms the arrival", async ({ cast, openAs }) => {
  async function prepare(page) {
    await page.clock.install({ time: night("19:15") });
    await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => {}));
  }
  const { page, manager, read } = await onCheckIn({ cast, openAs }, "19:15", { at: hospitalPoint, prepare });
  await button(page, "Check in").click();
  await page.clock.fastForward(20_000);
  await expect(page.getByText("We could not find your position")).toBeVisible();
  await expect(button(page, "Try again")).toBeVisible();

  await button(page, "Ask the manager to confirm arrival").click();
  await page.getByLabel("Time at the site").fill("20:00");
  await page.getByLabel("What happened?").fill("No GPS in the basement");
  await button(page, "Send to the manager").click();
  await expect(page.getByText("This time has not come yet.")).toBeVisible();
  await page.getByLabel("Time at the site").fill("19:00");
  await button(page, "Send to the manager").click();
  await expect(page.getByText("Waiting for the manager.")).toBeVisible();
  await expect(button(page, "Check in")).toBeHidden();
  await button(page, "Check out").click();
  await button(page, "Stay on shift").click();

  const desk = await openAs(manager, { path: "/org/live" });
  await expect(desk.getByText("No GPS in the basement")).toBeVisible();
  await expect(desk.getByText("No check-in yet")).toBeHidden();
  await button(desk, "Confirm arrival").click();
  await expect(desk.getByText("Arrival at 19:00, confirmed by a manager")).toBeVisible();
  await expect(page.getByText("Earned so far")).toBeVisible();
  expect(await read()).toMatchObject({ checkInAt: night("19:00"), flags: ["manager_confirmed"] });
});

test("Tuesday's forgotten check-out does not stand in the way on Wednesday", async ({ cast, openAs }) => {
  const { manager, professional, allocation } = await cast.confirmed();
  await cast.confirmed({ manager, professional, startsAt: night("19:00", 1), endsAt: night("07:00", 1) });
  await cast.setClock(night("19:00"));
  await professional.post(`/allocations/${allocation.id}/check-in`, fixAt());
  await cast.setClock(night("18:50", 1));
  const page = await openAs(professional, { at: hospitalPoint });
  await expect(button(page, "Go to check-in")).toBeVisible();
  await expect(button(page, "Go to check-out")).toBeHidden();
  await page.goto(`/check-in/${allocation.id}`);
  await expect(page.getByText("closed at its scheduled end")).toBeVisible();
});

test("Live allocations lists late people first, and shows a check-in as it happens", async ({ cast, openAs }) => {
  const manager = await cast.manager();
  const hire = async (name, fields = {}) =>
    cast.confirmed({ manager, professional: await cast.professional({ name }), ...fields });
  const checkIn = ({ professional, allocation }) =>
    professional.post(`/allocations/${allocation.id}/check-in`, fixAt(metresFromHospital(50)));
  await hire("Carla Dias", { startsAt: night("23:00") });
  const early = await hire("Ana Souza", { startsAt: night("18:00") });
  const late = await hire("Bruno Reis");
  await cast.setClock(night("18:00"));
  await checkIn(early);
  await cast.setClock(night("19:20"));

  const desk = await openAs(manager, { path: "/org/live" });
  const cards = desk.getByRole("button", { name: /Nursing Hospital Aurora/ });
  await expect(cards).toHaveText([/Bruno Reis.*20\smin late/s, /Ana Souza.*Checked in at 18:00/s, /Carla Dias/]);
  await expectAccessible(desk);
  await checkIn(late);
  await expect(desk.getByText("Checked in at 19:20, 50 m from the site")).toBeVisible();
});
