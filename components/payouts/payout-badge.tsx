import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { StatusBadge } from "@/components/ui/status-badge";
import type { PayoutStatus } from "@/shared/rules/vocabulary";

/** Owed is approved and not sent. On the way is sent and not yet confirmed. */
export function PayoutBadge({ status, overdue }: { status: PayoutStatus; overdue?: boolean }): ReactElement {
  const { t } = useTranslation();
  if (overdue) return <Badge tone="bad" label={t("payouts.overdue")} />;
  return <StatusBadge status={status} label={t(`payouts.status.${status}`)} />;
}
