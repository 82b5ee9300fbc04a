import { addHours } from "date-fns/addHours";
import { dayBefore, hospitalPoint } from "@/tests/support/cast";
import { button } from "./support/credentials";
import { expect, test } from "./support/fixtures";

const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const field = (page, name) => page.getByRole("textbox", { name, exact: true });

/** Whatever has the focus must be in sight, in front of everything else, and marked by a ring or a thick edge. */
function faultOfFocus() {
  const held = document.activeElement as HTMLElement;
  // Between the last control and the first, the focus is the browser's.
  if (held === document.body) return undefined;
  const name = held.ariaLabel ?? held.innerText;
  const { left, top, width, height } = held.getBoundingClientRect();
  if (!held.checkVisibility({ opacityProperty: true }) || held.closest("[aria-hidden=true]")) return `Hidden: ${name}`;
  const inFront = document.elementFromPoint(left + width / 2, top + height / 2);
  if (!held.contains(inFront) && getComputedStyle(held).pointerEvents !== "none") return `Covered: ${name}`;
  const marked = held.matches("input:not([type=range]), textarea")
    ? getComputedStyle(held.parentElement!).borderTopWidth === "2px"
    : getComputedStyle(held).outlineStyle === "solid";
  return marked ? undefined : `Unmarked: ${name}`;
}

async function tabTo(control) {
  const page = control.page();
  await control.waitFor();
  for (let presses = 0; presses < 40; presses++) {
    if (await control.evaluate((wanted) => wanted === document.activeElement)) return;
    await page.keyboard.press("Tab");
    await expect.poll(() => page.evaluate(faultOfFocus), { timeout: 2000 }).toBeUndefined();
  }
  throw new Error(`Tab never reached ${control}.`);
}

async function press(control, key = "Enter") {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

async function type(control, text) {
  await tabTo(control);
  await control.page().keyboard.type(text);
}

test("a shift is posted, found, worked and approved by keyboard alone", async ({ cast, openAs }) => {
  const desk = await openAs(await cast.manager(), { viewport: { width: 1280, height: 800 } });
  const nurse = await cast.professional();

  await test.step("the manager posts it, and is taken to what she left out", async () => {
    await press(button(desk, "New shift"));
    await expect(desk).toHaveTitle("New shift · Plantonista");
    await expect(desk.getByRole("main")).toBeFocused();
    await press(button(desk, "Publish"));
    await expect(shown(desk, "Some values need correcting")).toBeVisible();
    await desk.keyboard.press("Tab");
    await expect(desk.getByRole("radio", { name: "Nursing", exact: true })).toBeFocused();
    await desk.keyboard.press("ArrowLeft");
    await expect(desk.getByRole("radio", { name: "Other", exact: true })).toBeFocused();
    await desk.keyboard.press("ArrowRight");
    await desk.keyboard.press("Space");
    await press(button(desk, "Start now"), "Space");
    await type(field(desk, "Pay for each professional"), "480");
    await press(button(desk, "Publish"));
    await expect(button(desk, "Publish")).toBeHidden();
  });

  const phone = await openAs(nurse, { at: hospitalPoint });
  const card = button(phone, /^Hospital Aurora.*R\$/);

  await test.step("a sheet holds the focus, and gives it back", async () => {
    const radius = button(phone, "20 km");
    await press(radius);
    const sheet = phone.getByRole("dialog");
    await tabTo(sheet.getByRole("button", { name: "Save radius" }));
    await phone.keyboard.press("Tab");
    await expect(sheet.getByRole("button", { name: "Close" })).toBeFocused();
    await phone.keyboard.press("Escape");
    await expect(radius).toBeFocused();
  });

  await test.step("she applies, comes back to where she was, and is confirmed", async () => {
    await press(card);
    await press(button(phone, "Apply"));
    await expect(button(phone, /^Withdraw/)).toBeVisible();
    await press(button(phone, "Back"));
    await expect(card).toBeFocused();
    await press(button(desk, "Confirm Ana Souza"));
  });

  await test.step("she checks in from My shifts, and later out", async () => {
    await press(button(phone, "Skip to the menu"));
    await phone.keyboard.press("ArrowRight");
    await phone.keyboard.press("Enter");
    await expect(phone.getByRole("heading", { name: "My shifts" })).toBeVisible();
    await press(button(phone, "Go to check-in"));
    await press(button(phone, "Check in"));
    await expect(shown(phone, "Check-in received")).toBeVisible();
    await cast.setClock(addHours(dayBefore, 9));
    await phone.reload();
    await press(button(phone, "Check out"));
    await press(button(phone, "Check out now"));
    await expect(shown(phone, "Check-out received")).toBeVisible();
  });

  await test.step("the manager approves, and the Pix is paid", async () => {
    await press(button(desk, "Back"));
    await press(desk.getByRole("tab", { name: /^Approve/ }), "Space");
    await press(button(desk, /^Approve R\$\s?360,00 for Ana Souza/));
    await expect(shown(phone, "You were paid")).toBeVisible();
  });
});
