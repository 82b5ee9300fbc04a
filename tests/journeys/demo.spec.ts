import { button } from "./support/credentials";
import { test as base, expect, expectAccessible } from "./support/fixtures";
import { startFreshDemo } from "./support/server";

const test = base.extend({
  baseURL: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const demo = await startFreshDemo();
      await provide(demo.url);
      await demo.stop();
    },
    { scope: "test", timeout: 240_000 },
  ],
});

const lisbon = { lat: 38.72, lng: -9.14 };
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const tab = (page, name) => page.getByRole("tab", { name }).click();

async function switchTo(page, role) {
  await button(page, /Switch role$/).click();
  await page.getByRole("dialog").getByRole("button", { name: role }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("a newcomer abroad finishes the core job on the demo's accounts", async ({ openAs }) => {
  test.setTimeout(300_000);
  const page = await openAs(undefined, {
    at: lisbon,
    timezoneId: "Europe/Lisbon",
    viewport: { width: 360, height: 640 },
  });
  await expect(shown(page, "Demo: no money moves")).toBeVisible();
  await expect(shown(page, "A whole shift in three minutes")).toBeInViewport({ ratio: 1 });
  await expect(button(page, /^Try as a reviewer/)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await button(page, /^Try as a professional/).click();
  await expect(button(page, "Go to check-in")).toBeVisible();
  await button(page, /^Ambulatório Aurora.*R\$\s?60/).click();
  await button(page, "Apply").click();
  await expect(shown(page, "Application sent")).toBeVisible();

  await switchTo(page, "Try as an organisation");
  await button(page, /Ambulatório Aurora.*1 applicant waiting/).click();
  await button(page, "Confirm Ana Souza").click();
  await expect(button(page, "Release Ana Souza")).toBeVisible();

  await switchTo(page, "Try as a professional");
  await button(page, "Go to check-in").first().click();
  await page.getByRole("radio", { name: /real position/i }).click();
  await button(page, "Check in").click();
  await expect(shown(page, /You are 7,9\d\d\skm from/)).toBeVisible();
  await page.getByRole("radio", { name: "The site", exact: true }).click();
  await button(page, "Check in").click();
  await expect(shown(page, "stay 30 seconds")).toBeVisible();
  await expect(shown(page, "stay 30 seconds")).toBeHidden({ timeout: 60_000 });
  await button(page, "Check out").click();
  await button(page, "Check out now").click();
  await expect(shown(page, "Check-out received")).toBeVisible();

  await switchTo(page, "Try as an organisation");
  await tab(page, "Approve");
  // Hers are the newest hours, at the end of a list that draws only what is near the screen.
  const approveHers = button(page, /^Approve R\$\s?4,00 for Ana Souza/);
  await page.mouse.move(180, 320);
  await expect.poll(() => page.mouse.wheel(0, 600).then(() => approveHers.count()), { intervals: [200] }).toBe(1);
  await approveHers.click();
  await expect(button(page, /^Approve R\$.* for Ana Souza/)).toBeHidden();

  await switchTo(page, "Try as a professional");
  await tab(page, "Earnings");
  await expect(button(page, /(?=.*Hospital Aurora)(?=.*R\$\s?4,00)(?=.*Paid)/s).first()).toBeVisible();

  await test.step("with location denied, the pretended position still checks in", async () => {
    const denied = await openAs(undefined);
    await button(denied, /^Try as a professional/).click();
    await button(denied, "Go to check-in").click();
    await denied.getByRole("radio", { name: /real position/i }).click();
    await expect(shown(denied, "Open settings")).toBeVisible();
    await denied.getByRole("radio", { name: /^500 m/ }).click();
    await button(denied, "Check in").click();
    await expect(shown(denied, /You are 500.m from/)).toBeVisible();
    await denied.getByRole("radio", { name: "The site", exact: true }).click();
    await button(denied, "Check in").click();
    await expect(shown(denied, "Check-in received")).toBeVisible();

    await button(denied, /Switch role$/).click();
    await button(denied, "More sample accounts").click();
    await expectAccessible(denied);
    await button(denied, /^Try as a reviewer/).click();
    await expect(button(denied, /^Nelson Aguiar/)).toBeVisible();
  });
});
