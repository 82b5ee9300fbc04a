import { readdirSync, readFileSync } from "node:fs";
import { defineConfig } from "vitest/config";

const testsIn = (folder: string): string[] =>
  readdirSync(folder, { recursive: true, encoding: "utf8" }).flatMap((name) =>
    name.endsWith(".test.ts") ? `${folder}/${name.replaceAll("\\", "/")}` : [],
  );

// Several server processes can share only a real PostgreSQL.
const needingPostgres = process.env.TEST_DATABASE_URL ? ["tests/postgres"] : [];
const files = [
  "shared",
  "server",
  "lib",
  "hooks",
  "components",
  "tests/api",
  "tests/build",
  ...needingPostgres,
].flatMap(testsIn);

// Loading the server takes seconds, so files share a worker's modules, unless they replace one or use the app's stores.
const needsOwnModules = (file: string): boolean =>
  /vi\.(mock|doMock|stub|resetModules|useFakeTimers)|support\/phone"|"@\/lib\//.test(readFileSync(file, "utf8")) ||
  file.startsWith("lib/");

const quickHashes = !process.env.TEST_DATABASE_URL && {
  "@node-rs/argon2": `${import.meta.dirname}/tests/support/quick-argon2.ts`,
};

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname, ...quickHashes } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 240_000,
    projects: [
      {
        extends: true,
        test: { name: "together", isolate: false, include: files.filter((file) => !needsOwnModules(file)) },
      },
      { extends: true, test: { name: "apart", include: files.filter(needsOwnModules) } },
    ],
  },
});
