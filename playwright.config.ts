import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { defineConfig } from "@playwright/test";

// The headless shell draws no browser window around each page, which saves much of a journey's time.
const installedChromium = ["chromium-headless-shell", "chromium", "chromium-browser"]
  .flatMap((name) => (process.env.PATH ?? "").split(delimiter).map((folder) => join(folder, name)))
  .find((path) => existsSync(path));

// With neither, Playwright uses the browser from `npx playwright install chromium`.
export const launchOptions = { executablePath: process.env.CHROMIUM_PATH || installedChromium };

export default defineConfig({
  testDir: "tests/journeys",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 240_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: "en",
    timezoneId: "America/Sao_Paulo",
    // It would download every route in every journey. Those that reload offline allow it.
    serviceWorkers: "block",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
