import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { DeskRow } from "@/components/ui/desk-row";
import { Stars } from "@/components/ui/stars";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/format";
import { refusalMessage } from "@/lib/i18n/language";
import type { WaitingApplicant } from "@/shared/contracts/rota";

interface Props {
  applicant: WaitingApplicant;
  chosen: boolean;
  checked: boolean;
  onTick: () => void;
  onPress: () => void;
}

/** An applicant, with every warning that a manager must see before confirming her. */
export function WaitingRow({ applicant, checked, onTick, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { shift, refusal, workedHere, noShows, otherStateUf, longRun } = applicant;
  const name = applicant.name ?? t("common.deletedPerson");
  const label = t("rota.waiting.tick", { replace: { name, when: format.schedule(shift, shift.site.timeZone) } });
  return (
    <DeskRow
      {...row}
      testID="waiting-applicant"
      title={name}
      description={`${t(`common.specialty.${shift.specialty}`)} · ${shift.site.name}`}
      aside={<Stars value={applicant.ratingAvg} />}
      stripe={refusal ? "neutral" : "waiting"}
      tick={refusal ? undefined : { label, checked, onPress: onTick }}
    >
      {workedHere > 0 && <Badge tone="good" label={t("rota.waiting.workedHere", { count: workedHere })} />}
      {noShows > 0 && <Badge tone="bad" label={t("rota.waiting.noShows", { count: noShows })} />}
      {otherStateUf && <Badge tone="waiting" label={t("rota.waiting.otherState", { uf: otherStateUf })} />}
      {longRun && <Badge tone="waiting" label={t("rota.waiting.longRun")} />}
      {refusal && (
        <Text variant="detail" className="w-full">
          {refusalMessage(refusal)}
        </Text>
      )}
    </DeskRow>
  );
}
