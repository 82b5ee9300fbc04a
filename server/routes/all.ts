import type { ServedRoute } from "@/server/http/serve";
import { signInRoutes } from "@/server/routes/sign-in";

// prettier-ignore
export const productRoutes: ServedRoute[] = [
  ...signInRoutes,
];
