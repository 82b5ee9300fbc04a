import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { makeFile, owingByFile, returnOf } from "@/tests/support/bank-files";
import { button, chooseFile } from "./support/credentials";
import { expect, expectAccessible, test } from "./support/fixtures";

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

function uploadReturn(page: Page, content: string, through = "Choose another file") {
  return chooseFile(page, Buffer.from(content), { name: "PX000001.RET", mimeType: "text/plain", through });
}

test("an organisation pays by bank file, from its bank details to the bank's return", async ({ cast, openAs }) => {
  const people = [{ name: "Conceição Araújo" }, { name: "João Prado" }, { name: "Bia Nunes" }];
  const { manager, payouts } = await owingByFile(cast, people, { account: null });
  const page = await openAs(manager, { path: "/org/payments" });

  await button(page, "Bank files").click();
  await button(page, "Enter the bank details").click();
  await page.getByLabel("Bank number").fill("1");
  await page.getByLabel("Branch", { exact: true }).fill("1234-5");
  await page.getByLabel("Account", { exact: true }).fill("678901");
  await button(page, "Save bank details").click();
  await expect(shown(page, /hyphen before its check digit/)).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel("Account", { exact: true }).fill("67.890-1");
  await button(page, "Save bank details").click();
  await expect(shown(page, "Account 67890-1")).toBeVisible();

  await button(page, "New bank file").click();
  await button(page, "Choose all (3)").click();
  await page.getByRole("checkbox", { name: /Bia Nunes/ }).click();
  await expectAccessible(page);
  await button(page, /^Make the file of 2 · R\$\s480,00$/).click();
  const downloading = page.waitForEvent("download");
  await button(page, "Download the file").click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe("PX000001.REM");
  const remittance = await readFile(await download.path(), "latin1");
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
    /João.*refused the Pix key/,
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
  await expect(shown(page, "1 of 2 payouts paid")).toBeVisible();
});

test("a file that was never sent is voided after a warning", async ({ cast, openAs }) => {
  const { manager, payouts } = await owingByFile(cast);
  const file = await makeFile(manager, payouts);
  const page = await openAs(manager, { path: `/org/bank-files/${file.id}` });

  await button(page, "Void this file").click();
  await expect(shown(page, /people are paid twice/)).toBeVisible();
  await button(page, "It was never sent: void it").click();
  await expect(shown(page, /Do not send this file/)).toBeVisible();
  await expect(button(page, "Download the file")).toHaveCount(0);
  expect(await manager.get(`/payouts/${payouts[0].id}`)).toMatchObject({ status: "pending" });
});
