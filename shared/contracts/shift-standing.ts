import { z } from "zod";
import { clashes } from "@/shared/rules/feed";
import { invitationKinds } from "@/shared/rules/team";

/** How a shift fits with the caller's other hours. Neither field stops an application. */
export const shiftFit = z.object({
  clash: z.enum(clashes).nullable(),
  /** The minutes that she would work in a row with it, when that is more than 24 h. */
  longRunMinutes: z.int().nullable(),
});
export type ShiftFit = z.output<typeof shiftFit>;

/** The fields of a shift that only a professional gets. */
export const ownStanding = shiftFit.extend({ invitation: z.enum(invitationKinds).nullable() }).partial().shape;
