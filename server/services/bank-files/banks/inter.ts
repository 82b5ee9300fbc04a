// Source: the Inter remittance and return under src/Cnab/Pagamento in eduardokum/laravel-boleto.
import { standardCodes, type Dialect } from "@/server/services/bank-files/dialect";

/** Inter has one branch, 0001-9. */
const payer = { agreement: null, branch: [53, 57, "9", "1"], branchDigit: [58, 58, "X", "9"] } as const;

export const inter: Dialect = {
  code: "077",
  name: "Inter",
  service: "Pagamentos CNAB 240",
  differences: {
    fileHeader: {
      ...payer,
      bankName: [103, 132, "X", "BANCO INTER"],
      version: [164, 166, "9", "107"],
      density: [167, 171, "9", "1600"],
    },
    batchHeader: { ...payer, version: [14, 16, "9", "046"], streetNumber: null },
    segmentA: {
      clearing: [18, 20, "9"],
      payeeAccount: [29, 42, "9"],
      payeeDocument: [178, 191, "document"],
      payeeInstitution: [192, 201, "9"],
      notice: null,
    },
    segmentB: {
      payeeDocument: null,
      documentKey: [19, 32, "X"],
      message: null,
      pixKey: null,
      keyUnlessDocument: [128, 226, "key"],
    },
    batchTrailer: { debitNotice: null },
    fileTrailer: { accounts: null },
  },
  codes: [{ payee_account: "PD PP", other_holder: "ZI", bad_file: "AS", refused: "PC" }, standardCodes],
};
