import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { InvitationNote } from "@/components/cover/invitation-note";
import { ApplyBar } from "@/components/feed/apply-bar";
import { CheckInButton, ConfirmedPanel } from "@/components/feed/confirmed-panel";
import { ShiftDetails } from "@/components/feed/shift-details";
import { ShiftHero } from "@/components/feed/shift-hero";
import { PaymentRecord } from "@/components/payouts/payment-record";
import { Button } from "@/components/ui/button";
import { Loaded } from "@/components/ui/loaded";
import { Screen } from "@/components/ui/screen";
import { useCurrentAllocations } from "@/hooks/attendance";
import { useOfferedShift } from "@/hooks/feed";

export default function ShiftScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOfferedShift(id);
  const current = useCurrentAllocations().items.find((allocation) => allocation.shiftId === id);

  function renderAction(): ReactElement | undefined {
    if (current && !current.checkOutAt) return <CheckInButton allocation={current} />;
    if (!query.data) return undefined;
    const { allocationId } = query.data;
    if (!allocationId) return <ApplyBar key={id} shift={query.data} />;
    return <Button label={t("feed.confirmed.record")} onPress={() => router.push(`/allocations/${allocationId}`)} />;
  }

  return (
    <Screen back title={t("feed.detail.title")} onRefresh={query.refetch} footer={renderAction()}>
      <Loaded query={query}>
        {(shift) => (
          <>
            <ShiftHero shift={shift} />
            <InvitationNote shift={shift} />
            {current && <ConfirmedPanel allocation={current} />}
            <ShiftDetails shift={shift} />
            <PaymentRecord orgId={shift.orgId} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
