// Source: Sicoob's "Guia de Importação de Arquivos CNAB 240", as gdiascabral/comprovantes-mais-controle transcribes it,
// compared with eduardokum/laravel-boleto and ACBr's PagFor.
import { standardCodes, type Dialect } from "@/server/services/bank-files/dialect";

export const sicoob: Dialect = {
  code: "756",
  name: "Sicoob",
  service: "Sicoobnet Empresarial",
  branch: { term: "Agência", needsDigit: true },
  agreement: { term: "Número do convênio", length: 20 },
  differences: {
    fileHeader: {
      bankName: [103, 132, "X", "SICOOB"],
      version: [164, 166, "9", "087"],
      density: [167, 171, "9", "1600"],
    },
    batchHeader: { version: [14, 16, "9", "045"], debitsAccount: [223, 224, "9", "01"] },
    segmentA: { transferPurpose: [220, 224, "9"], payeeAccountKind: [216, 217, "9", "01"] },
    segmentB: { zeros: [227, 232, "9"] },
  },
  codes: [
    // ACBr reads PB, not PD, as the wait for a signature. Both wait here, since a mistake that way pays nobody twice.
    { awaiting_signature: "PD PB", under_analysis: "BS", awaiting_funds: "HF", scheduled: "68", cancelled: "BF" },
    standardCodes,
  ],
};
