import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { playBank, sampleAccounts } from "@/server/demo/pretend-bank";
import { asUpload, owingByFile, returnOf } from "@/tests/support/bank-files";
import { weekToPay } from "@/tests/support/payouts";
import { button, chooseFile } from "./support/credentials";
import { expect, expectAccessible, test } from "./support/fixtures";

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

function uploadReturn(page: Page, content: string, through = "Choose another file") {
  return chooseFile(page, Buffer.from(content), { name: "PX000001.RET", mimeType: "text/plain", through });
}

async function downloadFile(page: Page) {
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Download the file").click()]);
  expect(download.suggestedFilename()).toMatch(/^PX00000\d\.REM$/);
  return readFile(await download.path(), "latin1");
}

test("15 people are paid for 42 shifts in at most 8 taps, the bank's return included", async ({ cast, openAs }) => {
  test.slow();
  const { manager } = await weekToPay(cast, "bank_file");
  await manager.put("/bank-details", sampleAccounts[237]);
  const prepare = (page: Page) => page.addInitScript(`taps = 0; addEventListener("pointerdown", () => taps++, true);`);
  const page = await openAs(manager, { path: "/org/payments", prepare });

  await button(page, /^Pay 15 people/).click();
  await button(page, /^Make the file of 15 · R\$\s10\.080,00$/).click();
  const answer = playBank(await downloadFile(page), () => ({ says: "paid" }));
  await button(page, "Upload a return").click();
  await uploadReturn(page, answer, "Choose a file");
  await button(page, "Apply the return").click();
  await expect(shown(page, "Return applied")).toBeVisible();

  const inTheSystemsPicker = 1;
  expect(Number(await page.evaluate("taps")) + inTheSystemsPicker).toBe(7);
  expect((await manager.get("/transfers?status=paid")).items).toHaveLength(15);
  expect(await manager.get("/statements/closing?month=2027-02")).toMatchObject({ shifts: 42, paidCents: 1_008_000 });
});

test("an organisation pays by bank file, from its bank details to the bank's return", async ({ cast, openAs }) => {
  const people = [{ name: "Conceição Araújo" }, { name: "João Prado" }, { name: "Bia Nunes" }];
  const { manager, payouts } = await owingByFile(cast, people, { account: null });
  const page = await openAs(manager, { path: "/org/payments" });

  await button(page, "Bank files").click();
  await button(page, "Enter the bank details").click();
  await button(page, /Choose your bank/).click();
  await page.getByRole("radio", { name: "Caixa or another bank" }).click();
  await expect(button(page, "Pay by Pix code")).toBeVisible();
  await button(page, /Caixa or another bank/).click();
  await page.getByRole("radio", { name: "Banco do Brasil (001)" }).click();
  await page.getByLabel("Branch (Agência)").fill("1234-5");
  await page.getByLabel("Agreement (Número do convênio)").fill("123456");
  await page.getByLabel("Account", { exact: true }).fill("678901");
  await button(page, "Save bank details").click();
  await expect(shown(page, /hyphen before its check digit/)).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel("Account", { exact: true }).fill("67.890-1");
  await button(page, "Save bank details").click();
  await expect(shown(page, "Account 67890-1")).toBeVisible();

  await button(page, "New bank file").click();
  await page.getByRole("checkbox", { name: /Bia Nunes/ }).click();
  await expectAccessible(page);
  await button(page, /^Make the file of 2 · R\$\s480,00$/).click();
  const remittance = await downloadFile(page);
  await expect(shown(page, /Downloaded by Marcos Lima on/)).toBeVisible();
  expect(remittance).toContain("CONCEICAO ARAUJO");
  await expect(shown(page, "Demo: play the bank")).toHaveCount(0);
  await expectAccessible(page);

  await button(page, "Upload a return").click();
  await uploadReturn(page, remittance, "Choose a file");
  await expect(shown(page, /Line 1 says that this is a remittance/)).toBeVisible();
  const answer = returnOf(remittance, "00", "PJ");
  await uploadReturn(page, answer);
  await expect(page.getByTestId("return-line")).toContainText([
    /Conceição.*marked as paid/,
    /João.*PJ: The Pix key is not valid/,
  ]);
  expect(await manager.get(`/payouts/${payouts[0].id}`)).toMatchObject({ status: "processing" });
  await expectAccessible(page);

  await button(page, "Apply the return").click();
  await expect(shown(page, "Return applied")).toBeVisible();
  const { items } = await manager.get("/payouts?order=asc");
  expect(items.map(({ status }) => status)).toEqual(["paid", "failed", "pending"]);

  await uploadReturn(page, answer);
  await expect(shown(page, "This return has nothing new to apply.")).toBeVisible();
  await expect(button(page, "Apply the return")).toHaveCount(0);
  await button(page, "Back").click();
  await expect(shown(page, "1 of 2 people paid")).toBeVisible();
});

test("a file has a way on when its reply is lost, its day passes, or the bank never pays it", async ({
  cast,
  openAs,
}) => {
  const { manager, payouts } = await owingByFile(cast);
  const page = await openAs(manager, { path: "/org/bank-files/new" });
  await page.route("**/bank-files", async (route) => {
    if (route.request().method() !== "POST") return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await button(page, /^Make the file/).click();
  await button(page, "Open the file").click();
  await downloadFile(page);

  await cast.setClock("2027-02-14T12:00:00Z");
  await page.reload();
  await button(page, "Make a fresh file").click();
  await expect(shown(page, /people are paid twice/)).toBeVisible();
  await button(page, "The bank does not have it: replace it").click();
  await manager.post("/bank-returns", asUpload(returnOf(await downloadFile(page), "BD")));

  await button(page, "Record as cancelled at the bank").click();
  await button(page, "They are cancelled at the bank").click();
  await expect(shown(page, /is back on your list to pay/)).toBeVisible();
  await expect(button(page, /^Download/)).toHaveCount(0);
  expect(await manager.get(`/payouts/${payouts[0].id}`)).toMatchObject({ status: "pending" });
});
