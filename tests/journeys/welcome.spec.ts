import { password } from "@/tests/support/cast";
import { expect, expectAccessible, signInByForm, test } from "./support/fixtures";

test("a newcomer picks a role, signs up and is led to that onboarding", async ({ page }) => {
  await page.goto("/");
  await expect(page).toHaveURL("/sign-in");
  await page.getByLabel("E-mail").fill(" Marcos@Example.com ");
  await expectAccessible(page);
  await page.getByRole("tab", { name: "I am new here" }).click();
  await page.getByRole("radio", { name: /Organisation/ }).click();
  await page.getByLabel("Full name").fill("Marcos Lima");
  await page.getByLabel("Password").fill("short");
  await page.getByRole("button", { name: "Create organisation account" }).click();
  await expect(page.getByLabel("Phone")).toHaveAccessibleDescription("Fill this in.");
  await expect(page.getByLabel("Password")).toHaveAccessibleDescription("Use at least 8 characters.");
  await expectAccessible(page);

  await page.getByLabel("Phone").fill("(11) 3456-7890");
  await page.getByLabel("Password").fill(password);
  await page.getByRole("button", { name: "Create organisation account" }).click();
  await expect(page).toHaveURL("/onboarding/organisation");
});

test("the server's refusal stands beside its field, and nothing typed is lost", async ({ page, cast }) => {
  const taken = await cast.newcomer("professional");
  const account = { email: taken.email, password, role: "professional", name: "Bia Reis", phone: "11987654321" };
  const { fields } = await cast.nobody.refusal("post", "/auth/sign-up", account);
  await page.goto("/sign-in");
  await page.getByRole("tab", { name: "I am new here" }).click();
  await page.getByLabel("Full name").fill(account.name);
  await page.getByLabel("Phone").fill(account.phone);
  await page.getByLabel("E-mail").fill(account.email);
  await page.getByLabel("Password").fill(password);

  await cast.controls.post("/faults", { path: "/auth/sign-up", status: 403, times: 1 });
  await page.getByRole("button", { name: "Create professional account" }).click();
  await expect(page.getByText("Your account cannot do this.")).toBeVisible();

  await page.getByRole("button", { name: "Create professional account" }).click();
  await expect(page.getByLabel("E-mail")).toHaveAccessibleDescription(fields.email);
  await expect(page.getByText("Your account cannot do this.")).toBeHidden();
  await expect(page.getByLabel("Full name")).toHaveValue(account.name);
  await expect(page.getByLabel("Password")).toHaveValue(password);
});

test("the language follows the device, can be switched, and is remembered", async ({ openAs }) => {
  const page = await openAs(undefined, { locale: "pt-BR" });
  await expect(page.getByRole("button", { name: "Entrar", exact: true })).toBeVisible();
  await page.getByRole("button", { name: "English" }).click();
  await expect(page.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();
  await page.reload();
  await expect(page.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "en");
});

test("signing in leaves no token where a script can read it", async ({ page, cast }) => {
  const ana = await cast.newcomer("professional");
  await page.goto("/sign-in");
  const answered = page.waitForResponse("**/auth/sign-in");
  await signInByForm(page, ana);
  const { accessToken, refreshToken } = await (await answered).json();
  await expect(page).toHaveURL("/onboarding/professional");

  expect(refreshToken).toBeUndefined();
  expect(await page.context().cookies()).toMatchObject([{ httpOnly: true, sameSite: "Strict" }]);
  expect(await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).not.toContain(accessToken);
});

test("a link opened while signed out is returned to after sign-in, by a role that it is for", async ({
  cast,
  openAs,
}) => {
  const manager = await cast.manager();
  const path = `/org/sites/${manager.site.id}`;
  const desk = await openAs(undefined, { path });
  await signInByForm(desk, manager);
  await expect(desk).toHaveURL(path);

  const phone = await openAs(undefined, { path });
  await signInByForm(phone, await cast.newcomer("professional"));
  await expect(phone).toHaveURL("/onboarding/professional");
});

test("an unknown address offers the way back", async ({ page }) => {
  await page.goto("/no/such/page");
  await page.getByRole("button", { name: "Back to the start" }).click();
  await expect(page).toHaveURL("/sign-in");
});
