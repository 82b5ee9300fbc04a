import type { Page } from "@playwright/test";

export const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });

/** Answers the browser's file chooser, which the named button opens. */
export async function chooseFile(
  page: Page,
  buffer: Buffer,
  { name = "carteira.jpg", mimeType = "image/jpeg", through = "Choose a file" } = {},
) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, through).click();
  await (await chooser).setFiles({ name, mimeType, buffer });
}

/** Records both checks on the open case, and approves it. */
export async function approveOpenCase(page: Page) {
  await page.getByRole("checkbox", { name: "Name matches" }).click();
  await page.getByRole("checkbox", { name: /Standing is regular/ }).click();
  await button(page, "Approve").click();
}
