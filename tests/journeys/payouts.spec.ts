import { password } from "../support/cast";
import { approved, brCodeFields, endToEndId, scanQr, transfers } from "../support/payouts";
import { expect, expectAccessible, test } from "./support/fixtures";

const payoutCard = (page) => page.getByTestId("payout").filter({ visible: true });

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
  const pay = desk.getByRole("button", { name: "Pay Ana Souza" });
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
  await phone.getByRole("button", { name: "I did not receive this" }).click();
  await phone.getByRole("button", { name: "Send to a reviewer" }).click();
  await expect(payoutCard(phone)).toContainText("A reviewer is checking this payment.");

  const reviewer = await cast.reviewer();
  const [matter] = (await reviewer.get("/review/cases")).items;
  const review = await openAs(reviewer, { path: `/review/case/${matter.id}` });
  await review.getByRole("radio", { name: /Void the recorded payment/ }).click();
  await review.getByRole("textbox", { name: /Reason/ }).fill("The receipt is for someone else.");
  await expectAccessible(review);
  await review.getByRole("button", { name: "Decide and close the case" }).click();
  await expect(payoutCard(phone)).toContainText("A reviewer voided the recorded payment.");
});
