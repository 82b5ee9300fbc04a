import { serve } from "@/server/http/serve";
import { receiveEvent } from "@/server/services/attendance/receive-event";
import { askForTime, endTimeRequest, listTimeRequests } from "@/server/services/attendance/time-requests";
import * as contracts from "@/shared/contracts/attendance";

export const attendanceRoutes = [
  serve(contracts.checkIn, ({ ctx, actor, params, body, receivedAt }) =>
    receiveEvent(ctx, actor, params.id, { ...body, kind: "check_in", receivedAt }),
  ),
  serve(contracts.checkOut, ({ ctx, actor, params, body, receivedAt }) =>
    receiveEvent(ctx, actor, params.id, { ...body, kind: "check_out", receivedAt }),
  ),
  serve(contracts.askForTime, ({ ctx, actor, params, body }) => askForTime(ctx, actor, params.id, body)),
  serve(contracts.listTimeRequests, ({ ctx, actor, query }) => listTimeRequests(ctx, actor, query)),
  serve(contracts.confirmTimeRequest, ({ ctx, actor, params }) => endTimeRequest(ctx, actor, params.id, "confirmed")),
  serve(contracts.withdrawTimeRequest, ({ ctx, actor, params }) => endTimeRequest(ctx, actor, params.id, "withdrawn")),
  serve(contracts.declineTimeRequest, ({ ctx, actor, params, body }) =>
    endTimeRequest(ctx, actor, params.id, "declined", body.reason),
  ),
];
