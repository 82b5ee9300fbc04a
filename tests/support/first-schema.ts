import { join } from "node:path";
import { packageRoot } from "@/server/package-root";

export const firstSchemaFile = join(packageRoot, "tests/fixtures/first-schema.sql");
