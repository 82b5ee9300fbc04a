// Redraws the app's icons from assets/mark.json and the theme: node scripts/draw-icons.mjs
import { Buffer } from "node:buffer";
import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import theme from "../theme.config.js";

const assets = new URL("../assets/", import.meta.url);
const mark = JSON.parse(await readFile(new URL("mark.json", assets), "utf8"));
const [green, white, gold] = ["hero", "white", "gold"].map((role) => theme.palette[role].light);

const emblem = `<path d="${mark.pin}" fill="${white}"/><path d="${mark.cross}" fill="${gold}"/>`;

function tile(corner) {
  return `<rect width="${mark.side}" height="${mark.side}" rx="${corner}" fill="${green}"/>${emblem}`;
}

function draw(shapes, pixels, margin = 0) {
  const box = [-margin, -margin, mark.side + 2 * margin, mark.side + 2 * margin].join(" ");
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${box}">${shapes}</svg>`,
    ),
  );
}

const pictures = {
  // iOS rounds the corners itself, and refuses an icon with transparency.
  "icon.png": draw(tile(0), 1024).removeAlpha(),
  // Android's masks keep only the middle two thirds.
  "adaptive-icon.png": draw(emblem, 1024, mark.side / 4),
  // Android crops the splash picture to a circle.
  "splash.png": draw(tile(mark.corner), 1024, mark.side / 6),
  "favicon.png": draw(tile(mark.corner), 96),
};

for (const [name, picture] of Object.entries(pictures))
  await picture.png().toFile(fileURLToPath(new URL(name, assets)));
