import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { StatusBadge } from "@/components/ui/status-badge";
import { statusTone, type StatusTone } from "@/components/ui/status-tone";
import type { Allocation } from "@/shared/contracts/allocations";
import { payStandingOf, type PayStanding } from "@/shared/rules/earnings";

const tones: Record<PayStanding, StatusTone> = { overdue: "bad", owed: "waiting", on_the_way: "underway" };

/** While the hours are open, their status says more than a debt that is not yet overdue. */
export function standingOf(allocation: Allocation): PayStanding | undefined {
  const { status, awardedCents, overpaidCents, returnedCents, paidCents } = allocation;
  const standing = payStandingOf({
    ...allocation,
    unpaidCents: awardedCents + overpaidCents + returnedCents - paidCents,
  });
  return status === "approved" || standing === "overdue" ? standing : undefined;
}

export function standingTone(allocation: Allocation): StatusTone {
  const standing = standingOf(allocation);
  return standing ? tones[standing] : statusTone(allocation.status);
}

/** An allocation's status, with "approved" replaced by where its money stands. */
export function StandingBadge({ allocation }: { allocation: Allocation }): ReactElement {
  const { t } = useTranslation();
  const standing = standingOf(allocation);
  if (!standing) return <StatusBadge status={allocation.status} />;
  return <Badge label={t(`earnings.standing.${standing}`)} tone={tones[standing]} />;
}
