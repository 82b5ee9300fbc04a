import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    include: ["{shared,server,lib,components}/**/*.test.ts", "tests/api/**/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
