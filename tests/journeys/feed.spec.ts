import { metresFromHospital, usualShift } from "../support/cast";
import { expect, expectAccessible, keptForOffline, test } from "./support/fixtures";

const shiftCard = (page, site = "Hospital Aurora") => page.getByRole("button", { name: new RegExp(`^${site}.*R\\$`) });
const applyButton = (page) => page.getByRole("button", { name: "Apply", exact: true });
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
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
  const clinic = await cast.manager({ site: { name: "Clínica Ipê", point: metresFromHospital(-14_000) } });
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
  await expect(page.getByText("To cancel, contact the organisation.")).toBeVisible();
  await expectAccessible(page);
  await shiftCard(page).click();
  await expect(page).toHaveURL(new RegExp(`/check-in/${allocation.id}$`));
});
