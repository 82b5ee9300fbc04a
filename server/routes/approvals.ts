import { serve } from "@/server/http/serve";
import { approveHours, approveUnflagged, summariseApprovals } from "@/server/services/approvals/approve";
import { acceptDispute, answerCase, contestHours, disputeHours } from "@/server/services/approvals/disputes";
import {
  acceptExtra,
  addExtra,
  declineExtra,
  listAskedExtras,
  settleOverpayment,
} from "@/server/services/awards/extras";
import * as contracts from "@/shared/contracts/approvals";
import * as extras from "@/shared/contracts/extras";

export const approvalRoutes = [
  serve(contracts.approveHours, ({ ctx, actor, params, body }) => approveHours(ctx, actor, params.id, body)),
  serve(contracts.approvalSummary, ({ ctx, actor }) => summariseApprovals(ctx, actor)),
  serve(contracts.approveUnflagged, ({ ctx, actor, body }) => approveUnflagged(ctx, actor, body)),
  serve(contracts.disputeHours, ({ ctx, actor, params, body }) => disputeHours(ctx, actor, params.id, body)),
  serve(contracts.acceptDispute, ({ ctx, actor, params }) => acceptDispute(ctx, actor, params.id)),
  serve(contracts.answerCase, ({ ctx, actor, params, body }) => answerCase(ctx, actor, params.id, body.answer)),
  serve(contracts.contestHours, ({ ctx, actor, params, body }) => contestHours(ctx, actor, params.id, body.reason)),
  serve(extras.addExtra, ({ ctx, actor, params, body }) => addExtra(ctx, actor, params.id, body)),
  serve(extras.listAskedExtras, ({ ctx, actor, query }) => listAskedExtras(ctx, actor, query)),
  serve(extras.acceptExtra, ({ ctx, actor, params, body }) => acceptExtra(ctx, actor, params.id, body)),
  serve(extras.declineExtra, ({ ctx, actor, params, body }) => declineExtra(ctx, actor, params.id, body.reason)),
  serve(extras.settleOverpayment, ({ ctx, actor, params, body }) => settleOverpayment(ctx, actor, params.id, body)),
];
