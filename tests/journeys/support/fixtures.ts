import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from "@playwright/test";
import { refreshTransportHeader } from "@/shared/contracts/accounts";
import type { Point } from "@/shared/rules/vocabulary";
import { Cast, dayBefore } from "@/tests/support/cast";
import { axeFindings } from "./axe";
import { startServer } from "./server";

export { expect };

interface Person {
  email: string;
  password: string;
}

interface Opening extends BrowserContextOptions {
  path?: string;
  /** Grants location and puts the phone there. Without it, location is denied. */
  at?: Point;
  accuracyM?: number;
  /** Runs before the app loads, for `page.clock.install()` or `page.route()`. */
  prepare?: (page: Page) => Promise<unknown>;
}

interface Fixtures {
  /** The worker's stand-in, emptied for this test, with its clock held at `dayBefore`. */
  cast: Cast;
  /** Opens the app on a phone of that person's own, signed in. With nobody, it opens signed out. */
  openAs: (person: Person | undefined, opening?: Opening) => Promise<Page>;
  /** Makes the test fail on an uncaught error, or on a request to any host but ours. */
  watch: (context: BrowserContext) => Promise<void>;
}

export const test = base.extend<Fixtures, { standIn: Awaited<ReturnType<typeof startServer>> }>({
  standIn: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await startServer("stand-in");
      await provide(server);
      await server.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],

  cast: async ({ standIn }, provide, testInfo) => {
    const cast = new Cast(standIn.url);
    await cast.controls.delete("/data");
    await cast.setClock(dayBefore);
    await provide(cast);
    if (testInfo.status !== testInfo.expectedStatus) await testInfo.attach("server", { body: standIn.output() });
  },

  baseURL: ({ cast }, provide) => provide(cast.url),

  watch: async ({ baseURL }, provide) => {
    const faults: string[] = [];
    const ourHost = new URL(baseURL!).host;
    await provide(async (context) => {
      context.on("weberror", (error) => faults.push(`${error.error().stack}`));
      // React reports a failed render by a number, with what went wrong as its cause.
      await context.exposeFunction("reportCause", (cause) => faults.push(cause));
      await context.addInitScript(
        "addEventListener('error', ({ error }) => error?.cause && reportCause(error.cause.stack))",
      );
      await context.route(
        (url) => url.protocol.startsWith("http") && url.host !== ourHost,
        (route) => {
          faults.push(`A request to another host: ${route.request().url()}`);
          return route.abort();
        },
      );
    });
    expect(faults).toEqual([]);
  },

  context: async ({ context, watch }, provide) => {
    await watch(context);
    await provide(context);
  },

  openAs: async ({ browser, baseURL, watch }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (person, { path = "/", at, accuracyM, prepare, ...options } = {}) => {
      const context = await browser.newContext({ baseURL, ...options });
      contexts.push(context);
      await watch(context);
      const page = await context.newPage();
      if (person) await signInDirectly(page, person);
      if (at) await moveTo(page, at, accuracyM);
      await prepare?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Leaves the browser as the sign-in form would: the refresh cookie, and the note of who is signed in. */
async function signInDirectly(page: Page, { email, password }: Person) {
  const answer = await page.request.post("/api/v1/auth/sign-in", {
    data: { email, password },
    headers: { [refreshTransportHeader]: "cookie" },
  });
  await expect(answer).toBeOK();
  const { id, role } = (await answer.json()).user;
  await page.goto("/api/v1/health");
  await page.evaluate((account) => localStorage.setItem("session", JSON.stringify(account)), { id, role });
}

export async function signInByForm(page: Page, { email, password }: Person) {
  await page.getByLabel("E-mail", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

export async function moveTo(page: Page, { lat, lng }: Point, accuracyM = 10) {
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: accuracyM });
  await page.context().grantPermissions(["geolocation"]);
}

/** Waits until the app can be reloaded with no network. The page must be opened with `serviceWorkers: "allow"`. */
export async function keptForOffline(page: Page) {
  // Not `controller`: a page that was loading as the worker started has none, though its reload will.
  const workerState = () => page.evaluate(async () => (await navigator.serviceWorker.ready).active?.state);
  await expect.poll(workerState).toBe("activated");
}

export async function expectAccessible(page: Page) {
  expect(await axeFindings(page)).toEqual([]);
}
