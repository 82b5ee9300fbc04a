import { serve } from "@/server/http/serve";
import { appealSuspension } from "@/server/services/organisations/appeal";
import { acceptInvite, createInvite, listManagers, removeManager } from "@/server/services/organisations/managers";
import { createOrganisation, renameOrganisation } from "@/server/services/organisations/register";
import { updateSite } from "@/server/services/sites/change-site";
import { createSite, listSites, readSite } from "@/server/services/sites/sites";
import * as contracts from "@/shared/contracts/organisations";

export const organisationRoutes = [
  serve(contracts.createOrganisation, ({ ctx, actor, body }) => createOrganisation(ctx, actor, body)),
  serve(contracts.renameOrganisation, ({ ctx, actor, params, body }) =>
    renameOrganisation(ctx, actor, params.id, body.legalName),
  ),
  serve(contracts.appealSuspension, ({ ctx, actor, params, body }) =>
    appealSuspension(ctx, actor, params.id, body.reason),
  ),
  serve(contracts.createSite, ({ ctx, actor, body }) => createSite(ctx, actor, body)),
  serve(contracts.listSites, ({ ctx, actor, query }) => listSites(ctx, actor, query)),
  serve(contracts.readSite, ({ ctx, actor, params }) => readSite(ctx, actor, params.id)),
  serve(contracts.updateSite, ({ ctx, actor, params, body }) => updateSite(ctx, actor, params.id, body)),
  serve(contracts.listManagers, ({ ctx, actor, query }) => listManagers(ctx, actor, query)),
  serve(contracts.removeManager, ({ ctx, actor, params }) => removeManager(ctx, actor, params.id)),
  serve(contracts.createInvite, ({ ctx, actor }) => createInvite(ctx, actor)),
  serve(contracts.acceptInvite, ({ ctx, actor, body }) => acceptInvite(ctx, actor, body.code)),
];
