import { serve } from "@/server/http/serve";
import { readShiftDetail } from "@/server/services/applications/shift-detail";
import { cancelShift } from "@/server/services/posting/cancel";
import { listOwnShifts, readDashboard } from "@/server/services/dashboard/dashboard";
import { deleteDraft, updateShift } from "@/server/services/posting/edit";
import { createSeries, createShift } from "@/server/services/posting/post";
import { publishShift } from "@/server/services/posting/publish";
import * as contracts from "@/shared/contracts/shifts";

export const shiftRoutes = [
  serve(contracts.createShift, ({ ctx, actor, body }) => createShift(ctx, actor, body)),
  serve(contracts.readShift, ({ ctx, actor, params, query }) => readShiftDetail(ctx, actor, params.id, query)),
  serve(contracts.publishShift, ({ ctx, actor, params }) => publishShift(ctx, actor, params.id)),
  serve(contracts.cancelShift, ({ ctx, actor, params, body }) => cancelShift(ctx, actor, params.id, body)),
  serve(contracts.createSeries, ({ ctx, actor, body }) => createSeries(ctx, actor, body)),
  serve(contracts.updateShift, ({ ctx, actor, params, body }) => updateShift(ctx, actor, params.id, body)),
  serve(contracts.deleteDraft, ({ ctx, actor, params }) => deleteDraft(ctx, actor, params.id)),
  serve(contracts.listOwnShifts, ({ ctx, actor, query }) => listOwnShifts(ctx, actor, query)),
  serve(contracts.readDashboard, ({ ctx, actor }) => readDashboard(ctx, actor)),
];
