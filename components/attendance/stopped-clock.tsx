import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AllocationBadge } from "@/components/allocations/allocation-badge";
import { OvertimeOffer } from "@/components/extras/overtime-offer";
import { Button } from "@/components/ui/button";
import { Hero } from "@/components/ui/hero";
import { Rows, type Row } from "@/components/ui/rows";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import type { CurrentAllocation } from "@/hooks/attendance";
import { useFormat } from "@/hooks/format";
import { timesOf, waitingRequest } from "@/lib/allocation-times";
import { formatDuration, formatMoney } from "@/shared/locales/format";
import type { EventKind } from "@/shared/rules/hours";

/** The clock once there is nothing left to tap: the amount and how it was reached, what waits, or the cancellation. */
export function StoppedClock({ allocation }: { allocation: CurrentAllocation }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, status, unsent, checkInAt, checkOutAt, autoApproveAt, extraCents } = allocation;
  const { timeZone } = allocation.shift.site;
  const cancelled = status === "cancelled";
  const { requested, openQuestions } = timesOf(allocation);
  const waiting = openQuestions.length > 0;
  const minutes = requested?.minutes ?? allocation.minutesWorked;
  const amountCents = requested?.amountCents ?? allocation.amountCents;

  function end(kind: EventKind, recordedAt: string | null): Row | null {
    const asked = waitingRequest(allocation, kind);
    const at = asked?.at ?? recordedAt;
    const label = t(asked ? `attendance.clock.asked.${kind}` : `attendance.kind.${kind}`);
    return at === null ? null : { label, value: format.moment(at, timeZone) };
  }

  return (
    <Hero pale>
      <View className="items-center gap-2">
        <AllocationBadge allocation={allocation} />
        {amountCents !== null && <Text variant="amount">{formatMoney(amountCents + extraCents)}</Text>}
        {waiting && (
          <Text tone="quiet" center>
            {t(requested ? "attendance.clock.leftAndWaiting" : "attendance.clock.leavingMissing")}
          </Text>
        )}
        {cancelled && (
          <Text tone="quiet" center>
            {t(checkInAt || unsent ? "attendance.clock.cancelledButKept" : "attendance.clock.cancelled")}
          </Text>
        )}
      </View>
      {(checkInAt !== null || waiting) && (
        <Rows
          rows={[
            minutes !== null && { label: t("attendance.clock.worked"), value: formatDuration(minutes) },
            end("check_in", checkInAt),
            end("check_out", checkOutAt),
            extraCents > 0 && { label: t("extras.included"), value: formatMoney(extraCents) },
            status === "checked_out" &&
              autoApproveAt !== null &&
              !unsent &&
              !waiting && { label: t("attendance.clock.approvalBy"), value: format.moment(autoApproveAt, timeZone) },
          ]}
        />
      )}
      <OvertimeOffer allocation={allocation} />
      {allocation.amountCents !== null && !unsent && !allocation.rated && (
        <Button variant="secondary" label={t("attendance.clock.rate")} onPress={() => router.push(`/rate/${id}`)} />
      )}
    </Hero>
  );
}
