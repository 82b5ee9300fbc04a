import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Evidence } from "@/components/allocations/evidence";
import { Timeline } from "@/components/allocations/timeline";
import { HoursActions } from "@/components/approvals/hours-actions";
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
import { useNow } from "@/hooks/now";
import type { Allocation } from "@/shared/contracts/allocations";

/** The one record of an allocation. All three roles read the same facts, and each has its own actions. */
export function AllocationRecord({ allocation }: { allocation: Allocation }): ReactElement {
  const { t } = useTranslation();
  const { role } = useMe().user;
  const now = useNow(60_000);
  const { status, shift, amountCents, awardedCents, cancelReason } = allocation;
  const isCurrent =
    status === "confirmed" || status === "checked_in" || (status === "no_show" && now <= new Date(shift.endsAt));
  return (
    <>
      <RecordHero allocation={allocation} />
      {role === "professional" && isCurrent && (
        <>
          <CheckInButton allocation={allocation} />
          <SiteContact allocation={allocation} />
        </>
      )}
      {status === "cancelled" && cancelReason ? (
        <Note title={t("earnings.record.cancelled")} text={cancelReason} />
      ) : null}
      <Section title={t("earnings.stats.hours")}>
        <Card>
          <Evidence allocation={allocation} />
          <HoursActions allocation={allocation} />
        </Card>
      </Section>
      {awardedCents > 0 && <RecordPayouts allocation={allocation} />}
      {amountCents !== null && <RecordRatings allocation={allocation} />}
      <Timeline allocation={allocation} />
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
