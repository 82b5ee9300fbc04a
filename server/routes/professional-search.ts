import { serve } from "@/server/http/serve";
import { findProfessionals } from "@/server/services/search/find-professionals";
import { inviteProfessional } from "@/server/services/invitations/invite";
import * as contracts from "@/shared/contracts/professional-search";

export const professionalSearchRoutes = [
  serve(contracts.findProfessionals, ({ ctx, actor, params, query }) =>
    findProfessionals(ctx, actor, params.id, query),
  ),
  serve(contracts.inviteProfessional, ({ ctx, actor, params, body }) =>
    inviteProfessional(ctx, actor, params.id, body),
  ),
];
