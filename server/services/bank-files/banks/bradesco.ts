// Source: Bradesco's "Manual de Procedimentos Multipag (240 Posições)", version 6 of July 2023, and its table of
// return codes.
import { standardCodes, type Dialect } from "@/server/services/bank-files/dialect";

export const bradesco: Dialect = {
  code: "237",
  name: "Bradesco",
  service: "Multipag",
  branch: { term: "Agência", needsDigit: true },
  agreement: { term: "Código do convênio", length: 20 },
  differences: {
    fileHeader: {
      bankName: [103, 132, "X", "BRADESCO"],
      version: [164, 166, "9", "089"],
      density: [167, 171, "9", "1600"],
      pix: [172, 174, "X", "PIX"],
    },
    batchHeader: { version: [14, 16, "9", "045"], debitsAccount: [223, 224, "9", "01"] },
    // A key says neither the payee's institution nor the kind of account, so they are zeros and "current account".
    segmentA: {
      payeeDocument: [178, 191, "document"],
      payeeInstitution: [192, 199, "9"],
      payeeAccountKind: [200, 201, "9", "01"],
    },
    segmentB: { pixKey: null, keyUnlessDocument: [128, 226, "key"], payeeInstitution: [227, 240, "9"] },
  },
  codes: [{ changed: "ZA", scheduled: "5A", cancelled: "BF", bad_agreement: "AE", payee_account: "PD" }, standardCodes],
};
