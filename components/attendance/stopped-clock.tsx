import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Hero } from "@/components/ui/hero";
import { Rows } from "@/components/ui/rows";
import { StatusBadge } from "@/components/ui/status-badge";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import type { CurrentAllocation } from "@/hooks/attendance";
import { useFormat } from "@/hooks/format";
import { formatDuration, formatMoney } from "@/shared/locales/format";

/** The clock once there is nothing left to tap: the amount and how it was reached, or the cancellation. */
export function StoppedClock({ allocation }: { allocation: CurrentAllocation }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, status, unsent, checkInAt, checkOutAt, minutesWorked, amountCents, autoApproveAt } = allocation;
  const { timeZone } = allocation.shift.site;
  const cancelled = status === "cancelled";
  const time = (label: string, at: string | null): { label: string; value: string } | null =>
    at === null ? null : { label, value: format.moment(at, timeZone) };
  return (
    <Hero pale>
      <View className="items-center gap-2">
        <StatusBadge status={status} label={unsent && !cancelled ? t("attendance.clock.unsent") : undefined} />
        {amountCents !== null && <Text variant="amount">{formatMoney(amountCents)}</Text>}
        {cancelled && (
          <Text tone="quiet" center>
            {t(checkInAt || unsent ? "attendance.clock.cancelledButKept" : "attendance.clock.cancelled")}
          </Text>
        )}
      </View>
      {checkInAt && (
        <Rows
          rows={[
            minutesWorked !== null && { label: t("attendance.clock.worked"), value: formatDuration(minutesWorked) },
            time(t("attendance.kind.check_in"), checkInAt),
            time(t("attendance.kind.check_out"), checkOutAt),
            status === "checked_out" && !unsent && time(t("attendance.clock.approvalBy"), autoApproveAt),
          ]}
        />
      )}
      {!cancelled && !unsent && !allocation.rated && (
        <Button label={t("attendance.clock.rate")} onPress={() => router.push(`/rate/${id}`)} />
      )}
    </Hero>
  );
}
