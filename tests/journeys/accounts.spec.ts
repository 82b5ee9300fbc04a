import { readFile } from "node:fs/promises";
import { hospitalPoint, password } from "@/tests/support/cast";
import { expect, expectAccessible, signInByForm, test } from "./support/fixtures";

const button = (page, name) => page.getByRole("button", { name });

test("12. a deleted account cannot sign in, and its name no longer appears to others", async ({ cast, openAs }) => {
  const { professional, manager, shift } = await cast.confirmed();
  const desk = await openAs(manager, { path: `/org/shifts/${shift.id}` });
  await expect(desk.getByText("Ana Souza").first()).toBeVisible();

  const page = await openAs(professional, { path: "/profile" });
  await button(page, "Delete account").click();
  await expect(page.getByText("Your confirmed shift is cancelled, and the organisation is told.")).toBeVisible();
  await page.getByLabel("Your password").fill("not my password");
  await button(page, "Delete my account").click();
  await expect(page.getByLabel("Your password")).toHaveAccessibleDescription("This is not your password.");
  await expectAccessible(page);
  await page.getByLabel("Your password").fill(password);
  await button(page, "Delete my account").click();

  await expect(page).toHaveURL("/sign-in");
  await expect(page.getByText("Your account was deleted")).toBeVisible();
  await signInByForm(page, professional);
  await expect(page.getByText("The e-mail or password is wrong.")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Ana Souza");
  await expect(desk.getByText("Ana Souza")).toHaveCount(0);
});

test("a deletion whose reply is lost is confirmed, and the next user starts at their own home", async ({
  cast,
  openAs,
}) => {
  const page = await openAs(await cast.professional(), { path: "/settings/delete" });
  await page.route("**/api/v1/me", async (route) => {
    if (route.request().method() !== "DELETE") return route.continue();
    await route.fetch();
    await route.abort();
  });
  await page.getByLabel("Your password").fill(password);
  await button(page, "Delete my account").click();
  await expect(page.getByText("Your account was deleted")).toBeVisible();
  await signInByForm(page, await cast.professional());
  await expect(page).toHaveURL("/feed");
});

test("when a sign-in ends with a check-in unsent, the sign-in screen says so, and it is sent afterwards", async ({
  cast,
  openAs,
}) => {
  const { professional, allocation, shift } = await cast.confirmed();
  await cast.setClock(shift.startsAt);
  await cast.controls.post("/faults", { path: `/allocations/${allocation.id}/check-in`, status: 503 });
  const page = await openAs(professional, { path: `/check-in/${allocation.id}`, at: hospitalPoint });
  await page.getByRole("button", { name: "Check in", exact: true }).click();
  await expect(button(page, "Check out")).toBeVisible();

  await professional.put("/me/password", { password, newPassword: password });
  await expect(page.getByText("1 time recorded on this phone has not been sent")).toBeVisible();
  await expectAccessible(page);
  await cast.controls.delete("/faults");
  await signInByForm(page, professional);
  await expect.poll(async () => (await professional.get(`/allocations/${allocation.id}`)).status).toBe("checked_in");
});

test("the last manager is told what the organisation owes, and cannot delete yet", async ({ cast, openAs }) => {
  const { manager } = await cast.worked();
  const page = await openAs(manager, { path: "/org/profile" });
  await button(page, "Organisation name").click();
  await page.getByRole("textbox").first().fill("Hospital Boreal Ltda");
  await button(page, "Save").click();
  await expect(page.getByText("Hospital Boreal Ltda")).toBeVisible();
  await button(page, "Delete account").click();
  await expect(page.getByText(/still owes R\$\s240,00/)).toBeVisible();
  await expect(button(page, "Delete my account")).toHaveCount(0);
});

test("the last manager waits out a no-show, and is shown until when", async ({ cast, openAs }) => {
  const { manager, shift } = await cast.confirmed();
  await cast.setClock(shift.endsAt);
  const page = await openAs(manager, { path: "/settings/delete" });
  await expect(page.getByText(/You can delete it after.*18/)).toBeVisible();
  await button(page, "Invite another manager").click();
  await expect(page).toHaveURL("/org/managers");
});

test("a professional edits their settings, takes their data and signs out", async ({ cast, openAs }) => {
  const professional = await cast.professional();
  const page = await openAs(professional, { path: "/profile" });
  await expect(page.getByText("Verified", { exact: true })).toBeVisible();
  await expectAccessible(page);

  await button(page, "Work preferences").click();
  await page.getByRole("switch", { name: "Let organisations find me" }).click();
  await page.getByRole("checkbox", { name: /Elderly caregiver/ }).click();
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await button(page, "Save").click();
  await expect(button(page, "Work preferences")).toContainText("Elderly caregiver");
  expect((await professional.get("/me")).professional.findable).toBe(false);

  await button(page, "Personal details").click();
  await page.getByLabel("Full name").fill("Ana Souza Reis");
  await expect(page.getByText("A new name or CPF needs a new review")).toBeVisible();
  await button(page, "Save and send for review").click();
  await expect(page.getByText("Under review", { exact: true })).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Download my data").click()]);
  expect(JSON.parse(await readFile(await download.path(), "utf8")).user.name).toBe("Ana Souza Reis");

  await button(page, "Change password").click();
  await page.getByLabel("Current password").fill(password);
  await page.getByLabel("New password").fill("outra-senha-boa-2");
  await button(page, "Save").click();
  await button(page, "Sign out").click();
  await signInByForm(page, { ...professional, password: "outra-senha-boa-2" });
  await expect(page).toHaveURL("/feed");
});

test("help and privacy open in the chosen language", async ({ cast, openAs }) => {
  const page = await openAs(await cast.reviewer(), { path: "/review/profile" });
  const opened = async (name) =>
    (await Promise.all([page.context().waitForEvent("page"), button(page, name).click()]))[0];
  const help = await opened("Help");
  await expect(help.getByRole("heading", { level: 1 })).toHaveText("Help");
  await expectAccessible(help);
  await button(page, "Language and theme").click();
  await page.getByRole("radio", { name: "Português (Brasil)" }).click();
  await button(page, "Voltar").click();
  await expect((await opened("Privacidade")).getByRole("heading", { level: 1 })).toHaveText("Privacidade");
});

test("signing out with a check-in still unsent asks first", async ({ cast, openAs }) => {
  const { professional, allocation, shift } = await cast.confirmed();
  await cast.setClock(shift.startsAt);
  await cast.controls.post("/faults", { path: `/allocations/${allocation.id}/check-in`, status: 503 });
  const page = await openAs(professional, { path: `/check-in/${allocation.id}`, at: hospitalPoint });
  await page.getByRole("button", { name: "Check in", exact: true }).click();
  await expect(button(page, "Check out")).toBeVisible();
  await page.goto("/profile");
  await button(page, "Sign out").click();
  await button(page, "Sign out anyway").click();
  await expect(page).toHaveURL("/sign-in");
});

test("with no mail server, a forgotten password points to the operator", async ({ page }) => {
  await page.goto("/sign-in");
  await button(page, /Forgot/i).click();
  await page.getByRole("textbox", { name: "E-mail" }).fill("ana@example.com");
  await button(page, "Get a code").click();
  await expect(page.getByText("This server sends no e-mail.")).toBeVisible();
  await page.getByLabel("Code").fill("AAAAA-AAAAA");
  await page.getByLabel("New password").fill("outra-senha-boa-2");
  await button(page, "Save and sign in").click();
  await expect(page.getByLabel("Code")).toHaveAccessibleDescription(/wrong, used or expired/);
  await expectAccessible(page);
});
