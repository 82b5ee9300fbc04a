import { serve } from "@/server/http/serve";
import { challenge, confirmReceived, replyToChallenge } from "@/server/services/payouts/challenges";
import { readCaseTransfer } from "@/server/services/payouts/decide-case";
import { createTransfer, enterWithholdings } from "@/server/services/payouts/pay-person";
import { correctPixPayment, recordPixPayment, recordPixRefusal } from "@/server/services/payouts/pix-code";
import { listTransfers, readTransfer } from "@/server/services/payouts/transfer-queries";
import * as contracts from "@/shared/contracts/transfers";

export const transferRoutes = [
  serve(contracts.listTransfers, ({ ctx, actor, query }) => listTransfers(ctx, actor, query)),
  serve(contracts.readTransfer, ({ ctx, actor, params }) => readTransfer(ctx, actor, params.id)),
  serve(contracts.readTransferCase, ({ ctx, actor, params }) => readCaseTransfer(ctx, actor, params.id)),
  serve(contracts.enterWithholdings, ({ ctx, actor, body }) => enterWithholdings(ctx, actor, body)),
  serve(contracts.createTransfer, async ({ ctx, actor, body }) => {
    const transferId = await createTransfer(ctx, actor, body);
    return readTransfer(ctx, actor, transferId);
  }),
  serve(contracts.recordTransferPayment, async ({ ctx, actor, params, body }) => {
    await recordPixPayment(ctx, actor, { transferId: params.id }, body);
    return readTransfer(ctx, actor, params.id);
  }),
  serve(contracts.correctTransferPayment, async ({ ctx, actor, params, body }) => {
    await correctPixPayment(ctx, actor, params.id, body);
    return readTransfer(ctx, actor, params.id);
  }),
  serve(contracts.recordTransferRefusal, async ({ ctx, actor, params, body }) => {
    await recordPixRefusal(ctx, actor, { transferId: params.id }, body.reason);
    return readTransfer(ctx, actor, params.id);
  }),
  serve(contracts.reportTransferMissing, async ({ ctx, actor, params, body }) => {
    await challenge(ctx, actor, params.id, { kind: "payout_not_received", ...body });
    return readTransfer(ctx, actor, params.id);
  }),
  serve(contracts.challengeWithholdings, async ({ ctx, actor, params, body }) => {
    await challenge(ctx, actor, params.id, { kind: "withholding_challenged", ...body });
    return readTransfer(ctx, actor, params.id);
  }),
  serve(contracts.referTransfer, async ({ ctx, actor, params, body }) => {
    await challenge(ctx, actor, params.id, { kind: "payout_unconfirmed", ...body });
    return readTransfer(ctx, actor, params.id);
  }),
  serve(contracts.replyToChallenge, async ({ ctx, actor, params, body }) => {
    await replyToChallenge(ctx, actor, params.id, body.reason);
    return readTransfer(ctx, actor, params.id);
  }),
  serve(contracts.confirmTransferReceived, async ({ ctx, actor, params }) => {
    await confirmReceived(ctx, actor, params.id);
    return readTransfer(ctx, actor, params.id);
  }),
];
