import { addHours } from "date-fns/addHours";
import { dayBefore, documentPhoto, hospitalPoint, password } from "@/tests/support/cast";
import { approveOpenCase, button, chooseFile } from "./support/credentials";
import { expect, signInByForm, test } from "./support/fixtures";
import { pickTown } from "./support/places";

const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const next = (page) => button(page, "Continue").click();

async function signUp(page, role, name, email) {
  await page.getByRole("tab", { name: "I am new here" }).click();
  await page
    .getByRole("radio", { name: new RegExp(role, "i") })
    .first()
    .click();
  await page.getByLabel("Full name").fill(name);
  await page.getByLabel("Phone").fill("(11) 98765-4321");
  await page.getByLabel("E-mail").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await button(page, `Create ${role} account`).click();
}

// Only what an operator does is not tapped: making the reviewer's account, and letting time pass.
test("from an empty server, both sides sign up and see one shift through, by tapping only", async ({
  cast,
  openAs,
}) => {
  test.setTimeout(240_000);
  const desk = await openAs(undefined, { at: hospitalPoint });
  const phone = await openAs(undefined, { at: hospitalPoint });

  await test.step("a manager registers an organisation and publishes a shift", async () => {
    await expect(button(desk, "Sign in")).toBeVisible();
    await signUp(desk, "organisation", "Marcos Lima", "marcos@example.com");
    await field(desk, "Legal name").fill("Hospital Aurora Ltda");
    await field(desk, "CNPJ").fill("12.ABC.345/01DE-35");
    await next(desk);
    await desk.getByRole("radio", { name: "Hospital, clinic or company" }).click();
    await field(desk, "Site name").fill("Hospital Aurora");
    await field(desk, "Address").fill("Av. Doutor Arnaldo, 100, São Paulo - SP");
    await next(desk);
    await button(desk, "I am here").click();
    await expect(shown(desk, "-23.55720, -46.66920")).toBeVisible();
    await button(desk, "Confirm this point").click();
    await button(desk, "Finish and open the dashboard").click();

    await button(desk, "New shift").first().click();
    await desk.getByRole("radio", { name: "Nursing", exact: true }).click();
    await button(desk, "Start now").click();
    await field(desk, "Pay for each professional").fill("480,00");
    await button(desk, "Publish").click();
    await expect(button(desk, "Publish")).toBeHidden();
    await expect(desk.getByText(/^Demo/)).toHaveCount(0);
  });

  await test.step("a nurse sends her credential, and a reviewer approves it", async () => {
    await signUp(phone, "professional", "Ana Souza", "ana@example.com");
    await field(phone, "CPF").fill("529.982.247-25");
    await next(phone);
    await phone.getByRole("checkbox", { name: /^Nursing(?! technician)/ }).click();
    await next(phone);
    await field(phone, "Council number").fill("COREN-SP 123.456-ENF");
    await next(phone);
    await chooseFile(phone, await documentPhoto());
    await expect(shown(phone, "carteira.jpg")).toBeVisible();
    await next(phone);
    await button(phone, "Use my CPF").click();
    await next(phone);
    await pickTown(phone, "São Paulo");
    await next(phone);
    await button(phone, "Send for review").click();
    await expect(shown(phone, "Verification pending")).toBeVisible();

    const staff = await openAs(undefined);
    await signInByForm(staff, await cast.reviewer());
    await button(staff, /^Ana Souza/).click();
    await approveOpenCase(staff);
    await expect(phone.getByText("Verification pending")).toHaveCount(0);
  });

  await test.step("she applies and is confirmed", async () => {
    await button(phone, /^Hospital Aurora.*R\$/).click();
    await button(phone, "Apply").click();
    await button(desk, "Confirm Ana Souza").click();
  });

  await test.step("she works nine of the twelve hours", async () => {
    await button(phone, "Go to check-in").click();
    await button(phone, "Check in").click();
    await expect(shown(phone, "Check-in received")).toBeVisible();
    await cast.setClock(addHours(dayBefore, 9));
    await phone.reload();
    await button(phone, "Check out").click();
    await button(phone, "Check out now").click();
    await expect(shown(phone, "Check-out received")).toBeVisible();
  });

  await test.step("the manager approves, and the Pix is paid", async () => {
    await button(desk, "Back").click();
    await desk.getByRole("tab", { name: /^Approve/ }).click();
    await button(desk, /^Approve R\$\s?360,00 for Ana Souza/).click();
    await expect(shown(phone, "You were paid")).toBeVisible();
  });
});
