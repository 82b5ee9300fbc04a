import type { Locator, Page } from "@playwright/test";
import { addDays } from "date-fns/addDays";
import { documentPhoto, password, usualShift } from "@/tests/support/cast";
import { openConnected } from "./support/connected";
import { chooseFile } from "./support/credentials";
import { expect, expectAccessible, keptForOffline, test } from "./support/fixtures";
import { pickTown } from "./support/places";

const button = (page: Page | Locator, name) => page.getByRole("button", { name, exact: true });
const shown = (page: Page, text) => page.getByText(text).filter({ visible: true });
const onDay = (days) => ({ startsAt: addDays(usualShift.startsAt, days), endsAt: addDays(usualShift.endsAt, days) });

/** The page counts its own taps, so a step that the test forgot to count still counts. */
const countTaps = (page: Page) => page.addInitScript(`taps = 0; addEventListener("pointerdown", () => taps++, true);`);

async function teamOf(cast, manager, names) {
  const link = await manager.post("/team-link");
  const members = [];
  for (const name of names) members.push(await cast.professional({ name }));
  for (const member of members) await member.post(`/team-links/${link.id}/join`);
  return members;
}

test("a sick call is covered in 3 taps by the nurse, 2 by the manager and 2 by a colleague", async ({
  cast,
  openAs,
}) => {
  const { manager, professional, shift } = await cast.confirmed();
  const [colleague, slower] = await teamOf(cast, manager, ["Bia Reis", "Caio Luz"]);
  await cast.setClock("2027-02-10T15:00:00-03:00");
  const nurse = await openAs(professional, { prepare: countTaps });
  const office = await openConnected(openAs, manager, { path: "/org/team", prepare: countTaps });
  const cover = await openConnected(openAs, colleague, { prepare: countTaps });
  // The manager is in the middle of something else, with a sheet open.
  await button(office, "Invite by link").click();
  await office.evaluate("taps = 0");

  await nurse.getByRole("tab", { name: "My shifts" }).click();
  await button(nurse, "I can't come").click();
  await expect(button(nurse, "Call the site: (11) 3456-7890")).toBeVisible();
  await button(nurse, "I am ill").click();

  await button(office.getByRole("status").filter({ hasText: "Ana Souza can't come" }), "Open").click();
  await expect(button(office, "WhatsApp: Ana Souza")).toBeVisible();
  await expect(shown(nurse, "You said that you can't come")).toBeVisible();
  await button(office, "Release and offer to the team").click();

  await button(cover.getByRole("status").filter({ hasText: "A shift is yours if you take it" }), "Open").click();
  await expect(shown(cover, "It is yours if you take it.")).toBeVisible();
  await expect(office.getByRole("button", { name: "Bia Reis Opened" })).toBeVisible();
  await button(cover, "Take this shift").click();

  await expect(office.getByRole("button", { name: "Bia Reis Confirmed" })).toBeVisible();
  await expect(office.getByRole("button", { name: "Caio Luz Not opened" })).toBeVisible();
  await expectAccessible(office);
  expect((await colleague.get("/allocations")).items).toMatchObject([{ status: "confirmed", shiftId: shift.id }]);
  expect(await Promise.all([nurse, office, cover].map((page) => page.evaluate("taps")))).toEqual([3, 2, 2]);

  const late = await openAs(slower, { path: `/shifts/${shift.id}` });
  await expect(shown(late, "Hospital Aurora").first()).toBeVisible();
  await expect(shown(late, "It is yours if you take it.")).toBeHidden();
});

test("a shared link survives a reload, sign-up and onboarding, and opens the shift", async ({ cast, openAs }) => {
  const manager = await cast.manager();
  const shift = await cast.publishedShift(manager);
  const office = await openAs(manager, { path: `/org/shifts/${shift.id}` });
  await button(office, "Share a link").click();
  const link = (await office.getByTestId("shared-message").innerText()).split("\n").at(-1);

  const page = await openAs(undefined, { path: link });
  await expect(page).toHaveURL(/sign-in/);
  await page.reload();
  await page.getByRole("tab", { name: "I am new here" }).click();
  const typed = { "Full name": "Nova Lima", Phone: "11987654321", "E-mail": "nova@example.com", Password: password };
  for (const [label, text] of Object.entries(typed)) await page.getByLabel(label).fill(text);
  await button(page, "Create professional account").click();
  await expect(page).toHaveURL(/onboarding/);

  const steps = [
    () => page.getByRole("textbox", { name: "CPF", exact: true }).fill("529.982.247-25"),
    () => page.getByRole("checkbox", { name: /^Nursing technician/ }).click(),
    () => page.getByRole("textbox", { name: "Council number" }).fill("COREN-SP 123.456-TE"),
    async () => {
      await chooseFile(page, await documentPhoto(), { name: "frente.jpg" });
      await expect(page.getByText("frente.jpg")).toBeVisible();
      await page.reload();
    },
    () => button(page, "Use my CPF").click(),
    () => pickTown(page, "São Paulo"),
  ];
  for (const step of steps) {
    await step();
    await button(page, "Continue").click();
  }
  await button(page, "Send for review").click();
  await expect(page).toHaveURL(new RegExp(`/shifts/${shift.id}`));
  await button(page, "Back").click();
  await expect(page).toHaveURL(/feed/);
});

test("many offers are taken on one screen, apart from those that clash with her other job", async ({
  cast,
  openAs,
}) => {
  const manager = await cast.manager();
  const [nurse, quicker] = await teamOf(cast, manager, ["Bia Reis", "Caio Luz"]);
  const shifts = [];
  for (const day of [0, 2, 4, 6]) shifts.push(await cast.publishedShift(manager, onDay(day)));
  for (const { id } of shifts) await manager.post(`/shifts/${id}/team-offer`);

  const page = await openAs(nurse, { path: "/busy-hours" });
  await button(page, "Add busy hours").click();
  await page.getByRole("radio", { name: "Weekly" }).click();
  await page.getByRole("textbox", { name: "End" }).fill("20h");
  await button(page, "Save").click();
  await expect(page.getByText("Choose at least one day.")).toBeVisible();
  await page.getByRole("checkbox", { name: "Fri" }).click();
  await button(page, "Save").click();
  await expect(page.getByText("Every Friday")).toBeVisible();

  await button(page, "Back").click();
  await page.getByRole("button", { name: "4 shifts are offered to you" }).click();
  await expect(page.getByRole("checkbox", { name: /Wed 10 Feb/ })).toBeChecked();
  await expect(page.getByRole("checkbox", { name: /Fri 12 Feb/ })).not.toBeChecked();
  await page.route("**/offers/take", async (route) => {
    await quicker.post(`/shifts/${shifts[3].id}/applications`);
    await route.continue();
  });
  await page.getByRole("button", { name: /^Take 3 shifts · R\$\s720,00/ }).click();
  await expect(page.getByRole("dialog")).toContainText(/2 shifts are yours\..*Tue 16 Feb/);
  expect((await nurse.get("/allocations")).items).toHaveLength(2);
});

test("the inbox puts a question above the folded rest, and is kept for when there is no signal", async ({
  cast,
  openAs,
}) => {
  const { manager, professional, allocation } = await cast.confirmed();
  await professional.post(`/allocations/${allocation.id}/absence`, { reason: "Fever" });
  await teamOf(cast, manager, ["Bia Reis", "Caio Luz", "Dora Paz", "Eva Sá"]);
  await cast.setClock("2027-02-10T15:00:00-03:00");
  const page = await openAs(manager, { serviceWorkers: "allow" });
  await expect(page.getByTestId("absence")).toContainText("Ana Souza can't come");
  await button(page, "Inbox: 2").click();
  const order = /Needs your answer.*Ana Souza can't come.*Someone joined your team.*Show all 4/;
  const inbox = page.getByRole("main").filter({ visible: true });
  await expect(inbox).toContainText(order);

  await keptForOffline(page);
  await expect
    .poll(() => page.evaluate("JSON.stringify(localStorage)"))
    .toMatch(/(?=.*team_joined)(?=.*absence_reported)^/);
  await page.context().setOffline(true);
  await page.reload();
  await expect(inbox).toContainText(order);
  await page.context().setOffline(false);

  // As from an e-mail.
  const [{ batchId }] = (await manager.get("/notifications?needsAnswer=true")).items;
  await page.goto(`/inbox?open=${batchId}`);
  await button(page, "Other ways to release").click();
  await page.getByRole("textbox", { name: /^Pay for the short notice/ }).fill("60,00");
  await button(page.getByRole("dialog"), "Release").click();
  await expect(page.getByRole("button", { name: "Eva Sá Not opened" })).toBeVisible();
  expect(await manager.get(`/allocations/${allocation.id}`)).toMatchObject({ extraCents: 6000 });
  await button(page, "Back").click();
  await button(page, "Inbox: 1").click();
  await expect(shown(page, "Show all 4")).toBeVisible();
  await expect(shown(page, "Needs your answer")).toBeHidden();
});
