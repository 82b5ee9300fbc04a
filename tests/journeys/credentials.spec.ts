import { documentPhoto } from "@/tests/support/cast";
import { certificatePdf } from "@/tests/support/documents";
import { approveOpenCase, button, chooseFile } from "./support/credentials";
import { expect, expectAccessible, test } from "./support/fixtures";

const desk = { viewport: { width: 1280, height: 800 } };
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

test("a credential is rejected, sent again and approved", async ({ cast, openAs }) => {
  const person = await cast.professional({ verified: false, credential: { councilNumber: "COREN-SP 123.456-ENF" } });
  const phone = await openAs(person, { path: "/credentials" });
  await expect(shown(phone, "Verification pending")).toBeVisible();

  const queue = await openAs(await cast.reviewer(), desk);
  await button(queue, /^Ana Souza.* COREN-SP 123456-ENF/).click();
  await button(queue, "Reject").click();
  await button(queue, "Reject credential").click();
  await expect(shown(queue, "Fill this in.")).toBeVisible();
  await queue.getByRole("dialog").getByText("Unreadable").click();
  await expectAccessible(queue);
  await button(queue, "Reject credential").click();
  await expect(shown(queue, "Nothing to review")).toBeVisible();

  await expect(shown(phone, "The document cannot be read")).toBeVisible();
  await expectAccessible(phone);
  await button(phone, "Send again").click();
  await expect(phone.getByRole("textbox", { name: "Council number" })).toHaveValue("COREN-SP 123.456-ENF");
  await chooseFile(phone, await certificatePdf({ pages: 2 }), { name: "certidão.pdf", mimeType: "application/pdf" });
  await expect(shown(phone, "certidão.pdf")).toBeVisible();
  await expectAccessible(phone);
  await button(phone, "Send for review").click();
  await expect(shown(phone, "Verification pending")).toBeVisible();

  await button(queue, "Open the oldest").click();
  await expect(shown(queue, "Rejected before")).toBeVisible();
  await button(queue, "Next page").click();
  await expect(queue.getByRole("img", { name: "Document, page 2 of 2" })).toBeAttached();
  await expectAccessible(queue);
  await button(queue, "Full screen").click();
  await button(queue, "Zoom in").click();
  await expectAccessible(queue);
  await button(queue, "Close").click();
  await button(queue, "Approve").click();
  await expect(shown(queue, "Record both checks")).toBeVisible();
  await expectAccessible(queue);
  await approveOpenCase(queue);

  await expect(shown(phone, "Covers: Nursing, Nursing technician")).toBeVisible();
  await button(phone, "History").click();
  await expect(phone.getByRole("listitem")).toContainText([
    "Approved",
    "viewed",
    "Sent again",
    "Rejected",
    "Sent for review",
  ]);
  await expectAccessible(phone);
});

test("a second registration is added and approved, on a reviewer's phone, while the first stays in force", async ({
  cast,
  openAs,
}) => {
  const person = await cast.professional();
  const phone = await openAs(person, { path: "/credentials" });
  await button(phone, "Add a credential").click();
  await phone.getByRole("textbox", { name: "Council number" }).fill("COREN-RJ 654321-ENF-IS");
  await chooseFile(phone, await documentPhoto());
  await expect(shown(phone, "carteira.jpg")).toBeVisible();
  await button(phone, "Send for review").click();
  await expect(shown(phone, "Verification pending")).toBeVisible();
  await expect(phone.getByText("Verified", { exact: true })).toHaveCount(1);
  await expectAccessible(phone);

  const queue = await openAs(await cast.reviewer());
  await button(queue, /COREN-RJ 654321-ENF/).click();
  await expect(shown(queue, "Secondary, for another state")).toBeVisible();
  await expectAccessible(queue);
  await approveOpenCase(queue);
  await expect(shown(queue, "Nothing to review")).toBeVisible();
  await expect(phone.getByText("Verified", { exact: true })).toHaveCount(2);
});

test("a credential expires under a future allocation, and the organisation is told", async ({ cast, openAs }) => {
  const credential = { councilNumber: "123456-ENF" };
  const professional = await cast.professional({ credential });
  const { manager } = await cast.confirmed({
    professional,
    startsAt: "2027-03-10T07:00:00-03:00",
    endsAt: "2027-03-10T19:00:00-03:00",
  });
  // The renewal's card turns out to end before the shift.
  await cast.submitCredential(professional, credential);
  const queue = await openAs(await cast.reviewer(), desk);
  await button(queue, "Open the oldest").click();
  await button(queue, "Change").click();
  await queue.getByRole("textbox", { name: "Valid until" }).fill("01/03/2027");
  await button(queue, "Done").click();
  await approveOpenCase(queue);
  await expect(shown(queue, "Nothing to review")).toBeVisible();
  const inbox = await openAs(manager, { path: "/inbox" });
  await expect(shown(inbox, "Ana Souza has no valid credential")).toBeVisible();
  await inbox.close();

  await cast.setClock("2027-02-23T09:00:00-03:00");
  const phone = await openAs(professional, { path: "/credentials" });
  await expect(shown(phone, "It expires in 6 days")).toBeVisible();

  await cast.setClock("2027-03-02T09:00:00-03:00");
  await phone.reload();
  await expect(shown(phone, "Renew it to apply for shifts again")).toBeVisible();
});

test("a reviewer clears cases by keyboard, and starts over on one that changed", async ({ cast, openAs }) => {
  await cast.professional({ verified: false, name: "Ana Souza", credential: { councilNumber: "123456-ENF" } });
  const second = await cast.professional({
    verified: false,
    name: "Bruno Dias",
    credential: { councilType: "CRM", councilNumber: "7788" },
  });
  const page = await openAs(await cast.reviewer(), {
    ...desk,
    permissions: ["clipboard-read", "clipboard-write"],
    // The council's site is never opened from a test.
    prepare: (opened) =>
      opened.addInitScript(() => (window.open = (url) => ((document.body.dataset.opened = `${url}`), null))),
  });
  await expect(page.getByRole("radio", { name: "All · 2" })).toBeVisible();
  await expect(button(page, "Open the oldest")).toBeVisible();
  await page.keyboard.press("j");
  await expect(button(page, "Look up at COREN")).toBeVisible();
  await button(page, /^Ana Souza.* COREN/).focus();
  await page.keyboard.press("ArrowDown");
  await expect(page.getByRole("heading", { name: "Bruno Dias" })).toBeVisible();
  await page.keyboard.press("ArrowUp");
  await expect(button(page, "Look up at COREN")).toBeVisible();
  await page.keyboard.press("l");
  await expect(page.locator("body")).toHaveAttribute("data-opened", /cofen\.gov\.br/);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("123456");
  for (const key of "nsa") await page.keyboard.press(key, { delay: 50 });

  await expect(page.getByRole("heading", { name: "Bruno Dias" })).toBeVisible();
  await page.keyboard.press("n");
  await expect(page.getByRole("checkbox", { name: "Name matches" })).toBeChecked();
  await second.patch("/me", { name: "Bruno Outro" });
  await expect(shown(page, "This case changed after you opened it")).toBeVisible();
  await expect(page.getByRole("checkbox", { name: "Name matches" })).not.toBeChecked();

  await page.getByRole("searchbox", { name: "Search" }).pressSequentially("rafaela");
  await expect(shown(page, "Nothing found")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a reviewer finds a professional and an organisation, and suspends each with a reason", async ({
  cast,
  openAs,
}) => {
  const professional = await cast.professional({ name: "Ângela Lima" });
  const manager = await cast.manager();
  const phone = await openAs(professional, { path: "/credentials" });
  const page = await openAs(await cast.reviewer(), { path: "/review/directory" });
  await page.getByRole("searchbox", { name: "Search" }).fill("angela");
  await expect(button(page, /Ângela Lima/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /Ângela Lima/).click();
  await button(page, "Suspend: Ângela Lima").click();
  await page.getByRole("textbox", { name: "Reason" }).fill("Reported by the council");
  await button(page, "Suspend").click();
  await expect(button(page, "Reinstate: Ângela Lima")).toBeVisible();
  await expectAccessible(page);
  await expect(shown(phone, "Reported by the council")).toBeVisible();

  await page.goto("/review/directory");
  await page.getByRole("tab", { name: "Organisations" }).click();
  await button(page, "Suspend: Hospital Aurora Ltda").click();
  await page.getByRole("textbox", { name: "Reason" }).fill("Not the CNPJ's owner");
  await button(page, "Suspend").click();
  await expect(button(page, "Reinstate: Hospital Aurora Ltda")).toBeVisible();

  const office = await openAs(manager, { path: "/org/profile" });
  await expect(shown(office, "Not the CNPJ's owner")).toBeVisible();
  await expectAccessible(office);
  await button(office, "Ask for a new review").click();
  await office.getByRole("textbox", { name: "Reason" }).fill("I am its legal representative");
  await button(office, "Send to the reviewers").click();
  await expect(shown(page, "I am its legal representative")).toBeVisible();
});

test("a mistyped CPF is corrected in Profile, with the Pix key that was that CPF", async ({ cast, openAs }) => {
  const person = await cast.professional({ cpf: "52998224725", pixKeyType: "cpf", pixKey: "52998224725" });
  const phone = await openAs(person, { path: "/settings/details" });
  await expect(phone.getByRole("textbox", { name: "CPF" })).toHaveValue("529.982.247-25");
  await phone.getByRole("textbox", { name: "CPF" }).fill("111.444.777-35");
  await button(phone, /^Save and/).click();
  await expect(shown(phone, "Choose one of the options.")).toBeVisible();
  await phone.getByRole("radio", { name: "Yes, use the correct CPF" }).click();
  await phone.locator("input[type=password]").fill(person.password);
  await expectAccessible(phone);
  await button(phone, /^Save and/).click();
  await expect(phone).not.toHaveURL(/details/);
  expect((await person.get("/me")).professional).toMatchObject({
    cpf: "11144477735",
    pixKey: "11144477735",
    verification: "pending",
  });
});
