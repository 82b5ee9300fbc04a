import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import type { Allocation } from "@/shared/contracts/allocations";
import { minutesOutsideSchedule } from "@/shared/rules/pay";
import { scheduledMinutes, scheduleOf } from "@/shared/rules/schedule";

/** How the amount follows from the minutes. Nothing until there is an amount. */
export function Arithmetic({ allocation }: { allocation: Allocation }): ReactElement | null {
  const { t } = useTranslation();
  const { shift, amountCents, minutesWorked, checkInAt, checkOutAt } = allocation;
  const minutes = allocation.approvedAt ? allocation.awardedMinutes : minutesWorked;
  if (amountCents === null || minutes === null) return null;

  const schedule = scheduleOf(shift);
  const scheduled = scheduledMinutes(schedule);
  const outside =
    checkInAt && checkOutAt ? minutesOutsideSchedule(schedule, new Date(checkInAt), new Date(checkOutAt)) : 0;
  const sum = { minutes: Math.min(minutes, scheduled), scheduled, payCents: shift.payCents, amountCents };
  return (
    <View className="gap-1">
      <Text variant="label">
        {t(minutes >= scheduled ? "approvals.arithmetic.whole" : "approvals.arithmetic.part", sum)}
      </Text>
      {minutesWorked !== null && minutesWorked !== minutes && (
        <Text variant="detail" tone="quiet">
          {t("approvals.arithmetic.decided", { minutes: minutesWorked })}
        </Text>
      )}
      {outside > 0 && (
        <Text variant="detail" tone="quiet">
          {t("approvals.arithmetic.outside", { minutes: outside })}
        </Text>
      )}
    </View>
  );
}
