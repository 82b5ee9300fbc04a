import { withdrawsApplicants } from "@/shared/rules/shift-edit";

type Terms = Parameters<typeof withdrawsApplicants>[0];

const terms = ["pay", "hours", "site", "specialty"] as const;
export type ChangedTerm = (typeof terms)[number];

/** What a professional must see again before applying, given the terms that she saw. A rise in pay is not among them. */
export function changedTerms(seen: Terms, { payCents, startsAt, endsAt, siteId, specialty }: Terms): ChangedTerm[] {
  const now = { pay: { payCents }, hours: { startsAt, endsAt }, site: { siteId }, specialty: { specialty } };
  return terms.filter((term) => withdrawsApplicants(seen, { ...seen, ...now[term] }));
}
