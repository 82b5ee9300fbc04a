import { serve } from "@/server/http/serve";
import { listOrganisationRatings, listProfessionalRatings } from "@/server/services/ratings/public-ratings";
import { rateAllocation } from "@/server/services/ratings/rate";
import * as contracts from "@/shared/contracts/ratings";

export const ratingRoutes = [
  serve(contracts.rateAllocation, ({ ctx, actor, params, body }) => rateAllocation(ctx, actor, params.id, body)),
  serve(contracts.listOrganisationRatings, ({ ctx, params, query }) => listOrganisationRatings(ctx, params.id, query)),
  serve(contracts.listProfessionalRatings, ({ ctx, actor, params, query }) =>
    listProfessionalRatings(ctx, actor, params.id, query),
  ),
];
