import { serve, type Call } from "@/server/http/serve";
import { found } from "@/server/services/refused";
import { copyRota } from "@/server/services/rota/copy";
import { exportRota } from "@/server/services/rota/export";
import { importRota, previewImport, type Upload } from "@/server/services/rota/import";
import { cancelMany, confirmMany, offerMany, publishMany } from "@/server/services/rota/many";
import { readRota } from "@/server/services/rota/read-rota";
import { listWaitingApplicants } from "@/server/services/rota/waiting-applicants";
import * as contracts from "@/shared/contracts/rota";
import * as imports from "@/shared/contracts/rota-imports";

function uploadIn({
  files,
  body,
  language,
}: Pick<Call<typeof imports.importRota>, "files" | "body" | "language">): Upload {
  return { file: found(files[0]), answers: body, language };
}

export const rotaRoutes = [
  serve(contracts.readRota, ({ ctx, actor, query }) => readRota(ctx, actor, query)),
  serve(contracts.exportRota, ({ ctx, actor, query, language }) => exportRota(ctx, actor, query, language)),
  serve(contracts.copyRota, ({ ctx, actor, body }) => copyRota(ctx, actor, body)),
  serve(contracts.publishMany, ({ ctx, actor, body, language }) => publishMany(ctx, actor, body, language)),
  serve(contracts.cancelMany, ({ ctx, actor, body, language }) => cancelMany(ctx, actor, body, language)),
  serve(contracts.offerMany, ({ ctx, actor, body, language }) => offerMany(ctx, actor, body, language)),
  serve(contracts.listWaitingApplicants, ({ ctx, actor, query }) => listWaitingApplicants(ctx, actor, query)),
  serve(contracts.confirmMany, ({ ctx, actor, body, language }) =>
    confirmMany(ctx, actor, body.applicationIds, language),
  ),
  serve(imports.previewImport, (call) => previewImport(call.ctx, call.actor, uploadIn(call))),
  serve(imports.importRota, (call) => importRota(call.ctx, call.actor, uploadIn(call))),
];
