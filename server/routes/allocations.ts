import { serve } from "@/server/http/serve";
import { listAllocations, readAllocation } from "@/server/services/allocations/queries";
import { readTimeline } from "@/server/services/allocations/timeline";
import * as contracts from "@/shared/contracts/allocations";
import * as timeline from "@/shared/contracts/timeline";

export const allocationRoutes = [
  serve(contracts.listAllocations, ({ ctx, actor, query }) => listAllocations(ctx, actor, query)),
  serve(contracts.readAllocation, ({ ctx, actor, params }) => readAllocation(ctx, actor, params.id)),
  serve(timeline.readTimeline, ({ ctx, actor, params, language }) => readTimeline(ctx, actor, params.id, language)),
];
