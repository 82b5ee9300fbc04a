import type { CandidacyRow } from "@/server/services/applications/candidacy";
import type { Transaction } from "@/server/services/context";
import { sendNotice, type Message } from "@/server/services/notifications/send-notice";
import type { Audience } from "@/server/services/signals";
import { siteLabel } from "@/server/services/visibility/site";

/** A notice about the shift, worded from the row at hand, which saves reading its site again. */
export function sendCandidacyNotice(
  tx: Transaction,
  { shift, site }: CandidacyRow,
  audience: Audience,
  message: Pick<Message, "notice"> & Partial<Message>,
): Promise<void> {
  const { id: shiftId, specialty, startsAt, payCents } = shift;
  const payload = { shiftId, specialty, startsAt, payCents, site: siteLabel(site, audience), timeZone: site.timeZone };
  return sendNotice(tx, audience, {
    kind: "application_update",
    recordType: "shift",
    recordId: shiftId,
    payload,
    ...message,
  });
}
