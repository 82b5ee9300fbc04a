import { sampleRota } from "@/shared/rules/sample-rota";
import { formWith } from "../support/cast";
import { expect, expectAccessible, test } from "./support/fixtures";

const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });
const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const desk = { width: 1280, height: 800 };
const phone = { width: 390, height: 844 };
const april = async (manager) => (await manager.get("/rota?date=2027-04-01")).shifts;

async function teamOf(cast, manager, names) {
  const link = await manager.post("/team-link");
  const members = await Promise.all(names.map((name) => cast.professional({ name })));
  for (const member of members) await member.post(`/team-links/${link.id}/join`);
  return members;
}

/** Counts every press that reaches the page, so that a step cannot be left out of the count. */
async function openCounting(openAs, person, viewport) {
  const counted = { taps: 0 };
  const prepare = async (page) => {
    await page.exposeFunction("countTap", () => counted.taps++);
    await page.addInitScript("addEventListener('pointerdown', () => countTap(), true)");
  };
  return { page: await openAs(person, { viewport, prepare }), counted };
}

for (const viewport of [desk, phone]) {
  test(`at ${viewport.width} wide, a month of 90 shifts is published in 15 taps and staffed in 20 more`, async ({
    cast,
    openAs,
  }) => {
    const manager = await cast.manager();
    const team = await teamOf(cast, manager, ["Ana Souza", "João Conceição", "Carla Dias", "Davi Rocha", "Eva Melo"]);
    const file = sampleRota("2027-04", ["ANA SOUZA", "Joao Conceicao", "Carla Dias", "Davi"]);
    const { page, counted } = await openCounting(openAs, manager, viewport);
    const dialog = page.getByRole("dialog");

    await button(page, "Rota").click();
    await button(page, "Import").click();
    const chooser = page.waitForEvent("filechooser");
    await button(page, "Choose a file").click();
    await (await chooser).setFiles({ name: "abril.csv", mimeType: "text/csv", buffer: Buffer.from(file, "latin1") });
    await expect(button(page, "Make the drafts")).toBeDisabled();
    await button(page, /^Specialty/).click();
    await dialog.getByRole("radio").first().click();
    await field(page, "Pay for each professional").click();
    await page.keyboard.type("320");
    await button(page, /^Davi \(18 shifts\)/).click();
    await dialog.getByRole("radio", { name: /Davi Rocha/ }).click();
    await expect(button(page, "Make 90 drafts")).toBeEnabled();
    await expectAccessible(page);
    expect(await april(manager)).toEqual([]);
    await button(page, "Make 90 drafts").click();
    await button(page, "Publish 90 drafts").click();
    await expect(dialog).toContainText("The 4 people who are named get one notice each");
    await button(dialog, "Publish 90 shifts").click();
    await expect(dialog).toContainText(/90 shifts published.*72 invitations sent/);
    await button(dialog, "Got it").click();
    const toPublish = counted.taps;
    expect(toPublish).toBeGreaterThan(10);
    expect(toPublish).toBeLessThanOrEqual(15);

    const gaps = (await april(manager)).filter(({ people }) => people.length === 0);
    const outsiders = await Promise.all(["Fábio Luz", "Gina Paz"].map((name) => cast.professional({ name })));
    for (const outsider of outsiders)
      for (const { id } of gaps.slice(0, 3)) await outsider.post(`/shifts/${id}/applications`);
    await button(page, "Review 6 applicants").click();
    await button(page, "Tick the first for each slot").click();
    await expectAccessible(page);
    await button(page, "Confirm 3 applicants").click();
    await button(dialog, "Got it").click();
    await button(page, "Back").click();
    await button(page, "Offer 15 shifts with gaps").click();
    await dialog.getByRole("radio", { name: /Eva Melo/ }).click();
    await button(dialog, "Send offer").click();
    await expect(dialog).toContainText("15 shifts offered");
    await button(dialog, "Got it").click();
    await expect(page.getByText(/3 of 90 slots filled/)).toBeVisible();
    for (const member of team) {
      await member.post("/offers/take", { shifts: (await member.get("/offers?limit=100")).items });
    }
    await expect(page.getByText(/90 of 90 slots filled/)).toBeVisible();
    expect(counted.taps - toPublish).toBeLessThanOrEqual(20);

    const shown = page.getByTestId("rota-shift");
    await expect(shown.filter({ hasText: /07–13.*Ana S/ }).first()).toBeVisible();
    await expectAccessible(page);
    if (viewport === desk) {
      await expect(shown).toHaveCount(90);
      const lowest = await shown.evaluateAll((all) =>
        Math.max(...all.map((one) => one.getBoundingClientRect().bottom)),
      );
      expect(lowest).toBeLessThanOrEqual(desk.height);
    }
  });
}

test("pasted cells name their bad line, and ask for their codes only once", async ({ cast, openAs }) => {
  const manager = await cast.manager();
  const page = await openAs(manager, { path: "/org/rota-import" });
  async function paste(days) {
    await page.getByRole("textbox").fill(`Abril de 2027\nNome\tFunção\tValor\t${days}\nVago\tTécnica\t240\tSN\tX`);
    await button(page, "Read the pasted cells").click();
  }

  await paste("31\t1");
  await field(page, "Hours of “SN”").fill("19h às 7h");
  await page.getByRole("group", { name: "X" }).getByRole("checkbox").click();
  await button(page, /^Month/).click();
  await page.getByRole("radio", { name: "April 2027" }).click();
  await expect(page.getByRole("alert")).toContainText("Line 3, cell D3, “31”: This date does not exist.");
  await expect(button(page, "Make the drafts")).toBeDisabled();
  await button(page, /^Month/).click();
  await page.getByRole("radio", { name: "March 2027" }).click();
  await page.reload();
  await button(page, "Make 1 draft").click();

  await button(page, "Import").click();
  await paste("2\t3");
  await expect(field(page, "Hours of “SN”")).toHaveValue("19:00-07:00");
  await button(page, "Make 1 draft").click();
  await expect(page.getByTestId("rota-shift").filter({ hasText: "Draft" })).toContainText(/19–07 Tech.*1 free/);
  await expect.poll(() => april(manager)).toMatchObject([{ siteDate: "2027-04-02", payCents: 24_000 }]);
});

test("at a desk, a week is copied, exported and partly cancelled, and the Dashboard works by keyboard", async ({
  cast,
  openAs,
}) => {
  const manager = await cast.manager();
  const file = "Data;Horário;Função;Valor\n05/04/2027;7-19;Enfermeira;400\n06/04/2027;7-19;Médico;1200";
  await manager.post("/rota-imports", formWith({}, "file", file));
  const page = await openAs(manager, { path: "/org/rota?span=week&date=2027-04-05", viewport: desk });
  const dialog = page.getByRole("dialog");

  await button(page, "Copy forward").click();
  await button(dialog, "Copy").click();
  await expect(button(page, /^Mon 12 Apr, 07–19 Nurse, 1 free, Draft/)).toBeVisible();
  await button(page, "Export").click();
  const download = page.waitForEvent("download");
  await button(dialog, /^PDF for the wall/).click();
  expect((await download).suggestedFilename()).toBe("rota-2027-04-11.pdf");

  await button(page, "Filter").click();
  await dialog.getByRole("radio", { name: "Doctor" }).click();
  await button(dialog, "Show 1 shift").click();
  await page.getByRole("checkbox", { name: "Select" }).click();
  await button(page, "All").click();
  await button(page, "Cancel shifts").click();
  await button(dialog, "Cancel 1 shift").click();
  await button(dialog, "Got it").click();
  expect((await april(manager)).map(({ siteDate }) => siteDate.slice(8))).toEqual(["05", "06", "12"]);

  await page.goto("/org/dashboard?show=draft");
  const detail = page.getByRole("complementary");
  await expect(detail).toContainText("Hours to approve");
  await expect(page.getByTestId("own-shift")).toHaveCount(3);
  await page.keyboard.press("ArrowDown");
  await expect(detail).toContainText("Mon 5 Apr");
  await page.keyboard.press("ArrowDown");
  await expect(detail).toContainText("Tue 6 Apr");
  await page.keyboard.press("ArrowRight");
  await page.keyboard.press("Tab");
  await expect(button(detail, "Edit")).toBeFocused();
  await page.keyboard.press("ArrowLeft");
  await expect(button(page, /^Tue 6 Apr/)).toBeFocused();
});
