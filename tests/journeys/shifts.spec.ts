import { usualShift } from "../support/cast";
import { expect, expectAccessible, test } from "./support/fixtures";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const shown = (page, text) =>
  page
    .getByText(text, { exact: typeof text === "string" })
    .filter({ visible: true })
    .first();
const shiftsOf = async (manager, status) => (await manager.get(`/organisation/shifts?status=${status}`)).items;

async function fillNightShift(page) {
  await page.getByRole("radio", { name: "Nursing", exact: true }).click();
  await field(page, "Date").fill("10/02/2027");
  await button(page, "19–07").click();
  await field(page, "Pay for each professional").fill("1.200,00");
}

test("7. confirming one applicant fills a one-slot shift, and the others see it as unavailable", async ({
  cast,
  openAs,
}) => {
  const manager = await cast.manager();
  const shift = await cast.publishedShift(manager);
  const [ana, bia] = [await cast.professional(), await cast.professional({ name: "Bia Nunes" })];
  for (const nurse of [ana, bia]) await nurse.post(`/shifts/${shift.id}/applications`);

  const desk = await openAs(manager);
  await desk.getByRole("button", { name: /^Applicants waiting\s*2/ }).click();
  await expect(desk.getByRole("radio", { name: "With applicants" })).toBeChecked();
  await expectAccessible(desk);
  await desk.getByRole("button", { name: /2 applicants waiting/ }).click();
  await expect(desk.getByTestId("applicant").first()).toContainText(/Ana Souza.*No completed shifts yet.*COREN.*New/s);
  await button(desk, "Confirm Ana Souza").click();
  await expect(shown(desk, "Filled")).toBeVisible();
  await expect(button(desk, "Confirm Bia Nunes")).toBeDisabled();
  await expectAccessible(desk);

  const phone = await openAs(bia, { path: "/my-shifts" });
  await phone.getByRole("tab", { name: /^Applied/ }).click();
  await expect(shown(phone, /unavailable/i)).toBeVisible();
});

test("a release reopens the slot, and a decline and a cancellation ask first", async ({ cast, openAs }) => {
  const { manager, shift, professional, allocation } = await cast.confirmed({ slots: 2 });
  await (await cast.professional({ name: "Bia Nunes" })).post(`/shifts/${shift.id}/applications`);
  const desk = await openAs(manager, { path: `/org/shifts/${shift.id}` });

  await button(desk, "Release Ana Souza").click();
  await field(desk, "Reason for releasing").fill("She called in ill");
  await button(desk, "Release").click();
  await expect(shown(desk, "0 of 2 slots filled")).toBeVisible();
  expect((await professional.get(`/allocations/${allocation.id}`)).cancelReason).toBe("She called in ill");

  await button(desk, "Decline Bia Nunes").click();
  await button(desk, "Decline").click();
  await expect(shown(desk, "No applicants waiting")).toBeVisible();
  await desk.getByRole("tab", { name: "Declined or withdrawn" }).click();
  await expect(desk.getByTestId("applicant")).toHaveText([/Ana Souza.*Cancelled/, /Bia Nunes.*Declined/]);

  await button(desk, "Cancel shift").click();
  await button(desk.getByRole("dialog"), "Cancel shift").click();
  await expect(button(desk, "Edit")).toBeHidden();
  expect(await shiftsOf(manager, "cancelled")).toHaveLength(1);
});

test("the editor explains bad values, keeps what was typed, and goes from draft to published", async ({
  cast,
  openAs,
}) => {
  const manager = await cast.manager();
  const desk = await openAs(manager);
  await button(desk, "New shift").click();
  await fillNightShift(desk);
  await expect(shown(desk, "Ends the next day")).toBeVisible();
  await expect(shown(desk, /^R\$\s100,00 an hour/)).toBeVisible();
  await field(desk, "Description").fill("Adult ICU");
  await field(desk, "Slots").fill("21");
  await button(desk, "Save draft").click();
  await expect(shown(desk, "Use 20 or less.")).toBeVisible();
  await expectAccessible(desk);

  await desk.reload();
  await expect(field(desk, "Description")).toHaveValue("Adult ICU");
  await field(desk, "Slots").fill("2");
  await desk.context().setOffline(true);
  await expect(button(desk, "Publish")).toBeDisabled();
  await expect(shown(desk, "You are offline. Posting needs a connection.")).toBeVisible();
  await desk.context().setOffline(false);
  await field(desk, "Date").fill("01/02/2027");
  await button(desk, "Publish").click();
  await expect(shown(desk, /end has already passed/)).toBeVisible();

  await field(desk, "Date").fill("10/02/2027");
  await button(desk, "Save draft").click();
  await expect(shown(desk, /cannot see this shift until/)).toBeVisible();
  await button(desk, "Publish").click();
  await expect(shown(desk, "No applicants waiting")).toBeVisible();
  expect(await shiftsOf(manager, "open")).toMatchObject([
    { payCents: 120_000, slots: 2, description: "Adult ICU", endsAt: "2027-02-11T10:00:00.000Z" },
  ]);
  await button(desk, "Back").click();
  await button(desk, "New shift").click();
  await expect(field(desk, "Description")).toHaveValue("");
});

test("a shift is duplicated as a 12x36 series, and as drafts on chosen dates", async ({ cast, openAs }) => {
  const manager = await cast.manager();
  const shift = await cast.publishedShift(manager);
  const desk = await openAs(manager, { path: `/org/shifts/${shift.id}` });
  await button(desk, "Duplicate").click();
  await field(desk, "Date").fill("26/02/2027");
  await desk.getByRole("radio", { name: "12x36" }).click();
  await field(desk, "Number of shifts").fill("3");
  await button(desk, "Publish 3 shifts").click();
  await expect(desk.getByRole("radio", { name: "Open · 4" })).toBeChecked();
  const dates = async (status) => (await shiftsOf(manager, status)).map(({ siteDate }) => siteDate);
  expect(await dates("open")).toEqual(["2027-02-10", "2027-02-26", "2027-02-28", "2027-03-02"]);

  await button(desk, "New shift").click();
  await fillNightShift(desk);
  await desk.getByRole("radio", { name: "Chosen dates" }).click();
  await field(desk, "Another date").fill("15/03/2027");
  await button(desk, "Add date").click();
  await button(desk, "Save 2 drafts").click();
  await expect(desk.getByRole("radio", { name: "Drafts · 2" })).toBeChecked();
  await desk.getByRole("button", { name: /15 Mar/ }).click();
  await button(desk, "Delete draft").click();
  await button(desk.getByRole("dialog"), "Delete draft").click();
  await expect(desk.getByRole("radio", { name: "Drafts · 1" })).toBeChecked();
  expect(await dates("draft")).toEqual(["2027-02-10"]);
});

test("an edit warns before it withdraws applicants, and overwrites a colleague only on purpose", async ({
  cast,
  openAs,
}) => {
  const manager = await cast.manager();
  const terms = { ...usualShift, siteId: manager.site.id, startsAt: "2027-02-10T19:00:30-03:00" };
  const shift = await cast.publishedShift(manager, terms);
  const nurse = await cast.professional();
  await nurse.post(`/shifts/${shift.id}/applications`);
  const desk = await openAs(manager, { path: `/org/shifts/${shift.id}` });
  await button(desk, "Edit").click();
  await field(desk, "Pay for each professional").fill("200");
  await expect(shown(desk, /withdraws 1 application/)).toBeVisible();
  await field(desk, "Pay for each professional").fill("300");
  await expect(shown(desk, /withdraws 1 application/)).toBeHidden();

  await manager.put(`/shifts/${shift.id}`, { ...terms, description: "Twelve beds now.", version: 1 });
  await expect(desk.getByRole("dialog")).toContainText("Twelve beds now.");
  await button(desk, "Keep my version").click();
  await button(desk, "Save changes").click();
  await expect(shown(desk, /^R\$\s300,00 each/)).toBeVisible();

  await button(desk, "Confirm Ana Souza").click();
  await button(desk, "Edit").click();
  await expect(shown(desk, "Someone is confirmed")).toBeVisible();
  await field(desk, "Pay for each professional").fill("250");
  await button(desk, "Save changes").click();
  await expect(shown(desk, "With someone confirmed, this can only go up.")).toBeVisible();
});

test("a manager in São Paulo, at 00:30, posts 19:00 for a site in Manaus", async ({ cast, openAs }) => {
  const manager = await cast.manager({ site: { point: { lat: -3.119, lng: -60.0217 } } });
  await cast.setClock("2027-02-10T00:30:00-03:00");
  const desk = await openAs(manager, { path: "/org/shifts/new", timezoneId: "America/Sao_Paulo" });
  await fillNightShift(desk);
  await button(desk, "Publish").click();
  await expect(shown(desk, "No applicants waiting")).toBeVisible();
  await expect(shown(desk, /10 Feb · 19:00–07:00 \(\+1\sday, Manaus time\)/)).toBeVisible();
  expect(await shiftsOf(manager, "open")).toMatchObject([
    { startsAt: "2027-02-10T23:00:00.000Z", siteDate: "2027-02-10" },
  ]);
});

test("a shift that has started asks before it is published, and a draft can be repeated", async ({ cast, openAs }) => {
  const manager = await cast.manager();
  const today = { startsAt: "2027-02-10T08:00:00-03:00", endsAt: "2027-02-10T20:00:00-03:00" };
  const draft = await manager.post("/shifts", { ...usualShift, ...today, siteId: manager.site.id });
  await cast.setClock("2027-02-10T19:50:00-03:00");
  const desk = await openAs(manager, { path: `/org/shifts/${draft.id}` });
  await button(desk, "Publish").click();
  await expect(desk.getByRole("dialog")).toContainText(/already started.*Only \d+\smin are left.*whole R\$\s240,00/);
  await button(desk, "Not now").click();
  expect(await shiftsOf(manager, "open")).toEqual([]);

  await button(desk, "Edit").click();
  await desk.getByRole("radio", { name: "Weekly" }).click();
  await button(desk, "Publish 4 shifts").click();
  await button(desk, "Publish anyway").click();
  await expect(desk.getByRole("radio", { name: "Open · 4" })).toBeChecked();
});

test("a series whose reply was lost is not published again from the restored form", async ({ cast, openAs }) => {
  const manager = await cast.manager();
  const desk = await openAs(manager, { path: "/org/shifts/new" });
  await fillNightShift(desk);
  await desk.getByRole("radio", { name: "Daily" }).click();
  await desk.route("**/shift-series", (route) => route.fetch().then(() => route.abort()));
  const lost = desk.waitForEvent("requestfailed", (request) => request.url().endsWith("/shift-series"));
  await button(desk, "Publish 4 shifts").click();
  await lost;
  await desk.unrouteAll({ behavior: "wait" });

  await desk.reload();
  await button(desk, "Publish 4 shifts").click();
  await expect(desk.getByRole("radio", { name: "Open · 4" })).toBeChecked();
  expect(await shiftsOf(manager, "open")).toHaveLength(4);
});

test("nothing is published at an old site until it is known whether it is a home", async ({ cast, openAs }) => {
  const manager = await cast.manager();
  // Only an upgrade leaves the question open, so the list is rewritten until the site has been saved.
  const prepare = (page) =>
    page.route("**/api/v1/sites?*", async (route) => {
      const response = await route.fetch();
      const { items } = await response.json();
      await route.fulfill({
        response,
        json: { items: items.map((site) => ({ ...site, kindUnanswered: site.kind !== "home" })), nextCursor: null },
      });
    });
  const desk = await openAs(manager, { path: "/org/shifts/new", prepare });
  const dialog = desk.getByRole("dialog");
  await fillNightShift(desk);
  await button(desk, "Publish").click();
  await dialog.getByRole("radio", { name: /patient's home/i }).click();
  await dialog.getByRole("textbox").fill("Pinheiros");
  expect(await shiftsOf(manager, "open")).toEqual([]);
  await desk.getByTestId("site-kind-question").getByRole("button").click();
  await button(dialog, "Publish").click();
  await expect(shown(desk, "No applicants waiting")).toBeVisible();
  expect(await shiftsOf(manager, "open")).toMatchObject([{ site: { kind: "home" } }]);
  await desk.unrouteAll({ behavior: "wait" });
});
