import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { marksOf } from "@/components/allocations/flags";
import { questionsInBrief } from "@/components/attendance/waiting-questions";
import { Badge } from "@/components/ui/badge";
import { DeskRow } from "@/components/ui/desk-row";
import { useFormat } from "@/hooks/format";
import type { Allocation } from "@/shared/contracts/allocations";
import { formatMoney } from "@/shared/locales/format";

type Props = { allocation: Allocation; chosen: boolean; onPress: () => void };

export function TimesheetRow({ allocation, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { shift, professional, amountCents, extraCents } = allocation;
  const warnings = [
    ...questionsInBrief(allocation, t),
    ...marksOf(allocation).map((mark) => t(`approvals.flag.${mark}.title`, mark)),
  ];
  return (
    <DeskRow
      {...row}
      stripe={warnings.length > 0 ? "waiting" : "neutral"}
      title={professional.name ?? t("common.deletedPerson")}
      aside={amountCents === null ? undefined : formatMoney(amountCents + extraCents)}
      description={`${shift.site.name} · ${format.schedule(shift, shift.site.timeZone)}`}
    >
      {warnings.length > 0 && warnings.map((label) => <Badge key={label} tone="waiting" label={label} />)}
    </DeskRow>
  );
}
