/** Chooses a point in a point picker by its town, in English. */
export async function pickTown(page, name) {
  await page.getByRole("button", { name: "Choose a town" }).click();
  await page.getByRole("textbox", { name: "Town" }).fill(name);
  await page
    .getByRole("button", { name: new RegExp(`^${name}, [A-Z]{2}$`) })
    .first()
    .click();
}

/** Gives a point picker pasted coordinates, in English. */
export async function pasteCoordinates(page, text) {
  await page.getByRole("button", { name: "Paste coordinates" }).click();
  await page.getByRole("textbox", { name: "Coordinates or map link" }).fill(text);
  await page.getByRole("button", { name: "Use this point" }).click();
}
