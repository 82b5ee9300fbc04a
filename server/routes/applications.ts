import { serve } from "@/server/http/serve";
import { applyToShift } from "@/server/services/applications/apply";
import { calendarEvent } from "@/server/services/applications/calendar-event";
import { confirmApplication, declineApplication, withdrawApplication } from "@/server/services/applications/commands";
import { listApplicants, listApplications } from "@/server/services/applications/queries";
import * as contracts from "@/shared/contracts/applications";

export const applicationRoutes = [
  serve(contracts.applyToShift, ({ ctx, actor, params, body }) => applyToShift(ctx, actor, params.id, body)),
  serve(contracts.listApplicants, ({ ctx, actor, params, query }) => listApplicants(ctx, actor, params.id, query)),
  serve(contracts.listApplications, ({ ctx, actor, query }) => listApplications(ctx, actor, query)),
  serve(contracts.confirmApplication, ({ ctx, actor, params }) => confirmApplication(ctx, actor, params.id)),
  serve(contracts.declineApplication, ({ ctx, actor, params }) => declineApplication(ctx, actor, params.id)),
  serve(contracts.withdrawApplication, ({ ctx, actor, params }) => withdrawApplication(ctx, actor, params.id)),
  serve(contracts.readCalendarEvent, ({ ctx, actor, params, language }) =>
    calendarEvent(ctx, actor, params.id, language),
  ),
];
