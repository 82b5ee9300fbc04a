import type { Refusal } from "@/shared/rules/refusal";
import type { Schedule } from "@/shared/rules/schedule";
import type { Specialty } from "@/shared/rules/vocabulary";

interface Terms extends Schedule {
  siteId: string;
  specialty: Specialty;
  payCents: number;
  slots: number;
}

type Texts = Record<"description" | "requirements", string>;

/** What a professional agrees to by applying, besides the pay. */
const agreedTerms = ["siteId", "specialty", "startsAt", "endsAt"] as const;

function changedTerm(before: Terms, after: Terms): keyof Terms | undefined {
  return agreedTerms.find((term) => before[term].valueOf() !== after[term].valueOf());
}

/** Whether those who applied on the old terms must be asked again. */
export function withdrawsApplicants(before: Terms, after: Terms): boolean {
  return changedTerm(before, after) !== undefined || after.payCents < before.payCents;
}

/** Whether the words that a professional prepares by have changed. */
export function changesTexts(before: Texts, after: Texts): boolean {
  return before.description !== after.description || before.requirements !== after.requirements;
}

/** The first change that a confirmed professional is protected from, and its field. */
export function editRefusal(
  before: Terms & { taken: number; started?: boolean },
  after: Terms,
): { field: keyof Terms; refusal: Refusal } | undefined {
  if (before.taken === 0) return undefined;
  const frozen = changedTerm(before, after);
  if (frozen) return { field: frozen, refusal: { code: "term_frozen" } };
  if (before.started && after.payCents !== before.payCents)
    return { field: "payCents", refusal: { code: "pay_frozen" } };
  const lowered = (["payCents", "slots"] as const).find((term) => after[term] < before[term]);
  return lowered && { field: lowered, refusal: { code: "only_rises" } };
}
