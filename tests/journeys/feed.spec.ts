import { metresFromHospital, usualShift } from "../support/cast";
import { expect, expectAccessible, keptForOffline, test } from "./support/fixtures";

const shiftCard = (page, site = "Hospital Aurora") => page.getByRole("button", { name: new RegExp(`^${site}.*R\\$`) });
const applyButton = (page) => page.getByRole("button", { name: "Apply", exact: true });
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
const chip = (page, name) => page.getByRole("checkbox", { name, exact: true });
const twelveHoursFrom = (start) => {
  const startsAt = new Date(`2027-02-${start}:00:00-03:00`);
  return { startsAt, endsAt: new Date(+startsAt + 12 * 3_600_000) };
};

/** Top to bottom. The list reuses its cells, so their order in the page says nothing. */
const paysShown = (page) =>
  page
    .getByTestId("feed-shift")
    .filter({ visible: true })
    .evaluateAll((cards) =>
      cards
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((card) => Number(/R\$\s(\d+)/.exec(card.textContent)[1])),
    );
const emptyFeed = "No shifts nearby. Widen your radius.";

test("1. a pending professional sees Apply disabled, with Verification pending", async ({ cast, openAs }) => {
  await cast.publishedShift(await cast.manager());
  const page = await openAs(await cast.professional({ verified: false }), { viewport: { width: 320, height: 568 } });
  await expect(shiftCard(page)).toBeInViewport({ ratio: 0.7 });
  await expectAccessible(page);
  await shiftCard(page).click();
  await expect(applyButton(page)).toBeDisabled();
  await expect(shown(page, "Verification pending")).toBeInViewport();
  await expectAccessible(page);
});

test("2. once a reviewer approves, the reopened app lets them apply, and withdraw", async ({ cast, openAs }) => {
  const manager = await cast.manager();
  const shift = await cast.publishedShift(manager);
  const professional = await cast.professional({ verified: false });
  const page = await openAs(professional, { path: `/shifts/${shift.id}` });
  await expect(shown(page, "Verification pending")).toBeVisible();

  await cast.approveCredential(professional.credential);
  await page.goto(new URL("/", page.url()).href);
  await shiftCard(page).click();
  await applyButton(page).click();
  await expect(shown(page, "Application sent")).toBeVisible();
  expect((await manager.get(`/shifts/${shift.id}/applications`)).items).toMatchObject([{ verification: "verified" }]);

  await page.getByRole("button", { name: "Back" }).click();
  await expect(shiftCard(page)).toContainText("You applied");
  await expect(page.getByText("Verification pending")).toHaveCount(0);
  await page.getByRole("tab", { name: "My shifts" }).click();
  await page.getByRole("button", { name: /^Withdraw from/ }).click();
  await page.getByRole("button", { name: "Withdraw application" }).click();
  await expect(shown(page, "No applications waiting")).toBeVisible();
});

test("3. a shift 5 km away is absent at 3 km and appears at 10 km", async ({ cast, openAs }) => {
  await cast.publishedShift(await cast.manager());
  const professional = await cast.professional({ radiusKm: 3, homePoint: metresFromHospital(5000) });
  const page = await openAs(professional);
  await expect(shown(page, emptyFeed)).toBeVisible();
  await page.getByRole("button", { name: "Widen radius" }).click();
  await page.getByRole("radio", { name: "10 km" }).click();
  await page.getByRole("button", { name: "Save radius" }).click();
  await expect(shiftCard(page)).toContainText(/R\$\s20,00\/h.*5\skm/);
  await expect(shown(page, "Within 10 km of your home")).toBeVisible();
  expect((await professional.get("/me")).professional.radiusKm).toBe(10);
});

test("distance is from the phone's position, and a silent GPS delays nothing", async ({ cast, openAs }) => {
  await cast.publishedShift(await cast.manager());
  const professional = await cast.professional();
  const at = metresFromHospital(8000);
  const located = await openAs(professional, { at });
  await expect(shown(located, "Within 20 km of where you are")).toBeVisible();
  await expect(shiftCard(located)).toContainText(/8\skm/);

  const silenceGps = () => Object.assign(navigator.geolocation, { getCurrentPosition() {}, watchPosition: () => 0 });
  const waiting = await openAs(professional, { at, prepare: (page) => page.addInitScript(silenceGps) });
  await expect(shiftCard(waiting)).toContainText(/2\skm/);
});

test("filters and map pins narrow the list", async ({ cast, openAs }) => {
  await cast.publishedShift(await cast.manager());
  const clinic = await cast.manager({
    site: { name: "Clínica Ipê", neighbourhood: "Rochdale", point: metresFromHospital(-14_000) },
  });
  await cast.publishedShift(clinic, {
    startsAt: "2027-02-12T07:00:00-03:00",
    endsAt: "2027-02-12T13:00:00-03:00",
    urgent: true,
  });
  const page = await openAs(await cast.professional());
  const [aurora, ipe] = [shiftCard(page), shiftCard(page, "Clínica Ipê")];

  await page.getByRole("checkbox", { name: "Urgent only" }).click();
  await expect(ipe).toContainText("Urgent");
  await expect(aurora).toBeHidden();

  await page.getByRole("button", { name: "Specialty" }).click();
  await page.getByRole("radio", { name: "Doctor" }).click();
  await page.getByRole("button", { name: "Clear filters" }).click();

  await page.getByRole("button", { name: "Show map" }).click();
  await expect(page.getByRole("group", { name: "Map of shifts" })).toContainText("Rochdale");
  await page.getByRole("button", { name: "Clínica Ipê: 1 shift" }).click();
  await expect(ipe).toBeVisible();
  await expect(aurora).toBeHidden();
  await page.getByRole("button", { name: "Hide map" }).click();

  await page.getByRole("button", { name: "Date" }).click();
  await page.getByRole("textbox", { name: "Another date" }).fill("10/02/2027");
  await page.getByRole("button", { name: "Show shifts" }).click();
  await expect(aurora).toBeVisible();
  await expect(ipe).toBeHidden();
});

test("offline, the saved feed and its shifts open, and applying is disabled", async ({ cast, openAs }) => {
  await cast.publishedShift(await cast.manager());
  const page = await openAs(await cast.professional(), { serviceWorkers: "allow", at: metresFromHospital(3000) });
  await expect(shiftCard(page)).toContainText(/3\skm/);
  await keptForOffline(page);
  await page.context().setOffline(true);
  await page.reload();

  await expect(shown(page, "You are offline. Showing what is saved on this phone.")).toBeVisible();
  await shiftCard(page).click();
  await expect(shown(page, usualShift.requirements)).toBeVisible();
  await expect(applyButton(page)).toBeDisabled();
  await expect(shown(page, "You are offline. Connect to apply.")).toBeVisible();

  await page.context().setOffline(false);
  await applyButton(page).click();
  await expect(shown(page, "Application sent")).toBeVisible();
});

test("a confirmed shift gives the site's contact and opens Check-in", async ({ cast, openAs }) => {
  const { professional, allocation } = await cast.confirmed();
  const page = await openAs(professional, { path: "/my-shifts" });
  await expect(page.getByRole("button", { name: "Call (11) 3456-7890" })).toBeVisible();
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: /^Add to calendar/ }).click();
  expect((await download).suggestedFilename()).toBe("plantao-2027-02-10.ics");
  await expectAccessible(page);
  await shiftCard(page).click();
  await expect(page).toHaveURL(new RegExp(`/check-in/${allocation.id}$`));
});

test("three taps show which nights, on her days off, pay best; it is remembered, and live", async ({
  cast,
  openAs,
}) => {
  const [manager, nurse] = [await cast.manager({ site: { neighbourhood: "Sumaré" } }), await cast.professional()];
  await manager.put("/payments/terms", { every: "month", day: 5 });
  await nurse.post("/me/busy-hours", { repeat: "12x36", date: "2027-02-10", startTime: "19:00", endTime: "07:00" });
  const post = (start, reais) => cast.publishedShift(manager, { ...twelveHoursFrom(start), payCents: reais * 100 });
  for (const [start, reais] of [
    ["11T07", 800],
    ["11T19", 300],
    ["12T19", 900],
    ["13T19", 450],
  ])
    await post(start, reais);
  const page = await openAs(nurse);
  await expect(shiftCard(page).filter({ hasText: "900,00" })).toContainText(
    /Sumaré.*Pays on 05\/03\/2027.*In your busy hours/,
  );

  for (const name of ["Nights", "When free", "Best pay"]) {
    await expect(chip(page, name)).toBeInViewport({ ratio: 0.6 });
    await chip(page, name).click();
  }
  await expect.poll(() => paysShown(page)).toEqual([450, 300]);
  await expectAccessible(page);
  await page.reload();
  await expect.poll(() => paysShown(page)).toEqual([450, 300]);
  await post("15T19", 600);
  await expect.poll(() => paysShown(page)).toEqual([600, 450, 300]);

  await page.context().setOffline(true);
  await chip(page, "When free").click();
  await page.getByRole("button", { name: "Sort and filter" }).click();
  await page.getByRole("textbox", { name: "Least pay for a shift" }).fill("500");
  await page.getByRole("button", { name: "Show shifts" }).click();
  await expect.poll(() => paysShown(page)).toEqual([900, 600]);
});

test("a pay that fell while she was reading is refused and shown, and she may then apply", async ({ cast, openAs }) => {
  const manager = await cast.manager();
  const shift = await cast.publishedShift(manager, { payCents: 90_000 });
  const page = await openAs(await cast.professional(), { path: `/shifts/${shift.id}` });
  await expect(page.getByRole("button", { name: "Directions" })).toBeVisible();
  // The edit lands between her tap and its arrival, so that no refresh of the screen can come first.
  const lowerThenSend = (route) =>
    manager.put(`/shifts/${shift.id}`, { ...shift, payCents: 15_000 }).then(() => route.continue());
  await page.route(`**/shifts/${shift.id}/applications`, lowerThenSend, { times: 1 });
  await applyButton(page).click();
  await expect(
    page.getByText(/Pay: was R\$\s900,00, now R\$\s150,00\s+Your application was not sent/),
  ).toBeInViewport();
  await expect(applyButton(page)).toBeHidden();
  expect((await manager.get(`/shifts/${shift.id}/applications`)).items).toEqual([]);

  await page.getByRole("button", { name: "I have seen the change" }).click();
  await applyButton(page).click();
  await expect(shown(page, "Application sent")).toBeVisible();
});

test("she is told when the slot goes to someone else, and it leaves Applied at the end", async ({ cast, openAs }) => {
  const [manager, nurse, rival] = [await cast.manager(), await cast.professional(), await cast.professional()];
  const shift = await cast.publishedShift(manager);
  await nurse.post(`/shifts/${shift.id}/applications`);
  const page = await openAs(nurse, { path: "/my-shifts" });
  await expect(shiftCard(page)).toContainText("Awaiting an answer");
  await manager.post(`/applications/${(await rival.post(`/shifts/${shift.id}/applications`)).id}/confirm`);
  await expect(shiftCard(page)).toContainText("Unavailable");
  await page.getByRole("button", { name: /^Inbox/ }).click();
  await expect(page.getByText(/is filled\. Your application counts again/).first()).toBeVisible();

  await cast.setClock(shift.endsAt);
  await page.goto("/my-shifts");
  await expect(shown(page, "No applications waiting")).toBeVisible();
});

test("a shift that she withdrew from shows no application when opened offline", async ({ cast, openAs }) => {
  await cast.publishedShift(await cast.manager());
  const page = await openAs(await cast.professional());
  await shiftCard(page).click();
  await applyButton(page).click();
  await expect(shown(page, "Application sent")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "My shifts" }).click();
  await page.getByRole("button", { name: /^Withdraw from/ }).click();
  await page.getByRole("button", { name: "Withdraw application" }).click();
  await expect(shown(page, "Application withdrawn")).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole("tab", { name: "Shifts", exact: true }).click();
  await shiftCard(page).click();
  await expect(applyButton(page)).toBeDisabled();
  await expect(shown(page, "Application sent")).toBeHidden();
});

test("the month shows her shifts, applications and busy days, and finds shifts for a free one", async ({
  cast,
  openAs,
}) => {
  const { manager, professional } = await cast.confirmed();
  await professional.post("/me/busy-hours", {
    repeat: "weekly",
    date: "2027-02-12",
    startTime: "07:00",
    endTime: "19:00",
  });
  await professional.post(`/shifts/${(await cast.publishedShift(manager, twelveHoursFrom("13T07"))).id}/applications`);
  await cast.publishedShift(manager, { ...twelveHoursFrom("14T07"), payCents: 50_000 });
  const page = await openAs(professional, { path: "/my-shifts" });
  await page.getByRole("button", { name: "Month view" }).click();
  for (const day of ["13/02/2027, Applied: 1", "26/02/2027, Busy: 1"]) await expect(chip(page, day)).toBeVisible();
  await chip(page, "10/02/2027, Your shift: 1").click();
  await expect(shiftCard(page)).toContainText("Confirmed");
  await chip(page, "14/02/2027").click();
  await page.getByRole("button", { name: "Find shifts on this day" }).click();
  await expect.poll(() => paysShown(page)).toEqual([500]);
  await page.getByRole("button", { name: "Clear", exact: true }).click();
  await expect.poll(() => paysShown(page)).toEqual([240, 500]);
});
