import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import MapPin from "lucide-react-native/icons/map-pin";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Fact } from "@/components/ui/fact";
import { StatusBadge } from "@/components/ui/status-badge";
import { useFormat } from "@/hooks/format";
import { presenceOf } from "@/hooks/live-allocations";
import type { Allocation } from "@/shared/contracts/allocations";
import { minutesBetween } from "@/shared/rules/pay";

const stripes = { late: "bad", working: "underway", expected: "good" } as const;

export function LiveCard({ allocation, now }: { allocation: Allocation; now: Date }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, status, shift, checkInAt, checkInDistanceM: distanceM } = allocation;
  const { name, timeZone } = shift.site;
  const presence = presenceOf(allocation, now);
  const minutes = minutesBetween(new Date(shift.startsAt), now);
  const badge =
    presence === "late" && status === "confirmed" ? (
      <Badge tone="bad" label={t("attendance.live.lateBy", { minutes })} />
    ) : (
      <StatusBadge status={status} />
    );
  return (
    <Card stripe={stripes[presence]} onPress={() => router.push(`/allocations/${id}`)}>
      <CardHeading
        title={allocation.professional.name ?? t("common.deletedPerson")}
        subtitle={`${t(`common.specialty.${shift.specialty}`)}\n${name}`}
        aside={badge}
      />
      <Fact icon={CalendarClock} text={format.schedule(shift, timeZone)} />
      {checkInAt && (
        <Fact
          icon={MapPin}
          text={t(distanceM === null ? "attendance.live.confirmedAt" : "attendance.live.checkedInAt", {
            time: format.time(checkInAt, timeZone),
            distanceM,
          })}
        />
      )}
      {presence === "late" && <Fact icon={TriangleAlert} tone="bad" text={t("attendance.live.noCheckIn")} />}
    </Card>
  );
}
