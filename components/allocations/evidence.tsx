import CalendarDays from "lucide-react-native/icons/calendar-days";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Arithmetic } from "@/components/allocations/arithmetic";
import { Flags } from "@/components/allocations/flags";
import { EvidenceStrip } from "@/components/ui/evidence-strip";
import { Fact } from "@/components/ui/fact";
import { useFormat } from "@/hooks/format";
import type { Allocation } from "@/shared/contracts/allocations";
import { formatDuration, formatMoney } from "@/shared/locales/format";

const verdictTones = { onSite: "good", offSite: "bad", unproven: "waiting" } as const;

function locationVerdict({ flags }: Allocation): keyof typeof verdictTones {
  if (flags.includes("off_site")) return "offSite";
  return flags.includes("auto_closed") || flags.includes("manager_confirmed") ? "unproven" : "onSite";
}

/** Schedule against actual, the evidence strip, the arithmetic and the flags: the same for all three roles. */
export function Evidence({ allocation }: { allocation: Allocation }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { shift, checkInAt, checkOutAt, minutesWorked, amountCents } = allocation;
  const { timeZone } = shift.site;
  const verdict = locationVerdict(allocation);
  const recorded =
    checkInAt &&
    (checkOutAt
      ? t("approvals.evidence.recorded", { hours: format.hours({ startsAt: checkInAt, endsAt: checkOutAt }, timeZone) })
      : t("approvals.evidence.arrivedOnly", { moment: format.moment(checkInAt, timeZone) }));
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
      <Flags flags={allocation.flags} />
    </>
  );
}
