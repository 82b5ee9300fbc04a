import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AllocationBadge } from "@/components/allocations/allocation-badge";
import { UncoveredWarning } from "@/components/credentials/uncovered-warning";
import { AddToCalendar } from "@/components/feed/add-to-calendar";
import { SiteContact } from "@/components/feed/site-contact";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { useFormat } from "@/hooks/format";
import { claimedArrival } from "@/lib/allocation-times";
import type { Allocation } from "@/shared/contracts/allocations";
import { checkInOpensAt } from "@/shared/rules/check-in";

export function ConfirmedPanel({ allocation }: { allocation: Allocation }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, shift } = allocation;
  const moment = format.moment(checkInOpensAt({ startsAt: new Date(shift.startsAt) }), shift.site.timeZone);
  return (
    <Card>
      <CardHeading
        title={t("feed.confirmed.title")}
        subtitle={status === "confirmed" ? t("feed.confirmed.opensAt", { moment }) : undefined}
        aside={allocation.covered && <AllocationBadge allocation={allocation} />}
      />
      {!allocation.covered && <UncoveredWarning viewer="professional" />}
      <SiteContact allocation={allocation} />
      {status === "confirmed" && <AddToCalendar allocation={allocation} />}
    </Card>
  );
}

export function CheckInButton({ allocation, small }: { allocation: Allocation; small?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      small={small}
      label={t(claimedArrival(allocation) ? "feed.confirmed.checkOut" : "feed.confirmed.checkIn")}
      onPress={() => router.push(`/check-in/${allocation.id}`)}
    />
  );
}
