import { serve } from "@/server/http/serve";
import { decidePayoutCase } from "@/server/services/payouts/decide-case";
import { openPixCode, recordPixPayment, recordPixRefusal, reportNotReceived } from "@/server/services/payouts/pix-code";
import { changePixKey } from "@/server/services/payouts/pix-key";
import { listPayouts, readPayout } from "@/server/services/payouts/queries";
import { chooseRail, readRailChoice, sendAgain } from "@/server/services/payouts/rail-choice";
import { listPayers, readPaymentRecord, readPaymentTotals } from "@/server/services/payouts/totals";
import * as payments from "@/shared/contracts/payments";
import * as payouts from "@/shared/contracts/payouts";

export const payoutRoutes = [
  serve(payouts.listPayouts, ({ ctx, actor, query }) => listPayouts(ctx, actor, query)),
  serve(payouts.readPayout, ({ ctx, actor, params }) => readPayout(ctx, actor, params.id)),
  serve(payouts.changePixKey, ({ ctx, actor, body }) => changePixKey(ctx, actor, body)),
  serve(payouts.retryPayout, async ({ ctx, actor, params }) => {
    await sendAgain(ctx, actor, params.id);
    return readPayout(ctx, actor, params.id);
  }),

  serve(payments.readRailChoice, ({ ctx, actor }) => readRailChoice(ctx, actor)),
  serve(payments.chooseRail, ({ ctx, actor, body }) => chooseRail(ctx, actor, body.rail)),
  serve(payments.readPaymentTotals, ({ ctx, actor }) => readPaymentTotals(ctx, actor)),
  serve(payments.listPayers, ({ ctx, actor }) => listPayers(ctx, actor)),
  serve(payments.readPaymentRecord, ({ ctx, params }) => readPaymentRecord(ctx, params.id)),
  serve(payments.openPixCode, async ({ ctx, actor, params }) => {
    await openPixCode(ctx, actor, params.id);
    return readPayout(ctx, actor, params.id);
  }),
  serve(payments.recordPixPayment, async ({ ctx, actor, params, body }) => {
    await recordPixPayment(ctx, actor, params.id, body);
    return readPayout(ctx, actor, params.id);
  }),
  serve(payments.recordPixRefusal, async ({ ctx, actor, params, body }) => {
    await recordPixRefusal(ctx, actor, params.id, body);
    return readPayout(ctx, actor, params.id);
  }),
  serve(payments.reportNotReceived, async ({ ctx, actor, params, body }) => {
    await reportNotReceived(ctx, actor, params.id, body.reason);
    return readPayout(ctx, actor, params.id);
  }),
  serve(payments.decidePayoutCase, ({ ctx, actor, params, body }) => decidePayoutCase(ctx, actor, params.id, body)),
];
