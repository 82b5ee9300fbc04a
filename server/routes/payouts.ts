import { serve } from "@/server/http/serve";
import { readProfile } from "@/server/services/accounts/me";
import { challenge } from "@/server/services/payouts/challenges";
import { decidePayoutCase } from "@/server/services/payouts/decide-case";
import { readPaymentRecord } from "@/server/services/payouts/payment-record";
import { openPixCode, recordPixPayment, recordPixRefusal } from "@/server/services/payouts/pix-code";
import { changePixKey, readPaidAs } from "@/server/services/payouts/pix-key";
import { listPayouts, readPayout } from "@/server/services/payouts/queries";
import {
  choosePayTerms,
  chooseRail,
  readPayTerms,
  readRailChoice,
  sendAgain,
} from "@/server/services/payouts/rail-choice";
import { listPayers, readPaymentTotals } from "@/server/services/payouts/totals";
import { listNextPayments, listPayees, readPayee } from "@/server/services/payouts/unpaid";
import { found } from "@/server/services/refused";
import * as payments from "@/shared/contracts/payments";
import * as payouts from "@/shared/contracts/payouts";

export const payoutRoutes = [
  serve(payouts.listPayouts, ({ ctx, actor, query }) => listPayouts(ctx, actor, query)),
  serve(payouts.readPayout, ({ ctx, actor, params }) => readPayout(ctx, actor, params.id)),
  serve(payouts.changePixKey, async ({ ctx, actor, body }) => {
    await changePixKey(ctx, actor, body);
    return found(await readProfile(ctx, actor.userId));
  }),
  serve(payouts.readPaidAs, ({ ctx, actor }) => readPaidAs(ctx, actor.userId)),
  serve(payouts.changePaidAs, async ({ ctx, actor, body }) => {
    await changePixKey(ctx, actor, body);
    return readPaidAs(ctx, actor.userId);
  }),
  serve(payouts.retryPayout, async ({ ctx, actor, params }) => {
    await sendAgain(ctx, actor, params.id);
    return readPayout(ctx, actor, params.id);
  }),

  serve(payments.readRailChoice, ({ ctx, actor }) => readRailChoice(ctx, actor)),
  serve(payments.chooseRail, ({ ctx, actor, body }) => chooseRail(ctx, actor, body.rail)),
  serve(payments.readPayTerms, ({ ctx, actor }) => readPayTerms(ctx, actor)),
  serve(payments.choosePayTerms, ({ ctx, actor, body }) => choosePayTerms(ctx, actor, body)),
  serve(payments.listPayees, ({ ctx, actor, query }) => listPayees(ctx, actor, query)),
  serve(payments.readPayee, ({ ctx, actor, params }) => readPayee(ctx, actor, params.id)),
  serve(payments.listNextPayments, ({ ctx, actor }) => listNextPayments(ctx, actor)),
  serve(payments.readPaymentTotals, ({ ctx, actor }) => readPaymentTotals(ctx, actor)),
  serve(payments.listPayers, ({ ctx, actor }) => listPayers(ctx, actor)),
  serve(payments.readPaymentRecord, ({ ctx, params }) => readPaymentRecord(ctx, params.id)),
  serve(payments.openPixCode, async ({ ctx, actor, params }) => {
    await openPixCode(ctx, actor, params.id);
    return readPayout(ctx, actor, params.id);
  }),
  serve(payments.recordPixPayment, async ({ ctx, actor, params, body }) => {
    await recordPixPayment(ctx, actor, { payoutId: params.id, attemptId: body.attemptId }, body);
    return readPayout(ctx, actor, params.id);
  }),
  serve(payments.recordPixRefusal, async ({ ctx, actor, params, body }) => {
    await recordPixRefusal(ctx, actor, { payoutId: params.id, attemptId: body.attemptId }, body.reason);
    return readPayout(ctx, actor, params.id);
  }),
  serve(payments.reportNotReceived, async ({ ctx, actor, params, body }) => {
    const { transferId } = await readPayout(ctx, actor, params.id);
    await challenge(ctx, actor, transferId, { kind: "payout_not_received", ...body });
    return readPayout(ctx, actor, params.id);
  }),
  serve(payments.decidePayoutCase, ({ ctx, actor, params, body }) => decidePayoutCase(ctx, actor, params.id, body)),
];
