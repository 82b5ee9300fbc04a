import { serve } from "@/server/http/serve";
import { listTowns, locate, proposePoint } from "@/server/services/places/places";
import * as contracts from "@/shared/contracts/places";

export const placeRoutes = [
  serve(contracts.listTowns, ({ ctx, query }) => listTowns(ctx, query.name)),
  serve(contracts.readPlace, ({ ctx, query }) => locate(ctx, query)),
  serve(contracts.proposePoint, ({ ctx, query }) => proposePoint(ctx, query.address)),
];
