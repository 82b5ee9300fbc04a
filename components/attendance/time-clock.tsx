import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AskManager } from "@/components/attendance/ask-manager";
import { DeliveryNote } from "@/components/attendance/delivery-note";
import { RunningClock } from "@/components/attendance/running-clock";
import { StoppedClock } from "@/components/attendance/stopped-clock";
import { WaitingClock } from "@/components/attendance/waiting-clock";
import { LocationHelp } from "@/components/places/location-help";
import { PretendPosition } from "@/components/places/pretend-position";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { useMe } from "@/hooks/accounts";
import { termsOf, type CurrentAllocation } from "@/hooks/attendance";
import { dismissRefusals, useClocking, useDelivery, useLateRefusal } from "@/hooks/check-in";
import { useNow } from "@/hooks/now";
import { useTimeRequests } from "@/hooks/time-requests";
import { awaitsArrival, awaitsLeaving } from "@/shared/rules/attendance";
import { checkInOpensAt } from "@/shared/rules/check-in";

/** The clock card in its three states, and under it whatever the professional should know or do next. */
export function TimeClock({ allocation }: { allocation: CurrentAllocation }): ReactElement {
  const { t } = useTranslation();
  const now = useNow(5000);
  const { id, status, checkInAt } = allocation;
  const terms = termsOf(allocation);
  const requests = useTimeRequests().items.filter((request) => request.allocationId === id);
  const arrivalAsked = requests.some(({ kind }) => kind === "check_in");
  const delivery = useDelivery(id);
  const lateRefusal = useLateRefusal();

  const waiting = awaitsArrival(allocation);
  const canCheckIn = waiting && now <= terms.endsAt;
  const canCheckOutUnconfirmed = waiting && arrivalAsked && requests.length === 1 && !allocation.unsent;
  const needsPosition = canCheckIn || status === "checked_in";
  const clocking = useClocking(allocation, {
    home: useMe().professional?.homePoint ?? undefined,
    arrivalAsked,
    following: useIsFocused() && needsPosition,
  });

  function clock(): ReactElement {
    if (status === "checked_in" && checkInAt) {
      return <RunningClock allocation={allocation} checkInAt={new Date(checkInAt)} clocking={clocking} />;
    }
    if (!waiting) return <StoppedClock allocation={allocation} />;
    return (
      <WaitingClock allocation={allocation} clocking={clocking} now={now}>
        {canCheckIn && (
          <Button
            label={t("attendance.checkIn")}
            variant={arrivalAsked || now < checkInOpensAt(terms) ? "secondary" : "primary"}
            busy={clocking.isLocating}
            onPress={() => void clocking.tap("check_in")}
          />
        )}
        {canCheckOutUnconfirmed && (
          <Button
            label={t("attendance.checkOut")}
            variant={now < terms.endsAt ? "secondary" : "primary"}
            busy={clocking.isLocating}
            onPress={() => void clocking.tap("check_out")}
          />
        )}
      </WaitingClock>
    );
  }

  const problem = needsPosition ? clocking.problem : undefined;
  return (
    <>
      {clock()}
      {(delivery || (needsPosition && !problem)) && (
        <DeliveryNote
          delivery={delivery}
          onDismiss={lateRefusal?.allocationId === id ? () => void dismissRefusals(id) : undefined}
        />
      )}
      {problem && <LocationHelp problem={problem} onRetry={clocking.retryLocation} />}
      {status === "no_show" && canCheckIn && <Note tone="waiting" text={t("attendance.clock.noShow")} />}
      {status === "checked_out" && awaitsLeaving(allocation) && (
        <Note tone="waiting" text={t("attendance.clock.autoClosed")} />
      )}
      {needsPosition && <PretendPosition withSite />}
      <AskManager allocation={allocation} requests={requests} delivery={delivery} now={now} />
    </>
  );
}
