import { router } from "expo-router";
import Calendar from "lucide-react-native/icons/calendar";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { AllocationBadge } from "@/components/allocations/allocation-badge";
import { AddToCalendar } from "@/components/feed/add-to-calendar";
import { CheckInButton } from "@/components/feed/confirmed-panel";
import { MyShiftsList, type MyShiftsTabProps } from "@/components/feed/my-shifts-list";
import { ShiftHeading } from "@/components/feed/shift-heading";
import { SiteContact } from "@/components/feed/site-contact";
import { Card } from "@/components/ui/card";
import { Fact } from "@/components/ui/fact";
import { statusTone } from "@/components/ui/status-tone";
import { View } from "@/components/ui/view";
import { useCurrentAllocations, type CurrentAllocation } from "@/hooks/attendance";
import { useFormat } from "@/hooks/format";
import { useNow } from "@/hooks/now";
import type { Allocation } from "@/shared/contracts/allocations";
import { checkInOpensAt } from "@/shared/rules/check-in";

interface ConfirmedCardProps {
  allocation: Allocation & Partial<Pick<CurrentAllocation, "unsent">>;
  now: Date;
}

export function ConfirmedCard({ allocation, now }: ConfirmedCardProps): ReactElement {
  const format = useFormat();
  const { id, shift, status, unsent } = allocation;
  const isWorked = allocation.checkOutAt !== null && !unsent;
  const due = !allocation.checkOutAt && now >= checkInOpensAt({ startsAt: new Date(shift.startsAt) });
  return (
    <Card
      stripe={statusTone(status)}
      onPress={() => router.push(isWorked ? `/allocations/${id}` : `/check-in/${id}`)}
      footer={
        !isWorked && (
          <>
            {due && <CheckInButton small allocation={allocation} />}
            <SiteContact allocation={allocation} />
            {status === "confirmed" && !due && <AddToCalendar allocation={allocation} />}
          </>
        )
      }
    >
      <ShiftHeading shift={shift} />
      <View className="gap-1">
        <Fact icon={Calendar} tone="ink" text={format.schedule(shift, shift.site.timeZone)} />
        <Fact icon={MapPin} text={shift.site.address} />
      </View>
      <AllocationBadge allocation={allocation} />
    </Card>
  );
}

export function ConfirmedList(props: MyShiftsTabProps): ReactElement {
  const query = useCurrentAllocations();
  const now = useNow();
  return (
    <MyShiftsList
      {...props}
      icon={CalendarCheck}
      query={query}
      renderItem={(item) => <ConfirmedCard allocation={item} now={now} />}
    />
  );
}
