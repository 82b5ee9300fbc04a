import { readdirSync } from "node:fs";
import { join } from "node:path";
import { axeFindings } from "./support/axe";
import { test as base, expect } from "./support/fixtures";
import { misfits } from "./support/misfits";
import { startFreshDemo } from "./support/server";
import { clientFor, Visitor } from "./support/visitor";
import { tours as accounts } from "./tours/accounts";
import { tours as attendance } from "./tours/attendance";
import { tours as discovery } from "./tours/discovery";
import { tours as earnings } from "./tours/earnings";
import { tours as organisations } from "./tours/organisations";
import { tours as payouts } from "./tours/payouts";
import { tours as rota } from "./tours/rota";
import { tours as teams } from "./tours/teams";

const tours = Object.entries({
  accounts,
  attendance,
  discovery,
  earnings,
  organisations,
  payouts,
  rota,
  teams,
}).flatMap(([subject, ofSubject]) => ofSubject.map((tour) => ({ ...tour, subject })));

// To look at the screens: SCREENSHOT_DIR saves each in both themes, and the other three choose how they are drawn.
const pictureFolder = process.env.SCREENSHOT_DIR;
const chosenWidth = process.env.SCREEN_WIDTH;
const textScale = Number(process.env.TEXT_SCALE ?? 1);
const language = process.env.SCREEN_LANGUAGE === "en" ? "en" : "pt-BR";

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

test("the tours reach every route", async () => {
  const routes = readdirSync(join(__dirname, "../../app"), { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx") && file !== "index.tsx")
    .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, ""));
  expect(new Set(tours.flatMap(({ stops }) => stops.map(({ route }) => route)))).toEqual(new Set(routes));
});

async function enlargeText(page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send("Page.setFontSizes", { fontSizes: { standard: 16 * textScale } });
}

async function savePicture(page, name) {
  const viewport = page.viewportSize();
  // Screens scroll inside the window, which a full-page picture knows nothing of.
  const below = await page.evaluate(() =>
    Math.max(...[...document.querySelectorAll("main div")].map((box) => box.scrollHeight - box.clientHeight), 0),
  );
  await page.setViewportSize({ ...viewport, height: viewport.height + Math.min(below, 4000) });
  await page.screenshot({ path: join(pictureFolder!, `${name.replace(/\W+/g, "-")}.png`) });
  await page.setViewportSize(viewport);
}

for (const tour of tours) {
  test(`${tour.subject}: every screen of ${tour.who} is worded, fits and passes axe in both themes`, async ({
    openAs,
    demoUrl,
  }) => {
    const client = await clientFor(demoUrl, tour);
    const viewport = { width: Number(chosenWidth ?? (tour.atDesk ? 1280 : 320)), height: 700 };
    const opening = { path: "/api/v1/health", locale: language, viewport, prepare: enlargeText };
    const page = await openAs(client.account, { ...opening, reducedMotion: "reduce" });
    const visitor = new Visitor(page, client, language);

    // Each view is met in the theme that the one before it left, which saves half of the changes.
    let scheme: "light" | "dark" = "light";
    async function look(view) {
      const words = await page.locator("body").innerText();
      expect.soft(words, view).not.toMatch(/\{\{|undefined|NaN/);
      expect.soft(words.includes(visitor.t("welcome.notFound.title")), view).toBe(view.startsWith("/+not-found"));
      expect.soft(words, view).not.toContain(visitor.t("ui.loadFailed"));
      expect.soft(await misfits(page), view).toEqual([]);
      expect.soft(await axeFindings(page), view).toEqual([]);
      if (pictureFolder) await savePicture(page, `${tour.who} ${view} ${scheme}`);

      scheme = scheme === "light" ? "dark" : "light";
      await page.emulateMedia({ colorScheme: scheme });
      await page.waitForFunction((wanted) => document.documentElement.style.colorScheme === wanted, scheme);
      expect.soft(await axeFindings(page, "color-contrast"), `${view} ${scheme}`).toEqual([]);
      if (pictureFolder) await savePicture(page, `${tour.who} ${view} ${scheme}`);
    }
    for (const stop of tour.stops) await test.step(stop.route, () => visitor.visit(stop, look));
  });
}
