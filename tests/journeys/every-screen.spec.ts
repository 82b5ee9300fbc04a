import { readdirSync } from "node:fs";
import { join } from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { demoPassword } from "@/shared/contracts/demo";
import { Client } from "@/tests/support/client";
import { test as base, expect, expectAccessible } from "./support/fixtures";
import { startFreshDemo } from "./support/server";

// One demo serves every role, since seeding it is the slow part.
const test = base.extend<object, { demoUrl: string }>({
  demoUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const demo = await startFreshDemo();
      await provide(demo.url);
      await demo.stop();
    },
    { scope: "worker", timeout: 240_000 },
  ],
  baseURL: ({ demoUrl }, provide) => provide(demoUrl),
});
test.describe.configure({ mode: "default", timeout: 400_000 });

/** The addresses of a route group's screens, read from the files so that a new screen cannot be missed. */
function screensOf(group) {
  return readdirSync(join(__dirname, "../../app", `(${group})`), { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => `/${file}`.replace(/\/\(tabs\)|(\/index)?\.tsx$/g, ""));
}

/** For a screen with an `[id]`, the list whose first record it is opened on. */
const recordLists = {
  "/allocations": "/allocations?status=disputed",
  "/check-in": "/allocations?phase=current",
  "/org/pay": "/payouts",
  "/org/shifts": "/organisation/shifts",
  "/org/sites": "/sites",
  "/rate": "/allocations?status=checked_out",
  "/review/case": "/review/cases",
  "/review/credentials": "/review/credentials",
  "/review/professionals": "/review/professionals",
  "/shifts": "/shifts",
};

async function addressOf(screen, client) {
  if (screen.startsWith("/ratings")) return `/ratings/organisation/${(await client.get("/me")).organisation.id}`;
  if (!screen.includes("[id]")) return screen;
  if (screen.startsWith("/org/bank-files")) {
    const [owed] = (await client.get("/payouts?status=pending")).items;
    return screen.replace("[id]", (await client.post("/bank-files", { payoutIds: [owed.id] })).id);
  }
  return screen.replace("[id]", (await client.get(recordLists[screen.split("/[id]")[0]])).items[0].id);
}

const isBankScreen = (screen) => screen.startsWith("/org/bank");
const walks = [
  { who: "a visitor", width: 320, screens: screensOf("welcome") },
  { who: "a professional", account: "ana.souza", width: 320, screens: screensOf("professional") },
  {
    who: "a manager",
    account: "marcos.lima",
    width: 320,
    screens: [...screensOf("organisation").filter((screen) => !isBankScreen(screen)), ...screensOf("account")],
  },
  {
    who: "a manager who pays by file",
    account: "renato.queiroz",
    width: 320,
    screens: screensOf("organisation").filter(isBankScreen),
  },
  { who: "a reviewer", account: "rita.campos", width: 1280, screens: screensOf("reviewer") },
];

for (const { who, account, width, screens } of walks) {
  test(`every screen of ${who} loads, is worded, fits and passes axe in both themes`, async ({ openAs, demoUrl }) => {
    const person = account && { email: `${account}@example.com`, password: demoPassword };
    const client = new Client(`${demoUrl}/api/v1`, person);
    const page = await openAs(person, { locale: "pt-BR", viewport: { width, height: 700 }, reducedMotion: "reduce" });
    for (const screen of screens) {
      await test.step(screen, async () => {
        await page.emulateMedia({ colorScheme: "light" });
        await page.goto(await addressOf(screen, client));
        await expect(page.getByRole("heading").first()).toBeVisible();
        await expect(page.getByRole("progressbar", { name: "Carregando" })).toHaveCount(0);
        if (process.env.SCREENSHOT_DIR) {
          await page.screenshot({
            path: join(process.env.SCREENSHOT_DIR, `${screen.replace(/\W+/g, "-").slice(1)}.png`),
          });
        }
        await expect.soft(page.locator("body")).not.toContainText(/Página não encontrada|\{\{|undefined|NaN/);
        expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), screen).toBe(width);
        await expectAccessible(page);
        await page.emulateMedia({ colorScheme: "dark" });
        const inTheDark = async () => (await new AxeBuilder({ page }).withRules("color-contrast").analyze()).violations;
        await expect.poll(inTheDark).toEqual([]);
      });
    }
  });
}
