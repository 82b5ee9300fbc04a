import { serve } from "@/server/http/serve";
import { listAllocations, readAllocation } from "@/server/services/allocations/queries";
import * as contracts from "@/shared/contracts/allocations";

export const allocationRoutes = [
  serve(contracts.listAllocations, ({ ctx, actor, query }) => listAllocations(ctx, actor, query)),
  serve(contracts.readAllocation, ({ ctx, actor, params }) => readAllocation(ctx, actor, params.id)),
];
