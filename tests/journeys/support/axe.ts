import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";

const source = readFileSync(require.resolve("axe-core/axe.min.js"), "utf8");

/** What axe finds by all of its rules, its best practices too, or by the one that is named. */
export async function axeFindings(page: Page, onlyRule?: string) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(source);
  return page.evaluate(async (runOnly) => {
    const { violations } = await window["axe"].run({ runOnly, resultTypes: ["violations"], preload: false });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
  }, onlyRule);
}
