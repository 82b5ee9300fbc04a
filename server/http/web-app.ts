import { join } from "node:path";
import { Router } from "express";
import expressStaticGzip from "express-static-gzip";
import { packageRoot } from "@/server/package-root";

const folder = join(packageRoot, "dist/web");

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
  return Router()
    .use(files)
    .get(/^[^.]*$/, (request, response, next) => {
      request.url = "/index.html";
      files(request, response, next);
    });
}
