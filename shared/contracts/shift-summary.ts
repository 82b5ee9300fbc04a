import { z } from "zod";
import { reputation } from "@/shared/contracts/accounts";
import { id, instant, point } from "@/shared/contracts/fields";
import { siteKinds } from "@/shared/rules/sites";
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
  /** The day on which the organisation promises to pay. Null when it pays on approval. */
  payDate: z.string().nullable(),
  site: z.object({
    id,
    kind: z.enum(siteKinds),
    /**
     * True for a home at which the caller is not confirmed. `name` and `address` then give only the neighbourhood and
     * the town, and `point` is the middle of a square about 1 km wide.
     */
    rough: z.boolean(),
    name: z.string(),
    address: z.string(),
    neighbourhood: z.string().nullable(),
    town: z.string(),
    uf: z.enum(ufs),
    timeZone: z.string(),
    point,
    geofenceM: z.int(),
  }),
  organisation: z.object({ id, legalName: z.string(), ...reputation }),
});
export type ShiftSummary = z.output<typeof shiftSummary>;
