import type { ServedRoute } from "@/server/http/serve";

export const coverRoutes: ServedRoute[] = [];
