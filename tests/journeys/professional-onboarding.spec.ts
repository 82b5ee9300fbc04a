import sharp from "sharp";
import { absurdPng, certificatePdf, phonePhoto } from "@/tests/support/documents";
import { button, chooseFile } from "./support/credentials";
import { expect, expectAccessible, test } from "./support/fixtures";
import { pickTown } from "./support/places";

const next = (page) => button(page, "Continue").click();
const field = (page, name) => page.getByRole("textbox", { name, exact: true });

test("a professional onboards by tapping, through a restart and a failed upload", async ({ cast, openAs }) => {
  const person = await cast.newcomer("professional");
  const page = await openAs(person);
  await field(page, "Full name").fill("Ana Conceição Souza");
  await field(page, "CPF").fill("529.982.247-26");
  await next(page);
  await expect(page.getByText("This CPF is not valid")).toBeVisible();
  await expectAccessible(page);
  await field(page, "CPF").fill("529.982.247-25");
  await next(page);

  await page.getByRole("checkbox", { name: /^Nursing technician/ }).click();
  await expectAccessible(page);
  await next(page);

  await field(page, "Council number").fill("COREN-SP 123.456-TE");
  await expect(page.getByRole("radio", { name: "COREN" })).toBeChecked();
  await expect(page.getByRole("radio", { name: /\(TE\)/ })).toBeChecked();
  await expect(button(page, "Council's state (UF): SP")).toBeVisible();
  await expectAccessible(page);
  await next(page);

  await next(page);
  await expect(page.getByText("Add a photo or a PDF")).toBeVisible();
  await chooseFile(page, await phonePhoto(4000, 3000), { name: "FRENTE.JPG", through: "Take a photo" });
  await expect(page.getByText("FRENTE.JPG")).toBeVisible();

  // The camera has killed the app.
  await page.reload();
  await expect(page.getByText("FRENTE.JPG")).toBeVisible();
  await chooseFile(page, await certificatePdf({ pages: 2 }), { name: "Certidão.PDF", mimeType: "application/pdf" });
  await expect(page.getByText("Certidão.PDF")).toBeVisible();
  await expectAccessible(page);
  await next(page);

  await button(page, "Use my CPF").click();
  await expectAccessible(page);
  await next(page);
  await pickTown(page, "São Paulo");
  await expectAccessible(page);
  await next(page);
  await expect(page.getByText("COREN-SP 123456-TE")).toBeVisible();
  await expectAccessible(page);

  await cast.controls.post("/faults", { path: "/credentials", status: 500, times: 1 });
  await button(page, "Send for review").click();
  await expect(page.getByText("Something failed on our side")).toBeVisible();
  await page.goto("/");
  await expect(page.getByText("Certidão.PDF")).toBeVisible();
  await button(page, "Send for review").click();
  await expect(page).toHaveURL(/\/feed/);

  expect(await person.get("/me")).toMatchObject({
    user: { name: "Ana Conceição Souza" },
    professional: {
      verification: "pending",
      pixKey: "52998224725",
      councilNumber: "123456",
      specialties: ["nursing_technician"],
    },
  });
  const [{ id, documents }] = (await person.get("/credentials")).items;
  expect(documents).toMatchObject([{ contentType: "image/jpeg" }, { contentType: "application/pdf", pages: 2 }]);
  expect(await sharp(await person.get(`/credentials/${id}/document`)).metadata()).toMatchObject({
    width: 1800,
    height: 2400,
  });
});

test("a bad file is refused with its cause, and the form keeps its values", async ({ cast, openAs }) => {
  const person = await cast.newcomer("professional");
  const home = { lat: -23.55, lng: -46.63 };
  await person.post("/me/professional", {
    cpf: "52998224725",
    specialties: ["doctor"],
    pixKeyType: "email",
    pixKey: "ana@example.com",
    radiusKm: 5,
    homePoint: home,
  });
  const page = await openAs(person);
  await field(page, "Council number").fill("CRM/SP 123456");
  await next(page);

  const pdf = { name: "crm.pdf", mimeType: "application/pdf" };
  await chooseFile(page, Buffer.alloc(0), pdf);
  await expect(page.getByText("This file is empty")).toBeVisible();
  await chooseFile(page, Buffer.alloc(11 * 2 ** 20), pdf);
  await expect(page.getByText("over the limit of 10 MB")).toBeVisible();
  await chooseFile(page, absurdPng(20_008), { name: "crm.png", mimeType: "image/png" });
  await expect(page.getByText("which is too large")).toBeVisible();

  await chooseFile(page, (await certificatePdf()).subarray(0, 600), pdf);
  await expect(page.getByText("crm.pdf")).toBeVisible();
  for (const heading of ["Getting paid", "Where to look for shifts", "Check and send"]) {
    await next(page);
    await expect(page.getByRole("heading", { name: heading }).first()).toBeVisible();
  }
  await button(page, "Send for review").click();
  await expect(page.getByRole("heading", { name: "Your document", level: 1 })).toBeVisible();
  await expect(page.getByText("This file is damaged")).toBeVisible();

  await button(page, "Remove crm.pdf").click();
  await chooseFile(page, await certificatePdf(), pdf);
  await expect(page.getByText("crm.pdf")).toBeVisible();
  await next(page);
  await expect(page.getByText("CRM/SP 123456")).toBeVisible();
  await button(page, "Send for review").click();
  await expect(page).toHaveURL(/\/feed/);
});
