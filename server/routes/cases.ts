import { serve } from "@/server/http/serve";
import { listAllocationCases, listCases, readCase } from "@/server/services/cases/queries";
import { resolveHours } from "@/server/services/approvals/resolve-hours";
import * as contracts from "@/shared/contracts/cases";

export const caseRoutes = [
  serve(contracts.listCases, ({ ctx, actor, query }) => listCases(ctx, actor, query)),
  serve(contracts.readCase, ({ ctx, actor, params }) => readCase(ctx, actor, params.id)),
  serve(contracts.listAllocationCases, ({ ctx, actor, params }) => listAllocationCases(ctx, actor, params.id)),
  serve(contracts.resolveHours, ({ ctx, actor, params, body }) => resolveHours(ctx, actor, params.allocationId, body)),
];
