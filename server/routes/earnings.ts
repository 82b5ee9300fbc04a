import { serve } from "@/server/http/serve";
import { readClosing } from "@/server/services/earnings/closing";
import * as documents from "@/server/services/earnings/documents";
import {
  countDays,
  listHistoryPlaces,
  readAllocationPayouts,
  readAllocationRatings,
} from "@/server/services/earnings/history";
import { listStatements } from "@/server/services/earnings/statements";
import { readEarnings } from "@/server/services/earnings/totals";
import * as earnings from "@/shared/contracts/earnings";
import * as history from "@/shared/contracts/history";

export const earningsRoutes = [
  serve(earnings.readEarnings, ({ ctx, actor }) => readEarnings(ctx, actor)),
  serve(earnings.listStatements, ({ ctx, actor, query }) => listStatements(ctx, actor, query.year)),
  serve(earnings.readClosing, ({ ctx, actor, query }) => readClosing(ctx, actor, query.month)),

  serve(earnings.exportEarnings, (call) => documents.exportEarnings(call, call.query)),
  serve(earnings.exportMonthStatement, (call) => documents.exportMonthStatement(call, call.query.month)),
  serve(earnings.exportYearSummary, (call) => documents.exportYearSummary(call, call.query.year)),
  serve(earnings.exportReceipt, (call) => documents.exportReceipt(call, call.params.id)),
  serve(earnings.exportTransferReceipt, (call) => documents.exportTransferReceipt(call, call.params.id)),
  serve(earnings.exportStatement, (call) => documents.exportStatement(call, call.query)),

  serve(history.readCalendar, async ({ ctx, actor, query }) => ({ days: await countDays(ctx, actor, query) })),
  serve(history.readHistoryPlaces, async ({ ctx, actor }) => ({ places: await listHistoryPlaces(ctx, actor) })),
  serve(history.readAllocationPayouts, ({ ctx, actor, params }) => readAllocationPayouts(ctx, actor, params.id)),
  serve(history.readAllocationRatings, ({ ctx, actor, params }) => readAllocationRatings(ctx, actor, params.id)),
];
