import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import MapPin from "lucide-react-native/icons/map-pin";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AllocationBadge } from "@/components/allocations/allocation-badge";
import { Uncovered } from "@/components/allocations/uncovered";
import { TimeQuestions } from "@/components/attendance/time-questions";
import { ContactButtons } from "@/components/cover/contact-buttons";
import { UncoveredBadge } from "@/components/credentials/uncovered-warning";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { DeskRow } from "@/components/ui/desk-row";
import { Fact } from "@/components/ui/fact";
import { useFormat } from "@/hooks/format";
import { presenceOf } from "@/hooks/live-allocations";
import type { Allocation } from "@/shared/contracts/allocations";
import { minutesBetween } from "@/shared/rules/pay";

const stripes = { absent: "bad", asking: "waiting", late: "bad", working: "underway", expected: "good" } as const;

type Props = { allocation: Allocation; now: Date };

function PresenceBadge({ allocation, now }: Props): ReactElement {
  const { t } = useTranslation();
  const presence = presenceOf(allocation, now);
  if (presence === "absent") return <Badge tone="bad" label={t("attendance.live.presence.absent")} />;
  if (presence !== "late" || allocation.status !== "confirmed") return <AllocationBadge allocation={allocation} />;
  const minutes = minutesBetween(new Date(allocation.shift.startsAt), now);
  return <Badge tone="bad" label={t("attendance.live.lateBy", { minutes })} />;
}

export function LiveRow({ allocation, now, ...row }: Props & { chosen: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { shift, covered } = allocation;
  const presence = presenceOf(allocation, now);
  return (
    <DeskRow
      {...row}
      stripe={covered ? stripes[presence] : "bad"}
      title={allocation.professional.name ?? t("common.deletedPerson")}
      aside={<PresenceBadge allocation={allocation} now={now} />}
      description={`${shift.site.name} · ${format.schedule(shift, shift.site.timeZone)}`}
    >
      {!covered && presence !== "expected" && <UncoveredBadge />}
    </DeskRow>
  );
}

export function LiveCard({ allocation, now }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, shift, covered, checkInAt, checkInDistanceM: distanceM } = allocation;
  const { name, timeZone } = shift.site;
  const presence = presenceOf(allocation, now);
  const toAnswer = (presence === "asking" || presence === "late" || !covered) && (
    <>
      <Uncovered allocation={allocation} />
      <TimeQuestions allocation={allocation} />
      {presence === "late" && <ContactButtons {...allocation.professional} />}
    </>
  );
  return (
    <Card
      stripe={covered ? stripes[presence] : "bad"}
      footer={toAnswer}
      onPress={() => router.push(`/allocations/${id}`)}
    >
      <CardHeading
        title={allocation.professional.name ?? t("common.deletedPerson")}
        subtitle={`${t(`common.specialty.${shift.specialty}`)}\n${name}`}
        aside={<PresenceBadge allocation={allocation} now={now} />}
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
