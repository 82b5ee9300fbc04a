import { fixAt, metresFromHospital, usualShift } from "@/tests/support/cast";
import { expect, expectAccessible, test } from "./support/fixtures";

test("a manager approves the unflagged hours at once, then looks at the flagged ones", async ({ cast, openAs }) => {
  const manager = await cast.manager();
  const jobs = [];
  for (const name of ["Ana Souza", "Bia Prado", "Caio Nunes"]) {
    jobs.push(await cast.confirmed({ manager, professional: await cast.professional({ name }) }));
  }
  await cast.setClock(usualShift.startsAt);
  for (const job of jobs) await job.professional.post(`/allocations/${job.allocation.id}/check-in`, fixAt());
  await cast.setClock("2027-02-11T07:20:00-03:00");
  for (const [index, job] of jobs.entries()) {
    const point = metresFromHospital(index === 2 ? 900 : 20);
    await job.professional.post(`/allocations/${job.allocation.id}/check-out`, fixAt(point));
  }

  const page = await openAs(manager, { path: "/org/hours" });
  await expect(page.getByText("The whole shift of 12 h: R$ 240,00").first()).toBeVisible();
  await expect(page.getByText("Approved automatically on Sun 14 Feb, 07:20").first()).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Approve all without flags (2)" }).click();
  await page.getByRole("button", { name: "Approve R$ 480,00" }).click();

  await expect(page.getByRole("button", { name: /for Ana Souza/ })).toBeHidden();
  await expect(page.getByText("Left off site")).toBeVisible();
  await page.getByRole("button", { name: "Approve R$ 240,00 for Caio Nunes" }).click();
  await expect(page.getByText("No hours to approve")).toBeVisible();
  expect((await manager.get("/payouts")).items).toHaveLength(3);
});

test("a dispute runs to its end: agreed part, answer, decision, and the rest paid", async ({ cast, openAs }) => {
  const { manager, professional, allocation } = await cast.worked({ payCents: 37_500 });
  const desk = await openAs(manager, { path: "/org/hours" });
  await desk.getByRole("button", { name: "Dispute", exact: true }).click();
  await desk.getByRole("textbox", { name: "Why do you dispute" }).fill("She left the ward at 01:00.");
  await desk.getByRole("textbox", { name: "Time that you agree to" }).fill("13h");
  await expect(desk.getByText("to be paid at once")).toBeHidden();
  await desk.getByRole("button", { name: "Send dispute" }).click();
  await expect(desk.getByText("Only 12 h were recorded")).toBeVisible();
  await desk.getByRole("textbox", { name: "Time that you agree to" }).fill("6");
  await expect(desk.getByText("6 h = R$ 187,50, to be paid at once.")).toBeVisible();
  await desk.getByRole("button", { name: "Send dispute" }).click();
  await expect(desk.getByText("No hours to approve")).toBeVisible();

  const phone = await openAs(professional, { path: `/allocations/${allocation.id}` });
  await expect(phone.getByText("The organisation agrees to 6 h (R$ 187,50)")).toBeVisible();
  await phone.getByRole("button", { name: "Answer", exact: true }).click();
  await phone.getByRole("textbox", { name: "Your account of what happened" }).fill("I was moved to the ICU.");
  await phone.getByRole("button", { name: "Send answer" }).click();

  const review = await openAs(await cast.reviewer(), { path: "/review/cases", viewport: { width: 1280, height: 900 } });
  await review.getByRole("button", { name: /Dispute.*Ana Souza/ }).click();
  await expect(review.getByText("I was moved to the ICU.")).toBeVisible();
  await expectAccessible(review);
  await review.getByRole("textbox", { name: "Time to pay" }).fill("10h18");
  await review.getByRole("textbox", { name: "Reason" }).fill("The ICU's book shows 05:18.");
  await review.getByRole("button", { name: "Decide and close the case" }).click();
  await expect(review.getByText("No cases here")).toBeVisible();

  await expect(phone.getByTestId("award-lines").getByText("The ICU's book shows 05:18.")).toBeVisible();
  await expect(phone.getByText("Paid in full: R$ 321,88")).toBeVisible();
});

test("a professional contests a no-show", async ({ cast, openAs }) => {
  const { professional, allocation } = await cast.confirmed();
  await cast.setClock(usualShift.endsAt);
  const phone = await openAs(professional, { path: `/allocations/${allocation.id}` });
  await phone.getByRole("button", { name: "I did work this shift" }).click();
  await phone.getByRole("textbox", { name: "What happened?" }).fill("My phone was stolen on the way in.");
  await phone.getByRole("button", { name: "Send to a reviewer" }).click();
  await expect(phone.getByText("A reviewer will decide the hours.")).toBeVisible();
  const reviewer = await cast.reviewer();
  expect((await reviewer.get("/review/cases")).items).toMatchObject([{ kind: "contest" }]);
});

test("a stale Approve shows a colleague's dispute, and withdrawing it is an act of its own", async ({
  cast,
  openAs,
}) => {
  const { manager, allocation } = await cast.worked({ minutes: 360 });
  const withNoLiveUpdates = (page) => page.routeWebSocket(/live/, () => undefined);
  const page = await openAs(manager, { path: "/org/hours", prepare: withNoLiveUpdates });
  await expect(page.getByText("Shorter than scheduled")).toBeVisible();
  await manager.post(`/allocations/${allocation.id}/dispute`, { reason: "She left at midnight.", agreedMinutes: 300 });

  await page.getByRole("button", { name: "Approve R$ 120,00 for Ana Souza" }).click();
  await expect(page).toHaveURL(`/allocations/${allocation.id}`);
  await expect(page.getByRole("status").filter({ hasText: "She left at midnight." })).toBeVisible();
  await page.getByRole("button", { name: "Withdraw the dispute" }).click();
  await page.getByRole("button", { name: "Withdraw and approve R$ 120,00" }).click();
  await expect(page.getByTestId("award-lines")).toContainText(/Total.*120,00/);
});
