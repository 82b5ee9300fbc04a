import { defineConfig } from "vitest/config";

// Several server processes can share only a real PostgreSQL.
const needingPostgres = process.env.TEST_DATABASE_URL ? ["tests/postgres/**/*.test.ts"] : [];

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    include: ["{shared,server,lib,components}/**/*.test.ts", "tests/api/**/*.test.ts", ...needingPostgres],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
