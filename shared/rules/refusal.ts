import type english from "@/shared/locales/en";

/** A code exists by having a message, so none can reach a person unexplained. */
export type RefusalCode = keyof typeof english.refusals;

export type RefusalDetails = Record<string, string | number | boolean | null>;

/** Why a rule said no. The details fill the code's message and travel in the API's `details`. */
export interface Refusal {
  code: RefusalCode;
  details?: RefusalDetails;
}

/** A value as a person typed it: its canonical form, or the reason that it has none. */
export type Reading<Value> = { value: Value; refusal?: undefined } | { value?: undefined; refusal: Refusal };
