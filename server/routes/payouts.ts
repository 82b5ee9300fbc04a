import { serve } from "@/server/http/serve";
import { changePixKey } from "@/server/services/payouts/pix-key";
import { listPayouts, readPayout } from "@/server/services/payouts/queries";
import { chooseRail, readRailChoice, sendAgain } from "@/server/services/payouts/rail-choice";
import * as contracts from "@/shared/contracts/payouts";

export const payoutRoutes = [
  serve(contracts.listPayouts, ({ ctx, actor, query }) => listPayouts(ctx, actor, query)),
  serve(contracts.readPayout, ({ ctx, actor, params }) => readPayout(ctx, actor, params.id)),
  serve(contracts.retryPayout, async ({ ctx, actor, params }) => {
    await sendAgain(ctx, actor, params.id);
    return readPayout(ctx, actor, params.id);
  }),
  serve(contracts.changePixKey, ({ ctx, actor, body }) => changePixKey(ctx, actor, body)),
  serve(contracts.readRailChoice, ({ ctx, actor }) => readRailChoice(ctx, actor)),
  serve(contracts.chooseRail, ({ ctx, actor, body }) => chooseRail(ctx, actor, body.rail)),
];
