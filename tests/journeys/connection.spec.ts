import { expect, keptForOffline, signInByForm, test } from "./support/fixtures";

const slowBanner = "This is taking longer than usual.";

test("a slow read shows a spinner, then the retry banner after 15 s", async ({ cast, openAs }) => {
  const ana = await cast.newcomer("professional");
  await cast.controls.post("/faults", { path: "/me", delayMs: 200_000 });
  let asked;
  const page = await openAs(ana, {
    prepare: (opening) => {
      asked = opening.waitForRequest("**/api/v1/me");
      return opening.clock.install();
    },
  });
  await asked;
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await expect(page.getByText(slowBanner)).toBeHidden();
  await page.clock.fastForward(15_000);
  await expect(page.getByText(slowBanner)).toBeVisible();

  await cast.controls.delete("/faults");
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page).toHaveURL("/onboarding/professional");
  await expect(page.getByText(slowBanner)).toBeHidden();
});

test("a 401 causes one refresh, then a return to sign-in", async ({ cast, page }) => {
  const ana = await cast.newcomer("professional");
  const refreshes: string[] = [];
  page.on("request", (request) => request.url().endsWith("/auth/refresh") && refreshes.push(request.url()));
  await page.goto("/sign-in");
  await cast.controls.post("/faults", { path: "/me", status: 401 });
  await signInByForm(page, ana);
  await expect(page.getByText("Your session has ended.")).toBeVisible();
  expect(refreshes).toHaveLength(1);

  await cast.controls.delete("/faults");
  await signInByForm(page, ana);
  await expect(page).toHaveURL("/onboarding/professional");
});

test("a Wi-Fi login page counts as offline, and signs nobody out", async ({ cast, openAs }) => {
  const page = await openAs(await cast.newcomer("professional"), {
    prepare: () => cast.controls.post("/faults", { path: "/", status: 200 }),
  });
  await expect(page.getByText("You are offline.")).toBeVisible();
  await expect(page.getByText("We could not load your account")).toBeVisible();

  await cast.controls.delete("/faults");
  await expect(page).toHaveURL("/onboarding/professional");
  await expect(page.getByText("You are offline.")).toBeHidden();
});

test("with no network the app reopens signed in, even on a route never visited", async ({ cast, openAs }) => {
  const page = await openAs(await cast.newcomer("professional"), { serviceWorkers: "allow" });
  await expect(page).toHaveURL("/onboarding/professional");
  await keptForOffline(page);

  await page.context().setOffline(true);
  await page.goto("/no/such/page");
  await expect(page.getByText("You are offline.")).toBeVisible();
  await page.getByRole("button", { name: "Back to the start" }).click();
  await expect(page).toHaveURL("/onboarding/professional");

  await page.context().setOffline(false);
  await expect(page.getByText("You are offline.")).toBeHidden();
});

test("a form survives a restart, and acts once when it is sent again after a lost reply and a restart", async ({
  cast,
  openAs,
}) => {
  const page = await openAs(await cast.newcomer("org_manager"));
  await page.getByLabel("Legal name").fill("Hospital Aurora Ltda");
  await page.getByLabel("CNPJ").fill("11.222.333/0001-81");
  await page.reload();
  await expect(page.getByLabel("Legal name")).toHaveValue("Hospital Aurora Ltda");

  // Chromium itself resends on a closed connection, so the fault holds until it is cleared.
  await cast.controls.post("/faults", { path: "/organisations", drop: true });
  // The app must not learn of the first write by reading it back.
  await cast.controls.post("/faults", { path: "/me", drop: true });
  await page.getByRole("button", { name: "Continue" }).click();
  await expect(page.getByText("We could not reach the server.")).toBeVisible();
  await page.reload();

  await page.route("**/api/v1/organisations", async (route) => {
    await cast.controls.delete("/faults");
    await route.continue();
  });
  // Acting twice would be refused, as the CNPJ is now taken.
  await page.getByRole("button", { name: "Continue" }).click();
  await expect(page.getByRole("heading", { name: "Your first site" })).toBeVisible();
});
