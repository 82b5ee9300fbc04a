// Source: ACBr's PagFor, and the checks and codes that Igor-Ferraz7/Validador-main takes from Santander's manual
// YLEC_2403, version 11.7.
import { standardCodes, type Dialect } from "@/server/services/bank-files/dialect";

const payer = {
  agreementBank: [33, 36, "9", "33"],
  agreementBranch: [37, 40, "9"],
  agreement: [41, 52, "9"],
} as const;

export const santander: Dialect = {
  code: "033",
  name: "Santander",
  service: "Pagamento a Fornecedores",
  branch: { term: "Agência", needsDigit: false },
  // It is also given whole, after 0033 and the branch.
  agreement: { term: "Número do convênio", length: 12, form: /^(?:0033\d{4}(?=\d{12}))?(\d{1,12})$/ },
  differences: {
    fileHeader: {
      ...payer,
      bankName: [103, 132, "X", "BANCO SANTANDER"],
      version: [164, 166, "9", "060"],
      codes: [231, 240, "X"],
    },
    batchHeader: { ...payer, version: [14, 16, "9", "031"] },
    segmentB: { payeeInstitution: [233, 240, "9"] },
    fileTrailer: { accounts: null },
  },
  codes: [
    {
      awaiting_signature: "B1 B3 ZV",
      cancelled: "BF",
      bad_date: "HU",
      bad_agreement: "AE",
      payee_account: "PD",
      sent_back: "ZA Z0 Z1 Z2 Z3 Z6 Z7 Z8 Z9",
    },
    standardCodes,
  ],
};
