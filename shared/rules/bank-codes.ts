import type { Outcome, Rejection } from "@/shared/rules/outcomes";

/** What a code in a bank's return can mean, and whether that is paid, still on the way, or a kind of refusal. */
export const codeMeanings = {
  paid: "paid",
  scheduled: "waits",
  changed: "waits",
  awaiting_signature: "waits",
  awaiting_funds: "waits",
  under_analysis: "waits",
  no_funds: "no_funds",
  cancelled: "payer_fault",
  bad_date: "payer_fault",
  bad_agreement: "payer_fault",
  bad_account: "payer_fault",
  bad_file: "payer_fault",
  batch_refused: "payer_fault",
  not_completed: "passing_fault",
  bad_key: "refused_key",
  payee_account: "refused_key",
  other_holder: "refused_key",
  refused: "other_refusal",
  sent_back: "other_refusal",
} as const satisfies Record<string, "paid" | "waits" | Rejection>;
export type CodeMeaning = keyof typeof codeMeanings;

/** A code as it came, with no meaning if its bank's table lacks it. */
export interface ReadCode {
  code: string;
  meaning: CodeMeaning | null;
}

/** Among several refusals the first of these decides, so that a key is never blamed for the payer's own fault. */
const decidingFirst: Rejection[] = ["no_funds", "payer_fault", "refused_key", "other_refusal", "passing_fault"];

export function isRefusal({ meaning }: ReadCode): boolean {
  return decidingFirst.some((reason) => meaning && codeMeanings[meaning] === reason);
}

/** Only a known refusal that nothing beside it contradicts is a rejection, since a rejection leads to paying again. */
export function outcomeOfCodes(codes: readonly ReadCode[]): Outcome {
  const said = new Set(codes.map(({ meaning }) => meaning && codeMeanings[meaning]));
  const bankCode = codes.map(({ code }) => code).join(" ");
  const reason = decidingFirst.find((candidate) => said.has(candidate));
  if (reason) {
    return said.has("paid") || said.has("waits")
      ? { type: "unclear", bankCode }
      : { type: "rejected", reason, bankCode };
  }
  if (said.has("waits") && !said.has("paid")) return { type: "processing", bankCode };
  // An unknown code after "paid" is a remark. Before it, it may be a refusal with padding.
  if (codes[0]?.meaning === null) return { type: "unclear", bankCode };
  return { type: said.has("paid") ? "paid" : "processing" };
}
