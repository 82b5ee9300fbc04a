import { fixAt, hospitalPoint, metresFromHospital } from "@/tests/support/cast";
import { night, queued } from "@/tests/support/night";
import { expect, expectAccessible, keptForOffline, test } from "./support/fixtures";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const text = (page, words) => page.getByText(words).filter({ visible: true });
const atDesk = { viewport: { width: 1280, height: 900 } };

test("times asked for offline after the shift are answered from their notice, and paid", async ({ cast, openAs }) => {
  const { manager, professional, allocation } = await cast.confirmed();
  await cast.setClock(night("18:40"));
  const prepare = (page) => page.clock.install({ time: night("18:40") });
  const phone = await openAs(professional, { path: "/feed", prepare, serviceWorkers: "allow" });
  await expect(button(phone, "Go to check-in")).toBeVisible();
  await keptForOffline(phone);
  await phone.context().setOffline(true);
  await button(phone, "Go to check-in").click();

  await cast.setClock(night("10:00"));
  await phone.clock.setSystemTime(night("10:00"));
  await phone.getByRole("button", { name: /^Hours and payment/ }).click();
  await button(phone, "Ask the manager to confirm arrival").click();
  await phone.getByLabel("What happened?").fill("My battery died on the bus.");
  await button(phone, "Save, and send when there is signal").click();
  await expect(text(phone, "When did you leave?")).toBeVisible();
  await button(phone, "Save, and send when there is signal").click();
  await expect(text(phone, "Leaving asked for: Thu 11 Feb, 07:00")).toBeVisible();

  await button(phone, "Withdraw the request").last().click();
  await button(phone.getByRole("dialog"), "Withdraw the request").click();
  await button(phone, "Ask the manager to confirm leaving").click();
  await phone.getByLabel("Time at the site").fill("06:00");
  await button(phone, "Save, and send when there is signal").click();
  await expect(text(phone, "Leaving asked for: Thu 11 Feb, 06:00")).toBeVisible();
  await phone.reload();
  await expect(text(phone, "Request saved on this phone")).toBeVisible();
  await expect(text(phone, "R$ 220,00")).toBeVisible();
  await expectAccessible(phone);
  await phone.context().setOffline(false);
  await expect(text(phone, "Waiting for the manager.")).toHaveCount(2);

  const desk = await openAs(manager, { path: "/inbox" });
  await desk.getByRole("button", { name: /Confirm an arrival/ }).click();
  await expect(text(desk, "If confirmed: 11 h, R$ 220,00.")).toBeVisible();
  await expectAccessible(desk);
  await button(desk, "Confirm leaving").click();
  await button(desk, "Confirm arrival").click();
  await button(desk, "Approve R$ 220,00 for Ana Souza").click();
  await expect(text(phone, "Paid in full: R$ 220,00")).toBeVisible();
  expect((await manager.get(`/allocations/${allocation.id}`)).timeRequests).toHaveLength(2);
});

test("a check-out that arrives after payment goes to a reviewer, and the overpayment is settled", async ({
  cast,
  openAs,
}) => {
  const { manager, professional, allocation } = await cast.confirmed();
  const path = `/allocations/${allocation.id}`;
  await cast.setClock(night("19:00"));
  await professional.post(`${path}/check-in`, fixAt());
  await cast.setClock(night("10:00"));
  await manager.post(`${path}/approve`, {});
  const phone = await openAs(professional, { path });
  await expect(text(phone, "Paid in full: R$ 240,00")).toBeVisible();

  await professional.post(`${path}/check-out`, queued(night("01:00"), night("10:00")));
  await expect(text(phone, "A time that arrived later disagrees with the 12 h approved.")).toBeVisible();

  const review = await openAs(await cast.reviewer(), { path: "/review/cases", ...atDesk });
  await review.getByRole("textbox", { name: "Time to pay" }).fill("6");
  await expect(text(review, "6 h = R$ 120,00, which is R$ 120,00 less.")).toBeVisible();
  await review.getByRole("textbox", { name: "Reason" }).fill("Her own check-out says 01:00.");
  await expectAccessible(review);
  await button(review, "Decide and close the case").click();
  await expect(text(phone, "Overpaid: R$ 120,00")).toBeVisible();
  await expect(phone.getByTestId("award-lines")).toContainText(
    /Hours.*240,00.*Correction.*-R\$\s120,00.*Total.*120,00/s,
  );
  await expect(button(phone, "Forgive")).toBeHidden();

  const desk = await openAs(manager, { path });
  await expect(button(desk, "Forgive")).toBeVisible();
  await expectAccessible(desk);
  await button(desk, "Record as returned").click();
  await button(desk.getByRole("dialog"), "Record as returned").click();
  await expect(text(phone, "R$ 120,00 was overpaid and has been returned.")).toBeVisible();
  expect(await manager.get(path)).toMatchObject({ awardedCents: 12_000, overpaidCents: 0, openCases: [] });
});

test("overtime is offered at check-out, awarded at a desk, and paid", async ({ cast, openAs }) => {
  const { manager, professional, allocation } = await cast.confirmed();
  const other = await cast.confirmed({ manager, professional: await cast.professional({ name: "Bia Prado" }) });
  await cast.setClock(night("19:00"));
  await professional.post(`/allocations/${allocation.id}/check-in`, fixAt());
  await other.professional.post(`/allocations/${other.allocation.id}/check-in`, fixAt());
  await cast.setClock(night("07:05"));
  const poorFix = fixAt(metresFromHospital(400), { accuracyM: 900 });
  await other.professional.post(`/allocations/${other.allocation.id}/check-out`, poorFix);

  await cast.setClock(night("09:05"));
  const phone = await openAs(professional, { path: `/check-in/${allocation.id}`, at: hospitalPoint });
  await button(phone, "I am leaving now: check out").click();
  await expect(text(phone, "You worked 2 h 5 min beyond the shift.")).toBeVisible();
  await expectAccessible(phone);
  await button(phone, "Ask for R$ 41,67 of overtime").click();
  await phone.getByLabel("Amount (R$)").fill("0");
  await button(phone, "Send to the manager").click();
  await expect(text(phone, "The amount must be at least R$ 0,01.")).toBeVisible();
  await expectAccessible(phone);
  await phone.getByLabel("Amount (R$)").fill("41,67");
  await phone.getByLabel("Why did you stay?").fill("My relief came at 09:00.");
  await button(phone, "Send to the manager").click();
  await expect(text(phone, "Overtime asked for: R$ 41,67")).toBeVisible();

  const desk = await openAs(manager, { path: "/org/hours", ...atDesk });
  await desk.getByRole("button", { name: /^Ana Souza/ }).focus();
  await desk.keyboard.press("ArrowDown");
  await expect(text(desk, "the phone could not tell where it was")).toBeVisible();
  await desk.keyboard.press("ArrowUp");
  await expect(button(desk, "Award R$ 41,67")).toBeVisible();
  await expectAccessible(desk);
  await button(desk, "Award R$ 41,67").click();
  await button(desk, "Approve R$ 240,00 for Ana Souza").click();

  await phone.getByRole("button", { name: /^Hours and payment/ }).click();
  await expect(phone.getByTestId("award-lines")).toContainText(/Overtime.*41,67.*Total.*281,67/s);
  await expect(text(phone, "Paid in full: R$ 281,67")).toBeVisible();
  const moved = (await cast.controls.get("/pix/transfers")).items;
  expect(moved.reduce((sum, { amountCents }) => sum + amountCents, 0)).toBe(28_167);
});
