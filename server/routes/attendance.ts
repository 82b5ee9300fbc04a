import { serve } from "@/server/http/serve";
import { receiveEvent } from "@/server/services/attendance/receive-event";
import {
  askForTime,
  confirmTimeRequest,
  declineTimeRequest,
  listTimeRequests,
} from "@/server/services/attendance/time-requests";
import * as contracts from "@/shared/contracts/attendance";

export const attendanceRoutes = [
  serve(contracts.checkIn, ({ ctx, actor, params, body }) => receiveEvent(ctx, actor, params.id, "check_in", body)),
  serve(contracts.checkOut, ({ ctx, actor, params, body }) => receiveEvent(ctx, actor, params.id, "check_out", body)),
  serve(contracts.askForTime, ({ ctx, actor, params, body }) => askForTime(ctx, actor, params.id, body)),
  serve(contracts.listTimeRequests, ({ ctx, actor, query }) => listTimeRequests(ctx, actor, query)),
  serve(contracts.confirmTimeRequest, ({ ctx, actor, params }) => confirmTimeRequest(ctx, actor, params.id)),
  serve(contracts.declineTimeRequest, ({ ctx, actor, params, body }) =>
    declineTimeRequest(ctx, actor, params.id, body.reason),
  ),
];
