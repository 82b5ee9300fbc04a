// Source: ACBr's PagFor, and for Pix the checks that Igor-Ferraz7/Validador-main takes from the bank's manual of June
// 2026. Neither has a table of codes of the bank's own.
import { standardCodes, type Dialect } from "@/server/services/bank-files/dialect";

const payer = { agreement: [33, 41, "9"], product: [42, 45, "9", "0126"], jointDigit: [72, 72, "9"] } as const;

const codes = [231, 240, "9"] as const;

export const bancoDoBrasil: Dialect = {
  code: "001",
  name: "Banco do Brasil",
  service: "Pagamentos CNAB 240",
  branch: { term: "Agência", needsDigit: true },
  // It is also given with the 0126 that follows it in the file.
  agreement: { term: "Número do convênio", length: 9, form: /^(\d{9}(?=0126$)|\d{1,9}$)/ },
  differences: {
    fileHeader: {
      ...payer,
      bankName: [103, 132, "X", "BANCO DO BRASIL SA"],
      version: [164, 166, "9", "003"],
      zeros: [226, 240, "9"],
    },
    batchHeader: { ...payer, version: [14, 16, "9", "003"], codes },
    // Segment A's codes may be zeros or spaces. They stay spaces, so that a line which comes back untouched is not "paid".
    segmentB: {
      keyType: [15, 17, "9"],
      message: null,
      pixKey: null,
      keyUnlessDocument: [128, 226, "key"],
      payeeInstitution: [227, 240, "9"],
    },
    batchTrailer: { codes },
  },
  codes: [standardCodes],
};
