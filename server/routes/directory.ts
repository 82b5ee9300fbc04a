import { serve } from "@/server/http/serve";
import { findOrganisations, findProfessionals, readProfessional } from "@/server/services/directory/queries";
import { reinstateOrganisation, suspendOrganisation } from "@/server/services/directory/suspend-organisation";
import {
  recheckProfessional,
  reinstateProfessional,
  suspendProfessional,
} from "@/server/services/directory/suspend-professional";
import * as contracts from "@/shared/contracts/directory";

export const directoryRoutes = [
  serve(contracts.findProfessionals, ({ ctx, query }) => findProfessionals(ctx, query)),
  serve(contracts.readProfessional, ({ ctx, params }) => readProfessional(ctx, params.id)),
  serve(contracts.suspendProfessional, ({ ctx, actor, params, body }) =>
    suspendProfessional(ctx, actor, params.id, body.reason),
  ),
  serve(contracts.reinstateProfessional, ({ ctx, actor, params, body }) =>
    reinstateProfessional(ctx, actor, params.id, body.reason),
  ),
  serve(contracts.recheckProfessional, ({ ctx, actor, params, body }) =>
    recheckProfessional(ctx, actor, params.id, body.reason),
  ),
  serve(contracts.findOrganisations, ({ ctx, query }) => findOrganisations(ctx, query)),
  serve(contracts.suspendOrganisation, ({ ctx, actor, params, body }) =>
    suspendOrganisation(ctx, actor, params.id, body.reason),
  ),
  serve(contracts.reinstateOrganisation, ({ ctx, actor, params, body }) =>
    reinstateOrganisation(ctx, actor, params.id, body.reason),
  ),
];
