import { z } from "zod";
import { categories, councilTypes, ufs } from "@/shared/rules/vocabulary";

/** All that an organisation sees of a credential. */
export const credentialBadge = z.object({
  councilType: z.enum(councilTypes),
  councilName: z.string().nullable(),
  category: z.enum(categories).nullable(),
  councilUf: z.enum(ufs).nullable(),
  councilNumber: z.string().nullable(),
  /** The date of the reviewer's check. Null unless the credential is approved. */
  checkedOn: z.string().nullable(),
  identityOnly: z.boolean(),
});
export type Badge = z.output<typeof credentialBadge>;
