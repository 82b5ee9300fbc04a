import type { Page } from "@playwright/test";
import { metresFromHospital, usualShift } from "@/tests/support/cast";
import { openConnected } from "./support/connected";
import { expect, expectAccessible, test } from "./support/fixtures";

const desk = { viewport: { width: 1280, height: 800 } };

/** A headless browser shows no notifications, so these are kept in `shown`. */
function recordNotifications(page: Page) {
  return page.addInitScript(`
    window.shown = [];
    window.Notification = class {
      static permission = "default";
      static requestPermission = async () => (Notification.permission = "granted");
      constructor(title) { shown.push(Object.assign(this, { title })); }
      close() {}
    };
    Object.defineProperty(navigator, "userAgent", { value: "A desktop browser" });
  `);
}

test("4. a verified nurse within the radius is alerted when an urgent shift is published", async ({ cast, openAs }) => {
  const [manager, nurse] = [await cast.manager(), await cast.professional()];
  const draft = await manager.post("/shifts", { ...usualShift, siteId: manager.site.id, urgent: true });
  const office = await openAs(manager, { ...desk, path: `/org/shifts/${draft.id}` });
  const phone = await openConnected(openAs, nurse, { path: "/inbox" });

  await office.getByRole("button", { name: /^Publish/ }).click();
  await expect(phone.getByRole("status").filter({ hasText: "Urgent shift: Nursing" })).toBeVisible({ timeout: 60_000 });
  await expect(phone.getByRole("button", { name: /Hospital Aurora needs someone.*Unread/ })).toBeVisible();
  await expectAccessible(phone);
  await phone.getByRole("button", { name: "Open", exact: true }).click();
  await expect(phone).toHaveURL(new RegExp(`/shifts/${draft.id}`));
});

test("behind another window, an alert is the browser's notification", async ({ cast, openAs }) => {
  const [manager, nurse] = [await cast.manager(), await cast.professional()];
  const phone = await openConnected(openAs, nurse, { path: "/inbox", prepare: recordNotifications });
  await phone.getByRole("button", { name: "Turn on" }).click();
  await expect(phone.getByText("Turn on notifications")).toBeHidden();
  await phone.evaluate(`
    Object.defineProperty(document, "visibilityState", { value: "hidden" });
    document.dispatchEvent(new Event("visibilitychange"));
  `);

  const shift = await cast.publishedShift(manager, { urgent: true });
  await expect.poll(() => phone.evaluate("shown.map(({ title }) => title)")).toEqual(["Urgent shift: Nursing"]);
  await phone.evaluate("shown[0].onclick()");
  await expect(phone).toHaveURL(new RegExp(`/shifts/${shift.id}`));
});

test("the inbox catches up after a break, and a message opens its subject", async ({ cast, openAs }) => {
  const [manager, nurse] = [await cast.manager(), await cast.professional()];
  const shift = await cast.publishedShift(manager);
  let line;
  let broken = false;
  const page = await openConnected(openAs, manager, {
    path: "/org/dashboard",
    prepare: (page: Page) =>
      page.routeWebSocket(/\/live\//, (socket) => (broken ? socket.close() : (line = socket).connectToServer())),
  });

  broken = true;
  await line.close();
  await nurse.post(`/shifts/${shift.id}/applications`);
  broken = false;
  await expect(page.getByRole("status").filter({ hasText: "New applicant" })).toBeVisible();
  await page.getByRole("button", { name: "Inbox: 1" }).click();
  await page.getByRole("button", { name: /New applicant.*Unread/ }).click();
  await expect(page).toHaveURL(new RegExp(`/org/shifts/${shift.id}`));
  await page.goBack();
  await expect(page.getByRole("button", { name: "Mark all as read" })).toBeDisabled();
});

test("a manager finds a professional and invites them", async ({ cast, openAs }) => {
  const [manager, nurse] = [await cast.manager(), await cast.professional()];
  await cast.professional({ name: "Bia Distante", homePoint: metresFromHospital(40_000) });
  const shift = await cast.publishedShift(manager);
  const page = await openAs(manager, { path: "/org/professionals" });
  await expect(page.getByText("Ana S.")).toBeVisible();
  await expect(page.getByText("Bia D.")).toBeHidden();
  await expectAccessible(page);

  await page.getByRole("radio", { name: "4+ stars" }).click();
  await page.getByRole("button", { name: "Widen the search" }).click();
  await expect(page.getByText("Bia D.")).toBeVisible();
  await page.getByRole("button", { name: "Invite to apply: Ana S." }).click();
  await page.getByRole("button", { name: /Wed 10 Feb/ }).click();
  await expect(page.getByText("Invitation sent to Ana S.")).toBeVisible();

  await page.goto(`/org/professionals?shiftId=${shift.id}`);
  await expect(page.getByText("Invited", { exact: true })).toBeVisible();
  const phone = await openAs(nurse, { path: "/inbox" });
  await phone.getByRole("button", { name: /You are invited to apply/ }).click();
  await expect(phone).toHaveURL(new RegExp(`/shifts/${shift.id}`));
});
