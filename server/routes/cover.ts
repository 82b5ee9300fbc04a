import { serve } from "@/server/http/serve";
import { listAbsences, reportAbsence, withdrawAbsence } from "@/server/services/cover/absence";
import { declineOffers, listOffers, markOffersOpened, takeOffers } from "@/server/services/cover/offers";
import { readShiftReach } from "@/server/services/cover/reach";
import { releaseAllocation } from "@/server/services/cover/release";
import { offerToTeam, withdrawInvitation } from "@/server/services/invitations/invite";
import * as cover from "@/shared/contracts/cover";
import * as offers from "@/shared/contracts/offers";

export const coverRoutes = [
  serve(cover.reportAbsence, ({ ctx, actor, params, body }) => reportAbsence(ctx, actor, params.id, body.reason)),
  serve(cover.withdrawAbsence, ({ ctx, actor, params }) => withdrawAbsence(ctx, actor, params.id)),
  serve(cover.listAbsences, ({ ctx, actor }) => listAbsences(ctx, actor)),
  serve(cover.releaseAllocation, ({ ctx, actor, params, body }) => releaseAllocation(ctx, actor, params.id, body)),
  serve(offers.offerToTeam, ({ ctx, actor, params }) => offerToTeam(ctx, actor, params.id)),
  serve(offers.withdrawInvitation, ({ ctx, actor, params, body }) =>
    withdrawInvitation(ctx, actor, params.id, body.professionalId),
  ),
  serve(offers.readShiftReach, ({ ctx, actor, params }) => readShiftReach(ctx, actor, params.id)),
  serve(offers.listOffers, ({ ctx, actor, query }) => listOffers(ctx, actor, query)),
  serve(offers.takeOffers, ({ ctx, actor, body }) => takeOffers(ctx, actor, body.shifts)),
  serve(offers.declineOffers, ({ ctx, actor, body }) => declineOffers(ctx, actor, body.shiftIds)),
  serve(offers.markOffersOpened, ({ ctx, actor, body }) => markOffersOpened(ctx, actor, body.shiftIds)),
];
