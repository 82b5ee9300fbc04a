import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import { demoPassword } from "@/shared/contracts/demo";
import english from "@/shared/locales/en";
import portuguese from "@/shared/locales/pt-BR";
import { createTranslator, type Language } from "@/shared/locales/translator";
import { Client } from "@/tests/support/client";
import type { Stop, Tour } from "./tour";

const catalogues = { en: { translation: english }, "pt-BR": { translation: portuguese } };

export const demoClient = (base: string, account: string) =>
  new Client(base, { email: `${account}@example.com`, password: demoPassword });

/** The client of the tour's person, who has just signed up if the tour is a newcomer's. */
export async function clientFor(demoUrl: string, { account, newcomer }: Tour) {
  if (!account && !newcomer) return new Client(`${demoUrl}/api/v1`);
  const client = demoClient(`${demoUrl}/api/v1`, account ?? randomUUID());
  const details = { role: newcomer, name: "Maria da Conceição Albuquerque", phone: "(11) 98765-4321" };
  if (newcomer) await client.post("/auth/sign-up", { ...client.account, ...details });
  return client;
}

/** Works the app by the keys of its texts, so that one tour serves both languages. */
export class Visitor {
  readonly t;
  private readonly unanswered = new Set();

  constructor(
    readonly page: Page,
    readonly client: Client,
    language: Language,
  ) {
    const translator = createTranslator(catalogues, language);
    this.t = (key) => translator.getResource(language, "translation", key);
    page.on("request", (request) => request.url().includes("/api/v1/") && this.unanswered.add(request));
    page.on("requestfinished", (request) => this.unanswered.delete(request));
    page.on("requestfailed", (request) => this.unanswered.delete(request));
  }

  /** Presses the first control whose name starts with the text's words, up to its first blank. */
  tap(key) {
    const words = this.t(key).split("{{")[0].trim();
    const name = new RegExp(`^${words.replace(/[()?.]/g, "\\$&")}(?![a-z])`);
    const [button, ...others] = (["button", "tab", "radio", "checkbox"] as const).map((role) =>
      this.page.getByRole(role, { name }),
    );
    return others
      .reduce((any, other) => any.or(other), button)
      .first()
      .click();
  }

  type(key, text) {
    return this.page.getByRole("textbox", { name: this.t(key), exact: true }).fill(text);
  }

  /** Opens the stop by its address, and then each of its views. `look` is called on each, once it has loaded. */
  async visit({ route, from, views = {} }: Stop, look: (view: string) => Promise<unknown>) {
    const { page } = this;
    const address = typeof from === "function" ? await from(this) : await this.addressIn(route, from);
    await this.open(address);
    await this.loaded();
    await look(route);
    for (const [name, open] of Object.entries(views)) {
      await open(this);
      await this.loaded();
      await look(`${route} ${name}`);
      if (await page.getByRole("dialog").isVisible()) await page.keyboard.press("Escape");
    }
  }

  /** Loading the app takes longer than all the checks of a screen, so after the first it moves as the history does. */
  private async open(address) {
    const [screen] = await this.page.getByRole("main").elementHandles();
    if (!screen) return this.page.goto(address);
    await this.page.evaluate((path) => {
      history.pushState(null, "", path);
      dispatchEvent(new PopStateEvent("popstate"));
    }, address);
    await screen.waitForElementState("hidden");
  }

  private async addressIn(route, list) {
    return list ? route.replace("[id]", (await this.client.get(list)).items[0].id) : route;
  }

  private async loaded() {
    const { page } = this;
    await page.locator("h1").filter({ visible: true }).first().waitFor();
    const spinning = page.locator(`[aria-busy=true], [aria-label="${this.t("ui.loading")}"]`).filter({ visible: true });
    await expect.poll(async () => (await spinning.count()) + this.unanswered.size, { intervals: [50] }).toBe(0);
  }
}
