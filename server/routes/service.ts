import { describeApi } from "@/server/http/openapi";
import { serve, type ServedRoute } from "@/server/http/serve";
import { checkDatabase } from "@/server/services/health";
import * as contracts from "@/shared/contracts/service";

/** Adds the routes that describe the service itself to those of the product. */
export function withServiceRoutes(productRoutes: ServedRoute[]): ServedRoute[] {
  let document: Record<string, unknown> | undefined;
  const routes: ServedRoute[] = [
    serve(contracts.health, ({ mode }) => ({ status: "ok" as const, mode })),
    serve(contracts.readiness, async ({ ctx }) => {
      await checkDatabase(ctx);
      return { status: "ready" as const };
    }),
    serve(contracts.openApiDocument, () => (document ??= describeApi(routes.map((route) => route.contract)))),
    ...productRoutes,
  ];
  return routes;
}
