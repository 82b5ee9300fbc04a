import { useIsFocused } from "@react-navigation/native";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Uncovered } from "@/components/allocations/uncovered";
import { AskManager } from "@/components/attendance/ask-manager";
import { DeliveryNote } from "@/components/attendance/delivery-note";
import { RunningClock } from "@/components/attendance/running-clock";
import { StoppedClock } from "@/components/attendance/stopped-clock";
import { WaitingClock } from "@/components/attendance/waiting-clock";
import { CantCome } from "@/components/cover/cant-come";
import { LocationHelp } from "@/components/places/location-help";
import { PretendPosition } from "@/components/places/pretend-position";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { useMe } from "@/hooks/accounts";
import type { CurrentAllocation } from "@/hooks/attendance";
import { useClocking, useDelivery } from "@/hooks/check-in";
import { useFormat } from "@/hooks/format";
import { useNow } from "@/hooks/now";
import { claimedArrival, dateOrNull, mayStillBeWorking, stageOf, termsOf } from "@/lib/allocation-times";
import { awaitsArrival, awaitsLeaving } from "@/shared/rules/attendance";
import { checkInOpensAt } from "@/shared/rules/check-in";

/** The clock card in its three states, and under it whatever the professional should know or do next. */
export function TimeClock({ allocation }: { allocation: CurrentAllocation }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(5000);
  const { id, status, checkInAt, checkOutAt } = allocation;
  const terms = termsOf(allocation);
  const stage = stageOf(allocation, now);
  const delivery = useDelivery(id);

  const canCheckIn = (stage === "expected" || stage === "working") && awaitsArrival(allocation) && now <= terms.endsAt;
  const closedForHer = stage === "closed" && awaitsLeaving(allocation);
  const needsPosition = canCheckIn || stage === "working";
  const clocking = useClocking(allocation, {
    home: useMe().professional?.homePoint ?? undefined,
    following: useIsFocused() && needsPosition,
  });
  const checkIn = { busy: clocking.isLocating, onPress: () => void clocking.tap("check_in") };

  function clock(): ReactElement {
    const since = dateOrNull(checkInAt) ?? claimedArrival(allocation);
    if (stage === "working" && since)
      return <RunningClock allocation={allocation} checkInAt={since} clocking={clocking} />;
    if (stage !== "expected") return <StoppedClock allocation={allocation} />;
    const variant = now < checkInOpensAt(terms) ? "secondary" : "primary";
    return (
      <WaitingClock allocation={allocation} clocking={clocking} now={now}>
        {canCheckIn && <Button {...checkIn} label={t("attendance.checkIn")} variant={variant} />}
      </WaitingClock>
    );
  }

  const problem = needsPosition ? clocking.problem : undefined;
  return (
    <>
      {clock()}
      <DeliveryNote allocationId={id} />
      {!delivery && needsPosition && !problem && <Note icon={MapPin} text={t("attendance.delivery.promise")} />}
      {problem && <LocationHelp problem={problem} onRetry={clocking.retryLocation} />}
      {stage === "expected" && status === "no_show" && canCheckIn && (
        <Note tone="waiting" text={t("attendance.clock.noShow")} />
      )}
      {stage === "expected" && checkOutAt !== null && (
        <Note
          tone="waiting"
          text={t("attendance.clock.arrivalMissing", { time: format.time(checkOutAt, allocation.shift.site.timeZone) })}
        />
      )}
      {closedForHer && <Note tone="waiting" text={t("attendance.clock.autoClosed")} />}
      {mayStillBeWorking(allocation, now) && (
        <Button
          label={t("attendance.clock.leavingNow")}
          busy={clocking.isLocating}
          onPress={() => void clocking.tap("check_out")}
        />
      )}
      <Uncovered allocation={allocation} />
      {needsPosition && <PretendPosition withSite />}
      <AskManager allocation={allocation} />
      {stage === "expected" && <CantCome allocation={allocation} />}
      {stage === "working" && canCheckIn && (
        <Note
          icon={MapPin}
          text={t("attendance.ask.gpsToo")}
          action={{ ...checkIn, label: t("attendance.ask.useGps") }}
        />
      )}
    </>
  );
}
