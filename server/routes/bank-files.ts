import { serve } from "@/server/http/serve";
import { readBankDetails, saveBankDetails } from "@/server/services/bank-files/bank-details";
import { downloadRemittance } from "@/server/services/bank-files/downloads";
import { listBankFiles, readBankFile } from "@/server/services/bank-files/queries";
import { createBankFile, replaceBankFile, voidBankFile } from "@/server/services/bank-files/remittances";
import { applyReturn, previewReturn } from "@/server/services/bank-files/returns";
import { found } from "@/server/services/refused";
import * as contracts from "@/shared/contracts/bank-files";

export const bankFileRoutes = [
  serve(contracts.readBankDetails, ({ ctx, actor }) => readBankDetails(ctx, actor)),
  serve(contracts.saveBankDetails, ({ ctx, actor, body }) => saveBankDetails(ctx, actor, body)),
  serve(contracts.listBankFiles, ({ ctx, actor, query }) => listBankFiles(ctx, actor, query)),
  serve(contracts.createBankFile, ({ ctx, actor, body }) => createBankFile(ctx, actor, body.payoutIds)),
  serve(contracts.readBankFile, ({ ctx, actor, params }) => readBankFile(ctx, actor, params.id)),
  serve(contracts.downloadRemittance, ({ ctx, actor, params }) => downloadRemittance(ctx, actor, params.id)),
  serve(contracts.voidBankFile, ({ ctx, actor, params, body }) =>
    voidBankFile(ctx, actor, params.id, body.cancelledAtBank),
  ),
  serve(contracts.replaceBankFile, ({ ctx, actor, params }) => replaceBankFile(ctx, actor, params.id)),
  serve(contracts.previewReturn, ({ ctx, actor, files }) => previewReturn(ctx, actor, found(files[0]))),
  serve(contracts.applyReturn, ({ ctx, actor, files }) => applyReturn(ctx, actor, found(files[0]))),
];
