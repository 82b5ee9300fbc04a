import CalendarDays from "lucide-react-native/icons/calendar-days";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Arithmetic } from "@/components/allocations/arithmetic";
import { Flags, marksOf, type Mark } from "@/components/allocations/flags";
import { EvidenceStrip } from "@/components/ui/evidence-strip";
import { Fact } from "@/components/ui/fact";
import { useFormat } from "@/hooks/format";
import type { Allocation } from "@/shared/contracts/allocations";
import { formatDuration, formatMoney } from "@/shared/locales/format";

const verdictTones = { onSite: "good", offSite: "bad", unproven: "waiting" } as const;

function locationVerdict(marks: Mark[]): keyof typeof verdictTones {
  if (marks.includes("off_site")) return "offSite";
  const unproven: Mark[] = ["no_position", "auto_closed", "manager_confirmed"];
  return marks.some((mark) => unproven.includes(mark)) ? "unproven" : "onSite";
}

/** Schedule against actual, the evidence strip, the arithmetic and the flags: the same for all three roles. */
export function Evidence({ allocation }: { allocation: Allocation }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { shift, checkInAt, checkOutAt, minutesWorked, amountCents } = allocation;
  const { timeZone } = shift.site;
  const marks = marksOf(allocation);
  const verdict = locationVerdict(marks);
  function recordedTimes(): string | null {
    if (checkInAt && checkOutAt) {
      const hours = format.hours({ startsAt: checkInAt, endsAt: checkOutAt }, timeZone);
      return t("approvals.evidence.recorded", { hours });
    }
    if (checkInAt) return t("approvals.evidence.arrivedOnly", { moment: format.moment(checkInAt, timeZone) });
    return checkOutAt && t("approvals.evidence.leftOnly", { moment: format.moment(checkOutAt, timeZone) });
  }
  const recorded = recordedTimes();
  return (
    <>
      <Fact
        icon={CalendarDays}
        text={t("approvals.evidence.scheduled", { schedule: format.schedule(shift, timeZone) })}
      />
      {recorded ? <Fact icon={Timer} text={recorded} /> : null}
      {minutesWorked !== null && (
        <EvidenceStrip
          items={[
            { label: t("approvals.evidence.worked"), value: formatDuration(minutesWorked) },
            { label: t("approvals.evidence.amount"), value: formatMoney(amountCents ?? 0) },
            {
              label: t("approvals.evidence.location"),
              value: t(`approvals.evidence.${verdict}`),
              tone: verdictTones[verdict],
            },
          ]}
        />
      )}
      <Arithmetic allocation={allocation} />
      <Flags marks={marks} />
    </>
  );
}
