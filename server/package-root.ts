import { createRequire } from "node:module";
import { dirname } from "node:path";

/** The same folder whether this runs from source, from the bundle or as an installed package. */
export const packageRoot = dirname(createRequire(import.meta.url).resolve("plantonista/package.json"));
