import { password } from "../support/cast";
import { approved, approvedDays, brCodeFields, endToEndId, scanQr, transfers, weekToPay } from "../support/payouts";
import { expect, expectAccessible, test } from "./support/fixtures";

const payoutCard = (page) => page.getByTestId("payout").filter({ visible: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true });

test("9. Earnings shows a payout that succeeded as paid, with the amount", async ({ cast, openAs }) => {
  const { professional } = await approved(cast);
  const page = await openAs(professional, { path: "/earnings" });
  await expect(payoutCard(page).getByText("Paid", { exact: true })).toBeVisible();
  await expect(payoutCard(page)).toContainText("R$ 240,00");
  await expectAccessible(page);
});

test("10. A refused key fails the payout with its reason, and correcting the key pays it", async ({ cast, openAs }) => {
  const { professional } = await approved(cast, { outcomes: ["refused_key"] });
  const page = await openAs(professional, { path: "/earnings" });
  await expect(payoutCard(page).getByText("Failed", { exact: true })).toBeVisible();
  await expect(payoutCard(page)).toContainText("The bank refused the Pix key.");
  await payoutCard(page).getByRole("button", { name: "Correct my Pix key" }).click();

  await page.getByRole("radio", { name: "Mobile" }).click();
  const key = page.getByRole("textbox", { name: "Pix key" });
  await key.fill("(11) 3456-7890");
  await page.getByLabel("Your password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Save Pix key" }).click();
  await expect(key).toHaveAttribute("aria-invalid", "true");
  await expectAccessible(page);
  await key.fill("11 9 8765-4321");
  await page.getByRole("button", { name: "Save Pix key" }).click();

  await expect(payoutCard(page).getByText("Paid", { exact: true })).toBeVisible();
  expect(await transfers(cast)).toMatchObject([{ pixKey: "+5511987654321", amountCents: 24_000 }]);
});

test("A manager pays by Pix code, and a reviewer voids it when it never arrives", async ({ cast, openAs }) => {
  const { manager, professional } = await approved(cast, { rail: "pix_code" });
  const desk = await openAs(manager, { path: "/org/payments", colorScheme: "dark" });
  const pay = desk.getByRole("button", { name: /Ana Souza/ });
  await expect(pay).toBeVisible();
  await expectAccessible(desk);
  await pay.click();
  await desk.getByRole("button", { name: "Show Pix code" }).click();
  await expect(desk.getByText(/Opened on .* by Marcos Lima/)).toBeVisible();

  const qr = desk.getByRole("img", { name: /Pix QR code/ });
  const fields = brCodeFields(await scanQr(await qr.screenshot()));
  expect([brCodeFields(fields["26"])["01"], fields["54"]]).toEqual([professional.profile.pixKey, "240.00"]);
  await expectAccessible(desk);

  const id = endToEndId();
  await desk.getByRole("textbox", { name: /Transaction id/ }).fill(id.slice(0, 30));
  await desk.getByRole("button", { name: "Record as paid" }).click();
  await expect(desk.getByText("The id has 32 characters, and this one has 30.")).toBeVisible();
  await desk.getByRole("textbox", { name: /Transaction id/ }).fill(`ID da transação: ${id}`);
  await desk.getByRole("button", { name: "Record as paid" }).click();
  await expect(qr).toBeHidden();

  const phone = await openAs(professional, { path: "/payouts" });
  await expect(payoutCard(phone)).toContainText(id);
  await phone.getByRole("button", { name: "See the Pix and receipt" }).click();
  await phone.getByRole("button", { name: "I did not receive this" }).click();
  await phone.getByRole("button", { name: "Send to a reviewer" }).click();
  await expect(shown(phone, "A reviewer is checking this payment.")).toBeVisible();

  await desk.getByRole("tab", { name: /Paid in 30 days/ }).click();
  await desk.getByTestId("transfer-row").getByRole("button").click();
  await desk.getByRole("button", { name: "Reply" }).click();
  await desk.getByRole("textbox", { name: "Your reply" }).fill("It left our account at ten.");
  await desk.getByRole("button", { name: "Send reply" }).click();
  await expect(shown(phone, "It left our account at ten.")).toBeVisible();

  const reviewer = await cast.reviewer();
  const [matter] = (await reviewer.get("/review/cases")).items;
  const review = await openAs(reviewer, { path: `/review/case/${matter.id}` });
  await review.getByRole("radio", { name: /Void the recorded payment/ }).click();
  await review.getByRole("textbox", { name: /Reason/ }).fill("The receipt is for someone else.");
  await expectAccessible(review);
  await review.getByRole("button", { name: "Decide and close the case" }).click();
  await expect(shown(phone, "A reviewer voided the recorded payment.")).toBeVisible();
});

test("A manager pays 15 people for 42 shifts by Pix code, in 3 taps a person", async ({ cast, openAs }) => {
  test.slow();
  const { manager, people } = await weekToPay(cast, "pix_code");
  const page = await openAs(manager, { path: "/org/payments", permissions: ["clipboard-read", "clipboard-write"] });
  const button = (name) => page.getByRole("button", { name });
  await button(/^Pay 15 people.*10\.080,00/).click();
  await page.evaluate(() => addEventListener("pointerdown", () => (window["taps"] = (window["taps"] ?? 0) + 1), true));

  let paidCents = 0;
  for (const { name, profile } of people) {
    await expect(shown(page, `To ${name}`)).toBeVisible();
    await button("Show Pix code").click();
    // The bank's app takes the code from the clipboard, and leaves the receipt's id there.
    const copied = () => page.evaluate(() => navigator.clipboard.readText());
    await expect.poll(copied).toContain(profile.pixKey);
    paidCents += Number(brCodeFields(await copied())["54"].replace(".", ""));
    await page.evaluate((id) => navigator.clipboard.writeText(`ID da transação: ${id}`), endToEndId());
    await button("Paste the transaction id").click();
    await button("Record as paid on 12/02/2027").click();
  }

  await expect(shown(page, "15 people paid")).toBeVisible();
  expect(await page.evaluate(() => window["taps"])).toBe(3 * people.length);
  expect(paidCents).toBe(1_008_000);
  expect((await manager.get("/payments/totals")).paid).toEqual({ count: 42, cents: 1_008_000 });
});

test("At a desk, a manager withholds tax from a company's Pix, and she challenges it", async ({ cast, openAs }) => {
  const [manager, ana, bia] = [
    await cast.manager(),
    await cast.professional(),
    await cast.professional({ name: "Bia Lopes" }),
  ];
  await manager.put("/payments/rail", { rail: "pix_code" });
  await manager.put("/payments/terms", { every: "month", day: 5 });
  await approvedDays(cast, manager, [[ana, bia], [bia]]);

  const phone = await openAs(bia, { path: "/earnings" });
  await expect(phone.getByTestId("next-payment")).toContainText("05/03/2027");
  await phone.getByRole("button", { name: "Change key" }).click();
  await phone.getByRole("radio", { name: "My company" }).click();
  await phone.getByRole("textbox", { name: "Company's legal name" }).fill("Lopes Saúde Ltda");
  await phone.getByRole("textbox", { name: "Company's CNPJ" }).fill("11.222.333/0001-81");
  await phone.getByLabel("Your password", { exact: true }).fill(password);
  await phone.getByRole("button", { name: "Save Pix key" }).click();
  await expect(phone.getByRole("button", { name: "Change key" })).toBeVisible();

  const desk = await openAs(manager, {
    path: "/org/payments",
    viewport: { width: 1280, height: 900 },
    isMobile: false,
  });
  await desk.getByRole("button", { name: /Ana Souza/ }).press("ArrowDown");
  await expect(shown(desk, "Paid as Lopes Saúde Ltda")).toBeVisible();
  await desk.getByRole("button", { name: "Enter withholdings" }).click();
  await desk.getByRole("textbox", { name: "ISS" }).fill("480");
  await desk.getByRole("button", { name: "Save withholdings" }).click();
  await expect(shown(desk, /leave nothing of/)).toBeVisible();
  await desk.getByRole("textbox", { name: "ISS" }).fill("24,00");
  await desk.getByRole("button", { name: "Save withholdings" }).click();
  await expect(desk.getByRole("dialog")).toBeHidden();
  await expect(shown(desk, /− R\$.24,00/)).toBeVisible();
  await desk.getByRole("button", { name: "Show Pix code" }).click();
  await expect(desk.getByRole("img", { name: /Pix QR code.*456,00/ })).toBeVisible();
  await desk.getByRole("textbox", { name: /Transaction id/ }).fill(endToEndId());
  await desk.keyboard.press("Enter");
  await expect(shown(desk, "To Ana Souza")).toBeVisible();

  await payoutCard(phone)
    .getByRole("button", { name: /456,00/ })
    .click();
  await phone.getByRole("button", { name: "Challenge a withholding" }).click();
  await phone.getByRole("textbox", { name: /Which line/ }).fill("My company pays its own ISS.");
  await phone.getByRole("button", { name: "Send to a reviewer" }).click();
  await expect(shown(phone, "Withholding challenged")).toBeVisible();

  const reviewer = await cast.reviewer();
  const review = await openAs(reviewer, { path: `/review/case/${(await reviewer.get("/review/cases")).items[0].id}` });
  await review.getByRole("radio", { name: /Lower the withholdings/ }).click();
  await review.getByRole("textbox", { name: "ISS" }).fill("");
  await review.getByRole("textbox", { name: /Reason/ }).fill("She showed her tax regime.");
  await review.getByRole("button", { name: "Decide and close the case" }).click();
  await expect(desk.getByRole("button", { name: /Bia Lopes.*24,00/ })).toBeVisible();
});
