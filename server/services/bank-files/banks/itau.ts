// Source: the SISPAG records and codes in wlrsilveira/cnab-sispag, compared with ACBr's PagFor and
// eduardokum/laravel-boleto.
import type { Dialect } from "@/server/services/bank-files/dialect";

const payer = { agreement: null, branchDigit: null, accountDigit: [72, 72, "X"] } as const;

/** A segment B repeats the number of its segment A. */
const numbered = { sequence: null, paymentNumber: [9, 13, "9"] } as const;

export const itau: Dialect = {
  code: "341",
  name: "Itaú",
  service: "SISPAG",
  branch: { term: "Agência", needsDigit: false },
  differences: {
    fileHeader: {
      ...payer,
      version: [15, 17, "9", "080"],
      bankName: [103, 132, "X", "BANCO ITAU SA"],
      fileNumber: null,
      zeros: [158, 166, "9"],
    },
    batchHeader: { ...payer, version: [14, 16, "9", "040"] },
    segmentA: {
      ...numbered,
      currency: [102, 104, "X", "REA"],
      currencyQuantity: null,
      payeeInstitution: [105, 112, "9"],
      byKey: [113, 114, "9", "04"],
      zeros: [115, 119, "9"],
      bankDocument: [198, 203, "9"],
      payeeDocument: [204, 217, "document"],
    },
    segmentB: { ...numbered, message: [63, 127, "X"], pixKey: [128, 227, "key"] },
    batchTrailer: { debitNotice: null },
    fileTrailer: { accounts: null },
  },
  // Itaú has a table of its own. Only the Pix refusals, which it lacks, are FEBRABAN's.
  codes: [
    {
      paid: "00 FC FD",
      scheduled: "BD BE",
      changed: "AE IR LA",
      no_funds: "01 HF SS",
      cancelled: "02 CE LC NA",
      bad_date: "AP",
      bad_file: "AG AH AJ AO AQ AR BC CK IM",
      batch_refused: "HA HM TA",
      payee_account: "AL AM AN",
      other_holder: "BI CD TI",
      refused: "NR RJ",
      sent_back: "DV",
    },
    { not_completed: "PA PB", bad_key: "PJ PM PN", other_holder: "PF PG" },
  ],
};
