// Writes the README's and the guide's pictures to docs/images/, from a fresh demo of its own.
import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { chromium } from "@playwright/test";
import sharp from "sharp";
import { launchOptions } from "../playwright.config.ts";
import { professionals } from "../server/demo/script/people.ts";
import { demoPassword } from "../shared/contracts/demo.ts";

// The journeys' code is CommonJS, and an import would leave it without its `__dirname`.
const { startServer } = createRequire(import.meta.url)("../tests/journeys/support/server.ts");

const folder = "docs/images";
const viewport = { width: 390, height: 844 };
const gap = 24;
const small = { palette: true, effort: 10 };

const press = (page, name) => page.getByRole("button", { name }).first().click();
const openTab = (page, name) => page.getByRole("tab", { name }).click();
const see = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();

async function open(browser, url, options = {}) {
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    locale: "pt-BR",
    timezoneId: "America/Sao_Paulo",
    serviceWorkers: "block",
    permissions: ["notifications"],
    ...options,
  });
  await page.goto(url);
  return page;
}

async function capture(page, name) {
  await page.mouse.move(0, 0);
  // Toasts and transitions have to pass.
  await page.waitForTimeout(5000);
  const picture = await page.screenshot();
  await sharp(picture)
    .png(small)
    .toFile(join(folder, `${name}.png`));
  console.log(`${folder}/${name}.png`);
  return picture;
}

async function captureScreens(browser, url) {
  const manager = await open(browser, url);
  await press(manager, "Testar como instituição");
  await see(manager, "Tirar da escala e oferecer à equipe");
  await capture(manager, "sick-call");
  await openTab(manager, /^Aprovar/);
  await see(manager, "Aguardando aprovação");
  const approve = await capture(manager, "approve");

  const nurse = await open(browser, url);
  await press(nurse, "Testar como profissional");
  await see(nurse, "Hospital Aurora");
  const feed = await capture(nurse, "feed");
  await openTab(nurse, "Ganhos");
  await see(nurse, "A receber");
  const earnings = await capture(nurse, "earnings");

  // He is always some hours into a shift.
  const onShift = await open(browser, url);
  await onShift.getByLabel("E-mail", { exact: true }).fill(professionals.igor.email);
  await onShift.getByLabel("Senha", { exact: true }).fill(demoPassword);
  await press(onShift, /^Entrar$/);
  await press(onShift, "Ir para o check-out");
  await onShift.getByRole("timer").waitFor();
  return [feed, await capture(onShift, "check-in"), approve, earnings];
}

async function captureDesk(browser, url) {
  const manager = await open(browser, url, { viewport: { width: 1280, height: 900 }, deviceScaleFactor: 1 });
  await press(manager, "Testar como instituição");
  await openTab(manager, /^Escala/);
  await openTab(manager, /^Mês/);
  await press(manager, "Próximo mês");
  await capture(manager, "rota");
  await manager.goto(`${url}/org/closing?month=${new Date().toISOString().slice(0, 7)}`);
  await see(manager, "Fechar o mês");
  await capture(manager, "closing");
}

async function joinInStrip(pictures) {
  const [width, height] = [viewport.width * 2, viewport.height * 2];
  const canvas = { width: pictures.length * (width + gap) + gap, height: height + 2 * gap };
  const strip = await sharp({ create: { ...canvas, channels: 3, background: "gainsboro" } })
    .composite(pictures.map((input, index) => ({ input, left: gap + index * (width + gap), top: gap })))
    .png()
    .toBuffer();
  await sharp(strip).resize(1800).png(small).toFile(join(folder, "screens.png"));
  console.log(`${folder}/screens.png`);
}

await mkdir(folder, { recursive: true });
const browser = await chromium.launch(launchOptions);
const dataDir = await mkdtemp(join(tmpdir(), "plantonista-screenshots-"));
const server = await startServer("demo", { DATA_DIR: dataDir });
try {
  await joinInStrip(await captureScreens(browser, server.url));
  await captureDesk(browser, server.url);
} finally {
  await Promise.all([browser.close(), server.stop()]);
  await rm(dataDir, { recursive: true });
}
