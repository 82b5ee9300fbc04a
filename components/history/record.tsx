import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Evidence } from "@/components/allocations/evidence";
import { Timeline } from "@/components/allocations/timeline";
import { Uncovered } from "@/components/allocations/uncovered";
import { HoursActions } from "@/components/approvals/hours-actions";
import { AskManager } from "@/components/attendance/ask-manager";
import { DeliveryNote } from "@/components/attendance/delivery-note";
import { AllocationCover } from "@/components/cover/allocation-cover";
import { AwardExtraButton } from "@/components/extras/award-extra-button";
import { AwardLines } from "@/components/extras/award-lines";
import { Overpaid } from "@/components/extras/overpaid";
import { OvertimeOffer } from "@/components/extras/overtime-offer";
import { askedOvertime } from "@/components/extras/overtime-question";
import { CheckInButton } from "@/components/feed/confirmed-panel";
import { SiteContact } from "@/components/feed/site-contact";
import { RecordHero } from "@/components/history/record-hero";
import { RecordPayouts } from "@/components/history/record-payouts";
import { RecordRatings } from "@/components/history/record-ratings";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Note } from "@/components/ui/note";
import { Section } from "@/components/ui/section";
import { useMe } from "@/hooks/accounts";
import type { CurrentAllocation } from "@/hooks/attendance";
import { useNow } from "@/hooks/now";
import { claimedArrival, mayStillBeWorking, stageOf, termsOf, waitingRequests } from "@/lib/allocation-times";

type Props = { allocation: CurrentAllocation };

function ProfessionalsNextStep({ allocation }: Props): ReactElement {
  const now = useNow(60_000);
  const stage = stageOf(allocation, now);
  const canClock = stage === "working" || (stage === "expected" && now <= termsOf(allocation).endsAt);
  return (
    <>
      <DeliveryNote allocationId={allocation.id} untilReceived />
      {(canClock || mayStillBeWorking(allocation, now)) && <CheckInButton allocation={allocation} />}
      {canClock && <SiteContact allocation={allocation} />}
      <OvertimeOffer allocation={allocation} />
    </>
  );
}

/** The one record of an allocation. All three roles read the same facts, and each has its own actions. */
export function AllocationRecord({ allocation }: Props): ReactElement {
  const { t } = useTranslation();
  const { role } = useMe().user;
  const { status, shift, amountCents, awardLines, cancelReason, unsent } = allocation;
  const hasCome = claimedArrival(allocation) !== null;
  const isAsked = waitingRequests(allocation).length > 0 || askedOvertime(allocation) !== undefined;
  const toDecide = role === "org_manager" && (isAsked || status === "checked_out" || status === "disputed");
  const hours = (
    <Section title={t("earnings.stats.hours")}>
      <Card>
        <Evidence allocation={allocation} />
        {role === "professional" && <AskManager allocation={allocation} withCorrections />}
        {!unsent && <HoursActions allocation={allocation} />}
      </Card>
    </Section>
  );
  return (
    <>
      {toDecide && hours}
      <RecordHero allocation={allocation} />
      <Uncovered allocation={allocation} />
      {role === "professional" && <ProfessionalsNextStep allocation={allocation} />}
      {!hasCome && <AllocationCover allocation={allocation} />}
      <Overpaid allocation={allocation} canSettle={role === "org_manager"} />
      {status === "cancelled" && cancelReason ? (
        <Note title={t("earnings.record.cancelled")} text={cancelReason} />
      ) : null}
      {!toDecide && hours}
      <AwardLines allocation={allocation} />
      {role === "org_manager" && <AwardExtraButton allocation={allocation} />}
      {awardLines.some((line) => line.amountCents > 0) && <RecordPayouts allocation={allocation} />}
      {amountCents !== null && !unsent && <RecordRatings allocation={allocation} />}
      <Timeline allocation={allocation} />
      {hasCome && role === "org_manager" && <AllocationCover allocation={allocation} />}
      {role === "org_manager" && (
        <Button
          variant="secondary"
          label={t("earnings.record.shift")}
          onPress={() => router.push(`/org/shifts/${shift.id}`)}
        />
      )}
    </>
  );
}
