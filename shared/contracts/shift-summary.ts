import { z } from "zod";
import { reputation } from "@/shared/contracts/accounts";
import { id, instant, point } from "@/shared/contracts/fields";
import { shiftStatuses, specialties, ufs } from "@/shared/rules/vocabulary";

/** A shift's terms and place, as every list and record that mentions it carries them. */
export const shiftSummary = z.object({
  id,
  orgId: id,
  siteId: id,
  specialty: z.enum(specialties),
  startsAt: instant,
  endsAt: instant,
  siteDate: z.string(),
  payCents: z.int(),
  slots: z.int(),
  taken: z.int(),
  /** The organisation's flag. A start within 12 hours also makes a shift urgent: see `isUrgent`. */
  urgent: z.boolean(),
  status: z.enum(shiftStatuses),
  site: z.object({
    id,
    name: z.string(),
    address: z.string(),
    town: z.string(),
    uf: z.enum(ufs),
    timeZone: z.string(),
    point,
    geofenceM: z.int(),
  }),
  organisation: z.object({ id, legalName: z.string(), ...reputation }),
});
export type ShiftSummary = z.output<typeof shiftSummary>;
