import { guesserAddress } from "@/server/http/client-address";
import { handOver } from "@/server/http/refresh-cookie";
import { serve } from "@/server/http/serve";
import { deleteAccount } from "@/server/services/deletion/delete-account";
import { previewDeletion } from "@/server/services/deletion/preview";
import { gatherMyData } from "@/server/services/deletion/my-data";
import { askForResetCode, changePassword, resetPassword } from "@/server/services/accounts/password-reset";
import * as contracts from "@/shared/contracts/accounts";

export const accountRoutes = [
  serve(contracts.askForResetCode, ({ ctx, body, language }) => askForResetCode(ctx, body.email, language)),
  serve(contracts.resetPassword, async (call) =>
    handOver(call, await resetPassword(call.ctx, call.body, guesserAddress(call.request))),
  ),
  serve(contracts.changePassword, ({ ctx, actor, body }) => changePassword(ctx, actor, body), { endsSignIns: true }),
  serve(contracts.downloadMyData, async ({ ctx, actor }) => ({
    content: JSON.stringify(await gatherMyData(ctx, actor), null, 2),
    contentType: "application/json",
    fileName: "plantonista.json",
  })),
  serve(contracts.previewDeletion, ({ ctx, actor }) => previewDeletion(ctx, actor)),
  serve(contracts.deleteMe, ({ ctx, actor, body }) => deleteAccount(ctx, actor, body.password), { endsSignIns: true }),
];
