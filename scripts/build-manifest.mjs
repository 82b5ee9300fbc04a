import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import theme from "../theme.config.js";
import { root } from "./run.mjs";

/** What a browser needs to install the web app to a home screen. */
export async function buildManifest(output) {
  const { default: sharp } = await import("sharp");
  const icons = [];
  for (const side of [192, 512]) {
    await sharp(join(root, "assets/icon.png"))
      .resize(side)
      .png({ colours: 8, dither: 0 })
      .toFile(join(output, `icon-${side}.png`));
    icons.push({ src: `/icon-${side}.png`, sizes: `${side}x${side}`, type: "image/png" });
  }
  const manifest = {
    id: "/",
    name: "Plantonista",
    lang: "pt-BR",
    start_url: "/",
    display: "standalone",
    background_color: theme.palette.page.light,
    theme_color: theme.palette.hero.light,
    icons,
  };
  await writeFile(join(output, "manifest.webmanifest"), JSON.stringify(manifest));
}
