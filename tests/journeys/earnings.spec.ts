import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { Cast } from "@/tests/support/cast";
import { csvRows } from "@/tests/support/exports";
import { approved } from "@/tests/support/payouts";
import { expect, expectAccessible, keptForOffline, test } from "./support/fixtures";
import { startServer } from "./support/server";

const button = (page, name) => page.getByRole("button", { name });
const entries = (page) => page.getByTestId("history-entry").filter({ visible: true });

async function downloaded(page, name) {
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, name).click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test("On the first day, Earnings and History say what will fill them", async ({ cast, openAs }) => {
  const page = await openAs(await cast.professional(), { path: "/earnings" });
  await expect(page.getByTestId("month-total")).toContainText("R$ 0,00");
  await expect(page.getByText("Your earnings start with your first shift")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Shift history").click();
  await expect(page.getByText("No past shifts yet")).toBeVisible();
  await button(page, "Find shifts").click();
  await expect(page).toHaveURL(/\/feed/);
});

test("A disputed shift comes first, and its record leads to a receipt, online and off", async ({ cast, openAs }) => {
  const { professional, manager, allocation } = await cast.worked();
  await cast.confirmed({ professional, manager, startsAt: "2027-02-20T10:00:00Z", endsAt: "2027-02-20T16:00:00Z" });
  await manager.post(`/allocations/${allocation.id}/dispute`, { reason: "Left early", agreedMinutes: 540 });
  await manager.post(`/allocations/${allocation.id}/ratings`, { stars: 4, comment: "Careful work" });
  await cast.setClock(allocation.checkOutAt);
  const page = await openAs(professional, { path: "/earnings", serviceWorkers: "allow" });
  await expect(page.getByText("R$ 60,00 is in dispute.")).toBeVisible();
  await expect(button(page, /Expected from 1 confirmed shift/)).toContainText("R$ 240,00");
  await expectAccessible(page);

  await button(page, "Accept or answer").click();
  await expect(page.getByText("R$ 180,00 paid so far")).toBeVisible();
  await expect(page.getByText("Careful work")).toBeVisible();
  await expectAccessible(page);
  await button(page, "See the Pix and receipt").click();
  expect((await downloaded(page, "Download receipt")).name).toMatch(/^plantonista-receipt-2027-02-11-.*\.pdf$/);

  await page.goto("/history");
  await expect(entries(page)).toHaveCount(1);
  await page.getByRole("checkbox", { name: "Calendar" }).click();
  await page.getByRole("checkbox", { name: "20/02/2027, Confirmed: 1" }).click();
  await expect(entries(page)).toHaveText([/Confirmed/]);
  await expectAccessible(page);

  await keptForOffline(page);
  await page.context().setOffline(true);
  await page.goto("/earnings");
  await expect(page.getByTestId("month-total")).toContainText("R$ 240,00");
  await expect(page.getByText(/Saved copy, fetched on/)).toBeVisible();
  await button(page, "Shift history").click();
  await expect(entries(page)).toHaveText([/Disputed/]);
});

test("A debt past its time is called overdue on both sides, and the closing page leads to it", async ({
  cast,
  openAs,
}) => {
  const { professional, manager } = await approved(cast, { rail: "pix_code" });
  await cast.setClock("2027-03-02T12:00:00Z");
  const page = await openAs(professional, { path: "/history" });
  await expect(entries(page)).toHaveText([/Overdue/]);

  const desk = await openAs(manager, { path: "/org/closing" });
  await expect(desk.getByText("1 thing left to settle")).toBeVisible();
  await expectAccessible(desk);
  await button(desk, /^Overpaid/).click();
  await expect(desk.getByText("None left in this month")).toBeVisible();
  await button(desk, "Back").click();
  await button(desk, /^Overdue/).click();
  await expect(desk).toHaveURL(/org\/payments.*show=overdue/);
  await expect(desk.getByText("Ana Souza").filter({ visible: true })).toBeVisible();
});

const veteran = test.extend<{
  people: Record<string, { email: string; password: string }>;
  server: Awaited<ReturnType<typeof startServer>>;
}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, provide) => {
    const server = await startServer("stand-in", {}, ["--import", "tsx", join(__dirname, "support/five-years.ts")]);
    await provide(server);
    await server.stop();
  },
  cast: ({ server }, provide) => provide(new Cast(server.url)),
  people: ({ server }, provide) => provide(JSON.parse(/^\{"professional".*$/m.exec(server.output())![0])),
});

veteran.describe(() => {
  veteran.describe.configure({ timeout: 240_000 });

  veteran("Five years of work can be browsed, filtered and exported, by both sides", async ({ people, openAs }) => {
    const page = await openAs(people.professional, { path: "/earnings" });
    await button(page, "Previous month").click();
    await expect(page.getByTestId("month-total")).toContainText("January 2027");
    await page.getByRole("radio", { name: /^December 2026: R\$\s8\.750,00$/ }).click();
    await expect(page.getByTestId("month-total")).toContainText("R$ 8.750,00");
    await page.getByRole("tab", { name: "2026", exact: true }).click();
    await expect(page.getByTestId("organisations")).toContainText(
      /Hospital Aurora LtdaR\$\s70\.800,00Owes you nothing/,
    );
    await expectAccessible(page);
    expect(csvRows((await downloaded(page, /Spreadsheet of 2026/)).bytes)).toHaveLength(300);
    for (let year = 0; year < 5; year++) await button(page, "Twelve months earlier").click();
    await expect(button(page, "Twelve months earlier")).toBeDisabled();
    await page.getByRole("tab", { name: "Date of payment" }).click();
    await expect(page.getByTestId("month-total")).toContainText(/Received in February 2022R\$\s6\.250,00/);

    await button(page, "Shift history").click();
    await expect(page.getByRole("heading", { name: "December 2026" })).toBeVisible();
    await button(page, "Filters").click();
    await page.getByRole("textbox", { name: "From" }).fill("20/03/2023");
    await page.getByRole("textbox", { name: "To" }).fill("22/03/2023");
    await page.getByRole("radio", { name: "Clínica São José S.A." }).click();
    await button(page, "Show results").click();
    await expect(entries(page)).toHaveText([/Clínica São José.*R\$\s260,00/, /Clínica São José.*R\$\s260,00/]);

    const desk = await openAs(people.manager, { path: "/org/statements", viewport: { width: 1280, height: 800 } });
    await button(desk, "Previous year").click();
    await expect(button(desk, /^December 2026/)).toContainText("R$ 7.000,00");
    await expectAccessible(desk);
    await button(desk, "Closing and export for December 2026").click();
    await expect(desk.getByText("The month is closed")).toBeVisible();
    expect(csvRows((await downloaded(desk, "CSV for December 2026")).bytes)).toHaveLength(20);
    await expect(desk.getByText(/CSV, month of work: Marcos Lima/)).toBeVisible();
    await button(desk, "Back").click();
    await button(desk, /^December 2026/).click();
    await expect(entries(desk).first()).toContainText("Ana Souza");
  });
});
