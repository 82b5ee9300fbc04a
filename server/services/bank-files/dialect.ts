import type { Differences } from "@/server/services/bank-files/layout";
import type { CodeMeaning } from "@/shared/rules/bank-codes";

/** For each meaning, the return codes that have it, with spaces between them. */
export type CodeTable = Partial<Record<CodeMeaning, string>>;

/** One bank's way of writing and answering a Pix remittance. */
export interface Dialect {
  code: string;
  name: string;
  /** What its own screens call payments by file. */
  service: string;
  /** What it needs besides the account, each with its own word for it. The first group of `form` is the value. */
  branch?: { term: string; needsDigit: boolean };
  agreement?: { term: string; length: number; form?: RegExp };
  differences: Differences;
  /** The first table that has a code decides its meaning. */
  codes: CodeTable[];
}

/**
 * FEBRABAN's codes, as note G059 of Bradesco's Multipag manual lists them. Those to which some bank gives an opposite
 * sense (AE, BF, PD, ZA) are left to each bank's own table.
 */
export const standardCodes: CodeTable = {
  paid: "00 03",
  scheduled: "BD BE",
  no_funds: "01 HF",
  cancelled: "02",
  bad_date: "AP",
  bad_agreement: "AF HB HC HE",
  bad_account: "AG HD",
  bad_file: "AA AB AC AD AH AI AJ AK AO AQ AR BB BC HG HH HJ HK HL H1 PL",
  batch_refused: "HA HI TA",
  not_completed: "PA PB",
  bad_key: "PJ PM PN",
  payee_account: "AM AN PC PE",
  other_holder: "AT PF PG",
  refused: "AL BG PH PI",
};
