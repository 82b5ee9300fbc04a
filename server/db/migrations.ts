import { join } from "node:path";
import { packageRoot } from "@/server/package-root";

export const migrationsFolder = join(packageRoot, "drizzle/migrations");
