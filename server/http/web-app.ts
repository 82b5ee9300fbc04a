import { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { Router, type RequestHandler } from "express";
import expressStaticGzip from "express-static-gzip";
import { packageRoot } from "@/server/package-root";

const folder = join(packageRoot, "dist/web");
const scriptsPath = "/_expo/static/js/web";

/** The app asks for its texts only once it is running. Naming them with the page saves that round trip. */
function preloadTexts(): RequestHandler {
  const scripts = existsSync(join(folder, scriptsPath)) ? readdirSync(join(folder, scriptsPath)) : [];
  return (request, response, next) => {
    const language = request.acceptsLanguages("en", "pt") === "pt" ? "pt-BR" : "en";
    const script = scripts.find((name) => name.startsWith(`${language}-signed-out-`) && name.endsWith(".js"));
    if (script) response.setHeader("Link", `<${scriptsPath}/${script}>; rel=preload; as=script`);
    next();
  };
}

/** The exported web app, precompressed. Any path that names no file is one of its routes. */
export function webApp(): Router {
  const files = expressStaticGzip(folder, {
    enableBrotli: true,
    orderPreference: ["br"],
    serveStatic: {
      setHeaders(response, path) {
        const hashed = /[.-][0-9a-f]{32}\./.test(path);
        response.setHeader("Cache-Control", hashed ? "public, max-age=31536000, immutable" : "no-cache");
      },
    },
  });
  const route = /^[^.]*$/;
  return Router()
    .get(route, preloadTexts())
    .use(files)
    .get(route, (request, response, next) => {
      request.url = "/index.html";
      files(request, response, next);
    });
}
