import sharp from "sharp";
import { distanceM } from "@/shared/rules/distance";
import { metresFromHospital } from "../support/cast";
import { expect, test as base } from "./support/fixtures";
import { startTileServer, tileColour } from "./support/tile-server";

// With the tile server as the base address, a request to any other host is stopped and fails the test.
const test = base.extend<{ tiles: Awaited<ReturnType<typeof startTileServer>> }>({
  tiles: async ({ cast }, provide) => {
    const tiles = await startTileServer(cast.url);
    await provide(tiles);
    tiles.stop();
  },
  baseURL: ({ tiles }, provide) => provide(tiles.url),
});

const drawnInstead = (page) => page.getByText("Street map unavailable. Pins drawn to scale.");

test("with a token, Mapbox draws tiles, ring and pin, and the drawing takes over if they fail", async ({
  page,
  tiles,
}) => {
  await page.goto("/");
  const canvas = page.locator("canvas");
  const { x, y, width, height } = await canvas.boundingBox();
  const redAt = async (left, top) =>
    (
      await sharp(await canvas.screenshot())
        .extract({ left, top, width: 1, height: 1 })
        .raw()
        .toBuffer()
    )[0];
  await expect.poll(() => redAt(30, 30)).toBe(tileColour.r);
  await expect.poll(() => redAt(width / 2, height / 2), "the ring's tint").toBeLessThan(tileColour.r - 10);
  expect(tiles.asked).toContain("/styles/v1/mapbox/streets-v12");
  await expect(drawnInstead(page)).toBeHidden();

  // The ring of 1,000 m is 120 points wide on each side, so a pin 500 m to the east is 60 from the middle.
  const pin = page.getByRole("button", { name: "R$ 500, Hospital Aurora" });
  const pinBox = await pin.boundingBox();
  expect(pinBox.x + pinBox.width / 2).toBeCloseTo(x + width / 2 + 60, -1);
  expect(pinBox.y + pinBox.height / 2).toBeCloseTo(y + height / 2, -1);
  await pin.click();
  await expect(page.getByRole("status")).toHaveText('"aurora"');

  await page.goto("/?again#picking");
  await canvas.click({ position: { x: width / 2 - 60, y: height / 2 } });
  await expect(page.getByRole("status")).toContainText("lat");
  expect(distanceM(JSON.parse(await page.getByRole("status").innerText()), metresFromHospital(-500))).toBeLessThan(25);

  tiles.down = true;
  await page.goto("/");
  await expect(drawnInstead(page)).toBeVisible();
  await expect(pin).toBeVisible();
});
