import { distanceM } from "@/shared/rules/distance";
import { hospitalPoint } from "../support/cast";
import { expect, expectAccessible, test } from "./support/fixtures";
import { pasteCoordinates, pickTown } from "./support/places";

const field = (page, name) => page.getByRole("textbox", { name });
const press = (page, name) => page.getByRole("button", { name }).click();

async function describeSite(page, name, address) {
  await expect(page.getByRole("radio", { checked: true })).toHaveCount(0);
  await page.getByRole("radio", { name: "Hospital, clinic or company" }).click();
  await field(page, "Site name").fill(name);
  await field(page, "Address").fill(address);
  await press(page, "Continue");
  await expect(page.getByRole("heading", { name: "Mark the site on the map" })).toBeVisible();
}

test("a manager registers and places a site, though the app is killed at every step", async ({ cast, openAs }) => {
  const manager = await cast.newcomer("org_manager");
  const page = await openAs(manager, { at: hospitalPoint });

  await field(page, "Legal name").fill("Clínica Ipê Ltda");
  await field(page, "CNPJ").fill("12.ABC.345/01DE-36");
  await press(page, "Continue");
  await expect(field(page, "CNPJ")).toHaveAttribute("aria-invalid", "true");
  await page.reload();
  await expect(field(page, "Legal name")).toHaveValue("Clínica Ipê Ltda");
  await field(page, "CNPJ").fill("12.abc.345/01de-35");
  await press(page, "Continue");
  await expect(page.getByText("Step 2 of 4")).toBeVisible();

  await page.goto(cast.url);
  await describeSite(page, "Unidade Paulista", "Av. Doutor Arnaldo, 100, São Paulo - SP");
  await page.reload();
  await expect(page.getByText("only the centre of the town")).toBeVisible();
  await expectAccessible(page);
  await press(page, "I am here");
  await expect(page.getByText("-23.55720, -46.66920")).toBeVisible();
  await expect(page.getByText("only the centre of the town")).toBeHidden();
  await press(page, "Confirm this point");

  await expect(page.getByText("12.ABC.345/01DE-35")).toBeVisible();
  await expect(page.getByRole("button", { name: "Unidade Paulista" })).toBeVisible();
  await expectAccessible(page);
  await press(page, "Finish and open the dashboard");
  await expect(page).toHaveURL(/\/org\/dashboard$/);
  expect((await manager.get("/sites")).items).toMatchObject([{ point: hospitalPoint, pointConfirmed: true, uf: "SP" }]);
});

test("someone abroad is told so, and places a site by its town", async ({ cast, openAs }) => {
  const manager = await cast.manager();
  const page = await openAs(manager, { path: "/org/sites", at: { lat: 38.72, lng: -9.14 } });
  await press(page, "Add a site");
  await describeSite(page, "Unidade Norte", "10 Downing Street");
  await expect(page.getByRole("button", { name: "Confirm this point" })).toBeDisabled();
  await press(page, "I am here");
  await expect(page.getByText("This point is outside Brazil")).toBeVisible();
  await pickTown(page, "Manaus");
  await press(page, "Confirm this point");
  await expect(page.getByRole("button", { name: "Unidade Norte" })).toContainText("Manaus, AM");
});

test("with location denied, a proposed point is corrected by coordinates and the pin", async ({ cast, openAs }) => {
  const manager = await cast.manager({ site: { point: undefined } });
  const page = await openAs(manager, { path: "/org/sites" });
  await press(page, "Point not confirmed");

  await press(page, "I am here");
  await press(page, "Open settings");
  await expect(page.getByText("allow Location")).toBeVisible();

  await pasteCoordinates(page, "-42,81; -5,089");
  await expect(page.getByText("Latitude and longitude are swapped")).toBeVisible();
  await field(page, "Coordinates or map link").fill("-5,089; -42,81");
  await press(page, "Use this point");
  await press(page, "State: PI");
  await page.getByRole("radio", { name: "MA" }).click();

  const map = page.getByTestId("map-area");
  const { width, height } = await map.boundingBox();
  await map.click({ position: { x: width / 2 + 35, y: height / 2 } });
  await press(page, "Save site");
  await expect(page.getByRole("button", { name: "Hospital Aurora" })).toContainText("Teresina, MA");

  const { point, pointConfirmed } = await manager.get(`/sites/${manager.site.id}`);
  expect(pointConfirmed).toBe(true);
  expect(point.lng).toBeGreaterThan(-42.81);
  expect(distanceM(point, { lat: -5.089, lng: -42.81 })).toBeCloseTo(200, -1.5);
});

test("a second manager joins by invite, and is removed", async ({ cast, openAs }) => {
  const founder = await openAs(await cast.manager(), { path: "/org/managers" });
  await press(founder, "Invite a manager");
  const code = await founder.getByText(/^\w{5}-\w{5}$/).innerText();

  const colleague = await openAs(await cast.newcomer("org_manager", { name: "Bia Prado" }));
  await colleague.getByRole("tab", { name: "I have an invite" }).click();
  await field(colleague, "Invite code").fill("AAAAA-AAAAA");
  await press(colleague, "Join the organisation");
  await expect(colleague.getByText("wrong, used or expired")).toBeVisible();
  await field(colleague, "Invite code").fill(code.toLowerCase());
  await press(colleague, "Join the organisation");
  await expect(colleague).toHaveURL(/\/org\/dashboard$/);

  await founder.reload();
  await press(founder, "Remove Bia Prado");
  await press(founder, "Remove manager");
  await expect(founder.getByText("Bia Prado")).toHaveCount(0);
  await colleague.goto(`${cast.url}/org/sites`);
  await expect(colleague.getByRole("heading", { name: "Your organisation" })).toBeVisible();
});

test("an abandoned draft does not undo a colleague's correction, and a closed site is archived", async ({
  cast,
  openAs,
}) => {
  const manager = await cast.manager();
  const path = `/sites/${manager.site.id}`;
  const page = await openAs(manager, { path: "/org/sites" });
  await press(page, "Hospital Aurora");
  await field(page, "Contact on site").fill("Recepção");
  await press(page, "Back");
  await manager.patch(path, { address: "Rua Augusta, 500, São Paulo - SP", point: { lat: -23.551, lng: -46.651 } });
  await press(page, "Rua Augusta, 500");
  await expect(page.getByRole("dialog")).toContainText("Rua Augusta, 500");
  await expectAccessible(page);
  await press(page, "Use this version");
  await expect(field(page, "Address")).toHaveValue("Rua Augusta, 500, São Paulo - SP");
  await field(page, "Site name").fill("Engano");
  await press(page, "Discard what I typed");
  await expect(field(page, "Site name")).toHaveValue("Hospital Aurora");

  await field(page, "Address").fill("Rua Um, 5, Campinas - SP");
  await press(page, "Save site");
  await press(page, "Yes, mark the new place");
  await expect(page.getByText("only the centre of the town")).toBeVisible();
  await press(page, "Save site");
  await press(page, "Campinas, SP · check-in");
  await press(page, "Archive site");
  await page.getByRole("dialog").getByRole("button", { name: "Archive" }).click();
  await expect(page.getByText("This site is archived")).toBeVisible();
  expect((await manager.get("/sites")).items).toEqual([]);
});

test("a manager is asked whether a site from before there were kinds is a home", async ({ cast, openAs }) => {
  const manager = await cast.manager();
  // Only a migration sets this mark, so it is added to the replies until the site is first changed.
  const asUpgraded = async (route) => {
    const response = await route.fetch();
    const { items, nextCursor } = await response.json();
    const marked = items.map((site) => ({ ...site, kindUnanswered: site.version === 1 }));
    await route.fulfill({ response, json: { items: marked, nextCursor } });
  };
  const page = await openAs(manager, { prepare: (opened) => opened.route(/\/api\/v1\/sites\?/, asUpgraded) });
  await press(page, "Save the answer");
  await expect(page.getByText("Say whether this is a patient's home.")).toBeVisible();
  await page.getByRole("radio", { name: "A patient's home" }).click();
  await field(page, "Neighbourhood").fill("Perdizes");
  await expectAccessible(page);
  await press(page, "Save the answer");
  await expect(page.getByTestId("site-kind-question")).toBeHidden();
  expect(await manager.get(`/sites/${manager.site.id}`)).toMatchObject({ kind: "home", neighbourhood: "Perdizes" });
  await page.unrouteAll({ behavior: "ignoreErrors" });
});
