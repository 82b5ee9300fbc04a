import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ShiftFacts } from "@/components/shifts/shift-facts";
import { ShiftTexts } from "@/components/shifts/shift-texts";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { DecisionPair } from "@/components/ui/decision-pair";
import { Sheet } from "@/components/ui/sheet";
import type { Shift } from "@/shared/contracts/shifts";

interface Props {
  shift: Shift;
  onKeepMine: () => void;
  onLoad: () => void;
  onClose: () => void;
}

/** Shows what someone else saved, so that it is overwritten only on purpose. */
export function NewerVersion({ shift, onKeepMine, onLoad, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const choice = (
    <DecisionPair
      objection={{ label: t("shifts.editor.keepMine"), onPress: onKeepMine }}
      approval={{ label: t("shifts.editor.loadCurrent"), onPress: onLoad }}
    />
  );
  return (
    <Sheet visible title={t("shifts.editor.staleTitle")} onClose={onClose} footer={choice}>
      <Card>
        <CardHeading title={t(`common.specialty.${shift.specialty}`)} />
        <ShiftFacts shift={shift} />
        <ShiftTexts shift={shift} />
      </Card>
    </Sheet>
  );
}
