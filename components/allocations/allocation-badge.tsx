import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { UncoveredBadge } from "@/components/credentials/uncovered-warning";
import { StandingBadge } from "@/components/history/standing-badge";
import { Badge } from "@/components/ui/badge";
import { waitingRequests } from "@/lib/allocation-times";
import type { Allocation } from "@/shared/contracts/allocations";

/** The status, unless it would mislead: someone whose time waits for the manager is not yet a no-show. */
export function AllocationBadge({ allocation }: { allocation: Allocation & { unsent?: boolean } }): ReactElement {
  const { t } = useTranslation();
  const { status, unsent } = allocation;
  if (unsent && status !== "cancelled") return <Badge tone="waiting" label={t("attendance.clock.unsent")} />;
  if (waitingRequests(allocation).length > 0) return <Badge tone="waiting" label={t("attendance.request.badge")} />;
  if (status === "confirmed" && !allocation.covered) return <UncoveredBadge />;
  return <StandingBadge allocation={allocation} />;
}
