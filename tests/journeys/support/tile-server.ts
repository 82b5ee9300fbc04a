import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { build } from "esbuild";
import express from "express";
import sharp from "sharp";

/** Made up, in the form that the library reads. */
export const token = `pk.${btoa('{"u":"test","a":"test"}')}.test`;
export const tileColour = { r: 250, g: 220, b: 120 };

const style = {
  version: 8,
  sources: { streets: { type: "raster", tiles: ["mapbox://tiles/streets/{z}/{x}/{y}.png"], tileSize: 256 } },
  layers: [{ id: "streets", type: "raster", source: "streets" }],
};

async function bundlePage() {
  const { outputFiles } = await build({
    entryPoints: { page: join(__dirname, "street-map-page.tsx") },
    bundle: true,
    write: false,
    outdir: "/",
    alias: { "react-native": "react-native-web" },
    resolveExtensions: [".web.tsx", ".web.ts", ".web.js", ".tsx", ".ts", ".js"],
    loader: { ".js": "jsx", ".png": "dataurl" },
    tsconfigRaw: {
      compilerOptions: { jsx: "react-jsx", jsxImportSource: "nativewind", baseUrl: ".", paths: { "@/*": ["./*"] } },
    },
    banner: { js: `var global = window, process = { env: { EXPO_PUBLIC_MAPBOX_TOKEN: "${token}" } };` },
    define: { __DEV__: "false", "process.env.NODE_ENV": '"production"' },
  });
  return outputFiles;
}

/** Plays Mapbox's API on loopback, and serves the map's page under the app's own styles and security policy. */
export async function startTileServer(appUrl: string) {
  const appPage = await fetch(appUrl);
  const sheets = (await appPage.text()).match(/<link rel="stylesheet"[^>]*>|<style[^]*?<\/style>/g).join("");
  const state = { asked: [] as string[], down: false };
  const tile = await sharp({ create: { width: 256, height: 256, channels: 3, background: tileColour } })
    .png()
    .toBuffer();

  const app = express();
  for (const { path, text } of await bundlePage())
    app.get(path, (_, response) => response.type(path.slice(1)).send(text));
  app.get("/", (_, response) =>
    response
      .set("content-security-policy", appPage.headers.get("content-security-policy"))
      .send(
        `<!doctype html>${sheets}<link rel="stylesheet" href="/page.css"><main></main><script src="/page.js"></script>`,
      ),
  );
  app.get(/\.css$/, async ({ url }, response) => response.type("css").send(await (await fetch(appUrl + url)).text()));
  app.use(({ path, query }, response) => {
    state.asked.push(path);
    if (state.down || query.access_token !== token) return response.sendStatus(state.down ? 503 : 401);
    return path.startsWith("/styles/") ? response.json(style) : response.type("png").send(tile);
  });
  const server = app.listen(0, "127.0.0.1");
  await once(server, "listening");
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return Object.assign(state, { url, stop: () => server.close().closeAllConnections() });
}
