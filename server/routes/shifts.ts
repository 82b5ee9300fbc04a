import { serve } from "@/server/http/serve";
import { readShiftDetail } from "@/server/services/applications/shift-detail";
import { cancelShift } from "@/server/services/shifts/cancel";
import { createShift, publishShift } from "@/server/services/shifts/post";
import * as contracts from "@/shared/contracts/shifts";

export const shiftRoutes = [
  serve(contracts.createShift, ({ ctx, actor, body }) => createShift(ctx, actor, body)),
  serve(contracts.readShift, ({ ctx, actor, params, query }) => readShiftDetail(ctx, actor, params.id, query)),
  serve(contracts.publishShift, ({ ctx, actor, params }) => publishShift(ctx, actor, params.id)),
  serve(contracts.cancelShift, ({ ctx, actor, params }) => cancelShift(ctx, actor, params.id)),
];
