import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { CardHeading } from "@/components/ui/card-heading";
import { Hero } from "@/components/ui/hero";
import { Note } from "@/components/ui/note";
import { useCurrentAllocations, type CurrentAllocation } from "@/hooks/attendance";
import { useHasUnsent, useLateRefusal } from "@/hooks/check-in";
import { useFormat } from "@/hooks/format";
import { useNow } from "@/hooks/now";
import { claimedArrival, stageOf, termsOf } from "@/lib/allocation-times";
import { checkInWindowRefusal } from "@/shared/rules/check-in";

function ShiftNow({ allocation }: { allocation: CurrentAllocation }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, shift } = allocation;
  const checkInAt = claimedArrival(allocation);
  const { name, timeZone } = shift.site;
  const state = checkInAt
    ? t("attendance.ready.running", { time: format.time(checkInAt, timeZone) })
    : t("attendance.ready.open", { hours: format.hours(shift, timeZone) });
  return (
    <Hero>
      <CardHeading title={name} subtitle={state} />
      <Button
        variant="white"
        label={t(checkInAt ? "attendance.ready.goToCheckOut" : "attendance.ready.goToCheckIn")}
        onPress={() => router.push(`/check-in/${id}`)}
      />
    </Hero>
  );
}

/** What needs the professional now: a shift to check in to or out of, or a tap that went wrong or is still unsent. */
export function ReadyShiftCard(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { items } = useCurrentAllocations();
  const refused = useLateRefusal();
  const hasUnsent = useHasUnsent();
  function isReady(allocation: CurrentAllocation): boolean {
    const stage = stageOf(allocation, now);
    return stage === "working" || (stage === "expected" && !checkInWindowRefusal(termsOf(allocation), now));
  }
  return (
    <>
      {refused && (
        <Note
          tone="error"
          title={t(`attendance.delivery.refused.${refused.deed}`)}
          text={refused.message}
          action={{
            label: t("attendance.ready.sortOut"),
            onPress: () => router.push(`/check-in/${refused.allocationId}`),
          }}
        />
      )}
      {items.filter(isReady).map((allocation) => (
        <ShiftNow key={allocation.id} allocation={allocation} />
      ))}
      {hasUnsent && <Note tone="waiting" text={t("attendance.ready.unsent")} />}
    </>
  );
}
