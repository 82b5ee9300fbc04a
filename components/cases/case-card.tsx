import Building from "lucide-react-native/icons/building";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { DeskRow } from "@/components/ui/desk-row";
import { Fact } from "@/components/ui/fact";
import { useFormat } from "@/hooks/format";
import type { ReviewCase } from "@/shared/contracts/cases";

type Props = { matter: ReviewCase; onPress?: () => void };

export function CaseRow({ matter, ...row }: Required<Props> & { chosen: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { professional, shift } = matter.allocation;
  return (
    <DeskRow
      {...row}
      stripe={matter.closedAt ? "neutral" : "waiting"}
      title={t(`cases.kind.${matter.kind}`, matter.kind)}
      aside={format.day(matter.openedAt, shift.site.timeZone)}
      description={`${professional.name ?? t("common.deletedPerson")} · ${shift.organisation.legalName}`}
    />
  );
}

export function CaseCard({ matter, ...card }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { professional, shift } = matter.allocation;
  const standing = matter.closedAt ? "closed" : "open";
  return (
    <Card {...card}>
      <CardHeading
        title={t(`cases.kind.${matter.kind}`, matter.kind)}
        subtitle={professional.name ?? t("common.deletedPerson")}
        aside={<Badge tone={matter.closedAt ? "neutral" : "waiting"} label={t(`cases.${standing}`)} />}
      />
      <Fact icon={Building} text={`${shift.organisation.legalName} · ${shift.site.name}`} />
      <Fact icon={Clock} text={t("cases.openedOn", { moment: format.moment(matter.openedAt, shift.site.timeZone) })} />
    </Card>
  );
}
